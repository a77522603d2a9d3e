import uuid

import pytest

from smultron.reviews import moderation
from tests.reviews.support import REVIEWS_URL, get_page


async def report_review(client, review_id, reason="spam"):
    return await client.post(f"/reviews/{review_id}/reports", json={"reason": reason})


@pytest.fixture
async def hidden_review(client, review, db_session):
    await report_review(client, review["id"])
    await moderation.hide_review(db_session, uuid.UUID(review["id"]))
    await db_session.commit()
    return review | {"isHidden": True}


async def test_report_adds_the_review_to_the_queue(client, review, db_session):
    await report_review(client, review["id"])

    [reported] = await moderation.list_reported_reviews(db_session)

    assert (reported.place_name, reported.author_label) == ("The Harbour", "Test Author")
    assert (reported.text, reported.reasons) == ("Windy", ["spam"])


async def test_repeated_report_counts_once(client, review, db_session):
    await report_review(client, review["id"], "spam")
    await report_review(client, review["id"], "offensive")

    [reported] = await moderation.list_reported_reviews(db_session)

    assert (reported.report_count, reported.reasons) == (1, ["offensive"])


async def test_author_cannot_report_own_review(author_client, review):
    response = await report_review(author_client, review["id"])

    assert (response.status_code, response.json()["code"]) == (400, "cannot_report_own_review")


async def test_report_of_an_unknown_review_is_rejected(client):
    response = await report_review(client, uuid.uuid4())

    assert (response.status_code, response.json()["code"]) == (404, "review_not_found")


async def test_dismissal_empties_the_queue_and_keeps_the_review(client, review, db_session):
    await report_review(client, review["id"])

    await moderation.dismiss_reports(db_session, uuid.UUID(review["id"]))
    await db_session.commit()

    assert await moderation.list_reported_reviews(db_session) == []
    assert (await get_page(client))["reviews"] == [review]


async def test_hidden_review_leaves_the_page_and_the_average(client, hidden_review):
    page = await get_page(client)

    assert (page["reviews"], page["summary"]["averageRating"]) == ([], None)


async def test_hidden_review_moves_from_the_queue_to_the_hidden_list(hidden_review, db_session):
    hidden_reviews = await moderation.list_hidden_reviews(db_session)

    assert [str(review.id) for review in hidden_reviews] == [hidden_review["id"]]
    assert await moderation.list_reported_reviews(db_session) == []


async def test_author_still_receives_a_hidden_review(author_client, hidden_review):
    assert (await get_page(author_client))["ownReview"] == hidden_review


async def test_edit_does_not_restore_a_hidden_review(author_client, hidden_review):
    await author_client.put(REVIEWS_URL, json={"rating": 5})

    assert (await get_page(author_client))["summary"]["reviewCount"] == 0


async def test_restored_review_counts_again(client, hidden_review, db_session):
    await moderation.restore_review(db_session, uuid.UUID(hidden_review["id"]))
    await db_session.commit()

    assert (await get_page(client))["summary"]["averageRating"] == hidden_review["rating"]


async def test_export_contains_submitted_reports(client, review):
    await report_review(client, review["id"])

    [report] = (await client.get("/account/export")).json()["reviewReports"]

    assert (report["reviewId"], report["reason"]) == (review["id"], "spam")


async def test_account_deletion_removes_submitted_reports(client, review, db_session):
    await report_review(client, review["id"])

    await client.delete("/account")

    assert await moderation.list_reported_reviews(db_session) == []
