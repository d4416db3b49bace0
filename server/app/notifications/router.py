from typing import Annotated

from fastapi import APIRouter, Query, WebSocket

from app.auth.dependencies import AuthenticationDep, CurrentUser
from app.core.database import SessionDep
from app.core.dependencies import SessionFactoryDep, SettingsDep
from app.notifications import devices, service
from app.notifications.schemas import (
    DeviceUpdate,
    NotificationFilter,
    NotificationPage,
    NotificationQuery,
)
from app.notifications.websocket import serve_websocket

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    session: SessionDep, user: CurrentUser, query: Annotated[NotificationQuery, Query()]
) -> NotificationPage:
    return await service.list_notifications(session, user, query)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    session: SessionDep, user: CurrentUser, body: NotificationFilter
) -> None:
    await service.mark_notifications_read(session, user, body)


@router.put("/me/device", status_code=204)
async def register_device(
    session: SessionDep, authentication: AuthenticationDep, body: DeviceUpdate
) -> None:
    await devices.register_device(session, authentication, body)


@router.websocket("/ws")
async def open_websocket(
    websocket: WebSocket, settings: SettingsDep, session_factory: SessionFactoryDep
) -> None:
    await serve_websocket(websocket, settings, session_factory, websocket.app.state.socket_registry)
