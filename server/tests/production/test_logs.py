from datetime import datetime
from uuid import uuid4

import pytest
from httpx import AsyncClient

from app.core.clock import get_current_time
from app.mail.mailer import Email
from app.models.project import Project
from app.models.user import User
from tests.auth.sign_in import request_code, verify_code
from tests.support.server_process import ServerProcess

JOB_TEXT = "Strongroom"
LINK_TOKEN = "secret-link-token"
WEBSOCKET_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Key": "AAAAAAAAAAAAAAAAAAAAAA==",
    "Sec-WebSocket-Version": "13",
}


async def send_job_text(client: AsyncClient, project: Project) -> None:
    """Send JOB_TEXT in a job, a comment, a refused request and a search."""
    job = {"id": str(uuid4()), "title": JOB_TEXT, "description": JOB_TEXT}
    comment = {"id": str(uuid4()), "body": JOB_TEXT}
    (await client.post(f"/projects/{project.id}/jobs", json=job)).raise_for_status()
    (await client.post(f"/jobs/{job['id']}/comments", json=comment)).raise_for_status()
    await client.post(f"/projects/{project.id}/jobs", json=job | {"amount": JOB_TEXT})
    (await client.get("/jobs", params={"query": JOB_TEXT})).raise_for_status()


async def test_log_holds_no_code_token_address_or_job_text(
    server_process: ServerProcess,
    anonymous_client: AsyncClient,
    sent_emails: list[Email],
    provider: User,
    project: Project,
) -> None:
    async with server_process.connect_client(anonymous_client) as client:
        code = await request_code(client, sent_emails, provider.email)
        token = (await verify_code(client, code, provider.email)).json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        await send_job_text(client, project)

    log = server_process.read_log()
    assert "GET /jobs" in log
    assert [value for value in (code, token, provider.email, JOB_TEXT) if value in log] == []


@pytest.mark.parametrize("headers", [{}, WEBSOCKET_HEADERS], ids=["http", "websocket"])
async def test_log_holds_no_link_token(
    server_process: ServerProcess, anonymous_client: AsyncClient, headers: dict[str, str]
) -> None:
    path = f"/portal/jobs/{uuid4()}"

    async with server_process.connect_client(anonymous_client) as client:
        await client.get(path, params={"token": LINK_TOKEN}, headers=headers)

    await server_process.wait_for_log_text(path)
    assert LINK_TOKEN not in server_process.read_log()


async def test_log_line_has_time_and_request_id_of_the_response(
    server_process: ServerProcess, anonymous_client: AsyncClient
) -> None:
    async with server_process.connect_client(anonymous_client) as client:
        request_id = (await client.get("/health")).headers["X-Request-ID"]

    [line] = [line for line in server_process.read_log().splitlines() if request_id in line]
    assert "GET /health" in line
    assert datetime.fromisoformat(line.split()[0]) <= get_current_time()
