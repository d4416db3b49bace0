import asyncio

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.project import Project
from tests.support.assertions import assert_error
from tests.support.database import is_blocking_another_transaction
from tests.support.factories import create_invite
from tests.support.polling import wait_until


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [
        ("PATCH", "", {"notificationsEnabled": False}),
        ("DELETE", "", None),
        ("POST", "/resend-invite", None),
    ],
)
async def test_member_write_returns_404_when_account_deletion_removes_the_invite(
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    method: str,
    path_suffix: str,
    body: dict[str, object] | None,
) -> None:
    invite = await create_invite(session, project, "invitee@example.com")
    # An account deletion removes an invite without locking its project.
    await session.delete(invite)
    await session.flush()

    path = f"/members/{invite.id}{path_suffix}"
    write_task = asyncio.create_task(provider_client.request(method, path, json=body))
    await wait_until(lambda: is_blocking_another_transaction(session))
    await session.commit()

    assert_error(await write_task, 404, "not_found")
