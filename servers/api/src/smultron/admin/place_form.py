"""Saves the place form. Its fields are spreadsheet cells, so the importer's rules apply."""

import re
import unicodedata
from collections.abc import Mapping

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import FormData

from smultron.catalogue.rows import COLUMNS, format_row, parse_row
from smultron.catalogue.storage import convert_to_row, save_rows
from smultron.places.models import Place
from smultron.places.service import WITH_PHOTOS
from smultron.places.versions import lock_catalogue

FORM_COLUMNS = tuple(column for column in COLUMNS if column not in ("id", "photos", "is_archived"))
MULTILINE_HOURS_COLUMNS = ("hours_seasons", "hours_exceptions")
# Hidden fields with this prefix hold the values that the form was opened with.
INITIAL_PREFIX = "initial_"
MAX_ID_STEM_LENGTH = 56

Cells = Mapping[str, str]


def build_form_cells(place: Place | None) -> dict[str, str]:
    if place is None:
        return dict.fromkeys(FORM_COLUMNS, "") | {"popularity": "50"}

    row_cells = format_row(convert_to_row(place))
    for column in MULTILINE_HOURS_COLUMNS:
        row_cells[column] = row_cells[column].replace(" | ", "\n")
    # An unticked checkbox submits nothing.
    row_cells["is_gem"] = "yes" if place.is_gem else ""
    return {column: row_cells[column] for column in FORM_COLUMNS}


def read_form_cells(form: FormData, prefix: str = "") -> dict[str, str]:
    return {
        column: ", ".join(map(str, form.getlist(prefix + column))).replace("\r\n", "\n")
        for column in FORM_COLUMNS
    }


async def find_place(db_session: AsyncSession, place_id: str) -> Place | None:
    if "\x00" in place_id:
        return None
    query = select(Place).where(Place.id == place_id).options(WITH_PHOTOS)
    return await db_session.scalar(query.execution_options(populate_existing=True))


async def create_place(db_session: AsyncSession, cells: Cells) -> str:
    """Return the id derived from the name, or raise InvalidRowError."""
    await lock_catalogue(db_session)
    place_id = await _choose_place_id(db_session, cells["name"])
    await save_rows(db_session, [parse_row({**cells, "id": place_id}, ())])
    return place_id


async def update_place(
    db_session: AsyncSession, place: Place, cells: Cells, initial_cells: Cells
) -> None:
    """Write only the fields that the editor changed, which keeps a colleague's other edits.

    `place` must have been read under the catalogue lock. Raises InvalidRowError.
    """
    current_row = convert_to_row(place)
    current_cells = format_row(current_row)
    edited_cells = {column: text for column, text in cells.items() if text != initial_cells[column]}
    row = parse_row(current_cells | edited_cells, current_row.photo_names)
    if format_row(row) != current_cells:
        await save_rows(db_session, [row])


async def _choose_place_id(db_session: AsyncSession, name: str) -> str:
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    stem = "-".join(re.findall("[a-z0-9]+", ascii_name.lower()))[:MAX_ID_STEM_LENGTH] or "place"
    taken_ids = set(await db_session.scalars(select(Place.id).where(Place.id.startswith(stem))))

    place_id, suffix = stem, 1
    while place_id in taken_ids:
        suffix += 1
        place_id = f"{stem}-{suffix}"
    return place_id
