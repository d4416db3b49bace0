from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query

from app.auth.dependencies import CurrentUser
from app.billing import eligibility, queries, reminders, service
from app.billing.schemas import (
    BillingRequestApproval,
    BillingRequestCancellation,
    BillingRequestCreate,
    BillingRequestQuery,
    BillingRequestRead,
    BillingRequestRejection,
    UninvoicedJobRead,
)
from app.core.database import SessionDep
from app.core.pagination import Page

router = APIRouter(tags=["billing"])


@router.get("/projects/{project_id}/uninvoiced-jobs")
async def list_uninvoiced_jobs(
    session: SessionDep, user: CurrentUser, project_id: UUID
) -> list[UninvoicedJobRead]:
    return await eligibility.list_uninvoiced_jobs(session, user, project_id)


@router.get("/billing-requests")
async def list_billing_requests(
    session: SessionDep, user: CurrentUser, query: Annotated[BillingRequestQuery, Query()]
) -> Page[BillingRequestRead]:
    return await queries.list_billing_requests(session, user, query)


@router.get("/billing-requests/{request_id}")
async def get_billing_request(
    session: SessionDep, user: CurrentUser, request_id: UUID
) -> BillingRequestRead:
    return await queries.get_billing_request(session, user, request_id)


@router.post("/projects/{project_id}/billing-requests", status_code=201)
async def create_billing_request(
    session: SessionDep, user: CurrentUser, project_id: UUID, body: BillingRequestCreate
) -> BillingRequestRead:
    return await service.create_billing_request(session, user, project_id, body)


@router.post("/billing-requests/{request_id}/approve")
async def approve_billing_request(
    session: SessionDep, user: CurrentUser, request_id: UUID, body: BillingRequestApproval
) -> BillingRequestRead:
    return await service.approve_billing_request(session, user, request_id, body)


@router.post("/billing-requests/{request_id}/reject")
async def reject_billing_request(
    session: SessionDep,
    user: CurrentUser,
    request_id: UUID,
    body: Annotated[BillingRequestRejection, Body(default_factory=BillingRequestRejection)],
) -> BillingRequestRead:
    return await service.reject_billing_request(session, user, request_id, body)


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
    session: SessionDep, user: CurrentUser, request_id: UUID
) -> BillingRequestRead:
    return await reminders.remind_billing_request(session, user, request_id)
