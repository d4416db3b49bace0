from fastapi import APIRouter, status

from app.auth.dependencies import AuthenticationDep
from app.core.database import SessionDep
from app.core.dependencies import ClientIpDep, SettingsDep
from app.mail.dependencies import MailerDep
from app.sign_in import service
from app.sign_in.schemas import SessionCreate, SessionRead, SignInCodeCreate

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=status.HTTP_204_NO_CONTENT)
async def send_sign_in_code(
    session: SessionDep,
    settings: SettingsDep,
    mailer: MailerDep,
    client_ip: ClientIpDep,
    body: SignInCodeCreate,
) -> None:
    await service.send_sign_in_code(session, settings, mailer, client_ip, body)


@router.post("/auth/verify")
async def verify_sign_in_code(
    session: SessionDep, settings: SettingsDep, body: SessionCreate
) -> SessionRead:
    return await service.verify_sign_in_code(session, settings, body)


@router.post("/auth/logout", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_session(session: SessionDep, authentication: AuthenticationDep) -> None:
    await service.revoke_session(session, authentication)
