<!doctype html>
<html lang="{% block language %}{% endblock %}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <title>{% block title %}{% endblock %} · Semblante</title>
    <style>
      :root { color-scheme: light dark; --background: #f5f9f9; --text: #12302f; --primary: #0a7576; --on-primary: #fff; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #0c1a1a; --text: #e4f2f1; --primary: #5ccbca; --on-primary: #04292a; }
      }
      body { margin: 0 auto; max-width: 40rem; padding: 2rem 1.25rem; background: var(--background); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; }
      header, h2, a { color: var(--primary); font-weight: 600; }
      h1 { line-height: 1.2; }
      .button { display: inline-block; padding: 0.9rem 2rem; border: 0; border-radius: 2rem; background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600; text-decoration: none; }
    </style>
  </head>
  <body>
    <header>Semblante</header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
