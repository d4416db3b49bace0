{% extends "layout.html" %}
{% block content %}
{% for entry in entries %}
<div style="padding: 14px 0; border-top: 1px solid #e2e8f0;">
  <div style="color: #0f172a; font-weight: 700;">{{ entry.title }}</div>
  <div style="color: #566379; font-size: 13px; line-height: 18px;">{{ entry.project_name }}</div>
  {% if entry.quote %}
  <div style="margin-top: 8px; padding: 10px 14px; border-radius: 14px; background: #eef2fb; white-space: pre-line;">“{{ entry.quote }}”</div>
  {% endif %}
</div>
{% endfor %}
<p style="margin: 0; padding-top: 16px; border-top: 1px solid #e2e8f0;">{{ instruction }}</p>
{% endblock %}
