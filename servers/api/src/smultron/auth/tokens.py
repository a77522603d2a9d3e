"""Random tokens. Only their hashes are stored."""

import hashlib

from authlib.common.security import generate_token

# Letters and digits only (285 bits), so a token needs no escaping in a URL.
TOKEN_LENGTH = 48


def create_token() -> str:
    return generate_token(TOKEN_LENGTH)


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()
