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
from app.jobs.history import record_job_events
from app.jobs.queries import build_new_job_read, read_job
from app.jobs.schemas import JobAnswer, JobChange, JobCompletion, JobCreate, JobRead, JobUpdate
from app.models.job import Job, JobAcceptance, JobEventKind, JobStatus
from app.models.notification import NotificationKind
from app.models.project import Role
from app.models.user import User
from app.projects.access import lock_project
from app.storage.deletion import commit_and_delete_files
from app.storage.file_storage import FileStorage

NOTIFICATION_KIND_BY_EVENT_KIND = {
    JobEventKind.CREATED: NotificationKind.JOB_CREATED,
    JobEventKind.EDITED: NotificationKind.JOB_UPDATED,
    JobEventKind.DONE: NotificationKind.JOB_COMPLETED,
    JobEventKind.ACCEPTED: NotificationKind.JOB_ACCEPTED,
    JobEventKind.REJECTED: NotificationKind.JOB_REJECTED,
}


async def create_job(
    session: AsyncSession, user: User, project_id: UUID, body: JobCreate
) -> JobRead:
    """Publish a job, or return it on a retry. Raises `id_conflict` and `project_archived`."""
    project = (await lock_project(session, user, project_id, Role.PROVIDER)).project
    now = get_current_time()
    job = Job(
        id=body.id,
        project_id=project_id,
        title=body.title,
        description=body.description or "",
        priority=body.priority,
        amount=body.amount,
        status=body.status,
        done_at=now if body.status is JobStatus.DONE else None,
        created_at=now,
        updated_at=now,
    )
    if not await insert_once(session, job, is_retry=lambda row: row.project_id == project_id):
        return await read_job(session, user, body.id)
    # A retry succeeds after archiving too, so this check comes second and rolls the insert back.
    if project.archived:
        raise ApiError(ErrorCode.PROJECT_ARCHIVED, f"project_id={project_id} is archived")

    await _publish_job_event(session, job, user, JobEventKind.CREATED)
    if job.status is JobStatus.DONE:
        await _publish_job_event(session, job, user, JobEventKind.DONE)
    return build_new_job_read(job, project, user)


async def update_job(session: AsyncSession, user: User, job_id: UUID, body: JobUpdate) -> JobRead:
    """Edit a job, unless no value differs. Raises `version_conflict` and `job_locked`."""
    job = (await lock_job(session, user, job_id, Role.PROVIDER)).job
    write_hash = compute_write_hash(JobEventKind.EDITED, user.id, body)
    if job.last_write_hash == write_hash:
        return await read_job(session, user, job_id)
    rules.check_version(job, body.version)
    rules.check_unlocked(job)
    changed_values = _get_changed_values(job, body)
    if not changed_values:
        return await read_job(session, user, job_id)

    is_acceptance_reset = rules.is_acceptance_reset_by_edit(job, changed_values.keys())
    job.sqlmodel_update(changed_values)
    if is_acceptance_reset:
        job.acceptance = JobAcceptance.PENDING
        job.reject_reason = None
    job.increment_version(write_hash)

    if is_acceptance_reset:
        await _publish_job_event(session, job, user, JobEventKind.EDITED)
    else:
        await record_job_events(session, [job], user, JobEventKind.EDITED)
        await publish_change(session, job.project_id, job_id=job_id)
    return await read_job(session, user, job_id)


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
        return await read_job(session, user, job_id)
    if body.version is not None:
        rules.check_version(job, body.version)
        rules.check_done_at(body.done_at)
    rules.check_status(job, JobStatus.TODO)

    now = get_current_time()
    job.done_at = min(body.done_at or now, now)
    job.status = JobStatus.DONE
    job.increment_version(write_hash)

    await _publish_job_event(session, job, user, JobEventKind.DONE)
    return await read_job(session, user, job_id)


async def reopen_job(session: AsyncSession, user: User, job_id: UUID, body: JobChange) -> JobRead:
    """Raises `version_conflict`, `invalid_state` if not done, and `job_locked`."""
    job = (await lock_job(session, user, job_id, Role.PROVIDER)).job
    write_hash = compute_write_hash(JobEventKind.REOPENED, user.id, body)
    if job.last_write_hash == write_hash:
        return await read_job(session, user, job_id)
    rules.check_version(job, body.version)
    rules.check_status(job, JobStatus.DONE)
    rules.check_unlocked(job)

    job.done_at = None
    job.status = JobStatus.TODO
    job.increment_version(write_hash)

    await record_job_events(session, [job], user, JobEventKind.REOPENED)
    await publish_change(session, job.project_id, job_id=job_id)
    return await read_job(session, user, job_id)


async def accept_job(session: AsyncSession, user: User, job_id: UUID, body: JobAnswer) -> JobRead:
    """Raises `version_conflict`, and `invalid_state` if the job is already answered."""
    return await _answer_job(session, user, job_id, body, JobAcceptance.ACCEPTED)


async def reject_job(session: AsyncSession, user: User, job_id: UUID, body: JobAnswer) -> JobRead:
    """Raises like `accept_job`."""
    return await _answer_job(session, user, job_id, body, JobAcceptance.REJECTED)


async def _answer_job(
    session: AsyncSession, user: User, job_id: UUID, body: JobAnswer, acceptance: JobAcceptance
) -> JobRead:
    is_accepted = acceptance is JobAcceptance.ACCEPTED
    event_kind = JobEventKind.ACCEPTED if is_accepted else JobEventKind.REJECTED
    job = (await lock_job(session, user, job_id, Role.CUSTOMER)).job
    write_hash = compute_write_hash(event_kind, user.id, body)
    if job.last_write_hash == write_hash:
        return await read_job(session, user, job_id)
    rules.check_version(job, body.version)
    rules.check_unanswered(job)

    job.acceptance = acceptance
    job.reject_reason = None if is_accepted else body.reason
    job.increment_version(write_hash)

    await _publish_job_event(session, job, user, event_kind, body.reason)
    return await read_job(session, user, job_id)


def _get_changed_values(job: Job, body: JobUpdate) -> dict[str, object]:
    sent_values = body.model_dump(exclude_unset=True, exclude={"version"})
    if "description" in sent_values:
        sent_values["description"] = body.description or ""
    stored_values = job.model_dump()
    return {field: value for field, value in sent_values.items() if value != stored_values[field]}


async def _publish_job_event(
    session: AsyncSession, job: Job, actor: User, kind: JobEventKind, reason: str | None = None
) -> None:
    """Record an event in the job's history, and notify its recipients."""
    [event_id] = await record_job_events(session, [job], actor, kind, reason=reason)
    await publish_event(
        session,
        NOTIFICATION_KIND_BY_EVENT_KIND[kind],
        project_id=job.project_id,
        actor_id=actor.id,
        job_id=job.id,
        job_event_id=event_id,
    )
