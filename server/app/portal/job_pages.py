"""The page on which a customer reads and answers one job."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import SessionDep
from app.core.errors import ApiError
from app.emails.customer_context import CustomerContext
from app.emails.wording import build_job_total_rows, describe_job
from app.jobs.history import list_job_events
from app.jobs.queries import get_job
from app.jobs.schemas import JobAnswer
from app.jobs.service import accept_job, reject_job
from app.links.urls import build_job_path, build_request_path
from app.models.job import AnswerChannel, Job, JobAcceptance
from app.notifications.service import mark_page_notifications_read
from app.portal.attachments import create_attachment_response
from app.portal.forms import JobForm, is_valid_reason
from app.portal.job_changes import ANSWER_KINDS, load_changes_by_job_id
from app.portal.new_link import send_new_link
from app.portal.page_request import PageRequest, PageRequestDep, authenticate_customer
from app.portal.problems import STATUS_BY_PROBLEM, Problem, convert_to_problem
from app.portal.rendering import redirect_to_same_page, render_customer_page
from app.storage.dependencies import FileStorageDep
from app.storage.keys import FileVariant

router = APIRouter()


@router.get("/jobs/{job_id}")
async def show_job(session: SessionDep, page_request: PageRequestDep, job_id: UUID) -> Response:
    context = await authenticate_customer(session, page_request, build_job_path(job_id))
    return await _render_job(session, page_request, context, job_id)


@router.post("/jobs/{job_id}")
async def submit_job_form(
    session: SessionDep,
    page_request: PageRequestDep,
    job_id: UUID,
    form: Annotated[JobForm, Form()],
) -> Response:
    if form.action == "send_link":
        project_id = select(Job.project_id).where(Job.id == job_id)
        return await send_new_link(session, page_request, form.email, project_id, job_id=job_id)

    context = await authenticate_customer(session, page_request, build_job_path(job_id))
    problem = await _record_answer(session, context, job_id, form)
    if problem is not None:
        return await _render_job(session, page_request, context, job_id, form.reason, problem)
    return redirect_to_same_page(page_request)


@router.get("/attachments/jobs/{job_id}/{attachment_id}/{variant}")
async def download_job_attachment(
    session: SessionDep,
    storage: FileStorageDep,
    page_request: PageRequestDep,
    job_id: UUID,
    attachment_id: UUID,
    variant: FileVariant,
) -> Response:
    context = await authenticate_customer(session, page_request, build_job_path(job_id))
    return await create_attachment_response(
        session, storage, context.customer, [job_id], attachment_id, variant
    )


async def _record_answer(
    session: AsyncSession, context: CustomerContext, job_id: UUID, form: JobForm
) -> Problem | None:
    if not is_valid_reason(form.reason):
        return Problem.INVALID_REASON
    answer_job = accept_job if form.action == "accept" else reject_job
    body = JobAnswer(version=form.version, reason=form.reason, vat_rate=form.vat_rate)
    try:
        async with session.begin_nested():
            await answer_job(session, context.customer, job_id, body, AnswerChannel.EMAIL_LINK)
    except ApiError as error:
        return convert_to_problem(error)
    await mark_page_notifications_read(session, context.customer, [job_id])
    return None


async def _render_job(
    session: AsyncSession,
    page_request: PageRequest,
    context: CustomerContext,
    job_id: UUID,
    reason: str = "",
    problem: Problem | None = None,
) -> Response:
    job = await get_job(session, context.customer, job_id)
    events = await list_job_events(session, context.customer, job_id)
    answers = [event for event in events if event.kind in ANSWER_KINDS]
    if answers and job.acceptance is not JobAcceptance.PENDING:
        job = job.model_copy(update={"vat_rate": answers[-1].vat_rate})
    changes_by_job_id = await load_changes_by_job_id(session, [job_id], context.language)
    return render_customer_page(
        page_request,
        context,
        "job",
        STATUS_BY_PROBLEM[problem],
        job=job,
        job_text=describe_job(job, context),
        total_rows=build_job_total_rows(job, context.language),
        answer=answers[-1] if answers else None,
        changes=changes_by_job_id.get(job_id),
        request_path=job.billing_request_id and build_request_path(job.billing_request_id),
        reason=reason,
        problem=problem,
    )
