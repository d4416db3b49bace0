{% extends "layout.html" %}
{% import "parts.html" as parts with context %}
{% block title %}{{ text.link_sent.heading }}{% endblock %}
{% block content %}
<div class="card">
  {{ parts.state_header("success", "mail", text.link_sent.heading, (text.link_sent.known_address if is_known_address else text.link_sent.any_address).format(email=email)) }}
</div>
{% endblock %}
{% block footer %}
<p>{{ text.link_sent.hint }}</p>
{% if not is_known_address %}
<a class="text-link" href="?">{{ text.link_sent.retry }}</a>
{% endif %}
{% endblock %}
