"""Converts between a place and its row of text cells, for spreadsheets and the console's form."""

from collections.abc import Callable, Collection, Mapping
from dataclasses import dataclass
from typing import Any

from smultron.catalogue import cells, hours_text
from smultron.catalogue.sweden import is_in_sweden
from smultron.places.hours import OpeningHours
from smultron.places.vocabulary import TEXT_LANGUAGES
from smultron.towns.service import find_nearest_town

DESCRIPTION_COLUMNS = tuple(f"description_{language}" for language in TEXT_LANGUAGES)
TIP_COLUMNS = tuple(f"tip_{language}" for language in TEXT_LANGUAGES)
WEEKDAY_COLUMNS = tuple(f"hours_{weekday}" for weekday in hours_text.WEEKDAY_ABBREVIATIONS)
HOURS_COLUMNS = (*WEEKDAY_COLUMNS, "hours_seasons", "hours_exceptions")

CELL_PARSERS: dict[str, Callable[[str], Any]] = {
    "id": cells.parse_place_id,
    "name": cells.parse_required_line,
    "category": cells.parse_category,
    "lat": cells.parse_degrees,
    "lon": cells.parse_degrees,
    "town": cells.parse_optional_line,
    "county": cells.parse_optional_line,
    **dict.fromkeys(DESCRIPTION_COLUMNS + TIP_COLUMNS, cells.parse_paragraph),
    "tags": cells.parse_tags,
    "is_gem": cells.parse_boolean,
    "popularity": cells.parse_popularity,
    **dict.fromkeys(WEEKDAY_COLUMNS, hours_text.parse_day_hours),
    "hours_seasons": hours_text.parse_seasons,
    "hours_exceptions": hours_text.parse_exceptions,
    "hours_checked_at": cells.parse_optional_date,
    "website": cells.parse_website,
    "parking_lat": cells.parse_optional_degrees,
    "parking_lon": cells.parse_optional_degrees,
    "photos": cells.parse_photo_names,
    "source": cells.parse_optional_line,
    "is_archived": cells.parse_boolean,
}
COLUMNS = tuple(CELL_PARSERS)
# The columns of the `places` table that a row determines.
PLACE_ATTRIBUTES = (
    *(column for column in COLUMNS if column not in (*HOURS_COLUMNS, "photos")),
    "hours",
)


@dataclass(frozen=True)
class PlaceRow:
    """`attributes` has a value for each of `PLACE_ATTRIBUTES`."""

    attributes: dict[str, Any]
    photo_names: list[str]

    @property
    def place_id(self) -> str:
        return str(self.attributes["id"])


class InvalidRowError(ValueError):
    def __init__(self, messages_by_column: dict[str, str]) -> None:
        super().__init__(f"invalid cells in columns {list(messages_by_column)}")
        self.messages_by_column = messages_by_column


def parse_row(row_cells: Mapping[str, str], known_photo_names: Collection[str]) -> PlaceRow:
    """Report every invalid cell at once. An absent column counts as a blank cell."""
    values: dict[str, Any] = {}
    errors: dict[str, str] = {}
    for column, parse_cell in CELL_PARSERS.items():
        try:
            values[column] = parse_cell(cells.clean_cell(row_cells.get(column, "")))
        except ValueError as error:
            errors[column] = str(error)

    errors |= _check_position(values, "lat", "lon")
    errors |= _check_position(values, "parking_lat", "parking_lon")
    for name in values.get("photos", []):
        if name not in known_photo_names:
            errors["photos"] = f"There is no photo named “{name}”."
    if errors:
        raise InvalidRowError(errors)

    if values["town"] is None:
        values["town"] = find_nearest_town(values["lat"], values["lon"]).name
    has_hours = any(row_cells.get(column, "").strip() for column in HOURS_COLUMNS)
    values["hours"] = _build_hours(values).model_dump(mode="json") if has_hours else None
    return PlaceRow({name: values[name] for name in PLACE_ATTRIBUTES}, values["photos"])


def format_row(row: PlaceRow) -> dict[str, str]:
    """The inverse of `parse_row`, with a cell for each of `COLUMNS` in order."""
    values = {**row.attributes, "photos": row.photo_names}
    if row.attributes["hours"] is not None:
        values |= _format_hours(OpeningHours.model_validate(row.attributes["hours"]))
    return {column: _format_value(values.get(column)) for column in COLUMNS}


def _check_position(values: Mapping[str, Any], lat_column: str, lon_column: str) -> dict[str, str]:
    if lat_column not in values or lon_column not in values:
        return {}

    lat, lon = values[lat_column], values[lon_column]
    if lat is None and lon is None:
        return {}
    if lat is None or lon is None:
        return {lat_column if lat is None else lon_column: "Give both coordinates or neither."}
    if is_in_sweden(lat, lon):
        return {}
    if is_in_sweden(lon, lat):
        return {lat_column: f"Latitude and longitude are swapped: the latitude should be {lon}."}
    return {lat_column: f"The position {lat}, {lon} is outside Sweden."}


def _build_hours(values: Mapping[str, Any]) -> OpeningHours:
    return OpeningHours(
        timezone="Europe/Stockholm",
        weekly=[values[column] for column in WEEKDAY_COLUMNS],
        seasons=values["hours_seasons"],
        exceptions=values["hours_exceptions"],
    )


def _format_hours(hours: OpeningHours) -> dict[str, str]:
    return {
        **dict(zip(WEEKDAY_COLUMNS, map(hours_text.format_day_hours, hours.weekly), strict=True)),
        "hours_seasons": hours_text.format_seasons(hours.seasons),
        "hours_exceptions": hours_text.format_exceptions(hours.exceptions),
    }


def _format_value(value: object) -> str:
    match value:
        case None:
            return ""
        case bool():
            return "yes" if value else "no"
        case list():
            return ", ".join(value)
        case _:
            return str(value)
