from decimal import Decimal

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.errors import InvalidFieldError
from app.jobs.pricing import resolve_amount
from app.models.job import Job, JobAcceptance
from app.models.price_item import PriceItem
from app.models.project import Project
from tests.jobs.calls import patch_job, post_answer, post_job
from tests.jobs.factories import create_job
from tests.jobs.inspection import list_events
from tests.support.assertions import assert_invalid_field
from tests.support.database import dump_all_rows

LABOUR = {"description": "Labour", "quantity": "6.50", "unitPrice": "45.00"}
PANEL = {"description": "Panel", "quantity": "1.00", "unitPrice": "410.00"}
DISCOUNT = {"description": "Discount", "quantity": "1.00", "unitPrice": "-22.50"}


def build_items(factors: list[tuple[str, str]]) -> list[PriceItem]:
    return [
        PriceItem(description="Item", quantity=Decimal(quantity), unit_price=Decimal(unit_price))
        for quantity, unit_price in factors
    ]


@pytest.fixture
async def itemized_job(session: AsyncSession, project: Project) -> Job:
    """An accepted job with the LABOUR item."""
    return await create_job(
        session,
        project,
        price_items=[PriceItem.model_validate(LABOUR)],
        amount=Decimal("292.50"),
        acceptance=JobAcceptance.ACCEPTED,
    )


@pytest.mark.parametrize(
    ("factors", "expected_amount"),
    [
        pytest.param([("0.5", "0.05")], "0.03", id="half-rounds-up"),
        pytest.param([("1", "1"), ("0.5", "-0.05")], "0.97", id="negative-half-rounds-down"),
        pytest.param([("0.5", "0.01"), ("0.5", "0.01")], "0.02", id="each-item-is-rounded"),
        pytest.param([("0.1", "-0.01")], "0.00", id="zero-has-no-sign"),
        pytest.param([("2", "99999999.99"), ("1", "-99999999.99")], "99999999.99", id="maximum"),
    ],
)
def test_amount_is_the_sum_of_rounded_products(
    factors: list[tuple[str, str]], expected_amount: str
) -> None:
    assert str(resolve_amount(build_items(factors), sent_amount=None)) == expected_amount


@pytest.mark.parametrize(
    "factors", [[("1", "-0.01")], [("2", "50000000")], [("99999999.99", "99999999.99")] * 50]
)
def test_sum_outside_the_range_of_an_amount_is_refused(factors: list[tuple[str, str]]) -> None:
    with pytest.raises(InvalidFieldError, match="priceItems have sum="):
        resolve_amount(build_items(factors), sent_amount=None)


@pytest.mark.parametrize("amount_field", [{}, {"amount": None}, {"amount": "680"}], ids=str)
async def test_items_make_the_amount_of_a_new_job(
    provider_client: AsyncClient, project: Project, amount_field: dict[str, object]
) -> None:
    items = [LABOUR, PANEL, DISCOUNT]

    job = (await post_job(provider_client, project, priceItems=items, **amount_field)).json()

    assert (job["priceItems"], job["amount"]) == (items, "680.00")


async def test_create_job_returns_422_for_amount_that_differs_from_items(
    provider_client: AsyncClient, project: Project
) -> None:
    response = await post_job(provider_client, project, priceItems=[PANEL], amount="400.00")

    assert_invalid_field(response, "amount")


@pytest.mark.parametrize(
    ("edit", "expected_items", "expected_amount"),
    [
        ({"title": "New title"}, [LABOUR], "292.50"),
        ({"priceItems": [PANEL]}, [PANEL], "410.00"),
        ({"priceItems": []}, [], "292.50"),
        ({"priceItems": [], "amount": "300"}, [], "300.00"),
        ({"priceItems": [], "amount": None}, [], None),
    ],
)
async def test_edit_keeps_amount_and_items_consistent(
    provider_client: AsyncClient,
    itemized_job: Job,
    edit: dict[str, object],
    expected_items: list[dict[str, str]],
    expected_amount: str | None,
) -> None:
    job = (await patch_job(provider_client, itemized_job, **edit)).json()

    assert (job["priceItems"], job["amount"]) == (expected_items, expected_amount)


@pytest.mark.parametrize("amount", ["300.00", None])
async def test_edit_of_amount_that_differs_from_stored_items_is_refused_whole(
    session: AsyncSession, provider_client: AsyncClient, itemized_job: Job, amount: str | None
) -> None:
    rows_before_edit = await dump_all_rows(session)

    response = await patch_job(provider_client, itemized_job, title="New title", amount=amount)

    assert_invalid_field(response, "amount")
    assert await dump_all_rows(session) == rows_before_edit


async def test_changed_items_need_new_acceptance_even_with_the_same_sum(
    provider_client: AsyncClient, itemized_job: Job
) -> None:
    response = await patch_job(
        provider_client, itemized_job, priceItems=[LABOUR | {"description": "Travel"}]
    )

    assert response.json()["acceptance"] == "pending"


async def test_equal_items_in_another_notation_are_not_an_edit(
    provider_client: AsyncClient, itemized_job: Job
) -> None:
    items = [LABOUR | {"quantity": "6.5", "unitPrice": "45"}]

    response = await patch_job(provider_client, itemized_job, priceItems=items)

    assert response.json()["version"] == 1


async def test_history_keeps_the_items_of_each_edit_and_answer(
    provider_client: AsyncClient, customer_client: AsyncClient, job: Job
) -> None:
    await patch_job(provider_client, job, priceItems=[PANEL])
    await post_answer(customer_client, job, "accept", version=2)
    await patch_job(provider_client, job, version=3, priceItems=[])

    events = await list_events(customer_client, job.id)

    assert [event["priceItems"] for event in events] == [[PANEL], [PANEL], []]
