"""A valid request and the access policy of every operation. A new route needs a `Call`."""

from tests.api.calls import (
    accounts,
    attachments,
    billing,
    comments,
    invoices,
    jobs,
    notifications,
    projects,
)

CALLS = [
    *accounts.CALLS,
    *projects.CALLS,
    *jobs.CALLS,
    *comments.CALLS,
    *attachments.CALLS,
    *billing.CALLS,
    *invoices.CALLS,
    *notifications.CALLS,
]
