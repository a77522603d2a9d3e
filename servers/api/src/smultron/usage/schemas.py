from enum import StrEnum

from pydantic import ConfigDict, Field

from smultron.core.schemas import ApiModel

MAX_EVENTS_PER_REQUEST = 100


class UsageEventName(StrEnum):
    APP_OPENED = "app_opened"
    PLACE_OPENED = "place_opened"
    SEARCH_USED = "search_used"
    FILTER_USED = "filter_used"
    DIRECTIONS_OPENED = "directions_opened"
    LIST_CREATED = "list_created"
    PLACE_SAVED = "place_saved"
    ROUTE_OPTIMIZED = "route_optimized"
    ROUTE_EXPORTED = "route_exported"
    REVIEW_WRITTEN = "review_written"


class UsageEvent(ApiModel):
    """An event is only a name. Any other property is refused."""

    model_config = ConfigDict(extra="forbid")

    name: UsageEventName


class UsageEventBatch(ApiModel):
    events: list[UsageEvent] = Field(min_length=1, max_length=MAX_EVENTS_PER_REQUEST)
