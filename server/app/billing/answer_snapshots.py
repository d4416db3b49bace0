"""The names and the address that an answer keeps for its receipts and its approval record."""

from uuid import UUID

from sqlalchemy import update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.billing_request import AnswerSnapshot, BillingRequest
from app.models.project import Project
from app.models.user import User


async def add_answer_snapshot(
    session: AsyncSession, request_id: UUID, project: Project, customer: User
) -> None:
    provider = await session.get_one(User, project.owner_id)
    snapshot = AnswerSnapshot(
        billing_request_id=request_id,
        provider_name=provider.display_name,
        project_name=project.name,
        customer_company=project.customer_company,
        answered_by_name=customer.display_name,
        answered_by_email=customer.email,
    )
    session.add(snapshot)


async def erase_answerer_identity(session: AsyncSession, user_id: UUID) -> None:
    """Erase the name and address of `user_id` from the snapshots of that user's answers."""
    request_ids = select(BillingRequest.id).where(BillingRequest.answered_by_id == user_id)
    await session.exec(
        update(AnswerSnapshot)
        .where(col(AnswerSnapshot.billing_request_id).in_(request_ids))
        .values(answered_by_name=None, answered_by_email=None)
    )
