"""Reads HTML and submits its form, as a browser without JavaScript does."""

import re
from dataclasses import dataclass
from html import unescape
from html.parser import HTMLParser

from httpx import AsyncClient, Response


class _InputParser(HTMLParser):
    """Collects the values that a form's <input> elements would submit."""

    def __init__(self) -> None:
        super().__init__()
        self.values_by_name: dict[str, list[str]] = {}

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        attributes = dict(attrs)
        is_unchecked = attributes.get("type") == "checkbox" and "checked" not in attributes
        if tag == "input" and not is_unchecked:
            self.values_by_name.setdefault(attributes["name"], []).append(attributes["value"])


@dataclass(frozen=True)
class Page:
    client: AsyncClient
    response: Response

    @property
    def status_code(self) -> int:
        return self.response.status_code

    @property
    def html(self) -> str:
        return self.response.text

    @property
    def text(self) -> str:
        return extract_text(self.html)

    @property
    def actions(self) -> list[str]:
        return re.findall(r'name="action" value="(\w+)"', self.html)

    @property
    def inputs(self) -> dict[str, list[str]]:
        parser = _InputParser()
        parser.feed(self.html)
        return parser.values_by_name

    async def reload_page(self) -> "Page":
        return await open_page(self.client, str(self.response.url))

    async def submit_form(self, action: str | None, **fields: object) -> "Page":
        """Submit the form's inputs, overridden by `fields`, and follow a redirect."""
        data = self.inputs | fields | ({} if action is None else {"action": action})
        response = await self.client.post(self.response.url, data=data, follow_redirects=True)
        return Page(self.client, response)


async def open_page(client: AsyncClient, url: str) -> Page:
    return Page(client, await client.get(url))


def extract_text(html: str) -> str:
    return " ".join(unescape(re.sub(r"<[^>]*>", " ", html)).split())


def extract_html_urls(html: str) -> list[str]:
    return re.findall(r'href="(https://[^"]+)"', html)


def extract_text_urls(text: str) -> list[str]:
    return re.findall(r"https://\S+", text)
