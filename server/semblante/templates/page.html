<!doctype html>
<html lang="{% block language %}{% endblock %}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <title>{% block title %}{% endblock %} · Semblante</title>
    <link rel="icon" href="{{ url_for('static', filename='icon.svg') }}" />
    <style>
      @font-face { font-family: "DM Sans"; font-weight: 400; font-display: swap; src: url({{ url_for('static', filename='DMSans-Regular.woff2') }}); }
      @font-face { font-family: "DM Sans"; font-weight: 600; font-display: swap; src: url({{ url_for('static', filename='DMSans-SemiBold.woff2') }}); }
      :root { color-scheme: light dark; --background: #f5f9f9; --surface: #fff; --outline: #dce8e8; --text: #12302f; --secondary-text: #566e6e; --primary: #0a7576; --on-primary: #fff; --error: #b3261e; --on-error: #fff; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #0c1a1a; --surface: #142625; --outline: #27403f; --text: #e4f2f1; --secondary-text: #9db6b5; --primary: #5ccbca; --on-primary: #04292a; --error: #ffb4ab; --on-error: #5a0f0a; }
      }
      * { box-sizing: border-box; }
      body { margin: 0 auto; max-width: 42rem; padding: 1.5rem 1.25rem; background: var(--background); color: var(--text); font: 1rem/1.5 "DM Sans", system-ui, sans-serif; overflow-wrap: anywhere; }
      header, h2, a { color: var(--primary); font-weight: 600; }
      header { display: flex; align-items: center; gap: 0.625rem; font-size: 1.125rem; }
      header img { border-radius: 0.625rem; }
      h1 { margin: 1.5rem 0 0.75rem; font-size: 1.75rem; line-height: 1.2; }
      h2 { margin: 0; font-size: 1.05rem; }
      ul { padding-left: 1.25rem; }
      li + li { margin-top: 0.5rem; }
      label { display: block; margin-bottom: 0.25rem; font-weight: 600; }
      input { width: 100%; margin-bottom: 1rem; padding: 0.8rem 1rem; border: 1px solid var(--secondary-text); border-radius: 0.875rem; background: var(--surface); color: inherit; font: inherit; }
      :focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
      input:focus-visible { outline-offset: -1px; }
      nav { display: flex; flex-wrap: wrap; gap: 0 1.25rem; margin-top: 1rem; font-size: 0.875rem; }
      nav a { padding: 0.75rem 0; }
      .card { margin: 0.75rem 0; padding: 1rem; border: 1px solid var(--outline); border-radius: 1.25rem; background: var(--surface); }
      .card > :last-child { margin-bottom: 0; }
      .secondary { color: var(--secondary-text); }
      .error { margin-top: 0; color: var(--error); font-weight: 600; }
      .button { display: inline-block; padding: 0.9rem 2rem; border: 0; border-radius: 2rem; background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600; text-decoration: none; cursor: pointer; }
      @media (max-width: 30rem) {
        .button { width: 100%; text-align: center; }
      }
      .danger { background: var(--error); color: var(--on-error); }
    </style>
  </head>
  <body>
    <header><img src="{{ url_for('static', filename='icon.svg') }}" alt="" width="36" height="36" />Semblante</header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
    {% block navigation %}{% endblock %}
  </body>
</html>
