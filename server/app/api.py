"""The HTTP interface: routes, error handlers and the body limit. It needs no settings."""

from typing import Any

from fastapi import FastAPI
from starlette.types import Lifespan

from app.account_deletion.router import router as account_deletion_router
from app.approval_records.router import router as approval_records_router
from app.attachments.router import router as attachments_router
from app.billing.router import router as billing_router
from app.comments.router import router as comments_router
from app.core.error_handlers import register_error_handlers
from app.core.errors import ErrorResponse
from app.core.middleware import RequestContextMiddleware
from app.health.router import router as health_router
from app.invoices.router import router as invoices_router
from app.jobs.router import router as jobs_router
from app.likes.router import router as likes_router
from app.members.router import router as members_router
from app.notifications.router import router as notifications_router
from app.portal.application import mount_portal
from app.projects.router import router as projects_router
from app.sign_in.router import router as sign_in_router
from app.users.router import router as users_router

# A body is parsed before authentication, into up to 25 times its size. 500 jobIds with their
# jobVersions take 41 kB.
MAX_JSON_BODY_BYTES = 128 * 1024

# Routes are matched in this order, so the most frequent calls come first.
ROUTERS = (
    jobs_router,
    comments_router,
    likes_router,
    projects_router,
    attachments_router,
    notifications_router,
    billing_router,
    approval_records_router,
    invoices_router,
    members_router,
    users_router,
    account_deletion_router,
    sign_in_router,
    health_router,
)

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    413: {
        "model": ErrorResponse,
        "description": "The content is too large. The body size limit answers in plain text.",
        "content": {"text/plain": {"schema": {"type": "string"}}},
    },
    "4XX": {"model": ErrorResponse, "description": "The call is refused."},
    503: {"model": ErrorResponse, "description": "A service that the call needs is unavailable."},
}


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Benestare API",
        version="1.1.0",
        lifespan=lifespan,
        max_body_size=MAX_JSON_BODY_BYTES,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        redirect_slashes=False,
        docs_url=None,
        redoc_url=None,
    )
    api.add_middleware(RequestContextMiddleware)
    register_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    mount_portal(api)
    return api
