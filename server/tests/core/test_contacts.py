import pytest
from pydantic import TypeAdapter, ValidationError

from app.core.contacts import clean_phone_number
from app.core.schemas import EmailAddress

EMAIL_ADDRESS = TypeAdapter(EmailAddress)


@pytest.mark.parametrize(
    "text",
    [
        " Anna@Example.com\n",
        "Anna Neri <anna@example.com>",
        '"Neri, Anna" <anna@example.com>;',
        "Dott.ssa Anna D'Angelò (Studio) < anna@example.com >",
        "anna@example.com <anna@example.com>",
        "<anna@example.com>",
        "mailto:anna@example.com",
        "anna@example.com.",
        "Anna Neri [mailto:anna@example.com]",
        "Anna <anna@example.com<mailto:anna@example.com>>",
        "anna@example.com (Anna Neri)",
        "'anna@example.com'",
        "«anna@example.com",
        "mailto:anna@example.com?subject=Hi",
        "Email: anna@example.com",
        "“anna@example.com”",
        "anna@example.com\u200b",
        "\ufeff\u202aanna@exam\u00adple.com\u202c\u00a0",
    ],
)
def test_pasted_text_yields_its_address(text: str) -> None:
    assert EMAIL_ADDRESS.validate_python(text) == "anna@example.com"


@pytest.mark.parametrize(
    "text",
    [
        "",
        "anna",
        "anna@",
        "anna neri@example.com",
        "anna,neri@example.com",
        "a@example.com Bob <b@example.com>",
        "Anna Neri <anna>",
        "a@example.com, b@example.com",
        "a@example.com, B <b@example.com>",
        "A <a@example.com>, B <b@example.com>",
        "a@example.com\r\nBcc: b",
        "=?utf-8?q?a=0d=0ab?=@example.com",
    ],
)
def test_text_without_exactly_one_address_is_refused(text: str) -> None:
    with pytest.raises(ValidationError):
        EMAIL_ADDRESS.validate_python(text)


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [
        ("3331234567", "3331234567"),
        ("+39  333 123 4567", "+39 333 123 4567"),
        ("(+39) 02/1234.5678", "(+39) 02/1234.5678"),
        ("\u202a+39\u00a0333\u2011123\u20114567\u202c", "+39 333-123-4567"),
        ("\u200b", None),
    ],
)
def test_phone_number_keeps_its_grouping(text: str, expected_number: str | None) -> None:
    assert clean_phone_number(text) == expected_number


@pytest.mark.parametrize(
    "text", ["call me", "12", "333+1234567", "*21*3331234567#", "333 1234567 / 334 7654321"]
)
def test_text_that_is_not_one_phone_number_is_refused(text: str) -> None:
    with pytest.raises(ValueError, match="phone number must"):
        clean_phone_number(text)
