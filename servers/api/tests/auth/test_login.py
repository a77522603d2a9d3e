import asyncio
import threading

import pytest
from argon2 import PasswordHasher

from smultron.auth.service import LOGINS_PER_CLIENT, LOGINS_PER_EMAIL
from tests.support.errors import get_error
from tests.support.settings import PASSWORD


def log_in(client, email="traveller@example.com", password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


async def test_returns_a_session_token_that_authenticates(anonymous_client, create_client, user):
    session = (await log_in(anonymous_client)).json()

    response = await create_client(session["sessionToken"]).get("/account")

    assert response.json() == session["user"]


async def test_ignores_case_and_surrounding_spaces_in_the_email(anonymous_client, user):
    assert (await log_in(anonymous_client, " Traveller@EXAMPLE.com ")).status_code == 200


async def test_rejects_a_wrong_password(anonymous_client, user):
    assert get_error(await log_in(anonymous_client, password="wrong")) == (401, "wrong_password")


async def test_rejects_an_unknown_email(anonymous_client):
    assert get_error(await log_in(anonymous_client)) == (401, "unknown_email")


async def test_rejects_an_account_without_a_password(anonymous_client, create_user):
    user = await create_user(password_hash=None)

    assert get_error(await log_in(anonymous_client, user.email)) == (401, "wrong_password")


@pytest.mark.parametrize(
    "email", ["", "traveller", "a@b", "a@example.com\nBcc: b@example.com", "a\0@example.com"]
)
async def test_rejects_a_malformed_email(anonymous_client, email):
    assert get_error(await log_in(anonymous_client, email)) == (422, "invalid_request")


async def test_stores_no_token_in_plain_text(anonymous_client, user, sql_connection):
    session = (await log_in(anonymous_client)).json()

    stored_row = repr(sql_connection.execute("SELECT * FROM token_pairs").fetchone())

    assert session["sessionToken"] not in stored_row
    assert session["refreshToken"] not in stored_row


def test_hashes_passwords_with_argon2id(password_hash):
    assert password_hash.startswith("$argon2id$")


async def test_answers_other_requests_while_a_hash_runs(anonymous_client, user, monkeypatch):
    has_started, may_finish = threading.Event(), threading.Event()

    def verify_slowly(*_arguments):
        has_started.set()
        return may_finish.wait(30)

    monkeypatch.setattr(PasswordHasher, "verify", verify_slowly)
    login = asyncio.create_task(log_in(anonymous_client))
    await asyncio.to_thread(has_started.wait, 30)

    health = await anonymous_client.get("/health")
    may_finish.set()

    assert (health.status_code, (await login).status_code) == (200, 200)


async def test_limits_attempts_per_email_across_clients(create_client):
    for index in range(LOGINS_PER_EMAIL.max_attempts):
        await log_in(create_client(client_host=f"192.0.2.{index}"))

    response = await log_in(create_client(client_host="192.0.2.200"))

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= LOGINS_PER_EMAIL.window.total_seconds()


async def test_limits_attempts_per_client_across_emails(anonymous_client):
    for index in range(LOGINS_PER_CLIENT.max_attempts):
        await log_in(anonymous_client, f"user{index}@example.com")

    assert get_error(await log_in(anonymous_client)) == (429, "rate_limited")


async def test_a_successful_login_resets_the_limit_of_its_email(anonymous_client, create_user):
    for _ in range(LOGINS_PER_EMAIL.max_attempts - 1):
        await log_in(anonymous_client)
    await create_user(email="traveller@example.com")
    await log_in(anonymous_client)

    assert (await log_in(anonymous_client)).status_code == 200
