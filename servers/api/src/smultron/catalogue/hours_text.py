"""Opening hours as editors type them. Error messages are written for editors.

A day is `10:00-12:00, 13:00-16:00`, `all day` or `closed`.
A season is `15 Jun to 15 Aug: mon-fri 10:00-17:00; sat, sun 11:00-15:00`.
An exception is `2027-06-25: closed`. A `|` or a line break separates seasons and exceptions.
"""

import re
from itertools import combinations, pairwise

from smultron.catalogue.dates import (
    format_month_day,
    is_ambiguous_month_day,
    parse_date,
    parse_month_day,
)
from smultron.places.hours import ALL_DAY, DAYS_PER_WEEK, HoursException, Interval, Season

WEEKDAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")
WEEKDAY_ABBREVIATIONS = tuple(name[:3].lower() for name in WEEKDAY_NAMES)

_CLOSED_SPELLINGS = {"", "closed", "off", "stängt"}
_ALL_DAY_SPELLINGS = {"all day", "24h", "24 hours", "24/7", "dygnet runt"}
_DASHES = str.maketrans("‐‑‒–—−", "------")
_RANGE_SEPARATOR = re.compile(r"\s*-\s*|\s+to\s+")
_LIST_SEPARATOR = re.compile(r"\s*[,;&]\s*|\s+and\s+")
_TIME = re.compile(r"(?P<hour>[0-9]{1,2})(?:[:.](?P<minute>[0-5][0-9]))? ?(?P<meridiem>am|pm)?")
_SEASON = re.compile(r"([^:]+?)(?: to | - |(?<=[a-z])-(?=\d))([^:]+):(.*)")
_SEASON_RULE = re.compile(r"([a-z][a-z,& -]*?):? (\d.*|all day|closed)")


def parse_day_hours(text: str) -> list[Interval]:
    text = _normalize_text(text)
    if text in _CLOSED_SPELLINGS:
        return []
    if text in _ALL_DAY_SPELLINGS:
        return [ALL_DAY]

    intervals = sorted(map(_parse_interval, _LIST_SEPARATOR.split(text)), key=lambda i: i.open)
    for earlier, later in pairwise(intervals):
        if earlier.close > later.open or earlier.close < earlier.open:
            raise ValueError(f"The times in “{text}” overlap.")
    return intervals


def format_day_hours(intervals: list[Interval]) -> str:
    if intervals == [ALL_DAY]:
        return "all day"
    return ", ".join(f"{interval.open}-{interval.close}" for interval in intervals) or "closed"


def parse_seasons(text: str) -> list[Season]:
    seasons = [_parse_season(entry) for entry in _split_entries(text)]
    for first, second in combinations(seasons, 2):
        if _contains_day(first, second.first_day) or _contains_day(second, first.first_day):
            raise ValueError(
                f"The seasons {_format_season_dates(first)} and {_format_season_dates(second)} "
                "overlap."
            )
    return seasons


def format_seasons(seasons: list[Season]) -> str:
    return " | ".join(
        f"{_format_season_dates(season)}: {_format_week(season.weekly)}" for season in seasons
    )


def parse_exceptions(text: str) -> list[HoursException]:
    exceptions = sorted(map(_parse_exception, _split_entries(text)), key=lambda e: e.date)
    for earlier, later in pairwise(exceptions):
        if earlier.date == later.date:
            raise ValueError(f"The date {later.date} appears twice.")
    return exceptions


def format_exceptions(exceptions: list[HoursException]) -> str:
    return " | ".join(
        f"{exception.date}: {format_day_hours([] if exception.closed else exception.intervals)}"
        for exception in exceptions
    )


def _normalize_text(text: str) -> str:
    return " ".join(text.translate(_DASHES).lower().split())


def _split_entries(text: str) -> list[str]:
    return [_normalize_text(entry) for entry in re.split(r"[|\n]", text) if entry.strip()]


def _parse_interval(text: str) -> Interval:
    times = [_TIME.fullmatch(part) for part in _RANGE_SEPARATOR.split(text)]
    if len(times) != 2 or times[0] is None or times[1] is None:
        raise ValueError(f"“{text}” is not a time span. Write 10:00-16:00, all day or closed.")
    open_match, close_match = times[0], times[1]
    open_time, close_time = _convert_to_clock_time(open_match), _convert_to_clock_time(close_match)

    if open_time == "24:00":
        raise ValueError(f"“{text}” opens at 24:00. Write 00:00 on the following day.")
    if open_time == close_time:
        raise ValueError(f"“{text}” opens and closes at the same time. For 24 hours write all day.")

    has_one_meridiem = bool(open_match["meridiem"]) != bool(close_match["meridiem"])
    # Read literally, "1-5" opens at night, and "10-4" and "11-10" run past midnight.
    may_open_pm = _is_twelve_hour_spelling(open_match) and "01:00" <= open_time < "06:00"
    may_close_pm = _is_twelve_hour_spelling(close_match) and close_time < open_time < "13:00"
    if has_one_meridiem or may_open_pm or may_close_pm:
        raise ValueError(f"“{text}” is ambiguous. Use the 24-hour clock, like 09:00-16:00.")
    return Interval(open=open_time, close=close_time)


