{% extends "layout.html" %}
{% block content %}
<p style="margin: 16px 0;">{{ text.sign_in_code.instruction }}</p>
<p style="margin: 0 0 16px; padding: 18px 0 18px 8px; border-radius: 16px; background: #ccfbf1; color: #115e59;
          font-size: 34px; line-height: 40px; font-weight: 800; letter-spacing: 8px; text-align: center;">{{ code }}</p>
<p style="margin: 0; color: #566379; font-size: 13px; line-height: 18px;">{{ text.sign_in_code.expiry.format(ttl_minutes=ttl_minutes) }}</p>
{% endblock %}
{% block footer %}{{ text.sign_in_code.footer }}{% endblock %}
