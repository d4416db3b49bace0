{% macro button(label, url) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top: 16px;">
  <tr>
    <td align="center" bgcolor="#0f766e" style="border-radius: 18px;">
      <a href="{{ url }}" style="display: block; padding: 15px; color: #ffffff; font-weight: 700; text-decoration: none;">{{ label }}</a>
    </td>
  </tr>
</table>
{% endmacro %}

{% macro caption(content, align="left") %}
<p style="margin: 4px 0 0; color: #566379; font-size: 13px; line-height: 18px; text-align: {{ align }};">{{ content }}</p>
{% endmacro %}

{% macro note(content) %}
<div style="padding-top: 12px;">{{ caption(content, "center") }}</div>
{% endmacro %}

{% macro tag(label, color, fill) %}
<p style="margin: 0 0 10px;"><span style="padding: 4px 10px; border-radius: 999px; background: {{ fill }}; color: {{ color }}; font-size: 12px; font-weight: 700;">{{ label }}</span></p>
{% endmacro %}

{% macro quote(content) %}
<div style="margin-top: 8px; padding: 10px 14px; border-radius: 14px; background: #eef2fb; white-space: pre-line;">{{ content }}</div>
{% endmacro %}

{# Wraps `row` calls. #}
{% macro rows(has_divider=false) %}
<div style="margin-top: 12px;{% if has_divider %} padding-top: 12px; border-top: 1px solid #e2e8f0;{% endif %}">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">{{ caller() }}</table>
</div>
{% endmacro %}

{% macro row(label, amount) %}
<tr valign="top"><td style="padding: 3px 12px 3px 0; word-break: break-word;">{{ label }}</td><td align="right" nowrap style="padding: 3px 0;">{{ amount }}</td></tr>
{% endmacro %}

{% macro detail_row(label, amount="") %}
<tr valign="top" style="color: #566379; font-size: 13px; line-height: 18px;"><td style="padding: 0 12px 4px 0; word-break: break-word;">{{ label }}</td><td align="right" nowrap>{{ amount }}</td></tr>
{% endmacro %}

{% macro paragraph_row(content) %}
<tr><td colspan="2" style="padding-bottom: 4px; color: #566379; font-size: 13px; line-height: 18px; white-space: pre-line; word-break: break-word;">{{ content }}</td></tr>
{% endmacro %}

{% macro totals(total_rows) %}
{% call rows(has_divider=true) %}
{% for total_row in total_rows[:-1] %}
{{ row(total_row.label, total_row.amount_text) }}
{% endfor %}
<tr style="color: #0f172a;">
  <td style="padding: 3px 12px 3px 0; font-weight: 700;">{{ total_rows[-1].label }}</td>
  <td align="right" nowrap style="font-size: 23px; line-height: 28px; font-weight: 800;">{{ total_rows[-1].amount_text }}</td>
</tr>
{% endcall %}
{% endmacro %}

{% macro section_title(title) %}
<h2 style="margin: 20px 0 0; color: #0f172a; font-size: 17px; line-height: 22px; font-weight: 800;">{{ title }}</h2>
{% endmacro %}

{% macro project_groups(entries_by_project, link_label) %}
{% for project, entries in entries_by_project.items() %}
<p style="margin: 14px 0 6px; color: #566379; font-size: 13px; line-height: 18px; font-weight: 600;">
  {{ project.name }}{% if project.provider_name %} · {{ project.provider_name }}{% endif %}
</p>
{% for entry in entries %}
<div style="padding: 10px 0; border-top: 1px solid #e2e8f0;">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="color: #0f172a; font-weight: 700;">{{ row(entry.title, entry.amount or "") }}</table>
  {% if entry.quote %}
  {{ quote("“" ~ entry.quote | truncate(500, end="…") ~ "”") }}
  {% endif %}
  {% if entry.url %}
  <a href="{{ entry.url }}" style="display: inline-block; padding: 6px 0; color: #0f766e; font-size: 14px; font-weight: 700; text-decoration: none;">{{ link_label }} ›</a>
  {% endif %}
</div>
{% endfor %}
{% endfor %}
{% endmacro %}

{% macro digest_sections(digest, text, has_updates_title) %}
{% if digest.waiting %}
{{ section_title(text.digest.waiting) }}
{{ project_groups(digest.waiting, text.digest.answer) }}
{% endif %}
{% if digest.updates and has_updates_title %}
{{ section_title(text.digest.updates) }}
{% endif %}
{{ project_groups(digest.updates, text.digest.open) }}
{{ more(digest.omitted_count, text) }}
{% endmacro %}

{% macro more(count, text) %}
{% if count %}
<p style="margin: 6px 0 0; color: #566379; font-weight: 600;">{{ text.layout.more.format(count=count) }}</p>
{% endif %}
{% endmacro %}
