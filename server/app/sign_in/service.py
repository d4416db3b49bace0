"""Sign-in by emailed one-time code, and sign-out."""

import logging
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.accounts import find_user_by_email
from app.auth.tokens import Authentication, issue_token
from app.core.clock import get_current_time
from app.core.config import Settings
from app.core.errors import ApiError, ErrorCode, InvalidCodeError, InvalidFieldError
from app.core.hashing import compute_keyed_hash
from app.events.publishing import publish_session_end
from app.mail.builders import build_sign_in_code_email
from app.mail.mailer import MailDeliveryError, Mailer, RecipientRefusedError
from app.members.invites import activate_invites
from app.models.sign_in import SessionToken, SignInCode
from app.rate_limits.service import delete_rate_limit_hits
from app.sign_in.limits import consume_sign_in_limits
from app.sign_in.schemas import SessionCreate, SessionRead, SignInCodeCreate
from app.users.schemas import UserRead
from app.users.service import get_or_create_user

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_TTL_MINUTES = 10
MAX_FAILED_CODE_ATTEMPTS = 5


async def send_sign_in_code(
    session: AsyncSession,
    settings: Settings,
    mailer: Mailer,
    client_ip: str,
    body: SignInCodeCreate,
) -> None:
    """Email a code that replaces the last one, without revealing whether the account exists.

    Raises `rate_limited`, `mail_unavailable`, and `validation_failed` for a refused address.
    """
    address_hit_ids = await consume_sign_in_limits(session, settings, client_ip, body.email)
    user = await find_user_by_email(session, body.email)
    language = body.language if user is None else user.language
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    new_code = SignInCode(
        email=body.email,
        code_hash=hash_code(settings, body.email, code),
        language=body.language,
        expires_at=get_current_time() + timedelta(minutes=CODE_TTL_MINUTES),
    )
    previous_code = await session.get(SignInCode, body.email)
    # Stored first, because a mail server can deliver an email long before it acknowledges it.
    await _store_code(session, new_code)
    # The commit releases the connection before the SMTP call.
    await session.commit()

    email = build_sign_in_code_email(
        to=body.email, language=language, code=code, ttl_minutes=CODE_TTL_MINUTES
    )
    try:
        await mailer.send_email(email)
    except RecipientRefusedError as error:
        await _withdraw_code(session, new_code, previous_code)
        await session.commit()
        raise InvalidFieldError("email", "The SMTP server refuses this address") from error
    except MailDeliveryError as error:
        logger.warning("Sign-in email failed: %s", error)
        is_untried = await _withdraw_code(session, new_code, previous_code)
        # Retries during an outage must not lock the address out, nor give anyone more guesses.
        if is_untried:
            await delete_rate_limit_hits(session, address_hit_ids)
        await session.commit()
        message = "The SMTP server did not accept the email"
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, message) from error


async def verify_sign_in_code(
    session: AsyncSession, settings: Settings, body: SessionCreate
) -> SessionRead:
    """Exchange a code for a token, creating the account if needed. Raises `invalid_code`."""
    # The row lock makes parallel attempts count one at a time.
    stored_code = await session.get(SignInCode, body.email, with_for_update=True)
    if stored_code is None or not _is_code_usable(stored_code):
        raise InvalidCodeError(remaining_attempts=0)
    code_hash = hash_code(settings, body.email, body.code)
    if not secrets.compare_digest(code_hash, stored_code.code_hash):
        stored_code.failed_attempt_count += 1
        # Raising rolls the transaction back, so the attempt is committed first.
        await session.commit()
        raise InvalidCodeError(MAX_FAILED_CODE_ATTEMPTS - stored_code.failed_attempt_count)

    await session.delete(stored_code)
    user = await get_or_create_user(session, body.email, stored_code.language)
    await activate_invites(session, user)
    token = await issue_token(session, settings, user)
    return SessionRead(token=token, user=UserRead.model_validate(user))


async def revoke_session(session: AsyncSession, authentication: Authentication) -> None:
    """Delete the session token with its device, and close its sockets."""
    session_token_id = authentication.session_token_id
    await session.exec(delete(SessionToken).where(col(SessionToken.id) == session_token_id))
    await publish_session_end(session, authentication.user.id, session_token_id)


def hash_code(settings: Settings, email: str, code: str) -> str:
    return compute_keyed_hash(settings, "sign_in_code", email, code)


async def _store_code(session: AsyncSession, code: SignInCode) -> None:
    values = code.model_dump()
    statement = insert(SignInCode).values(values)
    await session.exec(statement.on_conflict_do_update(index_elements=["email"], set_=values))


async def _withdraw_code(
    session: AsyncSession, code: SignInCode, previous_code: SignInCode | None
) -> bool:
    """Replace `code` by `previous_code`. Return whether it was still stored and never tried."""
    statement = (
        delete(SignInCode)
        .where(col(SignInCode.email) == code.email, col(SignInCode.code_hash) == code.code_hash)
        .returning(col(SignInCode.failed_attempt_count))
    )
    failed_attempt_count: int | None = (await session.exec(statement)).scalar_one_or_none()
    if failed_attempt_count is not None and previous_code is not None:
        await _store_code(session, previous_code)
    return failed_attempt_count == 0


def _is_code_usable(stored_code: SignInCode) -> bool:
    has_attempts_left = stored_code.failed_attempt_count < MAX_FAILED_CODE_ATTEMPTS
    return has_attempts_left and get_current_time() < stored_code.expires_at
