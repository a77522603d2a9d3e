"""Catalogue tables. Triggers from migration 0002 maintain every version timestamp."""

from datetime import date, datetime
from typing import Any

from sqlalchemy import (
    CheckConstraint,
    FetchedValue,
    ForeignKey,
    String,
    Text,
    false,
    func,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from smultron.core.database import Base
from smultron.photos.models import Photo

MAX_PLACE_ID_LENGTH = 64
MAX_PHOTOS_PER_PLACE = 10


class Place(Base):
    __tablename__ = "places"
    __table_args__ = (
        CheckConstraint(
            "category IN "
            "('farm_shop', 'second_hand', 'fika', 'nature_reserve', 'village', 'other')",
            name="category",
        ),
        CheckConstraint("tags <@ ARRAY['dog', 'kids', 'budget', 'rain']", name="tags"),
        CheckConstraint("lat BETWEEN -90 AND 90 AND lon BETWEEN -180 AND 180", name="position"),
        CheckConstraint("(parking_lat IS NULL) = (parking_lon IS NULL)", name="parking"),
        CheckConstraint("popularity BETWEEN 0 AND 100", name="popularity"),
    )
    __mapper_args__ = {"eager_defaults": True}  # noqa: RUF012

    id: Mapped[str] = mapped_column(String(MAX_PLACE_ID_LENGTH), primary_key=True)
    name: Mapped[str]
    category: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    town: Mapped[str]
    county: Mapped[str | None]

    description_en: Mapped[str | None]
    description_nl: Mapped[str | None]
    description_de: Mapped[str | None]
    description_sv: Mapped[str | None]
    description_da: Mapped[str | None]
    tip_en: Mapped[str | None]
    tip_nl: Mapped[str | None]
    tip_de: Mapped[str | None]
    tip_sv: Mapped[str | None]
    tip_da: Mapped[str | None]

    tags: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    is_gem: Mapped[bool] = mapped_column(server_default=false())
    popularity: Mapped[int] = mapped_column(server_default="0")
    # The JSON form of `OpeningHours`; NULL means unknown.
    hours: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    hours_checked_at: Mapped[date | None]
    website: Mapped[str | None]
    parking_lat: Mapped[float | None]
    parking_lon: Mapped[float | None]
    source: Mapped[str | None]
    is_archived: Mapped[bool] = mapped_column(server_default=false())

    # Maintained by the reviews package.
    average_rating: Mapped[float | None]
    review_count: Mapped[int] = mapped_column(server_default="0")

    updated_at: Mapped[datetime] = mapped_column(
        server_default=func.now(),
        server_onupdate=FetchedValue(),
        index=True,
    )

    photo_links: Mapped[list["PlacePhoto"]] = relationship(
        order_by="PlacePhoto.position",
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="raise",
    )


class PlacePhoto(Base):
    __tablename__ = "place_photos"

    place_id: Mapped[str] = mapped_column(
        ForeignKey("places.id", ondelete="CASCADE", onupdate="CASCADE"), primary_key=True
    )
    photo_name: Mapped[str] = mapped_column(
        ForeignKey("photos.name", ondelete="CASCADE", onupdate="CASCADE"),
        primary_key=True,
        index=True,
    )
    position: Mapped[int]

    photo: Mapped[Photo] = relationship(lazy="raise")


class PlaceTombstone(Base):
    """Records a deleted row, so that clients learn of the deletion."""

    __tablename__ = "place_tombstones"

    place_id: Mapped[str] = mapped_column(String(MAX_PLACE_ID_LENGTH), primary_key=True)
    deleted_at: Mapped[datetime]


class CatalogueVersion(Base):
    """One row, which every writer locks until commit, so versions follow commit order."""

    __tablename__ = "catalogue_version"
    __table_args__ = (CheckConstraint("id", name="single_row"),)

    id: Mapped[bool] = mapped_column(primary_key=True, server_default=true())
    updated_at: Mapped[datetime]
    # A client whose cursor is older receives a full snapshot.
    reset_at: Mapped[datetime]
