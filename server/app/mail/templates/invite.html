{% extends "layout.html" %}
{% import "parts.html" as parts %}
{% block content %}
<div style="margin: 16px 0; padding: 14px 16px; border-radius: 16px; background: #ccfbf1; color: #115e59;">
  <div style="font-size: 13px; line-height: 18px;">{{ text.invite.project_label }}</div>
  <div style="font-size: 19px; line-height: 24px; font-weight: 800;">{{ project_name }}</div>
  {% if has_waiting_request %}
  <div style="margin-top: 6px; font-weight: 600;">{{ text.invite.pending_request }}</div>
  {% endif %}
</div>
<table role="presentation" cellpadding="0" cellspacing="0">
  {% for feature in features %}
  <tr>
    <td width="24" valign="top" aria-hidden="true" style="padding: 3px 0; color: #0f766e; font-weight: 800;">✓</td>
    <td style="padding: 3px 0;">{{ feature }}</td>
  </tr>
  {% endfor %}
</table>
{{ parts.button(text.invite.action, invite_url) }}
{{ parts.note(text.layout.personal_link) }}
<p style="margin: 16px 0 0; padding-top: 16px; border-top: 1px solid #e2e8f0; font-size: 14px; line-height: 20px;">
  {{ text.invite.app_instruction }}<br>
  <strong style="color: #0f172a;">{{ to }}</strong>
</p>
{% if app_download_url %}
<a href="{{ app_download_url }}" style="display: inline-block; padding-top: 10px; color: #0f766e; font-size: 14px; font-weight: 700; text-decoration: none;">{{ text.invite.download }} ›</a>
{% endif %}
{% endblock %}
{% block footer %}{{ text.invite.footer.format(name=provider.display_name) }}{% endblock %}
