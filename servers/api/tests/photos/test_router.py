import pytest

from smultron.photos.processing import store_image
from smultron.photos.urls import build_thumbnail_url
from tests.photos.images import encode_image


@pytest.fixture(autouse=True)
def photo_directory(override_settings, tmp_path):
    override_settings(photo_directory=tmp_path)


async def test_serves_a_photo_publicly_with_a_long_cache_lifetime(anonymous_client, tmp_path):
    image = store_image(encode_image(), tmp_path)

    response = await anonymous_client.get(build_thumbnail_url(image.content_hash))

    assert response.headers["Content-Type"] == "image/jpeg"
    assert "Content-Encoding" not in response.headers
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize("file_name", ["0" * 32 + ".jpg", "notes.txt", "%00"])
async def test_serves_nothing_but_processed_photos(anonymous_client, tmp_path, file_name):
    (tmp_path / "notes.txt").write_text("private")

    assert (await anonymous_client.get(f"/photos/{file_name}")).status_code == 404
