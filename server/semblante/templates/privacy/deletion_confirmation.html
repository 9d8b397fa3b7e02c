{% extends "privacy/layout.html" %}
{% block title %}{{ texts.deletion.confirmTitle }}{% endblock %}
{% block content %}
{% include "privacy/deletion_effects.html" %}
<form method="post" action="/account-deletion/{{ locale }}/confirm">
  <input name="token" type="hidden" value="{{ token }}" />
  <button class="button danger">{{ texts.deletion.confirm }}</button>
</form>
{% endblock %}
