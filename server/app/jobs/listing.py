"""The paged job list behind the feed, the totals tiles and search."""

from decimal import Decimal

from sqlalchemy import ColumnElement, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.pagination import Page, build_id_page
from app.jobs.queries import read_newest_jobs, read_visible_jobs
from app.jobs.schemas import JobFilter, JobQuery, JobRead, JobSummaryRead
from app.jobs.search import build_search_conditions, disable_generic_plans
from app.models.job import Job, JobStatus
from app.models.project import Project
from app.models.user import User
from app.projects.access import authorize_project, build_visibility_condition
from app.projects.approval import IS_AWAITING_ANSWER, build_approver_condition
from app.projects.paging import fetch_visible_id_page

_BY_CREATED_AT = select(Job.created_at, Job.id).where(Job.project_id == Project.id)
_BY_DONE_AT = select(Job.done_at, Job.id).where(Job.project_id == Project.id)

# The partial indexes are defined on these two conditions.
_IS_DONE = col(Job.done_at).is_not(None)
_IS_INVOICED = col(Job.invoice_id).is_not(None)


async def list_jobs(session: AsyncSession, user: User, job_query: JobQuery) -> Page[JobRead]:
    """List the jobs of one project, or of all the user's projects.

    Raises like `authorize_project` for `job_query.project_id`.
    """
    if feed_page := await _read_first_feed_page(session, user, job_query):
        return feed_page
    if job_query.query:
        await disable_generic_plans(session)
    all_sort_keys = _BY_DONE_AT if job_query.status is JobStatus.DONE else _BY_CREATED_AT
    sort_keys = all_sort_keys.where(*_build_filter_conditions(user, job_query))
    id_page = await fetch_visible_id_page(session, user, sort_keys, job_query)
    return id_page.to_page(await read_visible_jobs(session, user, id_page.ids))


async def summarize_jobs(session: AsyncSession, user: User, filters: JobFilter) -> JobSummaryRead:
    """Count and sum the jobs of all pages of a list. Raises like `list_jobs`."""
    if filters.query:
        await disable_generic_plans(session)
    is_billable = col(Job.is_billable)
    statement = (
        select(
            func.count(),
            func.sum(col(Job.amount)).filter(is_billable),
            func.count().filter(is_billable, col(Job.amount).is_(None)),
        )
        .join_from(Job, Project)
        .where(build_visibility_condition(user.id, filters.role))
        .where(*_build_filter_conditions(user, filters))
    )
    if filters.project_id is not None:
        await authorize_project(session, user, filters.project_id)
        statement = statement.where(Project.id == filters.project_id)
    job_count, amount, missing_amount_count = (await session.exec(statement)).one()
    return JobSummaryRead(
        job_count=job_count, amount=amount or Decimal(0), missing_amount_count=missing_amount_count
    )


async def _read_first_feed_page(
    session: AsyncSession, user: User, job_query: JobQuery
) -> Page[JobRead] | None:
    """Answer the app's most frequent call with one statement.

    Returns None for any other query, and for an empty page, which still needs authorizing.
    """
    has_cursor_or_filter = bool(
        job_query.model_dump(exclude_defaults=True, exclude={"project_id", "limit"})
    )
    if job_query.project_id is None or has_cursor_or_filter:
        return None
    jobs = await read_newest_jobs(session, user, job_query.project_id, job_query.row_limit)
    if not jobs:
        return None
    return build_id_page([(job.created_at, job.id) for job in jobs], job_query).to_page(jobs)


def _build_filter_conditions(user: User, filters: JobFilter) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if not _includes_archived_projects(filters):
        conditions.append(~col(Project.archived))
    if filters.status is not None:
        conditions.append(_IS_DONE if filters.status is JobStatus.DONE else ~_IS_DONE)
    if filters.invoiced is not None:
        is_open = ~_IS_INVOICED & (col(Job.is_billable) | ~_IS_DONE)
        conditions.append(_IS_INVOICED if filters.invoiced else is_open)
    if filters.priority is not None:
        conditions.append(col(Job.priority) == filters.priority)
    if filters.acceptance is not None:
        conditions.append(col(Job.acceptance) == filters.acceptance)
    if filters.awaiting_answer:
        is_approver = build_approver_condition(user.id)
        conditions += [IS_AWAITING_ANSWER, (col(Project.owner_id) == user.id) | is_approver]
    if filters.done_since is not None:
        conditions.append(col(Job.done_at) >= filters.done_since)
    if filters.query:
        conditions += build_search_conditions(filters.query)
    return conditions


def _includes_archived_projects(filters: JobFilter) -> bool:
    if filters.project_id is not None:
        return True
    return bool(filters.query) if filters.include_archived is None else filters.include_archived
