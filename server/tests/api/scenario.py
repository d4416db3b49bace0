"""A project in which every operation has a valid target. The ids are fixed for `CALLS`."""

from collections.abc import Awaitable, Callable
from datetime import date, timedelta
from decimal import Decimal
from io import BytesIO
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.config import Settings
from app.models.attachment import Attachment, AttachmentState
from app.models.billing_request import (
    AnswerSnapshot,
    BillingRequest,
    BillingRequestLine,
    BillingRequestState,
)
from app.models.comment import Comment
from app.models.invoice import Invoice
from app.models.job import AnswerChannel, Job, JobEvent, JobEventKind, JobStatus
from app.models.membership import Membership, MembershipStatus
from app.models.notification import Notification, NotificationKind
from app.models.project import Project
from app.models.sign_in import SessionToken, SignInCode
from app.models.user import User
from app.sign_in.service import hash_code
from app.storage.file_storage import FileStorage
from app.storage.keys import FileVariant, build_file_key, generate_object_key
from tests.api.policies import Caller
from tests.attachments.factories import PHOTO
from tests.support.database import delete_all_rows

PROJECT_ID = UUID(int=1)
INVITE_ID = UUID(int=2)
TODO_JOB_ID = UUID(int=3)
DONE_JOB_ID = UUID(int=4)
REQUESTED_JOB_ID = UUID(int=5)
INVOICED_JOB_ID = UUID(int=6)
REQUEST_ID = UUID(int=7)
INVOICE_ID = UUID(int=8)
CUSTOMER_COMMENT_ID = UUID(int=9)
CUSTOMER_UPLOAD_ID = UUID(int=10)
CUSTOMER_ATTACHMENT_ID = UUID(int=11)
PROVIDER_ATTACHMENT_ID = UUID(int=12)
CUSTOMER_MEMBERSHIP_ID = UUID(int=13)
REMOVED_MEMBERSHIP_ID = UUID(int=14)
OTHER_PROJECT_ID = UUID(int=15)
OTHER_PROJECT_MEMBERSHIP_ID = UUID(int=16)
ANSWERED_REQUEST_ID = UUID(int=17)
APPROVED_JOB_ID = UUID(int=18)
PROVIDER_ID = UUID(int=21)
CUSTOMER_ID = UUID(int=22)
REMOVED_CUSTOMER_ID = UUID(int=23)
NON_MEMBER_ID = UUID(int=24)
UNUSED_ID = UUID(int=100)

USER_ID_BY_CALLER = {
    Caller.PROVIDER: PROVIDER_ID,
    Caller.CUSTOMER: CUSTOMER_ID,
    Caller.REMOVED_CUSTOMER: REMOVED_CUSTOMER_ID,
    Caller.NON_MEMBER: NON_MEMBER_ID,
}

PROJECT_NAME = "Confidential project"
INVOICE_NOTE = "Private invoice note"
SIGN_IN_EMAIL = "new-user@example.com"
SIGN_IN_CODE = "123456"

ScenarioReset = Callable[[], Awaitable[None]]


async def store_scenario(
    engine: AsyncEngine, settings: Settings, file_storage: FileStorage
) -> None:
    """Replace the contents of the database with the scenario."""
    attachments = [
        build_upload(CUSTOMER_UPLOAD_ID, CUSTOMER_ID),
        await store_attachment(file_storage, CUSTOMER_ATTACHMENT_ID, CUSTOMER_ID),
        await store_attachment(file_storage, PROVIDER_ATTACHMENT_ID, PROVIDER_ID),
    ]
    # Each group references only the groups before it.
    row_groups = [
        [build_sign_in_code(settings)],
        [build_user(caller) for caller in USER_ID_BY_CALLER],
        [build_session_token(caller) for caller in USER_ID_BY_CALLER],
        build_projects(),
        build_project_rows(),
        build_jobs(),
        [*build_job_rows(), *attachments],
    ]
    await delete_all_rows(engine)
    async with AsyncSession(engine) as session:
        for rows in row_groups:
            session.add_all(rows)
            await session.flush()
        await session.commit()


def build_projects() -> list[Project]:
    return [
        Project(id=PROJECT_ID, owner_id=PROVIDER_ID, name=PROJECT_NAME),
        Project(id=OTHER_PROJECT_ID, owner_id=PROVIDER_ID, name="Other project"),
    ]


def build_project_rows() -> list[SQLModel]:
    return [
        build_membership(Caller.CUSTOMER, id=CUSTOMER_MEMBERSHIP_ID),
        build_membership(
            Caller.REMOVED_CUSTOMER, id=REMOVED_MEMBERSHIP_ID, status=MembershipStatus.REMOVED
        ),
        # Membership of another project of the same provider must grant nothing in this one.
        build_membership(
            Caller.NON_MEMBER, id=OTHER_PROJECT_MEMBERSHIP_ID, project_id=OTHER_PROJECT_ID
        ),
        Membership(id=INVITE_ID, project_id=PROJECT_ID, email="invited@example.com"),
        BillingRequest(id=REQUEST_ID, project_id=PROJECT_ID),
        BillingRequest(
            id=ANSWERED_REQUEST_ID,
            project_id=PROJECT_ID,
            state=BillingRequestState.MODIFIED,
            answered_at=get_current_time(),
            answered_by_id=CUSTOMER_ID,
            answer_channel=AnswerChannel.APP,
        ),
        Invoice(
            id=INVOICE_ID,
            project_id=PROJECT_ID,
            external_number="2025/041",
            invoice_date=date(2025, 6, 30),
            note=INVOICE_NOTE,
        ),
    ]


