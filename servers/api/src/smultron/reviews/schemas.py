import uuid
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from smultron.core.schemas import ApiModel, reject_unstorable_characters
from smultron.reviews.models import MAX_RATING, MAX_TEXT_LENGTH, MIN_RATING, ReportReason

ReviewText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH),
    AfterValidator(reject_unstorable_characters),
]


class ReviewInput(ApiModel):
    """The length of `text` is counted in Unicode code points, after trimming."""

    rating: int = Field(strict=True, ge=MIN_RATING, le=MAX_RATING)
    text: ReviewText = ""


class Review(ApiModel):
    """`authorLabel` is the author's display name. Only its author receives a hidden review."""

    id: uuid.UUID
    place_id: str
    user_id: uuid.UUID
    author_label: str
    rating: int
    text: str
    is_hidden: bool
    created_at: datetime
    updated_at: datetime


class RatingSummary(ApiModel):
    """`ratingCounts` holds the number of reviews with 1, 2, 3, 4 and 5 stars."""

    average_rating: float | None
    review_count: int
    rating_counts: list[int]


class ReviewPage(ApiModel):
    """`reviews` is newest first and omits blocked authors; `summary` includes them."""

    reviews: list[Review]
    own_review: Review | None
    summary: RatingSummary
    next_cursor: str | None


class ReportInput(ApiModel):
    reason: ReportReason


class BlockedAuthor(ApiModel):
    user_id: uuid.UUID
    author_label: str
    blocked_at: datetime


class SubmittedReport(ApiModel):
    review_id: uuid.UUID
    reason: ReportReason
    created_at: datetime
