"""Keyed hashes of values that are guessable, such as recovery codes and IP addresses."""

import hmac

from pydantic import SecretStr


def compute_keyed_hash(secret_key: SecretStr, value: str) -> str:
    """Return the hex HMAC-SHA256 of value, which a copy of the database alone cannot reverse."""
    return hmac.digest(secret_key.get_secret_value().encode(), value.encode(), "sha256").hex()
