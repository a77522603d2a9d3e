import re
import uuid

from argon2 import PasswordHasher
from starlette.routing import Route

from tests.admin.console_client import is_sign_in_redirect, sign_in_to_console
from tests.places.factories import create_place


def list_protected_requests(app):
    [mount] = [route for route in app.routes if getattr(route, "name", None) == "admin"]
    return [
        (method, "/admin" + re.sub(r"\{[^}]+\}", str(uuid.uuid4()), route.path))
        for route in mount.routes
        if isinstance(route, Route) and route.name != "login"
        for method in route.methods
    ]


async def test_a_travellers_session_opens_no_console_route(app, client, user):
    await sign_in_to_console(client, user.email)

    responses = [await client.request(*request) for request in list_protected_requests(app)]

    assert {is_sign_in_redirect(response) for response in responses} == {True}


async def test_an_editor_signs_in(console):
    assert (await console.get("/admin/")).status_code == 200


async def test_a_wrong_password_is_refused(anonymous_client, editor):
    response = await sign_in_to_console(anonymous_client, editor.email, "wrong")

    assert "belong to an editor" in response.text


async def test_an_overlong_password_is_refused_before_it_is_hashed(
    anonymous_client, editor, monkeypatch
):
    monkeypatch.delattr(PasswordHasher, "verify")

    response = await sign_in_to_console(anonymous_client, editor.email, "a" * 129)

    assert "belong to an editor" in response.text


async def test_sign_in_is_rate_limited(anonymous_client, editor):
    for _ in range(10):
        await sign_in_to_console(anonymous_client, editor.email, "wrong")

    response = await sign_in_to_console(anonymous_client, editor.email)

    assert "Too many attempts" in response.text


async def test_a_revoked_role_takes_effect_at_once(console, sql_connection):
    sql_connection.execute("UPDATE users SET is_editor = false")

    assert is_sign_in_redirect(await console.get("/admin/"))


async def test_signing_out_invalidates_a_copy_of_the_cookie(console, create_client):
    other_client = create_client()
    other_client.cookies.update(console.cookies)

    await console.post("/admin/logout")

    assert is_sign_in_redirect(await other_client.get("/admin/"))


async def test_a_post_without_the_csrf_token_is_refused(console, db_session):
    await create_place(db_session, "farm")
    del console.headers["X-CSRFToken"]

    assert (await console.post("/admin/places/farm/archive")).status_code == 403


async def test_a_large_body_is_refused_before_sign_in(anonymous_client):
    response = await anonymous_client.post("/admin/login", data={"username": "x" * 100_000})

    assert response.status_code == 413


async def test_every_asset_is_served_locally(anonymous_client):
    page = await anonymous_client.get("/admin/login")
    urls = re.findall(r'(?:href|src)="([^"]+)"', page.text)
    for url in [url for url in urls if url.endswith(".css") and "/vendor/" not in url]:
        urls += re.findall(r"url\('([^']+)'\)", (await anonymous_client.get(url)).text)

    responses = [await anonymous_client.get(url) for url in urls]

    assert {(response.url.host, response.status_code) for response in responses} == {
        (page.url.host, 200)
    }
