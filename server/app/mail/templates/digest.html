{% extends "layout.html" %}
{% import "parts.html" as parts %}
{% block content %}
{{ parts.digest_sections(digest, text, has_updates_title=digest.waiting) }}
{% if has_personal_links %}
{{ parts.note(text.layout.personal_links) }}
{% endif %}
{% endblock %}
