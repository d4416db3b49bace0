"""Cleans email addresses and phone numbers as people type and paste them."""

import re
import unicodedata

# What sets an address apart from a name or a label. A space or a comma does not: in
# "anna neri@example.com" it is a typing error, and the rest is another person's address.
PART_SEPARATOR_PATTERN = re.compile(r'[<>()\[\]«»"“”]|mailto:|:\s')
MAILTO_QUERY_PATTERN = re.compile(r"\?(subject|body)=\S*")
OUTER_PUNCTUATION = " ,;.'‘’"
PHONE_NUMBER_PATTERN = re.compile(r"\(?\+?[0-9 ()./-]+")
MIN_PHONE_DIGIT_COUNT = 5
# E.164's 15 digits, after a call prefix such as 00.
MAX_PHONE_DIGIT_COUNT = 17


def extract_email_address(text: str) -> str:
    """Return the address in `text`, such as "Anna <anna@example.com>", without validating it.

    Raises ValueError unless `text` holds exactly one.
    """
    normalized_text = " ".join(_remove_format_characters(text).lower().split())
    parts = PART_SEPARATOR_PATTERN.split(MAILTO_QUERY_PATTERN.sub("", normalized_text))
    addresses = {part.strip(OUTER_PUNCTUATION) for part in parts if "@" in part}
    if len(addresses) != 1:
        raise ValueError(f"email must hold exactly one address, but has {len(addresses)}")
    return addresses.pop()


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
