"""Erases an account's identity and ends all access. `purge` deletes its data afterwards."""

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.answer_snapshots import erase_answerer_identity
from app.core.clock import get_current_time
from app.events.publishing import delete_like_notifications, publish_change, publish_session_end
from app.models.membership import Membership, MembershipStatus
from app.models.project import Project
from app.models.sign_in import SessionToken, SignInCode
from app.models.user import User
from app.projects.access import select_visible_project_ids


async def delete_account(session: AsyncSession, user: User) -> None:
    """Mark the account for purging, and free its address for a new account.

    The time taken grows with the user's projects, but not with their jobs.
    """
    # Locking in id order keeps two concurrent deletions from deadlocking.
    project_ids = await session.exec(
        select_visible_project_ids(user.id).with_for_update(key_share=True)
    )
    for project_id in project_ids:
        await publish_change(session, project_id)
    await publish_session_end(session, user.id)

    # The code goes first: this waits for a sign-in that uses it, whose token is then deleted too.
    await session.exec(delete(SignInCode).where(col(SignInCode.email) == user.email))
    await session.exec(delete(SessionToken).where(col(SessionToken.user_id) == user.id))
    await delete_like_notifications(session, user.id)
    await erase_answerer_identity(session, user.id)
    # Unique, and refused as input because .invalid is a reserved domain.
    erased_email = f"{user.id}@deleted.invalid"
    await _end_memberships(session, user, erased_email)
    user.email = erased_email
    user.display_name = ""
    user.phone_number = None
    user.notifications_enabled = False
    user.deleted_at = get_current_time()


async def _end_memberships(session: AsyncSession, user: User, erased_email: str) -> None:
    owned_project_ids = select(Project.id).where(Project.owner_id == user.id)
    await session.exec(delete(Membership).where(col(Membership.project_id).in_(owned_project_ids)))
    # The user's own memberships tell the purge which projects hold the user's contributions.
    await session.exec(
        update(Membership)
        .where(col(Membership.user_id) == user.id)
        .values(email=erased_email, status=MembershipStatus.REMOVED)
    )
    # An invite that never became active holds the address without a user_id.
    await session.exec(delete(Membership).where(col(Membership.email) == user.email))
