from uuid import UUID

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.language import Language
from app.models.attachment import Attachment
from app.models.notification import NotificationKind
from app.models.project import Project
from tests.notifications.events import (
    COMMENT_BODY,
    REASON,
    ProjectEvents,
    list_notifications,
    post_json,
)
from tests.notifications.expected_titles import ENGLISH_TITLE_BY_KIND, ITALIAN_TITLE_BY_KIND


async def find_notification(events: ProjectEvents, kind: NotificationKind) -> dict:
    """Return the only notification of `kind`, whether the provider or the customer has it."""
    items = [
        *await list_notifications(events.provider_client),
        *await list_notifications(events.customer_client),
    ]
    [notification] = [item for item in items if item["kind"] == kind]
    return notification


async def set_language(events: ProjectEvents, language: Language) -> None:
    await events.provider_client.patch("/me", json={"language": language})
    await events.customer_client.patch("/me", json={"language": language})


@pytest.mark.parametrize("kind", NotificationKind)
async def test_title_in_english(events: ProjectEvents, kind: NotificationKind) -> None:
    await events.trigger_kind(kind)

    assert (await find_notification(events, kind))["title"] == ENGLISH_TITLE_BY_KIND[kind]


@pytest.mark.parametrize("kind", NotificationKind)
async def test_title_follows_later_change_to_italian(
    events: ProjectEvents, kind: NotificationKind
) -> None:
    await events.trigger_kind(kind)

    await set_language(events, "it")

    assert (await find_notification(events, kind))["title"] == ITALIAN_TITLE_BY_KIND[kind]


async def test_title_ignores_language_of_actor(
    events: ProjectEvents, provider_client: AsyncClient
) -> None:
    await provider_client.patch("/me", json={"language": "it"})

    await events.create_job()

    notification = await find_notification(events, NotificationKind.JOB_CREATED)
    assert notification["title"] == "New job: Hallway dimmer"


@pytest.mark.parametrize(
    ("language", "kind", "expected_title"),
    [
        ("en", NotificationKind.BILLING_REQUESTED, "Invoicing request: 1 job"),
        ("it", NotificationKind.BILLING_REQUESTED, "Richiesta di fatturazione: 1 lavoro"),
        ("en", NotificationKind.BILLING_ACCEPTED, "Giulia Rossi approved 1 of 1 job"),
        ("it", NotificationKind.BILLING_ACCEPTED, "Giulia Rossi ha approvato 1 lavoro su 1"),
    ],
)
async def test_title_is_singular_for_one_job(
    events: ProjectEvents, language: Language, kind: NotificationKind, expected_title: str
) -> None:
    await set_language(events, language)

    await events.accept_request(job_count=1)

    assert (await find_notification(events, kind))["title"] == expected_title


async def test_title_names_a_video(session: AsyncSession, events: ProjectEvents) -> None:
    uploaded = await events.add_photo()
    attachment = await session.get_one(Attachment, UUID(uploaded["id"]))
    attachment.mime = "video/mp4"
    await session.commit()

    notification = await find_notification(events, NotificationKind.ATTACHMENT_ADDED)

    assert notification["title"] == "Giulia Rossi added a video to Hallway dimmer"


async def test_title_keeps_braces_of_job_title(events: ProjectEvents) -> None:
    await events.create_job(title="Panel {name} 100%")

    notification = await find_notification(events, NotificationKind.JOB_CREATED)
    assert notification["title"] == "New job: Panel {name} 100%"


async def test_title_hides_name_of_deleted_account(
    events: ProjectEvents, provider_client: AsyncClient, customer_client: AsyncClient
) -> None:
    await events.accept_job()

    await customer_client.delete("/me")

    [notification] = await list_notifications(provider_client)
    assert notification["title"] == "Deleted user accepted Hallway dimmer"


@pytest.mark.parametrize(
    ("kind", "expected_body"),
    [
        (NotificationKind.COMMENT_ADDED, COMMENT_BODY),
        (NotificationKind.JOB_REJECTED, REASON),
        (NotificationKind.BILLING_MODIFIED, REASON),
        (NotificationKind.BILLING_REJECTED, REASON),
    ],
)
async def test_body_is_comment_or_reason(
    events: ProjectEvents, kind: NotificationKind, expected_body: str
) -> None:
    await events.trigger_kind(kind)

    notification = await find_notification(events, kind)
    assert (notification["body"], notification["quote"]) == (expected_body, expected_body)


async def test_body_is_project_name_without_comment_or_reason(
    events: ProjectEvents, project: Project
) -> None:
    await events.create_job()

    notification = await find_notification(events, NotificationKind.JOB_CREATED)
    assert (notification["body"], notification["quote"]) == (project.name, None)


async def test_rejection_keeps_reason_after_edit_resets_acceptance(events: ProjectEvents) -> None:
    await events.edit_rejected_job()

    assert (await find_notification(events, NotificationKind.JOB_REJECTED))["body"] == REASON


async def test_request_does_not_take_reason_of_its_answer(
    events: ProjectEvents, project: Project
) -> None:
    await events.reduce_request()

    notification = await find_notification(events, NotificationKind.BILLING_REQUESTED)
    assert notification["body"] == project.name


async def test_body_is_the_reason_of_an_acceptance(events: ProjectEvents) -> None:
    job = await events.create_job()

    await post_json(events.customer_client, f"/jobs/{job['id']}/accept", version=1, reason=REASON)

    assert (await find_notification(events, NotificationKind.JOB_ACCEPTED))["body"] == REASON


async def test_title_says_that_planned_day_was_removed(
    events: ProjectEvents, customer_client: AsyncClient
) -> None:
    job = await events.plan_job()

    await events.edit_job(job, plannedDate=None)

    newest, previous, _ = await list_notifications(customer_client)
    assert newest["title"] == "Planned day removed: Hallway dimmer"
    assert previous["title"] == "Planned for 9 March 2027: Hallway dimmer"


async def test_title_of_job_published_as_done_drops_completion_after_reopening(
    events: ProjectEvents, provider_client: AsyncClient
) -> None:
    job = await events.create_job(status="done")

    await post_json(provider_client, f"/jobs/{job['id']}/reopen", version=job["version"])

    notification = await find_notification(events, NotificationKind.JOB_CREATED)
    assert notification["title"] == "New job: Hallway dimmer"
