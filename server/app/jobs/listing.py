"""The paged job list behind the feed, the totals tiles and search."""

from sqlalchemy import ColumnElement, SQLColumnExpression, func, literal, or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.pagination import Page
from app.jobs.queries import read_jobs
from app.jobs.schemas import JobQuery, JobRead
from app.models.job import Job, JobStatus
from app.models.project import Project
from app.models.user import User
from app.projects.paging import fetch_visible_id_page

# The variants of an apostrophe and a space that unaccent does not map.
SEARCH_REPLACEMENTS = {"\N{ACUTE ACCENT}": "'", "\N{GRAVE ACCENT}": "'", "\N{NO-BREAK SPACE}": " "}


async def list_jobs(session: AsyncSession, user: User, job_query: JobQuery) -> Page[JobRead]:
    """List the jobs of one project, or of all the user's projects that are not archived.

    Raises like `authorize_project` for `job_query.project_id`.
    """
    sort_time = Job.done_at if job_query.status is JobStatus.DONE else Job.created_at
    sort_keys = select(col(sort_time), Job.id).where(
        Job.project_id == Project.id, *_build_filter_conditions(job_query)
    )
    id_page = await fetch_visible_id_page(session, user, sort_keys, job_query)
    return id_page.to_page(await read_jobs(session, user, id_page.ids))


def _build_filter_conditions(filters: JobQuery) -> list[ColumnElement[bool]]:
    # The partial indexes are defined on these two conditions.
    is_done = col(Job.done_at).is_not(None)
    is_invoiced = col(Job.invoice_id).is_not(None)

    conditions: list[ColumnElement[bool]] = []
    if filters.project_id is None:
        conditions.append(~col(Project.archived))
    if filters.status is not None:
        conditions.append(is_done if filters.status is JobStatus.DONE else ~is_done)
    if filters.invoiced is not None:
        conditions.append(is_invoiced if filters.invoiced else ~is_invoiced)
    if filters.priority is not None:
        conditions.append(col(Job.priority) == filters.priority)
    if filters.acceptance is not None:
        conditions.append(col(Job.acceptance) == filters.acceptance)
    if filters.done_since is not None:
        conditions.append(col(Job.done_at) >= filters.done_since)
    if filters.query:
        conditions.append(_build_search_condition(filters.query))
    return conditions


def _build_search_condition(query: str) -> ColumnElement[bool]:
    # Unlike LIKE, strpos gives % and _ no special meaning. The subquery is evaluated once.
    search_text = select(_normalize_text(literal(query))).scalar_subquery()
    return or_(
        func.strpos(_normalize_text(col(Job.title)), search_text) > 0,
        func.strpos(_normalize_text(col(Job.description)), search_text) > 0,
    )


def _normalize_text(text: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Remove case and accents. unaccent also maps typographic apostrophes to U+0027."""
    for character, replacement in SEARCH_REPLACEMENTS.items():
        text = func.replace(text, character, replacement)
    return func.lower(func.unaccent(text))
