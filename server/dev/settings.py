"""The settings of the development server. They need no environment variable."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager
from ipaddress import ip_address
from pathlib import Path
from tempfile import TemporaryDirectory

import psutil
from pydantic import SecretStr

from app.core.config import Settings
from app.storage.file_storage import MARKER_FILE_NAME
from dev.databases import (
    SERVER_DIRECTORY,
    create_database_if_missing,
    create_temporary_database,
    get_database_url,
    migrate_database,
)
from dev.smtp_catcher import LOOPBACK_HOST

DEV_MEDIA_DIRECTORY = SERVER_DIRECTORY / ".dev-media"
DEV_JWT_SECRET = "development-only-secret-never-use-in-production"
DEV_EMAIL_DELAY_SECONDS = 30
# End-to-end tests sign in hundreds of users from one IP address.
TEMPORARY_SIGN_IN_CODE_LIMIT_PER_IP = 100_000


def prepare_persistent_settings(api_port: int, smtp_port: int) -> Settings:
    """Create and migrate the database of `DATABASE_URL`, and return settings that use it."""
    database_url = get_database_url()
    create_database_if_missing(database_url)
    migrate_database(database_url)
    public_url = f"http://{_find_network_address()}:{api_port}"
    settings = _build_settings(database_url, DEV_MEDIA_DIRECTORY, public_url, smtp_port)
    # The database outlives a clone, so the directory may lack its files.
    (DEV_MEDIA_DIRECTORY / MARKER_FILE_NAME).touch()
    return settings


@contextmanager
def prepare_temporary_settings(api_port: int, smtp_port: int) -> Iterator[Settings]:
    """Yield settings with an empty database and media directory, both removed on exit."""
    with (
        create_temporary_database("benestare_e2e") as database_url,
        TemporaryDirectory(prefix="benestare-media-") as media_directory,
    ):
        public_url = f"http://{LOOPBACK_HOST}:{api_port}"
        settings = _build_settings(database_url, Path(media_directory), public_url, smtp_port)
        settings.notification_email_delay_seconds = 0
        settings.sign_in_code_limit_per_ip = TEMPORARY_SIGN_IN_CODE_LIMIT_PER_IP
        yield settings


def _find_network_address() -> str:
    """Return the IPv4 address at which a phone reaches this machine, or loopback without one."""
    for addresses in psutil.net_if_addrs().values():
        for address in addresses:
            if address.family == socket.AF_INET and not ip_address(address.address).is_loopback:
                return address.address
    return LOOPBACK_HOST


def _build_settings(
    database_url: str, media_directory: Path, public_url: str, smtp_port: int
) -> Settings:
    return Settings(
        database_url=database_url,
        jwt_secret=SecretStr(DEV_JWT_SECRET),
        public_url=public_url,
        media_directory=media_directory,
        smtp_host=LOOPBACK_HOST,
        smtp_port=smtp_port,
        smtp_username=None,
        smtp_password=None,
        smtp_security="none",
        mail_from="Benestare <no-reply@example.com>",
        notification_email_delay_seconds=DEV_EMAIL_DELAY_SECONDS,
        support_email="support@example.com",
    )
