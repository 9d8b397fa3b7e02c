{% extends "privacy/layout.html" %}
{% block title %}{{ texts.messages[message_name].title }}{% endblock %}
{% block content %}
<p class="card">{{ texts.messages[message_name].body }}</p>
{% endblock %}
