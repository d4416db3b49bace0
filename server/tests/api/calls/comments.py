from tests.api.call import Call
from tests.api.policies import CUSTOMER, PARTICIPANT
from tests.api.scenario import (
    CUSTOMER_COMMENT_ID,
    TODO_JOB_ID,
    UNUSED_ID,
)

CALLS = [
    Call("list_comments", PARTICIPANT, TODO_JOB_ID),
    Call("create_comment", PARTICIPANT, TODO_JOB_ID, body={"id": UNUSED_ID, "body": "Thanks"}),
    Call("delete_comment", CUSTOMER, CUSTOMER_COMMENT_ID),
    Call("like_job", PARTICIPANT, TODO_JOB_ID),
    Call("unlike_job", PARTICIPANT, TODO_JOB_ID),
]
