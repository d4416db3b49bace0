"""A request to an operation, whose method and path come from the OpenAPI document."""

import json
import re
from dataclasses import dataclass, field, replace
from typing import Self
from uuid import UUID

from httpx import AsyncClient, Response

from app.api import create_api
from tests.api.policies import Caller, Policy

OPENAPI_DOCUMENT = create_api().openapi()

METHOD_AND_PATH_BY_OPERATION_ID = {
    operation["operationId"]: (method.upper(), path)
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def resolve_schema(schema: dict) -> dict:
    """Return the JSON schema that `schema` references, without its alternative of null."""
    if "anyOf" in schema:
        return resolve_schema(schema["anyOf"][0])
    if "$ref" in schema:
        return OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]]
    return schema


@dataclass(frozen=True)
class Call:
    operation_id: str
    policy: Policy
    path_id: UUID | None = None
    body: dict[str, object] | None = None
    query: dict[str, object] = field(default_factory=dict)
    file: bytes | None = None

    def __str__(self) -> str:
        suffix = "_of_project" if "projectId" in self.query else ""
        return f"{self.operation_id}{suffix}"

    @property
    def method(self) -> str:
        method, _ = METHOD_AND_PATH_BY_OPERATION_ID[self.operation_id]
        return method

    @property
    def path_template(self) -> str:
        _, path_template = METHOD_AND_PATH_BY_OPERATION_ID[self.operation_id]
        return path_template

    @property
    def path_parameters(self) -> dict[str, str]:
        return dict.fromkeys(re.findall(r"{(\w+)}", self.path_template), str(self.path_id))

    @property
    def authorized_callers(self) -> list[Caller]:
        return [caller for caller, error_code in self.policy.items() if error_code is None]

    @property
    def field_names(self) -> list[str]:
        return list(self.body or self.query)

    def get_field_schema(self, name: str) -> dict:
        operation = OPENAPI_DOCUMENT["paths"][self.path_template][self.method.lower()]
        if self.body:
            body_schema = operation["requestBody"]["content"]["application/json"]["schema"]
            schemas = resolve_schema(body_schema)["properties"]
        else:
            schemas = {item["name"]: item["schema"] for item in operation["parameters"]}
        return resolve_schema(schemas[name])

    def replace_field(self, name: str, value: object) -> Self:
        if self.body:
            return replace(self, body=self.body | {name: value})
        return replace(self, query=self.query | {name: value})

    async def send_request(self, client: AsyncClient) -> Response:
        path = self.path_template.format(**self.path_parameters)
        if self.file is not None:
            return await client.request(self.method, path, files={"file": self.file})
        if self.body is not None:
            # Unlike httpx's encoder, json.dumps escapes a lone surrogate instead of raising.
            content = json.dumps(self.body, default=str)
            headers = {"Content-Type": "application/json"}
            return await client.request(self.method, path, content=content, headers=headers)
        return await client.request(self.method, path, params=self.query)
