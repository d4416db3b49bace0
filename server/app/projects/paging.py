"""Chooses one page of a project's rows, or of the rows of all of a user's projects."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import true
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.pagination import (
    TIMESTAMP_AND_ID,
    IdPage,
    PageQuery,
    SortKey,
    SortKeySelect,
    fetch_id_page,
    limit_to_page,
)
from app.core.schemas import ApiModel
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import authorize_project, build_visibility_condition


class ProjectFilter(ApiModel):
    project_id: UUID | None = None
    role: Role | None = None


class ProjectPageQuery(ProjectFilter, PageQuery):
    pass


async def fetch_visible_id_page(
    session: AsyncSession,
    user: User,
    sort_keys: SortKeySelect,
    query: ProjectPageQuery,
    sort_key_type: TypeAdapter[SortKey] = TIMESTAMP_AND_ID,
) -> IdPage:
    """Return a page of the rows in the projects that `user` sees and `query` selects.

    `sort_keys` must restrict its rows to those of `Project.id`, and an index must cover it per
    project. Raises like `authorize_project` for `query.project_id`, and like `fetch_id_page`.
    """
    is_visible = build_visibility_condition(user.id, query.role)
    if query.project_id is not None:
        project_sort_keys = sort_keys.where(Project.id == query.project_id, is_visible)
        id_page = await fetch_id_page(session, project_sort_keys, query, sort_key_type)
        if not id_page.ids:
            # Raises if the page is empty because the project is not visible.
            await authorize_project(session, user, query.project_id)
        return id_page

    # Merging one page from each project keeps the cost independent of the row count.
    project_page = limit_to_page(sort_keys, query, sort_key_type).correlate(Project).lateral()
    merged_sort_keys = (
        SortKeySelect(*project_page.columns)
        .join_from(Project, project_page, true())
        .where(is_visible)
    )
    return await fetch_id_page(session, merged_sort_keys, query, sort_key_type)
