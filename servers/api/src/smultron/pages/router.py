"""The public pages. They are for browsers, so the OpenAPI document omits them."""

from fastapi import APIRouter

from smultron.pages import account_deletion, app_links, documents, landing

router = APIRouter(include_in_schema=False)
router.include_router(account_deletion.router)
router.include_router(app_links.router)
router.include_router(documents.router)
router.include_router(landing.router)
