"""The Jinja environments and text catalogs of emails and portal pages."""

import re
import tomllib
from importlib.resources import files
from typing import get_args

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from app.core.language import Language

# By section and key. Placeholders are filled with str.format.
TextCatalog = dict[str, dict[str, str]]


def create_environment(package_name: str) -> Environment:
    """Return an environment for the package's `templates` directory."""
    environment = Environment(
        loader=PackageLoader(package_name),
        autoescape=select_autoescape(["html"]),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    environment.filters["phone_url"] = _build_phone_url
    return environment


def load_text_catalogs(package_name: str) -> dict[Language, TextCatalog]:
    """Read the package's `texts/<language>.toml` files."""
    directory = files(package_name) / "texts"
    return {
        language: tomllib.loads((directory / f"{language}.toml").read_text(encoding="utf-8"))
        for language in get_args(Language)
    }


def get_plural_form(section: dict[str, str], key: str, count: int) -> str:
    return section[f"{key}_one" if count == 1 else f"{key}_other"]


def _build_phone_url(phone_number: str) -> str:
    return "tel:" + re.sub(r"[^0-9+]", "", phone_number)
