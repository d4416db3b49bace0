"""Creating, editing and deleting accounts."""

from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.attachments.deletion import commit_and_delete_files
from app.attachments.queries import list_account_attachment_ids
from app.attachments.storage import FileStorage
from app.auth.models import SignInCode
from app.language import Language
from app.members.models import Membership
from app.notifications.publishing import (
    delete_like_notifications,
    publish_change,
    publish_session_end,
)
from app.projects.access import build_visibility_condition
from app.projects.models import Project
from app.users.models import User
from app.users.queries import find_user_by_email, lock_user
from app.users.schemas import MAX_DISPLAY_NAME_LENGTH, UserRead, UserUpdate


async def get_or_create_user(session: AsyncSession, email: str, language: Language) -> User:
    """Return the account of `email`. `language` applies only to a new account."""
    user = await find_user_by_email(session, email)
    if user is not None:
        return user
    local_part, _, _ = email.partition("@")
    user = User(email=email, display_name=local_part[:MAX_DISPLAY_NAME_LENGTH], language=language)
    session.add(user)
    await session.flush()
    return user


async def update_profile(session: AsyncSession, user: User, body: UserUpdate) -> UserRead:
    """Apply the fields that were sent. A display name completes the profile."""
    await lock_user(session, user.id)
    user.sqlmodel_update(body.model_dump(exclude_unset=True))
    if body.display_name is not None:
        user.is_profile_complete = True
        for project_id in await session.exec(_select_project_ids(user)):
            await publish_change(session, project_id)
    return UserRead.model_validate(user)


async def delete_account(session: AsyncSession, file_storage: FileStorage, user: User) -> None:
    """Delete the account and commit, then delete its files.

    Foreign keys delete the user's projects, memberships, comments, likes, attachments and
    sessions, and set the actor of the user's answers in other projects to null.
    """
    # Locking in id order keeps two concurrent deletions from deadlocking.
    project_ids = await session.exec(_select_project_ids(user).with_for_update(key_share=True))
    for project_id in project_ids:
        await publish_change(session, project_id)
    await publish_session_end(session, user.id)
    attachment_ids = await list_account_attachment_ids(session, user.id)

    await session.exec(delete(SignInCode).where(col(SignInCode.email) == user.email))
    # An invite that never became active holds the address without a user_id.
    await session.exec(delete(Membership).where(col(Membership.email) == user.email))
    await delete_like_notifications(session, user.id)
    await session.exec(delete(User).where(col(User.id) == user.id))
    await commit_and_delete_files(session, file_storage, attachment_ids)


def _select_project_ids(user: User) -> SelectOfScalar[UUID]:
    return select(Project.id).where(build_visibility_condition(user.id)).order_by(col(Project.id))
