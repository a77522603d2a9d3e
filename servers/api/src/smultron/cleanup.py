"""The scheduled removal of expired rows."""

from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.auth.links import delete_expired_codes
from smultron.auth.sessions import delete_expired_sessions
from smultron.core.database import run_with_session
from smultron.core.jobs import celery_app
from smultron.core.rate_limits import delete_expired_counters
from smultron.mail.delivery import delete_stale_mails


async def delete_consumed_broker_messages(db_session: AsyncSession) -> None:
    """Celery's PostgreSQL broker only hides a message that it has delivered."""
    if await db_session.scalar(select(func.to_regclass("kombu_message"))):
        await db_session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


async def delete_expired_rows(db_session: AsyncSession) -> None:
    for delete_rows in (
        delete_expired_codes,
        delete_expired_sessions,
        delete_expired_counters,
        delete_stale_mails,
        delete_consumed_broker_messages,
    ):
        await delete_rows(db_session)
        await db_session.commit()


@celery_app.task(name="cleanup.run")
def run_cleanup() -> None:
    run_with_session(delete_expired_rows)
