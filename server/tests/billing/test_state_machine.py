"""Random sequences of job, request and invoice operations against a live server."""

import asyncio
from collections import Counter
from datetime import timedelta
from decimal import Decimal

import httpx
import hypothesis
from hypothesis.stateful import (
    invariant,
    run_state_machine_as_test,
)
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.config import Settings
from app.models.user import User
from tests.billing.calls import Json
from tests.billing.operations import CUSTOMER_EMAIL, BillingOperations
from tests.support.factories import create_token, create_user
from tests.support.server_fixtures import LiveServer

HTTP_TIMEOUT_SECONDS = 30
SNAPSHOT_FIELDS = ("jobId", "title", "description", "amount", "priceItems", "doneAt")
FLAG_FIELDS = ("acceptance", "lastAnswer", "acceptedAmount")
HYPOTHESIS_SETTINGS = hypothesis.settings(
    max_examples=8,
    stateful_step_count=30,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)


def select_line_fields(request: Json, names: tuple[str, ...]) -> list[Json]:
    return [{name: line[name] for name in names} for line in request["lines"]]


class BillingStateMachine(BillingOperations):
    def list_request_changes(self) -> list[tuple[Json, Json]]:
        """Return each request as it was before the last operation, and as it is now."""
        requests_by_id = {request["id"]: request for request in self.requests}
        return [(request, requests_by_id[request["id"]]) for request in self.previous_requests]

    @invariant()
    def check_each_held_job_is_in_one_open_request(self) -> None:
        held_job_ids = Counter()
        for request in self.list_open_requests():
            is_pending = request["state"] == "pending"
            held_job_ids.update(request["requestedJobIds" if is_pending else "heldJobIds"])
        assert held_job_ids == Counter(
            job["id"] for job in self.jobs if job["billingStatus"] in ("requested", "approved")
        )

    @invariant()
    def check_each_approved_job_has_an_approval_and_is_accepted(self) -> None:
        requests_by_id = {request["id"]: request for request in self.requests}
        for job in self.jobs:
            if job["billingStatus"] == "approved":
                assert job["id"] in requests_by_id[job["billingRequestId"]]["approvedJobIds"]
                assert job["acceptance"] == "accepted"

    @invariant()
    def check_each_invoiced_job_is_in_one_invoice(self) -> None:
        invoiced_job_ids = Counter(job["id"] for item in self.invoices for job in item["jobs"])
        assert invoiced_job_ids == Counter(job["id"] for job in self.jobs if job["invoiceId"])

    @invariant()
    def check_locked_job_amounts_are_unchanged(self) -> None:
        amounts_by_job_id = {job["id"]: job["amount"] for job in self.jobs}
        for job in self.previous_jobs:
            if job["billingStatus"] in ("requested", "approved", "invoiced"):
                assert amounts_by_job_id[job["id"]] == job["amount"]

    @invariant()
    def check_request_snapshots_and_approvals_are_unchanged(self) -> None:
        for before, after in self.list_request_changes():
            assert select_line_fields(after, SNAPSHOT_FIELDS) == select_line_fields(
                before, SNAPSHOT_FIELDS
            )
            assert after["requestedGrossAmount"] == before["requestedGrossAmount"]
            assert before["approvedAmount"] in (None, after["approvedAmount"])

    @invariant()
    def check_closed_request_keeps_flags_from_before_closing(self) -> None:
        for before, after in self.list_request_changes():
            if after["state"] != "pending":
                assert select_line_fields(after, FLAG_FIELDS) == select_line_fields(
                    before, FLAG_FIELDS
                )

    @invariant()
    def check_pending_request_shows_acceptance_of_its_jobs(self) -> None:
        acceptances_by_job_id = {job["id"]: job["acceptance"] for job in self.jobs}
        for request in self.requests:
            if request["state"] == "pending":
                for line in request["lines"]:
                    assert line["acceptance"] == acceptances_by_job_id[line["jobId"]]

    @invariant()
    def check_closing_request_accepts_only_approved_jobs(self) -> None:
        acceptances_by_job_id = {job["id"]: job["acceptance"] for job in self.jobs}
        for before, after in self.list_request_changes():
            if before["state"] == "pending" and after["state"] != "pending":
                for line in before["lines"]:
                    is_approved = line["jobId"] in (after["approvedJobIds"] or [])
                    expected = "accepted" if is_approved else line["acceptance"]
                    assert acceptances_by_job_id[line["jobId"]] == expected

    @invariant()
    def check_only_approver_answers_request(self) -> None:
        for before, after in self.list_request_changes():
            if after["answeredAt"] != before["answeredAt"]:
                assert self.membership is not None
                assert self.membership["canApprove"]

    @invariant()
    def check_retry_of_closing_call_returns_unchanged_request(self) -> None:
        call = self.last_response.request
        if self.last_response.is_success and call.url.path.startswith("/billing-requests/"):
            # The stored call has its sender's Authorization header, so either client can resend it.
            assert self.provider.send(call).json() == self.last_response.json()

    @invariant()
    def check_no_charge_job_is_never_billed(self) -> None:
        for job in self.jobs:
            if not job["isBillable"]:
                assert (job["billingRequestId"], job["invoiceId"]) == (None, None)

    @invariant()
    def check_invoiced_jobs_are_unchanged(self) -> None:
        previous_invoices_by_id = {invoice["id"]: invoice for invoice in self.previous_invoices}
        for invoice in self.invoices:
            if invoice["id"] in previous_invoices_by_id:
                assert invoice["jobs"] == previous_invoices_by_id[invoice["id"]]["jobs"]

    @invariant()
    def check_totals_equal_recount(self) -> None:
        start = (get_current_time() - timedelta(days=1)).isoformat()
        params = dict.fromkeys(("dayStart", "weekStart", "monthStart", "yearStart"), start)
        totals = self.provider.get("/totals", params=params).raise_for_status().json()
        done_jobs = [job for job in self.jobs if job["status"] == "done"]
        uninvoiced_jobs = [job for job in done_jobs if job["isBillable"] and not job["invoiceId"]]
        uninvoiced_amount = sum(Decimal(job["amount"] or 0) for job in uninvoiced_jobs)
        assert totals["todoCount"] == len(self.jobs) - len(done_jobs)
        assert totals["doneYearCount"] == len(done_jobs)
        assert totals["uninvoicedCount"] == len(uninvoiced_jobs)
        assert Decimal(totals["uninvoicedAmount"]) == uninvoiced_amount


def open_client(server: LiveServer, token: str) -> httpx.Client:
    return httpx.Client(
        base_url=server.base_url,
        headers={"Authorization": f"Bearer {token}"},
        timeout=HTTP_TIMEOUT_SECONDS,
        trust_env=False,
    )


async def test_invariants_hold_under_random_operations(
    live_server: LiveServer, session: AsyncSession, settings: Settings, provider: User
) -> None:
    customer = await create_user(session, email=CUSTOMER_EMAIL)
    with (
        open_client(
            live_server, await create_token(session, settings, provider)
        ) as provider_client,
        open_client(
            live_server, await create_token(session, settings, customer)
        ) as customer_client,
    ):
        # Hypothesis is synchronous, and the server needs this thread's event loop.
        await asyncio.to_thread(
            run_state_machine_as_test,
            lambda: BillingStateMachine(provider_client, customer_client),
            settings=HYPOTHESIS_SETTINGS,
        )
