from fastapi import APIRouter, status

from app.auth.dependencies import CurrentUser
from app.database import SessionDep
from app.dependencies import FileStorageDep
from app.users import service
from app.users.schemas import UserRead, UserUpdate

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_profile(user: CurrentUser) -> UserRead:
    return UserRead.model_validate(user)


@router.patch("/me")
async def update_profile(session: SessionDep, user: CurrentUser, body: UserUpdate) -> UserRead:
    return await service.update_profile(session, user, body)


@router.delete("/me", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(
    session: SessionDep, file_storage: FileStorageDep, user: CurrentUser
) -> None:
    await service.delete_account(session, file_storage, user)
