"""Selects one page of a project's rows, or of the rows of all of a user's projects.

The page is chosen from an index alone, so the caller's joins and counts run for its rows only.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, SQLColumnExpression, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.pagination import (
    TIMESTAMP_AND_ID,
    Page,
    PageQuery,
    SortKey,
    build_page,
    paginate_statement,
)
from app.projects.access import authorize_project, build_visibility_condition
from app.projects.models import Project, Role
from app.users.models import User

_SortKeySelect = Select[*tuple[Any, ...]]


class ProjectPageQuery(PageQuery):
    project_id: UUID | None = None
    role: Role | None = None


@dataclass(frozen=True)
class ListDefinition:
    """The last of `sort_columns` is the row's id. An index must cover them per project."""

    project_id_column: SQLColumnExpression[UUID]
    sort_columns: Sequence[SQLColumnExpression[Any]]
    sort_key_type: TypeAdapter[SortKey] = TIMESTAMP_AND_ID
    conditions: Sequence[ColumnElement[bool]] = ()
    # Conditions on `Project` that apply when the query names no project.
    project_conditions: Sequence[ColumnElement[bool]] = ()


async def list_page_ids(
    session: AsyncSession, user: User, query: ProjectPageQuery, definition: ListDefinition
) -> Page[UUID]:
    """Return a page of ids that `user` may read. Raises like `authorize_project`."""
    if query.project_id is None:
        statement = _select_sort_keys_across_projects(user, query, definition)
    else:
        access = await authorize_project(session, user, query.project_id)
        statement = _select_sort_keys(query, definition, query.project_id)
        if query.role not in (None, access.role):
            return Page(items=[], next_cursor=None)

    page = build_page((await session.exec(statement)).all(), query, tuple)
    return Page(items=[sort_key[-1] for sort_key in page.items], next_cursor=page.next_cursor)


def _select_sort_keys(
    query: PageQuery, definition: ListDefinition, project_id: UUID | SQLColumnExpression[UUID]
) -> _SortKeySelect:
    statement: _SortKeySelect = Select(*definition.sort_columns)
    statement = statement.where(definition.project_id_column == project_id, *definition.conditions)
    return paginate_statement(statement, query, definition.sort_columns, definition.sort_key_type)


def _select_sort_keys_across_projects(
    user: User, query: ProjectPageQuery, definition: ListDefinition
) -> _SortKeySelect:
    """Merge one page from each project, so that the cost does not grow with the row count."""
    project_page = _select_sort_keys(query, definition, col(Project.id)).lateral()
    statement: _SortKeySelect = Select(*project_page.columns)
    return (
        statement.join_from(Project, project_page, true())
        .where(build_visibility_condition(user.id, query.role), *definition.project_conditions)
        .order_by(*(column.desc() for column in project_page.columns))
        .limit(query.limit + 1)
    )
