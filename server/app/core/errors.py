"""The API's error codes, and the exception that services raise to refuse a call."""

from enum import StrEnum

from pydantic import BaseModel, Field
from pydantic.json_schema import SkipJsonSchema


class ErrorCode(StrEnum):
    UNAUTHENTICATED = "unauthenticated"
    INVALID_CODE = "invalid_code"
    FORBIDDEN = "forbidden"
    MEMBERSHIP_REMOVED = "membership_removed"
    APPROVAL_NOT_ALLOWED = "approval_not_allowed"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    VERSION_CONFLICT = "version_conflict"
    INVALID_STATE = "invalid_state"
    JOB_LOCKED = "job_locked"
    JOB_NOT_ELIGIBLE = "job_not_eligible"
    NO_ACTIVE_MEMBER = "no_active_member"
    NO_RECIPIENT = "no_recipient"
    DUPLICATE_INVOICE_NUMBER = "duplicate_invoice_number"
    ALREADY_MEMBER = "already_member"
    MEMBER_LIMIT_REACHED = "member_limit_reached"
    ATTACHMENT_LIMIT_REACHED = "attachment_limit_reached"
    STORAGE_QUOTA_EXCEEDED = "storage_quota_exceeded"
    PROJECT_ARCHIVED = "project_archived"
    ID_CONFLICT = "id_conflict"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    DAMAGED_FILE = "damaged_file"
    VALIDATION_FAILED = "validation_failed"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    MAIL_UNAVAILABLE = "mail_unavailable"
    DATABASE_UNAVAILABLE = "database_unavailable"
    STORAGE_UNAVAILABLE = "storage_unavailable"


STATUS_BY_ERROR_CODE = {
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.INVALID_CODE: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.MEMBERSHIP_REMOVED: 403,
    ErrorCode.APPROVAL_NOT_ALLOWED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.VERSION_CONFLICT: 409,
    ErrorCode.INVALID_STATE: 409,
    ErrorCode.JOB_LOCKED: 409,
    ErrorCode.JOB_NOT_ELIGIBLE: 409,
    ErrorCode.NO_ACTIVE_MEMBER: 409,
    ErrorCode.NO_RECIPIENT: 409,
    ErrorCode.DUPLICATE_INVOICE_NUMBER: 409,
    ErrorCode.ALREADY_MEMBER: 409,
    ErrorCode.MEMBER_LIMIT_REACHED: 409,
    ErrorCode.ATTACHMENT_LIMIT_REACHED: 409,
    ErrorCode.STORAGE_QUOTA_EXCEEDED: 409,
    ErrorCode.PROJECT_ARCHIVED: 409,
    ErrorCode.ID_CONFLICT: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: 415,
    ErrorCode.DAMAGED_FILE: 415,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.STORAGE_UNAVAILABLE: 503,
}


class FieldError(BaseModel):
    name: str
    message: str


class ErrorResponse(BaseModel):
    """The body of every error. `fields` is present only with `validation_failed`."""

    code: ErrorCode
    message: str
    fields: list[FieldError] | SkipJsonSchema[None] = None
    remaining_attempts: int | SkipJsonSchema[None] = Field(
        default=None,
        serialization_alias="remainingAttempts",
        description="Present only with `invalid_code`. At 0, only a new code can succeed.",
    )


class ApiError(Exception):
    """A refusal. Raising it rolls back the request's transaction."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields: list[FieldError] | None = None
        self.remaining_attempts: int | None = None
        self.headers: dict[str, str] = {}

    def __reduce__(self) -> tuple[type["ApiError"], tuple[ErrorCode, str]]:
        """Lets the process that converts uploads pickle the error."""
        return ApiError, (self.code, self.message)


class InvalidFieldError(ApiError):
    """A 422 for a rule that a schema cannot check. `name` is the field's JSON name."""

    def __init__(self, name: str, message: str) -> None:
        super().__init__(ErrorCode.VALIDATION_FAILED, message)
        self.fields = [FieldError(name=name, message=message)]


class InvalidCodeError(ApiError):
    def __init__(self, remaining_attempts: int) -> None:
        super().__init__(ErrorCode.INVALID_CODE, "code is incorrect, expired or already used")
        self.remaining_attempts = remaining_attempts


class RateLimitError(ApiError):
    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, message)
        self.headers = {"Retry-After": str(retry_after_seconds)}
