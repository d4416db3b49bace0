"""Sends valid and invalid requests that Schemathesis generates from the OpenAPI document."""

import hypothesis
import pytest
import schemathesis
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
from tests.support.server_process import ServerProcess

EXAMPLES_PER_OPERATION = 20
SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
ONE_CALL_PER_OPERATION = list({call.operation_id: call for call in CALLS}.values())
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def build_case_strategy(call: Call, authorization: str) -> strategies.SearchStrategy[Case]:
    operation = SCHEMA[call.path_template][call.method]
    # With a random id or token, every request would stop at a 404 or a 401.
    fixed_values = {
        "path_parameters": call.path_parameters,
        "headers": {"Authorization": authorization},
    }
    has_input = bool(operation.body or operation.query)
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]
    return strategies.one_of(operation.as_strategy(mode, **fixed_values) for mode in modes)


@pytest.mark.parametrize("call", ONE_CALL_PER_OPERATION, ids=lambda call: call.operation_id)
@hypothesis.settings(
    max_examples=EXAMPLES_PER_OPERATION,
    derandomize=True,
    deadline=None,
    # The examples of an operation share one scenario, so a failure cannot be replayed to shrink.
    phases=[hypothesis.Phase.generate],
    suppress_health_check=list(hypothesis.HealthCheck),
)
@hypothesis.given(data=strategies.data())
def test_response_conforms_to_schema(
    server_process: ServerProcess, clients: Clients, call: Call, data: strategies.DataObject
) -> None:
    authorization = clients[call.authorized_callers[0]].headers["Authorization"]
    case = data.draw(build_case_strategy(call, authorization))

    response = case.call(server_process.base_url, headers={"Authorization": authorization})

    case.validate_response(response, checks=CHECKS)
