{% extends "layout.html" %}
{% import "parts.html" as parts %}
{% block tag %}{{ parts.tag(text.receipt.label, color="#115e59", fill="#ccfbf1") }}{% endblock %}
{% block content %}
{% if answer.cancellation %}
{{ parts.quote(answer.cancellation) }}
{% endif %}
{# The total precedes the lines too, because Gmail clips a receipt with hundreds of them. #}
{% set total_row = answer.sections[0].total_rows[-1] %}
{{ parts.caption(total_row.label ~ ": " ~ total_row.amount_text) }}
<div style="margin-top: 16px; padding: 10px 14px; border-radius: 14px; background: #f8fafc;">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="font-size: 13px; line-height: 18px;">
    {% for detail in answer.details %}
    <tr valign="top">
      <td width="34%" style="padding: 4px 10px 4px 0; color: #566379;">{{ detail.label }}</td>
      <td style="padding: 4px 0; color: #0f172a; font-weight: 600; white-space: pre-line; word-break: break-word;">{{ detail.value }}</td>
    </tr>
    {% endfor %}
  </table>
</div>
{% for section in answer.sections %}
{{ parts.section_title(section.title) }}
{% call parts.rows() %}
{% for line in section.lines %}
{{ parts.row(line.title, line.amount) }}
{% if line.description %}
{{ parts.paragraph_row(line.description) }}
{% endif %}
{% for price_item in line.price_items %}
{{ parts.detail_row(price_item.label, price_item.value) }}
{% endfor %}
{{ parts.paragraph_row(line.notes | join(" · ")) }}
{% endfor %}
{% endcall %}
{% if section.total_rows %}
{{ parts.totals(section.total_rows) }}
{% endif %}
{% endfor %}
{{ parts.button(text.receipt.view, url) }}
{% endblock %}
{% block footer %}{{ text.receipt.footer }}{% endblock %}
