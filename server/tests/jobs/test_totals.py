from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any
from zoneinfo import ZoneInfo

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.jobs.billing_status import BillingStatus
from app.models.job import JobPriority
from app.models.project import Project
from tests.jobs.factories import (
    create_done_job,
    create_job,
    create_job_with_billing_status,
)
from tests.jobs.inspection import list_job_titles
from tests.support.assertions import assert_invalid_field
from tests.support.factories import save_row

ROME = ZoneInfo("Europe/Rome")
NOW = datetime(2026, 7, 15, 9, tzinfo=ROME)
PERIOD_COUNT_NAMES = ["doneTodayCount", "doneWeekCount", "doneMonthCount", "doneYearCount"]
ZERO_TOTALS = {
    "highPriorityCount": 0,
    "todoCount": 0,
    "uninvoicedCount": 0,
    "uninvoicedAmount": "0.00",
    "missingAmountCount": 0,
    "doneTodayCount": 0,
    "doneWeekCount": 0,
    "doneMonthCount": 0,
    "doneYearCount": 0,
}


def build_period_starts(now: datetime) -> dict[str, str]:
    day_start = now.replace(hour=0, minute=0)
    return {
        "dayStart": day_start.isoformat(),
        "weekStart": (day_start - timedelta(days=now.weekday())).isoformat(),
        "monthStart": day_start.replace(day=1).isoformat(),
        "yearStart": day_start.replace(month=1, day=1).isoformat(),
    }


async def get_totals(client: AsyncClient, now: datetime = NOW) -> dict[str, Any]:
    response = await client.get("/totals", params=build_period_starts(now))
    return response.raise_for_status().json()


@pytest.fixture
async def jobs_for_every_tile(session: AsyncSession, project: Project) -> None:
    await create_job(session, project)
    await create_job(session, project, priority=JobPriority.HIGH)
    await create_job_with_billing_status(session, project, BillingStatus.INVOICED, done_at=NOW)
    await create_job_with_billing_status(session, project, BillingStatus.NO_CHARGE, done_at=NOW)
    for age_days in [1, 10, 100, 1000]:
        done_at = NOW - timedelta(days=age_days)
        await create_done_job(session, project, priority=JobPriority.HIGH, done_at=done_at)


async def test_totals_are_zero_for_new_account(provider_client: AsyncClient) -> None:
    assert await get_totals(provider_client) == ZERO_TOTALS


@pytest.mark.usefixtures("jobs_for_every_tile")
@pytest.mark.parametrize(
    ("count_name", "list_params", "expected_count"),
    [
        ("highPriorityCount", {"status": "todo", "priority": "high"}, 1),
        ("todoCount", {"status": "todo"}, 2),
        ("uninvoicedCount", {"status": "done", "invoiced": False}, 4),
        ("doneTodayCount", {"status": "done", "doneSince": "2026-07-15T00:00:00+02:00"}, 2),
        ("doneWeekCount", {"status": "done", "doneSince": "2026-07-13T00:00:00+02:00"}, 3),
        ("doneMonthCount", {"status": "done", "doneSince": "2026-07-01T00:00:00+02:00"}, 4),
        ("doneYearCount", {"status": "done", "doneSince": "2026-01-01T00:00:00+01:00"}, 5),
    ],
)
async def test_tile_agrees_with_its_list(
    provider_client: AsyncClient,
    count_name: str,
    list_params: dict[str, object],
    expected_count: int,
) -> None:
    totals = await get_totals(provider_client)
    titles = await list_job_titles(provider_client, role="provider", **list_params)

    assert totals[count_name] == len(titles) == expected_count


@pytest.mark.parametrize(
    ("now", "done_times", "expected_counts"),
    [
        pytest.param(
            datetime(2026, 7, 1, 9, tzinfo=ROME),
            ["2026-06-30T22:30Z"],
            [1, 1, 1, 1],
            id="local-day-ahead-of-utc",
        ),
        pytest.param(
            datetime(2027, 1, 1, 12, tzinfo=ROME),
            ["2026-12-27T23:30+01:00", "2026-12-28T10:00+01:00", "2027-01-01T00:30+01:00"],
            [1, 2, 1, 1],
            id="week-starts-before-year",
        ),
        pytest.param(
            datetime(2026, 10, 25, 23, 45, tzinfo=ROME),
            ["2026-10-24T22:30Z", "2026-10-25T22:30Z"],
            [2, 2, 2, 2],
            id="25-hour-day",
        ),
        pytest.param(
            datetime(2027, 1, 1, 12, tzinfo=ROME),
            ["2027-01-01T00:00+01:00"],
            [1, 1, 1, 1],
            id="period-start-is-inclusive",
        ),
    ],
)
async def test_done_counts_follow_local_periods(
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    now: datetime,
    done_times: list[str],
    expected_counts: list[int],
) -> None:
    for done_time in done_times:
        await create_done_job(session, project, done_at=datetime.fromisoformat(done_time))

    totals = await get_totals(provider_client, now)

    assert [totals[name] for name in PERIOD_COUNT_NAMES] == expected_counts


@pytest.mark.parametrize(
    ("billing_status", "expected_amount"),
    [
        (BillingStatus.NOT_DONE, "0.00"),
        (BillingStatus.ELIGIBLE, "12.50"),
        (BillingStatus.REQUESTED, "12.50"),
        (BillingStatus.APPROVED, "12.50"),
        (BillingStatus.INVOICED, "0.00"),
        (BillingStatus.NO_CHARGE, "0.00"),
    ],
)
async def test_uninvoiced_amount_covers_done_jobs_without_invoice(
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    billing_status: BillingStatus,
    expected_amount: str,
) -> None:
    await create_job_with_billing_status(session, project, billing_status, amount=Decimal("12.50"))

    assert (await get_totals(provider_client))["uninvoicedAmount"] == expected_amount


async def test_uninvoiced_amount_is_exact_beyond_the_largest_job_amount(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    for amount in [Decimal("99999999.99"), Decimal("0.02"), None]:
        await create_done_job(session, project, amount=amount)

    assert (await get_totals(provider_client))["uninvoicedAmount"] == "100000000.01"


async def test_missing_amount_count_includes_only_done_jobs_without_an_amount(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    await create_done_job(session, project, amount=None)
    await create_done_job(session, project, amount=Decimal(0))
    await create_job(session, project, amount=None)

    assert (await get_totals(provider_client))["missingAmountCount"] == 1


@pytest.mark.usefixtures("jobs_for_every_tile")
async def test_totals_exclude_archived_projects(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    project.archived = True
    await save_row(session, project)

    assert await get_totals(provider_client) == ZERO_TOTALS


@pytest.mark.usefixtures("jobs_for_every_tile")
async def test_totals_exclude_projects_of_other_providers(customer_client: AsyncClient) -> None:
    assert await get_totals(customer_client) == ZERO_TOTALS


async def test_totals_return_422_for_start_without_offset(provider_client: AsyncClient) -> None:
    params = build_period_starts(NOW) | {"dayStart": "2026-07-15T00:00:00"}

    response = await provider_client.get("/totals", params=params)

    assert_invalid_field(response, "dayStart")
