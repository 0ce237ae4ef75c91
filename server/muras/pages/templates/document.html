{% extends "base.html" %}
{% block content %}
<p class="lead">{{ text[page].lead }}</p>
{% for section in text[page].sections %}
<h2>{{ section.heading }}</h2>
{% for paragraph in section.paragraphs %}
<p>{{ paragraph }}</p>
{% endfor %}
{% endfor %}
{% endblock %}
