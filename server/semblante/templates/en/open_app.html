{% extends "page.html" %}
{% block language %}en{% endblock %}
{% block title %}Continue in the app{% endblock %}
{% block content %}
<p><a class="button" href="semblante://auth?token={{ token | urlencode }}">Open Semblante</a></p>
<p>Is the app on another device? Enter the 8-digit code from the same email there.</p>
{% endblock %}
