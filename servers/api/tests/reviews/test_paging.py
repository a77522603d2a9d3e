import pytest
from sqlalchemy import event

from smultron.core.database import get_engine
from smultron.reviews.paging import PAGE_SIZE, get_review_page
from tests.reviews.support import REVIEWS_URL, get_page, insert_reviews


async def test_place_without_reviews_has_an_empty_page(client):
    assert await get_page(client) == {
        "reviews": [],
        "ownReview": None,
        "summary": {"averageRating": None, "reviewCount": 0, "ratingCounts": [0, 0, 0, 0, 0]},
        "nextCursor": None,
    }


async def test_newest_review_comes_first(client, review):
    newer_review = (await client.post(REVIEWS_URL, json={"rating": 5})).json()

    assert (await get_page(client))["reviews"] == [newer_review, review]


async def test_full_last_page_has_no_cursor(client, sql_connection):
    insert_reviews(sql_connection, PAGE_SIZE)

    assert (await get_page(client))["nextCursor"] is None


async def test_pages_neither_skip_nor_repeat_reviews_after_an_insert(client, sql_connection):
    insert_reviews(sql_connection, 2 * PAGE_SIZE)
    expected_ids = [str(row[0]) for row in sql_connection.execute("SELECT id FROM reviews")]
    first_page = await get_page(client)
    insert_reviews(sql_connection, 3)

    second_page = await get_page(client, cursor=first_page["nextCursor"])

    reviews = first_page["reviews"] + second_page["reviews"]
    assert sorted(review["id"] for review in reviews) == sorted(expected_ids)


async def test_own_review_is_returned_when_it_is_on_a_later_page(
    author_client, review, sql_connection
):
    insert_reviews(sql_connection, PAGE_SIZE)

    page = await get_page(author_client)

    assert review not in page["reviews"]
    assert page["ownReview"] == review


async def test_page_contains_no_email_address(client, review):
    response = await client.get(REVIEWS_URL)

    assert review["authorLabel"] in response.text
    assert "@" not in response.text


async def test_author_label_follows_the_display_name(client, author_client, review):
    await author_client.patch("/account", json={"displayName": "Renamed Author"})

    assert (await get_page(client))["reviews"][0]["authorLabel"] == "Renamed Author"


@pytest.mark.parametrize("cursor", ["", "latest", f"{'9' * 18}_{'0' * 32}"])
async def test_malformed_cursor_is_rejected(client, cursor):
    response = await client.get(REVIEWS_URL, params={"cursor": cursor})

    assert response.status_code == 422


async def test_page_takes_one_query(db_session, user, review):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(get_engine().sync_engine, "before_cursor_execute", record_statement)
    await get_review_page(db_session, place_id="harbour", viewer_id=user.id, cursor=None)
    event.remove(get_engine().sync_engine, "before_cursor_execute", record_statement)

    assert len(statements) == 1
