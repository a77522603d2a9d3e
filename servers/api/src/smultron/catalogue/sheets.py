"""Finds the header in a table file and maps each row's cells to catalogue columns."""

import re
from collections.abc import Collection, Iterator
from contextlib import suppress
from dataclasses import dataclass, field
from itertools import islice

from rapidfuzz import fuzz, process

from smultron.catalogue.report import Problem
from smultron.catalogue.rows import COLUMNS
from smultron.catalogue.table_files import (
    MAX_ROW_COUNT,
    UnreadableFileError,
    find_merged_range,
    read_candidate_tables,
)

MAX_HEADER_ROW_NUMBER = 20
MIN_MISSPELLING_SCORE = 80
_COLUMN_ALIASES = {"latitude": "lat", "longitude": "lon", "lng": "lon", "kind": "category"}
_SPREADSHEET_ERRORS = {"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!"}


@dataclass(frozen=True)
class SheetRow:
    file_name: str
    row_number: int
    cells: dict[str, str]

    def build_problem(self, column: str | None, message: str) -> Problem:
        return Problem(
            file_name=self.file_name, row_number=self.row_number, column=column, message=message
        )


@dataclass
class Sheet:
    """The rows of one or more files, and the problems found in their structure."""

    rows: list[SheetRow] = field(default_factory=list)
    errors: list[Problem] = field(default_factory=list)
    warnings: list[Problem] = field(default_factory=list)

    def extend(self, other: "Sheet") -> None:
        self.rows += other.rows
        self.errors += other.errors
        self.warnings += other.warnings


def read_sheet(
    file_name: str, content: bytes, columns: Collection[str] = COLUMNS, key_column: str = "id"
) -> Sheet:
    """The header is the first row that names `key_column` and another of `columns`."""
    sheet = Sheet()
    header_count = 0
    try:
        for table in read_candidate_tables(file_name, content):
            numbered_rows = enumerate(table, start=1)
            if header := _find_header(numbered_rows, columns, key_column):
                row_number, names = header
                header_count += 1
                sheet.extend(_check_header(file_name, row_number, names, columns))
                sheet.extend(_read_rows(file_name, numbered_rows, names, columns))
    except UnreadableFileError as error:
        return Sheet(errors=[Problem(file_name=file_name, message=str(error))])

    if merged_range := find_merged_range(file_name, content):
        message = f"Of merged cells, such as {merged_range}, all but the first count as empty."
        sheet.warnings.append(Problem(file_name=file_name, message=message))

    if header_count == 0:
        message = f"No header row was found. It needs the column “{key_column}” and one more."
        sheet.errors.append(Problem(file_name=file_name, message=message))
    elif not sheet.rows and not sheet.errors:
        sheet.errors.append(Problem(file_name=file_name, message="The file has only a header."))
    return sheet


def _find_header(
    numbered_rows: Iterator[tuple[int, list[str]]], columns: Collection[str], key_column: str
) -> tuple[int, list[str]] | None:
    """Consume the rows up to the header, and return its row number and column names."""
    # Split at the wrong delimiter, a valid CSV file can appear to have an unclosed quote.
    with suppress(UnreadableFileError):
        for row_number, texts in islice(numbered_rows, MAX_HEADER_ROW_NUMBER):
            names = _normalize_header(texts, columns)
            if key_column in names and len(set(names) & set(columns)) > 1:
                return row_number, names
    return None


def _normalize_header(texts: list[str], columns: Collection[str]) -> list[str]:
    columns_by_key = {column.replace("_", ""): column for column in columns} | _COLUMN_ALIASES
    return [columns_by_key.get(re.sub(r"[\W_]", "", text.lower()), text.strip()) for text in texts]


def _check_header(
    file_name: str, row_number: int, names: list[str], columns: Collection[str]
) -> Sheet:
    header = SheetRow(file_name, row_number, {})
    missing_columns = [column for column in columns if column not in names]
    result = Sheet()
    for name in dict.fromkeys(filter(None, names)):
        if name in columns:
            if names.count(name) > 1:
                result.errors.append(header.build_problem(name, "This column appears twice."))
            continue

        similar = process.extractOne(
            name.lower(), missing_columns, scorer=fuzz.ratio, score_cutoff=MIN_MISSPELLING_SCORE
        )
        if similar:
            message = f"This column is unknown. Did you mean “{similar[0]}”?"
            result.errors.append(header.build_problem(name, message))
        else:
            result.warnings.append(
                header.build_problem(name, "This column is unknown and ignored.")
            )
    return result


def _read_rows(
    file_name: str,
    numbered_rows: Iterator[tuple[int, list[str]]],
    names: list[str],
    columns: Collection[str],
) -> Sheet:
    result = Sheet()
    for row_number, texts in numbered_rows:
        if not "".join(texts).strip():
            continue
        is_repeated_header = _normalize_header(texts[:3], columns) == names[:3]
        if is_repeated_header:
            continue
        if row_number > MAX_ROW_COUNT:
            raise UnreadableFileError(f"The file has more than {MAX_ROW_COUNT} rows.")

        cells = {name: text for name, text in zip(names, texts, strict=False) if name in columns}
        row = SheetRow(file_name, row_number, cells)
        if errors := _check_row_structure(row, texts, names):
            result.errors += errors
        else:
            result.rows.append(row)
    return result


def _check_row_structure(row: SheetRow, texts: list[str], names: list[str]) -> list[Problem]:
    if any(names[len(texts) :]) or "".join(texts[len(names) :]).strip():
        message = (
            f"The header has {len(names)} cells but this row has {len(texts)}. Look for a missing "
            "cell, an unclosed quote or a separator in unquoted text."
        )
        return [row.build_problem(None, message)]

    last_named_index = max(index for index, name in enumerate(names) if name)
    if "".join(texts[last_named_index + 1 :]).strip():
        return [row.build_problem(None, "The row ends with a cell that has no column name.")]

    return [
        row.build_problem(column, f"The cell holds the spreadsheet error {text}.")
        for column, text in row.cells.items()
        if text in _SPREADSHEET_ERRORS
    ]
