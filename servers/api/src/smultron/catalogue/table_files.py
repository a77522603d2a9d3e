"""Reads and writes CSV and XLSX files as rows of text, with no knowledge of the columns."""

import csv
import fnmatch
import io
import re
import zipfile
import zlib
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime, time
from enum import StrEnum
from itertools import islice
from xml.etree.ElementTree import ParseError

from openpyxl import Workbook, load_workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

MAX_FILE_MEGABYTES = 25
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_UNZIPPED_BYTES = 10 * MAX_FILE_BYTES
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 200
CSV_DELIMITERS = (",", ";", "\t", "|")
XLSX_COLUMN_WIDTH = 22

# A spreadsheet program evaluates a CSV cell that starts with one of these characters. Matching
# leading apostrophes too makes the escape reversible.
_FORMULA_START = re.compile(r"'*[=+\-@\t\r]")
_END_MARKER = "\ud800"  # A lone surrogate cannot occur in decoded UTF-8.
# Matches no range within row 1, where only a title can be merged.
_MERGED_RANGE = re.compile(rb'mergeCell ref="([A-Z]+[0-9]+:[A-Z]+(?!1")[0-9]+)"')
_DAMAGED_WORKBOOK_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    EOFError,
    KeyError,
    OSError,
    ParseError,
    RuntimeError,
    ValueError,
)

Table = Iterator[list[str]]


class FileFormat(StrEnum):
    CSV = "csv"
    XLSX = "xlsx"


class UnreadableFileError(ValueError):
    """The message is written for an editor."""


def read_candidate_tables(file_name: str, content: bytes) -> Iterator[Table]:
    """Yield each worksheet of an XLSX file, or a CSV file split by each usual delimiter."""
    if len(content) > MAX_FILE_BYTES:
        raise UnreadableFileError(f"The file is larger than {MAX_FILE_MEGABYTES} MB.")

    if file_name.lower().endswith(".xlsx"):
        yield from _read_worksheets(content)
    elif file_name.lower().endswith((".csv", ".tsv", ".txt")):
        text = _decode_text(content)
        for delimiter in CSV_DELIMITERS:
            yield _read_csv_rows(text, delimiter)
    else:
        raise UnreadableFileError("Save the file as .xlsx or .csv.")


def find_merged_range(file_name: str, content: bytes) -> str | None:
    """Return the first merged range, such as `B2:C2`, of a file that was read without error."""
    if not file_name.lower().endswith(".xlsx"):
        return None

    # In read-only mode, openpyxl does not report merged cells.
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        for name in fnmatch.filter(archive.namelist(), "xl/worksheets/*.xml"):
            if match := _MERGED_RANGE.search(archive.read(name)):
                return match[1].decode()
    return None


def write_csv(rows: Iterable[Sequence[str | float]]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output)
    for row in rows:
        texts = map(str, row)
        writer.writerow(f"'{text}" if _FORMULA_START.match(text) else text for text in texts)
    # Without the byte order mark, Excel assumes the system's legacy encoding.
    return output.getvalue().encode("utf-8-sig")


def write_xlsx(rows: Sequence[Sequence[str | float]], sheet_title: str) -> bytes:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet(sheet_title)
    sheet.freeze_panes = "C2"
    for column_number in range(1, len(rows[0]) + 1):
        sheet.column_dimensions[get_column_letter(column_number)].width = XLSX_COLUMN_WIDTH

    for row_index, row in enumerate(rows):
        sheet_cells = [WriteOnlyCell(sheet, value) for value in row]
        for cell in sheet_cells:
            if isinstance(cell.value, str):
                # openpyxl would store "=…" as a formula; the text format keeps Excel from
                # converting "10-12" to a date when the cell is edited.
                cell.data_type = "s"
                cell.number_format = "@"
            if row_index == 0:
                cell.font = Font(bold=True)
        sheet.append(sheet_cells)

    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def _decode_text(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        line_number = error.object.count(b"\n", 0, error.start) + 1
        raise UnreadableFileError(
            f"The file is not UTF-8 text (line {line_number}); it may be Windows-1252 or UTF-16. "
            "Save it as “CSV UTF-8” or as .xlsx."
        ) from error


def _read_csv_rows(text: str, delimiter: str) -> Table:
    # An unclosed quote swallows the rest of the file, including this last line. The reader's
    # strict mode would detect that too, but it also rejects a space after a closing quote.
    lines = io.StringIO(f"{text}\n{_END_MARKER}", newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
    first_line_number = 1
    try:
        for row in reader:
            if row == [_END_MARKER]:
                return
            if row and row[-1].endswith(_END_MARKER):
                raise csv.Error("unexpected end of data")
            yield [_unescape_formula(cell) for cell in row]
            first_line_number = reader.line_num + 1
    except csv.Error as error:
        raise UnreadableFileError(f"Line {first_line_number} has an unclosed quote.") from error


def _unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and _FORMULA_START.match(text) else text


def _read_worksheets(content: bytes) -> Iterator[Table]:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            if sum(entry.file_size for entry in archive.infolist()) > MAX_UNZIPPED_BYTES:
                raise UnreadableFileError("The workbook is too large to import.")
        sheets = _load_sheets(content, data_only=False)
        if any(_is_formula(text) for sheet in sheets for row in sheet for text in row):
            sheets = _replace_formulas(sheets, _load_sheets(content, data_only=True))
    except UnreadableFileError:
        raise
    except _DAMAGED_WORKBOOK_ERRORS as error:
        raise UnreadableFileError("The file is not an Excel workbook, or is damaged.") from error
    return map(iter, sheets)


def _load_sheets(content: bytes, *, data_only: bool) -> list[list[list[str]]]:
    workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=data_only)
    sheets = []
    for sheet in workbook.worksheets:
        # Some programs record wrong dimensions, which would cut rows off.
        sheet.reset_dimensions()
        rows = sheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True)
        sheets.append([list(map(_format_cell, row)) for row in islice(rows, MAX_ROW_COUNT)])
        if any(row.count(None) < len(row) for row in rows):
            raise UnreadableFileError(f"The file has more than {MAX_ROW_COUNT} rows.")
    return sheets


def _is_formula(text: str) -> bool:
    return text.startswith("=")


def _replace_formulas(
    sheets: list[list[list[str]]], result_sheets: list[list[list[str]]]
) -> list[list[list[str]]]:
    for sheet, result_sheet in zip(sheets, result_sheets, strict=True):
        results = [
            result
            for row, result_row in zip(sheet, result_sheet, strict=True)
            for text, result in zip(row, result_row, strict=True)
            if _is_formula(text)
        ]
        # A single formula may evaluate to "", but a sheet without any result was never calculated.
        if results and not any(results):
            raise UnreadableFileError(
                "The workbook has formulas without results. Paste them as values and save it again."
            )
    return result_sheets


def _format_cell(value: object) -> str:
    if isinstance(value, datetime) and value.time() == time.min:
        return value.date().isoformat()
    # Excel escapes a carriage return, and openpyxl leaves the escape in the text.
    return "" if value is None else str(value).replace("_x000D_", "\r")
