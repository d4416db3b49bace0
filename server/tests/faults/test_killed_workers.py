import asyncio
import signal
from contextlib import suppress
from uuid import UUID, uuid4

import psutil
import pytest
from httpx import AsyncClient, TransportError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job, JobEvent
from app.models.notification import Notification
from app.models.project import Project
from tests.support.polling import wait_until
from tests.support.server_process import ServerProcess

WRITER_COUNT = 8
WRITES_PER_PHASE = 20


class JobWriter:
    """Publishes jobs until stopped, and records the ids that the server acknowledged."""

    def __init__(self, client: AsyncClient, project: Project) -> None:
        self.acknowledged_ids: set[UUID] = set()
        self.is_stopped = False
        self._client = client
        self._path = f"/projects/{project.id}/jobs"

    async def publish_jobs(self) -> None:
        while not self.is_stopped:
            job_id = uuid4()
            with suppress(TransportError):
                body = {"id": str(job_id), "title": "Replace the fuse box"}
                if (await self._client.post(self._path, json=body)).is_success:
                    self.acknowledged_ids.add(job_id)

    async def wait_for_more_writes(self) -> None:
        expected_count = len(self.acknowledged_ids) + WRITES_PER_PHASE

        async def has_expected_count() -> bool:
            return len(self.acknowledged_ids) >= expected_count

        await wait_until(has_expected_count, timeout_seconds=120)


async def kill_workers(server: ServerProcess) -> None:
    workers = [psutil.Process(pid) for pid in server.list_worker_pids()]
    for worker in workers:
        worker.kill()

    async def have_exited() -> bool:
        return all(
            worker.status() == psutil.STATUS_ZOMBIE and worker.num_threads() == 1
            for worker in workers
        )

    await wait_until(have_exited)


async def kill_workers_during_writes(server: ServerProcess, writer: JobWriter) -> None:
    """Kill every worker, and keep writing until uvicorn's replacements have served more writes."""
    async with asyncio.TaskGroup() as task_group:
        for _ in range(WRITER_COUNT):
            task_group.create_task(writer.publish_jobs())
        # If uvicorn's supervisor pinged a dying worker, it would wait for its health check timeout.
        server.process.send_signal(signal.SIGSTOP)
        await writer.wait_for_more_writes()
        await kill_workers(server)
        server.process.send_signal(signal.SIGCONT)
        await writer.wait_for_more_writes()
        writer.is_stopped = True


@pytest.mark.usefixtures("customer")
async def test_writes_stay_durable_and_atomic_when_workers_are_killed(
    server_process: ServerProcess,
    provider_client: AsyncClient,
    session: AsyncSession,
    project: Project,
) -> None:
    async with server_process.connect_client(provider_client) as client:
        writer = JobWriter(client, project)
        await kill_workers_during_writes(server_process, writer)

    stored_ids = set(await session.exec(select(Job.id)))
    assert len(server_process.list_worker_pids()) > 2
    assert writer.acknowledged_ids <= stored_ids
    assert set(await session.exec(select(JobEvent.job_id))) == stored_ids
    assert set(await session.exec(select(Notification.job_id))) == stored_ids
