from tests.api.call import Call
from tests.api.policies import ANY_USER, PARTICIPANT, PROVIDER
from tests.api.scenario import (
    DONE_JOB_ID,
    INVOICE_ID,
    PROJECT_ID,
    UNUSED_ID,
)

INVOICE_FIELDS = {"externalNumber": "2025/042", "invoiceDate": "2025-07-01", "note": "Paid"}
JOB_SELECTION = {"id": UNUSED_ID, "jobIds": [DONE_JOB_ID]}

CALLS = [
    Call("list_invoices", ANY_USER),
    Call("list_invoices", PARTICIPANT, query={"projectId": PROJECT_ID}),
    Call("export_invoices", ANY_USER, query={"year": 2025, "timeZone": "Europe/Rome"}),
    Call("export_invoices", PROVIDER, query={"projectId": PROJECT_ID}),
    Call("link_invoice", PROVIDER, PROJECT_ID, body=JOB_SELECTION | INVOICE_FIELDS),
    Call("get_invoice", PARTICIPANT, INVOICE_ID),
    Call("update_invoice", PROVIDER, INVOICE_ID, body=INVOICE_FIELDS),
    Call("unlink_invoice", PROVIDER, INVOICE_ID),
]
