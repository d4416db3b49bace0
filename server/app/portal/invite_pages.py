"""The page on which an invitee joins a project without the app."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response
from pydantic import ValidationError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.accounts import find_user_by_email
from app.core.database import SessionDep
from app.emails.customer_context import load_customer_context
from app.emails.waiting import list_pending_request_ids, load_waiting_digest
from app.links.tokens import InvalidLinkError, authenticate_link_token
from app.links.urls import build_invite_path
from app.mail.queue import queue_link_email
from app.members.invites import activate_invites, load_project_and_provider
from app.models.membership import Membership, MembershipStatus
from app.portal.forms import InviteForm
from app.portal.new_link import send_new_link
from app.portal.page_request import PageRequest, PageRequestDep
from app.portal.rendering import redirect_to_same_page, render_customer_page, render_page
from app.users.schemas import MAX_DISPLAY_NAME_LENGTH, UserUpdate
from app.users.service import get_or_create_user, update_profile

router = APIRouter(prefix="/invites/{member_id}")


@router.get("")
async def show_invite(
    session: SessionDep, page_request: PageRequestDep, member_id: UUID
) -> Response:
    membership = await _authenticate_invite(session, page_request, member_id)
    return await _render_invite(session, page_request, membership)


@router.post("")
async def submit_invite_form(
    session: SessionDep,
    page_request: PageRequestDep,
    member_id: UUID,
    form: Annotated[InviteForm, Form()],
) -> Response:
    if form.action == "send_link":
        return await _send_link(session, page_request, member_id, form.email)
    membership = await _authenticate_invite(session, page_request, member_id)
    if membership.status is MembershipStatus.INVITED:
        return await _join_project(session, page_request, membership, form.display_name)
    return await _render_invite(session, page_request, membership)


async def _send_link(
    session: AsyncSession, page_request: PageRequest, member_id: UUID, email_input: str
) -> Response:
    """A valid token names the address. Without one, the page has asked for it."""
    project_id = select(Membership.project_id).where(Membership.id == member_id)
    try:
        membership = await _authenticate_invite(session, page_request, member_id)
    except InvalidLinkError:
        return await send_new_link(session, page_request, email_input, project_id)
    return await send_new_link(
        session, page_request, membership.email, project_id, is_known_address=True
    )


async def _authenticate_invite(
    session: AsyncSession, page_request: PageRequest, member_id: UUID
) -> Membership:
    page_path = build_invite_path(member_id)
    return await authenticate_link_token(
        session, page_request.settings, page_request.token, page_path
    )


async def _join_project(
    session: AsyncSession, page_request: PageRequest, membership: Membership, name_input: str
) -> Response:
    try:
        profile = UserUpdate(display_name=name_input)
    except ValidationError:
        return await _render_invite(session, page_request, membership, invalid_name=name_input)
    _, provider = await load_project_and_provider(session, membership)
    language = page_request.browser_language or provider.language
    user = await get_or_create_user(session, membership.email, language)
    activated_memberships = await activate_invites(session, user)
    if membership not in activated_memberships:
        # A double submit, a sign-in or a removal committed first.
        await session.rollback()
        return redirect_to_same_page(page_request)
    # The link covers the invite, so it does not rename an account that is in use.
    if not user.is_profile_complete:
        await update_profile(session, user, profile)

    for activated_membership in activated_memberships:
        await _queue_pending_requests(session, activated_membership)
    context = await load_customer_context(session, page_request.settings, membership)
    digest = await load_waiting_digest(session, context)
    return render_customer_page(page_request, context, "joined", digest=digest)


async def _queue_pending_requests(session: AsyncSession, membership: Membership) -> None:
    if membership.can_approve:
        for request_id in await list_pending_request_ids(session, membership.project_id):
            queue_link_email(session, membership.id, billing_request_id=request_id)


async def _render_invite(
    session: AsyncSession,
    page_request: PageRequest,
    membership: Membership,
    invalid_name: str | None = None,
) -> Response:
    project, provider = await load_project_and_provider(session, membership)
    user = await find_user_by_email(session, membership.email)
    return render_page(
        page_request,
        "invite",
        language=user.language if user else page_request.browser_language or provider.language,
        status_code=200 if invalid_name is None else 422,
        project=project,
        provider=provider,
        email=membership.email,
        has_joined=membership.status is MembershipStatus.ACTIVE,
        account_name=user.display_name if user and user.is_profile_complete else None,
        invalid_name=invalid_name,
        max_name_length=MAX_DISPLAY_NAME_LENGTH,
        app_download_url=page_request.settings.app_download_url,
    )
