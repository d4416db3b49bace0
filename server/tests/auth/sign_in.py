"""Steps of the sign-in flow."""

import re

from httpx import AsyncClient, Response

from app.mail.mailer import Email

EMAIL = "mario.rossi@example.com"
# No generated code has seven digits.
INCORRECT_CODE = "0000000"


async def post_code_request(client: AsyncClient, email: str = EMAIL, **fields: str) -> Response:
    return await client.post("/auth/code", json={"email": email, **fields})


async def request_code(
    client: AsyncClient, sent_emails: list[Email], email: str = EMAIL, **fields: str
) -> str:
    """Request a code and return it as read from its email."""
    (await post_code_request(client, email, **fields)).raise_for_status()
    return extract_code(sent_emails[-1])


def extract_code(email: Email) -> str:
    codes: list[str] = re.findall(r"\b\d{6}\b", email.text)
    return codes[0]


async def verify_code(client: AsyncClient, code: str, email: str = EMAIL) -> Response:
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def sign_in(
    client: AsyncClient, sent_emails: list[Email], email: str = EMAIL, **fields: str
) -> Response:
    code = await request_code(client, sent_emails, email, **fields)
    return await verify_code(client, code, email)
