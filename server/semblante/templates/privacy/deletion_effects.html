<section class="card">
  <h2>{{ texts.deletion.effectsTitle }}</h2>
  <ul>
    {% for effect in texts.deletion.effects %}<li>{{ effect }}</li>{% endfor %}
  </ul>
</section>
