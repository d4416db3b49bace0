"""Reads commands from the manual, so that the tests run what it tells an operator to run."""

import re

from dev.databases import SERVER_DIRECTORY

DOCS_DIRECTORY = SERVER_DIRECTORY.parent / "docs"


def read_code_block(page_name: str, keyword: str) -> str:
    """Return the page's only fenced code block that contains `keyword`."""
    page = (DOCS_DIRECTORY / page_name).read_text()
    blocks: list[str] = re.findall(r"^```\w+\n(.*?)^```$", page, re.MULTILINE | re.DOTALL)
    [block] = [block for block in blocks if keyword in block]
    return block
