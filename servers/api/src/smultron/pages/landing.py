"""The pages that a link shows when the phone does not hand it to the app directly."""

from urllib.parse import quote

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from smultron.core.database import DatabaseSession
from smultron.core.settings import get_settings
from smultron.pages.rendering import Page
from smultron.places.models import Place
from smultron.places.serialization import serialize_place
from smultron.places.service import WITH_PHOTOS

router = APIRouter()


@router.api_route("/auth/open", methods=["GET", "HEAD"])
async def show_sign_in_page(page: Page, code: str = "") -> HTMLResponse:
    """Mail scanners fetch this page, so it neither redeems nor checks the code."""
    if not (code.isascii() and code.isalnum()):
        return page.render("message.html", 400, message_key="incomplete_link")
    return page.render("sign_in.html", app_link=f"{get_settings().app_link_prefix}auth?code={code}")


@router.api_route("/p/{place_id}", methods=["GET", "HEAD"])
async def show_place_page(place_id: str, page: Page, db_session: DatabaseSession) -> HTMLResponse:
    """Show the name, town and first photo. The rest of a place needs an account."""
    place = None
    if place_id.isprintable():
        place = await db_session.get(Place, place_id, options=[WITH_PHOTOS])
    if place is None or place.is_archived:
        return page.render("message.html", 404, message_key="place_not_found")

    return page.render(
        "place.html",
        name=place.name,
        town=place.town,
        photo=next(iter(serialize_place(place).photos), None),
        app_link=f"{get_settings().app_link_prefix}places/{quote(place.id, safe='')}",
    )
