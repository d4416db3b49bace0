from tests.api.call import Call
from tests.api.policies import ANY_USER, CUSTOMER, PARTICIPANT, PROVIDER
from tests.api.scenario import (
    INVITE_ID,
    PROJECT_ID,
    UNUSED_ID,
)

PROJECT_FIELDS = {"name": "Warehouse", "customerCompany": "Studio Rossi", "vatRate": "22"}

CALLS = [
    Call("list_projects", ANY_USER),
    Call("create_project", ANY_USER, body={"id": UNUSED_ID, **PROJECT_FIELDS}),
    Call("get_project", PARTICIPANT, PROJECT_ID),
    Call("update_project", PROVIDER, PROJECT_ID, body=PROJECT_FIELDS),
    Call("leave_project", CUSTOMER, PROJECT_ID),
    Call("list_members", PROVIDER, PROJECT_ID),
    Call("invite_member", PROVIDER, PROJECT_ID, body={"email": "new@example.com"}),
    Call(
        "update_member",
        PROVIDER,
        INVITE_ID,
        body={"notificationsEnabled": False, "canApprove": False},
    ),
    Call("remove_member", PROVIDER, INVITE_ID),
    Call("resend_invite", PROVIDER, INVITE_ID),
]
