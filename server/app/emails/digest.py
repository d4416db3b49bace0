"""Orders, groups and truncates a list of jobs, requests and other updates."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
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
    # The job or request that `url` opens. Two tokens for it can differ in their expiry.
    target_id: UUID | None
    url: str | None = field(compare=False)
    needs_answer: bool
    amount: str | None = None
    quote: str | None = None


EntriesByProject = dict[DigestProject, list[DigestEntry]]


@dataclass(frozen=True)
class Digest:
    waiting: EntriesByProject
    updates: EntriesByProject
    omitted_count: int


def build_digest(
    entries: Sequence[DigestEntry], unloaded_count: int = 0, limit: int = MAX_LISTED_ENTRIES
) -> Digest:
    """List what needs an answer first. `unloaded_count` counts items that have no entry."""
    sorted_entries = sorted(entries, key=lambda entry: not entry.needs_answer)
    listed_entries = sorted_entries[:limit]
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
