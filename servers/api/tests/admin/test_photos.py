import pytest

from smultron.photos import uploads
from smultron.photos.processing import MAX_FILE_BYTES
from tests.photos.images import encode_image
from tests.places.factories import create_photo, create_place

PHOTOS_PATH = "/admin/places/farm/photos"

pytestmark = pytest.mark.usefixtures("photo_directory")


@pytest.fixture(autouse=True)
async def farm(db_session):
    for name in ("a", "b", "unused"):
        await create_photo(db_session, name, credit=name)
    await create_place(db_session, "farm", photo_names=["a", "b"])


async def upload_file(console, content):
    files = {"file": ("barn.jpg", content)}
    return await console.post(
        PHOTOS_PATH, data={"credit": "new"}, files=files, follow_redirects=True
    )


async def list_credits(client):
    [place] = (await client.get("/places")).json()["places"]
    return [photo["credit"] for photo in place["photos"]]


async def test_an_upload_shows_as_pending(console):
    assert "Preparing barn.jpg" in (await upload_file(console, encode_image())).text


async def test_a_processed_upload_reaches_the_app(console, client, db_session):
    await upload_file(console, encode_image())

    [upload] = await uploads.list_uploads(db_session, "farm")
    await uploads.process_upload(db_session, upload.id)
    await db_session.commit()

    assert await list_credits(client) == ["a", "b", "new"]


@pytest.mark.parametrize(
    ("size", "message"),
    [(100, "not a JPEG, PNG or WebP"), (MAX_FILE_BYTES + 1, "larger than 20 MB")],
)
async def test_refuses_an_unusable_file_with_the_reason(console, size, message):
    response = await upload_file(console, bytes(size))

    assert (response.status_code, message in response.text) == (422, True)


@pytest.mark.parametrize(
    ("action", "form", "expected_credits"),
    [
        ("move", {"photo_name": "b", "direction": "earlier"}, ["b", "a"]),
        ("move", {"photo_name": "a", "direction": "later"}, ["b", "a"]),
        ("move", {"photo_name": "a", "direction": "earlier"}, ["a", "b"]),
        ("remove", {"photo_name": "a"}, ["b"]),
        ("attach", {"photo_name": "unused"}, ["a", "b", "unused"]),
        ("credit", {"photo_name": "a", "credit": "Corrected"}, ["Corrected", "b"]),
    ],
)
async def test_a_gallery_action_reaches_the_app(console, client, action, form, expected_credits):
    await console.post(f"{PHOTOS_PATH}/{action}", data=form)

    assert await list_credits(client) == expected_credits
