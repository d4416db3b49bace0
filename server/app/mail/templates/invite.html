{% extends "layout.html" %}
{% block content %}
<div style="margin: 0 0 20px; padding: 14px 16px; border-radius: 16px; background: #ccfbf1; color: #115e59;">
  <div style="font-size: 13px; line-height: 18px;">{{ project_label }}</div>
  <div style="font-size: 19px; line-height: 24px; font-weight: 800;">{{ project_name }}</div>
</div>
<p style="margin: 0 0 6px; color: #0f172a; font-weight: 700;">{{ introduction }}</p>
<table role="presentation" cellpadding="0" cellspacing="0">
  {% for feature in features %}
  <tr>
    <td width="24" valign="top" aria-hidden="true" style="padding: 3px 0; color: #0f766e; font-weight: 800;">✓</td>
    <td style="padding: 3px 0;">{{ feature }}</td>
  </tr>
  {% endfor %}
</table>
<p style="margin: 16px 0 0; padding-top: 16px; border-top: 1px solid #e2e8f0;">
  {{ instruction }}<br>
  <strong style="color: #0f172a;">{{ to }}</strong>
</p>
{% if app_download_url %}
<a href="{{ app_download_url }}"
   style="display: block; margin-top: 20px; padding: 15px; border-radius: 18px; background: #0f766e; color: #ffffff;
          font-weight: 700; text-align: center; text-decoration: none;">{{ download_label }}</a>
{% endif %}
{% endblock %}
