"""The time between the deletion of an account and the end of its purge."""

from unittest.mock import AsyncMock, patch

import pytest
from fastapi import FastAPI
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.account_deletion.purge import purge_deleted_accounts
from app.mail.mailer import Email
from app.models.job import Job
from app.models.project import Project
from app.models.user import User
from tests.auth.sign_in import sign_in
from tests.jobs.factories import create_job
from tests.support.app_fixtures import build_client
from tests.support.assertions import assert_error
from tests.support.database import count_rows, dump_all_rows
from tests.support.factories import create_invite

PHONE_NUMBER = "333 123 4567"


async def delete_account_without_purge(client: AsyncClient) -> None:
    with patch("app.account_deletion.router.purge_account", AsyncMock()):
        (await client.delete("/me")).raise_for_status()


async def sign_in_new_client(app: FastAPI, sent_emails: list[Email], email: str) -> AsyncClient:
    response = await sign_in(build_client(app), sent_emails, email)
    return build_client(app, response.json()["token"])


async def test_deletion_revokes_the_token_at_once(provider_client: AsyncClient) -> None:
    await delete_account_without_purge(provider_client)

    assert_error(await provider_client.get("/me"), 401, "unauthenticated")


async def test_deletion_hides_the_jobs_from_customers_at_once(
    provider_client: AsyncClient, customer_client: AsyncClient, job: Job
) -> None:
    await delete_account_without_purge(provider_client)

    assert_error(await customer_client.get(f"/jobs/{job.id}"), 404, "not_found")


async def test_deletion_ends_invites_at_once(
    app: FastAPI,
    provider_client: AsyncClient,
    session: AsyncSession,
    sent_emails: list[Email],
    project: Project,
) -> None:
    invite = await create_invite(session, project, "invitee@example.com")

    await delete_account_without_purge(provider_client)

    invitee_client = await sign_in_new_client(app, sent_emails, invite.email)
    assert (await invitee_client.get("/projects")).json() == []


async def test_deletion_erases_the_identity_at_once(
    customer_client: AsyncClient, session: AsyncSession, customer: User
) -> None:
    await customer_client.patch("/me", json={"phoneNumber": PHONE_NUMBER})

    await delete_account_without_purge(customer_client)

    database_text = str(await dump_all_rows(session))
    identity = (customer.email, customer.display_name, PHONE_NUMBER)
    assert [value for value in identity if value in database_text] == []


async def test_deletion_waits_for_no_job(
    provider_client: AsyncClient, session: AsyncSession, job: Job
) -> None:
    await session.refresh(job, with_for_update=True)

    await delete_account_without_purge(provider_client)

    assert await count_rows(session, Job) == 1


@pytest.mark.usefixtures("job")
async def test_account_created_before_the_purge_is_empty_and_survives_it(
    app: FastAPI, provider_client: AsyncClient, sent_emails: list[Email], provider: User
) -> None:
    await delete_account_without_purge(provider_client)
    new_client = await sign_in_new_client(app, sent_emails, provider.email)

    await purge_deleted_accounts(app.state.session_factory, app.state.file_storage)

    assert (await new_client.get("/projects")).json() == []


async def test_scheduled_purge_deletes_the_account_in_several_batches(
    app: FastAPI,
    provider_client: AsyncClient,
    session: AsyncSession,
    project: Project,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    monkeypatch.setattr("app.account_deletion.purge.JOB_BATCH_SIZE", 2)
    for _ in range(5):
        await create_job(session, project)
    await delete_account_without_purge(provider_client)

    await purge_deleted_accounts(app.state.session_factory, app.state.file_storage)

    assert [name for name, rows in (await dump_all_rows(session)).items() if rows] == []
