"""The rows that every email and portal page for a customer shows."""

from dataclasses import dataclass

from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.core.language import Language
from app.members.invites import load_project_and_provider
from app.models.membership import Membership
from app.models.project import Project
from app.models.user import User


@dataclass(frozen=True)
class CustomerContext:
    settings: Settings
    membership: Membership
    customer: User
    project: Project
    provider: User

    @property
    def language(self) -> Language:
        return self.customer.language


async def load_customer_context(
    session: AsyncSession, settings: Settings, membership: Membership
) -> CustomerContext:
    """`membership` must be active."""
    customer = await session.get_one(User, membership.user_id)
    project, provider = await load_project_and_provider(session, membership)
    return CustomerContext(settings, membership, customer, project, provider)
