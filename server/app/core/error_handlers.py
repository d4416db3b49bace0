"""Converts every exception to the `{code, message}` response."""

import logging
from collections.abc import Mapping
from itertools import islice

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from app.core.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode, ErrorResponse, FieldError
from app.core.middleware import build_default_headers

logger = logging.getLogger(__name__)

MAX_FIELD_ERRORS = 20
MAX_FIELD_NAME_LENGTH = 100
ERROR_CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return _build_response(
            error.code, error.message, error.fields, error.headers, error.remaining_attempts
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        fields = _list_field_errors(error)
        message = "; ".join(f"{field.name}: {field.message}" for field in fields)
        return _build_response(ErrorCode.VALIDATION_FAILED, message, fields)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODE_BY_FRAMEWORK_STATUS.get(error.status_code)
        if code is not None:
            return _build_response(code, error.detail, headers=error.headers)
        # The framework's remaining errors report a body that it cannot parse.
        fields = [FieldError(name="body", message=error.detail)]
        return _build_response(ErrorCode.VALIDATION_FAILED, error.detail, fields)

    @app.exception_handler(InterfaceError)
    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.warning("Database call failed: %s", error)
        return _build_response(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # This runs outside the middleware. Starlette then re-raises, and uvicorn logs the error.
        headers = build_default_headers()
        return _build_response(ErrorCode.INTERNAL_ERROR, "Unhandled server error", headers=headers)


def _list_field_errors(error: RequestValidationError) -> list[FieldError]:
    """Return the first error of each top-level field, bounded since a caller chooses the names."""
    message_by_name: dict[str, str] = {}
    for detail in error.errors():
        source, *path = detail["loc"]
        has_field_name = bool(path) and isinstance(path[0], str)
        message_by_name.setdefault(path[0] if has_field_name else source, detail["msg"])
    return [
        FieldError(name=name[:MAX_FIELD_NAME_LENGTH], message=message)
        for name, message in islice(message_by_name.items(), MAX_FIELD_ERRORS)
    ]


def _build_response(
    code: ErrorCode,
    message: str,
    fields: list[FieldError] | None = None,
    headers: Mapping[str, str] | None = None,
    remaining_attempts: int | None = None,
) -> JSONResponse:
    body = ErrorResponse(
        code=code, message=message, fields=fields, remaining_attempts=remaining_attempts
    )
    content = body.model_dump(by_alias=True, exclude_none=True)
    return JSONResponse(content, STATUS_BY_ERROR_CODE[code], headers)
