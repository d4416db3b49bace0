{% extends "layout.html" %}
{% import "parts.html" as parts %}
{% block content %}
{{ parts.caption([entry.project.name, entry.project.provider_name, entry.amount] | select | join(" · ")) }}
{% if entry.quote %}
{{ parts.quote("“" ~ entry.quote ~ "”") }}
{% endif %}
{% if entry.url %}
{{ parts.button(text.digest.answer if entry.needs_answer else text.digest.open, entry.url) }}
{% if provider %}
{{ parts.note(text.layout.personal_link) }}
{% endif %}
{% endif %}
{% endblock %}
