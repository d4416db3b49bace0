from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from app.auth.dependencies import CurrentUser
from app.core.database import SessionDep
from app.core.pagination import Page
from app.invoices import csv_export, queries, service
from app.invoices.schemas import (
    InvoiceCreate,
    InvoiceExportQuery,
    InvoiceRead,
    InvoiceUpdate,
)
from app.projects.paging import ProjectPageQuery

router = APIRouter(tags=["invoices"])


@router.get("/invoices")
async def list_invoices(
    session: SessionDep, user: CurrentUser, query: Annotated[ProjectPageQuery, Query()]
) -> Page[InvoiceRead]:
    return await queries.list_invoices(session, user, query)


# Declared before get_invoice, which would take "export" for an invoice_id.
@router.get(
    "/invoices/export",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_invoices(
    session: SessionDep, user: CurrentUser, query: Annotated[InvoiceExportQuery, Query()]
) -> Response:
    return Response(
        await csv_export.export_invoices(session, user, query),
        media_type="text/csv",
        headers={"Content-Disposition": 'attachment; filename="invoices.csv"'},
    )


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
