<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>{{ text[page].title }} · Muras</title>
    <link rel="icon" href="data:," />
    <style>
      {% include "style.css" %}
    </style>
  </head>
  <body>
    <header>
      <p class="brand"><span aria-hidden="true">{% include "mark.svg" %}</span>Muras</p>
      <nav class="languages" aria-label="{{ text.language_label }}">
        {% for code, name in language_names.items() %}
        <a href="/{{ page }}?language={{ code }}" lang="{{ code }}" {% if code == language %}aria-current="true"{% endif %}>{{ name }}</a>
        {% endfor %}
      </nav>
    </header>
    <main>
      <h1>{{ text[page].title }}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <nav>
        {% for name in ("privacy", "terms", "delete-account") %}
        <a href="/{{ name }}?language={{ language }}" {% if name == page %}aria-current="page"{% endif %}>{{ text[name].title }}</a>
        {% endfor %}
      </nav>
      <p>{{ text.publisher }}</p>
      <p>{{ text.contact }} <a href="mailto:{{ contact_email }}">{{ contact_email }}</a></p>
    </footer>
  </body>
</html>
