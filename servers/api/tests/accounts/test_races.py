"""Each test pauses one transaction and lets a request run until it waits for a lock."""

import asyncio

import pytest

from smultron.accounts.service import lock_user
from smultron.auth.links import redeem_code
from smultron.auth.service import LOGINS_PER_EMAIL
from smultron.auth.sessions import start_session
from smultron.core.rate_limits import enforce_rate_limit, reset_rate_limit
from tests.support.processes import wait_until
from tests.support.settings import PASSWORD

SELECT_LOCK_WAITS = (
    "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def start_blocked_request(sql_connection):
    """Return a function that starts a request, and returns its task once it waits for a lock."""

    async def start(request):
        task = asyncio.create_task(request)
        await wait_until(lambda: sql_connection.execute(SELECT_LOCK_WAITS).fetchone())
        return task

    return start


async def test_a_password_change_ends_the_session_of_a_link_in_mid_redemption(
    client, create_client, db_session, request_code, start_blocked_request, user
):
    code = await request_code("/auth/link", email=user.email)
    await redeem_code(db_session, code, ["sign_in"])
    tokens = await start_session(db_session, user)
    body = {"currentPassword": PASSWORD, "newPassword": "a new password"}

    password_change = await start_blocked_request(client.put("/account/password", json=body))
    await db_session.commit()
    await password_change

    assert (await create_client(tokens.session_token).get("/account")).status_code == 401


async def test_deletion_does_not_deadlock_with_a_password_sign_in(
    client, db_session, start_blocked_request, user
):
    await enforce_rate_limit(db_session, LOGINS_PER_EMAIL, user.email)
    await lock_user(db_session, user.id)

    deletion = await start_blocked_request(client.delete("/account"))
    await reset_rate_limit(db_session, LOGINS_PER_EMAIL, user.email)
    await db_session.commit()

    assert (await deletion).status_code == 204
