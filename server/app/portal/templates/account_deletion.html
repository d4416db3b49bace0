{% extends "layout.html" %}
{% block title %}{{ text.account_deletion.heading }}{% endblock %}
{% block content %}
{% set page_text = text.account_deletion %}
<div class="intro">
  <h1>{{ page_text.heading }}</h1>
  <p class="muted">{{ page_text.message }}</p>
</div>
<section class="card stack">
  <h2>{{ page_text.steps_heading }}</h2>
  <ol class="steps">
    <li>{{ page_text.step_sign_in }}</li>
    <li>{{ page_text.step_settings }}</li>
    <li>{{ page_text.step_confirm }}</li>
  </ol>
  {% if app_download_url %}
  <a class="button neutral" href="{{ app_download_url }}" rel="noreferrer">{{ email_text.invite.download }}</a>
  {% endif %}
</section>
{% if support_email %}
<section class="card stack">
  <h2>{{ page_text.no_app_heading }}</h2>
  <p>{{ page_text.no_app_message }}</p>
  <a class="button neutral" href="mailto:{{ support_email }}">{{ support_email }}</a>
</section>
{% endif %}
<section class="card stack">
  <h2>{{ page_text.deleted_heading }}</h2>
  <p>{{ page_text.deleted_message }}</p>
  <h2>{{ page_text.kept_heading }}</h2>
  <p>{{ page_text.kept_message }}</p>
</section>
{% endblock %}
