import asyncio

import pytest
from fastapi import FastAPI
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.members.service import remove_member
from app.models.job import Job
from app.models.membership import Membership, MembershipStatus
from app.models.project import Project
from app.models.user import User
from tests.jobs.calls import publish_job
from tests.members.factories import create_invites, post_invite
from tests.support.assertions import assert_error
from tests.support.database import is_blocking_another_transaction, record_statements
from tests.support.factories import create_invite, create_membership, create_project
from tests.support.polling import wait_until


@pytest.mark.usefixtures("removed_member")
async def test_list_members_returns_active_and_invited_members_of_the_project(
    owner_client: AsyncClient, session: AsyncSession, owner: User, member: User, project: Project
) -> None:
    await create_invite(session, project, "invited@example.com")
    await create_invite(session, await create_project(session, owner), "other@example.com")

    response = await owner_client.get(f"/projects/{project.id}/members")

    assert [(item["email"], item["status"], item["user"]) for item in response.json()] == [
        (member.email, "active", {"id": str(member.id), "displayName": member.display_name}),
        ("invited@example.com", "invited", None),
    ]


@pytest.mark.parametrize("member_count", [1, 100])
async def test_list_members_executes_three_statements(
    app: FastAPI,
    owner_client: AsyncClient,
    session: AsyncSession,
    project: Project,
    member_count: int,
) -> None:
    await create_invites(session, project, member_count)

    with record_statements(app) as statements:
        response = await owner_client.get(f"/projects/{project.id}/members")

    assert len(response.json()) == member_count
    assert len(statements) == 3


async def test_disabled_member_stays_active(
    owner_client: AsyncClient, membership: Membership
) -> None:
    response = await owner_client.patch(
        f"/members/{membership.id}", json={"notificationsEnabled": False}
    )

    assert (response.json()["status"], response.json()["notificationsEnabled"]) == ("active", False)


async def test_disabled_member_can_answer_job(
    owner_client: AsyncClient, member_client: AsyncClient, membership: Membership, job: Job
) -> None:
    await owner_client.patch(f"/members/{membership.id}", json={"notificationsEnabled": False})

    response = await member_client.post(f"/jobs/{job.id}/accept", json={"version": job.version})

    assert response.json()["acceptance"] == "accepted"


async def test_update_member_returns_404_after_removal(
    owner_client: AsyncClient, membership: Membership
) -> None:
    await owner_client.delete(f"/members/{membership.id}")

    response = await owner_client.patch(
        f"/members/{membership.id}", json={"notificationsEnabled": True}
    )

    assert_error(response, 404, "not_found")


async def test_remove_member_ends_access(
    owner_client: AsyncClient, member_client: AsyncClient, membership: Membership, project: Project
) -> None:
    await owner_client.delete(f"/members/{membership.id}")

    assert_error(await member_client.get(f"/projects/{project.id}"), 403, "membership_removed")


async def test_remove_member_is_idempotent(
    owner_client: AsyncClient, membership: Membership
) -> None:
    await owner_client.delete(f"/members/{membership.id}")

    response = await owner_client.delete(f"/members/{membership.id}")

    assert response.status_code == 204


async def test_remove_member_refuses_write_that_waits_for_the_project_lock(
    member_client: AsyncClient, session: AsyncSession, owner: User, membership: Membership, job: Job
) -> None:
    await remove_member(session, owner, membership.id)
    write = asyncio.create_task(member_client.put(f"/jobs/{job.id}/like"))
    await wait_until(lambda: is_blocking_another_transaction(session))

    await session.commit()

    assert_error(await write, 403, "membership_removed")


async def test_restored_member_keeps_only_notifications_of_other_projects(
    owner_client: AsyncClient,
    member_client: AsyncClient,
    session: AsyncSession,
    owner: User,
    member: User,
    membership: Membership,
    project: Project,
) -> None:
    other_project = await create_project(session, owner)
    await create_membership(session, other_project, member)
    await publish_job(owner_client, project)
    await publish_job(owner_client, other_project)
    await owner_client.delete(f"/members/{membership.id}")
    await post_invite(owner_client, project, member.email)

    response = await member_client.get("/notifications")

    assert [item["projectId"] for item in response.json()["items"]] == [str(other_project.id)]


async def test_leave_project_removes_membership(
    member_client: AsyncClient, session: AsyncSession, membership: Membership, project: Project
) -> None:
    await member_client.post(f"/projects/{project.id}/leave")

    await session.refresh(membership)
    assert membership.status is MembershipStatus.REMOVED
