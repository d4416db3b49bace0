from decimal import Decimal
from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.jobs.billing_status import BillingStatus
from app.models.attachment import AttachmentState
from app.models.billing_request import BillingRequest, BillingRequestState
from app.models.job import Job
from app.models.job_like import JobLike
from app.models.project import Project
from app.models.user import User
from tests.attachments.factories import create_attachment
from tests.comments.factories import create_comment
from tests.jobs.factories import (
    create_done_job,
    create_job,
    create_job_with_billing_status,
)
from tests.jobs.inspection import get_job
from tests.support.factories import save_row


async def test_customer_sees_provider_and_own_role(
    session: AsyncSession, customer_client: AsyncClient, project: Project, provider: User
) -> None:
    job = await create_job(session, project)

    resource = await get_job(customer_client, job)

    assert resource["projectName"] == project.name
    assert resource["owner"] == {"id": str(provider.id), "displayName": provider.display_name}
    assert resource["role"] == "customer"


@pytest.mark.parametrize("billing_status", list(BillingStatus))
async def test_billing_status_derives_from_status_request_and_invoice(
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    billing_status: BillingStatus,
) -> None:
    job = await create_job_with_billing_status(session, project, billing_status)

    assert (await get_job(provider_client, job))["billingStatus"] == billing_status


async def test_job_held_by_modified_request_is_approved(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    request = BillingRequest(id=uuid4(), project_id=project.id, state=BillingRequestState.MODIFIED)
    await save_row(session, request)
    job = await create_done_job(session, project, billing_request_id=request.id)

    assert (await get_job(provider_client, job))["billingStatus"] == "approved"


async def test_invoiced_job_has_invoice_number(
    session: AsyncSession, customer_client: AsyncClient, project: Project
) -> None:
    job = await create_job_with_billing_status(session, project, BillingStatus.INVOICED)

    assert (await get_job(customer_client, job))["invoiceNumber"] == "2025/041"


async def test_own_like_is_counted_and_marked(
    session: AsyncSession, customer_client: AsyncClient, project: Project, customer: User
) -> None:
    job = await create_job(session, project)
    await save_row(session, JobLike(job_id=job.id, user_id=customer.id))

    resource = await get_job(customer_client, job)

    assert (resource["likeCount"], resource["likedByMe"]) == (1, True)


async def test_like_of_another_user_is_only_counted(
    session: AsyncSession, provider_client: AsyncClient, project: Project, customer: User
) -> None:
    job = await create_job(session, project)
    await save_row(session, JobLike(job_id=job.id, user_id=customer.id))

    resource = await get_job(provider_client, job)

    assert (resource["likeCount"], resource["likedByMe"]) == (1, False)


async def test_comment_count_excludes_deleted_comments(
    session: AsyncSession, provider_client: AsyncClient, project: Project, provider: User
) -> None:
    job = await create_job(session, project)
    await create_comment(session, job, provider)
    await create_comment(session, job, provider, body="", deleted_at=get_current_time())

    assert (await get_job(provider_client, job))["commentCount"] == 1


async def test_job_lists_only_ready_attachments(
    session: AsyncSession, provider_client: AsyncClient, project: Project, provider: User
) -> None:
    job = await create_job(session, project)
    ready_attachment = await create_attachment(session, job, provider)
    await create_attachment(session, job, provider, state=AttachmentState.UPLOADING)

    attachments = (await get_job(provider_client, job))["attachments"]

    assert [attachment["id"] for attachment in attachments] == [str(ready_attachment.id)]


async def test_job_has_the_phone_number_and_vat_rate_of_its_project(
    session: AsyncSession, customer_client: AsyncClient, provider: User, project: Project, job: Job
) -> None:
    provider.phone_number = "+39 333 1234567"
    project.vat_rate = Decimal(22)
    await session.commit()

    resource = await get_job(customer_client, job)

    assert (resource["ownerPhoneNumber"], resource["vatRate"]) == ("+39 333 1234567", "22.00")


async def test_attachment_names_its_uploader(
    session: AsyncSession, provider_client: AsyncClient, customer: User, job: Job
) -> None:
    await create_attachment(session, job, customer)

    [attachment] = (await get_job(provider_client, job))["attachments"]

    assert attachment["uploader"] == {"id": str(customer.id), "displayName": customer.display_name}


async def test_attachment_of_deleted_account_is_hidden_before_its_purge(
    session: AsyncSession,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    customer: User,
    job: Job,
) -> None:
    await create_attachment(session, job, customer)

    await customer_client.delete("/me")

    assert (await get_job(provider_client, job))["attachments"] == []
