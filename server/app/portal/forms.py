"""The pages' forms. Typed fields are checked later, so that a page can show them with an error."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, Json, TypeAdapter, ValidationError

from app.billing.schemas import MAX_BILLED_JOB_COUNT, JobVersions
from app.core.schemas import ApiModel, Reason
from app.projects.schemas import VatRateInput

# A browser counts a line break as one character for maxlength, but submits it as two.
TextAreaValue = Annotated[str, AfterValidator(lambda text: text.replace("\r\n", "\n"))]

_REASON_TYPE: TypeAdapter[str | None] = TypeAdapter(Reason)


class NewLinkForm(ApiModel):
    """A page without a valid token submits `email` with the action `send_link`."""

    email: str = ""


class InviteForm(NewLinkForm):
    action: Literal["join", "send_link"]
    display_name: str = ""


class JobForm(NewLinkForm):
    action: Literal["accept", "reject", "send_link"]
    # Versions start at 1, so a form without one is stale.
    version: int = 0
    vat_rate: VatRateInput | None = None
    reason: TextAreaValue = ""


class RequestForm(NewLinkForm):
    # None for the confirmation page's Back button.
    action: Literal["approve", "reject", "confirm", "send_link"] | None = None
    job_ids: list[UUID] = Field(default_factory=list, max_length=MAX_BILLED_JOB_COUNT)
    reason: TextAreaValue = ""
    # What the confirmation page showed.
    answer: Literal["approve", "reject"] = "approve"
    job_versions: Json[JobVersions] | None = None

    @property
    def is_approval(self) -> bool:
        return "reject" not in (self.action, self.answer)


class UnsubscribeForm(ApiModel):
    # A mail client's one-click POST (RFC 8058) has no action.
    action: Literal["unsubscribe", "resubscribe"] = "unsubscribe"


def is_valid_reason(reason: str) -> bool:
    try:
        _REASON_TYPE.validate_python(reason)
    except ValidationError:
        return False
    return True
