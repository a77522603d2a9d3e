import pytest

from tests.support.errors import get_error


async def test_an_update_persists(client):
    changes = {"displayName": "Åsa", "language": "nl", "theme": "dark", "shareUsage": True}

    await client.patch("/account", json=changes)

    assert changes.items() <= (await client.get("/account")).json().items()


async def test_an_update_keeps_absent_and_null_fields(client):
    before = (await client.get("/account")).json()

    response = await client.patch("/account", json={"theme": "dark", "language": None})

    assert response.json() == before | {"theme": "dark"}


async def test_an_update_cannot_change_the_email_or_the_role(client, user, sql_connection):
    await client.patch("/account", json={"email": "other@example.com", "isEditor": True})

    row = sql_connection.execute("SELECT email, is_editor FROM users").fetchone()

    assert row == (user.email, False)


async def test_a_display_name_is_trimmed_and_normalized(client):
    response = await client.patch("/account", json={"displayName": "  A\u030asa \n Berg "})

    assert response.json()["displayName"] == "Åsa Berg"


@pytest.mark.parametrize("name", ["", "   ", "\u200b", "a\0", "\x1b[31mred", "a" * 41])
async def test_rejects_an_invalid_display_name(client, name):
    response = await client.patch("/account", json={"displayName": name})

    assert get_error(response) == (422, "invalid_request")


async def test_setup_needs_both_a_password_and_a_display_name(create_user, sign_in):
    client = await sign_in(await create_user(password_hash=None, display_name=""))

    await client.put("/account/password", json={"newPassword": "a new password"})
    after_password = await client.get("/account")
    after_name = await client.patch("/account", json={"displayName": "Åsa"})

    assert after_password.json()["needsProfileSetup"] is True
    assert after_name.json()["needsProfileSetup"] is False
