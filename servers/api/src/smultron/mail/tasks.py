import uuid

from smultron.core.database import run_with_session
from smultron.core.jobs import celery_app
from smultron.mail import delivery
from smultron.mail.outbox import SEND_MAIL_TASK


@celery_app.task(name=SEND_MAIL_TASK)
def send_mail(mail_id: str) -> None:
    run_with_session(lambda db_session: delivery.send_mail(db_session, uuid.UUID(mail_id)))


@celery_app.task(name="mail.sweep")
def sweep_outbox() -> None:
    """Retry failed mail, and send mail whose task was lost."""
    run_with_session(delivery.send_due_mails)
