"""Runs nginx with the manual's configuration, on loopback and without TLS."""

import asyncio
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from dev.smtp_catcher import LOOPBACK_HOST
from tests.support.documentation import read_code_block
from tests.support.network import find_free_port, is_port_open
from tests.support.polling import wait_until

LOG_FILE_NAME = "nginx.log"
# Like a distribution's main file, it turns both logs on. Paths are relative to the prefix.
MAIN_CONFIGURATION = f"""
daemon off;
master_process off;
pid nginx.pid;
error_log {LOG_FILE_NAME};
events {{}}
http {{
    access_log {LOG_FILE_NAME};
    client_body_temp_path temp;
    proxy_temp_path temp;
    fastcgi_temp_path temp;
    scgi_temp_path temp;
    uwsgi_temp_path temp;
    include site.conf;
}}
"""


def write_configuration(directory: Path, port: int, upstream_port: int) -> None:
    site = read_code_block("deployment.md", "proxy_pass")
    site = site.replace("listen 443 ssl", f"listen {LOOPBACK_HOST}:{port}")
    site = site.replace("127.0.0.1:8000", f"{LOOPBACK_HOST}:{upstream_port}")
    (directory / "site.conf").write_text(re.sub(r"ssl_certificate.*", "", site))
    (directory / "nginx.conf").write_text(MAIN_CONFIGURATION)


@asynccontextmanager
async def run_proxy(upstream_port: int, directory: Path) -> AsyncIterator[str]:
    """Yield the proxy's base URL. Its files, the log included, are in `directory`."""
    port = find_free_port()
    write_configuration(directory, port, upstream_port)
    arguments = ["-p", str(directory), "-c", "nginx.conf", "-e", LOG_FILE_NAME]
    process = await asyncio.create_subprocess_exec("nginx", *arguments)
    try:
        await wait_until(lambda: is_port_open(port))
        yield f"http://{LOOPBACK_HOST}:{port}"
    finally:
        process.terminate()
        await process.wait()
