"""The writes to a job. Each one also raises like `lock_project`.

A repeat of the call that made a job's current version returns the job and changes nothing.
"""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.errors import ApiError, ErrorCode
from app.core.idempotency import compute_write_hash, insert_once
from app.events.publishing import publish_change, publish_event
from app.jobs import rules
from app.jobs.access import lock_job
from app.jobs.attachments import list_job_attachment_ids
from app.jobs.edits import apply_edit, is_new_answer_needed
from app.jobs.history import record_job_events
from app.jobs.pricing import build_price_items, resolve_amount
from app.jobs.queries import build_new_job_read, get_job
from app.jobs.schemas import JobAnswer, JobChange, JobCompletion, JobCreate, JobRead, JobUpdate
from app.models.job import Answer, AnswerChannel, Job, JobAcceptance, JobEventKind, JobStatus
from app.models.notification import NotificationKind
from app.models.project import Role
from app.models.user import User
from app.projects.access import lock_project
from app.storage.deletion import commit_and_delete_files
from app.storage.file_storage import FileStorage

_EVENT_KIND_BY_ANSWER = {
    JobAcceptance.ACCEPTED: JobEventKind.ACCEPTED,
    JobAcceptance.REJECTED: JobEventKind.REJECTED,
}
_NOTIFICATION_KIND_BY_ANSWER = {
    JobAcceptance.ACCEPTED: NotificationKind.JOB_ACCEPTED,
    JobAcceptance.REJECTED: NotificationKind.JOB_REJECTED,
}


async def create_job(
    session: AsyncSession, user: User, project_id: UUID, body: JobCreate
) -> JobRead:
    """Publish a job, or return it on a retry.

    Raises `id_conflict`, `project_archived`, and like `resolve_amount`.
    """
    project = (await lock_project(session, user, project_id, Role.PROVIDER)).project
    now = get_current_time()
    price_items = build_price_items(body.price_items)
    job = Job(
        id=body.id,
        project_id=project_id,
        title=body.title,
        description=body.description or "",
        priority=body.priority,
        amount=resolve_amount(price_items, body.amount),
        price_items=price_items,
        is_billable=body.is_billable,
        planned_date=body.planned_date,
        status=body.status,
        done_at=now if body.status is JobStatus.DONE else None,
        created_at=now,
        updated_at=now,
    )
    if not await insert_once(session, job, is_retry=lambda row: row.project_id == project_id):
        return await get_job(session, user, body.id)
    # A retry succeeds after archiving too, so this check comes second and rolls the insert back.
    if project.archived:
        raise ApiError(ErrorCode.PROJECT_ARCHIVED, f"project_id={project_id} is archived")

    [event_id] = await record_job_events(
        session, [job], user, JobEventKind.CREATED, vat_rate=project.vat_rate
    )
    if job.status is JobStatus.DONE:
        # With this event, the "New job" notification says that the job is completed.
        [event_id] = await record_job_events(session, [job], user, JobEventKind.DONE)
    await _publish_job_event(session, job, user, NotificationKind.JOB_CREATED, event_id)
    return build_new_job_read(job, project, user)


async def update_job(session: AsyncSession, user: User, job_id: UUID, body: JobUpdate) -> JobRead:
    """Edit a job, unless no value differs.

    Raises `version_conflict`, `job_locked`, and like `apply_edit`.
    """
    access = await lock_job(session, user, job_id, Role.PROVIDER)
    job = access.job
    write_hash = compute_write_hash(JobEventKind.EDITED, user.id, body)
    if job.last_write_hash == write_hash:
        return await get_job(session, user, job_id)
    rules.check_version(job, body.version)
    rules.check_unlocked(job)

    changed_fields = apply_edit(job, body)
    if not changed_fields:
        return await get_job(session, user, job_id)
    needs_new_answer = is_new_answer_needed(job, changed_fields)
    if needs_new_answer:
        job.acceptance = JobAcceptance.PENDING
        job.reject_reason = None
    job.increment_version(write_hash)

    [event_id] = await record_job_events(
        session, [job], user, JobEventKind.EDITED, vat_rate=access.project.vat_rate
    )
    if needs_new_answer:
        await _publish_job_event(session, job, user, NotificationKind.JOB_UPDATED, event_id)
    elif "planned_date" in changed_fields:
        await _publish_job_event(session, job, user, NotificationKind.JOB_PLANNED, event_id)
    else:
        await publish_change(session, job.project_id, job_id=job_id)
    return await get_job(session, user, job_id)


