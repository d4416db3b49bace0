import asyncio
import os
import signal
import subprocess
import sys
from collections.abc import AsyncIterator
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import psycopg
import pytest
from httpx import AsyncClient

from dev.databases import SERVER_DIRECTORY
from dev.smtp_catcher import LOOPBACK_HOST
from tests.auth.sign_in import EMAIL, post_code_request
from tests.support.network import find_free_port, reserve_closed_port

TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class DevServer:
    process: asyncio.subprocess.Process
    api_url: str
    inbox_url: str


async def start_dev_server(**environment: str) -> DevServer:
    api_port, smtp_port, inbox_port = find_free_port(), find_free_port(), find_free_port()
    ports = [f"--api-port={api_port}", f"--smtp-port={smtp_port}", f"--inbox-port={inbox_port}"]
    process = await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", "dev", "--temporary", *ports],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        stdout=subprocess.PIPE,
        stderr=subprocess.PIPE,
    )
    return DevServer(
        process, f"http://{LOOPBACK_HOST}:{api_port}", f"http://{LOOPBACK_HOST}:{inbox_port}"
    )


def query_values(database_url: str, statement: str, *parameters: str) -> list[str]:
    with psycopg.connect(database_url) as connection:
        return [value for (value,) in connection.execute(statement, parameters)]


@pytest.fixture
def application_name() -> str:
    """Identifies the server's connections, and through them its database."""
    return uuid4().hex


@pytest.fixture
async def dev_server(tmp_path: Path, application_name: str) -> AsyncIterator[DevServer]:
    server = await start_dev_server(TMPDIR=str(tmp_path), PGAPPNAME=application_name)
    try:
        await asyncio.wait_for(server.process.stdout.readuntil(b"Sign-in codes"), TIMEOUT_SECONDS)
        yield server
    finally:
        if server.process.returncode is None:
            server.process.terminate()
        await server.process.communicate()


@pytest.fixture
async def client(dev_server: DevServer) -> AsyncIterator[AsyncClient]:
    async with AsyncClient(
        base_url=dev_server.api_url, timeout=TIMEOUT_SECONDS, trust_env=False
    ) as client:
        (await client.get("/health")).raise_for_status()
        yield client


async def test_sign_in_email_reaches_the_inbox(client: AsyncClient, dev_server: DevServer) -> None:
    await post_code_request(client)

    messages = (await client.get(f"{dev_server.inbox_url}/messages")).json()
    assert [message["to"] for message in messages] == [EMAIL]


@pytest.mark.usefixtures("client")
@pytest.mark.parametrize("shutdown_signal", [signal.SIGINT, signal.SIGTERM])
async def test_signal_removes_temporary_database_and_media_directory(
    dev_server: DevServer,
    database_url: str,
    application_name: str,
    tmp_path: Path,
    shutdown_signal: signal.Signals,
) -> None:
    statement = "SELECT DISTINCT datname FROM pg_stat_activity WHERE application_name = %s"
    [database_name] = query_values(database_url, statement, application_name)

    dev_server.process.send_signal(shutdown_signal)

    _, error_output = await dev_server.process.communicate()
    assert (dev_server.process.returncode, error_output) == (0, b"")
    assert database_name not in query_values(database_url, "SELECT datname FROM pg_database")
    assert await asyncio.to_thread(os.listdir, tmp_path) == []


async def test_unreachable_database_exits_with_both_fixes() -> None:
    with reserve_closed_port() as port:
        server = await start_dev_server(
            DATABASE_URL=f"postgresql://user:secret@{LOOPBACK_HOST}:{port}/benestare_dev"
        )
        _, error_output = await server.process.communicate()

    assert server.process.returncode == 1
    assert error_output.startswith(b"Cannot use PostgreSQL at postgresql://user:***@")
    assert b"sudo -u postgres createuser --createdb $USER" in error_output
    assert b"export DATABASE_URL=" in error_output
