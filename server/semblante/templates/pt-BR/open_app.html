{% extends "page.html" %}
{% block language %}pt-BR{% endblock %}
{% block title %}Continue no app{% endblock %}
{% block content %}
<p><a class="button" href="semblante://auth?token={{ token | urlencode }}">Abrir o Semblante</a></p>
<p>O app está em outro aparelho? Digite nele o código de 8 dígitos que veio no mesmo e-mail.</p>
{% endblock %}
