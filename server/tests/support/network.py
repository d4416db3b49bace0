import socket
from collections.abc import Iterator
from contextlib import contextmanager

from dev.smtp_catcher import LOOPBACK_HOST


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        return server_socket.getsockname()[1]


async def is_port_open(port: int) -> bool:
    with socket.socket() as client_socket:
        return client_socket.connect_ex((LOOPBACK_HOST, port)) == 0


@contextmanager
def reserve_closed_port() -> Iterator[int]:
    """Yield a port that refuses connections, and that no other process can take meanwhile."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind((LOOPBACK_HOST, 0))
        yield reserved_socket.getsockname()[1]
