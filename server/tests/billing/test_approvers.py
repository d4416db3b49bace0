"""Asking needs a customer or invitee who can approve, and a request says whether it has one."""

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from app.models.membership import Membership
from app.models.project import Project
from tests.billing.calls import Json, edit_membership, fetch_request, post_request
from tests.support.assertions import assert_error
from tests.support.factories import create_invite


@pytest.mark.usefixtures("removed_customer")
async def test_request_returns_409_without_customer_or_invitee(
    provider_client: AsyncClient, project: Project, done_jobs: list[Job]
) -> None:
    response = await post_request(provider_client, project, done_jobs)

    assert_error(response, 409, "no_active_member")


async def test_request_returns_409_when_no_membership_can_approve(
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    membership: Membership,
    done_jobs: list[Job],
) -> None:
    await edit_membership(provider_client, membership, canApprove=False)
    await create_invite(session, project, "intern@example.com", can_approve=False)

    response = await post_request(provider_client, project, done_jobs)

    assert_error(response, 409, "no_active_member")


async def test_request_can_be_sent_while_customer_is_only_invited(
    session: AsyncSession, provider_client: AsyncClient, project: Project, done_jobs: list[Job]
) -> None:
    await create_invite(session, project, "invited@example.com")

    response = await post_request(provider_client, project, done_jobs)

    assert (response.status_code, response.json()["approverStatus"]) == (201, "invited")


async def test_approver_status_is_active_with_customer_and_invitee(
    session: AsyncSession, provider_client: AsyncClient, project: Project, pending_request: Json
) -> None:
    await create_invite(session, project, "invited@example.com")

    assert (await fetch_request(provider_client, pending_request))["approverStatus"] == "active"


async def test_approver_status_is_none_after_customer_is_removed(
    provider_client: AsyncClient, membership: Membership, pending_request: Json
) -> None:
    await provider_client.delete(f"/members/{membership.id}")

    assert (await fetch_request(provider_client, pending_request))["approverStatus"] == "none"


@pytest.mark.usefixtures("second_customer_client")
async def test_customer_without_can_approve_still_reads_request(
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    membership: Membership,
    pending_request: Json,
) -> None:
    await edit_membership(provider_client, membership, canApprove=False)

    request = await fetch_request(customer_client, pending_request)
    assert (request["canApprove"], request["approverStatus"]) == (False, "active")
