"""The languages of the text that users read."""

from typing import Literal

Language = Literal["en", "it"]

DEFAULT_LANGUAGE: Language = "en"
