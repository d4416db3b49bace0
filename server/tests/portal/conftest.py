import pytest
from httpx import AsyncClient

from app.core.config import Settings
from app.links.urls import build_job_url, build_request_url
from app.models.job import Job
from app.models.membership import Membership
from tests.billing.calls import (
    Json,
)
from tests.portal.browser import Page, open_page


@pytest.fixture
async def job_page(
    anonymous_client: AsyncClient, settings: Settings, job: Job, membership: Membership
) -> Page:
    return await open_page(anonymous_client, build_job_url(settings, job.id, membership))


@pytest.fixture
async def request_page(
    anonymous_client: AsyncClient, settings: Settings, pending_request: Json, membership: Membership
) -> Page:
    return await open_page(
        anonymous_client, build_request_url(settings, pending_request["id"], membership)
    )
