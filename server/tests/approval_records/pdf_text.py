from io import BytesIO

from pypdf import PdfReader


def extract_text(pdf: bytes) -> str:
    """Return the text of all pages, with each run of whitespace as one space."""
    page_texts = [page.extract_text() for page in PdfReader(BytesIO(pdf)).pages]
    return " ".join(" ".join(page_texts).split())
