{% extends "page.html" %}
{% block language %}{{ locale }}{% endblock %}
{% block navigation %}
<nav>
  <a href="/privacy/{{ locale }}">{{ texts.notice.title }}</a>
  <a href="/account-deletion/{{ locale }}">{{ texts.deletion.title }}</a>
  {% for other_locale, other_texts in all_texts.items() if other_locale != locale %}
  <a lang="{{ other_locale }}" href="/{% block page_path %}account-deletion{% endblock %}/{{ other_locale }}">{{ other_texts.languageName }}</a>
  {% endfor %}
</nav>
{% endblock %}
