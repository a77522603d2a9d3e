from html import escape
from typing import get_args

import pytest

from smultron.auth.models import LinkPurpose
from smultron.core.schemas import Language
from smultron.core.translations import load_texts
from smultron.mail.messages import build_link, build_message
from smultron.mail.models import OutboxMail


def get_content(message, subtype):
    return message.get_body([subtype]).get_content()


@pytest.mark.parametrize("language", get_args(Language))
@pytest.mark.parametrize("purpose", get_args(LinkPurpose))
def test_both_parts_hold_the_heading_and_the_link(purpose, language):
    mail = OutboxMail(email="new@example.com", purpose=purpose, language=language)
    expected_texts = [load_texts(language)["mail"][purpose]["heading"], build_link(mail, "abc")]

    message = build_message(mail, "abc")

    assert all(text in get_content(message, "plain") for text in expected_texts)
    assert all(escape(text) in get_content(message, "html") for text in expected_texts)


def test_markup_in_the_operator_name_stays_text(override_settings):
    override_settings(operator_name="<b>Berg & Son</b>")

    message = build_message(
        OutboxMail(email="a@example.com", purpose="sign_in", language="en"), "a"
    )

    assert "&lt;b&gt;Berg &amp; Son&lt;/b&gt;" in get_content(message, "html")


@pytest.mark.parametrize(
    ("requested", "stored", "expected"),
    [("nl", "de", "nl"), (None, "de", "de"), (None, "system", "en")],
)
async def test_uses_the_requested_language_then_the_accounts_then_english(
    create_user, request_code, mailbox, requested, stored, expected
):
    user = await create_user(language=stored)

    await request_code("/auth/link", email=user.email, language=requested)

    assert mailbox.messages[0]["Subject"] == load_texts(expected)["mail"]["sign_in"]["subject"]
