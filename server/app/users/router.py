from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.core.database import SessionDep
from app.users import service
from app.users.schemas import UserRead, UserUpdate

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_profile(user: CurrentUser) -> UserRead:
    return UserRead.model_validate(user)


@router.patch("/me")
async def update_profile(session: SessionDep, user: CurrentUser, body: UserUpdate) -> UserRead:
    return await service.update_profile(session, user, body)
