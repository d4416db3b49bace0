"""Random sequences of job, request and invoice operations against a live server."""

import asyncio
from collections import Counter
from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import httpx
import hypothesis
from hypothesis import strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.config import Settings
from app.models.user import User
from tests.billing.calls import Json
from tests.support.factories import create_token, create_user
from tests.support.server_fixtures import LiveServer

CUSTOMER_EMAIL = "customer@example.com"
OPEN_STATES = ("pending", "accepted", "modified")
HTTP_TIMEOUT_SECONDS = 30

AMOUNTS = strategies.none() | strategies.decimals(0, "99999999.99", places=2).map(str)
# An index wraps around the list that it selects from, so every index is valid.
INDEXES = strategies.integers(0, 11)
INDEX_LISTS = strategies.lists(INDEXES, min_size=1, max_size=3, unique=True)
HYPOTHESIS_SETTINGS = hypothesis.settings(
    max_examples=10,
    stateful_step_count=25,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)


def select_item(items: list[Json], index: int) -> Json:
    return items[index % len(items)]


def select_line_job_ids(request: Json, line_indexes: list[int]) -> list[str]:
    return [select_item(request["lines"], index)["jobId"] for index in line_indexes]


def send_operation(client: httpx.Client, method: str, path: str, **body: object) -> None:
    """Send a well-formed call, which the server either applies or refuses as a conflict."""
    response = client.request(method, path, json=body)
    assert response.is_success or response.status_code == 409, response.text


