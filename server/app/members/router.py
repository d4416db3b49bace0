from uuid import UUID

from fastapi import APIRouter, status

from app.auth.dependencies import CurrentUser
from app.core.database import SessionDep
from app.core.dependencies import SettingsDep
from app.mail.dependencies import MailerDep
from app.members import invites, service
from app.members.schemas import MemberCreate, MemberRead, MemberUpdate

router = APIRouter(tags=["members"])


@router.get("/projects/{project_id}/members")
async def list_members(
    session: SessionDep, user: CurrentUser, project_id: UUID
) -> list[MemberRead]:
    return await service.list_members(session, user, project_id)


@router.post("/projects/{project_id}/members", status_code=status.HTTP_201_CREATED)
async def invite_member(
    session: SessionDep,
    settings: SettingsDep,
    mailer: MailerDep,
    user: CurrentUser,
    project_id: UUID,
    body: MemberCreate,
) -> MemberRead:
    return await invites.invite_member(session, settings, mailer, user, project_id, body)


@router.post("/projects/{project_id}/leave", status_code=status.HTTP_204_NO_CONTENT)
async def leave_project(session: SessionDep, user: CurrentUser, project_id: UUID) -> None:
    await service.leave_project(session, user, project_id)


@router.patch("/members/{member_id}")
async def update_member(
    session: SessionDep, user: CurrentUser, member_id: UUID, body: MemberUpdate
) -> MemberRead:
    return await service.update_member(session, user, member_id, body)


@router.delete("/members/{member_id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_member(session: SessionDep, user: CurrentUser, member_id: UUID) -> None:
    await service.remove_member(session, user, member_id)


@router.post("/members/{member_id}/resend-invite")
async def resend_invite(
    session: SessionDep,
    settings: SettingsDep,
    mailer: MailerDep,
    user: CurrentUser,
    member_id: UUID,
) -> MemberRead:
    return await invites.resend_invite(session, settings, mailer, user, member_id)
