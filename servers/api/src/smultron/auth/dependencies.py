from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from smultron.accounts.models import User
from smultron.auth.sessions import Authentication, build_unauthorized_error, find_authentication
from smultron.core.database import DatabaseSession

bearer_scheme = HTTPBearer(auto_error=False, scheme_name="sessionToken")


async def authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    db_session: DatabaseSession,
) -> Authentication:
    if credentials is None:
        raise build_unauthorized_error("The Authorization header has no bearer token.")

    authentication = await find_authentication(db_session, credentials.credentials)
    if authentication is None:
        raise build_unauthorized_error("The session token is unknown or expired.")
    return authentication


CurrentAuthentication = Annotated[Authentication, Depends(authenticate_request)]


async def get_current_user(authentication: CurrentAuthentication) -> User:
    return authentication.user


CurrentUser = Annotated[User, Depends(get_current_user)]
