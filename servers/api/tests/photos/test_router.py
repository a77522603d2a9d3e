import pytest

from smultron.photos.processing import store_image
from smultron.photos.urls import build_thumbnail_url
from tests.photos.images import encode_image


async def test_serves_a_photo_publicly_with_a_long_cache_lifetime(
    anonymous_client, photo_directory
):
    image = store_image(encode_image(), photo_directory)

    response = await anonymous_client.get(build_thumbnail_url(image.content_hash))

    assert response.headers["Content-Type"] == "image/jpeg"
    assert "Content-Encoding" not in response.headers
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize("file_name", ["0" * 32 + ".jpg", "notes.txt", "%00"])
async def test_serves_nothing_but_processed_photos(anonymous_client, photo_directory, file_name):
    (photo_directory / "notes.txt").write_text("private")

    assert (await anonymous_client.get(f"/photos/{file_name}")).status_code == 404
