from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query, Response

from app.auth.dependencies import CurrentUser
from app.billing import answers, checklist, csv_export, queries, reminders, service, waiting
from app.billing.csv_files import CSV_MEDIA_TYPE, CSV_RESPONSE
from app.billing.downloads import build_download_response
from app.billing.schemas import (
    BillingRequestApproval,
    BillingRequestCancellation,
    BillingRequestCreate,
    BillingRequestQuery,
    BillingRequestRead,
    BillingRequestRejection,
    EligibleProjectRead,
    ExportQuery,
    ShareLinkRead,
    UninvoicedJobRead,
    WaitingRequestsRead,
)
from app.core.database import SessionDep
from app.core.dependencies import SettingsDep
from app.core.pagination import Page
from app.models.project import Role

router = APIRouter(tags=["billing"])


@router.get("/projects/{project_id}/uninvoiced-jobs")
async def list_uninvoiced_jobs(
    session: SessionDep, user: CurrentUser, project_id: UUID
) -> list[UninvoicedJobRead]:
    return await checklist.list_uninvoiced_jobs(session, user, project_id)


@router.get("/eligible-projects")
async def list_eligible_projects(
    session: SessionDep, user: CurrentUser
) -> list[EligibleProjectRead]:
    return await checklist.list_eligible_projects(session, user)


@router.get("/billing-requests")
async def list_billing_requests(
    session: SessionDep, user: CurrentUser, query: Annotated[BillingRequestQuery, Query()]
) -> Page[BillingRequestRead]:
    return await queries.list_billing_requests(session, user, query)


# These two are declared before get_billing_request, which would take their paths for a request_id.
@router.get("/billing-requests/waiting")
async def get_waiting_requests(
    session: SessionDep, user: CurrentUser, role: Role
) -> WaitingRequestsRead:
    return await waiting.get_waiting_requests(session, user, role)


@router.get("/billing-requests/export", response_class=Response, responses={200: CSV_RESPONSE})
async def export_approved_jobs(
    session: SessionDep, user: CurrentUser, query: Annotated[ExportQuery, Query()]
) -> Response:
    content = await csv_export.export_approved_jobs(session, user, query)
    return build_download_response(content, CSV_MEDIA_TYPE, "ready-to-invoice.csv")


@router.get("/billing-requests/{request_id}")
async def get_billing_request(
    session: SessionDep, user: CurrentUser, request_id: UUID
) -> BillingRequestRead:
    return await queries.get_billing_request(session, user, request_id)


@router.get("/billing-requests/{request_id}/share-link")
async def get_share_link(
    session: SessionDep, settings: SettingsDep, user: CurrentUser, request_id: UUID
) -> ShareLinkRead:
    return await queries.get_share_link(session, settings, user, request_id)


@router.post("/projects/{project_id}/billing-requests", status_code=201)
async def create_billing_request(
    session: SessionDep, user: CurrentUser, project_id: UUID, body: BillingRequestCreate
) -> BillingRequestRead:
    return await service.create_billing_request(session, user, project_id, body)


@router.post("/billing-requests/{request_id}/approve")
async def approve_billing_request(
    session: SessionDep, user: CurrentUser, request_id: UUID, body: BillingRequestApproval
) -> BillingRequestRead:
    return await answers.approve_billing_request(session, user, request_id, body)


@router.post("/billing-requests/{request_id}/reject")
async def reject_billing_request(
    session: SessionDep,
    user: CurrentUser,
    request_id: UUID,
    body: Annotated[BillingRequestRejection, Body(default_factory=BillingRequestRejection)],
) -> BillingRequestRead:
    return await answers.reject_billing_request(session, user, request_id, body)


@router.post("/billing-requests/{request_id}/cancel")
async def cancel_billing_request(
    session: SessionDep,
    user: CurrentUser,
    request_id: UUID,
    body: Annotated[BillingRequestCancellation, Body(default_factory=BillingRequestCancellation)],
) -> BillingRequestRead:
    return await service.cancel_billing_request(session, user, request_id, body)


@router.post("/billing-requests/{request_id}/remind")
async def remind_billing_request(
    session: SessionDep, settings: SettingsDep, user: CurrentUser, request_id: UUID
) -> BillingRequestRead:
    return await reminders.remind_billing_request(session, settings, user, request_id)
