"""Calls every operation as each kind of `Caller`."""

from dataclasses import replace

import pytest
from httpx import AsyncClient
from sqlmodel import delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.project import Project
from tests.api.call import METHOD_AND_PATH_BY_OPERATION_ID, Call
from tests.api.calls import CALLS
from tests.api.policies import ANY_USER, ANYONE, Caller, Clients
from tests.api.scenario import INVOICE_NOTE, PROJECT_ID, UNUSED_ID
from tests.support.assertions import assert_error
from tests.support.database import dump_all_rows

AUTHORIZED_CALLS = [(call, caller) for call in CALLS for caller in call.authorized_callers]
RESTRICTED_CALLS = [call for call in CALLS if call.policy != ANYONE]
CALLS_WITH_PATH_ID = [call for call in CALLS if call.path_id is not None]
READS = [call for call in CALLS if call.method == "GET"]
PROJECT_READS = [call for call in READS if call.operation_id not in ("check_health", "get_profile")]
CUSTOMER_READS = [call for call in PROJECT_READS if Caller.CUSTOMER in call.authorized_callers]
CROSS_PROJECT_READS = [call for call in PROJECT_READS if call.policy == ANY_USER]


async def read_text(client: AsyncClient, call: Call) -> str:
    return (await call.send_request(client)).raise_for_status().text


def test_every_operation_has_an_access_policy() -> None:
    assert {call.operation_id for call in CALLS} == set(METHOD_AND_PATH_BY_OPERATION_ID)


@pytest.mark.parametrize(("call", "caller"), AUTHORIZED_CALLS, ids=str)
async def test_authorized_caller_succeeds(clients: Clients, call: Call, caller: Caller) -> None:
    response = await call.send_request(clients[caller])

    assert response.is_success, response.text


@pytest.mark.parametrize("call", RESTRICTED_CALLS, ids=str)
async def test_unauthorized_callers_are_refused_without_side_effects(
    clients: Clients, session: AsyncSession, call: Call
) -> None:
    expected_codes = {caller: code for caller, code in call.policy.items() if code is not None}
    original_rows = await dump_all_rows(session)

    responses = {caller: await call.send_request(clients[caller]) for caller in expected_codes}

    codes = {caller: response.json()["code"] for caller, response in responses.items()}
    assert codes == expected_codes
    assert await dump_all_rows(session) == original_rows


@pytest.mark.parametrize("call", CALLS_WITH_PATH_ID, ids=str)
async def test_hidden_resource_is_indistinguishable_from_missing_one(
    clients: Clients, call: Call
) -> None:
    client = clients[Caller.NON_MEMBER]

    hidden_response = await call.send_request(client)
    missing_response = await replace(call, path_id=UNUSED_ID).send_request(client)

    assert_error(hidden_response, 404, "not_found")
    assert hidden_response.json() == missing_response.json()


@pytest.mark.parametrize("call", CROSS_PROJECT_READS, ids=str)
async def test_project_affects_only_the_cross_project_reads_of_its_participants(
    clients: Clients, session: AsyncSession, call: Call
) -> None:
    texts = {caller: await read_text(clients[caller], call) for caller in call.authorized_callers}

    await session.exec(delete(Project).where(Project.id == PROJECT_ID))
    await session.commit()

    affected_callers = {
        caller for caller in texts if await read_text(clients[caller], call) != texts[caller]
    }
    assert affected_callers
    assert affected_callers <= {Caller.PROVIDER, Caller.CUSTOMER}


@pytest.mark.parametrize("call", CUSTOMER_READS, ids=str)
async def test_customer_reads_no_email_address_or_invoice_note(
    clients: Clients, call: Call
) -> None:
    response = await call.send_request(clients[Caller.CUSTOMER])

    assert response.status_code == 200
    assert "@example.com" not in response.text
    assert INVOICE_NOTE not in response.text


@pytest.mark.parametrize("caller", [Caller.PROVIDER, Caller.ANONYMOUS])
async def test_no_read_may_be_cached(clients: Clients, caller: Caller) -> None:
    for call in READS:
        response = await call.send_request(clients[caller])

        assert "no-store" in response.headers["Cache-Control"], call
