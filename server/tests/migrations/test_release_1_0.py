"""The database, media directory and session tokens of release 1.0 work at head."""

from collections.abc import AsyncIterator

import jwt
import pytest
from fastapi import FastAPI
from httpx import AsyncClient

from app.core.config import Settings
from app.factory import create_app
from app.mail.smtp import SmtpMailer
from app.models.billing_request import BillingRequestState
from app.storage.availability import initialize_storage
from app.storage.file_storage import DiskFileStorage
from tests.migrations.release_1_0 import create_release_1_0_database, get_id, query_rows
from tests.support.app_fixtures import build_client

TABLE_NAMES_QUERY = """
    SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'alembic_version'
"""
# The columns of 0001 that a migration changes or drops. That migration has its own test.
MIGRATED_COLUMNS = {"job": {"acceptance", "version"}, "notification": {"email_claimed_at"}}
BILLING_STATUSES = {"not_done", "eligible", "requested", "approved", "invoiced"}
ATTACHMENT_ID = str(get_id("ready_attachment"))
FILE_NAME_PREFIX = f"{ATTACHMENT_ID}.0123456789abcdef0123456789abcdef"
FILE_VARIANTS = ["content", "thumbnail"]
YEAR_2100_UNIX_SECONDS = 4_102_444_800

RowsByTable = dict[str, list[dict]]


@pytest.fixture(scope="module")
def original_rows() -> RowsByTable:
    with create_release_1_0_database() as database_url:
        table_names = [row["tablename"] for row in query_rows(database_url, TABLE_NAMES_QUERY)]
        return {name: query_rows(database_url, f"TABLE {name}") for name in table_names}


@pytest.fixture(scope="module")
async def upgraded_app(
    settings: Settings, upgraded_database_url: str, tmp_path_factory: pytest.TempPathFactory
) -> AsyncIterator[FastAPI]:
    media_directory = tmp_path_factory.mktemp("media")
    subdirectory = media_directory / ATTACHMENT_ID[:2]
    subdirectory.mkdir()
    for variant in FILE_VARIANTS:
        (subdirectory / f"{FILE_NAME_PREFIX}.{variant}").write_text(variant)
    app = create_app(
        settings.model_copy(update={"database_url": upgraded_database_url}),
        file_storage=DiskFileStorage(media_directory),
        mailer=SmtpMailer(settings),
    )
    await initialize_storage(app.state.session_factory, app.state.file_storage)
    yield app
    await app.state.engine.dispose()


@pytest.fixture(params=["provider", "customer"])
def client(
    request: pytest.FixtureRequest, upgraded_app: FastAPI, settings: Settings
) -> AsyncClient:
    """A client whose token has the claims that release 1.0 issued."""
    claims = {"jti": str(get_id(request.param)), "exp": YEAR_2100_UNIX_SECONDS}
    key = jwt.Key.from_secret(settings.jwt_secret.get_secret_value(), "HS256")
    return build_client(upgraded_app, jwt.encode(claims, key, "HS256"))


def select_values(rows: list[dict], column_names: set[str]) -> set[tuple]:
    return {tuple((name, row[name]) for name in sorted(column_names)) for row in rows}


def test_every_table_has_rows(original_rows: RowsByTable) -> None:
    assert [table_name for table_name, rows in original_rows.items() if not rows] == []


def test_every_request_state_has_a_row(original_rows: RowsByTable) -> None:
    assert {row["state"] for row in original_rows["billing_request"]} == set(BillingRequestState)


def test_upgrade_keeps_every_value(original_rows: RowsByTable, upgraded_database_url: str) -> None:
    for table_name, rows in original_rows.items():
        column_names = set(rows[0]) - MIGRATED_COLUMNS.get(table_name, set())
        upgraded_rows = query_rows(upgraded_database_url, f"TABLE {table_name}")

        lost_rows = select_values(rows, column_names) - select_values(upgraded_rows, column_names)

        assert lost_rows == set(), table_name


@pytest.mark.parametrize(
    ("path", "table_name"),
    [("/jobs", "job"), ("/billing-requests", "billing_request"), ("/invoices", "invoice")],
)
async def test_list_has_every_row(
    client: AsyncClient, original_rows: RowsByTable, path: str, table_name: str
) -> None:
    response = await client.get(path)

    listed_ids = {item["id"] for item in response.raise_for_status().json()["items"]}
    assert listed_ids == {str(row["id"]) for row in original_rows[table_name]}


@pytest.mark.parametrize(
    ("path_template", "table_name"),
    [
        ("/jobs/{id}", "job"),
        ("/jobs/{id}/events", "job"),
        ("/billing-requests/{id}", "billing_request"),
        ("/invoices/{id}", "invoice"),
    ],
)
async def test_every_row_opens(
    client: AsyncClient, original_rows: RowsByTable, path_template: str, table_name: str
) -> None:
    paths = [path_template.format(id=row["id"]) for row in original_rows[table_name]]

    statuses = {(await client.get(path)).status_code for path in paths}

    assert statuses == {200}


async def test_jobs_keep_every_billing_status(client: AsyncClient) -> None:
    jobs = (await client.get("/jobs")).json()["items"]

    assert {job["billingStatus"] for job in jobs} == BILLING_STATUSES


async def test_search_finds_every_job(client: AsyncClient, original_rows: RowsByTable) -> None:
    response = await client.get("/jobs", params={"query": "caffe"})

    assert len(response.json()["items"]) == len(original_rows["job"])


async def test_activity_has_every_notification(
    client: AsyncClient, original_rows: RowsByTable
) -> None:
    user_id = (await client.get("/me")).json()["id"]

    response = await client.get("/notifications")

    assert {item["id"] for item in response.json()["items"]} == {
        str(row["id"])
        for row in original_rows["notification"]
        if str(row["recipient_id"]) == user_id
    }


async def test_job_keeps_its_comment_like_and_photo(client: AsyncClient) -> None:
    job = (await client.get(f"/jobs/{get_id('accepted_job')}")).json()

    assert (job["commentCount"], job["likeCount"], len(job["attachments"])) == (1, 1, 1)


@pytest.mark.parametrize("variant", FILE_VARIANTS)
async def test_stored_file_downloads(client: AsyncClient, variant: str) -> None:
    response = await client.get(f"/attachments/{ATTACHMENT_ID}/{variant}")

    assert response.text == variant


@pytest.mark.parametrize("client", ["provider"], indirect=True)
@pytest.mark.parametrize("subpath", ["", "/members", "/uninvoiced-jobs"])
@pytest.mark.parametrize("project_name", ["project", "archived_project"])
async def test_provider_opens_project(client: AsyncClient, project_name: str, subpath: str) -> None:
    response = await client.get(f"/projects/{get_id(project_name)}{subpath}")

    assert response.status_code == 200
