{% extends "privacy/layout.html" %}
{% block title %}{{ texts.deletion.title }}{% endblock %}
{% block content %}
<p class="secondary">{{ texts.deletion.introduction }}</p>
<form class="card" method="post" action="/account-deletion/{{ locale }}">
  <label for="email">{{ texts.deletion.email }}</label>
  <input id="email" name="email" type="email" autocomplete="email" maxlength="254" required value="{{ email }}" />
  {% if error_name %}<p class="error" role="alert">{{ texts.errors[error_name] }}</p>{% endif %}
  <button class="button">{{ texts.deletion.sendLink }}</button>
</form>
{% include "privacy/deletion_effects.html" %}
{% endblock %}
