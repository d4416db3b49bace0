"""Calls every portal route with each kind of token."""

from dataclasses import dataclass

import pytest
from httpx import AsyncClient, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.links.tokens import create_link_token, create_unsubscribe_token
from app.links.urls import build_invite_path, build_invite_url, build_job_path, build_request_path
from app.models.attachment import Attachment
from app.models.membership import Membership
from app.portal.application import PAGE_ROUTERS
from tests.api.policies import Caller, Clients
from tests.api.scenario import (
    CUSTOMER_ATTACHMENT_ID,
    CUSTOMER_ID,
    CUSTOMER_MEMBERSHIP_ID,
    INVITE_ID,
    PROJECT_ID,
    PROJECT_NAME,
    PROVIDER_ATTACHMENT_ID,
    REQUEST_ID,
    REQUESTED_JOB_ID,
    TODO_JOB_ID,
    build_email_address,
)
from tests.notifications.events import post_json
from tests.notifications.sockets import get_token
from tests.support.assertions import assert_error
from tests.support.clock import advance_clock
from tests.support.database import dump_all_rows

JOB_PATH = build_job_path(TODO_JOB_ID)
REQUEST_PATH = build_request_path(REQUEST_ID)
INVITE_PATH = build_invite_path(CUSTOMER_MEMBERSHIP_ID)
UNSUBSCRIBE_PATH = "/portal/unsubscribe"
JOB_ATTACHMENTS_PATH = f"/portal/attachments/jobs/{TODO_JOB_ID}"
REQUEST_ATTACHMENTS_PATH = f"/portal/attachments/billing-requests/{REQUEST_ID}"
PUBLIC_ROUTE_NAMES = {"show_account_deletion"}


@dataclass(frozen=True)
class PortalCall:
    route_name: str
    # The page whose token authorizes the call.
    page_path: str
    attachment_path: str | None = None
    form: dict[str, str] | None = None

    def __str__(self) -> str:
        return self.route_name

    async def send_request(self, client: AsyncClient, token: str) -> Response:
        method = "GET" if self.form is None else "POST"
        path = self.attachment_path or self.page_path
        return await client.request(method, path, params={"token": token}, data=self.form)


PROJECT_CALLS = [
    PortalCall("show_job", JOB_PATH),
    PortalCall("submit_job_form", JOB_PATH, form={"action": "accept", "version": "1"}),
    PortalCall(
        "download_job_attachment",
        JOB_PATH,
        f"{JOB_ATTACHMENTS_PATH}/{PROVIDER_ATTACHMENT_ID}/content",
    ),
    PortalCall("show_request", REQUEST_PATH),
    PortalCall("submit_request_form", REQUEST_PATH, form={"action": "confirm", "answer": "reject"}),
    PortalCall(
        "download_request_attachment",
        REQUEST_PATH,
        f"{REQUEST_ATTACHMENTS_PATH}/{CUSTOMER_ATTACHMENT_ID}/content",
    ),
    PortalCall("show_invite", INVITE_PATH),
    PortalCall("submit_invite_form", INVITE_PATH, form={"action": "join"}),
]
CALLS = [
    *PROJECT_CALLS,
    PortalCall("show_subscription", UNSUBSCRIBE_PATH),
    PortalCall("submit_subscription_form", UNSUBSCRIBE_PATH, form={"action": "unsubscribe"}),
]
Tokens = dict[str, str]


@pytest.fixture
def browser_client(clients: Clients) -> AsyncClient:
    return clients[Caller.ANONYMOUS]


@pytest.fixture
async def tokens(
    session: AsyncSession,
    settings: Settings,
    clients: Clients,  # noqa: ARG001 (this fixture stores the scenario)
) -> Tokens:
    """Give the requested job a photo, and return the customer's tokens by page path."""
    attachment = await session.get_one(Attachment, CUSTOMER_ATTACHMENT_ID)
    attachment.job_id = REQUESTED_JOB_ID
    await session.commit()
    membership = await session.get_one(Membership, CUSTOMER_MEMBERSHIP_ID)
    paths = (JOB_PATH, REQUEST_PATH, INVITE_PATH, build_job_path(REQUESTED_JOB_ID))
    link_tokens = {path: create_link_token(settings, membership, path) for path in paths}
    return link_tokens | {UNSUBSCRIBE_PATH: create_unsubscribe_token(settings, CUSTOMER_ID)}


async def collect_project_statuses(client: AsyncClient, tokens: Tokens) -> set[int]:
    return {
        (await call.send_request(client, tokens[call.page_path])).status_code
        for call in PROJECT_CALLS
    }


