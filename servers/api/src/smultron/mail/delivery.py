"""Sends the mail in the outbox, at least once."""

import uuid
from datetime import timedelta
from email.message import EmailMessage

import aiosmtplib
import structlog
from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.auth.links import create_code
from smultron.core.settings import get_settings
from smultron.mail.messages import build_message
from smultron.mail.models import OutboxMail

SMTP_TIMEOUT_SECONDS = 10
# A claimed mail becomes due again after this time, in case its worker was killed.
CLAIM_DURATION = timedelta(seconds=45)
FIRST_RETRY_DELAY = timedelta(seconds=2)
MAX_RETRY_DOUBLINGS = 7
MAX_MAIL_AGE = timedelta(hours=24)
SWEEP_BATCH_SIZE = 100
SMTP_PERMANENT_FAILURE = 500

logger = structlog.get_logger()


async def send_mail(db_session: AsyncSession, mail_id: uuid.UUID) -> bool:
    """Send the mail if it is due and unclaimed. Return False if it has to be retried."""
    mail = await db_session.scalar(
        update(OutboxMail)
        .where(OutboxMail.id == mail_id, OutboxMail.next_attempt_at <= func.now())
        .values(
            next_attempt_at=func.now() + CLAIM_DURATION, attempt_count=OutboxMail.attempt_count + 1
        )
        .returning(OutboxMail)
    )
    if mail is None:
        return True

    # The code is committed first, so that the link works as soon as the mail arrives.
    code = await create_code(db_session, mail.email, mail.purpose)
    await db_session.commit()

    try:
        await _submit_message(build_message(mail, code))
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.warning(
            "mail_not_sent", mail_id=str(mail.id), attempt=mail.attempt_count, error=str(error)
        )
        if not _is_recipient_rejected(error):
            await _schedule_retry(db_session, mail)
            return False

    await db_session.execute(delete(OutboxMail).where(OutboxMail.id == mail.id))
    await db_session.commit()
    return True


async def send_due_mails(db_session: AsyncSession) -> None:
    mail_ids = await db_session.scalars(
        select(OutboxMail.id)
        .where(OutboxMail.next_attempt_at <= func.now())
        .order_by(OutboxMail.next_attempt_at)
        .limit(SWEEP_BATCH_SIZE)
    )
    for mail_id in mail_ids.all():
        # During an SMTP outage, each further mail would hold the worker for a whole timeout.
        if not await send_mail(db_session, mail_id):
            break


async def delete_stale_mails(db_session: AsyncSession) -> None:
    await db_session.execute(
        delete(OutboxMail).where(OutboxMail.created_at < func.now() - MAX_MAIL_AGE)
    )


async def _submit_message(message: EmailMessage) -> None:
    settings = get_settings()
    await aiosmtplib.send(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        # Left unset, aiosmtplib continues unencrypted when the server offers no STARTTLS.
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )


def _is_recipient_rejected(error: Exception) -> bool:
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and all(
        refusal.code >= SMTP_PERMANENT_FAILURE for refusal in error.recipients
    )


async def _schedule_retry(db_session: AsyncSession, mail: OutboxMail) -> None:
    delay = FIRST_RETRY_DELAY * 2 ** min(mail.attempt_count - 1, MAX_RETRY_DOUBLINGS)
    await db_session.execute(
        update(OutboxMail)
        .where(OutboxMail.id == mail.id)
        .values(next_attempt_at=func.now() + delay)
    )
    await db_session.commit()
