from fastapi import APIRouter, BackgroundTasks, status

from app.account_deletion import service
from app.account_deletion.purge import purge_account
from app.auth.dependencies import CurrentUser
from app.core.database import SessionDep
from app.core.dependencies import SessionFactoryDep
from app.storage.dependencies import FileStorageDep

router = APIRouter(tags=["users"])


@router.delete("/me", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(
    session: SessionDep,
    session_factory: SessionFactoryDep,
    storage: FileStorageDep,
    background_tasks: BackgroundTasks,
    user: CurrentUser,
) -> None:
    await service.delete_account(session, user)
    background_tasks.add_task(purge_account, session_factory, storage, user.id)
