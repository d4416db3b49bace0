from tests.api.call import Call
from tests.api.policies import ANY_USER, CUSTOMER, PARTICIPANT, PROVIDER
from tests.api.scenario import (
    DONE_JOB_ID,
    PROJECT_ID,
    TODO_JOB_ID,
    UNUSED_ID,
)

TIMESTAMP = "2025-01-01T00:00:00+01:00"
PERIOD_STARTS = dict.fromkeys(["dayStart", "weekStart", "monthStart", "yearStart"], TIMESTAMP)
JOB_FIELDS = {
    "title": "Intercom",
    "description": "Two doors",
    "priority": "high",
    "amount": "5.00",
    "priceItems": [{"description": "Cable", "quantity": "2", "unitPrice": "2.50"}],
    "isBillable": True,
    "plannedDate": "2025-07-01",
}

CALLS = [
    Call("get_totals", ANY_USER, query=PERIOD_STARTS),
    Call("list_jobs", ANY_USER, query={"query": "sockets", "doneSince": TIMESTAMP, "limit": 20}),
    Call("list_jobs", PARTICIPANT, query={"projectId": PROJECT_ID}),
    Call("summarize_jobs", ANY_USER, query={"query": "sockets", "awaitingAnswer": True}),
    Call("summarize_jobs", PARTICIPANT, query={"projectId": PROJECT_ID}),
    Call("create_job", PROVIDER, PROJECT_ID, body={"id": UNUSED_ID, **JOB_FIELDS}),
    Call("get_job", PARTICIPANT, TODO_JOB_ID),
    Call("update_job", PROVIDER, TODO_JOB_ID, body={"version": 1, **JOB_FIELDS}),
    Call("delete_job", PROVIDER, TODO_JOB_ID),
    Call("complete_job", PROVIDER, TODO_JOB_ID, body={"version": 1, "doneAt": TIMESTAMP}),
    Call("reopen_job", PROVIDER, DONE_JOB_ID, body={"version": 1}),
    Call("accept_job", CUSTOMER, TODO_JOB_ID, body={"version": 1, "reason": "Agreed"}),
    Call("reject_job", CUSTOMER, TODO_JOB_ID, body={"version": 1, "reason": "Not needed"}),
    Call("list_job_events", PARTICIPANT, TODO_JOB_ID),
]
