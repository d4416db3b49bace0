"""Device registration."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.accounts import lock_user
from app.auth.tokens import Authentication
from app.core.errors import ApiError, ErrorCode
from app.models.notification import Device
from app.models.sign_in import SessionToken
from app.notifications.schemas import DeviceUpdate


async def register_device(
    session: AsyncSession, authentication: Authentication, body: DeviceUpdate
) -> None:
    """Make `body.push_token` the session token's only device, taking it from any other session.

    Raises `unauthenticated` when the session token was revoked during the call.
    """
    session_token_id = authentication.session_token_id
    await lock_user(session, authentication.user.id)
    # This lock orders concurrent registrations of one session, and a concurrent sign-out.
    if await session.get(SessionToken, session_token_id, with_for_update=True) is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The session token is revoked")

    await session.exec(delete(Device).where(col(Device.session_token_id) == session_token_id))
    device = Device(
        user_id=authentication.user.id,
        session_token_id=session_token_id,
        push_token=body.push_token,
        platform=body.platform,
    )
    await session.exec(
        insert(Device)
        .values(device.model_dump())
        .on_conflict_do_update(index_elements=["push_token"], set_=device.model_dump())
    )
