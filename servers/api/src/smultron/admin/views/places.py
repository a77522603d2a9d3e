from pydantic import ValidationError
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin import flash, route

from smultron.admin import place_form, place_list
from smultron.admin.views.base import ConsoleView, build_redirect, get_requested_place
from smultron.catalogue.rows import InvalidRowError
from smultron.core.database import open_session
from smultron.places.hours import ALWAYS_OPEN
from smultron.places.models import Place
from smultron.places.versions import lock_catalogue


class PlacesView(ConsoleView):
    path = "/"

    @route("", name="index")
    async def index(self, request: Request) -> Response:
        try:
            query = place_list.ListQuery.model_validate(dict(request.query_params))
        except ValidationError as error:
            raise HTTPException(400, "This link's search or filter isn't valid.") from error

        async with open_session() as db_session:
            page = await place_list.load_page(db_session, query)
        return self.render_page(
            request,
            "places.html",
            query=query,
            page=page,
            filters=place_list.FILTERS,
            always_open=ALWAYS_OPEN.model_dump(mode="json"),
        )

    @route("/new-place")
    async def show_new_place(self, request: Request) -> Response:
        cells = place_form.build_form_cells(None)
        return self._render_form(request, None, cells, cells)

    @route("/new-place", methods=["POST"])
    async def create_place(self, request: Request) -> Response:
        cells = place_form.read_form_cells(await request.form())
        try:
            async with open_session() as db_session, db_session.begin():
                place_id = await place_form.create_place(db_session, cells)
        except InvalidRowError as error:
            return self._render_form(request, None, cells, cells, error)

        flash(request, "The place is in the app. Give it a photo next.", "success")
        return build_redirect(request, "show_photos", place_id=place_id)

    @route("/places/{place_id}")
    async def show_place(self, request: Request) -> Response:
        async with open_session() as db_session:
            place = await get_requested_place(db_session, request)
        cells = place_form.build_form_cells(place)
        return self._render_form(request, place, cells, cells)

    @route("/places/{place_id}", methods=["POST"])
    async def update_place(self, request: Request) -> Response:
        form = await request.form()
        cells = place_form.read_form_cells(form)
        initial_cells = place_form.read_form_cells(form, place_form.INITIAL_PREFIX)
        async with open_session() as db_session, db_session.begin():
            await lock_catalogue(db_session)
            place = await get_requested_place(db_session, request)
            try:
                await place_form.update_place(db_session, place, cells, initial_cells)
            except InvalidRowError as error:
                return self._render_form(request, place, cells, initial_cells, error)

        flash(request, "Your changes are saved.", "success")
        return build_redirect(request, "show_place", place_id=place.id)

    @route("/places/{place_id}/archive", methods=["POST"])
    async def archive_place(self, request: Request) -> Response:
        return await _set_archived(request, True, "Archived. The app no longer shows this place.")

    @route("/places/{place_id}/restore", methods=["POST"])
    async def restore_place(self, request: Request) -> Response:
        return await _set_archived(request, False, "Restored. The app shows this place again.")

    def _render_form(
        self,
        request: Request,
        place: Place | None,
        cells: place_form.Cells,
        initial_cells: place_form.Cells,
        error: InvalidRowError | None = None,
    ) -> Response:
        return self.render_page(
            request,
            "place_form.html",
            422 if error else 200,
            place=place,
            cells=cells,
            initial_cells=initial_cells,
            initial_prefix=place_form.INITIAL_PREFIX,
            errors=error.messages_by_column if error else {},
        )


async def _set_archived(request: Request, is_archived: bool, message: str) -> Response:
    async with open_session() as db_session, db_session.begin():
        place = await get_requested_place(db_session, request)
        place.is_archived = is_archived
    flash(request, message, "success")
    return build_redirect(request, "show_place", place_id=place.id)
