"""Loads an invoice and authorizes the caller in its project."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.models.invoice import Invoice
from app.models.project import Role
from app.models.user import User
from app.projects.access import build_not_found_error, lock_project


def select_invoice_project_id(invoice_id: UUID) -> SelectOfScalar[UUID]:
    return select(Invoice.project_id).where(Invoice.id == invoice_id)


async def lock_invoice(session: AsyncSession, user: User, invoice_id: UUID) -> Invoice:
    """Lock the invoice's project as its provider, then read the invoice.

    Raises like `lock_project`, and `not_found` if the invoice was unlinked during the wait.
    """
    await lock_project(session, user, select_invoice_project_id(invoice_id), Role.PROVIDER)
    invoice = await session.get(Invoice, invoice_id, populate_existing=True)
    if invoice is None:
        raise build_not_found_error()
    return invoice
