"""Conversion of an Email to a MIME message."""

import re
from email import policy
from email.header import Header
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid, parseaddr

import idna

from app.mail.logo import LOGO_CONTENT_ID, LOGO_PNG
from app.mail.mailer import Email

# Refolding a long header would encode a URL in it, and can drop a space between encoded words.
_POLICY = policy.SMTPUTF8.clone(refold_source="none")


def build_mime_message(email: Email, sender: str) -> EmailMessage:
    """Return a multipart/alternative message: plain text, then HTML with the inline logo.

    It has no Reply-To, because a reply would quote the recipient's personal links.
    """
    default_sender_name, sender_address = parseaddr(sender)
    sender_address = encode_domain(sender_address)
    sender_name = _sanitize_header_text(email.sender_name or default_sender_name)
    subject = Header(_sanitize_header_text(email.subject), header_name="Subject")

    message = EmailMessage(_POLICY)
    message.set_raw("From", formataddr((sender_name, sender_address)))
    message.set_raw("To", encode_domain(email.to))
    message.set_raw("Subject", subject.encode())
    message["Date"] = formatdate(usegmt=True)
    message.set_raw("Message-ID", make_msgid(domain=sender_address.rpartition("@")[2]))
    message["Auto-Submitted"] = "auto-generated"
    if email.unsubscribe_url is not None:
        message.set_raw("List-Unsubscribe", f"<{email.unsubscribe_url}>")
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    message.set_content(email.text, cte="quoted-printable")
    message.make_alternative()
    message.attach(_build_html_part(email.html))
    return message


def encode_domain(address: str) -> str:
    """Return `address` with its domain in ASCII, which a relay without SMTPUTF8 accepts."""
    local_part, _, domain = address.rpartition("@")
    if domain.isascii():
        return address
    return f"{local_part}@{idna.encode(domain, uts46=True).decode()}"


def _build_html_part(html: str) -> EmailMessage:
    part = EmailMessage(_POLICY)
    part.set_content(html, subtype="html", cte="quoted-printable")
    part.add_related(LOGO_PNG, maintype="image", subtype="png", cid=f"<{LOGO_CONTENT_ID}>")
    return part


def _sanitize_header_text(text: str) -> str:
    # Line breaks and control characters become one space. A no-break space stays.
    single_line = re.sub(r"[\x00-\x20\x7f-\x9f\u2028\u2029]+", " ", text).strip()
    # "=?" starts an RFC 2047 encoded word, which could decode to a line break and a new header.
    return single_line.replace("=?", "=\N{WORD JOINER}?")
