"""The job, request and invoice operations from which Hypothesis builds random sequences."""

from uuid import uuid4

import httpx
from hypothesis import strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    precondition,
    rule,
)

from tests.billing.calls import PRICE_ITEMS, Json

CUSTOMER_EMAIL = "customer@example.com"
OPEN_STATES = ("pending", "accepted", "modified")

AMOUNTS = strategies.none() | strategies.decimals(0, "99999999.99", places=2).map(str)
JOB_CHANGES = strategies.one_of(
    strategies.fixed_dictionaries({"amount": AMOUNTS, "priceItems": strategies.just([])}),
    strategies.fixed_dictionaries({"isBillable": strategies.booleans()}),
    strategies.just({"priceItems": PRICE_ITEMS}),
)
# An index wraps around the list that it selects from, so every index is valid.
INDEXES = strategies.integers(0, 11)
INDEX_LISTS = strategies.lists(INDEXES, min_size=1, max_size=3, unique=True)


def select_item(items: list[Json], index: int) -> Json:
    return items[index % len(items)]


def select_line_job_ids(request: Json, line_indexes: list[int]) -> list[str]:
    return [select_item(request["lines"], index)["jobId"] for index in line_indexes]


def send_operation(client: httpx.Client, method: str, path: str, **body: object) -> httpx.Response:
    """Send a well-formed call, which the server either applies or refuses with 403 or 409."""
    response = client.request(method, path, json=body)
    assert response.is_success or response.status_code in (403, 409), response.text
    return response


class BillingOperations(RuleBasedStateMachine):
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
        self.invite_customer()

    def teardown(self) -> None:
        # An archived project is left out of the totals of the next example.
        send_operation(self.provider, "PATCH", self.project_path, archived=True)

    def apply_operation(self, client: httpx.Client, method: str, path: str, **body: object) -> None:
        self.last_response = send_operation(client, method, path, **body)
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

    def get_job_versions(self, job_ids: list[str]) -> dict[str, int]:
        return {job["id"]: job["version"] for job in self.jobs if job["id"] in job_ids}

    def link_invoice(self, job_ids: list[str]) -> None:
        body = {
            "id": str(uuid4()),
            "jobIds": job_ids,
            "jobVersions": self.get_job_versions(job_ids),
            "externalNumber": uuid4().hex,
            "invoiceDate": "2025-06-30",
        }
        self.apply_operation(self.provider, "POST", f"{self.project_path}/invoices", **body)

    @initialize(amounts=strategies.lists(AMOUNTS, min_size=6, max_size=6))
    def create_done_jobs_in_each_billing_status(self, amounts: list[str | None]) -> None:
        for amount in amounts:
            self.create_job(amount, "done")
        self.answer_job(1, "reject")
        self.answer_job(2, "accept")
        self.edit_job(2, {"description": "Edited after acceptance"})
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
    @rule(index=INDEXES, changes=JOB_CHANGES)
    def edit_job(self, index: int, changes: Json) -> None:
        job = select_item(self.jobs, index)
        path = f"/jobs/{job['id']}"
        self.apply_operation(self.provider, "PATCH", path, version=job["version"], **changes)

    @precondition(lambda self: self.jobs)
    @rule(index=INDEXES, action=strategies.sampled_from(["accept", "reject"]))
    def answer_job(self, index: int, action: str) -> None:
        job = select_item(self.jobs, index)
        path = f"/jobs/{job['id']}/{action}"
        self.apply_operation(self.customer, "POST", path, version=job["version"])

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
        body = {"jobIds": job_ids, "jobVersions": self.get_job_versions(job_ids)}
        self.apply_operation(self.provider, "POST", path, id=str(uuid4()), **body)

    @precondition(lambda self: self.list_open_requests())
    @rule(index=INDEXES, line_indexes=INDEX_LISTS)
    def approve_request(self, index: int, line_indexes: list[int]) -> None:
        request = select_item(self.list_open_requests(), index)
        job_ids = select_line_job_ids(request, line_indexes)
        path = f"/billing-requests/{request['id']}/approve"
        body = {"jobIds": job_ids, "jobVersions": self.get_job_versions(job_ids)}
        self.apply_operation(self.customer, "POST", path, **body)

    @precondition(lambda self: self.list_open_requests())
    @rule(index=INDEXES)
    def approve_request_with_stale_version(self, index: int) -> None:
        request = select_item(self.list_open_requests(), index)
        [job_id] = select_line_job_ids(request, [0])
        path = f"/billing-requests/{request['id']}/approve"
        self.apply_operation(self.customer, "POST", path, jobIds=[job_id], jobVersions={job_id: 0})
        assert self.requests == self.previous_requests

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

    @precondition(lambda self: self.invoices)
    @rule(index=INDEXES)
    def correct_invoice(self, index: int) -> None:
        path = f"/invoices/{select_item(self.invoices, index)['id']}"
        self.apply_operation(self.provider, "PATCH", path, externalNumber=uuid4().hex)

    @rule(vat_rate=strategies.sampled_from([None, "0", "22"]))
    def set_vat_rate(self, vat_rate: str | None) -> None:
        self.apply_operation(self.provider, "PATCH", self.project_path, vatRate=vat_rate)

    @precondition(lambda self: self.membership is None)
    @rule()
    def invite_customer(self) -> None:
        path = f"{self.project_path}/members"
        self.apply_operation(self.provider, "POST", path, email=CUSTOMER_EMAIL)
        self.membership = self.last_response.json()

    @precondition(lambda self: self.membership)
    @rule()
    def remove_customer(self) -> None:
        self.apply_operation(self.provider, "DELETE", f"/members/{self.membership['id']}")
        self.membership = None

    @precondition(lambda self: self.membership)
    @rule(can_approve=strategies.booleans())
    def set_can_approve(self, can_approve: bool) -> None:
        path = f"/members/{self.membership['id']}"
        self.apply_operation(self.provider, "PATCH", path, canApprove=can_approve)
        self.membership = self.last_response.json()
