"""Every route needs a session token, unless PUBLIC_PATHS lists it."""

import re

import pytest
from fastapi.routing import iter_route_contexts
from starlette.routing import Mount

from smultron.app import create_api
from tests.support.errors import get_error

PUBLIC_PATHS = {
    "/.well-known/apple-app-site-association",
    "/.well-known/assetlinks.json",
    "/account-deletion",
    "/account-deletion/confirm",
    "/auth/link",
    "/auth/link/verify",
    "/auth/login",
    "/auth/open",
    "/auth/refresh",
    "/auth/register",
    "/health",
    "/p/{}",
    "/photos/{}",
    "/privacy",
    "/review-rules",
}
ANY_ID = "00000000-0000-4000-8000-000000000000"

ROUTES = [
    (method, re.sub(r"{\w+}", "{}", route.path))
    for route in iter_route_contexts(create_api().routes)
    for method in sorted(route.methods or ())
]

for_each_private_route = pytest.mark.parametrize(
    ("method", "path"),
    [(method, path.replace("{}", ANY_ID)) for method, path in ROUTES if path not in PUBLIC_PATHS],
)


def test_every_public_path_exists():
    assert PUBLIC_PATHS - {path for _method, path in ROUTES} == set()


def test_only_static_files_and_the_console_are_mounted(app):
    assert {route.path for route in app.routes if isinstance(route, Mount)} <= {"/static", "/admin"}


@for_each_private_route
async def test_refuses_a_request_without_a_token(anonymous_client, method, path):
    assert get_error(await anonymous_client.request(method, path)) == (401, "unauthorized")


@for_each_private_route
async def test_refuses_a_refresh_token(create_client, issue_tokens, user, method, path):
    client = create_client((await issue_tokens(user)).refresh_token)

    assert get_error(await client.request(method, path)) == (401, "unauthorized")


@for_each_private_route
async def test_admits_a_session_token(client, method, path):
    assert (await client.request(method, path)).status_code != 401
