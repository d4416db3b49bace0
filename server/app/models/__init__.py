"""All tables. Importing a module registers its tables in `metadata`."""

from sqlmodel import SQLModel

from app.models import (  # noqa: F401 (these imports exist for their side effect)
    attachment,
    billing_request,
    comment,
    invoice,
    job,
    job_like,
    membership,
    notification,
    project,
    queued_email,
    rate_limit_hit,
    sign_in,
    user,
)

metadata = SQLModel.metadata
