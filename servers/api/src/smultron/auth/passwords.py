"""Argon2id hashing on a thread pool, so that it never blocks the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# Each hash takes 64 MiB, so the thread count bounds the memory of a sign-in burst.
MAX_CONCURRENT_HASHES = 2

_hasher = PasswordHasher()
_executor = ThreadPoolExecutor(MAX_CONCURRENT_HASHES, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(_executor, _hasher.hash, password)


async def verify_password(password_hash: str, password: str) -> bool:
    loop = asyncio.get_running_loop()
    try:
        return await loop.run_in_executor(_executor, _hasher.verify, password_hash, password)
    except VerifyMismatchError:
        return False
