import pytest

from smultron.catalogue.rows import DESCRIPTION_COLUMNS, TIP_COLUMNS, WEEKDAY_COLUMNS
from smultron.catalogue.sheets import Sheet, SheetRow
from smultron.catalogue.validation import validate_sheet


def build_cells(place_id, **cells):
    return {
        "id": place_id,
        "name": place_id,
        "lat": "56.8793",
        "lon": "16.6563",
        "town": "Borgholm",
        "county": "Kalmar",
        "photos": "red-barn",
        "source": f"osm:node/{place_id}",
        **dict.fromkeys(DESCRIPTION_COLUMNS + TIP_COLUMNS, f"About {place_id}."),
    } | cells


def validate_beside_valid_row(**cells):
    rows = [build_cells("first"), build_cells("second", **cells)]
    sheet = Sheet([SheetRow("a.csv", number, row) for number, row in enumerate(rows, start=2)])
    return validate_sheet(sheet, ["red-barn"])


def test_accepts_always_open_land_without_a_date():
    assert validate_beside_valid_row(**dict.fromkeys(WEEKDAY_COLUMNS, "all day")).errors == []


@pytest.mark.parametrize(
    ("cells", "expected_column"),
    [
        ({"tip_da": ""}, "tip_da"),
        ({"photos": ""}, "photos"),
        ({"source": "the internet"}, "source"),
        ({"source": "osm:node/first"}, "source"),
        ({"county": "Småland"}, "county"),
        ({"hours_mon": "10-16"}, "hours_checked_at"),
        ({"description_en": "About first."}, "description_en"),
        ({"name": "FIRST"}, "name"),
    ],
)
def test_rejects_a_row_that_breaks_an_editorial_rule(cells, expected_column):
    [error] = validate_beside_valid_row(**cells).errors

    assert (error.row_number, error.column) == (3, expected_column)


def test_accepts_a_namesake_far_away():
    assert validate_beside_valid_row(name="first", lat="57.5").errors == []


def test_warns_about_a_town_that_the_gazetteer_lacks():
    [warning] = validate_beside_valid_row(town="Bullerbyn").warnings

    assert warning.column == "town"