class BillingStateMachine(RuleBasedStateMachine):
    def __init__(self, provider: httpx.Client, customer: httpx.Client) -> None:
        super().__init__()
        self.provider = provider
        self.customer = customer
        self.project_id = str(uuid4())
        self.project_path = f"/projects/{self.project_id}"
        self.previous_jobs: list[Json] = []
        self.jobs: list[Json] = []
        self.previous_requests: list[Json] = []
        self.requests: list[Json] = []
        self.previous_invoices: list[Json] = []
        self.invoices: list[Json] = []
        send_operation(provider, "POST", "/projects", id=self.project_id, name="Project")
        send_operation(provider, "POST", f"{self.project_path}/members", email=CUSTOMER_EMAIL)

    def teardown(self) -> None:
        # An archived project is left out of the totals of the next example.
        send_operation(self.provider, "PATCH", self.project_path, archived=True)

    def apply_operation(self, client: httpx.Client, method: str, path: str, **body: object) -> None:
        send_operation(client, method, path, **body)
        self.previous_jobs, self.jobs = self.jobs, self.fetch_items("/jobs")
        self.previous_requests, self.requests = self.requests, self.fetch_items("/billing-requests")
        self.previous_invoices, self.invoices = self.invoices, self.fetch_items("/invoices")

    def fetch_items(self, path: str) -> list[Json]:
        response = self.provider.get(path, params={"projectId": self.project_id, "limit": 100})
        return response.raise_for_status().json()["items"]

    def select_job_ids(self, indexes: list[int]) -> list[str]:
        return [select_item(self.jobs, index)["id"] for index in indexes]

    def list_open_requests(self) -> list[Json]:
        return [request for request in self.requests if request["state"] in OPEN_STATES]

    def link_invoice(self, job_ids: list[str]) -> None:
        body = {
            "id": str(uuid4()),
            "jobIds": job_ids,
            "externalNumber": uuid4().hex,
            "invoiceDate": "2025-06-30",
        }
        self.apply_operation(self.provider, "POST", f"{self.project_path}/invoices", **body)

    @initialize(amounts=strategies.lists(AMOUNTS, min_size=6, max_size=6))
    def create_done_jobs_in_each_billing_status(self, amounts: list[str | None]) -> None:
        for amount in amounts:
            self.create_job(amount, "done")
        self.create_request([0, 1, 2])
        self.approve_request(0, [0, 1])
        self.create_request([2, 3])
        self.link_any_jobs([4])

    @rule(amount=AMOUNTS, status=strategies.sampled_from(["done", "todo"]))
    def create_job(self, amount: str | None, status: str) -> None:
        path = f"{self.project_path}/jobs"
        body = {"id": str(uuid4()), "title": "Job", "amount": amount, "status": status}
        self.apply_operation(self.provider, "POST", path, **body)

    @precondition(lambda self: self.jobs)
    @rule(index=INDEXES, amount=AMOUNTS)
    def edit_job(self, index: int, amount: str | None) -> None:
        job = select_item(self.jobs, index)
        path = f"/jobs/{job['id']}"
        self.apply_operation(self.provider, "PATCH", path, version=job["version"], amount=amount)

    @precondition(lambda self: self.jobs)
    @rule(index=INDEXES)
    def toggle_job_status(self, index: int) -> None:
        job = select_item(self.jobs, index)
        action = "reopen" if job["status"] == "done" else "complete"
        path = f"/jobs/{job['id']}/{action}"
        self.apply_operation(self.provider, "POST", path, version=job["version"])

    @precondition(lambda self: self.jobs)
    @rule(index=INDEXES)
    def delete_job(self, index: int) -> None:
        job = select_item(self.jobs, index)
        self.apply_operation(self.provider, "DELETE", f"/jobs/{job['id']}")

    @precondition(lambda self: self.jobs)
    @rule(indexes=INDEX_LISTS)
    def create_request(self, indexes: list[int]) -> None:
        path = f"{self.project_path}/billing-requests"
        job_ids = self.select_job_ids(indexes)
        self.apply_operation(self.provider, "POST", path, id=str(uuid4()), jobIds=job_ids)

    @precondition(lambda self: self.list_open_requests())
    @rule(index=INDEXES, line_indexes=INDEX_LISTS)
    def approve_request(self, index: int, line_indexes: list[int]) -> None:
        request = select_item(self.list_open_requests(), index)
        job_ids = select_line_job_ids(request, line_indexes)
        path = f"/billing-requests/{request['id']}/approve"
        self.apply_operation(self.customer, "POST", path, jobIds=job_ids)

    @precondition(lambda self: self.list_open_requests())
    @rule(index=INDEXES)
    def reject_request(self, index: int) -> None:
        request = select_item(self.list_open_requests(), index)
        self.apply_operation(self.customer, "POST", f"/billing-requests/{request['id']}/reject")

    @precondition(lambda self: self.list_open_requests())
    @rule(index=INDEXES)
    def cancel_request(self, index: int) -> None:
        request = select_item(self.list_open_requests(), index)
        self.apply_operation(self.provider, "POST", f"/billing-requests/{request['id']}/cancel")

    @precondition(lambda self: self.jobs)
    @rule(indexes=INDEX_LISTS)
    def link_any_jobs(self, indexes: list[int]) -> None:
        self.link_invoice(self.select_job_ids(indexes))

    @precondition(lambda self: self.list_open_requests())
    @rule(index=INDEXES, line_indexes=INDEX_LISTS)
    def link_request_jobs(self, index: int, line_indexes: list[int]) -> None:
        request = select_item(self.list_open_requests(), index)
        self.link_invoice(select_line_job_ids(request, line_indexes))

    @precondition(lambda self: self.invoices)
    @rule(index=INDEXES)
    def unlink_invoice(self, index: int) -> None:
        invoice = select_item(self.invoices, index)
        self.apply_operation(self.provider, "DELETE", f"/invoices/{invoice['id']}")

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
    def check_each_approved_job_has_an_approval(self) -> None:
        requests_by_id = {request["id"]: request for request in self.requests}
        for job in self.jobs:
            if job["billingStatus"] == "approved":
                assert job["id"] in requests_by_id[job["billingRequestId"]]["approvedJobIds"]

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
    def check_request_lines_and_approvals_are_unchanged(self) -> None:
        requests_by_id = {request["id"]: request for request in self.requests}
        for previous_request in self.previous_requests:
            request = requests_by_id[previous_request["id"]]
            assert request["lines"] == previous_request["lines"]
            assert previous_request["approvedAmount"] in (None, request["approvedAmount"])

    @invariant()
    def check_linked_invoices_are_unchanged(self) -> None:
        previous_invoices_by_id = {invoice["id"]: invoice for invoice in self.previous_invoices}
        for invoice in self.invoices:
            if invoice["id"] in previous_invoices_by_id:
                assert invoice == previous_invoices_by_id[invoice["id"]]

    @invariant()
    def check_totals_equal_recount(self) -> None:
        start = (get_current_time() - timedelta(days=1)).isoformat()
        params = dict.fromkeys(("dayStart", "weekStart", "monthStart", "yearStart"), start)
        totals = self.provider.get("/totals", params=params).raise_for_status().json()
        done_jobs = [job for job in self.jobs if job["status"] == "done"]
        uninvoiced_jobs = [job for job in done_jobs if job["invoiceId"] is None]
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
