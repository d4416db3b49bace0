"""The logo that is attached to every email and referenced by its HTML part."""

from pathlib import Path

LOGO_CONTENT_ID = "logo@benestare"
LOGO_PNG = Path(__file__).with_name("logo.png").read_bytes()
