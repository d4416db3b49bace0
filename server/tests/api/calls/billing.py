from tests.api.call import Call
from tests.api.policies import ANY_USER, CUSTOMER, PARTICIPANT, PROVIDER
from tests.api.scenario import (
    ANSWERED_REQUEST_ID,
    DONE_JOB_ID,
    PROJECT_ID,
    REQUEST_ID,
    REQUESTED_JOB_ID,
    UNUSED_ID,
)

JOB_SELECTION = {"id": UNUSED_ID, "jobIds": [DONE_JOB_ID], "jobVersions": {str(DONE_JOB_ID): 1}}
APPROVAL_FIELDS = {
    "jobIds": [REQUESTED_JOB_ID],
    "jobVersions": {str(REQUESTED_JOB_ID): 1},
    "reason": "Agreed",
}

CALLS = [
    Call("list_uninvoiced_jobs", PROVIDER, PROJECT_ID),
    Call("list_eligible_projects", ANY_USER),
    Call("get_waiting_requests", ANY_USER, query={"role": "customer"}),
    Call("export_approved_jobs", ANY_USER, query={"timeZone": "Europe/Rome"}),
    Call("export_approved_jobs", PROVIDER, query={"projectId": PROJECT_ID}),
    Call("list_billing_requests", ANY_USER),
    Call("list_billing_requests", ANY_USER, query={"canApprove": True, "includeLines": False}),
    Call("list_billing_requests", PARTICIPANT, query={"projectId": PROJECT_ID}),
    Call("create_billing_request", PROVIDER, PROJECT_ID, body=JOB_SELECTION),
    Call("get_billing_request", PARTICIPANT, REQUEST_ID),
    Call("approve_billing_request", CUSTOMER, REQUEST_ID, body=APPROVAL_FIELDS),
    Call("reject_billing_request", CUSTOMER, REQUEST_ID, body={"reason": "Next month"}),
    Call("cancel_billing_request", PROVIDER, REQUEST_ID),
    Call("remind_billing_request", PROVIDER, REQUEST_ID),
    Call("get_share_link", PROVIDER, REQUEST_ID),
    Call("export_approval_record", PARTICIPANT, ANSWERED_REQUEST_ID, query={"timeZone": "UTC"}),
]
