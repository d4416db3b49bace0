"""The portal is an application of its own, so that its errors are pages and not JSON."""

import logging

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.staticfiles import StaticFiles
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.types import Scope

from app.core.errors import STATUS_BY_ERROR_CODE, ApiError
from app.links.tokens import InvalidLinkError
from app.links.urls import PORTAL_PATH
from app.portal import account_pages, association, invite_pages, job_pages, request_pages
from app.portal.new_link import render_new_link_form
from app.portal.page_request import get_page_request
from app.portal.rendering import render_message

MAX_FORM_BODY_BYTES = 256 * 1024
PAGE_ROUTERS = (request_pages.router, job_pages.router, invite_pages.router, account_pages.router)

logger = logging.getLogger(__name__)


class RevalidatedStaticFiles(StaticFiles):
    """A browser keeps these files, and checks their ETag before each use."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "no-cache"
        return response


def mount_portal(api: FastAPI) -> None:
    portal = FastAPI(openapi_url=None, redirect_slashes=False, max_body_size=MAX_FORM_BODY_BYTES)
    # The dependencies read the settings and services from the state of the request's application.
    portal.state = api.state
    _register_error_pages(portal)
    for router in PAGE_ROUTERS:
        portal.include_router(router)
    portal.mount("/static", RevalidatedStaticFiles(packages=[("app.portal", "static")]))
    api.mount(PORTAL_PATH, portal)
    api.include_router(association.router)


def _register_error_pages(portal: FastAPI) -> None:
    @portal.exception_handler(InvalidLinkError)
    async def handle_invalid_link(request: Request, _error: InvalidLinkError) -> Response:
        return render_new_link_form(await get_page_request(request), status_code=403)

    @portal.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return await _render_error_page(request, STATUS_BY_ERROR_CODE[error.code])

    @portal.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> Response:
        return await _render_error_page(request, error.status_code)

    @portal.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        is_path_invalid = any(detail["loc"][0] == "path" for detail in error.errors())
        return await _render_error_page(request, 404 if is_path_invalid else 422)

    @portal.exception_handler(InterfaceError)
    @portal.exception_handler(OperationalError)
    @portal.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> Response:
        logger.warning("Database call failed: %s", error)
        return await _render_error_page(request, 503)

    @portal.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> Response:
        return await _render_error_page(request, 500)


async def _render_error_page(request: Request, status_code: int) -> Response:
    page_request = await get_page_request(request)
    if status_code in (403, 404):
        return render_message(page_request, "not_found", icon="search", status_code=status_code)
    section = "unavailable" if status_code >= 500 else "invalid_form"
    return render_message(page_request, section, icon="warning", status_code=status_code)
