from sqlalchemy.ext.asyncio import AsyncSession
from starlette.background import BackgroundTask
from starlette.datastructures import FormData
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin import flash, route

from smultron.admin.views.base import (
    ConsoleView,
    build_redirect,
    get_requested_place,
    read_uploaded_file,
)
from smultron.catalogue.cells import clean_cell, parse_optional_line
from smultron.core.database import open_session
from smultron.core.jobs import enqueue_task
from smultron.photos import gallery, uploads
from smultron.photos.models import Photo, PhotoUpload
from smultron.photos.processing import MAX_FILE_MEGABYTES, InvalidImageError


class PhotosView(ConsoleView):
    path = "/places/{place_id}/photos"

    @route("", name="show_photos")
    async def index(self, request: Request) -> Response:
        return await self._render_photos(request, FormData(), {})

    @route("", methods=["POST"])
    async def upload_photo(self, request: Request) -> Response:
        form = await request.form()
        file = await read_uploaded_file(form)
        if file is None:
            return await self._render_photos(request, form, {"file": "Choose a photo first."})
        try:
            credit = _parse_credit(form)
        except ValueError as error:
            return await self._render_photos(request, form, {"credit": str(error)})

        upload = PhotoUpload(
            file_name=file[0],
            content=file[1],
            credit=credit,
            is_illustration="is_illustration" in form,
        )
        try:
            async with open_session() as db_session, db_session.begin():
                upload.place_id = (await get_requested_place(db_session, request)).id
                await uploads.accept_upload(db_session, upload)
        except InvalidImageError as error:
            return await self._render_photos(request, form, {"file": str(error)})

        response = _redirect_to_photos(request)
        response.background = BackgroundTask(
            enqueue_task, uploads.PROCESS_UPLOAD_TASK, str(upload.id)
        )
        return response

    @route("/attach", methods=["POST"])
    async def attach_photo(self, request: Request) -> Response:
        try:
            async with open_session() as db_session, db_session.begin():
                place = await get_requested_place(db_session, request)
                photo = await _get_submitted_photo(db_session, request)
                await gallery.attach_photo(db_session, place.id, photo)
        except gallery.GalleryFullError as error:
            flash(request, str(error), "error")
        return _redirect_to_photos(request)

    @route("/move", methods=["POST"])
    async def move_photo(self, request: Request) -> Response:
        offset = -1 if (await request.form()).get("direction") == "earlier" else 1
        async with open_session() as db_session, db_session.begin():
            place = await get_requested_place(db_session, request)
            photo = await _get_submitted_photo(db_session, request)
            await gallery.move_photo(db_session, place.id, photo.name, offset)
        return _redirect_to_photos(request)

    @route("/remove", methods=["POST"])
    async def remove_photo(self, request: Request) -> Response:
        async with open_session() as db_session, db_session.begin():
            place = await get_requested_place(db_session, request)
            photo = await _get_submitted_photo(db_session, request)
            await gallery.detach_photo(db_session, place.id, photo.name)
        flash(request, "Removed from this place. You can add it again from the library.", "success")
        return _redirect_to_photos(request)

    @route("/credit", methods=["POST"])
    async def update_credit(self, request: Request) -> Response:
        try:
            credit = _parse_credit(await request.form())
        except ValueError as error:
            flash(request, str(error), "error")
            return _redirect_to_photos(request)

        async with open_session() as db_session, db_session.begin():
            (await _get_submitted_photo(db_session, request)).credit = credit
        flash(request, "The credit is saved.", "success")
        return _redirect_to_photos(request)

    @route("/dismiss-failures", methods=["POST"])
    async def dismiss_failed_uploads(self, request: Request) -> Response:
        async with open_session() as db_session, db_session.begin():
            place = await get_requested_place(db_session, request)
            await uploads.delete_failed_uploads(db_session, place.id)
        return _redirect_to_photos(request)

    async def _render_photos(
        self, request: Request, form: FormData, errors: dict[str, str]
    ) -> Response:
        async with open_session() as db_session:
            # One snapshot, so that a photo is never missing from both the uploads and the place.
            await db_session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            place = await get_requested_place(db_session, request)
            return self.render_page(
                request,
                "place_photos.html",
                422 if errors else 200,
                place=place,
                uploads=await uploads.list_uploads(db_session, place.id),
                library=await gallery.list_attachable_photos(db_session, place.id),
                max_megabytes=MAX_FILE_MEGABYTES,
                cells=form,
                errors=errors,
            )


def _parse_credit(form: FormData) -> str | None:
    return parse_optional_line(clean_cell(str(form.get("credit", ""))))


async def _get_submitted_photo(db_session: AsyncSession, request: Request) -> Photo:
    photo_name = str((await request.form()).get("photo_name", ""))
    photo = await db_session.get(Photo, photo_name) if photo_name.isprintable() else None
    if photo is None:
        raise HTTPException(404, "This photo doesn't exist.")
    return photo


def _redirect_to_photos(request: Request) -> Response:
    return build_redirect(request, "show_photos", place_id=request.path_params["place_id"])
