"""Compares a sheet with the current catalogue. No I/O, so `validate` needs no database."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass, field

from smultron.catalogue.report import CellChange, ImportReport, PlaceChange
from smultron.catalogue.rows import InvalidRowError, PlaceRow, format_row, parse_row
from smultron.catalogue.sheets import SheetRow
from smultron.places.vocabulary import Category

# Applies only when a file has no such column.
NEW_PLACE_CELLS = {"category": str(Category.OTHER)}


@dataclass
class ImportPlan:
    current_rows: Mapping[str, PlaceRow]
    known_photo_names: Collection[str]
    report: ImportReport
    changed_rows: list[PlaceRow] = field(default_factory=list)
    sheet_rows_by_id: dict[str, SheetRow] = field(default_factory=dict)

    def add_row(self, sheet_row: SheetRow) -> None:
        """Record what `sheet_row` changes. A column that its file lacks keeps its value."""
        place_id = sheet_row.cells["id"].strip()
        first_row = self.sheet_rows_by_id.setdefault(place_id, sheet_row)
        if place_id and first_row is not sheet_row:
            message = f"“{place_id}” is also in {first_row.file_name}, row {first_row.row_number}."
            self.report.errors.append(sheet_row.build_problem("id", message))
            return

        current_row = self.current_rows.get(place_id)
        current_cells = format_row(current_row) if current_row else NEW_PLACE_CELLS
        if current_row and sheet_row.cells.items() <= current_cells.items():
            self.report.unchanged_count += 1
            return

        try:
            row = parse_row(current_cells | sheet_row.cells, self.known_photo_names)
        except InvalidRowError as error:
            for column, message in error.messages_by_column.items():
                if current_row is None and column not in sheet_row.cells:
                    message = f"No place has the id “{place_id}”, and a new one needs this column."
                self.report.errors.append(sheet_row.build_problem(column, message))
            return

        change = PlaceChange(place_id=place_id, name=row.attributes["name"])
        if current_row is None:
            self.report.created.append(change)
            self.changed_rows.append(row)
        elif cell_changes := _compare_cells(current_cells, format_row(row)):
            change.cells = cell_changes
            self.report.updated.append(change)
            self.changed_rows.append(row)
        else:
            self.report.unchanged_count += 1


def _compare_cells(before: Mapping[str, str], after: Mapping[str, str]) -> list[CellChange]:
    return [
        CellChange(column=column, before=before[column], after=text)
        for column, text in after.items()
        if text != before[column]
    ]
