"""Gives the first account in dev/accounts.json a sample trip."""

import json
from datetime import UTC, datetime, time, timedelta
from pathlib import Path
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from smultron.accounts.service import get_user
from smultron.core.database import run_with_session
from smultron.lists.schemas import ListItemWrite, TripListWrite
from smultron.lists.service import write_lists

ACCOUNTS_FILE = Path(__file__).parents[1] / "accounts.json"
STOCKHOLM = ZoneInfo("Europe/Stockholm")
SATURDAY_INDEX = 5

PLACE_IDS = [
    "kalmar-slott",
    "solberga-gard",
    "vickleby",
    "kaffetorpet",
    "sandviks-kvarn",
    "byrums-raukar",
]


def get_next_saturday_morning() -> datetime:
    tomorrow = datetime.now(STOCKHOLM).date() + timedelta(days=1)
    saturday = tomorrow + timedelta(days=(SATURDAY_INDEX - tomorrow.weekday()) % 7)
    return datetime.combine(saturday, time(9, 30), STOCKHOLM)


async def create_sample_trip(db_session: AsyncSession) -> None:
    user = await get_user(db_session, json.loads(ACCOUNTS_FILE.read_bytes())[0]["email"])
    trip = TripListWrite(
        id="sample-trip",
        name="A Saturday on Öland",
        items=[
            ListItemWrite(place_id=place_id, position=position)
            for position, place_id in enumerate(PLACE_IDS)
        ],
        departure_at=get_next_saturday_morning(),
        updated_at=datetime.now(UTC),
        # Revision 0 leaves an existing sample trip untouched.
        base_revision=0,
    )
    await write_lists(db_session, user.id, [trip])


if __name__ == "__main__":
    run_with_session(create_sample_trip)
