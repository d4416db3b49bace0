"""Cleans email addresses and phone numbers as people type and paste them."""

import re
import unicodedata

# An address in angle brackets, after a name. A separator after an "@" would start a second address.
NAMED_ADDRESS_PATTERN = re.compile(r"[^<>@]*(?:@[^<>,;\r\n]*)?<([^<>]*)>")
ADDRESS_DELIMITERS = ' \t\r\n,;."“”'
PHONE_NUMBER_PATTERN = re.compile(r"\(?\+?[0-9 ()./-]+")
MIN_PHONE_DIGIT_COUNT = 5
# E.164's 15 digits, after a call prefix such as 00.
MAX_PHONE_DIGIT_COUNT = 17


def extract_email_address(text: str) -> str:
    """Return the address in `text`, such as "Anna <anna@example.com>", without validating it."""
    address = _remove_format_characters(text).strip().strip(ADDRESS_DELIMITERS)
    if match := NAMED_ADDRESS_PATTERN.fullmatch(address):
        address = match[1].strip()
    return address.lower().removeprefix("mailto:")


def clean_phone_number(text: str) -> str | None:
    """Return `text` in ASCII with its grouping, or None if it is blank.

    Raises ValueError unless it is one number that a phone can dial.
    """
    normalized_text = unicodedata.normalize("NFKC", _remove_format_characters(text))
    phone_number = " ".join(re.sub("[\u2010-\u2015\u2212]", "-", normalized_text).split())
    if not phone_number:
        return None
    if not PHONE_NUMBER_PATTERN.fullmatch(phone_number):
        raise ValueError("phone number must consist of digits and separators, after an optional +")
    digit_count = sum(character.isdigit() for character in phone_number)
    if not MIN_PHONE_DIGIT_COUNT <= digit_count <= MAX_PHONE_DIGIT_COUNT:
        raise ValueError(
            f"phone number must have {MIN_PHONE_DIGIT_COUNT} to {MAX_PHONE_DIGIT_COUNT} digits"
        )
    return phone_number


def _remove_format_characters(text: str) -> str:
    """Remove invisible characters, such as the direction marks that a contacts app copies."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")
