import pytest
from fastapi import FastAPI
from httpx import AsyncClient

from tests.support.assertions import assert_error

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"
FINGERPRINT = ":".join(["AB"] * 32)


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
async def test_file_returns_404_without_its_settings(
    anonymous_client: AsyncClient, path: str
) -> None:
    assert_error(await anonymous_client.get(path), 404, "not_found")


async def test_apple_file_covers_only_jobs_and_requests(
    app: FastAPI, anonymous_client: AsyncClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(app.state.settings, "ios_app_id", "ABCDE12345.com.example.app")

    response = await anonymous_client.get(APPLE_PATH)

    assert response.json()["applinks"]["details"] == [
        {
            "appIDs": ["ABCDE12345.com.example.app"],
            "components": [{"/": "/portal/jobs/*"}, {"/": "/portal/billing-requests/*"}],
        }
    ]


async def test_android_file_has_package_and_fingerprints(
    app: FastAPI, anonymous_client: AsyncClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(app.state.settings, "android_package_name", "com.example.app")
    monkeypatch.setattr(app.state.settings, "android_certificate_fingerprints", [FINGERPRINT])

    [statement] = (await anonymous_client.get(ANDROID_PATH)).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.example.app",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }
