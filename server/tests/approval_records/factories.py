"""Builds the facts of an answer without a database. Keyword arguments override the fields."""

from datetime import UTC, datetime
from decimal import Decimal
from uuid import uuid4

from app.approval_records.facts import AnswerFacts
from app.models.billing_request import BillingRequestLine
from app.models.job import AnswerChannel


def build_line(**fields: object) -> BillingRequestLine:
    defaults = {
        "title": "Kitchen pendant lights",
        "amount": Decimal("320.00"),
        "done_at": datetime(2027, 1, 4, 23, 30, tzinfo=UTC),
        "is_approved": True,
    }
    return BillingRequestLine(**defaults | fields)


def build_facts(**fields: object) -> AnswerFacts:
    defaults = {
        "request_id": uuid4(),
        "provider_name": "Marco Ferri",
        "project_name": "Via Roma flat",
        "customer_company": None,
        "requested_at": datetime(2027, 1, 8, 17, tzinfo=UTC),
        "answered_by_name": "Giulia Conti",
        "answered_by_email": "giulia@example.com",
        "answered_at": datetime(2027, 1, 9, 8, 30, tzinfo=UTC),
        "answer_channel": AnswerChannel.APP,
        "reason": None,
        "cancelled_at": None,
        "vat_rate": None,
        "lines": [build_line()],
    }
    return AnswerFacts(**defaults | fields)
