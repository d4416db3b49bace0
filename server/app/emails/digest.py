"""Orders, groups and truncates a list of jobs, requests and other updates."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

MAX_LISTED_ENTRIES = 30


@dataclass(frozen=True)
class DigestProject:
    id: UUID
    name: str
    # None in the provider's own digest.
    provider_name: str | None


@dataclass(frozen=True)
class DigestEntry:
    project: DigestProject
    title: str
    url: str | None
    needs_answer: bool
    amount: str | None = None
    quote: str | None = None


EntriesByProject = dict[DigestProject, list[DigestEntry]]


@dataclass(frozen=True)
class Digest:
    waiting: EntriesByProject
    updates: EntriesByProject
    omitted_count: int


def build_digest(entries: Sequence[DigestEntry], unloaded_count: int = 0) -> Digest:
    """List what needs an answer first. `unloaded_count` counts items that have no entry."""
    sorted_entries = sorted(entries, key=lambda entry: not entry.needs_answer)
    listed_entries = sorted_entries[:MAX_LISTED_ENTRIES]
    return Digest(
        waiting=_group_by_project([entry for entry in listed_entries if entry.needs_answer]),
        updates=_group_by_project([entry for entry in listed_entries if not entry.needs_answer]),
        omitted_count=len(entries) - len(listed_entries) + unloaded_count,
    )


def _group_by_project(entries: list[DigestEntry]) -> EntriesByProject:
    entries_by_project: EntriesByProject = defaultdict(list)
    for entry in entries:
        entries_by_project[entry.project].append(entry)
    return entries_by_project