def test_every_portal_route_has_a_call() -> None:
    route_names = {route.name for router in PAGE_ROUTERS for route in router.routes}

    assert route_names == {call.route_name for call in CALLS} | PUBLIC_ROUTE_NAMES


@pytest.mark.parametrize("call", CALLS, ids=str)
async def test_own_token_gets_response_that_is_not_cached_referred_or_framed(
    browser_client: AsyncClient, tokens: Tokens, call: PortalCall
) -> None:
    response = await call.send_request(browser_client, tokens[call.page_path])

    assert response.status_code in (200, 303)
    assert response.headers["Cache-Control"] == "no-store"
    assert response.headers["Referrer-Policy"] == "no-referrer"
    assert "frame-ancestors 'none'" in response.headers["Content-Security-Policy"]


@pytest.mark.parametrize("call", CALLS, ids=str)
async def test_other_tokens_are_refused_without_side_effects(
    session: AsyncSession, clients: Clients, tokens: Tokens, call: PortalCall
) -> None:
    signed_in_client = clients[Caller.CUSTOMER]
    altered_token = tokens.pop(call.page_path)[:-8] + "A" * 8
    invalid_tokens = ["", "è", altered_token, get_token(signed_in_client), *tokens.values()]
    original_rows = await dump_all_rows(session)

    responses = [await call.send_request(signed_in_client, token) for token in invalid_tokens]

    assert {response.status_code for response in responses} == {403}
    assert not any(PROJECT_NAME in response.text for response in responses)
    assert await dump_all_rows(session) == original_rows


async def test_get_changes_nothing(
    session: AsyncSession, browser_client: AsyncClient, settings: Settings, tokens: Tokens
) -> None:
    open_invite_url = build_invite_url(settings, await session.get_one(Membership, INVITE_ID))
    original_rows = await dump_all_rows(session)

    (await browser_client.get(open_invite_url)).raise_for_status()
    for path, token in tokens.items():
        (await browser_client.get(path, params={"token": token})).raise_for_status()

    assert await dump_all_rows(session) == original_rows


@pytest.mark.parametrize(
    ("page_path", "attachment_path"),
    [
        (JOB_PATH, f"{JOB_ATTACHMENTS_PATH}/{CUSTOMER_ATTACHMENT_ID}/content"),
        (REQUEST_PATH, f"{REQUEST_ATTACHMENTS_PATH}/{PROVIDER_ATTACHMENT_ID}/content"),
    ],
    ids=["job", "request"],
)
async def test_token_does_not_cover_photo_of_another_job(
    browser_client: AsyncClient, tokens: Tokens, page_path: str, attachment_path: str
) -> None:
    response = await browser_client.get(attachment_path, params={"token": tokens[page_path]})

    assert response.status_code == 404


async def test_link_token_is_no_session_token(browser_client: AsyncClient, tokens: Tokens) -> None:
    for token in tokens.values():
        response = await browser_client.get("/me", headers={"Authorization": f"Bearer {token}"})

        assert_error(response, 401, "unauthenticated")


@pytest.mark.parametrize(("age_days", "expected_statuses"), [(29.9, {200, 303}), (30.1, {403})])
async def test_links_last_30_days(
    browser_client: AsyncClient, tokens: Tokens, age_days: float, expected_statuses: set[int]
) -> None:
    with advance_clock(days=age_days):
        assert await collect_project_statuses(browser_client, tokens) == expected_statuses


@pytest.mark.parametrize(
    ("caller", "path"),
    [
        (Caller.PROVIDER, f"/members/{CUSTOMER_MEMBERSHIP_ID}"),
        (Caller.CUSTOMER, "/me"),
        (Caller.PROVIDER, "/me"),
    ],
    ids=["membership", "customer_account", "provider_account"],
)
async def test_deletion_ends_links(
    clients: Clients, browser_client: AsyncClient, tokens: Tokens, caller: Caller, path: str
) -> None:
    await clients[caller].delete(path)

    assert await collect_project_statuses(browser_client, tokens) == {403}


async def test_new_invite_does_not_revive_links(
    clients: Clients, browser_client: AsyncClient, tokens: Tokens
) -> None:
    provider_client = clients[Caller.PROVIDER]
    await provider_client.delete(f"/members/{CUSTOMER_MEMBERSHIP_ID}")

    email = build_email_address(Caller.CUSTOMER)
    await post_json(provider_client, f"/projects/{PROJECT_ID}/members", email=email)

    assert await collect_project_statuses(browser_client, tokens) == {403}
