from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from app.core.clock import get_current_time


class Invoice(SQLModel, table=True):
    """A reference to an invoice that was issued in the provider's invoicing software."""

    __tablename__ = "invoice"
    __table_args__ = (
        Index("ix_invoice_project_id_date", "project_id", "invoice_date", "created_at", "id"),
        Index(
            "uq_invoice_number_per_project_and_year",
            "project_id",
            text("lower(external_number)"),
            text("EXTRACT(year FROM invoice_date)"),
            unique=True,
        ),
    )

    id: UUID = Field(primary_key=True)
    project_id: UUID = Field(foreign_key="project.id", ondelete="CASCADE")
    external_number: str
    invoice_date: date
    note: str | None = None
    # Fixed at linking, so that a later change of the project's rate does not alter the invoice.
    vat_rate: Decimal | None = Field(default=None, max_digits=5, decimal_places=2)
    billing_request_id: UUID | None = Field(
        default=None, foreign_key="billing_request.id", ondelete="SET NULL", index=True
    )
    created_at: datetime = Field(default_factory=get_current_time)
