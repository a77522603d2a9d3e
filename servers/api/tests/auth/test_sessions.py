import asyncio
from datetime import timedelta

import pytest

from tests.support.errors import get_error


@pytest.fixture
async def tokens(issue_tokens, user):
    return await issue_tokens(user)


@pytest.fixture
def post_refresh(anonymous_client):
    return lambda token: anonymous_client.post("/auth/refresh", json={"refreshToken": token})


@pytest.fixture
def rotate_token(post_refresh):
    async def get_next_refresh_token(token):
        return (await post_refresh(token)).json()["refreshToken"]

    return get_next_refresh_token


@pytest.fixture
def age_tokens(sql_connection):
    return lambda age: sql_connection.execute(
        "UPDATE token_pairs SET session_token_expires_at = session_token_expires_at - %(age)s,"
        " refresh_token_expires_at = refresh_token_expires_at - %(age)s",
        {"age": age},
    )


@pytest.mark.parametrize(("minutes", "expected_status"), [(59, 200), (60, 401)])
async def test_a_session_token_lasts_an_hour(client, age_tokens, minutes, expected_status):
    age_tokens(timedelta(minutes=minutes))

    assert (await client.get("/account")).status_code == expected_status


@pytest.mark.parametrize(("days", "expected_status"), [(89, 200), (90, 401)])
async def test_a_refresh_token_lasts_90_days(
    tokens, post_refresh, age_tokens, days, expected_status
):
    age_tokens(timedelta(days=days))

    assert (await post_refresh(tokens.refresh_token)).status_code == expected_status


async def test_a_refresh_returns_a_working_session_token(tokens, post_refresh, create_client):
    session = (await post_refresh(tokens.refresh_token)).json()

    assert (await create_client(session["sessionToken"]).get("/account")).status_code == 200


async def test_a_refresh_rotates_the_refresh_token(tokens, rotate_token):
    assert await rotate_token(tokens.refresh_token) != tokens.refresh_token


async def test_a_lost_refresh_can_be_retried_ten_minutes_later(tokens, post_refresh, age_tokens):
    await post_refresh(tokens.refresh_token)
    age_tokens(timedelta(minutes=10))

    assert (await post_refresh(tokens.refresh_token)).status_code == 200


@pytest.mark.parametrize("index", [0, 1, 2])
async def test_each_successor_of_a_retried_refresh_is_valid(
    tokens, post_refresh, rotate_token, index
):
    successors = [await rotate_token(tokens.refresh_token) for _ in range(3)]

    assert (await post_refresh(successors[index])).status_code == 200


async def test_concurrent_refreshes_all_succeed(tokens, post_refresh):
    responses = await asyncio.gather(*(post_refresh(tokens.refresh_token) for _ in range(10)))

    assert {response.status_code for response in responses} == {200}


async def test_reuse_after_a_successor_was_used_revokes_the_session(
    tokens, post_refresh, rotate_token
):
    newest_token = await rotate_token(await rotate_token(tokens.refresh_token))

    assert get_error(await post_refresh(tokens.refresh_token)) == (401, "invalid_refresh_token")
    assert get_error(await post_refresh(newest_token)) == (401, "invalid_refresh_token")


async def test_a_successor_is_rejected_once_its_sibling_was_used(
    tokens, post_refresh, rotate_token
):
    first_successor = await rotate_token(tokens.refresh_token)
    await rotate_token(await rotate_token(tokens.refresh_token))

    assert get_error(await post_refresh(first_successor)) == (401, "invalid_refresh_token")


async def test_a_revocation_spares_other_devices(tokens, post_refresh, rotate_token, client):
    await rotate_token(await rotate_token(tokens.refresh_token))
    await post_refresh(tokens.refresh_token)

    assert (await client.get("/account")).status_code == 200


async def test_a_session_token_is_no_refresh_token(tokens, post_refresh):
    assert get_error(await post_refresh(tokens.session_token)) == (401, "invalid_refresh_token")


async def test_logout_invalidates_both_tokens(tokens, post_refresh, create_client):
    client = create_client(tokens.session_token)

    await client.post("/auth/logout")

    assert get_error(await client.get("/account")) == (401, "unauthorized")
    assert get_error(await post_refresh(tokens.refresh_token)) == (401, "invalid_refresh_token")


async def test_logout_spares_other_devices(tokens, create_client, client):
    await create_client(tokens.session_token).post("/auth/logout")

    assert (await client.get("/account")).status_code == 200


@pytest.mark.parametrize(
    ("method", "path", "expected_code"),
    [("DELETE", "/account", "account_deleted"), ("POST", "/auth/logout", "invalid_refresh_token")],
)
async def test_a_refusal_says_whether_the_named_account_is_deleted(
    anonymous_client, tokens, user, method, path, expected_code
):
    headers = {"Authorization": f"Bearer {tokens.session_token}"}
    await anonymous_client.request(method, path, headers=headers)

    response = await anonymous_client.post(
        "/auth/refresh", json={"refreshToken": tokens.refresh_token, "userId": str(user.id)}
    )

    assert get_error(response) == (401, expected_code)
