{% extends "base.html" %}
{% set labels = text[page] %}
{% macro render_error() %}
{% if error %}<p class="error" id="error" role="alert">{{ labels.errors[error] }}</p>{% endif %}
{% endmacro %}
{% block content %}
{% if step == "email" %}
<p class="lead">{{ labels.lead }}</p>
<p>{{ labels.consequences }}</p>
<form method="post" action="/delete-account?language={{ language }}">
  <label for="email">{{ labels.email_label }}</label>
  <input id="email" name="email" type="email" value="{{ email }}" autocomplete="email" maxlength="254" required {% if error %}aria-invalid="true" aria-describedby="error"{% endif %} />
  {{ render_error() }}
  <button>{{ labels.send_code }}</button>
</form>
<p>{{ labels.in_app }}</p>
{% elif step == "code" %}
<p class="lead">{{ labels.code_sent.format(email=email) }}</p>
<p>{{ labels.consequences }}</p>
<form method="post" action="/delete-account/confirm?language={{ language }}">
  <input name="email" type="hidden" value="{{ email }}" />
  <label for="code">{{ labels.code_label }}</label>
  <input id="code" name="code" inputmode="numeric" pattern="[0-9]{6}" maxlength="6" autocomplete="one-time-code" required {% if error %}aria-invalid="true" aria-describedby="error"{% endif %} />
  {{ render_error() }}
  <button class="destructive">{{ labels.confirm }}</button>
</form>
<p><a href="/delete-account?language={{ language }}">{{ labels.restart }}</a></p>
{% else %}
<p class="result" role="status">{{ labels.results[step] }}</p>
{% endif %}
{% endblock %}
