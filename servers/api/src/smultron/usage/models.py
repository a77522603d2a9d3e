from datetime import date

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from smultron.core.database import Base


class UsageCount(Base):
    """How often an event occurred on a day (UTC). Nothing links it to a user."""

    __tablename__ = "usage_counts"

    day: Mapped[date] = mapped_column(primary_key=True)
    event_name: Mapped[str] = mapped_column(primary_key=True)
    event_count: Mapped[int] = mapped_column(BigInteger)
