{% extends "privacy/layout.html" %}
{% block title %}{{ texts.notice.title }}{% endblock %}
{% block page_path %}privacy{% endblock %}
{% block content %}
<p class="secondary">{{ texts.notice.summary }}</p>
{% for section in texts.notice.sections.values() %}
<section class="card">
  <h2>{{ section.title }}</h2>
  {% for paragraph in section.paragraphs %}<p>{{ paragraph }}</p>{% endfor %}
</section>
{% endfor %}
<section class="card">
  <h2>{{ texts.notice.controllerTitle }}</h2>
  <p><strong>{{ controller.controller_name }}</strong><br />{{ controller.controller_contact }}</p>
</section>
<p class="secondary">{{ texts.notice.version }}</p>
{% endblock %}
