"""Argon2id hashing on a thread pool, so that it never blocks the event loop."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# Each hash takes 64 MiB, so the thread count bounds the memory of a sign-in burst.
MAX_CONCURRENT_HASHES = 2

_hasher = PasswordHasher()
_executor = ThreadPoolExecutor(MAX_CONCURRENT_HASHES, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_executor, _hasher.hash, _normalize_password(password))


async def verify_password(password_hash: str, password: str) -> bool:
    loop = asyncio.get_running_loop()
    try:
        return await loop.run_in_executor(
            _executor, _hasher.verify, password_hash, _normalize_password(password)
        )
    except VerifyMismatchError:
        return False


def _normalize_password(password: str) -> str:
    """Keyboards and password managers differ in whether "å" is one code point or two."""
    return unicodedata.normalize("NFC", password)
