"""The paged job list behind the feed, the totals tiles and search."""

from sqlalchemy import ColumnElement, SQLColumnExpression, func, or_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.jobs.models import Job, JobStatus
from app.jobs.queries import read_jobs
from app.jobs.schemas import JobQuery, JobRead
from app.pagination import Page
from app.projects.models import Project
from app.projects.paging import ListDefinition, list_page_ids
from app.users.models import User


async def list_jobs(session: AsyncSession, user: User, job_query: JobQuery) -> Page[JobRead]:
    """List the jobs of one project, or of all the user's projects that are not archived.

    Raises like `authorize_project` for `job_query.project_id`.
    """
    is_done_list = job_query.status is JobStatus.DONE
    definition = ListDefinition(
        project_id_column=col(Job.project_id),
        sort_columns=[col(Job.done_at) if is_done_list else col(Job.created_at), col(Job.id)],
        conditions=_build_filter_conditions(job_query),
        project_conditions=[~col(Project.archived)],
    )
    id_page = await list_page_ids(session, user, job_query, definition)
    jobs = await read_jobs(session, user, id_page.items)
    return Page(items=jobs, next_cursor=id_page.next_cursor)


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
