"""Runs the production entry point in its own processes."""

import asyncio
import os
import re
import signal
import subprocess
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path

from httpx import AsyncClient, Limits

from app.core.config import Settings
from dev.databases import SERVER_DIRECTORY
from dev.smtp_catcher import LOOPBACK_HOST
from tests.support.documentation import read_code_block
from tests.support.network import is_port_open
from tests.support.polling import wait_until

WORKER_COUNT = 2
START_TIMEOUT_SECONDS = 120
REQUEST_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class ServerProcess:
    process: asyncio.subprocess.Process
    log_path: Path

    @cached_property
    def port(self) -> int:
        [port] = re.findall(r"Uvicorn running on http://.*:(\d+)", self.read_log())
        return int(port)

    @property
    def base_url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"

    def read_log(self) -> str:
        return self.log_path.read_text()

    def list_worker_pids(self) -> list[int]:
        return [int(pid) for pid in re.findall(r"Started server process \[(\d+)", self.read_log())]

    async def wait_for_log_text(self, text: str, count: int = 1) -> None:
        async def is_text_logged() -> bool:
            return self.read_log().count(text) >= count

        await wait_until(is_text_logged, START_TIMEOUT_SECONDS)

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
        "DATABASE_POOL_SIZE": str(settings.database_pool_size),
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SECURITY": settings.smtp_security,
        "MAIL_FROM": settings.mail_from,
        "SIGN_IN_CODE_LIMIT_PER_IP": str(settings.sign_in_code_limit_per_ip),
    }


@asynccontextmanager
async def run_server_process(
    settings: Settings,
    log_directory: Path,
    worker_count: int = WORKER_COUNT,
    server_directory: Path = SERVER_DIRECTORY,
) -> AsyncIterator[ServerProcess]:
    """Run uvicorn with the options of the manual's start command."""
    _executable, entry_point, *documented_options = read_code_block(
        "deployment.md", "uvicorn"
    ).split()
    log_path = log_directory / "server.log"
    arguments = [
        *documented_options,
        f"--host={LOOPBACK_HOST}",
        "--port=0",
        f"--workers={worker_count}",
    ]
    with log_path.open("w") as log_file:
        process = await asyncio.create_subprocess_exec(
            *[sys.executable, "-m", "uvicorn", entry_point, *arguments],
            cwd=server_directory,
            env=build_environment(settings),
            stdout=log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
        )
    server = ServerProcess(process, log_path)
    try:
        await server.wait_for_log_text("Application startup complete", count=worker_count)
        await server.wait_for_log_text("Uvicorn running on")
        await wait_until(lambda: is_port_open(server.port))
        yield server
    finally:
        # The new session's process group holds only this server and its workers.
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        await process.wait()
