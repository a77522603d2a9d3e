import pytest

from tests.places.factories import create_photo, create_place


async def test_the_sign_in_page_links_to_the_app(anonymous_client):
    page = await anonymous_client.get("/auth/open?code=abc123")

    assert 'href="smultron://auth?code=abc123"' in page.text


async def test_the_sign_in_page_leaks_its_url_to_no_cache_or_referrer(anonymous_client):
    headers = (await anonymous_client.get("/auth/open?code=abc123")).headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


@pytest.mark.parametrize("code", ["", '"><script>', "a&next=b"])
async def test_the_sign_in_page_explains_a_malformed_code(anonymous_client, code):
    page = await anonymous_client.get("/auth/open", params={"code": code})

    assert page.status_code == 400
    assert "This link is incomplete" in page.text


async def test_the_app_link_prefix_is_a_setting(anonymous_client, override_settings):
    override_settings(app_link_prefix="https://preview.example/?link=")

    page = await anonymous_client.get("/auth/open?code=abc")

    assert 'href="https://preview.example/?link=auth?code=abc"' in page.text


async def test_a_shared_place_links_to_the_app(anonymous_client, db_session):
    await create_place(db_session, id="farm")

    assert 'href="smultron://places/farm"' in (await anonymous_client.get("/p/farm")).text


async def test_a_shared_place_shows_no_editorial_text(anonymous_client, db_session):
    await create_place(db_session, id="farm", description_en="A secret", tip_en="A secret")

    assert "A secret" not in (await anonymous_client.get("/p/farm")).text


async def test_markup_in_a_place_name_stays_text(anonymous_client, db_session):
    await create_place(db_session, id="farm", name='"><i>Gård')

    page = await anonymous_client.get("/p/farm")

    assert "<h1>&#34;&gt;&lt;i&gt;Gård</h1>" in page.text
    assert "<i>" not in page.text


async def test_an_illustration_is_labelled(anonymous_client, db_session):
    await create_photo(db_session, "barn", is_illustration=True)
    await create_place(db_session, id="farm", photo_names=["barn"])

    assert "<figcaption>Illustration" in (await anonymous_client.get("/p/farm")).text


@pytest.mark.parametrize("place_id", ["archived", "unknown", "%00"])
async def test_an_unlisted_place_is_not_found(anonymous_client, db_session, place_id):
    await create_place(db_session, id="archived", is_archived=True)

    page = await anonymous_client.get(f"/p/{place_id}")

    assert page.status_code == 404
    assert "no longer listed" in page.text


async def test_the_apple_file_names_the_app_and_its_paths(anonymous_client, override_settings):
    override_settings(ios_app_ids=["TEAM.example.smultron"])

    response = await anonymous_client.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["TEAM.example.smultron"], "components": [{"/": "/auth/open"}, {"/": "/p/*"}]}
    ]


async def test_the_android_file_has_upper_case_fingerprints(anonymous_client, override_settings):
    override_settings(android_package_name="a.b", android_certificate_fingerprints=["ab:cd"])

    response = await anonymous_client.get("/.well-known/assetlinks.json")

    assert response.json()[0]["target"]["sha256_cert_fingerprints"] == ["AB:CD"]


@pytest.mark.parametrize("name", ["apple-app-site-association", "assetlinks.json"])
async def test_an_unconfigured_association_file_is_not_found(anonymous_client, name):
    assert (await anonymous_client.get(f"/.well-known/{name}")).status_code == 404
