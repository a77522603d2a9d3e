"""The editorial rules for the bundled catalogue, which are stricter than the importer's."""

import re
from collections import defaultdict
from collections.abc import Collection, Iterator, Sequence
from itertools import combinations

from smultron.catalogue.planning import ImportPlan
from smultron.catalogue.report import ImportReport, Problem
from smultron.catalogue.rows import DESCRIPTION_COLUMNS, TIP_COLUMNS, PlaceRow
from smultron.catalogue.sheets import Sheet, SheetRow
from smultron.places.hours import ALWAYS_OPEN, OpeningHours
from smultron.towns.gazetteer import BUNDLED_GAZETTEER_PATH, COUNTIES, compute_distance_km
from smultron.towns.search import build_search_key
from smultron.towns.service import is_town_in_gazetteer

REQUIRED_COLUMNS = ("town", "county", *DESCRIPTION_COLUMNS, *TIP_COLUMNS, "photos", "source")
UNIQUE_COLUMNS = ("source", *DESCRIPTION_COLUMNS, *TIP_COLUMNS)
MIN_NAMESAKE_DISTANCE_KM = 5
_SOURCE = re.compile(r"[a-z]+:\S.*")

ValidRow = tuple[SheetRow, PlaceRow]


def validate_sheet(sheet: Sheet, photo_names: Collection[str]) -> ImportReport:
    """Return the report of an import into an empty catalogue, with the editorial errors added."""
    report = ImportReport(errors=sheet.errors + sheet.warnings)
    plan = ImportPlan({}, photo_names, report)
    for sheet_row in sheet.rows:
        plan.add_row(sheet_row)

    rows = [(plan.sheet_rows_by_id[row.place_id], row) for row in plan.changed_rows]
    for sheet_row, row in rows:
        report.errors += _check_row(sheet_row, row)
        report.warnings += _check_town(sheet_row, row)
    report.errors += _find_repeated_cells(rows)
    report.errors += _find_duplicate_places(rows)
    return report


def _check_row(sheet_row: SheetRow, row: PlaceRow) -> Iterator[Problem]:
    for column in REQUIRED_COLUMNS:
        if not sheet_row.cells.get(column, "").strip():
            yield sheet_row.build_problem(column, "This cannot be empty.")

    county, source, hours = (row.attributes[name] for name in ("county", "source", "hours"))
    if county and county not in COUNTIES.values():
        yield sheet_row.build_problem("county", f"“{county}” is not a Swedish county.")
    if source and not _SOURCE.fullmatch(source):
        yield sheet_row.build_problem("source", "Write it as dataset:id, like osm:node/123.")

    needs_date = hours and OpeningHours.model_validate(hours) != ALWAYS_OPEN
    if needs_date and row.attributes["hours_checked_at"] is None:
        yield sheet_row.build_problem("hours_checked_at", "Hours need the date of their source.")


def _check_town(sheet_row: SheetRow, row: PlaceRow) -> Iterator[Problem]:
    town, lat, lon = (row.attributes[name] for name in ("town", "lat", "lon"))
    if not is_town_in_gazetteer(town, lat, lon, BUNDLED_GAZETTEER_PATH):
        message = f"“{town}” is not in the gazetteer, so search puts it at its places' centre."
        yield sheet_row.build_problem("town", message)


def _find_repeated_cells(rows: Sequence[ValidRow]) -> Iterator[Problem]:
    for column in UNIQUE_COLUMNS:
        first_ids: dict[str, str] = {}
        for sheet_row, row in rows:
            text = row.attributes[column]
            if text and first_ids.setdefault(text, row.place_id) != row.place_id:
                yield sheet_row.build_problem(column, f"“{first_ids[text]}” has the same value.")


def _find_duplicate_places(rows: Sequence[ValidRow]) -> Iterator[Problem]:
    rows_by_name = defaultdict(list)
    for sheet_row, row in rows:
        rows_by_name[build_search_key(row.attributes["name"])].append((sheet_row, row))

    for namesakes in rows_by_name.values():
        for (_, first), (sheet_row, second) in combinations(namesakes, 2):
            positions = [(row.attributes["lat"], row.attributes["lon"]) for row in (first, second)]
            if compute_distance_km(*positions) < MIN_NAMESAKE_DISTANCE_KM:
                message = f"“{first.place_id}” has the same name and lies nearby."
                yield sheet_row.build_problem("name", message)
