from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, AwareDatetime, Field, PlainSerializer, field_validator

from smultron.core.schemas import ApiModel, SafeText
from smultron.lists.rules import MAX_VISIT_MINUTES

# These bound a request. The list limits are checked per list, so one list never blocks another.
MAX_LISTS_PER_REQUEST = 200
MAX_RAW_ITEM_COUNT = 200
MAX_RAW_NAME_LENGTH = 1000


def truncate_to_milliseconds(instant: datetime) -> datetime:
    """Return `instant` in UTC, at the precision of a JavaScript Date."""
    return instant.astimezone(UTC).replace(microsecond=instant.microsecond // 1000 * 1000)


def format_timestamp(instant: datetime) -> str:
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Identifier = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC)),
    AfterValidator(truncate_to_milliseconds),
    PlainSerializer(format_timestamp),
]

RejectionCode = Literal[
    "revision_conflict",
    "outdated_update",
    "invalid_list_name",
    "duplicate_place",
    "list_full",
    "list_limit_reached",
]


class ListItem(ApiModel):
    place_id: str
    position: int
    visit_minutes: int | None = Field(description="Null selects the category's default.")


class TripList(ApiModel):
    """A tombstone has `deletedAt` set, an empty name and no items."""

    id: str
    name: str
    items: list[ListItem]
    departure_at: Timestamp | None
    created_at: Timestamp
    updated_at: Timestamp
    name_updated_at: Timestamp
    order_updated_at: Timestamp
    departure_updated_at: Timestamp
    deleted_at: Timestamp | None
    revision: int


class ListItemWrite(ApiModel):
    place_id: Identifier
    position: int = Field(description="Sets the order; the server renumbers from 0.")
    visit_minutes: Annotated[int, Field(ge=0, le=MAX_VISIT_MINUTES)] | None = None


class TripListWrite(ApiModel):
    """Every optional timestamp except `deletedAt` and `departureAt` defaults to `updatedAt`."""

    id: Identifier
    name: SafeText = Field(max_length=MAX_RAW_NAME_LENGTH)
    items: list[ListItemWrite] = Field(max_length=MAX_RAW_ITEM_COUNT)
    departure_at: Timestamp | None = None
    created_at: Timestamp | None = None
    updated_at: Timestamp
    name_updated_at: Timestamp | None = None
    order_updated_at: Timestamp | None = None
    departure_updated_at: Timestamp | None = None
    deleted_at: Timestamp | None = None
    base_revision: int | None = Field(
        default=None, description="The revision that this write replaces; 0 for a new list."
    )
    mutation_id: Identifier | None = Field(
        default=None, description="A write with the id of an applied write is not applied again."
    )


class ListsWrite(ApiModel):
    lists: list[TripListWrite] = Field(max_length=MAX_LISTS_PER_REQUEST)

    @field_validator("lists")
    @classmethod
    def reject_repeated_ids(cls, lists: list[TripListWrite]) -> list[TripListWrite]:
        if len({trip_list.id for trip_list in lists}) < len(lists):
            raise ValueError("each list id may appear only once")
        return lists


class RejectedList(ApiModel):
    id: str
    code: RejectionCode
    message: str


class ListsResponse(ApiModel):
    lists: list[TripList]


class ListsWriteResult(ListsResponse):
    rejected_lists: list[RejectedList]
