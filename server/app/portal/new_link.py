"""The page of a link without a valid token, which emails a new link."""

from uuid import UUID

from fastapi import Response
from pydantic import TypeAdapter, ValidationError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.core.errors import RateLimitError
from app.core.schemas import EmailAddress
from app.mail.queue import queue_link_email
from app.models.membership import Membership, MembershipStatus
from app.portal.page_request import PageRequest
from app.portal.rendering import render_message, render_page
from app.sign_in.limits import consume_sign_in_limits

_EMAIL_ADDRESS_TYPE: TypeAdapter[str] = TypeAdapter(EmailAddress)


def render_new_link_form(
    page_request: PageRequest, status_code: int, email_input: str = "", is_invalid: bool = False
) -> Response:
    """The page reads no data, so it is the same for every link."""
    return render_page(
        page_request,
        "new_link",
        status_code=status_code,
        has_token=bool(page_request.token),
        email_input=email_input,
        is_invalid=is_invalid,
    )


async def send_new_link(
    session: AsyncSession,
    page_request: PageRequest,
    email_input: str,
    project_id: SelectOfScalar[UUID],
    *,
    job_id: UUID | None = None,
    billing_request_id: UUID | None = None,
    is_known_address: bool = False,
) -> Response:
    """Queue a link if the address belongs to the project. The response does not tell if it does."""
    try:
        email = _EMAIL_ADDRESS_TYPE.validate_python(email_input)
    except ValidationError:
        return render_new_link_form(page_request, 422, email_input, is_invalid=True)
    try:
        await consume_sign_in_limits(session, page_request.settings, page_request.client_ip, email)
    except RateLimitError as error:
        await session.rollback()
        response = render_message(page_request, "rate_limited", icon="clock", status_code=429)
        response.headers.update(error.headers)
        return response

    statement = select(Membership.id).where(
        col(Membership.project_id).in_(project_id),
        Membership.email == email,
        Membership.status != MembershipStatus.REMOVED,
    )
    membership_id = (await session.exec(statement)).one_or_none()
    if membership_id is not None:
        queue_link_email(
            session, membership_id, job_id=job_id, billing_request_id=billing_request_id
        )
    return render_page(page_request, "link_sent", email=email, is_known_address=is_known_address)
