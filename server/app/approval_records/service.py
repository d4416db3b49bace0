import asyncio
from dataclasses import replace
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi.concurrency import run_in_threadpool
from sqlmodel.ext.asyncio.session import AsyncSession

from app.approval_records.facts import read_answer_facts
from app.approval_records.pdf import render_approval_record
from app.billing.access import select_request_project_id
from app.models.project import Role
from app.models.user import User
from app.projects.access import authorize_project

# One record at a time bounds the worker's memory. ReportLab's fonts are also not thread-safe.
_RENDER_LOCK = asyncio.Lock()


async def export_approval_record(
    session: AsyncSession, user: User, request_id: UUID, time_zone: ZoneInfo
) -> bytes:
    """Return the PDF of a request's answer in the language of `user`.

    Raises like `authorize_project`, and `invalid_state` if the request has no answer.
    """
    access = await authorize_project(session, user, select_request_project_id(request_id))
    # Each commit releases the connection before a wait.
    await session.commit()
    async with _RENDER_LOCK:
        facts = await read_answer_facts(session, request_id)
        await session.commit()
        # Customers do not see each other's addresses.
        if access.role is Role.CUSTOMER and facts.answered_by_email != user.email:
            facts = replace(facts, answered_by_email=None)
        return await run_in_threadpool(render_approval_record, facts, user.language, time_zone)
