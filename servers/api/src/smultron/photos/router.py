from fastapi import APIRouter, HTTPException
from fastapi.responses import FileResponse

from smultron.core.settings import get_settings
from smultron.photos.urls import PHOTO_FILE_NAME_PATTERN, PHOTO_URL_PREFIX

# A file's name is the hash of its content, so its URL never changes meaning.
CACHE_CONTROL = "public, max-age=31536000, immutable"

router = APIRouter(include_in_schema=False)


@router.api_route(PHOTO_URL_PREFIX + "/{file_name}", methods=["GET", "HEAD"])
def get_photo_file(file_name: str) -> FileResponse:
    path = get_settings().photo_directory / file_name
    if not PHOTO_FILE_NAME_PATTERN.fullmatch(file_name) or not path.is_file():
        raise HTTPException(404, "no photo has this file name")
    return FileResponse(path, media_type="image/jpeg", headers={"Cache-Control": CACHE_CONTROL})
