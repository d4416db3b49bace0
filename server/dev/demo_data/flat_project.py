"""The main demo project, with jobs in every billing status and a request with flagged lines."""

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
    DemoPriceItem,
    DemoProject,
    DemoRequest,
    DemoRequestAnswer,
)
from dev.demo_data.timestamps import get_future_date, get_past_time, get_recent_time
from dev.demo_data.users import GIULIA, INVITED_EMAIL, MARCO, PAOLO, UNDELIVERABLE_EMAIL


def build_flat_project() -> DemoProject:
    return DemoProject(
        provider=MARCO,
        name="Via Roma flat",
        customer_company="Studio Conti",
        vat_rate="22",
        created_at=get_past_time(33, hour=8),
        memberships=[
            DemoMembership(GIULIA.email),
            DemoMembership(PAOLO.email, notifications_enabled=False),
            DemoMembership(INVITED_EMAIL),
            DemoMembership(UNDELIVERABLE_EMAIL),
        ],
        jobs=[*_build_invoiced_jobs(), *_build_uninvoiced_jobs(), *_build_todo_jobs()],
        requests=_build_requests(),
        invoices=[
            DemoInvoice(
                job_titles=["Site survey", "Rewire both bedrooms"],
                created_at=get_past_time(25, hour=18),
                note="Paid by bank transfer.",
            ),
            DemoInvoice(job_titles=["Balcony lighting"], created_at=get_past_time(6, hour=17)),
        ],
    )


def _build_invoiced_jobs() -> list[DemoJob]:
    return [
        DemoJob(
            title="Site survey",
            description="Test every circuit and draw up the plan of the new system.",
            amount="150.00",
            created_at=get_past_time(33, hour=9),
            answer=DemoJobAnswer(GIULIA, get_past_time(33, hour=12)),
            done_at=get_past_time(32, hour=11),
        ),
        DemoJob(
            title="Rewire both bedrooms",
            description="New cables in the existing conduits, eight sockets and two-way switches.",
            amount="1200.00",
            created_at=get_past_time(32, hour=14),
            answer=DemoJobAnswer(GIULIA, get_past_time(32, hour=19)),
            done_at=get_past_time(28, hour=17),
            comments=[
                DemoComment(PAOLO, get_past_time(31, hour=8), "Do we need to move the wardrobe?"),
                DemoComment(MARCO, get_past_time(31, hour=9), "No, I can reach the box behind it."),
            ],
            likes=[DemoLike(GIULIA, get_past_time(28, hour=20))],
        ),
        DemoJob(
            title="Balcony lighting",
            description="Two weatherproof wall lamps on a dusk sensor.",
            amount="210.00",
            created_at=get_past_time(24, hour=10),
            answer=DemoJobAnswer(PAOLO, get_past_time(24, hour=13)),
            done_at=get_past_time(22, hour=16),
        ),
    ]


def _build_uninvoiced_jobs() -> list[DemoJob]:
    return [
        DemoJob(
            title="Garage car charger",
            description="A 7.4 kW wallbox on its own line, with load balancing.",
            amount="890.00",
            price_items=[
                DemoPriceItem("Labour", "4", "45.00"),
                DemoPriceItem("Wallbox", "1", "710.00"),
            ],
            created_at=get_past_time(21, hour=9),
            answer=DemoJobAnswer(PAOLO, get_past_time(21, hour=10)),
            done_at=get_past_time(18, hour=15),
            photos=[DemoPhoto(MARCO, get_past_time(18, hour=15), "car-charger.jpg")],
            comments=[DemoComment(PAOLO, get_past_time(17, hour=8), "Fully charged overnight!")],
            likes=[
                DemoLike(PAOLO, get_past_time(18, hour=18)),
                DemoLike(GIULIA, get_past_time(18, hour=21)),
            ],
        ),
        DemoJob(
            title="Hallway dimmer",
            amount="75.00",
            created_at=get_past_time(18, hour=16),
            answer=DemoJobAnswer(GIULIA, get_past_time(18, hour=20)),
            done_at=get_past_time(17, hour=10),
        ),
        DemoJob(
            title="Earth wiring check",
            description="Included in the survey. All readings are within the limits.",
            amount="60.00",
            is_billable=False,
            created_at=get_past_time(11, hour=9),
            answer=DemoJobAnswer(GIULIA, get_past_time(11, hour=14)),
            done_at=get_past_time(10, hour=12),
        ),
        DemoJob(
            title="Video intercom",
            description="Door panel with camera, and a 7-inch screen in the hallway.",
            amount="540.00",
            created_at=get_past_time(9, hour=11),
            answer=DemoJobAnswer(
                GIULIA, get_past_time(9, hour=18), reject_reason="More than we expected"
            ),
            done_at=get_past_time(4, hour=12),
            photos=[DemoPhoto(MARCO, get_past_time(4, hour=12), "video-intercom.jpg")],
            comments=[
                DemoComment(GIULIA, get_past_time(4, hour=14), "Can it ring on my phone too?"),
                DemoComment(MARCO, get_past_time(4, hour=15), "Yes. I’ll set it up tomorrow."),
                DemoComment(GIULIA, get_past_time(3, hour=19), "It works, thank you."),
            ],
        ),
        DemoJob(
            title="Three worktop sockets",
            description="Flush fitted. Tiles are included.",
            amount="140.00",
            created_at=get_past_time(6, hour=10),
            answer=DemoJobAnswer(GIULIA, get_past_time(6, hour=11)),
            edit=DemoJobEdit(
                at=get_past_time(3, hour=10),
                description="Flush fitted. Tiles are not included.",
                amount="180.00",
            ),
            done_at=get_past_time(3, hour=11),
            photos=[DemoPhoto(MARCO, get_past_time(3, hour=11), "wall-sockets.jpg")],
            likes=[DemoLike(GIULIA, get_past_time(3, hour=13))],
        ),
        DemoJob(
            title="Kitchen pendant lights",
            amount="320.00",
            price_items=[
                DemoPriceItem("Labour", "2", "45.00"),
                DemoPriceItem("Pendant", "4", "57.50"),
            ],
            created_at=get_past_time(1, hour=16),
            answer=DemoJobAnswer(GIULIA, get_past_time(1, hour=18)),
            done_at=get_recent_time(minutes_ago=90),
            photos=[DemoPhoto(MARCO, get_recent_time(minutes_ago=90), "kitchen-lights.jpg")],
            likes=[DemoLike(PAOLO, get_recent_time(minutes_ago=65))],
        ),
    ]


