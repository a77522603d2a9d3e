import pytest

from smultron.core.body_limit import DEFAULT_MAX_BODY_BYTES
from tests.support.errors import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_an_unknown_path_has_the_error_shape(anonymous_client):
    assert get_error(await anonymous_client.get("/unknown")) == (404, "not_found")


async def test_an_unknown_method_has_the_error_shape(anonymous_client):
    assert get_error(await anonymous_client.put("/auth/login")) == (405, "method_not_allowed")


async def test_a_validation_error_names_the_field(anonymous_client):
    response = await anonymous_client.post("/auth/login", json={"email": "a@example.com"})

    assert response.json()["detail"] == "body.password: Field required"


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff", b"[" * 20_000, rb'{"code": "\ud800"}', rb'{"code": "\u0000"}', b"9" * 5000],
    ids=["truncated", "not UTF-8", "deeply nested", "lone surrogate", "NUL", "huge number"],
)
async def test_a_malformed_body_is_an_invalid_request(anonymous_client, body):
    response = await anonymous_client.post("/auth/link/verify", content=body, headers=JSON_HEADERS)

    assert get_error(response) in [(400, "invalid_request"), (422, "invalid_request")]


async def test_an_oversized_body_is_refused(anonymous_client):
    response = await anonymous_client.post("/auth/login", json="a" * DEFAULT_MAX_BODY_BYTES)

    assert get_error(response) == (413, "request_too_large")


async def test_an_endless_body_is_refused(anonymous_client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    response = await anonymous_client.post(
        "/auth/login", content=generate_chunks(), headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "request_too_large")
