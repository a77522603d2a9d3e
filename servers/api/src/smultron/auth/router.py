from fastapi import APIRouter, BackgroundTasks, Response

from smultron.auth import service, sessions
from smultron.auth.dependencies import CurrentAuthentication
from smultron.auth.schemas import (
    LinkRequest,
    LinkVerificationRequest,
    LoginRequest,
    RefreshRequest,
    RegistrationRequest,
    Session,
)
from smultron.core.database import DatabaseSession
from smultron.core.rate_limits import ClientKey
from smultron.mail.outbox import enqueue_mail

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def log_in(body: LoginRequest, client_key: ClientKey, db_session: DatabaseSession) -> Session:
    tokens = await service.sign_in_with_password(
        db_session, email=body.email, password=body.password, client_key=client_key
    )
    return Session.model_validate(tokens)


@router.post("/register", status_code=202, response_class=Response)
async def register_account(
    body: RegistrationRequest,
    client_key: ClientKey,
    db_session: DatabaseSession,
    background_tasks: BackgroundTasks,
) -> None:
    """Mail a confirmation link, or a sign-in link if the address already has an account."""
    mail_id = await service.request_registration(
        db_session, email=body.email, language=body.language, client_key=client_key
    )
    background_tasks.add_task(enqueue_mail, mail_id)


@router.post("/link", status_code=202, response_class=Response)
async def request_link(
    body: LinkRequest,
    client_key: ClientKey,
    db_session: DatabaseSession,
    background_tasks: BackgroundTasks,
) -> None:
    """Mail a sign-in or password reset link to an existing account."""
    mail_id = await service.request_link(
        db_session,
        email=body.email,
        purpose=body.purpose or "sign_in",
        language=body.language,
        client_key=client_key,
    )
    background_tasks.add_task(enqueue_mail, mail_id)


@router.post("/link/verify")
async def verify_link(
    body: LinkVerificationRequest, client_key: ClientKey, db_session: DatabaseSession
) -> Session:
    tokens = await service.sign_in_with_link(db_session, code=body.code, client_key=client_key)
    return Session.model_validate(tokens)


@router.post("/refresh")
async def refresh_session(body: RefreshRequest, db_session: DatabaseSession) -> Session:
    """Trade a refresh token for new tokens. A request whose response was lost can be repeated."""
    tokens = await sessions.refresh_session(db_session, body.refresh_token, body.user_id)
    return Session.model_validate(tokens)


@router.post("/logout", status_code=204)
async def log_out(authentication: CurrentAuthentication, db_session: DatabaseSession) -> None:
    await sessions.end_session(db_session, authentication.session_id)
