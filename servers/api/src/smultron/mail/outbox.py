"""Adds mail to the outbox. A request writes the row in its own transaction; a task sends it."""

import uuid

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.auth.models import LinkPurpose
from smultron.core.jobs import enqueue_task
from smultron.core.schemas import Language
from smultron.mail.models import OutboxMail

SEND_MAIL_TASK = "mail.send"


async def add_mail(
    db_session: AsyncSession, email: str, purpose: LinkPurpose, language: Language
) -> uuid.UUID:
    mail = OutboxMail(email=email, purpose=purpose, language=language)
    db_session.add(mail)
    await db_session.flush()
    return mail.id


def enqueue_mail(mail_id: uuid.UUID) -> None:
    """Ask a worker to send a committed mail. Only the id reaches the broker."""
    enqueue_task(SEND_MAIL_TASK, str(mail_id))


async def delete_mails(db_session: AsyncSession, email: str) -> None:
    await db_session.execute(delete(OutboxMail).where(OutboxMail.email == email))
