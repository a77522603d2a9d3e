"""The ordered photos of one place."""

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from smultron.photos.models import Photo
from smultron.places.models import MAX_PHOTOS_PER_PLACE, PlacePhoto
from smultron.places.versions import lock_catalogue


class GalleryFullError(ValueError):
    """The message is written for an editor."""


async def attach_photo(db_session: AsyncSession, place_id: str, photo: Photo) -> None:
    """Add a photograph ahead of the illustrations, and an illustration at the end."""
    links = await _lock_links(db_session, place_id)
    if any(link.photo_name == photo.name for link in links):
        return
    if len(links) >= MAX_PHOTOS_PER_PLACE:
        raise GalleryFullError(
            f"A place has at most {MAX_PHOTOS_PER_PLACE} photos. Remove one and try again."
        )

    index = len(links)
    while not photo.is_illustration and index > 0 and links[index - 1].photo.is_illustration:
        index -= 1
    links.insert(index, PlacePhoto(place_id=place_id, photo_name=photo.name))
    _renumber_links(links)
    db_session.add(links[index])


async def move_photo(db_session: AsyncSession, place_id: str, photo_name: str, offset: int) -> None:
    links = await _lock_links(db_session, place_id)
    names = [link.photo_name for link in links]
    if photo_name in names:
        index = names.index(photo_name)
        links.insert(max(index + offset, 0), links.pop(index))
        _renumber_links(links)


async def detach_photo(db_session: AsyncSession, place_id: str, photo_name: str) -> None:
    """The photo stays in the library, so that it can be attached again."""
    for link in await _lock_links(db_session, place_id):
        if link.photo_name == photo_name:
            await db_session.delete(link)


async def list_attachable_photos(db_session: AsyncSession, place_id: str) -> list[Photo]:
    """Return the photographs that no place uses, and the illustrations that this place lacks."""
    is_used = exists().where(PlacePhoto.photo_name == Photo.name)
    is_used_here = is_used.where(PlacePhoto.place_id == place_id)
    query = select(Photo).where(~is_used | (Photo.is_illustration & ~is_used_here))
    return list(await db_session.scalars(query.order_by(Photo.is_illustration, Photo.name)))


async def _lock_links(db_session: AsyncSession, place_id: str) -> list[PlacePhoto]:
    await lock_catalogue(db_session)
    links = await db_session.scalars(
        select(PlacePhoto)
        .where(PlacePhoto.place_id == place_id)
        .options(joinedload(PlacePhoto.photo))
        .order_by(PlacePhoto.position)
        .execution_options(populate_existing=True)
    )
    return list(links)


def _renumber_links(links: list[PlacePhoto]) -> None:
    for position, link in enumerate(links):
        link.position = position
