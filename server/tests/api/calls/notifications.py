from tests.api.call import Call
from tests.api.policies import ANY_USER
from tests.api.scenario import (
    TODO_JOB_ID,
)

CALLS = [
    Call("list_notifications", ANY_USER),
    Call(
        "mark_notifications_read",
        ANY_USER,
        body={"jobId": TODO_JOB_ID, "createdBefore": "2100-01-01T00:00:00Z"},
    ),
]
