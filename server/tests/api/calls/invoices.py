from tests.api.call import Call
from tests.api.calls.billing import JOB_SELECTION
from tests.api.policies import ANY_USER, CUSTOMER, PARTICIPANT, PROVIDER
from tests.api.scenario import (
    INVOICE_ID,
    PROJECT_ID,
)

INVOICE_FIELDS = {"externalNumber": "2025/042", "invoiceDate": "2025-07-01", "note": "Paid"}

CALLS = [
    Call("list_invoices", ANY_USER, query={"year": 2025, "externalNumber": "2025/041"}),
    Call("list_invoices", PARTICIPANT, query={"projectId": PROJECT_ID}),
    Call("export_invoices", ANY_USER, query={"year": 2025, "timeZone": "Europe/Rome"}),
    Call("export_invoices", PROVIDER, query={"projectId": PROJECT_ID}),
    Call("export_invoices", CUSTOMER, query={"projectId": PROJECT_ID, "role": "customer"}),
    Call("list_monthly_totals", ANY_USER),
    Call("list_monthly_totals", PARTICIPANT, query={"projectId": PROJECT_ID}),
    Call("get_last_linked_invoice", ANY_USER),
    Call("link_invoice", PROVIDER, PROJECT_ID, body=JOB_SELECTION | INVOICE_FIELDS),
    Call("get_invoice", PARTICIPANT, INVOICE_ID),
    Call("update_invoice", PROVIDER, INVOICE_ID, body=INVOICE_FIELDS),
    Call("unlink_invoice", PROVIDER, INVOICE_ID),
]
