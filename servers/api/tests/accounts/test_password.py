import asyncio

import pytest

from smultron.accounts.service import PASSWORD_CHANGES_PER_USER
from tests.support.errors import get_error
from tests.support.settings import PASSWORD

NEW_PASSWORD = "a new password"


def change_password(client, current_password=None, new_password=NEW_PASSWORD):
    body = {"newPassword": new_password, "currentPassword": current_password}
    return client.put("/account/password", json=body)


@pytest.fixture
async def reset_client(anonymous_client, create_client, request_code, user):
    code = await request_code("/auth/link", email=user.email, purpose="password_reset")
    response = await anonymous_client.post("/auth/link/verify", json={"code": code})
    return create_client(response.json()["sessionToken"])


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
async def test_only_the_new_password_signs_in(client, user, password, expected_status):
    await change_password(client, PASSWORD)

    response = await client.post("/auth/login", json={"email": user.email, "password": password})

    assert response.status_code == expected_status


async def test_a_password_matches_in_either_unicode_form(client, user):
    await change_password(client, PASSWORD, "bl\u00e5b\u00e4rssoppa")

    credentials = {"email": user.email, "password": "bla\u030aba\u0308rssoppa"}

    assert (await client.post("/auth/login", json=credentials)).status_code == 200


async def test_a_change_needs_the_current_password(client):
    assert get_error(await change_password(client)) == (403, "current_password_required")


async def test_a_wrong_current_password_is_refused(client):
    assert get_error(await change_password(client, "wrong")) == (403, "wrong_password")


@pytest.mark.parametrize("new_password", ["a" * 7, "a" * 129])
async def test_a_password_has_8_to_128_characters(client, new_password):
    response = await change_password(client, PASSWORD, new_password)

    assert get_error(response) == (422, "invalid_request")
    assert new_password not in response.text


async def test_a_change_ends_only_the_other_sessions(client, sign_in, user):
    other_device = await sign_in(user)

    await change_password(client, PASSWORD)

    assert (await client.get("/account")).status_code == 200
    assert (await other_device.get("/account")).status_code == 401


async def test_a_change_invalidates_unused_links(client, request_code, user):
    code = await request_code("/auth/link", email=user.email)

    await change_password(client, PASSWORD)

    response = await client.post("/auth/link/verify", json={"code": code})
    assert get_error(response) == (401, "invalid_link")


async def test_a_reset_link_allows_one_change(reset_client):
    responses = await asyncio.gather(change_password(reset_client), change_password(reset_client))

    assert sorted(response.status_code for response in responses) == [204, 403]


async def test_a_reset_is_allowed_for_15_minutes(reset_client, sql_connection):
    sql_connection.execute(
        "UPDATE sessions"
        " SET password_reset_expires_at = password_reset_expires_at - interval '15 minutes'"
    )

    assert get_error(await change_password(reset_client)) == (403, "current_password_required")


async def test_a_reset_link_allows_nothing_on_another_device(reset_client, client):
    assert get_error(await change_password(client)) == (403, "current_password_required")


async def test_limits_guesses_of_the_current_password(client):
    for _ in range(PASSWORD_CHANGES_PER_USER.max_attempts):
        await change_password(client)

    assert get_error(await change_password(client, PASSWORD)) == (429, "rate_limited")
