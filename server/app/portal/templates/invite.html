{% extends "layout.html" %}
{% import "parts.html" as parts with context %}
{% set heading = (text.invite.joined_heading if has_joined else text.invite.heading).format(name=provider.display_name, project=project.name) %}
{% block title %}{{ heading }}{% endblock %}
{% block header %}
<header class="hero"><img src="{{ static_path }}/logo.svg" width="68" height="68" alt="Benestare"></header>
{% endblock %}
{% block content %}
<div class="state-header">
  <h1 class="display">{{ heading }}</h1>
  <p class="muted">{{ text.invite.joined_message if has_joined else text.invite.message }}</p>
</div>
<form method="post" class="card stack">
  {% if has_joined %}
  <input type="hidden" name="toOwnAddress" value="true">
  <button class="button" name="action" value="send_link">{{ text.invite.send_waiting }}</button>
  {% else %}
  {% set error = none if invalid_name is none else text.invite.invalid_name.format(max_length=max_name_length) %}
  {% call(attributes) parts.field("displayName", text.invite.name_label, error) %}
  <input{{ attributes }} value="{{ account_name or invalid_name or '' }}" maxlength="{{ max_name_length }}" autocomplete="name" autocapitalize="words" required{{ " readonly" if account_name }}>
  {% endcall %}
  <button class="button" name="action" value="join">{{ text.invite.action }}</button>
  {% endif %}
  <p class="caption centered">{{ text.invite.address.format(email=email) }}</p>
</form>
{{ parts.app_card(text.invite.app_heading, text.invite.app_message, app_download_url) }}
{% endblock %}
