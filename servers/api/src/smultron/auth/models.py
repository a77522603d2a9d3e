import uuid
from datetime import datetime
from typing import Literal

from sqlalchemy import ForeignKey, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from smultron.core.database import Base

LinkPurpose = Literal["confirmation", "sign_in", "password_reset", "account_deletion"]


class UserSession(Base):
    """One sign-in on one device. Deleting the row ends the session."""

    __tablename__ = "sessions"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # The token pair whose refresh token was presented last; NULL until the first refresh.
    last_refreshed_pair_id: Mapped[uuid.UUID | None]
    password_reset_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class TokenPair(Base):
    """The hashes of a session token and a refresh token that were issued together."""

    __tablename__ = "token_pairs"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    session_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )
    # The pair whose refresh token was traded for this one; NULL for the pair issued at sign-in.
    predecessor_id: Mapped[uuid.UUID | None]
    session_token_hash: Mapped[bytes] = mapped_column(unique=True)
    session_token_expires_at: Mapped[datetime]
    refresh_token_hash: Mapped[bytes] = mapped_column(unique=True)
    refresh_token_expires_at: Mapped[datetime]


class LinkCode(Base):
    """The hash of a single-use code. A confirmation code is all there is of a pending sign-up."""

    __tablename__ = "link_codes"

    code_hash: Mapped[bytes] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[LinkPurpose] = mapped_column(Text)
    expires_at: Mapped[datetime]
