{% extends "layout.html" %}
{% import "parts.html" as parts %}
{% block content %}
{% if digest.waiting %}
{{ parts.project_groups(digest.waiting, text.digest.answer) }}
{{ parts.more(digest.omitted_count, text) }}
{{ parts.note(text.layout.personal_links) }}
{% else %}
<p style="margin: 12px 0 0;">{{ text.link.nothing_message.format(project=project_name) }}</p>
{% endif %}
{% endblock %}
{% block footer %}{{ text.link.footer }}{% endblock %}
