"""The fonts, colours and paragraph styles of the PDF, which follow the app's theme."""

import unicodedata
from html import escape
from pathlib import Path

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

# PDF's built-in fonts end at Western European letters. Inter has all Latin, Greek and Cyrillic.
FONT_DIRECTORY = Path(__file__).with_name("fonts")
REGULAR_FONT = "Inter-Regular"
STRONG_FONT = "Inter-SemiBold"
_REGULAR_TYPEFACE = TTFont(REGULAR_FONT, FONT_DIRECTORY / f"{REGULAR_FONT}.ttf")
registerFont(_REGULAR_TYPEFACE)
registerFont(TTFont(STRONG_FONT, FONT_DIRECTORY / f"{STRONG_FONT}.ttf"))

TEXT_COLOR = HexColor("#0f172a")
SECONDARY_TEXT_COLOR = HexColor("#566379")
PRIMARY_COLOR = HexColor("#0f766e")
RULE_COLOR = HexColor("#e2e8f0")
PANEL_COLOR = HexColor("#f0f4ff")
WARNING_TEXT_COLOR = HexColor("#92400e")
WARNING_PANEL_COLOR = HexColor("#fef3c7")

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9.5, leading=14, textColor=TEXT_COLOR)
STRONG = ParagraphStyle("strong", BODY, fontName=STRONG_FONT, fontSize=10.5)
CAPTION = ParagraphStyle("caption", BODY, fontSize=9, textColor=SECONDARY_TEXT_COLOR)
HEADLINE = ParagraphStyle("headline", STRONG, fontSize=20, leading=26, spaceAfter=14)
SECTION_TITLE = ParagraphStyle(
    "section_title", STRONG, fontSize=12, leading=16, textColor=PRIMARY_COLOR
)
WARNING = ParagraphStyle("warning", STRONG, fontSize=9.5, textColor=WARNING_TEXT_COLOR)
TOTAL = ParagraphStyle("total", STRONG, fontSize=13, leading=18, alignment=TA_RIGHT)
STRONG_AMOUNT = ParagraphStyle("strong_amount", STRONG, alignment=TA_RIGHT)
CAPTION_AMOUNT = ParagraphStyle("caption_amount", CAPTION, alignment=TA_RIGHT)


def build_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    """Set `text` literally, with its line breaks. ReportLab would otherwise parse it as markup."""
    # ReportLab cannot position a combining accent, so each is composed with its letter.
    composed_text = unicodedata.normalize("NFC", text)
    printable_text = "".join(_replace_missing_glyph(character) for character in composed_text)
    return Paragraph("<br/>".join(escape(printable_text).splitlines()), style)


def _replace_missing_glyph(character: str) -> str:
    """Return a box for a visible character that the font lacks, which would otherwise vanish."""
    if ord(character) in _REGULAR_TYPEFACE.face.charToGlyph or character.isspace():
        return character
    is_invisible = unicodedata.category(character) in ("Cc", "Cf", "Mn")
    return "" if is_invisible else "\N{WHITE SQUARE}"
