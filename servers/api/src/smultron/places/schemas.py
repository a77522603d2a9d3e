from datetime import date, datetime

from pydantic import Field
from typing_extensions import TypedDict

from smultron.core.schemas import ApiModel
from smultron.places.hours import OpeningHours
from smultron.places.vocabulary import Category, Tag


class LocalizedText(TypedDict, total=False):
    """A language without a translation has no key."""

    nl: str
    en: str
    de: str
    sv: str
    da: str


class PhotoRef(ApiModel):
    """Both URLs are relative to the server."""

    url: str
    thumbnail_url: str
    width: int
    height: int
    credit: str | None
    is_illustration: bool


class Coordinates(ApiModel):
    lat: float
    lon: float


class Place(ApiModel):
    id: str
    name: str
    category: Category
    lat: float
    lon: float
    town: str
    description: LocalizedText
    tip: LocalizedText
    photos: list[PhotoRef]
    tags: list[Tag]
    is_gem: bool
    popularity: int
    hours: OpeningHours | None
    hours_checked_at: date | None
    website: str | None
    parking: Coordinates | None
    average_rating: float | None
    review_count: int
    updated_at: datetime


class CatalogueChanges(ApiModel):
    places: list[Place]
    removed_place_ids: list[str]
    synced_at: datetime = Field(description="Send this value unchanged as the next `since`.")
    is_full_snapshot: bool = Field(
        description="When true, `places` is the whole catalogue and replaces the client's copy."
    )
