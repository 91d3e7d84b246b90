"""Argon2id password hashing, off the event loop."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# OWASP's recommended parameters.
_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
# Each hash takes 19 MiB, so the thread count bounds the memory that a burst of sign-ins uses.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(_executor.submit(_hasher.hash, _normalize_password(password)))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """password_hash is None for an unknown account, which takes as long as a known one."""
    if password_hash is None:
        await hash_password(password)
        return False
    try:
        return await asyncio.wrap_future(
            _executor.submit(_hasher.verify, password_hash, _normalize_password(password))
        )
    except VerifyMismatchError:
        return False


def _normalize_password(password: str) -> str:
    """Keyboards differ in whether an accented letter is one code point or two."""
    return unicodedata.normalize("NFC", password)
