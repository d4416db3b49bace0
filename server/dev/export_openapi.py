"""Prints the OpenAPI document: `python -m dev.export_openapi`."""

import json

from app.api import create_api
from app.attachments.limits import MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS_PER_JOB, SUPPORTED_MIMES
from app.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from app.core.schemas import AMOUNT_DECIMAL_DIGITS, MAX_AMOUNT_INTEGER_DIGITS
from app.invoices.schemas import MIN_INVOICE_YEAR
from app.jobs.schemas import MAX_SEARCH_LENGTH
from app.notifications.frames import build_frame_schemas
from app.sign_in.service import CODE_LENGTH, CODE_TTL_MINUTES, MAX_FAILED_CODE_ATTEMPTS

# The limits that no request schema states. Each becomes a generated constant of the app.
LIMITS = {
    "AMOUNT_DECIMAL_DIGITS": AMOUNT_DECIMAL_DIGITS,
    "CODE_LENGTH": CODE_LENGTH,
    "CODE_TTL_MINUTES": CODE_TTL_MINUTES,
    "DEFAULT_PAGE_SIZE": DEFAULT_PAGE_SIZE,
    "MAX_AMOUNT_INTEGER_DIGITS": MAX_AMOUNT_INTEGER_DIGITS,
    "MAX_ATTACHMENT_BYTES": MAX_ATTACHMENT_BYTES,
    "MAX_ATTACHMENTS_PER_JOB": MAX_ATTACHMENTS_PER_JOB,
    "MAX_FAILED_CODE_ATTEMPTS": MAX_FAILED_CODE_ATTEMPTS,
    "MAX_PAGE_SIZE": MAX_PAGE_SIZE,
    "MAX_SEARCH_LENGTH": MAX_SEARCH_LENGTH,
    "MIN_INVOICE_YEAR": MIN_INVOICE_YEAR,
    "SUPPORTED_MIMES": SUPPORTED_MIMES,
}

if __name__ == "__main__":
    document = create_api().openapi()
    document["components"]["schemas"] |= build_frame_schemas()
    document["x-limits"] = LIMITS
    print(json.dumps(document, indent=2))
