from tests.api.call import Call
from tests.api.policies import ANY_USER, CUSTOMER, PARTICIPANT, PROVIDER
from tests.api.scenario import (
    DONE_JOB_ID,
    PROJECT_ID,
    REQUEST_ID,
    REQUESTED_JOB_ID,
    UNUSED_ID,
)

JOB_SELECTION = {"id": UNUSED_ID, "jobIds": [DONE_JOB_ID]}
APPROVAL_FIELDS = {"jobIds": [REQUESTED_JOB_ID], "reason": "Agreed"}

CALLS = [
    Call("list_uninvoiced_jobs", PROVIDER, PROJECT_ID),
    Call("list_billing_requests", ANY_USER),
    Call("list_billing_requests", PARTICIPANT, query={"projectId": PROJECT_ID}),
    Call("create_billing_request", PROVIDER, PROJECT_ID, body=JOB_SELECTION),
    Call("get_billing_request", PARTICIPANT, REQUEST_ID),
    Call("approve_billing_request", CUSTOMER, REQUEST_ID, body=APPROVAL_FIELDS),
    Call("reject_billing_request", CUSTOMER, REQUEST_ID, body={"reason": "Next month"}),
    Call("cancel_billing_request", PROVIDER, REQUEST_ID),
    Call("remind_billing_request", PROVIDER, REQUEST_ID),
]
