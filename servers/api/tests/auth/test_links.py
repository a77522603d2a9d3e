import asyncio
from datetime import timedelta

import pytest

from smultron.auth.service import MAILS_PER_CLIENT, MAILS_PER_EMAIL
from tests.support.errors import get_error


def verify_code(client, code):
    return client.post("/auth/link/verify", json={"code": code})


async def test_a_sign_in_link_starts_a_session(anonymous_client, request_code, user):
    code = await request_code("/auth/link", email=user.email)

    session = (await verify_code(anonymous_client, code)).json()

    assert (session["user"]["id"], session["canResetPassword"]) == (str(user.id), False)


async def test_a_reset_link_allows_a_password_reset(anonymous_client, request_code, user):
    code = await request_code("/auth/link", email=user.email, purpose="password_reset")

    assert (await verify_code(anonymous_client, code)).json()["canResetPassword"] is True


async def test_a_code_works_once(anonymous_client, request_code, user):
    code = await request_code("/auth/link", email=user.email)
    await verify_code(anonymous_client, code)

    assert get_error(await verify_code(anonymous_client, code)) == (401, "invalid_link")


async def test_a_mail_scanner_does_not_consume_a_code(
    anonymous_client, request_code, mailbox, user
):
    code = await request_code("/auth/link", email=user.email)

    head_response = await anonymous_client.head(mailbox.get_last_link())
    page = await anonymous_client.get(mailbox.get_last_link())

    assert (head_response.status_code, page.status_code) == (200, 200)
    assert "<script" not in page.text
    assert (await verify_code(anonymous_client, code)).status_code == 200


async def test_twenty_concurrent_redemptions_start_one_session(
    anonymous_client, request_code, user, sql_connection
):
    code = await request_code("/auth/link", email=user.email)

    responses = await asyncio.gather(*(verify_code(anonymous_client, code) for _ in range(20)))

    assert sorted(response.status_code for response in responses) == [200] + [401] * 19
    assert sql_connection.execute("SELECT count(*) FROM sessions").fetchone() == (1,)


@pytest.mark.parametrize(
    ("path", "email", "age", "expected_status"),
    [
        ("/auth/link", "traveller@example.com", timedelta(minutes=14), 200),
        ("/auth/link", "traveller@example.com", timedelta(minutes=15), 401),
        ("/auth/register", "new@example.com", timedelta(hours=23), 200),
        ("/auth/register", "new@example.com", timedelta(hours=24), 401),
    ],
)
async def test_a_code_expires(
    anonymous_client, request_code, user, sql_connection, path, email, age, expected_status
):
    code = await request_code(path, email=email)
    sql_connection.execute("UPDATE link_codes SET expires_at = expires_at - %s", [age])

    assert (await verify_code(anonymous_client, code)).status_code == expected_status


async def test_a_link_is_refused_for_an_unknown_email(anonymous_client):
    response = await anonymous_client.post("/auth/link", json={"email": "new@example.com"})

    assert get_error(response) == (404, "unknown_email")


async def test_registration_creates_no_account_before_confirmation(request_code, sql_connection):
    await request_code("/auth/register", email="new@example.com")

    assert sql_connection.execute("SELECT count(*) FROM users").fetchone() == (0,)


async def test_confirmation_creates_an_account_that_needs_setup(anonymous_client, request_code):
    code = await request_code("/auth/register", email=" New@Example.com")

    user = (await verify_code(anonymous_client, code)).json()["user"]

    assert user["email"] == "new@example.com"
    assert (user["needsProfileSetup"], user["shareUsage"]) == (True, False)


async def test_two_confirmations_of_one_address_open_one_account(anonymous_client, request_code):
    codes = [await request_code("/auth/register", email="new@example.com") for _ in range(2)]

    responses = await asyncio.gather(*(verify_code(anonymous_client, code) for code in codes))

    assert len({response.json()["user"]["id"] for response in responses}) == 1


async def test_registering_an_existing_address_sends_a_sign_in_link(request_code, mailbox, user):
    await request_code("/auth/register", email=user.email)

    assert mailbox.messages[0]["Subject"] == "Your sign-in link for Smultron"


@pytest.mark.parametrize("path", ["/auth/link", "/auth/register"])
async def test_limits_mails_per_email(create_client, user, path):
    responses = [
        await create_client(client_host=f"192.0.2.{index}").post(path, json={"email": user.email})
        for index in range(MAILS_PER_EMAIL.max_attempts + 1)
    ]

    assert [response.status_code for response in responses[-2:]] == [202, 429]


async def test_limits_mails_per_client(anonymous_client):
    responses = [
        await anonymous_client.post("/auth/register", json={"email": f"user{index}@example.com"})
        for index in range(MAILS_PER_CLIENT.max_attempts + 1)
    ]

    assert [response.status_code for response in responses[-2:]] == [202, 429]


@pytest.mark.parametrize("local_part", ["=?utf-8?q?other?=", "=?utf-8?q?a=0d=0abcc=3a_b?="])
async def test_refuses_an_address_that_a_mail_header_would_decode(anonymous_client, local_part):
    body = {"email": f"{local_part}@example.com"}

    response = await anonymous_client.post("/auth/register", json=body)

    assert get_error(response) == (422, "invalid_request")
