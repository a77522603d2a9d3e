from datetime import date

import pytest

from smultron.catalogue.rows import InvalidRowError, parse_row

CELLS = {"id": "p1", "name": "Gårdsbutik", "category": "fika", "lat": "56.8793", "lon": "16.6563"}


def parse_attributes(**cells):
    return parse_row(CELLS | cells, ["red-barn"]).attributes


def collect_errors(**cells):
    with pytest.raises(InvalidRowError) as raised:
        parse_attributes(**cells)
    return raised.value.messages_by_column


@pytest.mark.parametrize(
    ("column", "text", "expected"),
    [
        ("name", " Ga\u030ards\u00a0 butik ", "Gårds butik"),
        ("category", "Farm shop", "farm_shop"),
        ("lat", "56,8793° N", 56.8793),
        ("tags", "Rain; dog, dog", ["dog", "rain"]),
        ("is_gem", "TRUE", True),
        ("popularity", "80,0", 80),
        ("website", "www.example.se/kafé", "https://www.example.se/kafé"),
        ("town", "", "Borgholm"),
        ("hours_checked_at", "2026-06-05 00:00:00", date(2026, 6, 5)),
        ("hours_checked_at", "05.06.2026", date(2026, 6, 5)),
        ("hours_checked_at", "25/06/2026", date(2026, 6, 25)),
        ("hours_checked_at", "June 5, 2026", date(2026, 6, 5)),
    ],
)
def test_reads_a_cell(column, text, expected):
    assert parse_attributes(**{column: text})[column] == expected


@pytest.mark.parametrize(
    ("column", "text", "message"),
    [
        ("id", "Gård", "lower-case"),
        ("name", " ", "cannot be empty"),
        ("name", "a\x00b", "U+0000"),
        ("tip_en", "x" * 1001, "limit is 1000"),
        ("category", "castle", "Choose one of"),
        ("lat", "nan", "not a coordinate"),
        ("tags", "cats", "not a tag"),
        ("is_gem", "maybe", "yes or no"),
        ("popularity", "101", "0 to 100"),
        ("popularity", "1,000", "0 to 100"),
        ("website", "javascript:alert(1)", "not a web address"),
        ("website", "info@example.se", "not a web address"),
        ("hours_checked_at", "05/06/2026", "ambiguous"),
        ("hours_checked_at", "2026-02-30", "not a date in the calendar"),
        ("hours_checked_at", "a" * 500 + "-" * 500, "too long for a date"),
        ("photos", "red-barn, blue-barn", "no photo named “blue-barn”"),
    ],
)
def test_rejects_a_cell(column, text, message):
    assert message in collect_errors(**{column: text})[column]


def test_reports_every_invalid_cell():
    assert set(collect_errors(name="", tags="cats", hours_mon="?")) == {"name", "tags", "hours_mon"}


def test_names_swapped_coordinates():
    assert "swapped" in collect_errors(lat="16.6563", lon="56.8793")["lat"]


@pytest.mark.parametrize(
    ("lat", "lon"), [("59.91", "10.75"), ("55.68", "12.57"), ("60.1", "19.94")]
)
def test_rejects_a_position_in_a_neighbouring_country(lat, lon):
    assert "outside Sweden" in collect_errors(lat=lat, lon=lon)["lat"]


def test_parking_needs_both_coordinates():
    assert list(collect_errors(parking_lat="56.88")) == ["parking_lon"]


def test_blank_hours_are_unknown():
    assert parse_attributes(hours_mon=" ")["hours"] is None


def test_a_blank_day_is_closed_once_another_has_hours():
    weekly = parse_attributes(hours_tue="10-16")["hours"]["weekly"]

    assert weekly == [[], [{"open": "10:00", "close": "16:00"}], [], [], [], [], []]