def build_jobs() -> list[Job]:
    return [
        Job(id=TODO_JOB_ID, project_id=PROJECT_ID, title="Fuse box"),
        build_done_job(id=DONE_JOB_ID),
        build_done_job(id=REQUESTED_JOB_ID, billing_request_id=REQUEST_ID),
        build_done_job(id=APPROVED_JOB_ID, billing_request_id=ANSWERED_REQUEST_ID),
        build_done_job(id=INVOICED_JOB_ID, invoice_id=INVOICE_ID),
    ]


def build_job_rows() -> list[SQLModel]:
    return [
        build_line(REQUEST_ID, REQUESTED_JOB_ID),
        build_line(ANSWERED_REQUEST_ID, DONE_JOB_ID),
        build_line(ANSWERED_REQUEST_ID, APPROVED_JOB_ID, is_approved=True),
        AnswerSnapshot(
            billing_request_id=ANSWERED_REQUEST_ID,
            provider_name="Provider",
            project_name=PROJECT_NAME,
            customer_company=None,
            answered_by_name="Customer",
            answered_by_email=build_email_address(Caller.CUSTOMER),
        ),
        JobEvent(job_id=TODO_JOB_ID, actor_id=PROVIDER_ID, kind=JobEventKind.CREATED),
        Comment(id=CUSTOMER_COMMENT_ID, job_id=TODO_JOB_ID, author_id=CUSTOMER_ID, body="Thanks"),
        build_notification(PROVIDER_ID),
        build_notification(CUSTOMER_ID),
        build_notification(REMOVED_CUSTOMER_ID),
    ]


def build_email_address(caller: Caller) -> str:
    return f"{caller}@example.com"


def build_user(caller: Caller) -> User:
    return User(
        id=USER_ID_BY_CALLER[caller],
        email=build_email_address(caller),
        display_name=caller.title(),
        language="en",
        is_profile_complete=True,
    )


def build_session_token(caller: Caller) -> SessionToken:
    """The id is fixed, so that a client's token stays valid when the scenario is stored again."""
    user_id = USER_ID_BY_CALLER[caller]
    expires_at = get_current_time() + timedelta(days=365)
    return SessionToken(id=user_id, user_id=user_id, expires_at=expires_at)


def build_membership(caller: Caller, **fields: object) -> Membership:
    defaults = {
        "project_id": PROJECT_ID,
        "user_id": USER_ID_BY_CALLER[caller],
        "email": build_email_address(caller),
        "status": MembershipStatus.ACTIVE,
    }
    return Membership(**defaults | fields)


def build_sign_in_code(settings: Settings) -> SignInCode:
    return SignInCode(
        email=SIGN_IN_EMAIL,
        code_hash=hash_code(settings, SIGN_IN_EMAIL, SIGN_IN_CODE),
        language="en",
        expires_at=get_current_time() + timedelta(minutes=10),
    )


def build_done_job(**fields: object) -> Job:
    return Job(
        project_id=PROJECT_ID,
        title="Sockets",
        amount=Decimal(100),
        status=JobStatus.DONE,
        done_at=get_current_time(),
        **fields,
    )


def build_line(request_id: UUID, job_id: UUID, is_approved: bool = False) -> BillingRequestLine:
    return BillingRequestLine(
        billing_request_id=request_id,
        job_id=job_id,
        is_approved=is_approved,
        title="Sockets",
        amount=Decimal(100),
        done_at=get_current_time(),
    )


def build_notification(recipient_id: UUID) -> Notification:
    return Notification(
        recipient_id=recipient_id,
        kind=NotificationKind.JOB_CREATED,
        project_id=PROJECT_ID,
        job_id=TODO_JOB_ID,
    )


def build_upload(attachment_id: UUID, uploader_id: UUID) -> Attachment:
    return Attachment(
        id=attachment_id,
        job_id=TODO_JOB_ID,
        uploader_id=uploader_id,
        mime="image/jpeg",
        size_bytes=len(PHOTO),
        state=AttachmentState.UPLOADING,
    )


async def store_attachment(
    file_storage: FileStorage, attachment_id: UUID, uploader_id: UUID
) -> Attachment:
    attachment = build_upload(attachment_id, uploader_id)
    attachment.state = AttachmentState.READY
    attachment.object_key = generate_object_key(attachment_id)
    for variant in FileVariant:
        await file_storage.save_file(build_file_key(attachment.object_key, variant), BytesIO(PHOTO))
    return attachment
