"""The done, uninvoiced jobs from which a provider makes a billing request or an invoice."""

from collections import defaultdict
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, case
from sqlalchemy.orm import aliased
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.billing.approvers import read_approvers
from app.billing.schemas import EligibleProjectRead, UnapprovedOutcome, UninvoicedJobRead
from app.jobs.billing_status import get_uninvoiced_status
from app.models.billing_request import BillingRequest, BillingRequestLine, BillingRequestState
from app.models.job import Job, JobAcceptance
from app.models.price_item import PriceItem
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import authorize_project


class _JobRow(NamedTuple):
    project_id: UUID
    id: UUID
    version: int
    title: str
    amount: Decimal | None
    price_items: list[PriceItem]
    done_at: datetime
    acceptance: JobAcceptance
    billing_request_id: UUID | None
    request_state: BillingRequestState | None
    last_billing_answer: UnapprovedOutcome | None


async def list_uninvoiced_jobs(
    session: AsyncSession, user: User, project_id: UUID
) -> list[UninvoicedJobRead]:
    """List a project's billable, done, uninvoiced jobs. Raises `forbidden` for a customer."""
    await authorize_project(session, user, project_id, Role.PROVIDER)
    jobs_by_project_id = await _read_uninvoiced_jobs(session, col(Job.project_id) == project_id)
    return jobs_by_project_id[project_id]


async def list_eligible_projects(session: AsyncSession, user: User) -> list[EligibleProjectRead]:
    """List the user's own unarchived projects that have eligible jobs, by name."""
    statement = select(Project).where(Project.owner_id == user.id, ~col(Project.archived))
    projects = (await session.exec(statement.order_by(func.lower(Project.name)))).all()
    jobs_by_project_id = await _read_uninvoiced_jobs(
        session,
        col(Job.project_id).in_([project.id for project in projects]),
        col(Job.billing_request_id).is_(None),
    )
    approvers_by_project_id = await read_approvers(session, jobs_by_project_id.keys())
    return [
        EligibleProjectRead(
            id=project.id,
            name=project.name,
            vat_rate=project.vat_rate,
            approver_status=approvers_by_project_id[project.id].status,
            approver_names=approvers_by_project_id[project.id].names,
            jobs=jobs_by_project_id[project.id],
        )
        for project in projects
        if project.id in jobs_by_project_id
    ]


async def _read_uninvoiced_jobs(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> dict[UUID, list[UninvoicedJobRead]]:
    """Return the jobs by project id, latest completion first."""
    # The list is unpaged, and columns load several times faster than Job instances.
    statement = Select[
        UUID,
        UUID,
        int,
        str,
        Decimal | None,
        list[PriceItem],
        datetime,
        JobAcceptance,
        UUID | None,
        BillingRequestState | None,
        UnapprovedOutcome | None,
    ](
        col(Job.project_id),
        col(Job.id),
        col(Job.version),
        col(Job.title),
        col(Job.amount),
        col(Job.price_items),
        col(Job.done_at),
        col(Job.acceptance),
        col(Job.billing_request_id),
        col(BillingRequest.state),
        _select_last_billing_answer(),
    )
    rows = await session.exec(
        statement.outerjoin(BillingRequest, col(BillingRequest.id) == Job.billing_request_id)
        .where(col(Job.done_at).is_not(None), col(Job.invoice_id).is_(None), col(Job.is_billable))
        .where(*conditions)
        .order_by(col(Job.done_at).desc(), col(Job.id).desc())
    )
    jobs_by_project_id = defaultdict(list)
    for row in (_JobRow(*values) for values in rows):
        billing_status = get_uninvoiced_status(row.request_state)
        job = UninvoicedJobRead(**row._asdict(), billing_status=billing_status)
        jobs_by_project_id[row.project_id].append(job)
    return jobs_by_project_id


def _select_last_billing_answer() -> ColumnElement[UnapprovedOutcome | None]:
    """Select what the latest answered request did to the `Job` of the enclosing statement."""
    request = aliased(BillingRequest)
    outcome = case(
        (col(request.state) == BillingRequestState.REJECTED, UnapprovedOutcome.REJECTED.value),
        (~col(BillingRequestLine.is_approved), UnapprovedOutcome.DEFERRED.value),
    )
    return (
        select(outcome)
        .join_from(BillingRequestLine, request)
        .where(BillingRequestLine.job_id == Job.id, col(request.answered_at).is_not(None))
        .order_by(col(request.answered_at).desc())
        .limit(1)
        .scalar_subquery()
    )
