import pytest

from smultron.auth.service import MAILS_PER_EMAIL
from tests.support.errors import get_error


@pytest.fixture
async def deletion_code(anonymous_client, user, deliver_mail, mailbox):
    await anonymous_client.post("/account-deletion", data={"email": user.email})
    await deliver_mail()
    return mailbox.get_last_code()


def confirm_deletion(client, code):
    return client.post("/account-deletion/confirm", data={"code": code})


async def test_confirming_deletes_the_account(anonymous_client, deletion_code, sql_connection):
    page = await confirm_deletion(anonymous_client, deletion_code)

    assert "Your account has been deleted" in page.text
    assert sql_connection.execute("SELECT count(*) FROM users").fetchone() == (0,)


async def test_opening_the_link_deletes_nothing(anonymous_client, deletion_code, mailbox, client):
    page = await anonymous_client.get(mailbox.get_last_link())

    assert f'name="code" value="{deletion_code}"' in page.text
    assert (await client.get("/account")).status_code == 200


async def test_a_sign_in_code_deletes_nothing(anonymous_client, request_code, user, client):
    page = await confirm_deletion(
        anonymous_client, await request_code("/auth/link", email=user.email)
    )

    assert "That link has expired" in page.text
    assert (await client.get("/account")).status_code == 200


async def test_a_deletion_code_starts_no_session(anonymous_client, deletion_code):
    response = await anonymous_client.post("/auth/link/verify", json={"code": deletion_code})

    assert get_error(response) == (401, "invalid_link")


@pytest.mark.parametrize(
    ("email", "expected_text"),
    [("nobody@example.com", "There is no account"), ("nobody", "Enter a valid email address")],
)
async def test_the_form_explains_a_refusal_and_keeps_the_input(
    anonymous_client, email, expected_text
):
    page = await anonymous_client.post("/account-deletion", data={"email": email})

    assert expected_text in page.text
    assert f'value="{email}"' in page.text


async def test_the_form_is_rate_limited(anonymous_client, user):
    for _ in range(MAILS_PER_EMAIL.max_attempts + 1):
        page = await anonymous_client.post("/account-deletion", data={"email": user.email})

    assert page.status_code == 429
    assert "Too many attempts" in page.text
