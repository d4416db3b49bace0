"""The counts on the provider's Home, over the owned projects that are not archived."""

from sqlalchemy import DateTime, bindparam, func, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.jobs.schemas import TotalsQuery, TotalsRead
from app.models.job import Job, JobPriority
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import build_visibility_condition

_DAY_START = bindparam("day_start", type_=DateTime(timezone=True))
_WEEK_START = bindparam("week_start", type_=DateTime(timezone=True))
_MONTH_START = bindparam("month_start", type_=DateTime(timezone=True))
_YEAR_START = bindparam("year_start", type_=DateTime(timezone=True))

_IS_TODO = col(Job.done_at).is_(None)
_IS_DONE = col(Job.done_at).is_not(None)
_HAS_NO_AMOUNT = col(Job.amount).is_(None)
_IS_HIGH_PRIORITY = col(Job.priority) == JobPriority.HIGH
_IS_IN_COUNTED_PROJECT = col(Job.project_id).in_(
    select(col(Project.id)).where(
        build_visibility_condition(bindparam("user_id"), Role.PROVIDER), ~col(Project.archived)
    )
)

# Each aggregate reads one partial index, which a single scan with all the filters could not.
_UNINVOICED_TOTALS = (
    select(
        func.count().filter(_IS_TODO, _IS_HIGH_PRIORITY).label("high_priority_count"),
        func.count().filter(_IS_TODO).label("todo_count"),
        func.count().filter(_IS_DONE).label("uninvoiced_count"),
        func.coalesce(func.sum(col(Job.amount)).filter(_IS_DONE), 0).label("uninvoiced_amount"),
    )
    .add_columns(func.count().filter(_IS_DONE, _HAS_NO_AMOUNT).label("missing_amount_count"))
    .where(_IS_IN_COUNTED_PROJECT, col(Job.invoice_id).is_(None))
    .subquery()
)
_DONE_TOTALS = (
    select(
        func.count().filter(col(Job.done_at) >= _DAY_START).label("done_today_count"),
        func.count().filter(col(Job.done_at) >= _WEEK_START).label("done_week_count"),
        func.count().filter(col(Job.done_at) >= _MONTH_START).label("done_month_count"),
        func.count().filter(col(Job.done_at) >= _YEAR_START).label("done_year_count"),
    )
    .where(
        _IS_IN_COUNTED_PROJECT,
        # The week can start before the year does.
        col(Job.done_at) >= func.least(_DAY_START, _WEEK_START, _MONTH_START, _YEAR_START),
    )
    .subquery()
)
_SELECT_TOTALS: Select[*tuple[object, ...]] = Select(_UNINVOICED_TOTALS.join(_DONE_TOTALS, true()))


async def get_totals(session: AsyncSession, user: User, totals_query: TotalsQuery) -> TotalsRead:
    params = {"user_id": user.id, **totals_query.model_dump()}
    row = (await session.exec(_SELECT_TOTALS, params=params)).one()
    return TotalsRead.model_validate(row)
