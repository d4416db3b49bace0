import pytest
from httpx import AsyncClient
from pydantic import ValidationError
from sqlmodel.ext.asyncio.session import AsyncSession

from app.users.schemas import UserUpdate
from tests.support.app_fixtures import ClientFactory
from tests.support.factories import create_user


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": "Marco B."},
        {"phoneNumber": "+39 333 123 4567"},
        {"language": "it"},
        {"notificationsEnabled": False},
    ],
)
async def test_update_profile_changes_only_sent_field(
    provider_client: AsyncClient, changes: dict[str, object]
) -> None:
    original_profile = (await provider_client.get("/me")).json()

    await provider_client.patch("/me", json=changes)

    assert (await provider_client.get("/me")).json() == original_profile | changes


@pytest.mark.parametrize(
    ("changes", "expected_is_complete"),
    [({"displayName": "Mario"}, True), ({"language": "it"}, False)],
)
async def test_only_display_name_completes_profile(
    session: AsyncSession,
    create_client: ClientFactory,
    changes: dict[str, object],
    expected_is_complete: bool,
) -> None:
    client = await create_client(await create_user(session, is_profile_complete=False))

    response = await client.patch("/me", json=changes)

    assert response.json()["isProfileComplete"] is expected_is_complete


@pytest.mark.parametrize("value", [None, " "])
async def test_update_profile_clears_phone_number(
    provider_client: AsyncClient, value: str | None
) -> None:
    await provider_client.patch("/me", json={"phoneNumber": "333 123 4567"})

    response = await provider_client.patch("/me", json={"phoneNumber": value})

    assert response.json()["phoneNumber"] is None


async def test_update_profile_ignores_email(provider_client: AsyncClient) -> None:
    response = await provider_client.patch("/me", json={"email": "other@example.com"})

    assert response.json()["email"] == "owner@example.com"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("displayName", " "),
        ("displayName", "x" * 61),
        ("displayName", None),
        ("phoneNumber", "call me"),
        ("language", "fr"),
        ("language", None),
        ("notificationsEnabled", None),
    ],
)
def test_profile_update_refuses_invalid_field(field_name: str, value: str | None) -> None:
    with pytest.raises(ValidationError, match=field_name):
        UserUpdate.model_validate({field_name: value})
