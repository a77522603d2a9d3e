"""The privacy policy and the review rules."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from smultron.pages.rendering import Page

router = APIRouter()


@router.api_route("/privacy", methods=["GET", "HEAD"])
async def show_privacy_policy(page: Page) -> HTMLResponse:
    return page.render("document.html", document_key="privacy")


@router.api_route("/review-rules", methods=["GET", "HEAD"])
async def show_review_rules(page: Page) -> HTMLResponse:
    return page.render("document.html", document_key="review_rules")
