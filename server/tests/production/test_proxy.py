"""The manual's nginx configuration, in front of a live server."""

import asyncio
import shutil
import socket
from collections.abc import AsyncIterator
from functools import partial
from pathlib import Path
from uuid import uuid4

import httpx
import pytest
from httpx import AsyncClient

from app.attachments.limits import MAX_ATTACHMENT_BYTES
from dev.smtp_catcher import LOOPBACK_HOST
from tests.support.assertions import assert_error
from tests.support.network import reserve_closed_port
from tests.support.proxy import LOG_FILE_NAME, run_proxy
from tests.support.server_fixtures import LiveServer

pytestmark = pytest.mark.skipif(shutil.which("nginx") is None, reason="nginx is not installed")

LINK_TOKEN = "secret-link-token"
MAX_FLOOD_CALL_COUNT = 5000


@pytest.fixture
async def client(live_server: LiveServer, tmp_path: Path) -> AsyncIterator[AsyncClient]:
    async with (
        run_proxy(live_server.port, tmp_path) as base_url,
        AsyncClient(base_url=base_url, timeout=60, trust_env=False) as client,
    ):
        yield client


@pytest.fixture
async def client_without_upstream(tmp_path: Path) -> AsyncIterator[AsyncClient]:
    with reserve_closed_port() as port:
        async with (
            run_proxy(port, tmp_path) as base_url,
            AsyncClient(base_url=base_url, timeout=60, trust_env=False) as client,
        ):
            yield client


async def test_json_is_compressed(client: AsyncClient) -> None:
    response = await client.get("/openapi.json")

    assert response.headers["Content-Encoding"] == "gzip"


async def test_refusal_during_an_upload_reaches_the_client(client: AsyncClient) -> None:
    url = client.base_url.join(f"/attachments/{uuid4()}/content")
    # From a thread, the body keeps arriving while the server answers on this event loop.
    send_upload = partial(
        httpx.put, url, content=bytes(MAX_ATTACHMENT_BYTES), timeout=60, trust_env=False
    )

    responses = [await asyncio.to_thread(send_upload) for _ in range(10)]

    assert {response.status_code for response in responses} == {401}


async def test_failed_request_logs_no_query_string(
    client_without_upstream: AsyncClient, tmp_path: Path
) -> None:
    response = await client_without_upstream.get("/portal/jobs", params={"token": LINK_TOKEN})

    assert response.status_code == 502
    assert LINK_TOKEN not in (tmp_path / LOG_FILE_NAME).read_text()


async def test_excessive_request_rate_gets_the_error_body_of_the_api(
    client_without_upstream: AsyncClient,
) -> None:
    for _ in range(MAX_FLOOD_CALL_COUNT):
        response = await client_without_upstream.get("/health")
        if response.status_code != 502:
            break

    assert_error(response, 429, "rate_limited")


async def test_session_cannot_exceed_32_concurrent_calls(tmp_path: Path) -> None:
    headers = {"Authorization": "Bearer token"}
    with socket.create_server((LOOPBACK_HOST, 0)) as unresponsive_upstream:
        async with (
            run_proxy(unresponsive_upstream.getsockname()[1], tmp_path) as base_url,
            AsyncClient(base_url=base_url, headers=headers, timeout=60, trust_env=False) as client,
        ):
            calls = [asyncio.create_task(client.get("/jobs")) for _ in range(33)]
            first_response = await next(asyncio.as_completed(calls))
            unresponsive_upstream.close()
            await asyncio.gather(*calls)

    assert_error(first_response, 429, "rate_limited")
