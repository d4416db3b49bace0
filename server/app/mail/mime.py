"""Conversion of an Email to a MIME message."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

from app.mail.logo import LOGO_CONTENT_ID, LOGO_PNG
from app.mail.mailer import Email


def build_mime_message(email: Email, sender: str) -> EmailMessage:
    """Return a multipart/alternative message: plain text, then HTML with the inline logo."""
    _, sender_address = parseaddr(sender)
    _, _, sender_domain = sender_address.rpartition("@")

    message = EmailMessage()
    message["From"] = sender
    message["To"] = email.to
    message["Subject"] = _sanitize_subject(email.subject)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(email.text, cte="quoted-printable")
    message.make_alternative()
    message.attach(_build_html_part(email.html))
    return message


def _build_html_part(html: str) -> EmailMessage:
    part = EmailMessage()
    part.set_content(html, subtype="html", cte="quoted-printable")
    part.add_related(LOGO_PNG, maintype="image", subtype="png", cid=f"<{LOGO_CONTENT_ID}>")
    return part


def _sanitize_subject(subject: str) -> str:
    single_line = " ".join(subject.split())
    # "=?" starts an RFC 2047 encoded word, which could decode to a line break and a new header.
    return single_line.replace("=?", "=\N{WORD JOINER}?")
