import pytest

from tests.migrations.release_1_0 import read_row


@pytest.mark.parametrize(
    ("job_name", "expected_acceptance"),
    [
        ("approved_unanswered_job", "accepted"),
        ("invoiced_job", "accepted"),
        ("approved_rejected_job", "rejected"),
        ("requested_job", "pending"),
        ("unchecked_job", "pending"),
        ("job_of_rejected_request", "pending"),
        ("job_of_cancelled_approval", "pending"),
        ("directly_invoiced_job", "pending"),
    ],
)
def test_upgrade_accepts_only_unanswered_jobs_that_are_approved(
    upgraded_database_url: str, job_name: str, expected_acceptance: str
) -> None:
    assert read_row(upgraded_database_url, "job", job_name)["acceptance"] == expected_acceptance


@pytest.mark.parametrize(
    ("job_name", "expected_version"), [("approved_unanswered_job", 4), ("approved_accepted_job", 3)]
)
def test_upgrade_increments_the_version_of_a_job_that_it_accepts(
    upgraded_database_url: str, job_name: str, expected_version: int
) -> None:
    assert read_row(upgraded_database_url, "job", job_name)["version"] == expected_version


@pytest.mark.parametrize(
    ("job_name", "expected_answer", "expected_amount"),
    [
        ("unanswered_job", None, None),
        ("accepted_job", "accepted", 10),
        ("rejected_job", "rejected", None),
        ("edited_job", "accepted", 200),
        ("approved_unanswered_job", "accepted", 40),
    ],
)
def test_upgrade_fills_last_answer_and_accepted_amount(
    upgraded_database_url: str,
    job_name: str,
    expected_answer: str | None,
    expected_amount: int | None,
) -> None:
    job = read_row(upgraded_database_url, "job", job_name)

    assert (job["last_answer"], job["accepted_amount"]) == (expected_answer, expected_amount)


def test_event_of_release_1_0_has_no_text(upgraded_database_url: str) -> None:
    event = read_row(upgraded_database_url, "job_event", "edited_job_accepted")

    assert (event["title"], event["description"], event["amount"]) == (None, None, 200)
