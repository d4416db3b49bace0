{# Mail clients drop style sheets and flexbox, hence tables and inline styles. #}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light only">
  <title>{{ subject }}</title>
</head>
<body style="margin: 0; background: #f0f4ff;">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #f0f4ff;">
    <tr>
      <td align="center" style="padding: 28px 16px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
               style="max-width: 520px; table-layout: fixed; overflow-wrap: break-word; color: #334155;
                      font: 15px/22px Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
          <tr>
            <td style="padding: 0 4px 16px;">
              <img src="cid:{{ logo_content_id }}" width="40" height="40" alt="" style="vertical-align: middle;">
              <span style="padding-left: 8px; vertical-align: middle; color: #0f172a; font-size: 19px; font-weight: 800;">Benestare</span>
            </td>
          </tr>
          <tr>
            <td style="padding: 20px; border: 1px solid #e2e8f0; border-radius: 20px; background: #ffffff;">
              {% block tag %}{% endblock %}
              <h1 style="margin: 0; color: #0f172a; font-size: 20px; line-height: 26px; font-weight: 800; letter-spacing: -0.3px;">{{ heading }}</h1>
              {% block content %}{% endblock %}
            </td>
          </tr>
          <tr>
            <td align="center" style="padding: 16px 24px 0; color: #566379; font-size: 13px; line-height: 18px;">
              {% if provider and provider.phone_number %}
              <p style="margin: 0 0 12px;">
                {{ text.layout.call.format(name=provider.display_name) }}
                <a href="{{ provider.phone_number | phone_url }}" style="color: #0f766e; font-weight: 700; text-decoration: none; white-space: nowrap;">{{ provider.phone_number }}</a>
              </p>
              {% endif %}
              {% block footer %}{% endblock %}
              {% if unsubscribe_url %}
              <a href="{{ unsubscribe_url }}" style="color: #566379;">{{ text.layout.unsubscribe }}</a>
              {% endif %}
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
