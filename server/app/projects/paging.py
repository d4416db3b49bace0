"""Reads one page of a project's rows, or of the rows of all of a user's projects."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, any_, bindparam, func, true
from sqlalchemy.orm import Mapped
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import RowSelect, RowValues, fetch_rows
from app.core.pagination import (
    ROW_LIMIT,
    TIMESTAMP_AND_ID,
    IdPage,
    Page,
    PageQuery,
    SortKey,
    SortKeySelect,
    build_page,
    build_page_params,
    fetch_id_page,
    limit_to_page,
    paginate_statement,
)
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import authorize_project, build_visibility_condition

# By column name, ending with "id". An index must cover them per project.
SortColumns = dict[str, Mapped[Any]]


class ProjectPageQuery(PageQuery):
    project_id: UUID | None = None
    role: Role | None = None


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
    if query.project_id is not None:
        access = await authorize_project(session, user, query.project_id)
        if query.role not in (None, access.role):
            return IdPage(ids=[], next_cursor=None)
        project_sort_keys = sort_keys.where(Project.id == query.project_id)
        return await fetch_id_page(session, project_sort_keys, query, sort_key_type)

    # Merging one page from each project keeps the cost independent of the row count.
    project_page = limit_to_page(sort_keys, query, sort_key_type).correlate(Project).lateral()
    merged_sort_keys = (
        SortKeySelect(*project_page.columns)
        .join_from(Project, project_page, true())
        .where(build_visibility_condition(user.id, query.role))
    )
    return await fetch_id_page(session, merged_sort_keys, query, sort_key_type)


# eq=False makes a definition hashable by identity, for the cache of its statements.
@dataclass(frozen=True, eq=False)
class ListDefinition:
    # The columns and joins of a row. It must select `sort_columns`.
    statement: RowSelect
    project_id_column: Mapped[UUID]
    sort_columns: SortColumns
    sort_key_type: TypeAdapter[SortKey] = TIMESTAMP_AND_ID
    conditions: Sequence[ColumnElement[bool]] = ()
    # Conditions on `Project` that apply when the query names no project.
    project_conditions: Sequence[ColumnElement[bool]] = ()


async def fetch_page(
    session: AsyncSession,
    user: User,
    query: ProjectPageQuery,
    definition: ListDefinition,
    **condition_params: object,
) -> Page[RowValues]:
    """Return rows that `user` may read. Raises like `authorize_project` and `build_page_params`."""
    has_project_id = query.project_id is not None
    if query.project_id is not None:
        access = await authorize_project(session, user, query.project_id)
        if query.role not in (None, access.role):
            return Page(items=[], next_cursor=None)

    statement = _build_statement(definition, query.role, has_project_id, query.has_cursor)
    params = {"user_id": user.id, "project_id": query.project_id, **condition_params}
    page_params = build_page_params(query, definition.sort_key_type)
    rows = await fetch_rows(session, statement, params | page_params)
    return build_page(rows, query, lambda row: tuple(row[name] for name in definition.sort_columns))


@lru_cache
def _build_statement(
    definition: ListDefinition, role: Role | None, has_project_id: bool, has_cursor: bool
) -> RowSelect:
    sort_columns = list(definition.sort_columns.values())
    sort_keys = paginate_statement(
        RowSelect(*sort_columns).where(*definition.conditions), sort_columns, has_cursor
    )
    if has_project_id:
        sort_keys = sort_keys.where(definition.project_id_column == bindparam("project_id"))
    else:
        sort_keys = _merge_project_pages(sort_keys, definition, role)

    # The page is chosen from an index alone, so joins and counts run for its rows only.
    page_ids = func.array(select(sort_keys.subquery().c.id).scalar_subquery())
    statement = definition.statement.where(definition.sort_columns["id"] == any_(page_ids))
    return statement.order_by(*(column.desc() for column in sort_columns))


def _merge_project_pages(
    sort_keys: RowSelect, definition: ListDefinition, role: Role | None
) -> RowSelect:
    """Merge one page from each project, so that the cost does not grow with the row count."""
    project_sort_keys = sort_keys.where(definition.project_id_column == Project.id)
    project_page = project_sort_keys.correlate(Project).lateral()
    return (
        RowSelect(*project_page.columns)
        .join_from(Project, project_page, true())
        .where(build_visibility_condition(bindparam("user_id"), role))
        .where(*definition.project_conditions)
        .order_by(*(column.desc() for column in project_page.columns))
        .limit(ROW_LIMIT)
    )
