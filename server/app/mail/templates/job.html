{% extends "layout.html" %}
{% import "parts.html" as parts %}
{% block content %}
{{ parts.caption(project_name) }}
{% call parts.rows() %}
<tr valign="top" style="color: #0f172a; font-weight: 700;">
  <td style="padding-right: 12px; word-break: break-word;">{{ job.title }}</td>
  <td align="right" nowrap>{{ job.amount }}</td>
</tr>
{% endcall %}
{{ parts.caption(job.status) }}
{% if job.description %}
{{ parts.quote(job.description) }}
{% endif %}
{% if job.price_rows %}
{% call parts.rows() %}
{% for price_row in job.price_rows %}
{{ parts.row(price_row.description, price_row.amount) }}
{{ parts.detail_row(price_row.calculation) }}
{% endfor %}
{% endcall %}
{% endif %}
{% if total_rows %}
{{ parts.totals(total_rows) }}
{% endif %}
{{ parts.button(text.job.answer if needs_answer else text.job.view, url) }}
{{ parts.note(text.layout.personal_link) }}
{% if digest %}
{{ parts.digest_sections(digest, text, has_updates_title=true) }}
{% endif %}
{% endblock %}
