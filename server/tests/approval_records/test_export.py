import pytest
from httpx import AsyncClient, Response

from app.models.job import Job
from app.models.project import Project
from app.models.user import User
from tests.approval_records.pdf_text import extract_text
from tests.billing.calls import PRICE_ITEMS, Json, edit_job, edit_project, post_cancellation
from tests.billing.factories import BillingFactory
from tests.support.assertions import assert_error


async def get_record(client: AsyncClient, request: Json, **params: str) -> Response:
    return await client.get(f"/billing-requests/{request['id']}/approval-record", params=params)


async def fetch_record_text(client: AsyncClient, request: Json, **params: str) -> str:
    return extract_text((await get_record(client, request, **params)).raise_for_status().content)


@pytest.fixture
async def answered_request(billing_factory: BillingFactory, done_jobs: list[Job]) -> Json:
    return await billing_factory.create_request(done_jobs, "modified")


@pytest.mark.parametrize("state", ["accepted", "modified", "rejected", "invoiced"])
async def test_answered_request_has_pdf(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job], state: str
) -> None:
    request = await billing_factory.create_request(done_jobs, state)

    response = await get_record(provider_client, request)

    assert (response.status_code, response.headers["Content-Type"]) == (200, "application/pdf")


@pytest.mark.parametrize("state", ["pending", "cancelled"])
async def test_record_returns_409_without_answer(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job], state: str
) -> None:
    request = await billing_factory.create_request(done_jobs, state)

    assert_error(await get_record(provider_client, request), 409, "invalid_state")


async def test_record_is_in_reader_language(
    provider_client: AsyncClient, answered_request: Json
) -> None:
    await provider_client.patch("/me", json={"language": "it"})

    text = await fetch_record_text(provider_client, answered_request)

    assert "Giulia Rossi ha approvato 2 lavori su 3" in text


async def test_record_names_reader_time_zone(
    provider_client: AsyncClient, answered_request: Json
) -> None:
    text = await fetch_record_text(provider_client, answered_request, timeZone="Asia/Tokyo")

    assert "(Asia/Tokyo)" in text


async def test_record_lists_price_items(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    await edit_job(provider_client, done_jobs[0], priceItems=PRICE_ITEMS)
    request = await billing_factory.create_request(done_jobs, "accepted")

    assert "Labour · 6.5 × €45.00 €292.50" in await fetch_record_text(provider_client, request)


async def test_provider_copy_has_address_of_answerer(
    provider_client: AsyncClient, customer: User, answered_request: Json
) -> None:
    assert customer.email in await fetch_record_text(provider_client, answered_request)


async def test_answerer_copy_has_own_address(
    customer_client: AsyncClient, customer: User, answered_request: Json
) -> None:
    assert customer.email in await fetch_record_text(customer_client, answered_request)


async def test_other_customer_copy_omits_address(
    second_customer_client: AsyncClient, answered_request: Json
) -> None:
    assert "@" not in await fetch_record_text(second_customer_client, answered_request)


async def test_record_ignores_later_edits(
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
    answered_request: Json,
) -> None:
    original_text = await fetch_record_text(provider_client, answered_request)

    await edit_job(provider_client, done_jobs[-1], title="Edited", amount="1.00")
    await edit_project(provider_client, project, name="Renamed", vatRate="22")
    await provider_client.patch("/me", json={"displayName": "Renamed provider"})
    await customer_client.patch("/me", json={"displayName": "Renamed customer"})

    assert await fetch_record_text(provider_client, answered_request) == original_text


async def test_record_states_later_cancellation(
    provider_client: AsyncClient, answered_request: Json
) -> None:
    await post_cancellation(provider_client, answered_request)

    text = await fetch_record_text(provider_client, answered_request)

    assert "Marco Bianchi cancelled this request after the answer" in text


async def test_account_deletion_erases_answerer_from_record(
    provider_client: AsyncClient, customer_client: AsyncClient, answered_request: Json
) -> None:
    await customer_client.delete("/me")

    text = await fetch_record_text(provider_client, answered_request)

    assert "Deleted user approved 2 of 3 jobs" in text
    assert "@" not in text
