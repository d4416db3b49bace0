import asyncio
from unittest.mock import ANY
from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.project import Project
from app.models.user import User
from tests.jobs.factories import create_job
from tests.support.assertions import assert_error
from tests.support.database import count_rows
from tests.support.factories import create_invite, create_project


async def test_create_project_returns_empty_project_with_provider_role(
    provider_client: AsyncClient, provider: User
) -> None:
    body = {"id": str(uuid4()), "name": " Office rewiring ", "customerCompany": "Studio Rossi"}

    response = await provider_client.post("/projects", json=body)

    assert response.status_code == 201
    assert response.json() == {
        "id": body["id"],
        "name": "Office rewiring",
        "customerCompany": "Studio Rossi",
        "archived": False,
        "createdAt": ANY,
        "owner": {"id": str(provider.id), "displayName": provider.display_name},
        "role": "provider",
        "ownerPhoneNumber": None,
        "vatRate": None,
        "canApprove": False,
        "hasApprover": False,
        "memberCount": 0,
        "invoiceCount": 0,
        "jobCount": 0,
        "doneCount": 0,
        "uninvoicedCount": 0,
        "uninvoicedAmount": "0.00",
        "pendingJobCount": 0,
        "pendingRequestCount": 0,
        "approvedRequestCount": 0,
    }


async def test_create_project_returns_stored_project_on_retry(
    provider_client: AsyncClient, project: Project
) -> None:
    response = await provider_client.post(
        "/projects", json={"id": str(project.id), "name": "Other"}
    )

    assert response.status_code == 201
    assert response.json()["name"] == project.name


async def test_create_project_stores_one_row_for_concurrent_retries(
    provider_client: AsyncClient, session: AsyncSession
) -> None:
    body = {"id": str(uuid4()), "name": "Office rewiring"}

    responses = await asyncio.gather(
        *(provider_client.post("/projects", json=body) for _ in range(4))
    )

    assert [response.status_code for response in responses] == [201] * 4
    assert await count_rows(session, Project) == 1


async def test_create_project_returns_409_for_id_of_another_provider(
    customer_client: AsyncClient, project: Project
) -> None:
    response = await customer_client.post("/projects", json={"id": str(project.id), "name": "Mine"})

    assert_error(response, 409, "id_conflict")


async def test_create_project_counts_name_length_in_code_points(
    provider_client: AsyncClient,
) -> None:
    name = "🔌" * 80

    response = await provider_client.post(
        "/projects", json={"id": str(uuid4()), "name": f" {name} "}
    )

    assert response.json()["name"] == name


async def test_list_projects_returns_both_roles_newest_first(
    customer_client: AsyncClient, session: AsyncSession, customer: User, project: Project
) -> None:
    owned_project = await create_project(session, customer)

    response = await customer_client.get("/projects")

    assert [(item["id"], item["role"]) for item in response.json()] == [
        (str(owned_project.id), "provider"),
        (str(project.id), "customer"),
    ]


async def test_list_projects_includes_archived_project(
    provider_client: AsyncClient, session: AsyncSession, provider: User
) -> None:
    await create_project(session, provider, archived=True)

    response = await provider_client.get("/projects")

    assert [item["archived"] for item in response.json()] == [True]


async def test_list_projects_omits_project_of_removed_customer(
    removed_customer_client: AsyncClient,
) -> None:
    response = await removed_customer_client.get("/projects")

    assert response.json() == []


async def test_list_projects_omits_project_with_inactive_invite(
    non_member_client: AsyncClient, session: AsyncSession, non_member: User, project: Project
) -> None:
    await create_invite(session, project, non_member.email, invite_failed=True)

    response = await non_member_client.get("/projects")

    assert response.json() == []


async def test_update_project_changes_only_sent_fields(
    provider_client: AsyncClient, session: AsyncSession, provider: User
) -> None:
    project = await create_project(session, provider, customer_company="Studio Rossi")

    await provider_client.patch(f"/projects/{project.id}", json={"name": "Warehouse"})

    await session.refresh(project)
    assert (project.name, project.customer_company) == ("Warehouse", "Studio Rossi")


@pytest.mark.parametrize("empty_value", [None, "", "  "])
async def test_update_project_clears_customer_company(
    provider_client: AsyncClient, session: AsyncSession, provider: User, empty_value: str | None
) -> None:
    project = await create_project(session, provider, customer_company="Studio Rossi")

    response = await provider_client.patch(
        f"/projects/{project.id}", json={"customerCompany": empty_value}
    )

    assert response.json()["customerCompany"] is None


@pytest.mark.parametrize("archived", [True, False])
async def test_update_project_archives_and_restores(
    provider_client: AsyncClient, session: AsyncSession, provider: User, archived: bool
) -> None:
    project = await create_project(session, provider, archived=not archived)

    response = await provider_client.patch(f"/projects/{project.id}", json={"archived": archived})

    assert response.json()["archived"] is archived


async def test_list_projects_puts_project_with_newest_job_first(
    session: AsyncSession, provider_client: AsyncClient, provider: User, project: Project
) -> None:
    newer_project = await create_project(session, provider)
    await create_job(session, project)

    response = await provider_client.get("/projects")

    assert [item["id"] for item in response.json()] == [str(project.id), str(newer_project.id)]


@pytest.mark.parametrize(
    ("sent_rate", "expected_rate"),
    [("5.5", "5.50"), ("0", "0.00"), ("100", "100.00"), (None, None)],
)
async def test_update_project_replaces_vat_rate(
    session: AsyncSession,
    provider_client: AsyncClient,
    provider: User,
    sent_rate: str | None,
    expected_rate: str | None,
) -> None:
    project = await create_project(session, provider, vat_rate=22)

    response = await provider_client.patch(f"/projects/{project.id}", json={"vatRate": sent_rate})

    assert response.json()["vatRate"] == expected_rate


async def test_customer_sees_phone_number_of_provider(
    session: AsyncSession, customer_client: AsyncClient, provider: User
) -> None:
    provider.phone_number = "+39 333 1234567"
    await session.commit()

    [project] = (await customer_client.get("/projects")).json()

    assert project["ownerPhoneNumber"] == "+39 333 1234567"
