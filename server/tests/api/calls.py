"""A valid request and the access policy of every operation. A new route needs a row here."""

from tests.api.call import Call
from tests.api.policies import ANY_USER, ANYONE, CUSTOMER, PARTICIPANT, PROVIDER
from tests.api.scenario import (
    CUSTOMER_ATTACHMENT_ID,
    CUSTOMER_COMMENT_ID,
    CUSTOMER_UPLOAD_ID,
    DONE_JOB_ID,
    INVITE_ID,
    INVOICE_ID,
    PROJECT_ID,
    PROVIDER_ATTACHMENT_ID,
    REQUEST_ID,
    REQUESTED_JOB_ID,
    SIGN_IN_CODE,
    SIGN_IN_EMAIL,
    TODO_JOB_ID,
    UNUSED_ID,
)
from tests.attachments.factories import PHOTO

TIMESTAMP = "2025-01-01T00:00:00+01:00"
PERIOD_STARTS = dict.fromkeys(["dayStart", "weekStart", "monthStart", "yearStart"], TIMESTAMP)
PROJECT_FILTER = {"projectId": PROJECT_ID}
PROJECT_FIELDS = {"name": "Warehouse", "customerCompany": "Studio Rossi"}
JOB_FIELDS = {"title": "Intercom", "description": "Two doors", "priority": "high", "amount": "5.00"}
INVOICE_FIELDS = {"externalNumber": "2025/042", "invoiceDate": "2025-07-01", "note": "Paid"}
ATTACHMENT_FIELDS = {"mime": "image/jpeg", "sizeBytes": len(PHOTO)}
JOB_SELECTION = {"id": UNUSED_ID, "jobIds": [DONE_JOB_ID]}
APPROVAL_FIELDS = {"jobIds": [REQUESTED_JOB_ID], "reason": "Agreed"}

CALLS = [
    Call("check_health", ANYONE),
    # Accounts
    Call("send_sign_in_code", ANYONE, body={"email": SIGN_IN_EMAIL, "language": "it"}),
    Call("verify_sign_in_code", ANYONE, body={"email": SIGN_IN_EMAIL, "code": SIGN_IN_CODE}),
    Call("revoke_session", ANY_USER),
    Call("get_profile", ANY_USER),
    Call("update_profile", ANY_USER, body={"displayName": "Mario", "language": "it"}),
    Call("delete_account", ANY_USER),
    Call("register_device", ANY_USER, body={"pushToken": "installation", "platform": "ios"}),
    # Projects and members
    Call("list_projects", ANY_USER),
    Call("create_project", ANY_USER, body={"id": UNUSED_ID, **PROJECT_FIELDS}),
    Call("get_project", PARTICIPANT, PROJECT_ID),
    Call("update_project", PROVIDER, PROJECT_ID, body=PROJECT_FIELDS),
    Call("leave_project", CUSTOMER, PROJECT_ID),
    Call("list_members", PROVIDER, PROJECT_ID),
    Call("invite_member", PROVIDER, PROJECT_ID, body={"email": "new@example.com"}),
    Call("update_member", PROVIDER, INVITE_ID, body={"notificationsEnabled": False}),
    Call("remove_member", PROVIDER, INVITE_ID),
    Call("resend_invite", PROVIDER, INVITE_ID),
    # Jobs
    Call("get_totals", ANY_USER, query=PERIOD_STARTS),
    Call("list_jobs", ANY_USER, query={"query": "sockets", "doneSince": TIMESTAMP, "limit": 20}),
    Call("list_jobs", PARTICIPANT, query=PROJECT_FILTER),
    Call("create_job", PROVIDER, PROJECT_ID, body={"id": UNUSED_ID, **JOB_FIELDS}),
    Call("get_job", PARTICIPANT, TODO_JOB_ID),
    Call("update_job", PROVIDER, TODO_JOB_ID, body={"version": 1, **JOB_FIELDS}),
    Call("delete_job", PROVIDER, TODO_JOB_ID),
    Call("complete_job", PROVIDER, TODO_JOB_ID, body={"version": 1, "doneAt": TIMESTAMP}),
    Call("reopen_job", PROVIDER, DONE_JOB_ID, body={"version": 1}),
    Call("accept_job", CUSTOMER, TODO_JOB_ID, body={"version": 1, "reason": "Agreed"}),
    Call("reject_job", CUSTOMER, TODO_JOB_ID, body={"version": 1, "reason": "Not needed"}),
    Call("list_job_events", PARTICIPANT, TODO_JOB_ID),
    # Comments and likes
    Call("list_comments", PARTICIPANT, TODO_JOB_ID),
    Call("create_comment", PARTICIPANT, TODO_JOB_ID, body={"id": UNUSED_ID, "body": "Thanks"}),
    Call("delete_comment", CUSTOMER, CUSTOMER_COMMENT_ID),
    Call("like_job", PARTICIPANT, TODO_JOB_ID),
    Call("unlike_job", PARTICIPANT, TODO_JOB_ID),
    # Attachments
    Call("create_attachment", PARTICIPANT, TODO_JOB_ID, body={"id": UNUSED_ID} | ATTACHMENT_FIELDS),
    Call("upload_attachment_content", CUSTOMER, CUSTOMER_UPLOAD_ID, file=PHOTO),
    Call("confirm_attachment", CUSTOMER, CUSTOMER_ATTACHMENT_ID),
    Call("download_attachment_content", PARTICIPANT, CUSTOMER_ATTACHMENT_ID),
    Call("download_attachment_thumbnail", PARTICIPANT, CUSTOMER_ATTACHMENT_ID),
    Call("delete_attachment", PARTICIPANT, CUSTOMER_ATTACHMENT_ID),
    Call("delete_attachment", PROVIDER, PROVIDER_ATTACHMENT_ID),
    # Billing requests
    Call("list_uninvoiced_jobs", PROVIDER, PROJECT_ID),
    Call("list_billing_requests", ANY_USER),
    Call("list_billing_requests", PARTICIPANT, query=PROJECT_FILTER),
    Call("create_billing_request", PROVIDER, PROJECT_ID, body=JOB_SELECTION),
    Call("get_billing_request", PARTICIPANT, REQUEST_ID),
    Call("approve_billing_request", CUSTOMER, REQUEST_ID, body=APPROVAL_FIELDS),
    Call("reject_billing_request", CUSTOMER, REQUEST_ID, body={"reason": "Next month"}),
    Call("cancel_billing_request", PROVIDER, REQUEST_ID),
    Call("remind_billing_request", PROVIDER, REQUEST_ID),
    # Invoices
    Call("list_invoices", ANY_USER),
    Call("list_invoices", PARTICIPANT, query=PROJECT_FILTER),
    Call("export_invoices", ANY_USER, query={"year": 2025, "timeZone": "Europe/Rome"}),
    Call("export_invoices", PROVIDER, query=PROJECT_FILTER),
    Call("link_invoice", PROVIDER, PROJECT_ID, body=JOB_SELECTION | INVOICE_FIELDS),
    Call("get_invoice", PARTICIPANT, INVOICE_ID),
    Call("update_invoice", PROVIDER, INVOICE_ID, body=INVOICE_FIELDS),
    Call("unlink_invoice", PROVIDER, INVOICE_ID),
    # Notifications
    Call("list_notifications", ANY_USER),
    Call("mark_notifications_read", ANY_USER, body={"jobId": TODO_JOB_ID}),
]
