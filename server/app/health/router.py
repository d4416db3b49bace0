"""The health check for load balancers and monitoring."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import literal, select

from app.core.database import SessionDep
from app.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: SessionDep) -> HealthRead:
    await session.exec(select(literal(1)))
    return HealthRead(status="ok")
