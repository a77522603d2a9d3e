"""Parses and formats the dates of a spreadsheet cell. Error messages are written for editors."""

import re
from datetime import date

MONTH_NAMES = (
    "January", "February", "March", "April", "May", "June",
    "July", "August", "September", "October", "November", "December",
)  # fmt: skip
# Accepts 29 February as a day of a yearly season.
LEAP_YEAR = 2000
# Bounds the backtracking of the patterns below.
MAX_DATE_LENGTH = 40

_MIDNIGHT_SUFFIX = re.compile(r"[T ]0?0:00(:00(\.0+)?)?Z?$")
_YEAR_FIRST = re.compile(r"(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})")
_YEAR_LAST = re.compile(r"(\d{1,2})([-/.])(\d{1,2})\2(\d{4})")
_NAMED_MONTH_WITH_YEAR = re.compile(r"(.*[a-z].*?)[-, ]+(\d{4})", re.IGNORECASE)
_DAY_THEN_MONTH = re.compile(r"(?P<day>\d{1,2})[-. ]*(?P<month>[a-z]{3,})\.?", re.IGNORECASE)
_MONTH_THEN_DAY = re.compile(r"(?P<month>[a-z]{3,})[-. ]*(?P<day>\d{1,2})", re.IGNORECASE)
_NUMERIC_MONTH_DAY = re.compile(r"(\d{2})-(\d{2})")


def parse_date(text: str) -> date:
    """Accept 2027-06-25, 25.06.2027 and 25 June 2027; 01/02/2027 is rejected as ambiguous."""
    if len(text) > MAX_DATE_LENGTH:
        raise ValueError("The text is too long for a date. Write it like 2027-06-25.")

    text = _MIDNIGHT_SUFFIX.sub("", text)
    components = _match_date(text)
    if components is None:
        raise ValueError(f"“{text}” is not a date. Write it like 2027-06-25.")
    try:
        return date(*components)
    except ValueError:
        raise ValueError(f"“{text}” is not a date in the calendar.") from None


def parse_month_day(text: str) -> str:
    """Convert `15 Jun`, `June 15` or `06-15` to `MM-DD`."""
    numeric = _NUMERIC_MONTH_DAY.fullmatch(text)
    month_day = (int(numeric[1]), int(numeric[2])) if numeric else _match_named_month_day(text)
    message = f"“{text}” is not a day of the year. Write it like 15 Jun, or month first as 06-15."
    if month_day is None:
        raise ValueError(message)
    try:
        return date(LEAP_YEAR, *month_day).strftime("%m-%d")
    except ValueError:
        raise ValueError(message) from None


def is_ambiguous_month_day(text: str) -> bool:
    """Return True for a day of the year, such as `01-06`, whose month could be either number."""
    numeric = _NUMERIC_MONTH_DAY.fullmatch(text)
    return numeric is not None and max(int(numeric[1]), int(numeric[2])) <= len(MONTH_NAMES)


def format_month_day(month_day: str) -> str:
    month, day = month_day.split("-")
    return f"{int(day)} {MONTH_NAMES[int(month) - 1][:3]}"


def _match_date(text: str) -> tuple[int, int, int] | None:
    if match := _YEAR_FIRST.fullmatch(text):
        return int(match[1]), int(match[2]), int(match[3])

    if match := _YEAR_LAST.fullmatch(text):
        first, separator, second, year = int(match[1]), match[2], int(match[3]), int(match[4])
        # Dates with full stops are day-first wherever they are used.
        if separator == "." or first > 12 or first == second:
            return year, second, first
        if second > 12:
            return year, first, second
        raise ValueError(
            f"“{text}” is ambiguous: either number could be the month. Write it like 2027-06-25."
        )

    match = _NAMED_MONTH_WITH_YEAR.fullmatch(text)
    if match and (month_day := _match_named_month_day(match[1])):
        return int(match[2]), *month_day
    return None


def _match_named_month_day(text: str) -> tuple[int, int] | None:
    match = _DAY_THEN_MONTH.fullmatch(text) or _MONTH_THEN_DAY.fullmatch(text)
    if match is None:
        return None
    for month, name in enumerate(MONTH_NAMES, start=1):
        if name.lower().startswith(match["month"].lower()):
            return month, int(match["day"])
    return None
