import uuid
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query

from smultron.auth.dependencies import CurrentUser
from smultron.core.database import DatabaseSession
from smultron.core.rate_limits import RateLimit, enforce_rate_limit
from smultron.core.schemas import SafeText
from smultron.reviews import blocks, moderation, paging, service
from smultron.reviews.schemas import BlockedAuthor, ReportInput, Review, ReviewInput, ReviewPage

WRITE_RATE_LIMIT = RateLimit("review_writes", max_attempts=120, window=timedelta(hours=1))

PlaceId = Annotated[SafeText, Path(alias="placeId")]
ReviewId = Annotated[uuid.UUID, Path(alias="reviewId")]
AuthorId = Annotated[uuid.UUID, Path(alias="authorId")]
Cursor = Annotated[str | None, Query(pattern=paging.CURSOR_PATTERN)]

router = APIRouter(tags=["reviews"])


async def limit_writes(user: CurrentUser, db_session: DatabaseSession) -> None:
    await enforce_rate_limit(db_session, WRITE_RATE_LIMIT, str(user.id))


@router.get("/places/{placeId}/reviews")
async def get_review_page(
    place_id: PlaceId, user: CurrentUser, db_session: DatabaseSession, cursor: Cursor = None
) -> ReviewPage:
    return await paging.get_review_page(
        db_session, place_id=place_id, viewer_id=user.id, cursor=cursor
    )


@router.post("/places/{placeId}/reviews", status_code=201, dependencies=[Depends(limit_writes)])
async def create_review(
    place_id: PlaceId, body: ReviewInput, user: CurrentUser, db_session: DatabaseSession
) -> Review:
    return await service.create_review(
        db_session, place_id=place_id, author=user, review_input=body
    )


@router.put("/places/{placeId}/reviews", dependencies=[Depends(limit_writes)])
async def update_review(
    place_id: PlaceId, body: ReviewInput, user: CurrentUser, db_session: DatabaseSession
) -> Review:
    return await service.update_review(
        db_session, place_id=place_id, author_id=user.id, review_input=body
    )


@router.delete("/places/{placeId}/reviews", status_code=204)
async def delete_review(place_id: PlaceId, user: CurrentUser, db_session: DatabaseSession) -> None:
    await service.delete_review(db_session, place_id=place_id, author_id=user.id)


@router.post("/reviews/{reviewId}/reports", status_code=204, dependencies=[Depends(limit_writes)])
async def report_review(
    review_id: ReviewId, body: ReportInput, user: CurrentUser, db_session: DatabaseSession
) -> None:
    await moderation.report_review(
        db_session, review_id=review_id, reporter_id=user.id, reason=body.reason
    )


@router.get("/blocked-authors")
async def list_blocked_authors(
    user: CurrentUser, db_session: DatabaseSession
) -> list[BlockedAuthor]:
    return await blocks.list_blocked_authors(db_session, user.id)


@router.put("/blocked-authors/{authorId}", status_code=204)
async def block_author(author_id: AuthorId, user: CurrentUser, db_session: DatabaseSession) -> None:
    await blocks.block_author(db_session, blocker_id=user.id, author_id=author_id)


@router.delete("/blocked-authors/{authorId}", status_code=204)
async def unblock_author(
    author_id: AuthorId, user: CurrentUser, db_session: DatabaseSession
) -> None:
    await blocks.unblock_author(db_session, blocker_id=user.id, author_id=author_id)
