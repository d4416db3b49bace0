from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from app.auth.dependencies import CurrentUser
from app.billing.csv_files import CSV_MEDIA_TYPE, CSV_RESPONSE
from app.billing.downloads import build_download_response
from app.core.database import SessionDep
from app.core.pagination import Page
from app.invoices import csv_export, queries, service
from app.invoices.schemas import (
    InvoiceCreate,
    InvoiceExportQuery,
    InvoiceMonthQuery,
    InvoiceMonthRead,
    InvoiceQuery,
    InvoiceRead,
    InvoiceUpdate,
    LastLinkedInvoiceRead,
)

router = APIRouter(tags=["invoices"])


@router.get("/invoices")
async def list_invoices(
    session: SessionDep, user: CurrentUser, query: Annotated[InvoiceQuery, Query()]
) -> Page[InvoiceRead]:
    return await queries.list_invoices(session, user, query)


# These three are declared before get_invoice, which would take their paths for an invoice_id.
@router.get("/invoices/monthly-totals")
async def list_monthly_totals(
    session: SessionDep, user: CurrentUser, query: Annotated[InvoiceMonthQuery, Query()]
) -> list[InvoiceMonthRead]:
    return await queries.list_monthly_totals(session, user, query)


@router.get("/invoices/last-linked")
async def get_last_linked_invoice(session: SessionDep, user: CurrentUser) -> LastLinkedInvoiceRead:
    return await queries.get_last_linked_invoice(session, user)


@router.get("/invoices/export", response_class=Response, responses={200: CSV_RESPONSE})
async def export_invoices(
    session: SessionDep, user: CurrentUser, query: Annotated[InvoiceExportQuery, Query()]
) -> Response:
    content = await csv_export.export_invoices(session, user, query)
    return build_download_response(content, CSV_MEDIA_TYPE, "invoices.csv")


@router.get("/invoices/{invoice_id}")
async def get_invoice(session: SessionDep, user: CurrentUser, invoice_id: UUID) -> InvoiceRead:
    return await queries.get_invoice(session, user, invoice_id)


@router.post("/projects/{project_id}/invoices", status_code=201)
async def link_invoice(
    session: SessionDep, user: CurrentUser, project_id: UUID, body: InvoiceCreate
) -> InvoiceRead:
    return await service.link_invoice(session, user, project_id, body)


@router.patch("/invoices/{invoice_id}")
async def update_invoice(
    session: SessionDep, user: CurrentUser, invoice_id: UUID, body: InvoiceUpdate
) -> InvoiceRead:
    return await service.update_invoice(session, user, invoice_id, body)


@router.delete("/invoices/{invoice_id}", status_code=204)
async def unlink_invoice(session: SessionDep, user: CurrentUser, invoice_id: UUID) -> None:
    await service.unlink_invoice(session, user, invoice_id)
