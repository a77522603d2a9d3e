"""File names and URLs of processed photos, all derived from the content hash."""

import re

PHOTO_URL_PREFIX = "/photos"
PHOTO_FILE_NAME_PATTERN = re.compile(r"[0-9a-f]{32}(-thumbnail)?\.jpg")


def build_photo_file_name(content_hash: str) -> str:
    return f"{content_hash}.jpg"


def build_thumbnail_file_name(content_hash: str) -> str:
    return f"{content_hash}-thumbnail.jpg"


def build_photo_url(content_hash: str) -> str:
    return f"{PHOTO_URL_PREFIX}/{build_photo_file_name(content_hash)}"


def build_thumbnail_url(content_hash: str) -> str:
    return f"{PHOTO_URL_PREFIX}/{build_thumbnail_file_name(content_hash)}"
