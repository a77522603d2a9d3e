"""Assembles the editors' console. Starlette-Admin supplies sign-in, CSRF checks and messages."""

import logging
from datetime import timedelta
from pathlib import Path

from starlette.applications import Starlette
from starlette.middleware import Middleware
from starlette.middleware.sessions import SessionMiddleware
from starlette_admin import BaseAdmin

from smultron.admin.auth import EditorAuthProvider
from smultron.admin.labels import TEMPLATE_GLOBALS
from smultron.admin.middleware import ConsoleResponseMiddleware, EditorBodyLimitMiddleware
from smultron.admin.views.photos import PhotosView
from smultron.admin.views.places import PlacesView
from smultron.admin.views.reviews import ReviewsView
from smultron.admin.views.spreadsheets import SpreadsheetsView
from smultron.core.settings import get_settings

CONSOLE_PATH = "/admin"
IDLE_TIMEOUT = timedelta(hours=12)
PACKAGE_DIRECTORY = Path(__file__).parent


def mount_console(app: Starlette) -> None:
    # At lower levels the library logs whatever was typed into the email field.
    logging.getLogger("starlette_admin").setLevel(logging.ERROR)

    settings = get_settings()
    secret_key = settings.secret_key.get_secret_value()
    console = BaseAdmin(
        title="Smultron",
        base_url=CONSOLE_PATH,
        templates_dir=str(PACKAGE_DIRECTORY / "templates"),
        static_dir=str(PACKAGE_DIRECTORY / "static"),
        index_view=PlacesView(),
        auth_provider=EditorAuthProvider(),
        secret_key=secret_key,
        timezone_config=None,
        middlewares=[
            Middleware(ConsoleResponseMiddleware),
            Middleware(
                SessionMiddleware,
                secret_key=secret_key,
                session_cookie="smultron_editor",
                max_age=int(IDLE_TIMEOUT.total_seconds()),
                path=CONSOLE_PATH,
                https_only=settings.public_url.startswith("https:"),
            ),
            Middleware(EditorBodyLimitMiddleware),
        ],
    )
    console.templates.env.globals.update(TEMPLATE_GLOBALS)
    for view in (PhotosView(), ReviewsView(), SpreadsheetsView()):
        console.add_view(view)
    console.mount_to(app)
