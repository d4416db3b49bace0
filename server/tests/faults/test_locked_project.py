import asyncio
from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from app.models.project import Project
from tests.support.assertions import assert_error
from tests.support.database import POOL_SIZE, is_blocking_another_transaction
from tests.support.polling import wait_until


async def test_writes_to_a_locked_project_leave_connections_for_other_users(
    provider_client: AsyncClient,
    non_member_client: AsyncClient,
    session: AsyncSession,
    project: Project,
    job: Job,
) -> None:
    await session.refresh(project, with_for_update=True)
    comments = [{"id": str(uuid4()), "body": "Thanks"} for _ in range(POOL_SIZE)]
    blocked_writes = asyncio.gather(
        *(provider_client.post(f"/jobs/{job.id}/comments", json=comment) for comment in comments)
    )
    await wait_until(lambda: is_blocking_another_transaction(session))

    response = await non_member_client.get("/projects")

    assert response.status_code == 200
    for write_response in await blocked_writes:
        assert_error(write_response, 503, "database_unavailable")


@pytest.mark.parametrize(
    ("setting_name", "expected_value"),
    [("statement_timeout", "15s"), ("idle_in_transaction_session_timeout", "30s")],
)
async def test_connection_keeps_its_timeout_after_a_rollback(
    session: AsyncSession, setting_name: str, expected_value: str
) -> None:
    await session.rollback()

    assert (await session.exec(select(func.current_setting(setting_name)))).one() == expected_value
