"""Replaces one field of each valid request with values that commonly cause a 500."""

import reprlib
from base64 import urlsafe_b64encode
from collections.abc import AsyncIterator

import pytest
from httpx import AsyncClient

from tests.api.call import Call
from tests.api.calls import CALLS
from tests.api.policies import Caller, Clients
from tests.api.scenario import TODO_JOB_ID, UNUSED_ID, ScenarioReset
from tests.support.assertions import assert_error, assert_invalid_field

CALLS_WITH_BODY = [call for call in CALLS if call.body]
CALLS_WITH_FIELDS = [call for call in CALLS if call.field_names]
CALLS_WITH_INVOICE_DATE = [call for call in CALLS_WITH_BODY if "invoiceDate" in call.body]
JSON_HEADERS = {"Content-Type": "application/json"}
EXTREME_VALUES = [
    None,
    True,
    -1,
    2**63,
    1e308,
    float("nan"),
    "",
    "x" * 5000,
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-14:00",
    "0001-01-01",
    "9999-12-31",
    [[]],
    {"key": "value"},
]
PAGED_PATHS = [
    "/jobs",
    f"/jobs/{TODO_JOB_ID}/comments",
    "/billing-requests",
    "/invoices",
    "/notifications",
]
MALFORMED_CURSORS = [
    "",
    "è",
    "not base64",
    urlsafe_b64encode(b"[]").decode(),
    urlsafe_b64encode(f'["0001-01-01T00:00:00+14:00", "{UNUSED_ID}"]'.encode()).decode(),
]


def list_one_field_per_type() -> list[tuple[Call, str]]:
    """Return a call and a field name for each type of field in the OpenAPI document."""
    field_by_type = {}
    for call in CALLS:
        for name in call.field_names:
            schema = call.get_field_schema(name)
            constraint_names = frozenset(schema) - {"title", "default", "description"}
            field_type = (
                schema["type"],
                schema.get("format"),
                schema.get("pattern"),
                constraint_names,
            )
            field_by_type.setdefault(field_type, (call, name))
    return list(field_by_type.values())


@pytest.mark.parametrize("call", CALLS_WITH_FIELDS, ids=str)
async def test_null_character_in_any_field_returns_422(clients: Clients, call: Call) -> None:
    client = clients[call.authorized_callers[0]]

    for name in call.field_names:
        assert_invalid_field(await call.replace_field(name, "a\x00b").send_request(client), name)


@pytest.mark.parametrize("call", CALLS_WITH_BODY, ids=str)
async def test_lone_surrogate_in_any_field_returns_422(clients: Clients, call: Call) -> None:
    client = clients[call.authorized_callers[0]]

    for name in call.field_names:
        assert_invalid_field(await call.replace_field(name, "a\ud800b").send_request(client), name)


@pytest.mark.parametrize(("call", "field_name"), list_one_field_per_type(), ids=str)
async def test_extreme_value_causes_no_server_error(
    clients: Clients, reset_scenario: ScenarioReset, call: Call, field_name: str
) -> None:
    client = clients[call.authorized_callers[0]]

    for value in EXTREME_VALUES:
        response = await call.replace_field(field_name, value).send_request(client)
        if response.is_success:
            # After a write, later values would stop at a conflict or count as a retry.
            await reset_scenario()
        else:
            assert response.is_client_error, reprlib.repr(value)


@pytest.mark.parametrize("path", PAGED_PATHS)
async def test_malformed_cursor_returns_422(clients: Clients, path: str) -> None:
    for cursor in MALFORMED_CURSORS:
        response = await clients[Caller.PROVIDER].get(path, params={"cursor": cursor})
        assert_invalid_field(response, "cursor")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"{", id="truncated"),
        pytest.param(b"[]", id="not_an_object"),
        pytest.param(b'{"jobId": "\xff"}', id="invalid_utf8"),
        pytest.param(b'{"\\ud800": 1}', id="surrogate_in_field_name"),
        pytest.param(b"[" * 100_000, id="deeply_nested"),
        pytest.param(b"9" * 5000, id="oversized_integer"),
    ],
)
async def test_malformed_json_returns_422(provider_client: AsyncClient, content: bytes) -> None:
    response = await provider_client.post(
        "/notifications/read", content=content, headers=JSON_HEADERS
    )

    assert_error(response, 422, "validation_failed")


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"), [(128 * 1024, 200), (128 * 1024 + 1, 413)]
)
async def test_json_body_is_limited_to_128_kib(
    provider_client: AsyncClient, size_bytes: int, expected_status: int
) -> None:
    content = b"{}".ljust(size_bytes)

    response = await provider_client.patch("/me", content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status


async def test_body_limit_applies_without_content_length(provider_client: AsyncClient) -> None:
    async def stream_body() -> AsyncIterator[bytes]:
        yield b"{}".ljust(128 * 1024 + 1)

    response = await provider_client.patch("/me", content=stream_body(), headers=JSON_HEADERS)

    assert response.status_code == 413


async def test_unknown_path_returns_error_body(anonymous_client: AsyncClient) -> None:
    assert_error(await anonymous_client.get("/unknown"), 404, "not_found")


async def test_unsupported_method_returns_error_body(anonymous_client: AsyncClient) -> None:
    assert_error(await anonymous_client.delete("/health"), 405, "method_not_allowed")


@pytest.mark.parametrize("value", [0, "2026", "20260105"])
async def test_number_as_timestamp_returns_422(clients: Clients, value: object) -> None:
    body = {"version": 1, "doneAt": value}

    response = await clients[Caller.PROVIDER].post(f"/jobs/{TODO_JOB_ID}/complete", json=body)

    assert_invalid_field(response, "doneAt")


@pytest.mark.parametrize("value", [0, "86400", "2027-01-01T00:00:00+01:00"])
@pytest.mark.parametrize("call", CALLS_WITH_INVOICE_DATE, ids=str)
async def test_number_or_timestamp_as_date_returns_422(
    clients: Clients, call: Call, value: object
) -> None:
    invalid_call = call.replace_field("invoiceDate", value)

    assert_invalid_field(await invalid_call.send_request(clients[Caller.PROVIDER]), "invoiceDate")
