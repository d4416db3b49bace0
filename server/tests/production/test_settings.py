import re
from zoneinfo import ZoneInfo

import pytest

from app.core.config import DatabaseSettings, Settings, load_settings
from dev.databases import SERVER_DIRECTORY
from tests.support.server_process import build_environment

ENV_EXAMPLE_PATH = SERVER_DIRECTORY / ".env.example"
FINGERPRINT = ":".join(["AB"] * 32)


@pytest.fixture
def valid_environment(settings: Settings, monkeypatch: pytest.MonkeyPatch) -> None:
    for name, value in build_environment(settings).items():
        monkeypatch.setenv(name, value)


@pytest.mark.usefixtures("valid_environment")
@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "JWT_SECRET",
        "PUBLIC_URL",
        "MEDIA_DIRECTORY",
        "SMTP_HOST",
        "SMTP_PORT",
        "MAIL_FROM",
    ],
)
def test_missing_setting_exits_with_its_name(monkeypatch: pytest.MonkeyPatch, name: str) -> None:
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"^Invalid setting {name}: Field required$"):
        load_settings(Settings)


@pytest.mark.usefixtures("valid_environment")
@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://user:password@localhost/benestare"),
        ("JWT_SECRET", "x" * 31),
        pytest.param("MEDIA_DIRECTORY", str(ENV_EXAMPLE_PATH), id="MEDIA_DIRECTORY-regular_file"),
        ("PUBLIC_URL", "benestare.example.com"),
        ("PUBLIC_URL", "https://example.com/benestare"),
        ("ANDROID_CERTIFICATE_FINGERPRINTS", "AB:CD"),
        ("SMTP_PORT", "65536"),
        ("SMTP_SECURITY", "ssl"),
    ],
)
def test_invalid_setting_exits_with_its_name_but_not_its_value(
    monkeypatch: pytest.MonkeyPatch, name: str, value: str
) -> None:
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"^Invalid setting {name}: ") as exit_info:
        load_settings(Settings)

    assert value not in str(exit_info.value)


@pytest.mark.usefixtures("valid_environment")
def test_database_settings_need_no_jwt_secret(
    monkeypatch: pytest.MonkeyPatch, database_url: str
) -> None:
    monkeypatch.delenv("JWT_SECRET")

    assert load_settings(DatabaseSettings).database_url == database_url


@pytest.mark.usefixtures("valid_environment")
@pytest.mark.parametrize(
    ("name", "value", "expected_value"),
    [
        ("PUBLIC_URL", "https://example.com/", "https://example.com"),
        ("TIME_ZONE", "Europe/London", ZoneInfo("Europe/London")),
        (
            "ANDROID_CERTIFICATE_FINGERPRINTS",
            f"{FINGERPRINT}, {FINGERPRINT.lower()}",
            [FINGERPRINT, FINGERPRINT],
        ),
    ],
)
def test_setting_is_parsed(
    monkeypatch: pytest.MonkeyPatch, name: str, value: str, expected_value: object
) -> None:
    monkeypatch.setenv(name, value)

    assert getattr(load_settings(Settings), name.lower()) == expected_value


def test_env_example_lists_every_setting() -> None:
    listed_names = re.findall(r"^(\w+)=", ENV_EXAMPLE_PATH.read_text(), re.MULTILINE)

    assert set(listed_names) == {name.upper() for name in Settings.model_fields}
