{% extends "layout.html" %}
{% import "parts.html" as parts with context %}
{% set heading = text.new_link.expired_heading if has_token else text.new_link.heading %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<form method="post" class="card stack">
  {{ parts.state_header("warning" if has_token else "primary", "clock" if has_token else "mail", heading, text.new_link.message) }}
  {# type="email" would refuse a pasted "Name <address>", which the server accepts. #}
  {% call(attributes) parts.field("email", text.new_link.email_label, is_invalid and text.new_link.invalid_email) %}
  <input{{ attributes }} value="{{ email_input }}" inputmode="email" autocomplete="email" autocapitalize="none" spellcheck="false" required>
  {% endcall %}
  <button class="button" name="action" value="send_link">{{ text.new_link.action }}</button>
</form>
{% if app_url %}
{{ parts.app_card(text.layout.open_app, text.new_link.app_message, app_url) }}
{% endif %}
{% endblock %}
