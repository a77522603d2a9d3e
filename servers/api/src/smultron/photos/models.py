import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, LargeBinary, String, func
from sqlalchemy.orm import Mapped, mapped_column

from smultron.core.database import Base

MAX_PHOTO_NAME_LENGTH = 100


class Photo(Base):
    """A processed image. Spreadsheets refer to it by `name`, and places may share it."""

    __tablename__ = "photos"

    name: Mapped[str] = mapped_column(String(MAX_PHOTO_NAME_LENGTH), primary_key=True)
    content_hash: Mapped[str] = mapped_column(String(32))
    width: Mapped[int]
    height: Mapped[int]
    credit: Mapped[str | None]
    is_illustration: Mapped[bool]


class PhotoUpload(Base):
    """An editor's original file, kept until the worker has processed it."""

    __tablename__ = "photo_uploads"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    place_id: Mapped[str] = mapped_column(
        ForeignKey("places.id", ondelete="CASCADE", onupdate="CASCADE"), index=True
    )
    file_name: Mapped[str]
    content: Mapped[bytes] = mapped_column(LargeBinary, deferred=True)
    credit: Mapped[str | None]
    is_illustration: Mapped[bool]
    error: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
