"""Account deletion without the app, which Google Play requires. A mailed link proves ownership."""

from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Form
from fastapi.responses import HTMLResponse

from smultron.accounts.service import delete_user, get_user
from smultron.auth.links import redeem_code
from smultron.auth.schemas import MAX_EMAIL_LENGTH, normalize_email
from smultron.auth.service import request_link
from smultron.core.database import DatabaseSession
from smultron.core.errors import ApiError
from smultron.core.rate_limits import ClientKey
from smultron.core.schemas import SafeText
from smultron.mail.outbox import enqueue_mail
from smultron.pages.rendering import Page

router = APIRouter(prefix="/account-deletion")


@router.api_route("", methods=["GET", "HEAD"])
async def show_deletion_form(page: Page) -> HTMLResponse:
    return page.render("deletion_form.html", email="", error_code=None)


@router.post("")
async def request_deletion_link(
    page: Page,
    client_key: ClientKey,
    db_session: DatabaseSession,
    background_tasks: BackgroundTasks,
    email: Annotated[SafeText, Form(max_length=MAX_EMAIL_LENGTH)] = "",
) -> HTMLResponse:
    try:
        normalized_email = normalize_email(email)
    except ValueError:
        return page.render("deletion_form.html", 422, email=email, error_code="invalid_email")

    try:
        mail_id = await request_link(
            db_session,
            email=normalized_email,
            purpose="account_deletion",
            language=page.language,
            client_key=client_key,
        )
    except ApiError as error:
        response = page.render(
            "deletion_form.html", error.status_code, email=email, error_code=error.code
        )
        response.headers.update(error.headers or {})
        return response

    background_tasks.add_task(enqueue_mail, mail_id)
    return page.render("message.html", message_key="deletion_link_sent")


@router.api_route("/confirm", methods=["GET", "HEAD"])
async def show_deletion_confirmation(page: Page, code: str = "") -> HTMLResponse:
    """Mail scanners fetch this page, so only its form deletes."""
    return page.render("deletion_confirmation.html", code=code)


@router.post("/confirm")
async def confirm_deletion(
    page: Page, db_session: DatabaseSession, code: Annotated[SafeText, Form()] = ""
) -> HTMLResponse:
    try:
        link_code = await redeem_code(db_session, code, ["account_deletion"])
        # Releases the code's row, because `delete_user` must lock the user first.
        await db_session.commit()
        await delete_user(db_session, await get_user(db_session, link_code.email))
    except ApiError:
        return page.render("deletion_form.html", 400, email="", error_code="invalid_link")

    return page.render("message.html", message_key="account_deleted")
