"""A project with a rejected job, a changed job, and rejected, cancelled and pending requests."""

from app.models.job import JobPriority
from dev.demo_data.definitions import (
    DemoComment,
    DemoInvoice,
    DemoJob,
    DemoJobAnswer,
    DemoJobEdit,
    DemoLike,
    DemoMembership,
    DemoPhoto,
    DemoProject,
    DemoRequest,
    DemoRequestAnswer,
)
from dev.demo_data.timestamps import get_past_time
from dev.demo_data.users import LUCA, MARCO, STEFAN


def build_bakery_project() -> DemoProject:
    return DemoProject(
        provider=MARCO,
        name="Bakery refit",
        customer_company="Forno Galli",
        vat_rate="22",
        created_at=get_past_time(34, hour=15),
        memberships=[DemoMembership(LUCA.email), DemoMembership(STEFAN.email, can_approve=False)],
        jobs=[*_build_done_jobs(), *_build_todo_jobs()],
        requests=_build_requests(),
        invoices=[
            DemoInvoice(
                job_titles=["Counter spotlights", "Cold room socket"],
                created_at=get_past_time(3, hour=18),
                note="Due in 30 days.",
                corrected_at=get_past_time(2, hour=9),
            )
        ],
    )


def _build_done_jobs() -> list[DemoJob]:
    return [
        DemoJob(
            title="Counter spotlights",
            description="Eight warm LED spots on a track above the bread counter.",
            amount="520.00",
            created_at=get_past_time(30, hour=14),
            answer=DemoJobAnswer(LUCA, get_past_time(30, hour=16)),
            done_at=get_past_time(23, hour=17),
            comments=[
                DemoComment(
                    LUCA, get_past_time(22, hour=6), "The focaccia has never looked better."
                )
            ],
            likes=[DemoLike(LUCA, get_past_time(22, hour=5))],
        ),
        DemoJob(
            title="Cold room socket",
            amount="240.00",
            created_at=get_past_time(29, hour=9),
            answer=DemoJobAnswer(LUCA, get_past_time(29, hour=13)),
            done_at=get_past_time(26, hour=15),
        ),
        DemoJob(
            title="Shop sign timer",
            description="The sign now comes on at 5:30 and goes off at 20:00.",
            amount="120.00",
            created_at=get_past_time(16, hour=10),
            answer=DemoJobAnswer(LUCA, get_past_time(16, hour=14)),
            done_at=get_past_time(9, hour=15),
        ),
        DemoJob(
            title="Emergency lighting",
            description="Four battery lamps and an exit sign, ready for the fire inspection.",
            amount="380.00",
            created_at=get_past_time(15, hour=11),
            answer=DemoJobAnswer(LUCA, get_past_time(15, hour=13)),
            done_at=get_past_time(4, hour=15),
        ),
        DemoJob(
            title="Oven supply line",
            description="A three-phase line for the new deck oven, with its own isolator.",
            amount="960.00",
            priority=JobPriority.HIGH,
            created_at=get_past_time(12, hour=8),
            answer=DemoJobAnswer(LUCA, get_past_time(12, hour=9)),
            done_at=get_past_time(4, hour=17),
            photos=[
                DemoPhoto(MARCO, get_past_time(10, hour=17), "wall-sockets.jpg"),
                DemoPhoto(LUCA, get_past_time(2, hour=6), "breaker-panel.jpg"),
            ],
            comments=[
                DemoComment(MARCO, get_past_time(10, hour=18), "The conduit and sockets are in."),
                DemoComment(STEFAN, get_past_time(7, hour=6), "The oven was delivered today."),
                DemoComment(LUCA, get_past_time(2, hour=7), "Which of these is for the oven?"),
                DemoComment(MARCO, get_past_time(2, hour=8), "Top row, the two blue ones."),
            ],
        ),
    ]


def _build_todo_jobs() -> list[DemoJob]:
    return [
        DemoJob(
            title="Dough mixer socket",
            description="The plug overheats. Please don’t use the mixer until I replace it.",
            amount="165.00",
            priority=JobPriority.HIGH,
            created_at=get_past_time(2, hour=9),
            answer=DemoJobAnswer(LUCA, get_past_time(2, hour=10)),
        ),
        DemoJob(
            title="Outdoor heater",
            description="An infrared heater above the two pavement tables.",
            amount="290.00",
            created_at=get_past_time(2, hour=11),
            answer=DemoJobAnswer(LUCA, get_past_time(1, hour=19), reject_reason="Not needed"),
        ),
        DemoJob(
            title="Network cable for the till",
            description="Along the skirting board.",
            amount="95.00",
            created_at=get_past_time(1, hour=9),
            answer=DemoJobAnswer(LUCA, get_past_time(1, hour=10)),
            edit=DemoJobEdit(
                at=get_past_time(1, hour=16),
                description="Under the floor, as the oven is in the way.",
                amount="160.00",
            ),
        ),
    ]


def _build_requests() -> list[DemoRequest]:
    return [
        DemoRequest(
            job_titles=["Counter spotlights", "Cold room socket"],
            created_at=get_past_time(21, hour=18),
            answer=DemoRequestAnswer(
                LUCA,
                get_past_time(20, hour=13),
                approved_job_titles=["Counter spotlights", "Cold room socket"],
            ),
        ),
        DemoRequest(
            job_titles=["Shop sign timer"],
            created_at=get_past_time(9, hour=18),
            answer=DemoRequestAnswer(
                LUCA,
                get_past_time(8, hour=13),
                approved_job_titles=[],
                reason="One invoice with the oven line, please.",
            ),
        ),
        DemoRequest(
            job_titles=["Oven supply line", "Emergency lighting"],
            created_at=get_past_time(4, hour=18),
            cancelled_at=get_past_time(4, hour=18, minute=10),
        ),
        DemoRequest(
            job_titles=["Oven supply line", "Emergency lighting", "Shop sign timer"],
            created_at=get_past_time(4, hour=18, minute=15),
        ),
    ]
