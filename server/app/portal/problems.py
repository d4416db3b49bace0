"""Why a submitted answer was not recorded. Each value is a key of the catalog's `problems`."""

from enum import StrEnum

from app.core.errors import ApiError, ErrorCode


class Problem(StrEnum):
    CHANGED = "changed"
    CLOSED = "closed"
    NOT_ALLOWED = "not_allowed"
    NOTHING_CHECKED = "nothing_checked"
    INVALID_REASON = "invalid_reason"


STATUS_BY_PROBLEM = {
    None: 200,
    Problem.CHANGED: 409,
    Problem.CLOSED: 409,
    Problem.NOT_ALLOWED: 403,
    Problem.NOTHING_CHECKED: 422,
    Problem.INVALID_REASON: 422,
}

_PROBLEM_BY_ERROR_CODE = {
    ErrorCode.VERSION_CONFLICT: Problem.CHANGED,
    ErrorCode.INVALID_STATE: Problem.CLOSED,
    ErrorCode.APPROVAL_NOT_ALLOWED: Problem.NOT_ALLOWED,
}


def convert_to_problem(error: ApiError) -> Problem:
    """Raises `error` again if no page explains it."""
    if error.code not in _PROBLEM_BY_ERROR_CODE:
        raise error
    return _PROBLEM_BY_ERROR_CODE[error.code]