def _build_todo_jobs() -> list[DemoJob]:
    return [
        DemoJob(
            title="Bathroom extractor fan",
            amount="140.00",
            planned_date=get_future_date(days_ahead=3),
            created_at=get_past_time(4, hour=13),
            answer=DemoJobAnswer(GIULIA, get_past_time(3, hour=9)),
            comments=[
                DemoComment(GIULIA, get_past_time(1, hour=10), "Could you come in the morning?"),
                DemoComment(MARCO, get_past_time(1, hour=12), "Yes, I’ll be there at 9."),
            ],
            likes=[
                DemoLike(GIULIA, get_past_time(3, hour=10)),
                DemoLike(PAOLO, get_past_time(3, hour=20)),
            ],
        ),
        DemoJob(
            title="Clean and test solar panels",
            description="Output is down by a fifth. I would wash the panels and test each string.",
            amount="150.00",
            created_at=get_past_time(2, hour=15),
            photos=[DemoPhoto(MARCO, get_past_time(2, hour=15), "solar-panels.jpg")],
        ),
        DemoJob(
            title="Replace the fuse box",
            description=(
                "The old one has no safety switch. New 20-way panel, every circuit labelled."
            ),
            amount="680.00",
            price_items=[
                DemoPriceItem("Labour", "6.5", "45.00"),
                DemoPriceItem("Panel and breakers", "1", "410.00"),
                DemoPriceItem("Discount", "1", "-22.50"),
            ],
            priority=JobPriority.HIGH,
            created_at=get_recent_time(minutes_ago=20),
            photos=[
                DemoPhoto(MARCO, get_recent_time(minutes_ago=20), "breaker-panel.jpg"),
                DemoPhoto(MARCO, get_recent_time(minutes_ago=19), "wall-sockets.jpg"),
            ],
            comments=[
                DemoComment(
                    GIULIA, get_recent_time(minutes_ago=12), "How long will the power be off?"
                ),
                DemoComment(
                    MARCO,
                    get_recent_time(minutes_ago=8),
                    "About three hours. I’ll keep the fridge on a temporary line.",
                ),
            ],
            likes=[DemoLike(GIULIA, get_recent_time(minutes_ago=14))],
        ),
    ]


def _build_requests() -> list[DemoRequest]:
    return [
        DemoRequest(
            job_titles=["Site survey", "Rewire both bedrooms"],
            created_at=get_past_time(27, hour=9),
            answer=DemoRequestAnswer(
                GIULIA,
                get_past_time(26, hour=10),
                approved_job_titles=["Site survey", "Rewire both bedrooms"],
            ),
        ),
        DemoRequest(
            job_titles=["Garage car charger", "Hallway dimmer"],
            created_at=get_past_time(2, hour=18),
            answer=DemoRequestAnswer(
                GIULIA,
                get_recent_time(minutes_ago=5),
                approved_job_titles=["Garage car charger"],
                reason="Please bill the dimmer next month.",
            ),
        ),
        DemoRequest(
            job_titles=["Kitchen pendant lights", "Three worktop sockets", "Video intercom"],
            created_at=get_recent_time(minutes_ago=45),
        ),
    ]
