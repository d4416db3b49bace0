from fastapi import APIRouter, status

from app.account_deletion import service
from app.auth.dependencies import CurrentUser
from app.core.database import SessionDep
from app.storage.dependencies import FileStorageDep

router = APIRouter(tags=["users"])


@router.delete("/me", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(
    session: SessionDep, file_storage: FileStorageDep, user: CurrentUser
) -> None:
    await service.delete_account(session, file_storage, user)
