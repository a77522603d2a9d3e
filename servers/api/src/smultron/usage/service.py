from collections import Counter
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.accounts.models import User
from smultron.usage.models import UsageCount
from smultron.usage.schemas import UsageEvent


async def record_events(db_session: AsyncSession, user: User, events: list[UsageEvent]) -> None:
    """Add the events to today's counts, unless the user has not consented."""
    if not user.share_usage:
        return

    # Sorted rows are locked in the same order by every request, which prevents deadlocks.
    counts = sorted(Counter(event.name.value for event in events).items())
    statement = insert(UsageCount).values(
        [
            {"day": func.current_date(), "event_name": name, "event_count": count}
            for name, count in counts
        ]
    )
    await db_session.execute(
        statement.on_conflict_do_update(
            index_elements=[UsageCount.day, UsageCount.event_name],
            set_={"event_count": UsageCount.event_count + statement.excluded.event_count},
        )
    )


async def count_events(db_session: AsyncSession, day_count: int) -> dict[str, int]:
    """Return each event's total over the last `day_count` days, today included."""
    rows = await db_session.execute(
        select(UsageCount.event_name, func.sum(UsageCount.event_count))
        .where(UsageCount.day > func.current_date() - timedelta(days=day_count))
        .group_by(UsageCount.event_name)
    )
    return {name: int(total) for name, total in rows}
