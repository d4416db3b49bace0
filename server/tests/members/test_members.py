import asyncio

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.members.service import remove_member
from app.models.job import Job
from app.models.membership import Membership, MembershipStatus
from app.models.project import Project
from app.models.user import User
from tests.jobs.calls import publish_job
from tests.members.factories import post_invite
from tests.support.assertions import assert_error
from tests.support.database import is_blocking_another_transaction
from tests.support.factories import create_invite, create_membership, create_project
from tests.support.polling import wait_until


@pytest.mark.usefixtures("removed_customer")
async def test_list_members_returns_active_and_invited_members_of_the_project(
    provider_client: AsyncClient,
    session: AsyncSession,
    provider: User,
    customer: User,
    project: Project,
) -> None:
    await create_invite(session, project, "invited@example.com")
    await create_invite(session, await create_project(session, provider), "other@example.com")

    response = await provider_client.get(f"/projects/{project.id}/members")

    assert [(item["email"], item["status"], item["user"]) for item in response.json()] == [
        (customer.email, "active", {"id": str(customer.id), "displayName": customer.display_name}),
        ("invited@example.com", "invited", None),
    ]


async def test_disabled_member_stays_active(
    provider_client: AsyncClient, membership: Membership
) -> None:
    response = await provider_client.patch(
        f"/members/{membership.id}", json={"notificationsEnabled": False}
    )

    assert (response.json()["status"], response.json()["notificationsEnabled"]) == ("active", False)


async def test_update_member_returns_404_after_removal(
    provider_client: AsyncClient, membership: Membership
) -> None:
    await provider_client.delete(f"/members/{membership.id}")

    response = await provider_client.patch(
        f"/members/{membership.id}", json={"notificationsEnabled": True}
    )

    assert_error(response, 404, "not_found")


async def test_remove_member_ends_access(
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    membership: Membership,
    project: Project,
) -> None:
    await provider_client.delete(f"/members/{membership.id}")

    assert_error(await customer_client.get(f"/projects/{project.id}"), 403, "membership_removed")


async def test_remove_member_is_idempotent(
    provider_client: AsyncClient, membership: Membership
) -> None:
    await provider_client.delete(f"/members/{membership.id}")

    response = await provider_client.delete(f"/members/{membership.id}")

    assert response.status_code == 204


async def test_remove_member_refuses_write_that_waits_for_the_project_lock(
    customer_client: AsyncClient,
    session: AsyncSession,
    provider: User,
    membership: Membership,
    job: Job,
) -> None:
    await remove_member(session, provider, membership.id)
    write = asyncio.create_task(customer_client.put(f"/jobs/{job.id}/like"))
    await wait_until(lambda: is_blocking_another_transaction(session))

    await session.commit()

    assert_error(await write, 403, "membership_removed")


async def test_restored_member_keeps_only_notifications_of_other_projects(
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    session: AsyncSession,
    provider: User,
    customer: User,
    membership: Membership,
    project: Project,
) -> None:
    other_project = await create_project(session, provider)
    await create_membership(session, other_project, customer)
    await publish_job(provider_client, project)
    await publish_job(provider_client, other_project)
    await provider_client.delete(f"/members/{membership.id}")
    await post_invite(provider_client, project, customer.email)

    response = await customer_client.get("/notifications")

    assert [item["projectId"] for item in response.json()["items"]] == [str(other_project.id)]


async def test_leave_project_removes_membership(
    customer_client: AsyncClient, session: AsyncSession, membership: Membership, project: Project
) -> None:
    await customer_client.post(f"/projects/{project.id}/leave")

    await session.refresh(membership)
    assert membership.status is MembershipStatus.REMOVED
