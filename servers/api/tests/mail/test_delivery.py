import asyncio
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from smultron.core.jobs import celery_app
from smultron.mail.outbox import add_mail
from tests.support.mailbox import Mailbox


@pytest.fixture
async def queued_mail(db_session):
    await add_mail(db_session, "new@example.com", "confirmation", "en")
    await db_session.commit()


@pytest.fixture
def count_outbox(sql_connection):
    return lambda: sql_connection.execute("SELECT count(*) FROM outbox_mails").fetchone()[0]


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context whose certificate the mail client trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


async def test_a_sent_mail_leaves_the_outbox(queued_mail, deliver_mail, mailbox, count_outbox):
    await deliver_mail()

    assert (mailbox.list_recipients(), count_outbox()) == (["new@example.com"], 0)


async def test_concurrent_workers_send_a_mail_once(queued_mail, deliver_mail, mailbox):
    await asyncio.gather(*(deliver_mail() for _ in range(5)))

    assert len(mailbox.messages) == 1


async def test_a_mail_survives_an_smtp_outage(queued_mail, deliver_mail, mailbox, sql_connection):
    mailbox.stop()
    await deliver_mail()
    mailbox.start()
    sql_connection.execute("UPDATE outbox_mails SET next_attempt_at = now()")

    await deliver_mail()

    assert mailbox.list_recipients() == ["new@example.com"]


@pytest.mark.parametrize(("reply", "expected_count"), [("451 Try later", 1), ("550 No user", 0)])
async def test_only_a_temporary_refusal_is_retried(
    queued_mail, deliver_mail, mailbox, count_outbox, reply, expected_count
):
    mailbox.recipient_reply = reply

    await deliver_mail()

    assert count_outbox() == expected_count


async def test_sends_nothing_when_the_server_offers_no_tls(
    queued_mail, deliver_mail, mailbox, override_settings, count_outbox
):
    override_settings(smtp_security="starttls")

    await deliver_mail()

    assert (mailbox.messages, count_outbox()) == ([], 1)


async def test_signs_in_to_the_server_over_starttls(
    queued_mail, deliver_mail, override_settings, tls_context
):
    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"smultron", b"secret"))

    with Mailbox(tls_context=tls_context, auth_required=True, authenticator=authenticate) as server:
        override_settings(
            smtp_port=server.port,
            smtp_security="starttls",
            smtp_username="smultron",
            smtp_password=SecretStr("secret"),
        )
        await deliver_mail()

    assert len(server.messages) == 1


async def test_sends_over_implicit_tls(queued_mail, deliver_mail, override_settings, tls_context):
    with Mailbox(ssl_context=tls_context) as server:
        override_settings(smtp_port=server.port, smtp_security="tls")
        await deliver_mail()

    assert len(server.messages) == 1


async def test_only_the_mail_id_reaches_the_broker(anonymous_client, sql_connection):
    with celery_app.connection() as broker, broker.SimpleQueue("celery") as queue:
        queue.clear()

        await anonymous_client.post("/auth/register", json={"email": "new@example.com"})

        arguments, keyword_arguments, _workflow = queue.get(timeout=5).payload

    (mail_id,) = sql_connection.execute("SELECT id FROM outbox_mails").fetchone()
    assert (arguments, keyword_arguments) == ([str(mail_id)], {})
