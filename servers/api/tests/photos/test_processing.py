import pytest
from PIL import ExifTags, Image

from smultron.photos.processing import MAX_FILE_BYTES, InvalidImageError, store_image
from tests.photos.images import encode_image


def open_stored(directory, image, suffix=""):
    with Image.open(directory / f"{image.content_hash}{suffix}.jpg") as stored:
        stored.load()
        return stored


def test_shrinks_a_large_image(tmp_path):
    image = store_image(encode_image((3200, 2400)), tmp_path)

    assert (image.width, image.height) == (1600, 1200)


def test_does_not_enlarge_a_small_image(tmp_path):
    image = store_image(encode_image((200, 100)), tmp_path)

    assert open_stored(tmp_path, image, "-thumbnail").size == (200, 100)


def test_thumbnail_keeps_the_aspect_ratio(tmp_path):
    image = store_image(encode_image((1200, 900)), tmp_path)

    assert open_stored(tmp_path, image, "-thumbnail").size == (384, 288)


def test_applies_the_exif_orientation(tmp_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = store_image(encode_image((400, 300), exif=exif), tmp_path)

    assert (image.width, image.height) == (300, 400)


def test_applies_the_orientation_beside_a_malformed_exif_tag(tmp_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.XResolution] = 72
    rational_entry, text_entry = b"\x01\x1a\x00\x05", b"\x01\x1a\x00\x02"
    content = encode_image((400, 300), exif=exif).replace(rational_entry, text_entry)

    image = store_image(content, tmp_path)

    assert (image.width, image.height) == (300, 400)


@pytest.mark.filterwarnings("ignore::UserWarning")
def test_refuses_a_malformed_orientation_tag(tmp_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "A name"
    one_value, four_values = b"\x01\x12\x00\x03\0\0\0\x01", b"\x01\x12\x00\x03\0\0\0\x04"
    content = encode_image(exif=exif).replace(one_value, four_values)

    with pytest.raises(InvalidImageError, match="damaged"):
        store_image(content, tmp_path)


def test_strips_metadata_from_both_files(tmp_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: b"private"}

    store_image(encode_image(exif=exif, comment="private", xmp=b"private"), tmp_path)

    assert [b"private" in path.read_bytes() for path in tmp_path.iterdir()] == [False, False]


def test_fills_transparency_with_white(tmp_path):
    content = encode_image(color=(0, 0, 0, 0), image_format="PNG", mode="RGBA")

    image = store_image(content, tmp_path)

    assert open_stored(tmp_path, image).getpixel((0, 0)) == (255, 255, 255)


def test_scales_16_bit_grey(tmp_path):
    image = store_image(encode_image(color=32768, image_format="PNG", mode="I;16"), tmp_path)

    assert open_stored(tmp_path, image).getpixel((0, 0)) == (128, 128, 128)


def test_does_not_rewrite_a_known_image(tmp_path):
    store_image(encode_image(), tmp_path)
    inodes = {path.stat().st_ino for path in tmp_path.iterdir()}

    store_image(encode_image(), tmp_path)

    assert {path.stat().st_ino for path in tmp_path.iterdir()} == inodes


@pytest.mark.parametrize(
    ("build_content", "message"),
    [
        (lambda: b"<svg/>", "not a JPEG, PNG or WebP"),
        (lambda: encode_image(image_format="GIF"), "not a JPEG, PNG or WebP"),
        (lambda: encode_image()[:-500], "damaged"),
        (lambda: bytes(MAX_FILE_BYTES + 1), "larger than 20 MB"),
        (lambda: encode_image((9000, 9000), 0, "PNG", "1"), "more than 60 megapixels"),
    ],
)
def test_refuses_an_unusable_file(tmp_path, build_content, message):
    with pytest.raises(InvalidImageError, match=message):
        store_image(build_content(), tmp_path)
