from tests.api.call import Call
from tests.api.policies import CUSTOMER, PARTICIPANT, PROVIDER
from tests.api.scenario import (
    CUSTOMER_ATTACHMENT_ID,
    CUSTOMER_UPLOAD_ID,
    PROVIDER_ATTACHMENT_ID,
    TODO_JOB_ID,
    UNUSED_ID,
)
from tests.attachments.factories import PHOTO

ATTACHMENT_FIELDS = {"mime": "image/jpeg", "sizeBytes": len(PHOTO)}

CALLS = [
    Call("create_attachment", PARTICIPANT, TODO_JOB_ID, body={"id": UNUSED_ID} | ATTACHMENT_FIELDS),
    Call("upload_attachment_content", CUSTOMER, CUSTOMER_UPLOAD_ID, file=PHOTO),
    Call("confirm_attachment", CUSTOMER, CUSTOMER_ATTACHMENT_ID),
    Call("download_attachment_content", PARTICIPANT, CUSTOMER_ATTACHMENT_ID),
    Call("download_attachment_thumbnail", PARTICIPANT, CUSTOMER_ATTACHMENT_ID),
    Call("delete_attachment", PARTICIPANT, CUSTOMER_ATTACHMENT_ID),
    Call("delete_attachment", PROVIDER, PROVIDER_ATTACHMENT_ID),
]
