"""The columns from which each CSV export chooses."""

from sqlmodel import col

from app.billing.csv_files import CsvColumn
from app.models.billing_request import AnswerSnapshot, BillingRequest
from app.models.invoice import Invoice
from app.models.job import Job
from app.models.project import Project
from app.models.user import User

INVOICE_NUMBER = CsvColumn(
    col(Invoice.external_number), {"en": "Invoice number", "it": "Numero fattura"}
)
INVOICE_DATE = CsvColumn(col(Invoice.invoice_date), {"en": "Invoice date", "it": "Data fattura"})
PROVIDER = CsvColumn(col(User.display_name), {"en": "Provider", "it": "Fornitore"})
PROJECT = CsvColumn(col(Project.name), {"en": "Project", "it": "Progetto"})
COMPANY = CsvColumn(col(Project.customer_company), {"en": "Company", "it": "Azienda"})
JOB = CsvColumn(col(Job.title), {"en": "Job", "it": "Lavoro"})
PRICE_ITEMS = CsvColumn(col(Job.price_items), {"en": "Price items", "it": "Voci di prezzo"})
COMPLETION_DATE = CsvColumn(
    col(Job.done_at), {"en": "Completion date", "it": "Data di completamento"}
)
AMOUNT = CsvColumn(col(Job.amount), {"en": "Amount", "it": "Importo"})
VAT_RATE = CsvColumn(col(BillingRequest.vat_rate), {"en": "VAT rate", "it": "Aliquota IVA"})
INVOICE_VAT_RATE = CsvColumn(col(Invoice.vat_rate), {"en": "VAT rate", "it": "Aliquota IVA"})
APPROVED_BY = CsvColumn(
    col(AnswerSnapshot.answered_by_name), {"en": "Approved by", "it": "Approvato da"}
)
APPROVAL_DATE = CsvColumn(
    col(BillingRequest.answered_at), {"en": "Approval date", "it": "Data di approvazione"}
)
