"""Runs the production entry point in its own processes."""

import asyncio
import os
import re
import signal
import subprocess
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

from httpx import AsyncClient, Limits

from app.core.config import Settings
from dev.databases import SERVER_DIRECTORY
from dev.smtp_catcher import LOOPBACK_HOST
from tests.support.network import find_free_port, is_port_open
from tests.support.polling import wait_until

WORKER_COUNT = 2
START_TIMEOUT_SECONDS = 120
REQUEST_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class ServerProcess:
    base_url: str
    log_path: Path

    def read_log(self) -> str:
        return self.log_path.read_text()

    def list_worker_pids(self) -> list[int]:
        return [int(pid) for pid in re.findall(r"Started server process \[(\d+)", self.read_log())]

    async def wait_for_worker_starts(self, start_count: int) -> None:
        async def have_workers_started() -> bool:
            return self.read_log().count("Application startup complete") >= start_count

        await wait_until(have_workers_started, START_TIMEOUT_SECONDS)

    def connect_client(self, in_process_client: AsyncClient) -> AsyncClient:
        """Return a client with the same token. New connections spread its calls over workers."""
        return AsyncClient(
            base_url=self.base_url,
            headers=in_process_client.headers,
            limits=Limits(max_connections=None, max_keepalive_connections=0),
            timeout=REQUEST_TIMEOUT_SECONDS,
            trust_env=False,
        )


def build_environment(settings: Settings) -> dict[str, str]:
    return os.environ | {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SECURITY": settings.smtp_security,
        "MAIL_FROM": settings.mail_from,
        "SIGN_IN_CODE_LIMIT_PER_IP": str(settings.sign_in_code_limit_per_ip),
    }


@asynccontextmanager
async def run_server_process(
    settings: Settings, log_directory: Path, entry_point: str = "app.main:app"
) -> AsyncIterator[ServerProcess]:
    port = find_free_port()
    server = ServerProcess(f"http://{LOOPBACK_HOST}:{port}", log_directory / "server.log")
    arguments = [f"--host={LOOPBACK_HOST}", f"--port={port}", f"--workers={WORKER_COUNT}"]
    with server.log_path.open("w") as log_file:
        process = await asyncio.create_subprocess_exec(
            *[sys.executable, "-m", "uvicorn", entry_point, *arguments],
            cwd=SERVER_DIRECTORY,
            env=build_environment(settings),
            stdout=log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
        )
    try:
        await server.wait_for_worker_starts(WORKER_COUNT)
        await wait_until(lambda: is_port_open(port))
        yield server
    finally:
        # The new session's process group holds only this server and its workers.
        os.killpg(process.pid, signal.SIGKILL)
        await process.wait()