def _is_twelve_hour_spelling(match: re.Match[str]) -> bool:
    """Return True for "4", "4:30" and "10", and False for "04", "10:00" and "4pm"."""
    if match["meridiem"] or match["hour"].startswith("0"):
        return False
    return len(match["hour"]) == 1 or not match["minute"]


def _convert_to_clock_time(match: re.Match[str]) -> str:
    hour, minute, meridiem = int(match["hour"]), match["minute"] or "00", match["meridiem"]
    is_valid = 1 <= hour <= 12 if meridiem else hour < 24 or (hour, minute) == (24, "00")
    if not is_valid:
        raise ValueError(f"“{match[0]}” is not a time of day.")
    if meridiem:
        hour = hour % 12 + (12 if meridiem == "pm" else 0)
    return f"{hour:02}:{minute}"


def _parse_season(text: str) -> Season:
    match = _SEASON.fullmatch(text)
    if match is None:
        raise ValueError(
            f"“{text}” is not a season. Write it like 15 Jun to 15 Aug: mon-fri 10:00-17:00."
        )
    first_day, last_day = match[1].strip(), match[2].strip()
    if is_ambiguous_month_day(first_day) and is_ambiguous_month_day(last_day):
        raise ValueError(
            f"“{first_day} to {last_day}” is ambiguous. Name the months, like 1 Jun to 1 Sep."
        )
    return Season(
        first_day=parse_month_day(first_day),
        last_day=parse_month_day(last_day),
        weekly=_parse_week(match[3].strip()),
    )


def _parse_week(text: str) -> list[list[Interval]]:
    if text in ("closed", "all day") or text[:1].isdigit():
        text = f"daily {text}"

    hours_by_weekday: dict[int, list[Interval]] = {}
    for rule in text.rstrip(";").split(";"):
        match = _SEASON_RULE.fullmatch(rule.strip())
        if match is None:
            raise ValueError(f"“{rule.strip()}” needs days and times, like mon-fri 10:00-17:00.")
        for weekday in _parse_weekdays(match[1]):
            if weekday in hours_by_weekday:
                raise ValueError(f"“{text}” gives hours for {WEEKDAY_NAMES[weekday]} twice.")
            hours_by_weekday[weekday] = parse_day_hours(match[2])
    return [hours_by_weekday.get(weekday, []) for weekday in range(DAYS_PER_WEEK)]


def _parse_weekdays(text: str) -> list[int]:
    if text in ("daily", "every day"):
        return list(range(DAYS_PER_WEEK))

    weekdays: list[int] = []
    for part in _LIST_SEPARATOR.split(text):
        bounds = [_parse_weekday(name) for name in _RANGE_SEPARATOR.split(part, maxsplit=1)]
        day_count = (bounds[-1] - bounds[0]) % DAYS_PER_WEEK + 1
        weekdays += [(bounds[0] + offset) % DAYS_PER_WEEK for offset in range(day_count)]
    return weekdays


def _parse_weekday(text: str) -> int:
    for weekday, name in enumerate(WEEKDAY_NAMES):
        if len(text) >= 2 and name.lower().startswith(text):
            return weekday
    raise ValueError(f"“{text}” is not a weekday. Use {', '.join(WEEKDAY_ABBREVIATIONS)}.")


def _format_week(weekly: list[list[Interval]]) -> str:
    # Each run is (first weekday, last weekday, hours) for consecutive days with equal hours.
    runs: list[tuple[int, int, str]] = []
    for weekday, intervals in enumerate(weekly):
        hours = format_day_hours(intervals)
        first_weekday = runs.pop()[0] if runs and runs[-1][2] == hours else weekday
        runs.append((first_weekday, weekday, hours))

    rules = [
        f"{_format_weekday_range(first, last)} {hours}"
        for first, last, hours in runs
        if hours != "closed"
    ]
    return "; ".join(rules) or "closed"


def _format_weekday_range(first: int, last: int) -> str:
    if first == last:
        return WEEKDAY_ABBREVIATIONS[first]
    return f"{WEEKDAY_ABBREVIATIONS[first]}-{WEEKDAY_ABBREVIATIONS[last]}"


def _format_season_dates(season: Season) -> str:
    return f"{format_month_day(season.first_day)} to {format_month_day(season.last_day)}"


def _contains_day(season: Season, month_day: str) -> bool:
    if season.first_day <= season.last_day:
        return season.first_day <= month_day <= season.last_day
    return month_day >= season.first_day or month_day <= season.last_day


def _parse_exception(text: str) -> HoursException:
    date_text, _, hours_text = text.partition(":")
    if not hours_text.strip():
        raise ValueError(f"“{text}” needs a date and its hours, like 2027-06-25: closed.")
    intervals = parse_day_hours(hours_text)
    return HoursException(
        date=parse_date(date_text.strip()), intervals=intervals, closed=not intervals
    )
