"""The requests of release 1.0 gain the snapshots that their rows and history can prove."""

from decimal import Decimal

import pytest
from psycopg.rows import DictRow

from dev.databases import migrate_database
from tests.migrations.release_1_0 import get_id, query_rows, read_row

INSERT_EDIT = """
    INSERT INTO job_event (id, job_id, kind, at, amount)
    VALUES (gen_random_uuid(), %s, 'edited', %s, %s) RETURNING id
"""


def read_line(database_url: str, job_name: str) -> DictRow:
    statement = "SELECT * FROM billing_request_line WHERE job_id = %s"
    [line] = query_rows(database_url, statement, get_id(job_name))
    return line


def read_snapshots(database_url: str, request_name: str) -> list[DictRow]:
    statement = "SELECT * FROM answer_snapshot WHERE billing_request_id = %s"
    return query_rows(database_url, statement, get_id(request_name))


@pytest.mark.parametrize(
    ("request_name", "expected"),
    [("accepted_request", "app"), ("rejected_request", "app"), ("cancelled_request", None)],
)
def test_answered_request_gets_app_channel(
    upgraded_database_url: str, request_name: str, expected: str | None
) -> None:
    request = read_row(upgraded_database_url, "billing_request", request_name)

    assert request["answer_channel"] == expected


def test_answered_request_gets_snapshot_of_its_parties(upgraded_database_url: str) -> None:
    assert read_snapshots(upgraded_database_url, "modified_request") == [
        {
            "billing_request_id": get_id("modified_request"),
            "provider_name": "Marco Ferri",
            "project_name": "Caffè Centrale",
            "customer_company": "Conti S.r.l.",
            "answered_by_name": "Giulia Conti",
            "answered_by_email": "customer@example.com",
        }
    ]


def test_answer_of_deleted_account_gets_snapshot_without_name(upgraded_database_url: str) -> None:
    [snapshot] = read_snapshots(upgraded_database_url, "rejected_request")

    assert snapshot["answered_by_name"] is None


def test_unanswered_request_gets_no_snapshot(upgraded_database_url: str) -> None:
    assert read_snapshots(upgraded_database_url, "cancelled_request") == []


def test_line_gets_description_of_unedited_job(upgraded_database_url: str) -> None:
    assert read_line(upgraded_database_url, "unchecked_job")["description"] == "Macchina del caffè"


def test_line_gets_no_description_of_job_edited_since(release_1_0_database_url: str) -> None:
    query_rows(release_1_0_database_url, INSERT_EDIT, get_id("unchecked_job"), "2025-06-15Z", 70)

    migrate_database(release_1_0_database_url)

    assert read_line(release_1_0_database_url, "unchecked_job")["description"] == ""


@pytest.mark.parametrize(
    ("job_name", "expected"),
    [
        ("approved_unanswered_job", ("pending", None, None)),
        ("approved_rejected_job", ("rejected", "rejected", None)),
        ("approved_accepted_job", ("accepted", "accepted", Decimal(60))),
        ("deleted_job", ("pending", None, None)),
    ],
)
def test_closed_line_gets_answer_from_before_closing(
    upgraded_database_url: str, job_name: str, expected: tuple[object, ...]
) -> None:
    line = read_line(upgraded_database_url, job_name)

    assert (line["acceptance"], line["last_answer"], line["accepted_amount"]) == expected


def test_closed_line_is_flagged_if_amount_changed_after_acceptance(
    release_1_0_database_url: str,
) -> None:
    job_id = get_id("approved_accepted_job")
    query_rows(release_1_0_database_url, INSERT_EDIT, job_id, "2025-06-04Z", 650)

    migrate_database(release_1_0_database_url)

    line = read_line(release_1_0_database_url, "approved_accepted_job")
    assert (line["acceptance"], line["last_answer"]) == ("pending", "accepted")
