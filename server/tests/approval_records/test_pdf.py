from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest

from app.approval_records.pdf import render_approval_record
from app.models.price_item import PriceItem
from tests.approval_records.factories import build_facts, build_line
from tests.approval_records.pdf_text import extract_text


def render_text(**fields: object) -> str:
    return extract_text(render_approval_record(build_facts(**fields), "en", ZoneInfo("UTC")))


@pytest.mark.parametrize(
    "name", ["Łukasz Żółć", "Ștefan Țiriac", "Nguyễn Thị Hồng", "Олена Їжак", "Νίκος Ψάλτης"]
)
def test_name_keeps_its_letters(name: str) -> None:
    assert f"{name} approved 1 job" in render_text(answered_by_name=name)


def test_combining_accent_is_composed_with_its_letter() -> None:
    assert "Ștefan" in render_text(answered_by_name="S\N{COMBINING COMMA BELOW}tefan")


def test_character_outside_font_is_shown_as_box() -> None:
    assert "Wang □□ approved" in render_text(answered_by_name="Wang 王伟")


@pytest.mark.parametrize("markup", ["<b>Rossi & Figli", "a < b &amp; </para>", "{name} (\\"])
def test_markup_stays_text_in_every_field(markup: str) -> None:
    price_item = PriceItem(description=markup, quantity=Decimal(1), unit_price=Decimal(320))
    line = build_line(title=markup, description=markup, price_items=[price_item])

    text = render_text(provider_name=markup, project_name=markup, reason=markup, lines=[line])

    assert text.count(markup) == 6


def test_record_has_all_of_500_jobs_and_their_total() -> None:
    titles = [f"Job {index:03d} {'with a long title ' * 6}".strip() for index in range(500)]
    lines = [build_line(title=title, amount=Decimal("99999999.99")) for title in titles]

    text = render_text(lines=lines)

    assert [title for title in titles if title not in text] == []
    assert "€49,999,999,995.00" in text


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [
        pytest.param({"lines": [build_line(title="W" * 120)]}, 120, id="title-without-spaces"),
        pytest.param({"lines": [build_line(title="W\n" * 60)]}, 60, id="title-of-60-lines"),
        pytest.param({"lines": [build_line(description="W" * 4000)]}, 4000, id="description"),
        pytest.param({"reason": "W\n" * 250}, 250, id="reason-of-250-lines"),
    ],
)
def test_longest_text_is_not_truncated(fields: dict[str, object], expected_count: int) -> None:
    assert render_text(**fields).count("W") == expected_count


def test_rejection_is_titled_rejection_record() -> None:
    assert "Rejection record" in render_text(lines=[build_line(is_approved=False)])


def test_total_precedes_the_lines() -> None:
    text = render_text(lines=[build_line(), build_line()])

    assert text.index("€640.00") < text.index("Kitchen pendant lights")
