"""The paged job list behind the feed, the totals tiles and search."""

from functools import lru_cache
from typing import NamedTuple

from sqlalchemy import ColumnElement, SQLColumnExpression, String, bindparam, func, or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.pagination import Page
from app.jobs.queries import SELECT_JOBS, build_job_read
from app.jobs.schemas import JobQuery, JobRead
from app.models.job import Job, JobAcceptance, JobPriority, JobStatus
from app.models.project import Project
from app.models.user import User
from app.projects.paging import ListDefinition, SortColumns, fetch_page

# The variants of an apostrophe and a space that unaccent does not map.
SEARCH_REPLACEMENTS = {"\N{ACUTE ACCENT}": "'", "\N{GRAVE ACCENT}": "'", "\N{NO-BREAK SPACE}": " "}

_BY_CREATED_AT: SortColumns = {"created_at": col(Job.created_at), "id": col(Job.id)}
_BY_DONE_AT: SortColumns = {"done_at": col(Job.done_at), "id": col(Job.id)}


class _JobFilters(NamedTuple):
    """The part of a query that determines its statement."""

    status: JobStatus | None
    priority: JobPriority | None
    acceptance: JobAcceptance | None
    invoiced: bool | None
    has_done_since: bool
    has_search_text: bool


async def list_jobs(session: AsyncSession, user: User, job_query: JobQuery) -> Page[JobRead]:
    """List the jobs of one project, or of all the user's projects that are not archived.

    Raises like `authorize_project` for `job_query.project_id`.
    """
    filters = _JobFilters(
        status=job_query.status,
        priority=job_query.priority,
        acceptance=job_query.acceptance,
        invoiced=job_query.invoiced,
        has_done_since=job_query.done_since is not None,
        has_search_text=bool(job_query.query),
    )
    page = await fetch_page(
        session,
        user,
        job_query,
        _define_list(filters),
        done_since=job_query.done_since,
        search_text=job_query.query,
    )
    jobs = [build_job_read(row, user.id) for row in page.items]
    return Page(items=jobs, next_cursor=page.next_cursor)


@lru_cache
def _define_list(filters: _JobFilters) -> ListDefinition:
    sort_columns = _BY_DONE_AT if filters.status is JobStatus.DONE else _BY_CREATED_AT
    return ListDefinition(
        statement=SELECT_JOBS,
        project_id_column=col(Job.project_id),
        sort_columns=sort_columns,
        conditions=_build_filter_conditions(filters),
        project_conditions=[~col(Project.archived)],
    )


def _build_filter_conditions(filters: _JobFilters) -> list[ColumnElement[bool]]:
    # The partial indexes are defined on these two conditions.
    is_done = col(Job.done_at).is_not(None)
    is_invoiced = col(Job.invoice_id).is_not(None)

    conditions: list[ColumnElement[bool]] = []
    if filters.status is not None:
        conditions.append(is_done if filters.status is JobStatus.DONE else ~is_done)
    if filters.invoiced is not None:
        conditions.append(is_invoiced if filters.invoiced else ~is_invoiced)
    if filters.priority is not None:
        conditions.append(col(Job.priority) == filters.priority)
    if filters.acceptance is not None:
        conditions.append(col(Job.acceptance) == filters.acceptance)
    if filters.has_done_since:
        conditions.append(col(Job.done_at) >= bindparam("done_since"))
    if filters.has_search_text:
        conditions.append(_build_search_condition())
    return conditions


def _build_search_condition() -> ColumnElement[bool]:
    # Unlike LIKE, strpos gives % and _ no special meaning. The subquery is evaluated once.
    search_text = select(_normalize_text(bindparam("search_text", type_=String))).scalar_subquery()
    return or_(
        func.strpos(_normalize_text(col(Job.title)), search_text) > 0,
        func.strpos(_normalize_text(col(Job.description)), search_text) > 0,
    )


def _normalize_text(text: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Remove case and accents. unaccent also maps typographic apostrophes to U+0027."""
    for character, replacement in SEARCH_REPLACEMENTS.items():
        text = func.replace(text, character, replacement)
    return func.lower(func.unaccent(text))
