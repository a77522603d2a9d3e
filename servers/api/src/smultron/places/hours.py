"""Opening hours, as stored in `places.hours` and sent to the app."""

import datetime
from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field

DAYS_PER_WEEK = 7

MonthDay = Annotated[str, Field(pattern=r"^(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$")]


class Interval(BaseModel):
    """A `close` earlier than `open` runs past midnight. `00:00` to `24:00` is all day."""

    open: Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
    close: Annotated[str, Field(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]


ALL_DAY = Interval(open="00:00", close="24:00")

WeeklyHours = Annotated[
    list[list[Interval]],
    Field(
        min_length=DAYS_PER_WEEK,
        max_length=DAYS_PER_WEEK,
        description="Index 0 is Monday. A day without intervals is closed.",
    ),
]


class Season(BaseModel):
    """Replaces the weekly hours between two inclusive `MM-DD` dates. May span New Year."""

    model_config = ConfigDict(validate_by_name=True, serialize_by_alias=True)

    first_day: MonthDay = Field(validation_alias="from", serialization_alias="from")
    last_day: MonthDay = Field(validation_alias="to", serialization_alias="to")
    weekly: WeeklyHours


class HoursException(BaseModel):
    """Replaces the intervals that start on `date`."""

    date: datetime.date
    intervals: list[Interval]
    closed: bool


class OpeningHours(BaseModel):
    """An exception takes precedence over a season, and a season over `weekly`."""

    timezone: Literal["Europe/Stockholm"]
    weekly: WeeklyHours
    seasons: list[Season]
    exceptions: list[HoursException]


ALWAYS_OPEN = OpeningHours(
    timezone="Europe/Stockholm", weekly=[[ALL_DAY]] * DAYS_PER_WEEK, seasons=[], exceptions=[]
)
