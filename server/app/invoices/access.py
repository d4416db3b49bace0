"""Loading an invoice for a write."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.invoice import Invoice
from app.models.project import Role
from app.models.user import User
from app.projects.access import RESOURCE_ID, ProjectLookup, build_not_found_error, lock_project

BY_INVOICE_ID = ProjectLookup(
    select(col(Invoice.project_id)).where(col(Invoice.id) == RESOURCE_ID).scalar_subquery()
)


async def lock_invoice(session: AsyncSession, user: User, invoice_id: UUID) -> Invoice:
    """Lock the invoice's project as its owner, then read the invoice.

    Raises like `lock_project`, and `not_found` if the invoice was unlinked during the wait.
    """
    await lock_project(session, user, invoice_id, Role.PROVIDER, lookup=BY_INVOICE_ID)
    invoice = await session.get(Invoice, invoice_id, populate_existing=True)
    if invoice is None:
        raise build_not_found_error()
    return invoice