async def delete_job(session: AsyncSession, storage: FileStorage, user: User, job_id: UUID) -> None:
    """Delete a job with its history, comments, likes and files. Raises `job_locked`."""
    job = (await lock_job(session, user, job_id, Role.PROVIDER)).job
    rules.check_unlocked(job)

    attachment_ids = await list_job_attachment_ids(session, job_id)
    await session.delete(job)
    await publish_change(session, job.project_id, job_id=job_id)
    await commit_and_delete_files(session, storage, attachment_ids)


async def complete_job(
    session: AsyncSession, user: User, job_id: UUID, body: JobCompletion
) -> JobRead:
    """Raises `version_conflict`, `invalid_state` if done, and 422 for a future `doneAt`."""
    job = (await lock_job(session, user, job_id, Role.PROVIDER)).job
    write_hash = compute_write_hash(JobEventKind.DONE, user.id, body)
    is_already_done = body.version is None and job.status is JobStatus.DONE
    if job.last_write_hash == write_hash or is_already_done:
        return await get_job(session, user, job_id)
    if body.version is not None:
        rules.check_version(job, body.version)
        rules.check_done_at(body.done_at)
    rules.check_status(job, JobStatus.TODO)

    now = get_current_time()
    job.done_at = min(body.done_at or now, now)
    job.status = JobStatus.DONE
    job.increment_version(write_hash)

    [event_id] = await record_job_events(session, [job], user, JobEventKind.DONE)
    await _publish_job_event(session, job, user, NotificationKind.JOB_COMPLETED, event_id)
    return await get_job(session, user, job_id)


async def reopen_job(session: AsyncSession, user: User, job_id: UUID, body: JobChange) -> JobRead:
    """Raises `version_conflict`, `invalid_state` if not done, and `job_locked`."""
    job = (await lock_job(session, user, job_id, Role.PROVIDER)).job
    write_hash = compute_write_hash(JobEventKind.REOPENED, user.id, body)
    if job.last_write_hash == write_hash:
        return await get_job(session, user, job_id)
    rules.check_version(job, body.version)
    rules.check_status(job, JobStatus.DONE)
    rules.check_unlocked(job)

    job.done_at = None
    job.status = JobStatus.TODO
    job.increment_version(write_hash)

    await record_job_events(session, [job], user, JobEventKind.REOPENED)
    await publish_change(session, job.project_id, job_id=job_id)
    return await get_job(session, user, job_id)


async def accept_job(
    session: AsyncSession,
    user: User,
    job_id: UUID,
    body: JobAnswer,
    channel: AnswerChannel = AnswerChannel.APP,
) -> JobRead:
    """Raises `approval_not_allowed`, `version_conflict`, and `invalid_state` if answered."""
    return await _answer_job(session, user, job_id, body, JobAcceptance.ACCEPTED, channel)


async def reject_job(
    session: AsyncSession,
    user: User,
    job_id: UUID,
    body: JobAnswer,
    channel: AnswerChannel = AnswerChannel.APP,
) -> JobRead:
    """Raises like `accept_job`."""
    return await _answer_job(session, user, job_id, body, JobAcceptance.REJECTED, channel)


async def _answer_job(
    session: AsyncSession,
    user: User,
    job_id: UUID,
    body: JobAnswer,
    answer: Answer,
    channel: AnswerChannel,
) -> JobRead:
    access = await lock_job(session, user, job_id, Role.CUSTOMER)
    job = access.job
    write_hash = compute_write_hash(answer, user.id, body)
    if job.last_write_hash == write_hash:
        return await get_job(session, user, job_id)
    access.check_can_approve()
    rules.check_version(job, body.version)
    if "vat_rate" in body.model_fields_set:
        rules.check_vat_rate(access.project, body.vat_rate)
    rules.check_unanswered(job)

    job.record_answer(answer, body.reason)
    job.increment_version(write_hash)

    [event_id] = await record_job_events(
        session,
        [job],
        user,
        _EVENT_KIND_BY_ANSWER[answer],
        reason=body.reason,
        answer_channel=channel,
        vat_rate=access.project.vat_rate,
    )
    await _publish_job_event(session, job, user, _NOTIFICATION_KIND_BY_ANSWER[answer], event_id)
    return await get_job(session, user, job_id)


async def _publish_job_event(
    session: AsyncSession, job: Job, actor: User, kind: NotificationKind, event_id: UUID
) -> None:
    await publish_event(
        session,
        kind,
        project_id=job.project_id,
        actor_id=actor.id,
        job_id=job.id,
        job_event_id=event_id,
        planned_date=job.planned_date if kind is NotificationKind.JOB_PLANNED else None,
    )
