"""A project in which every operation has a valid target. The ids are fixed for `CALLS`."""

from datetime import date, timedelta
from decimal import Decimal
from io import BytesIO
from uuid import UUID

from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.config import Settings
from app.models.attachment import Attachment, AttachmentState
from app.models.billing_request import BillingRequest, BillingRequestLine
from app.models.comment import Comment
from app.models.invoice import Invoice
from app.models.job import Job, JobEvent, JobEventKind, JobStatus
from app.models.membership import Membership
from app.models.notification import Notification, NotificationKind
from app.models.sign_in import SignInCode
from app.models.user import User
from app.sign_in.service import hash_code
from app.storage.file_storage import FileStorage
from app.storage.keys import FileVariant, build_file_key, generate_object_key
from tests.attachments.factories import PHOTO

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
UNUSED_ID = UUID(int=100)

PROJECT_NAME = "Confidential project"
INVOICE_NOTE = "Private invoice note"
SIGN_IN_EMAIL = "new-user@example.com"
SIGN_IN_CODE = "123456"


async def populate_project(
    session: AsyncSession,
    file_storage: FileStorage,
    provider: User,
    customer: User,
    removed_customer: User,
) -> None:
    project_rows = [
        Membership(id=INVITE_ID, project_id=PROJECT_ID, email="invited@example.com"),
        BillingRequest(id=REQUEST_ID, project_id=PROJECT_ID),
        Invoice(
            id=INVOICE_ID,
            project_id=PROJECT_ID,
            external_number="2025/041",
            invoice_date=date(2025, 6, 30),
            note=INVOICE_NOTE,
        ),
    ]
    jobs = [
        Job(id=TODO_JOB_ID, project_id=PROJECT_ID, title="Fuse box"),
        build_done_job(id=DONE_JOB_ID),
        build_done_job(id=REQUESTED_JOB_ID, billing_request_id=REQUEST_ID),
        build_done_job(id=INVOICED_JOB_ID, invoice_id=INVOICE_ID),
    ]
    job_rows: list[SQLModel] = [
        BillingRequestLine(
            billing_request_id=REQUEST_ID,
            job_id=REQUESTED_JOB_ID,
            title="Sockets",
            amount=Decimal(100),
            done_at=get_current_time(),
        ),
        JobEvent(job_id=TODO_JOB_ID, actor_id=provider.id, kind=JobEventKind.CREATED),
        Comment(id=CUSTOMER_COMMENT_ID, job_id=TODO_JOB_ID, author_id=customer.id, body="Thanks"),
        build_notification(provider),
        build_notification(customer),
        build_notification(removed_customer),
        build_upload(CUSTOMER_UPLOAD_ID, customer),
        await store_attachment(file_storage, CUSTOMER_ATTACHMENT_ID, customer),
        await store_attachment(file_storage, PROVIDER_ATTACHMENT_ID, provider),
    ]
    for rows in (project_rows, jobs, job_rows):
        session.add_all(rows)
        await session.flush()
    await session.commit()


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


def build_notification(recipient: User) -> Notification:
    return Notification(
        recipient_id=recipient.id,
        kind=NotificationKind.JOB_CREATED,
        project_id=PROJECT_ID,
        job_id=TODO_JOB_ID,
    )


def build_upload(attachment_id: UUID, uploader: User) -> Attachment:
    return Attachment(
        id=attachment_id,
        job_id=TODO_JOB_ID,
        uploader_id=uploader.id,
        mime="image/jpeg",
        size_bytes=len(PHOTO),
        state=AttachmentState.UPLOADING,
    )


async def store_attachment(
    file_storage: FileStorage, attachment_id: UUID, uploader: User
) -> Attachment:
    attachment = build_upload(attachment_id, uploader)
    attachment.state = AttachmentState.READY
    attachment.object_key = generate_object_key(attachment_id)
    for variant in FileVariant:
        await file_storage.save_file(build_file_key(attachment.object_key, variant), BytesIO(PHOTO))
    return attachment
