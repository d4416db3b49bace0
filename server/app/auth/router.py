from fastapi import APIRouter, Request, status

from app.auth import service
from app.auth.dependencies import AuthenticationDep
from app.auth.schemas import SessionCreate, SessionRead, SignInCodeCreate
from app.database import SessionDep
from app.dependencies import MailerDep, SettingsDep

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=status.HTTP_204_NO_CONTENT)
async def send_sign_in_code(
    session: SessionDep,
    settings: SettingsDep,
    mailer: MailerDep,
    request: Request,
    body: SignInCodeCreate,
) -> None:
    # uvicorn takes the address from X-Forwarded-For only for a proxy in --forwarded-allow-ips.
    client_ip = request.client.host if request.client else "unknown"
    await service.send_sign_in_code(session, settings, mailer, client_ip, body)


@router.post("/auth/verify")
async def verify_sign_in_code(
    session: SessionDep, settings: SettingsDep, body: SessionCreate
) -> SessionRead:
    return await service.verify_sign_in_code(session, settings, body)


@router.post("/auth/logout", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_session(session: SessionDep, authentication: AuthenticationDep) -> None:
    await service.revoke_session(session, authentication)
