"""Reads a page of reviews in one query, whose cost does not depend on the number of reviews."""

import uuid
from datetime import UTC, datetime, timedelta
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Select, Text, bindparam, exists, func, select, tuple_
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.places.models import Place
from smultron.places.service import build_place_not_found_error
from smultron.reviews import schemas
from smultron.reviews.models import MAX_RATING, MIN_RATING, AuthorBlock, RatingCount, Review
from smultron.reviews.queries import SELECT_REVIEWS

PAGE_SIZE = 20

# The last review's `created_at` in epoch microseconds, and its id.
CURSOR_PATTERN = r"^[0-9]{1,17}_[0-9a-f]{32}$"

EPOCH = datetime.fromtimestamp(0, UTC)
MICROSECOND = timedelta(microseconds=1)
FIRST_PAGE_KEY = (datetime.max.replace(tzinfo=UTC), uuid.UUID(int=0))

REVIEW_LIST_ADAPTER = TypeAdapter(list[schemas.Review])


def _build_page_query() -> Select[*tuple[Any, ...]]:
    """Return a query with one row if the place is listed, and none otherwise."""
    place_id = bindparam("place_id", type_=Place.id.type)
    viewer_id = bindparam("viewer_id", type_=Review.user_id.type)
    cursor_key = tuple_(
        bindparam("cursor_created_at", type_=Review.created_at.type),
        bindparam("cursor_id", type_=Review.id.type),
    )
    is_blocked = exists().where(
        AuthorBlock.blocker_id == viewer_id, AuthorBlock.author_id == Review.user_id
    )

    page = (
        SELECT_REVIEWS.where(Review.place_id == place_id, ~Review.is_hidden, ~is_blocked)
        .where(tuple_(Review.created_at, Review.id) < cursor_key)
        .order_by(Review.created_at.desc(), Review.id.desc())
        # The additional row shows whether another page follows.
        .limit(PAGE_SIZE + 1)
        .subquery()
    )
    # Pydantic parses one JSON text faster than psycopg and SQLAlchemy decode the same rows.
    reviews_json = func.json_agg(
        aggregate_order_by(page.table_valued(), page.c.created_at.desc(), page.c.id.desc())
    ).cast(Text)
    own_review = SELECT_REVIEWS.where(
        Review.place_id == place_id, Review.user_id == viewer_id
    ).subquery()
    counts_by_rating = func.json_object_agg(RatingCount.rating, RatingCount.review_count)

    return select(
        Place.average_rating,
        Place.review_count,
        select(reviews_json).label("reviews_json"),
        select(func.row_to_json(own_review.table_valued())).label("own_review"),
        select(counts_by_rating).where(RatingCount.place_id == place_id).label("counts_by_rating"),
    ).where(Place.id == place_id, ~Place.is_archived)


PAGE_QUERY = _build_page_query()


async def get_review_page(
    db_session: AsyncSession, *, place_id: str, viewer_id: uuid.UUID, cursor: str | None
) -> schemas.ReviewPage:
    cursor_created_at, cursor_id = _decode_cursor(cursor) if cursor else FIRST_PAGE_KEY
    connection = await db_session.connection()
    result = await connection.execute(
        PAGE_QUERY,
        {
            "place_id": place_id,
            "viewer_id": viewer_id,
            "cursor_created_at": cursor_created_at,
            "cursor_id": cursor_id,
        },
    )
    row = result.one_or_none()
    if row is None:
        raise build_place_not_found_error(place_id)

    reviews = REVIEW_LIST_ADAPTER.validate_json(row.reviews_json or "[]")
    counts_by_rating = row.counts_by_rating or {}

    return schemas.ReviewPage(
        reviews=reviews[:PAGE_SIZE],
        own_review=row.own_review,
        summary=schemas.RatingSummary(
            average_rating=row.average_rating,
            review_count=row.review_count,
            rating_counts=[
                counts_by_rating.get(str(rating), 0) for rating in range(MIN_RATING, MAX_RATING + 1)
            ],
        ),
        next_cursor=_encode_cursor(reviews[PAGE_SIZE - 1]) if len(reviews) > PAGE_SIZE else None,
    )


def _encode_cursor(review: schemas.Review) -> str:
    return f"{(review.created_at - EPOCH) // MICROSECOND}_{review.id.hex}"


def _decode_cursor(cursor: str) -> tuple[datetime, uuid.UUID]:
    microseconds, review_id = cursor.split("_")
    return EPOCH + int(microseconds) * MICROSECOND, uuid.UUID(review_id)
