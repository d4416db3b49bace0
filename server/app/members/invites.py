"""Inviting customers by email, and activating their memberships."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.accounts import find_user_by_email
from app.core.clock import get_current_time
from app.core.config import Settings
from app.core.errors import ApiError, ErrorCode, RateLimitError
from app.events.publishing import publish_change
from app.links.urls import build_invite_url
from app.mail.builders import build_invite_email
from app.mail.mailer import Email, MailDeliveryError, Mailer, RecipientRefusedError
from app.mail.queue import queue_link_email
from app.members.access import lock_membership
from app.members.queries import count_current_members, find_membership, read_member
from app.members.schemas import MemberCreate, MemberRead
from app.models.billing_request import BillingRequest, BillingRequestState
from app.models.membership import InviteFailure, Membership, MembershipStatus
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import lock_project
from app.rate_limits.service import RateLimit, consume_rate_limit

logger = logging.getLogger(__name__)

MAX_MEMBERS_PER_PROJECT = 100
INVITES_PER_PROVIDER = RateLimit("invites_per_owner", max_count=100, window=timedelta(days=1))
REMINDER_INVITES_PER_ADDRESS = RateLimit(
    "reminder_invites_per_address", max_count=1, window=timedelta(days=1)
)


async def invite_member(
    session: AsyncSession,
    settings: Settings,
    mailer: Mailer,
    user: User,
    project_id: UUID,
    body: MemberCreate,
) -> MemberRead:
    """Add or restore a membership, commit it, and send its invite email.

    Raises `already_member`, `member_limit_reached` and `rate_limited`.
    """
    await lock_project(session, user, project_id, Role.PROVIDER)
    membership = await find_membership(session, project_id, body.email)
    has_membership = membership is not None and membership.status is not MembershipStatus.REMOVED
    if has_membership or body.email == user.email:
        message = f"email already belongs to a participant of project_id={project_id}"
        raise ApiError(ErrorCode.ALREADY_MEMBER, message)
    if await count_current_members(session, project_id) >= MAX_MEMBERS_PER_PROJECT:
        message = f"project_id={project_id} has MAX_MEMBERS_PER_PROJECT={MAX_MEMBERS_PER_PROJECT}"
        raise ApiError(ErrorCode.MEMBER_LIMIT_REACHED, message)

    if membership is None:
        membership = Membership(project_id=project_id, email=body.email)
        session.add(membership)
    else:
        membership.status = MembershipStatus.INVITED
        membership.notifications_enabled = True
        membership.can_approve = True
        membership.invited_at = get_current_time()
    return await _send_invite(session, settings, mailer, user, membership)


async def resend_invite(
    session: AsyncSession, settings: Settings, mailer: Mailer, user: User, member_id: UUID
) -> MemberRead:
    """Raises `invalid_state` unless the membership is invited, and `rate_limited`."""
    membership = (await lock_membership(session, user, member_id)).membership
    status = membership.status
    if status is not MembershipStatus.INVITED:
        message = f"member_id={member_id} has status={status}, expected status=invited"
        raise ApiError(ErrorCode.INVALID_STATE, message)
    return await _send_invite(session, settings, mailer, user, membership)


async def activate_invites(session: AsyncSession, user: User) -> list[Membership]:
    """Activate every open invite to the verified address of `user`, and return the memberships."""
    result = await session.exec(
        update(Membership)
        .where(
            col(Membership.email) == user.email, col(Membership.status) == MembershipStatus.INVITED
        )
        .values(
            status=MembershipStatus.ACTIVE,
            user_id=user.id,
            invite_failed=False,
            invite_failure=None,
        )
        .returning(Membership)
    )
    memberships = list(result.scalars())
    for membership in memberships:
        await publish_change(session, membership.project_id)
    return memberships


async def queue_reminder_invites(
    session: AsyncSession, settings: Settings, provider: User, project_id: UUID
) -> int:
    """Queue the invite again for each enabled invitee who can approve, and return their number.

    An address that was refused permanently, or is over a rate limit, is skipped.
    """
    statement = select(Membership).where(
        Membership.project_id == project_id,
        Membership.status == MembershipStatus.INVITED,
        Membership.notifications_enabled,
        Membership.can_approve,
        col(Membership.invite_failure).is_distinct_from(InviteFailure.RECIPIENT_REFUSED),
    )
    queued_count = 0
    # The order keeps two providers from locking the same addresses' limits in a cycle.
    for membership in await session.exec(statement.order_by(Membership.email)):
        try:
            # The savepoint undoes the first hit when the second limit refuses.
            async with session.begin_nested():
                await consume_rate_limit(session, settings, INVITES_PER_PROVIDER, str(provider.id))
                await consume_rate_limit(
                    session, settings, REMINDER_INVITES_PER_ADDRESS, membership.email
                )
        except RateLimitError:
            continue
        queue_link_email(session, membership.id)
        queued_count += 1
    return queued_count


async def load_project_and_provider(
    session: AsyncSession, membership: Membership
) -> tuple[Project, User]:
    statement = (
        select(Project, User)
        .join(User, col(User.id) == Project.owner_id)
        .where(Project.id == membership.project_id)
    )
    return (await session.exec(statement)).one()


async def load_invite_email(
    session: AsyncSession, settings: Settings, membership: Membership
) -> Email:
    project, provider = await load_project_and_provider(session, membership)
    recipient = await find_user_by_email(session, membership.email)
    pending_requests = select(BillingRequest).where(
        BillingRequest.project_id == project.id, BillingRequest.state == BillingRequestState.PENDING
    )
    return build_invite_email(
        to=membership.email,
        language=provider.language if recipient is None else recipient.language,
        provider=provider,
        project_name=project.name,
        invite_url=build_invite_url(settings, membership),
        can_approve=membership.can_approve,
        has_pending_request=(await session.exec(select(pending_requests.exists()))).one(),
        app_download_url=settings.app_download_url,
    )


async def record_invite_result(
    session: AsyncSession, membership_id: UUID, error: MailDeliveryError | None
) -> None:
    """Store whether the invite was sent. A sent invite activates an existing account's membership.

    Nothing changes if the invitee has joined, or was removed, in the meantime.
    """
    membership = await session.get(
        Membership, membership_id, with_for_update=True, populate_existing=True
    )
    if membership is None or membership.status is not MembershipStatus.INVITED:
        return
    membership.invite_failed = error is not None
    membership.invite_failure = _get_invite_failure(error)
    recipient = await find_user_by_email(session, membership.email)
    if error is None and recipient is not None:
        membership.status = MembershipStatus.ACTIVE
        membership.user_id = recipient.id
    await publish_change(session, membership.project_id)


async def _send_invite(
    session: AsyncSession,
    settings: Settings,
    mailer: Mailer,
    provider: User,
    membership: Membership,
) -> MemberRead:
    await consume_rate_limit(session, settings, INVITES_PER_PROVIDER, key=str(provider.id))
    email = await load_invite_email(session, settings, membership)
    # Stored as failed until SMTP accepts the email, so a crash in between still offers a retry.
    membership.invite_failed = True
    membership.invite_failure = None
    # The commit releases the project's lock and the connection before the SMTP call.
    await session.commit()

    try:
        await mailer.send_email(email)
    except MailDeliveryError as error:
        logger.warning("Invite email for member_id=%s failed: %s", membership.id, error)
        await record_invite_result(session, membership.id, error)
    else:
        await record_invite_result(session, membership.id, error=None)
    return await read_member(session, membership.id)


def _get_invite_failure(error: MailDeliveryError | None) -> InviteFailure | None:
    if error is None:
        return None
    if isinstance(error, RecipientRefusedError):
        return InviteFailure.RECIPIENT_REFUSED
    return InviteFailure.MAIL_UNAVAILABLE
