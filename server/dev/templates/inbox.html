<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Benestare dev inbox</title>
  <link rel="icon" href="{{ logo_url }}">
  <style>
    body { max-width: 720px; margin: 0 auto; padding: 16px; background: #f0f4ff; color: #0f172a;
           font: 15px/21px Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
    header { display: flex; gap: 12px; align-items: center; padding: 12px 16px; border-radius: 26px; background: #fff; }
    h1 { margin: 0; font-size: 19px; line-height: 24px; }
    small { display: block; color: #566379; font-size: 13px; }
    .card { margin-top: 12px; padding: 16px; border: 1px solid #e2e8f0; border-radius: 20px; background: #fff; }
    summary { cursor: pointer; }
    iframe { width: 100%; height: 680px; margin-top: 12px; border: 0; border-radius: 14px; }
    pre { margin: 8px 0 0; padding: 16px; border-radius: 14px; background: #f8fafc; white-space: pre-wrap; }
  </style>
</head>
<body>
  <header>
    <img src="{{ logo_url }}" width="42" height="42" alt="">
    <div>
      <h1>Dev inbox</h1>
      <small>Emails from the dev server, newest first. None leaves this computer.</small>
    </div>
  </header>
  <main>
    {% for email in emails %}
    <details class="card" {% if loop.first %}open{% endif %}>
      <summary><strong>{{ email.subject }}</strong><small>From {{ email.sender_name }} to {{ email.to }}</small></summary>
      <iframe sandbox="allow-popups allow-popups-to-escape-sandbox" title="HTML part" loading="lazy" src="/messages/{{ email_count - loop.index }}/html"></iframe>
      <pre>{{ email.text | urlize(target="_blank") }}</pre>
    </details>
    {% else %}
    <p class="card">No email yet. Ask for a sign-in code in the app and it appears here.</p>
    {% endfor %}
  </main>
  <script>
    const POLL_INTERVAL_MS = 2000;

    async function reloadOnNewEmail() {
      const response = await fetch("/messages");
      const emails = await response.json();
      if (emails.length !== {{ email_count }}) {
        location.reload();
      }
    }

    setInterval(reloadOnNewEmail, POLL_INTERVAL_MS);
  </script>
</body>
</html>
