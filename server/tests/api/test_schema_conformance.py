"""Sends valid and invalid requests that Schemathesis generates from the OpenAPI document."""

import hypothesis
import pytest
import requests
import schemathesis
from httpx import AsyncClient, Response
from hypothesis import strategies
from schemathesis import Case, GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.api.call import OPENAPI_DOCUMENT, Call
from tests.api.calls import CALLS
from tests.api.policies import Clients

EXAMPLES_PER_OPERATION = 10
SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
ONE_CALL_PER_OPERATION = list({call.operation_id: call for call in CALLS}.values())
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def build_case_strategy(call: Call) -> strategies.SearchStrategy[Case]:
    operation = SCHEMA[call.path_template][call.method]
    # With a random id or token, every request would stop at a 404 or a 401.
    fixed_values = {"path_parameters": call.path_parameters, "headers": {"Authorization": ""}}
    has_input = bool(operation.body or operation.query)
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]
    return strategies.one_of(operation.as_strategy(mode, **fixed_values) for mode in modes)


def generate_cases(call: Call) -> list[Case]:
    cases = []

    @hypothesis.settings(
        max_examples=EXAMPLES_PER_OPERATION,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(build_case_strategy(call))
    def append_case(case: Case) -> None:
        cases.append(case)

    append_case()
    return cases


async def send_case(client: AsyncClient, case: Case) -> Response:
    # Schemathesis serializes a case as arguments of the `requests` library.
    request = requests.Request(**case.as_transport_kwargs(str(client.base_url))).prepare()
    headers = {**request.headers, "Authorization": client.headers["Authorization"]}
    return await client.request(request.method, request.url, headers=headers, content=request.body)


@pytest.mark.parametrize("call", ONE_CALL_PER_OPERATION, ids=lambda call: call.operation_id)
async def test_response_conforms_to_schema(clients: Clients, call: Call) -> None:
    client = clients[call.authorized_callers[0]]

    for case in generate_cases(call):
        case.validate_response(await send_case(client, case), checks=CHECKS)
