"""Keyed hashes of values that the database must not hold in clear text."""

import hmac

from app.core.config import Settings


def compute_keyed_hash(settings: Settings, *parts: str) -> str:
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, "\0".join(parts).encode(), "sha256").hexdigest()
