import pytest
from hypothesis import given
from hypothesis import strategies as st

from smultron.catalogue import hours_text
from smultron.places.hours import Interval, Season


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("10:00-16:00", "10:00-16:00"),
        ("9.30 – 16", "09:30-16:00"),
        ("13-16 and 10-12", "10:00-12:00, 13:00-16:00"),
        ("10am to 4:30 PM", "10:00-16:30"),
        ("12pm-12am", "12:00-00:00"),
        ("6-11", "06:00-11:00"),
        ("05-11", "05:00-11:00"),
        ("19-2", "19:00-02:00"),
        ("10:00-04:00", "10:00-04:00"),
        ("00:00-24:00", "all day"),
        ("Stängt", "closed"),
    ],
)
def test_reads_a_day_as_people_write_it(text, expected):
    assert hours_text.format_day_hours(hours_text.parse_day_hours(text)) == expected


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("00:00-00:00", "same time"),
        ("24:00-02:00", "opens at 24:00"),
        ("10:00-24:30", "not a time of day"),
        ("10-4", "ambiguous"),
        ("1-5pm", "ambiguous"),
        ("1-5", "ambiguous"),
        ("10-12, 1:30-4", "ambiguous"),
        ("11-10", "ambiguous"),
        ("10-14, 13-16", "overlap"),
        ("18-02, 20-22", "overlap"),
        ("2027-10-16", "not a time span"),
    ],
)
def test_rejects_a_day_that_could_be_misread(text, message):
    with pytest.raises(ValueError, match=message):
        hours_text.parse_day_hours(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "06-15 to 08-15: mon-fri 10:00-17:00; sat, sun 11:00-15:00",
            "15 Jun to 15 Aug: mon-fri 10:00-17:00; sat-sun 11:00-15:00",
        ),
        ("June 15 – August 15: 10-17", "15 Jun to 15 Aug: mon-sun 10:00-17:00"),
        ("1 Dec-29 Feb: Sunday-Monday all day", "1 Dec to 29 Feb: mon all day; sun all day"),
        (
            "1 Jan to 2 Jan: closed\n3 Jan to 4 Jan: sat 10-12, 13-15",
            "1 Jan to 2 Jan: closed | 3 Jan to 4 Jan: sat 10:00-12:00, 13:00-15:00",
        ),
    ],
)
def test_reads_seasons(text, expected):
    assert hours_text.format_seasons(hours_text.parse_seasons(text)) == expected


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("summer", "not a season"),
        ("15-06 to 15-08: 10-17", "month first"),
        ("01-06 to 01-09: 10-17", "ambiguous"),
        ("1 Jun to 31 Jun: 10-17", "not a day of the year"),
        ("1 Jun to 1 Jul: mon 10-12; mon 13-15", "Monday twice"),
        ("1 Jun to 1 Jul: someday 10-12", "not a weekday"),
        ("1 Dec to 1 Feb: closed | 15 Jan to 1 Mar: closed", "overlap"),
    ],
)
def test_rejects_a_malformed_season(text, message):
    with pytest.raises(ValueError, match=message):
        hours_text.parse_seasons(text)


def test_sorts_exceptions_by_date():
    exceptions = hours_text.parse_exceptions("24 December 2027: 10-13 | 2027-06-25: closed")

    assert (
        hours_text.format_exceptions(exceptions) == "2027-06-25: closed | 2027-12-24: 10:00-13:00"
    )


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("2027-06-25", "needs a date and its hours"),
        ("2027-06-25: closed|2027-06-25: 10-12", "twice"),
    ],
)
def test_rejects_a_malformed_exception(text, message):
    with pytest.raises(ValueError, match=message):
        hours_text.parse_exceptions(text)


clock_times = st.times().map(lambda time: f"{time:%H:%M}")
month_days = st.dates().map(lambda date: f"{date:%m-%d}")
intervals = st.builds(Interval, open=clock_times, close=clock_times).filter(
    lambda interval: interval.open != interval.close
)
weeks = st.lists(st.lists(intervals, max_size=1), min_size=7, max_size=7)


@given(month_days, month_days, weeks)
def test_a_formatted_season_parses_to_itself(first_day, last_day, weekly):
    seasons = [Season(first_day=first_day, last_day=last_day, weekly=weekly)]

    assert hours_text.parse_seasons(hours_text.format_seasons(seasons)) == seasons
