"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from tempfile import TemporaryFile
from typing import Annotated, Literal, TypeVar
from zoneinfo import ZoneInfo

from pydantic import (
    AfterValidator,
    BeforeValidator,
    EmailStr,
    Field,
    NonNegativeInt,
    PositiveInt,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_JWT_SECRET_LENGTH = 32
DEFAULT_POOL_SIZE = 10
# A scheme, a host and an optional port. Association files work only at a host's root.
ORIGIN_PATTERN = r"^https?://[^/?#@\s]+/?$"
SHA256_FINGERPRINT_PATTERN = r"^[0-9A-F]{2}(:[0-9A-F]{2}){31}$"


def _prepare_directory(directory: Path) -> Path:
    """Create `directory` if it is missing, and check that a file can be written to it."""
    try:
        directory.mkdir(parents=True, exist_ok=True)
        with TemporaryFile(dir=directory):
            return directory
    except OSError as error:
        raise ValueError(f"path must be a writable directory: {error.strerror}") from error


def _split_fingerprints(value: str | list[str]) -> list[str]:
    return value.upper().replace(",", " ").split() if isinstance(value, str) else value


Origin = Annotated[str, Field(pattern=ORIGIN_PATTERN), AfterValidator(lambda url: url.rstrip("/"))]
Fingerprint = Annotated[str, Field(pattern=SHA256_FINGERPRINT_PATTERN)]
Fingerprints = Annotated[list[Fingerprint], NoDecode, BeforeValidator(_split_fingerprints)]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that Alembic needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    database_pool_size: PositiveInt = DEFAULT_POOL_SIZE
    jwt_secret: SecretStr = Field(min_length=MIN_JWT_SECRET_LENGTH)
    public_url: Origin
    time_zone: ZoneInfo = ZoneInfo("Europe/Rome")
    media_directory: Annotated[Path, AfterValidator(_prepare_directory)]
    storage_quota_bytes: PositiveInt = 20 * 1024**3
    smtp_host: str
    smtp_port: int = Field(ge=1, le=65535)
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str = Field(pattern="@")
    notification_email_delay_seconds: NonNegativeInt = 600
    sign_in_code_limit_per_ip: PositiveInt = 30
    app_download_url: str | None = Field(default=None, pattern=r"^https?://")
    support_email: EmailStr | None = None
    ios_app_id: str | None = Field(default=None, pattern=r"^[0-9A-Z]+\.\S+$")
    android_package_name: str | None = None
    android_certificate_fingerprints: Fingerprints = []


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line per missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"Invalid setting {str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from None
