{% extends "layout.html" %}
{% import "parts.html" as parts with context %}
{% block title %}{{ text[section].heading }}{% endblock %}
{% block content %}
<form method="post" class="card stack">
  {{ parts.state_header("primary", "mail" if section == "subscribed" else "check", text[section].heading, text[section].message) }}
  <button class="button{{ ' neutral' if section != 'subscribed' }}" name="action" value="{{ 'resubscribe' if section == 'unsubscribed' else 'unsubscribe' }}">{{ text[section].action }}</button>
</form>
{% endblock %}
