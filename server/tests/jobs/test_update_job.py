import asyncio
from decimal import Decimal

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import JobAcceptance
from app.models.project import Project
from app.models.user import User
from tests.jobs.calls import patch_job
from tests.jobs.factories import create_job
from tests.jobs.inspection import list_notification_kinds
from tests.support.database import dump_all_rows

PRIORITY_EDIT = {"priority": "high"}
CONTENT_EDITS = [
    {"title": "New title"},
    {"description": "New description"},
    {"amount": "101.00"},
    {"amount": None},
]


@pytest.mark.parametrize("edit", [*CONTENT_EDITS, PRIORITY_EDIT], ids=str)
async def test_edit_stores_value_and_increments_version(
    session: AsyncSession, provider_client: AsyncClient, project: Project, edit: dict[str, object]
) -> None:
    job = await create_job(session, project)

    response = await patch_job(provider_client, job, **edit)

    assert response.json().items() >= (edit | {"version": 2}).items()


async def test_edit_of_title_keeps_amount(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_job(session, project, amount=Decimal("250.00"))

    response = await patch_job(provider_client, job, title="New title")

    assert response.json()["amount"] == "250.00"


async def test_null_clears_description(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_job(session, project, description="Old description")

    response = await patch_job(provider_client, job, description=None)

    assert response.json()["description"] == ""


@pytest.mark.parametrize("edit", [*CONTENT_EDITS, PRIORITY_EDIT], ids=str)
async def test_any_edit_resets_rejected_job(
    session: AsyncSession, provider_client: AsyncClient, project: Project, edit: dict[str, object]
) -> None:
    job = await create_job(
        session, project, acceptance=JobAcceptance.REJECTED, reject_reason="Not needed"
    )

    edited_job = (await patch_job(provider_client, job, **edit)).json()

    assert edited_job["acceptance"] == "pending"
    assert edited_job["rejectReason"] is None


@pytest.mark.parametrize("edit", CONTENT_EDITS, ids=str)
async def test_edit_of_content_resets_accepted_job(
    session: AsyncSession, provider_client: AsyncClient, project: Project, edit: dict[str, object]
) -> None:
    job = await create_job(session, project, acceptance=JobAcceptance.ACCEPTED)

    response = await patch_job(provider_client, job, **edit)

    assert response.json()["acceptance"] == "pending"


async def test_edit_of_priority_keeps_job_accepted(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_job(session, project, acceptance=JobAcceptance.ACCEPTED)

    response = await patch_job(provider_client, job, title=job.title, **PRIORITY_EDIT)

    assert response.json()["acceptance"] == "accepted"


async def test_zero_amount_differs_from_no_amount(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_job(session, project, amount=None, acceptance=JobAcceptance.ACCEPTED)

    response = await patch_job(provider_client, job, amount="0")

    assert response.json()["acceptance"] == "pending"


@pytest.mark.parametrize(
    ("acceptance", "expected_kinds"),
    [
        (JobAcceptance.PENDING, []),
        (JobAcceptance.ACCEPTED, ["job_updated"]),
        (JobAcceptance.REJECTED, ["job_updated"]),
    ],
)
async def test_edit_notifies_customers_only_when_acceptance_is_reset(
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    customer: User,
    acceptance: JobAcceptance,
    expected_kinds: list[str],
) -> None:
    job = await create_job(session, project, acceptance=acceptance)

    await patch_job(provider_client, job, title="New title")

    assert await list_notification_kinds(session, customer) == expected_kinds


@pytest.mark.usefixtures("customer")
@pytest.mark.parametrize(
    "fields",
    [{}, {"amount": "250"}, {"amount": "250.0"}, {"title": " Oven line "}, {"description": None}],
    ids=str,
)
async def test_save_of_equal_values_is_not_an_edit(
    session: AsyncSession, provider_client: AsyncClient, project: Project, fields: dict[str, object]
) -> None:
    job = await create_job(
        session,
        project,
        title="Oven line",
        amount=Decimal("250.00"),
        acceptance=JobAcceptance.REJECTED,
    )
    rows_before_save = await dump_all_rows(session)

    response = await patch_job(provider_client, job, **fields)

    assert response.status_code == 200
    assert await dump_all_rows(session) == rows_before_save


async def test_concurrent_edits_have_one_winner(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_job(session, project)

    responses = await asyncio.gather(
        patch_job(provider_client, job, title="First"),
        patch_job(provider_client, job, title="Second"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
