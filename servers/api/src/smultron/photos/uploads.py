"""An editor's upload: accepted in the request, processed and attached by the worker."""

import asyncio
import uuid
from datetime import timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.core.settings import get_settings
from smultron.photos.gallery import GalleryFullError, attach_photo
from smultron.photos.models import Photo, PhotoUpload
from smultron.photos.processing import InvalidImageError, open_image, store_image
from smultron.places.versions import lock_catalogue

PROCESS_UPLOAD_TASK = "photos.process_upload"
# An upload that is still pending after this delay has lost its task.
SWEEP_DELAY = timedelta(seconds=20)
NAME_HASH_LENGTH = 8


async def accept_upload(db_session: AsyncSession, upload: PhotoUpload) -> None:
    """Store `upload`, or raise InvalidImageError if its header is not an acceptable image's."""
    open_image(upload.content)
    db_session.add(upload)
    await db_session.flush()


async def list_uploads(db_session: AsyncSession, place_id: str) -> list[PhotoUpload]:
    query = select(PhotoUpload).where(PhotoUpload.place_id == place_id)
    return list(await db_session.scalars(query.order_by(PhotoUpload.created_at)))


async def delete_failed_uploads(db_session: AsyncSession, place_id: str) -> None:
    await db_session.execute(
        delete(PhotoUpload).where(PhotoUpload.place_id == place_id, PhotoUpload.error.is_not(None))
    )


async def process_upload(db_session: AsyncSession, upload_id: uuid.UUID) -> None:
    """Attach the processed photo to its place, or record why not. Safe to run twice."""
    is_pending = (PhotoUpload.id == upload_id) & PhotoUpload.error.is_(None)
    content = await db_session.scalar(select(PhotoUpload.content).where(is_pending))
    if content is None:
        return

    try:
        image = await asyncio.to_thread(store_image, content, get_settings().photo_directory)
        await lock_catalogue(db_session)
        upload = await db_session.scalar(select(PhotoUpload).where(is_pending))
        if upload is None:
            return

        photo = await db_session.merge(
            Photo(
                name=f"{upload.place_id}-{image.content_hash[:NAME_HASH_LENGTH]}",
                content_hash=image.content_hash,
                width=image.width,
                height=image.height,
                credit=upload.credit,
                is_illustration=upload.is_illustration,
            )
        )
        await attach_photo(db_session, upload.place_id, photo)
        await db_session.delete(upload)
    except (InvalidImageError, GalleryFullError) as error:
        await db_session.rollback()
        await db_session.execute(
            update(PhotoUpload).where(is_pending).values(error=str(error), content=b"")
        )


async def process_overdue_uploads(db_session: AsyncSession) -> None:
    upload_ids = await db_session.scalars(
        select(PhotoUpload.id)
        .where(PhotoUpload.error.is_(None), PhotoUpload.created_at < func.now() - SWEEP_DELAY)
        .order_by(PhotoUpload.created_at)
    )
    for upload_id in upload_ids.all():
        await process_upload(db_session, upload_id)
        await db_session.commit()
