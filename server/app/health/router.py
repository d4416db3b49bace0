"""The health check for load balancers and monitoring."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import literal, select

from app.core.database import SessionDep
from app.core.schemas import ApiModel
from app.storage.availability import report_storage_errors
from app.storage.dependencies import FileStorageDep

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: SessionDep, storage: FileStorageDep) -> HealthRead:
    await session.exec(select(literal(1)))
    with report_storage_errors():
        await storage.check_available()
    return HealthRead(status="ok")
