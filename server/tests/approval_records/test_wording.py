from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest

from app.approval_records.wording import AnswerText, LineText, describe_answer
from app.core.language import Language
from app.models.job import AnswerChannel, JobAcceptance
from tests.approval_records.factories import build_facts, build_line


def describe_facts(language: Language = "en", **fields: object) -> AnswerText:
    return describe_answer(build_facts(**fields), language, ZoneInfo("Europe/Rome"))


def describe_line(**fields: object) -> LineText:
    return describe_facts(lines=[build_line(**fields)]).sections[0].lines[0]


@pytest.mark.parametrize(
    ("approvals", "language", "expected"),
    [
        ([True], "en", "Giulia Conti approved 1 job"),
        ([True, True], "en", "Giulia Conti approved all 2 jobs"),
        ([True, True, False], "en", "Giulia Conti approved 2 of 3 jobs"),
        ([False], "en", "Giulia Conti rejected the invoicing request"),
        ([True, False], "it", "Giulia Conti ha approvato 1 lavoro su 2"),
        ([True, True, False], "it", "Giulia Conti ha approvato 2 lavori su 3"),
    ],
)
def test_headline_states_answer(approvals: list[bool], language: Language, expected: str) -> None:
    lines = [build_line(is_approved=is_approved) for is_approved in approvals]

    assert describe_facts(language, lines=lines).headline == expected


def test_details_say_who_answered_when_and_how() -> None:
    answer = describe_facts(answer_channel=AnswerChannel.EMAIL_LINK, reason="Thanks")

    assert dict(answer.details) == {
        "Provider": "Marco Ferri",
        "Project": "Via Roma flat",
        "Request sent": "8 January 2027, 18:00 (Europe/Rome)",
        "Answered by": "Giulia Conti",
        "Email address": "giulia@example.com",
        "Answer sent": "9 January 2027, 09:30 (Europe/Rome)",
        "Sent from": "A personal email link",
        "Reason": "Thanks",
    }


@pytest.mark.parametrize(
    ("approvals", "expected"),
    [
        ([True, True], {"Approved for invoicing": ["€640.00", "€140.80", "€780.80"]}),
        (
            [True, False],
            {
                "Approved for invoicing": ["€320.00", "€70.40", "€390.40"],
                "Not approved, to be billed later": [],
            },
        ),
        ([False], {"Not approved": ["€320.00", "€70.40", "€390.40"]}),
    ],
)
def test_only_first_section_has_total_with_vat(
    approvals: list[bool], expected: dict[str, list[str]]
) -> None:
    lines = [build_line(is_approved=is_approved) for is_approved in approvals]

    sections = describe_facts(lines=lines, vat_rate=Decimal(22)).sections

    assert {
        section.title: [row.amount_text for row in section.total_rows] for section in sections
    } == expected


def test_completion_date_is_in_reader_time_zone() -> None:
    assert describe_line().notes == ["Completed: 5 January 2027"]


@pytest.mark.parametrize(
    ("last_answer", "accepted_amount", "expected"),
    [
        (JobAcceptance.REJECTED, None, "Rejected before this answer"),
        (JobAcceptance.ACCEPTED, Decimal(140), "Changed after it was accepted at €140.00"),
        (JobAcceptance.ACCEPTED, Decimal(0), "Changed after it was accepted at €0.00"),
        (JobAcceptance.ACCEPTED, Decimal(320), "Changed after it was accepted"),
    ],
)
def test_flagged_line_says_what_was_agreed_before(
    last_answer: JobAcceptance, accepted_amount: Decimal | None, expected: str
) -> None:
    line = describe_line(last_answer=last_answer, accepted_amount=accepted_amount)

    assert line.notes[1:] == [expected]
