"""Creating and editing accounts."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.accounts import lock_user
from app.core.language import Language
from app.events.publishing import publish_change
from app.models.user import User
from app.projects.access import select_visible_project_ids
from app.users.schemas import MAX_DISPLAY_NAME_LENGTH, UserRead, UserUpdate

# The fields that the other participants of a project see.
SHARED_PROFILE_FIELDS = {"display_name", "phone_number"}


async def get_or_create_user(session: AsyncSession, email: str, language: Language) -> User:
    """Return the account of `email`. `language` applies only to a new account."""
    local_part, _, _ = email.partition("@")
    new_user = User(
        email=email, display_name=local_part[:MAX_DISPLAY_NAME_LENGTH], language=language
    )
    # Unlike a read followed by an insert, this holds when a sign-in races with an invite's page.
    await session.exec(insert(User).values(new_user.model_dump()).on_conflict_do_nothing())
    return (await session.exec(select(User).where(User.email == email))).one()


async def update_profile(session: AsyncSession, user: User, body: UserUpdate) -> UserRead:
    """Apply the fields that were sent. A display name completes the profile."""
    await lock_user(session, user.id)
    user.sqlmodel_update(body.model_dump(exclude_unset=True))
    if body.display_name is not None:
        user.is_profile_complete = True
    if body.model_fields_set & SHARED_PROFILE_FIELDS:
        for project_id in await session.exec(select_visible_project_ids(user.id)):
            await publish_change(session, project_id)
    return UserRead.model_validate(user)
