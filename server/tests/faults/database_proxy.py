"""A loopback TCP proxy that makes PostgreSQL unreachable without stopping it."""

import asyncio
from contextlib import suppress

import psycopg
from sqlalchemy import make_url

from dev.smtp_catcher import LOOPBACK_HOST
from tests.support.network import find_free_port

CHUNK_SIZE_BYTES = 65536


class DatabaseProxy:
    def __init__(self, target_url: str) -> None:
        with psycopg.connect(target_url) as connection:
            self._target_host = connection.info.host
            self._target_port = connection.info.port
        self._port = find_free_port()
        self._client_writers: list[asyncio.StreamWriter] = []
        proxy_url = make_url(target_url).set(host=LOOPBACK_HOST, port=self._port, query={})
        self.database_url = proxy_url.render_as_string(hide_password=False)

    async def start_listening(self) -> None:
        self._server = await asyncio.start_server(self._relay_connection, LOOPBACK_HOST, self._port)

    def stop_listening(self) -> None:
        """Refuse new connections and reset the open ones."""
        self._server.close()
        for writer in self._client_writers:
            writer.transport.abort()
        self._client_writers.clear()

    async def _relay_connection(
        self, client_reader: asyncio.StreamReader, client_writer: asyncio.StreamWriter
    ) -> None:
        self._client_writers.append(client_writer)
        target_reader, target_writer = await self._connect_to_target()
        await asyncio.gather(
            copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer)
        )

    async def _connect_to_target(self) -> tuple[asyncio.StreamReader, asyncio.StreamWriter]:
        is_socket_directory = self._target_host.startswith("/")
        if is_socket_directory:
            socket_path = f"{self._target_host}/.s.PGSQL.{self._target_port}"
            return await asyncio.open_unix_connection(socket_path)
        return await asyncio.open_connection(self._target_host, self._target_port)


async def copy_stream(reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
    with suppress(ConnectionError):
        while chunk := await reader.read(CHUNK_SIZE_BYTES):
            writer.write(chunk)
            await writer.drain()
    writer.close()
