"""Users report reviews; editors hide a review or dismiss its reports."""

import uuid
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import Select, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.core.errors import ApiError
from smultron.places.models import Place
from smultron.reviews import schemas
from smultron.reviews.models import ReportReason, Review, ReviewReport
from smultron.reviews.queries import AUTHOR_LABEL, lock_user_key
from smultron.reviews.service import build_review_not_found_error


@dataclass(frozen=True)
class ReportedReview:
    id: uuid.UUID
    place_id: str
    place_name: str
    author_label: str
    rating: int
    text: str
    report_count: int
    reasons: list[ReportReason]
    first_reported_at: datetime | None


async def report_review(
    db_session: AsyncSession, *, review_id: uuid.UUID, reporter_id: uuid.UUID, reason: ReportReason
) -> None:
    """Record a report. A second report by the same user replaces the reason of the first."""
    await lock_user_key(db_session, reporter_id)
    author_id = await db_session.scalar(
        select(Review.user_id)
        .where(Review.id == review_id, ~Review.is_hidden)
        .with_for_update(read=True)
    )
    if author_id is None:
        raise build_review_not_found_error(f"No visible review has id {review_id}.")
    if author_id == reporter_id:
        raise ApiError(
            400,
            "cannot_report_own_review",
            "You can edit or delete your own review instead.",
            f"User {reporter_id} is the author of review {review_id}.",
        )

    await db_session.execute(
        insert(ReviewReport)
        .values(review_id=review_id, reporter_id=reporter_id, reason=reason)
        .on_conflict_do_update(
            index_elements=[ReviewReport.review_id, ReviewReport.reporter_id],
            set_={"reason": reason},
        )
    )


async def list_submitted_reports(
    db_session: AsyncSession, reporter_id: uuid.UUID
) -> list[schemas.SubmittedReport]:
    reports = await db_session.scalars(
        select(ReviewReport)
        .where(ReviewReport.reporter_id == reporter_id)
        .order_by(ReviewReport.created_at)
    )
    return [schemas.SubmittedReport.model_validate(report) for report in reports]


async def list_reported_reviews(db_session: AsyncSession) -> list[ReportedReview]:
    """Return the reviews that await a decision, the oldest report first."""
    rows = await db_session.execute(
        _select_reviews_with_reports()
        .where(ReviewReport.review_id.is_not(None))
        .order_by("first_reported_at")
    )
    return [ReportedReview(**row) for row in rows.mappings()]


async def list_hidden_reviews(db_session: AsyncSession) -> list[ReportedReview]:
    rows = await db_session.execute(
        _select_reviews_with_reports().where(Review.is_hidden).order_by(Review.created_at.desc())
    )
    return [ReportedReview(**row) for row in rows.mappings()]


async def hide_review(db_session: AsyncSession, review_id: uuid.UUID) -> None:
    """Hide a review from all but its author, and close its reports. Edits do not restore it."""
    await db_session.execute(update(Review).where(Review.id == review_id).values(is_hidden=True))
    await dismiss_reports(db_session, review_id)


async def restore_review(db_session: AsyncSession, review_id: uuid.UUID) -> None:
    await db_session.execute(update(Review).where(Review.id == review_id).values(is_hidden=False))


async def dismiss_reports(db_session: AsyncSession, review_id: uuid.UUID) -> None:
    await db_session.execute(delete(ReviewReport).where(ReviewReport.review_id == review_id))


def _select_reviews_with_reports() -> Select[*tuple[Any, ...]]:
    return (
        select(
            Review.id,
            Review.place_id,
            Place.name.label("place_name"),
            AUTHOR_LABEL,
            Review.rating,
            Review.text,
            func.count(ReviewReport.reporter_id).label("report_count"),
            func.array_remove(func.array_agg(ReviewReport.reason.distinct()), None).label(
                "reasons"
            ),
            func.min(ReviewReport.created_at).label("first_reported_at"),
        )
        .join_from(Review, Place)
        .outerjoin(ReviewReport, ReviewReport.review_id == Review.id)
        .group_by(Review.id, Place.id)
    )
