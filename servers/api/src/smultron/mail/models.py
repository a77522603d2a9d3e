import uuid
from datetime import datetime

from sqlalchemy import Text, func
from sqlalchemy.orm import Mapped, mapped_column

from smultron.auth.models import LinkPurpose
from smultron.core.database import Base
from smultron.core.schemas import Language


class OutboxMail(Base):
    """A link mail that is yet to be sent. The row is deleted when the SMTP server accepts it."""

    __tablename__ = "outbox_mails"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    email: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[LinkPurpose] = mapped_column(Text)
    language: Mapped[Language] = mapped_column(Text)
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
