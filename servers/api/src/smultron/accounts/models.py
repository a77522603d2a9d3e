import uuid
from datetime import datetime
from typing import Literal

from sqlalchemy import CheckConstraint, Text, false, func
from sqlalchemy.orm import Mapped, mapped_column

from smultron.core.database import Base

LanguagePreference = Literal["nl", "en", "de", "sv", "da", "system"]
Theme = Literal["system", "light", "dark"]


class User(Base):
    """An account. The row exists only once its email address is confirmed."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("language IN ('nl', 'en', 'de', 'sv', 'da', 'system')", name="language"),
        CheckConstraint("theme IN ('system', 'light', 'dark')", name="theme"),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    display_name: Mapped[str] = mapped_column(server_default="")
    language: Mapped[LanguagePreference] = mapped_column(Text, server_default="system")
    theme: Mapped[Theme] = mapped_column(Text, server_default="system")
    share_usage: Mapped[bool] = mapped_column(server_default=false())
    is_editor: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def needs_profile_setup(self) -> bool:
        return self.password_hash is None or not self.display_name
