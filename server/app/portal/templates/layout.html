<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#f0f4ff">
  <title>{% block title %}{% endblock %} · Benestare</title>
  <link rel="icon" href="{{ static_path }}/logo.svg">
  <link rel="stylesheet" href="{{ static_path }}/base.css">
  <link rel="stylesheet" href="{{ static_path }}/controls.css">
  <link rel="stylesheet" href="{{ static_path }}/jobs.css">
</head>
<body>
  {% block header %}
  <header class="brand"><img src="{{ static_path }}/logo.svg" width="34" height="34" alt="">Benestare</header>
  {% endblock %}
  <main class="stack">
    {% block content %}{% endblock %}
  </main>
  <footer>
    {% block footer %}{% endblock %}
  </footer>
</body>
</html>
