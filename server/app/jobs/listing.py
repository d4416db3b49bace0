"""The paged job list behind the feed, the totals tiles and search."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, or_, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.jobs.models import Job, JobStatus
from app.jobs.queries import read_jobs
from app.jobs.schemas import JobQuery, JobRead
from app.pagination import Page, build_page, paginate_statement
from app.projects.access import authorize_project, build_visibility_condition
from app.projects.models import Project
from app.users.models import User

_SortKeySelect = Select[datetime | None, UUID]


async def list_jobs(session: AsyncSession, user: User, job_query: JobQuery) -> Page[JobRead]:
    """List the jobs of one project, or of all the user's projects that are not archived.

    Raises like `authorize_project` for `job_query.project_id`.
    """
    if job_query.project_id is None:
        statement = _select_sort_keys_across_projects(user, job_query)
    else:
        access = await authorize_project(session, user, job_query.project_id)
        if job_query.role not in (None, access.role):
            return Page(items=[], next_cursor=None)
        statement = _select_sort_keys(job_query).where(col(Job.project_id) == job_query.project_id)

    # The page is chosen from the indexes alone, so joins and counts run for its rows only.
    sort_keys = (await session.exec(statement)).all()
    sort_key_page = build_page(sort_keys, job_query, tuple)
    jobs = await read_jobs(session, user, [job_id for _, job_id in sort_key_page.items])
    return Page(items=jobs, next_cursor=sort_key_page.next_cursor)


def _select_sort_keys(job_query: JobQuery) -> _SortKeySelect:
    sort_column: SQLColumnExpression[datetime | None] = col(Job.created_at)
    if job_query.status is JobStatus.DONE:
        sort_column = col(Job.done_at)
    statement: _SortKeySelect = select(sort_column.label("sort_time"), col(Job.id))
    filtered_statement = statement.where(*_build_filter_conditions(job_query))
    return paginate_statement(filtered_statement, job_query, [sort_column, col(Job.id)])


def _select_sort_keys_across_projects(user: User, job_query: JobQuery) -> _SortKeySelect:
    """Merge one page from each project, so that the cost does not grow with the job count."""
    project_page = _select_sort_keys(job_query).where(col(Job.project_id) == Project.id).lateral()
    return (
        select(project_page.c.sort_time, project_page.c.id)
        .join_from(Project, project_page, true())
        .where(build_visibility_condition(user.id, job_query.role), ~col(Project.archived))
        .order_by(project_page.c.sort_time.desc(), project_page.c.id.desc())
        .limit(job_query.limit + 1)
    )


def _build_filter_conditions(job_query: JobQuery) -> list[ColumnElement[bool]]:
    # The partial indexes are defined on these two conditions.
    is_done = col(Job.done_at).is_not(None)
    is_invoiced = col(Job.invoice_id).is_not(None)

    conditions: list[ColumnElement[bool]] = []
    if job_query.status is not None:
        conditions.append(is_done if job_query.status is JobStatus.DONE else ~is_done)
    if job_query.invoiced is not None:
        conditions.append(is_invoiced if job_query.invoiced else ~is_invoiced)
    if job_query.priority is not None:
        conditions.append(col(Job.priority) == job_query.priority)
    if job_query.acceptance is not None:
        conditions.append(col(Job.acceptance) == job_query.acceptance)
    if job_query.done_since is not None:
        conditions.append(col(Job.done_at) >= job_query.done_since)
    if job_query.query:
        conditions.append(_build_search_condition(job_query.query))
    return conditions


def _build_search_condition(search_text: str) -> ColumnElement[bool]:
    # Unlike LIKE, strpos gives % and _ no special meaning.
    normalized_search_text = _normalize_text(search_text)
    return or_(
        func.strpos(_normalize_text(col(Job.title)), normalized_search_text) > 0,
        func.strpos(_normalize_text(col(Job.description)), normalized_search_text) > 0,
    )


def _normalize_text(text: str | SQLColumnExpression[str]) -> ColumnElement[str]:
    """Remove case and accents. unaccent also maps typographic apostrophes to U+0027."""
    return func.lower(func.unaccent(text))
