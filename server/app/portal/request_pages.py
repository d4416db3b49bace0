"""The pages on which a customer reads and answers one billing request."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.answers import approve_billing_request, reject_billing_request
from app.billing.queries import get_billing_request
from app.billing.schemas import BillingRequestApproval, BillingRequestRead, BillingRequestRejection
from app.core.database import SessionDep
from app.core.errors import ApiError
from app.links.urls import build_request_path
from app.models.billing_request import BillingRequest, BillingRequestState
from app.models.job import AnswerChannel
from app.models.user import User
from app.notifications.service import mark_page_notifications_read
from app.portal.attachments import create_attachment_response
from app.portal.forms import RequestForm, is_valid_reason
from app.portal.new_link import send_new_link
from app.portal.page_request import PageRequestDep, authenticate_customer
from app.portal.problems import Problem, convert_to_problem
from app.portal.rendering import redirect_to_same_page
from app.portal.request_views import render_confirmation, render_request, select_covered_job_ids
from app.storage.dependencies import FileStorageDep
from app.storage.keys import FileVariant

router = APIRouter()


@router.get("/billing-requests/{request_id}")
async def show_request(
    session: SessionDep, page_request: PageRequestDep, request_id: UUID
) -> Response:
    context = await authenticate_customer(session, page_request, build_request_path(request_id))
    request = await get_billing_request(session, context.customer, request_id)
    return await render_request(session, page_request, context, request)


@router.post("/billing-requests/{request_id}")
async def submit_request_form(
    session: SessionDep,
    page_request: PageRequestDep,
    request_id: UUID,
    form: Annotated[RequestForm, Form()],
) -> Response:
    """Only the action `confirm` records an answer. `approve` and `reject` ask for it."""
    if form.action == "send_link":
        project_id = select(BillingRequest.project_id).where(BillingRequest.id == request_id)
        return await send_new_link(
            session, page_request, form.email, project_id, billing_request_id=request_id
        )

    context = await authenticate_customer(session, page_request, build_request_path(request_id))
    problem = _find_input_problem(form)
    if form.action == "confirm" and problem is None:
        problem = await _record_answer(session, context.customer, request_id, form)
        if problem is None:
            return redirect_to_same_page(page_request)

    request = await get_billing_request(session, context.customer, request_id)
    problem = _find_state_problem(request) or problem
    if form.action is not None and problem in (None, Problem.INVALID_REASON):
        return render_confirmation(page_request, context, request, form, problem)
    return await render_request(session, page_request, context, request, form, problem)


@router.get("/attachments/billing-requests/{request_id}/{attachment_id}/{variant}")
async def download_request_attachment(
    session: SessionDep,
    storage: FileStorageDep,
    page_request: PageRequestDep,
    request_id: UUID,
    attachment_id: UUID,
    variant: FileVariant,
) -> Response:
    context = await authenticate_customer(session, page_request, build_request_path(request_id))
    covered_job_ids = select_covered_job_ids(context, request_id)
    return await create_attachment_response(
        session, storage, context.customer, covered_job_ids, attachment_id, variant
    )


def _find_input_problem(form: RequestForm) -> Problem | None:
    if form.is_approval and not form.job_ids:
        return Problem.NOTHING_CHECKED
    if form.action == "confirm" and not is_valid_reason(form.reason):
        return Problem.INVALID_REASON
    return None


def _find_state_problem(request: BillingRequestRead) -> Problem | None:
    if request.state is not BillingRequestState.PENDING:
        return Problem.CLOSED
    return None if request.can_approve else Problem.NOT_ALLOWED


async def _record_answer(
    session: AsyncSession, customer: User, request_id: UUID, form: RequestForm
) -> Problem | None:
    channel = AnswerChannel.EMAIL_LINK
    try:
        async with session.begin_nested():
            if form.is_approval:
                approval = BillingRequestApproval(
                    job_ids=set(form.job_ids), job_versions=form.job_versions, reason=form.reason
                )
                request = await approve_billing_request(
                    session, customer, request_id, approval, channel
                )
            else:
                rejection = BillingRequestRejection(reason=form.reason)
                request = await reject_billing_request(
                    session, customer, request_id, rejection, channel
                )
    except ApiError as error:
        return convert_to_problem(error)
    await mark_page_notifications_read(session, customer, request.requested_job_ids, request.id)
    return None
