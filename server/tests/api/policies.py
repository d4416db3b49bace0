"""Who may call an operation: each policy maps a caller to its expected error code, or to None."""

from enum import StrEnum

from httpx import AsyncClient


class Caller(StrEnum):
    PROVIDER = "provider"
    CUSTOMER = "customer"
    REMOVED_CUSTOMER = "removed_customer"
    NON_MEMBER = "non_member"
    ANONYMOUS = "anonymous"


Clients = dict[Caller, AsyncClient]
Policy = dict[Caller, str | None]

ANYONE: Policy = dict.fromkeys(Caller)
ANY_USER: Policy = ANYONE | {Caller.ANONYMOUS: "unauthenticated"}
PARTICIPANT: Policy = ANY_USER | {
    Caller.REMOVED_CUSTOMER: "membership_removed",
    Caller.NON_MEMBER: "not_found",
}
PROVIDER: Policy = PARTICIPANT | {Caller.CUSTOMER: "forbidden"}
CUSTOMER: Policy = PARTICIPANT | {Caller.PROVIDER: "forbidden"}
