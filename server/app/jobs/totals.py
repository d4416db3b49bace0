"""The counts on the provider's Home, over the owned projects that are not archived."""

from decimal import Decimal

from sqlalchemy import ColumnElement, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.jobs.schemas import TotalsQuery, TotalsRead
from app.models.job import Job, JobPriority
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import build_visibility_condition

_IS_DONE = col(Job.done_at).is_not(None)


async def get_totals(session: AsyncSession, user: User, periods: TotalsQuery) -> TotalsRead:
    project_ids = select(Project.id).where(
        build_visibility_condition(user.id, Role.PROVIDER), ~col(Project.archived)
    )
    is_counted = col(Job.project_id).in_(project_ids)
    # Each statement reads one partial index, which a single scan with all the filters could not.
    todo_count, high_priority_count = await _count_todo_jobs(session, is_counted)
    uninvoiced_count, uninvoiced_amount, missing_amount_count = await _sum_uninvoiced_jobs(
        session, is_counted
    )
    today_count, week_count, month_count, year_count = await _count_done_jobs(
        session, is_counted, periods
    )
    return TotalsRead(
        high_priority_count=high_priority_count,
        todo_count=todo_count,
        uninvoiced_count=uninvoiced_count,
        uninvoiced_amount=uninvoiced_amount,
        missing_amount_count=missing_amount_count,
        done_today_count=today_count,
        done_week_count=week_count,
        done_month_count=month_count,
        done_year_count=year_count,
    )


async def _count_todo_jobs(
    session: AsyncSession, is_counted: ColumnElement[bool]
) -> tuple[int, int]:
    statement = select(
        func.count(), func.count().filter(col(Job.priority) == JobPriority.HIGH)
    ).where(is_counted, ~_IS_DONE, col(Job.invoice_id).is_(None))
    return (await session.exec(statement)).one()


async def _sum_uninvoiced_jobs(
    session: AsyncSession, is_counted: ColumnElement[bool]
) -> tuple[int, Decimal, int]:
    statement = select(
        func.count(), func.sum(col(Job.amount)), func.count().filter(col(Job.amount).is_(None))
    ).where(is_counted, _IS_DONE, col(Job.invoice_id).is_(None), col(Job.is_billable))
    job_count, amount, missing_amount_count = (await session.exec(statement)).one()
    return job_count, amount or Decimal(0), missing_amount_count


async def _count_done_jobs(
    session: AsyncSession, is_counted: ColumnElement[bool], periods: TotalsQuery
) -> tuple[int, int, int, int]:
    done_at = col(Job.done_at)
    # The week can start before the year does.
    earliest_start = min(
        periods.day_start, periods.week_start, periods.month_start, periods.year_start
    )
    statement = select(
        func.count().filter(done_at >= periods.day_start),
        func.count().filter(done_at >= periods.week_start),
        func.count().filter(done_at >= periods.month_start),
        func.count().filter(done_at >= periods.year_start),
    ).where(is_counted, done_at >= earliest_start)
    return (await session.exec(statement)).one()
