{% extends "layout.html" %}
{% import "parts.html" as parts %}
{% block tag %}
{% if is_reminder %}
{{ parts.tag(text.request.reminder, color="#92400e", fill="#fef3c7") }}
{% endif %}
{% endblock %}
{% block content %}
{{ parts.caption(project_name) }}
{% call parts.rows() %}
{% for line in lines %}
{{ parts.row(line.title, line.amount) }}
{% endfor %}
{% endcall %}
{{ parts.more(omitted_line_count, text) }}
{{ parts.totals(total.rows) }}
{% if total.note %}
{{ parts.caption(total.note, "right") }}
{% endif %}
{{ parts.button(text.request.answer if needs_answer else text.request.view, url) }}
{{ parts.note(text.layout.personal_link) }}
{% if digest %}
{{ parts.digest_sections(digest, text, has_updates_title=true) }}
{% endif %}
{% endblock %}
