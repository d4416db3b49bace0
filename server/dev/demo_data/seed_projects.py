"""Creates a demo project and everything in it through the services."""

from decimal import Decimal
from uuid import UUID, uuid4

from app.members.invites import invite_member
from app.members.schemas import MemberCreate, MemberUpdate
from app.members.service import update_member
from app.models.user import User
from app.projects.schemas import ProjectCreate, ProjectUpdate
from app.projects.service import create_project, update_project
from dev.demo_data.context import SeedContext
from dev.demo_data.definitions import DemoProject
from dev.demo_data.mailer import SeedMailer
from dev.demo_data.seed_billing import SeededProject, seed_invoice, seed_request
from dev.demo_data.seed_jobs import seed_job


async def seed_project(context: SeedContext, demo_project: DemoProject) -> None:
    provider = context.users[demo_project.provider]
    project_id = await _create_project_with_memberships(context, provider, demo_project)
    job_ids_by_title = {
        job.title: await seed_job(context, provider, project_id, job) for job in demo_project.jobs
    }
    project = SeededProject(project_id, provider, job_ids_by_title)
    for request in demo_project.requests:
        await seed_request(context, project, request)
    for invoice in demo_project.invoices:
        await seed_invoice(context, project, invoice)
    if demo_project.archived_at is not None:
        async with context.open_session_at(demo_project.archived_at) as session:
            await update_project(session, provider, project_id, ProjectUpdate(archived=True))


async def _create_project_with_memberships(
    context: SeedContext, provider: User, demo_project: DemoProject
) -> UUID:
    body = ProjectCreate(
        id=uuid4(),
        name=demo_project.name,
        customer_company=demo_project.customer_company,
        vat_rate=None if demo_project.vat_rate is None else Decimal(demo_project.vat_rate),
    )
    async with context.open_session_at(demo_project.created_at) as session:
        await create_project(session, provider, body)
        for demo_membership in demo_project.memberships:
            invite = MemberCreate(email=demo_membership.email)
            member = await invite_member(
                session, context.settings, SeedMailer(), provider, body.id, invite
            )
            member_update = MemberUpdate(
                notifications_enabled=demo_membership.notifications_enabled,
                can_approve=demo_membership.can_approve,
            )
            await update_member(session, provider, member.id, member_update)
    return body.id
