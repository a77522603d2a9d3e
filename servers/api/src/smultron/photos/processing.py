"""Turns an original image into a display file and a thumbnail, without its metadata."""

import hashlib
import io
import uuid
from dataclasses import dataclass
from pathlib import Path

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from smultron.photos.urls import build_photo_file_name, build_thumbnail_file_name

MAX_FILE_MEGABYTES = 20
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_MEGAPIXELS = 60
DISPLAY_SIZE_PX = (1600, 1600)
# A thumbnail covers this box, which is a list row's picture on a 3x screen plus a margin.
THUMBNAIL_SIZE_PX = (288, 288)
JPEG_QUALITY = 84
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# Part of the content hash: changing the output above requires a new value, as URLs are immutable.
PIPELINE_VERSION = b"1"
# `ImageOps.exif_transpose` also rewrites the other EXIF tags, and fails if one is malformed.
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class InvalidImageError(ValueError):
    """The message is written for an editor."""


@dataclass(frozen=True)
class StoredImage:
    content_hash: str
    width: int
    height: int


def open_image(content: bytes) -> Image.Image:
    """Read only the header, so it is cheap enough to call within a request."""
    if len(content) > MAX_FILE_BYTES:
        raise InvalidImageError(f"The file is larger than {MAX_FILE_MEGABYTES} MB.")

    too_many_pixels = f"The image has more than {MAX_MEGAPIXELS} megapixels."
    try:
        image = Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS)
    except Image.DecompressionBombError as error:
        raise InvalidImageError(too_many_pixels) from error
    except (UnidentifiedImageError, OSError, ValueError) as error:
        raise InvalidImageError("The file is not a JPEG, PNG or WebP image.") from error

    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise InvalidImageError(too_many_pixels)
    return image


def compute_content_hash(content: bytes) -> str:
    return hashlib.sha256(PIPELINE_VERSION + content).hexdigest()[:32]


def store_image(content: bytes, photo_directory: Path) -> StoredImage:
    """Write both files to `photo_directory`, unless the same content was stored before."""
    content_hash = compute_content_hash(content)
    photo_path = photo_directory / build_photo_file_name(content_hash)
    thumbnail_path = photo_directory / build_thumbnail_file_name(content_hash)

    if not (photo_path.exists() and thumbnail_path.exists()):
        image = _decode_for_display(content)
        photo_directory.mkdir(parents=True, exist_ok=True)
        _write_jpeg(image, photo_path)
        _write_jpeg(_build_thumbnail(image), thumbnail_path)

    with Image.open(photo_path) as stored:
        return StoredImage(content_hash, stored.width, stored.height)


def _decode_for_display(content: bytes) -> Image.Image:
    original = open_image(content)
    try:
        transposition = TRANSPOSITIONS_BY_ORIENTATION.get(
            original.getexif().get(ExifTags.Base.Orientation, 1)
        )
        image = original if transposition is None else original.transpose(transposition)
        if image.mode == "I;16":
            # Pillow clips 16-bit samples instead of scaling them.
            image = image.point(lambda sample: sample / 256)
        image = image.convert("RGBA")
    except Exception as error:
        # Pillow has no one error class for bad data. An uncaught error leaves an upload pending.
        raise InvalidImageError("The image file is damaged.") from error
    image.thumbnail(DISPLAY_SIZE_PX, Image.Resampling.LANCZOS)

    # A new image inherits no EXIF, XMP or comment.
    display_image = Image.new("RGB", image.size, "white")
    display_image.paste(image, mask=image)
    if original.mode in ("RGB", "RGBA"):
        display_image.info["icc_profile"] = original.info.get("icc_profile")
    return display_image


def _build_thumbnail(image: Image.Image) -> Image.Image:
    if image.width <= THUMBNAIL_SIZE_PX[0] or image.height <= THUMBNAIL_SIZE_PX[1]:
        return image
    return ImageOps.cover(image, THUMBNAIL_SIZE_PX, Image.Resampling.LANCZOS)


def _write_jpeg(image: Image.Image, path: Path) -> None:
    # Clients cache a URL for a year, so a partly written file must never be served.
    temporary_path = path.with_name(f".{uuid.uuid4().hex}.tmp")
    image.save(
        temporary_path,
        "JPEG",
        quality=JPEG_QUALITY,
        progressive=True,
        icc_profile=image.info.get("icc_profile"),
    )
    temporary_path.replace(path)
