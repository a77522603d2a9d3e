"""An author's own reviews. Each write selects its row by the author's id."""

import uuid

from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.accounts.models import User
from smultron.core.errors import ApiError
from smultron.places.service import get_listed_place
from smultron.reviews import schemas
from smultron.reviews.models import Review
from smultron.reviews.queries import SELECT_REVIEWS, lock_user_key


async def create_review(
    db_session: AsyncSession, *, place_id: str, author: User, review_input: schemas.ReviewInput
) -> schemas.Review:
    if not author.display_name:
        raise ApiError(
            403,
            "display_name_required",
            "Choose a display name before you write a review.",
            f"User {author.id} has no display name.",
        )
    await get_listed_place(db_session, place_id)
    await lock_user_key(db_session, author.id)

    review_id = await db_session.scalar(
        insert(Review)
        .values(
            place_id=place_id, user_id=author.id, rating=review_input.rating, text=review_input.text
        )
        .on_conflict_do_nothing(index_elements=[Review.user_id, Review.place_id])
        .returning(Review.id)
    )
    if review_id is None:
        raise ApiError(
            409,
            "review_exists",
            "You have already reviewed this place.",
            f"User {author.id} already has a review of place {place_id!r}. Use PUT.",
        )
    return await _get_review(db_session, review_id)


async def update_review(
    db_session: AsyncSession,
    *,
    place_id: str,
    author_id: uuid.UUID,
    review_input: schemas.ReviewInput,
) -> schemas.Review:
    review_id = await db_session.scalar(
        update(Review)
        .where(Review.place_id == place_id, Review.user_id == author_id)
        .values(rating=review_input.rating, text=review_input.text, updated_at=func.now())
        .returning(Review.id)
    )
    if review_id is None:
        raise _build_no_own_review_error(place_id, author_id)
    return await _get_review(db_session, review_id)


async def delete_review(db_session: AsyncSession, *, place_id: str, author_id: uuid.UUID) -> None:
    review_id = await db_session.scalar(
        delete(Review)
        .where(Review.place_id == place_id, Review.user_id == author_id)
        .returning(Review.id)
    )
    if review_id is None:
        raise _build_no_own_review_error(place_id, author_id)


async def list_own_reviews(db_session: AsyncSession, author_id: uuid.UUID) -> list[schemas.Review]:
    rows = await db_session.execute(
        SELECT_REVIEWS.where(Review.user_id == author_id).order_by(Review.created_at)
    )
    return [schemas.Review.model_validate(row) for row in rows]


def build_review_not_found_error(detail: str) -> ApiError:
    return ApiError(404, "review_not_found", "This review no longer exists.", detail)


def _build_no_own_review_error(place_id: str, author_id: uuid.UUID) -> ApiError:
    return build_review_not_found_error(f"User {author_id} has no review of place {place_id!r}.")


async def _get_review(db_session: AsyncSession, review_id: uuid.UUID) -> schemas.Review:
    result = await db_session.execute(SELECT_REVIEWS.where(Review.id == review_id))
    return schemas.Review.model_validate(result.one())
