"""Editors sign in with their app account. The cookie holds the id of an ordinary session."""

import uuid

from pydantic import ValidationError
from sqlalchemy import select
from starlette.requests import Request
from starlette_admin.auth import AdminUser, AuthProvider
from starlette_admin.exceptions import LoginFailed

from smultron.accounts.models import User
from smultron.auth.models import UserSession
from smultron.auth.schemas import LoginRequest
from smultron.auth.service import verify_credentials
from smultron.auth.sessions import end_session, start_session
from smultron.core.database import open_session
from smultron.core.errors import ApiError
from smultron.core.rate_limits import get_client_key

SESSION_ID_KEY = "session_id"
REFUSAL_MESSAGE = "That email and password don't belong to an editor."


class EditorAuthProvider(AuthProvider):
    async def login(
        self, username: str, password: str, remember_me: bool, request: Request
    ) -> None:
        request.state.typed_email = "".join(filter(str.isprintable, username))
        try:
            credentials = LoginRequest(email=username, password=password)
        except ValidationError as error:
            raise LoginFailed(REFUSAL_MESSAGE) from error

        async with open_session() as db_session:
            try:
                user = await verify_credentials(
                    db_session,
                    email=credentials.email,
                    password=credentials.password,
                    client_key=await get_client_key(request),
                )
            except ApiError as error:
                is_rate_limited = error.code == "rate_limited"
                raise LoginFailed(error.message if is_rate_limited else REFUSAL_MESSAGE) from error
            if not user.is_editor:
                raise LoginFailed(REFUSAL_MESSAGE)

            tokens = await start_session(db_session, user)
            await db_session.commit()

        request.session[SESSION_ID_KEY] = str(tokens.session_id)

    async def authenticate(self, request: Request) -> AdminUser | None:
        """Runs on every request, so a revoked role or session takes effect at once."""
        if SESSION_ID_KEY not in request.session:
            return None

        session_id = uuid.UUID(request.session[SESSION_ID_KEY])
        async with open_session() as db_session:
            user = await db_session.scalar(
                select(User)
                .join(UserSession, UserSession.user_id == User.id)
                .where(UserSession.id == session_id, User.is_editor)
            )
        if user is None:
            request.session.clear()
            return None

        # A write renews the cookie, which makes its lifetime an idle timeout.
        request.session[SESSION_ID_KEY] = str(session_id)
        return AdminUser(username=user.display_name or user.email)

    async def logout(self, request: Request) -> None:
        async with open_session() as db_session:
            await end_session(db_session, uuid.UUID(request.session.pop(SESSION_ID_KEY)))
            await db_session.commit()
