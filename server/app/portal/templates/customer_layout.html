{% extends "layout.html" %}
{% block footer %}
<p>{% block footer_note %}{{ text.layout.link_owner.format(name=customer.display_name) }}{% endblock %}</p>
{% if provider.phone_number %}
<p>
  {{ email_text.layout.call.format(name=provider.display_name) }}
  <a class="text-link" href="{{ provider.phone_number | phone_url }}">{{ provider.phone_number }}</a>
</p>
{% endif %}
{% if app_url %}
<a class="text-link" href="{{ app_url }}">{{ text.layout.open_app }}</a>
{% endif %}
{% endblock %}
