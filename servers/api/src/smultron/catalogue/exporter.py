"""Exports the catalogue in the format that the importer reads."""

import asyncio

from sqlalchemy.ext.asyncio import AsyncSession

from smultron.catalogue.rows import COLUMNS, PlaceRow, format_row
from smultron.catalogue.storage import load_rows
from smultron.catalogue.table_files import FileFormat, write_csv, write_xlsx

NUMERIC_COLUMNS = ("lat", "lon", "popularity", "parking_lat", "parking_lon")


async def export_catalogue(db_session: AsyncSession, file_format: FileFormat) -> bytes:
    """Return a file with every place, including archived ones."""
    rows = await load_rows(db_session)
    return await asyncio.to_thread(_encode_rows, list(rows.values()), file_format)


def _encode_rows(rows: list[PlaceRow], file_format: FileFormat) -> bytes:
    table = [COLUMNS, *map(_list_cell_values, rows)]
    return write_csv(table) if file_format is FileFormat.CSV else write_xlsx(table, "Places")


def _list_cell_values(row: PlaceRow) -> tuple[str | float, ...]:
    return tuple(
        row.attributes[column] if text and column in NUMERIC_COLUMNS else text
        for column, text in format_row(row).items()
    )
