"""Assembles the FastAPI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles

from smultron.accounts.router import router as accounts_router
from smultron.admin.console import mount_console
from smultron.auth.router import router as auth_router
from smultron.core.body_limit import BodyLimitMiddleware
from smultron.core.database import get_engine
from smultron.core.errors import ErrorResponse, register_error_handlers
from smultron.core.health import router as health_router
from smultron.core.logging import RequestLogMiddleware, configure_logging
from smultron.core.settings import get_settings
from smultron.lists.router import router as lists_router
from smultron.pages.rendering import STATIC_DIRECTORY
from smultron.pages.router import router as pages_router
from smultron.photos.router import router as photos_router
from smultron.places.router import router as places_router
from smultron.realtime.hub import Hub
from smultron.realtime.listener import run_hub
from smultron.realtime.router import router as realtime_router
from smultron.reviews.router import router as reviews_router
from smultron.towns.router import router as towns_router
from smultron.towns.service import check_gazetteer_setting
from smultron.usage.router import router as usage_router

GZIP_LEVEL = 5

# A request is matched against each route in turn, so the busiest reads come first.
ROUTERS = [
    places_router,
    towns_router,
    reviews_router,
    photos_router,
    lists_router,
    accounts_router,
    auth_router,
    usage_router,
    health_router,
    realtime_router,
    pages_router,
]


@asynccontextmanager
async def manage_lifespan(_app: FastAPI) -> AsyncIterator[dict[str, Hub]]:
    # Each full garbage collection would otherwise scan the imported modules, for about 100 ms.
    gc.freeze()
    async with run_hub() as hub:
        yield {"hub": hub}
    await get_engine().dispose()


def create_api() -> FastAPI:
    """Return the routes alone. This reads no settings, so the OpenAPI export needs none."""
    app = FastAPI(
        title="Smultron API",
        version=version("smultron"),
        lifespan=manage_lifespan,
        openapi_url=None,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app() -> FastAPI:
    settings = get_settings()
    configure_logging()
    check_gazetteer_setting()

    app = create_api()
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    mount_console(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Retry-After", "ETag"],
        )
    app.add_middleware(RequestLogMiddleware)
    return app
