{% extends "page.html" %}
{% block language %}en{% endblock %}
{% block title %}Continue in the app{% endblock %}
{% block content %}
<p><a class="button" href="semblante://auth?token={{ token | urlencode }}">Open Semblante</a></p>
<p>Is the app on another device? Open it there, and enter the 8-digit code from the email.</p>
{% endblock %}
