"""Maps a place's table row to its API schema."""

from typing import cast

import structlog
from pydantic import ValidationError

from smultron.photos.models import Photo
from smultron.photos.urls import build_photo_url, build_thumbnail_url
from smultron.places import schemas
from smultron.places.hours import OpeningHours
from smultron.places.models import Place
from smultron.places.vocabulary import TEXT_LANGUAGES, Category, Tag

logger = structlog.get_logger()


def serialize_place(place: Place) -> schemas.Place:
    """`place` must be loaded with `WITH_PHOTOS`."""
    return schemas.Place(
        id=place.id,
        name=place.name,
        category=Category(place.category),
        lat=place.lat,
        lon=place.lon,
        town=place.town,
        description=_collect_translations(place, "description"),
        tip=_collect_translations(place, "tip"),
        photos=[_serialize_photo(link.photo) for link in place.photo_links],
        tags=[Tag(tag) for tag in place.tags],
        is_gem=place.is_gem,
        popularity=place.popularity,
        hours=read_hours(place),
        hours_checked_at=place.hours_checked_at,
        website=place.website,
        parking=_serialize_parking(place),
        average_rating=place.average_rating,
        review_count=place.review_count,
        updated_at=place.updated_at,
    )


def read_hours(place: Place) -> OpeningHours | None:
    """Treat malformed JSON from a direct UPDATE as unknown hours, so that syncs keep working."""
    if place.hours is None:
        return None
    try:
        return OpeningHours.model_validate(place.hours)
    except ValidationError as error:
        logger.warning("invalid_place_hours", place_id=place.id, error=str(error))
        return None


def _collect_translations(place: Place, column_prefix: str) -> schemas.LocalizedText:
    translations = {
        language: text
        for language in TEXT_LANGUAGES
        if (text := getattr(place, f"{column_prefix}_{language}"))
    }
    return cast(schemas.LocalizedText, translations)


def _serialize_photo(photo: Photo) -> schemas.PhotoRef:
    return schemas.PhotoRef(
        url=build_photo_url(photo.content_hash),
        thumbnail_url=build_thumbnail_url(photo.content_hash),
        width=photo.width,
        height=photo.height,
        credit=photo.credit,
        is_illustration=photo.is_illustration,
    )


def _serialize_parking(place: Place) -> schemas.Coordinates | None:
    if place.parking_lat is None or place.parking_lon is None:
        return None
    return schemas.Coordinates(lat=place.parking_lat, lon=place.parking_lon)
