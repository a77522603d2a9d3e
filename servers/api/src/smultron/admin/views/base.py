"""What the console's views share."""

from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import FormData, UploadFile
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette_admin import CustomView, get_flashed_messages

from smultron.admin.place_form import find_place
from smultron.places.models import Place

MAX_FILE_NAME_LENGTH = 200


class ConsoleView(CustomView):
    def render_page(
        self, request: Request, template_name: str, status_code: int = 200, **context: Any
    ) -> Response:
        assert self.templates is not None, "the view is not mounted"
        context["flashed_messages"] = get_flashed_messages(request)
        return self.templates.TemplateResponse(request, template_name, context, status_code)


def build_redirect(request: Request, route_name: str, **path_params: object) -> RedirectResponse:
    return RedirectResponse(request.url_for(f"admin:{route_name}", **path_params), 303)


async def get_requested_place(db_session: AsyncSession, request: Request) -> Place:
    place = await find_place(db_session, request.path_params["place_id"])
    if place is None:
        raise HTTPException(404, "This place doesn't exist.")
    return place


async def read_uploaded_file(form: FormData) -> tuple[str, bytes] | None:
    """Return the name and content of the `file` field, if a file was chosen."""
    file = form.get("file")
    if not isinstance(file, UploadFile) or not file.filename:
        return None
    file_name = "".join(filter(str.isprintable, file.filename))[-MAX_FILE_NAME_LENGTH:]
    return file_name, await file.read()
