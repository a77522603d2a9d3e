import uuid
from datetime import datetime

from sqlalchemy import (
    ARRAY,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Text,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column

from smultron.core.database import Base
from smultron.lists.rules import MAX_NAME_LENGTH, MAX_PLACES_PER_LIST, MAX_VISIT_MINUTES


class ListItem(Base):
    __tablename__ = "list_items"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "list_id"], ["trip_lists.user_id", "trip_lists.id"], ondelete="CASCADE"
        ),
        UniqueConstraint("user_id", "list_id", "position", deferrable=True, initially="DEFERRED"),
        CheckConstraint(f"position BETWEEN 0 AND {MAX_PLACES_PER_LIST - 1}", name="position"),
        CheckConstraint(f"visit_minutes BETWEEN 0 AND {MAX_VISIT_MINUTES}", name="visit_minutes"),
    )

    user_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    list_id: Mapped[str] = mapped_column(primary_key=True)
    # Not a foreign key: a place that leaves the catalogue stays in lists.
    place_id: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int]
    visit_minutes: Mapped[int | None]


class TripList(Base):
    """A list, or its tombstone once `deleted_at` is set."""

    __tablename__ = "trip_lists"
    __table_args__ = (
        # Deferred, so that one request can exchange two names.
        UniqueConstraint("user_id", "name_key", deferrable=True, initially="DEFERRED"),
        CheckConstraint(
            f"CASE WHEN deleted_at IS NULL THEN char_length(name) BETWEEN 1 AND {MAX_NAME_LENGTH}"
            " AND name_key IS NOT NULL ELSE name = '' AND name_key IS NULL END",
            name="name",
        ),
    )

    # Clients choose `id`, so it is only unique together with `user_id`.
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    name_key: Mapped[str | None]
    departure_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    name_updated_at: Mapped[datetime]
    order_updated_at: Mapped[datetime]
    departure_updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    revision: Mapped[int]
    recent_mutation_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
