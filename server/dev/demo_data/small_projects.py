"""An archived project, one whose customer is only invited, and two other providers' projects."""

from dev.demo_data.definitions import (
    DemoComment,
    DemoInvoice,
    DemoJob,
    DemoJobAnswer,
    DemoLike,
    DemoMembership,
    DemoProject,
    DemoRequest,
    DemoRequestAnswer,
)
from dev.demo_data.timestamps import get_past_time
from dev.demo_data.users import ASKED_INVITEE_EMAIL, GIULIA, LUCA, MARCO, PAOLO, SARA


def build_archived_project() -> DemoProject:
    return DemoProject(
        provider=MARCO,
        name="Bellavista stairwell",
        customer_company="Condominio Bellavista",
        created_at=get_past_time(38, hour=9),
        memberships=[DemoMembership(PAOLO.email, notifications_enabled=False)],
        jobs=[
            DemoJob(
                title="Motion sensor lights",
                description="One LED ceiling lamp with a sensor on each of the five landings.",
                amount="640.00",
                created_at=get_past_time(38, hour=10),
                answer=DemoJobAnswer(PAOLO, get_past_time(37, hour=9)),
                done_at=get_past_time(35, hour=16),
            )
        ],
        invoices=[
            DemoInvoice(job_titles=["Motion sensor lights"], created_at=get_past_time(31, hour=18))
        ],
        archived_at=get_past_time(20, hour=18),
    )


def build_invitee_project() -> DemoProject:
    return DemoProject(
        provider=MARCO,
        name="Casa Neri",
        vat_rate="10",
        created_at=get_past_time(6, hour=8),
        memberships=[DemoMembership(ASKED_INVITEE_EMAIL)],
        jobs=[
            DemoJob(
                title="Repair the doorbell",
                amount="85.00",
                created_at=get_past_time(6, hour=9),
                done_at=get_past_time(5, hour=10),
            ),
            DemoJob(
                title="Garden socket",
                amount="110.00",
                created_at=get_past_time(5, hour=11),
                done_at=get_past_time(1, hour=11),
            ),
        ],
        requests=[
            DemoRequest(job_titles=["Repair the doorbell"], created_at=get_past_time(2, hour=17))
        ],
    )


def build_garden_project() -> DemoProject:
    jobs = [
        DemoJob(
            title="Prune the olive trees",
            amount="260.00",
            created_at=get_past_time(27, hour=9),
            answer=DemoJobAnswer(GIULIA, get_past_time(27, hour=11)),
            done_at=get_past_time(24, hour=15),
        ),
        DemoJob(
            title="Repair the drip irrigation",
            amount="130.00",
            created_at=get_past_time(24, hour=16),
            answer=DemoJobAnswer(GIULIA, get_past_time(23, hour=9)),
            done_at=get_past_time(19, hour=12),
        ),
        DemoJob(
            title="Plant the lavender border",
            description="Twenty-four plants along the path to the entrance.",
            amount="340.00",
            created_at=get_past_time(19, hour=14),
            answer=DemoJobAnswer(GIULIA, get_past_time(19, hour=17)),
            done_at=get_past_time(12, hour=16),
            likes=[DemoLike(GIULIA, get_past_time(11, hour=9))],
        ),
        DemoJob(
            title="Mulch the flower beds",
            amount="90.00",
            created_at=get_past_time(12, hour=17),
            answer=DemoJobAnswer(GIULIA, get_past_time(11, hour=10)),
            done_at=get_past_time(8, hour=11),
        ),
    ]
    job_titles = [job.title for job in jobs]
    requested_job = DemoJob(
        title="Trim the hedge",
        amount="120.00",
        created_at=get_past_time(4, hour=9),
        done_at=get_past_time(2, hour=12),
    )
    return DemoProject(
        provider=SARA,
        name="Office garden",
        customer_company="Studio Conti",
        vat_rate="0",
        created_at=get_past_time(36, hour=10),
        memberships=[DemoMembership(GIULIA.email)],
        jobs=[*jobs, requested_job],
        requests=[
            DemoRequest(
                job_titles=job_titles,
                created_at=get_past_time(7, hour=9),
                answer=DemoRequestAnswer(GIULIA, get_past_time(5, hour=12), job_titles),
            ),
            DemoRequest(job_titles=[requested_job.title], created_at=get_past_time(1, hour=9)),
        ],
    )


def build_shopfront_project() -> DemoProject:
    return DemoProject(
        provider=GIULIA,
        name="Shopfront design",
        customer_company="Forno Galli",
        created_at=get_past_time(20, hour=9),
        memberships=[DemoMembership(LUCA.email)],
        jobs=[
            DemoJob(
                title="Measured survey and first sketches",
                amount="600.00",
                created_at=get_past_time(20, hour=10),
                answer=DemoJobAnswer(LUCA, get_past_time(20, hour=14)),
                done_at=get_past_time(7, hour=17),
                comments=[
                    DemoComment(LUCA, get_past_time(6, hour=14), "We all prefer the green awning.")
                ],
            ),
            DemoJob(
                title="Planning application",
                description="Drawings and forms for the new sign and awning.",
                amount="850.00",
                created_at=get_past_time(3, hour=15),
            ),
        ],
    )
