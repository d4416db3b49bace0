"""A project with an invoice in each of the past months, each approved from an email."""

from app.models.job import AnswerChannel
from dev.demo_data.definitions import (
    DemoInvoice,
    DemoJob,
    DemoMembership,
    DemoProject,
    DemoRequest,
    DemoRequestAnswer,
)
from dev.demo_data.timestamps import get_past_time
from dev.demo_data.users import ELENA, MARCO

# The title, the amount and the age in days of each invoiced job, oldest first.
INVOICED_JOBS = [
    ("Lift motor supply", "1150.00", 230),
    ("Cellar lighting", "480.00", 200),
    ("Aerial amplifier", "260.00", 170),
    ("Entry phone handsets", "890.00", 110),
    ("Gate motor", "650.00", 80),
    ("Boiler room panel", "1420.00", 50),
]


def build_maintenance_project() -> DemoProject:
    project = DemoProject(
        provider=MARCO,
        name="Belvedere building",
        customer_company="Riva Amministrazioni",
        vat_rate="10",
        created_at=get_past_time(240, hour=9),
        memberships=[DemoMembership(ELENA.email)],
        jobs=[
            DemoJob(
                title="Courtyard lamps",
                amount="315.00",
                created_at=get_past_time(8, hour=9),
                done_at=get_past_time(7, hour=15),
            ),
            DemoJob(
                title="Night call-out",
                amount=None,
                created_at=get_past_time(5, hour=22),
                done_at=get_past_time(5, hour=23),
            ),
        ],
    )
    for title, amount, days_ago in INVOICED_JOBS:
        _add_invoiced_job(project, title, amount, days_ago)
    return project


def _add_invoiced_job(project: DemoProject, title: str, amount: str, days_ago: int) -> None:
    """Add a job that is done, approved and invoiced on one day."""
    answer = DemoRequestAnswer(
        ELENA, get_past_time(days_ago, hour=16), [title], channel=AnswerChannel.EMAIL_LINK
    )
    project.jobs.append(
        DemoJob(
            title=title,
            amount=amount,
            created_at=get_past_time(days_ago, hour=8),
            done_at=get_past_time(days_ago, hour=14),
        )
    )
    project.requests.append(
        DemoRequest(job_titles=[title], created_at=get_past_time(days_ago, hour=15), answer=answer)
    )
    project.invoices.append(
        DemoInvoice(job_titles=[title], created_at=get_past_time(days_ago, hour=18))
    )
