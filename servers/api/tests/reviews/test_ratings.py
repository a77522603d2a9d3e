import asyncio
import json

import psycopg
import pytest

from tests.reviews.support import REVIEWS_URL, get_page, insert_reviews


@pytest.fixture
def create_clients(create_user, sign_in):
    async def create(client_count):
        return [await sign_in(await create_user()) for _ in range(client_count)]

    return create


def compute_summary(ratings):
    return {
        "averageRating": sum(ratings) / len(ratings) if ratings else None,
        "reviewCount": len(ratings),
        "ratingCounts": [ratings.count(rating) for rating in range(1, 6)],
    }


async def get_summary(client):
    return (await get_page(client))["summary"]


async def test_summary_covers_all_pages(client, sql_connection):
    insert_reviews(sql_connection, 52)

    assert await get_summary(client) == compute_summary([1, 2, 3, 4, 5] * 10 + [1, 2])


async def test_update_replaces_the_rating(author_client, review):
    await author_client.put(REVIEWS_URL, json={"rating": 5})

    assert await get_summary(author_client) == compute_summary([5])


async def test_deleting_the_last_review_clears_the_average(author_client, review):
    await author_client.delete(REVIEWS_URL)

    assert await get_summary(author_client) == compute_summary([])


async def test_account_deletion_removes_the_review_from_the_average(client, author_client, review):
    await client.post(REVIEWS_URL, json={"rating": 5})

    await author_client.delete("/account")

    assert await get_summary(client) == compute_summary([5])


async def test_fifty_concurrent_creates_leave_the_exact_average(client, create_clients):
    ratings = [index * index % 5 + 1 for index in range(50)]
    clients = await create_clients(50)

    await asyncio.gather(
        *(
            author.post(REVIEWS_URL, json={"rating": rating})
            for author, rating in zip(clients, ratings, strict=True)
        )
    )

    assert await get_summary(client) == compute_summary(ratings)


async def test_concurrent_updates_and_deletions_leave_the_exact_average(client, create_clients):
    clients = await create_clients(50)
    for author in clients:
        await author.post(REVIEWS_URL, json={"rating": 1})

    await asyncio.gather(
        *(author.put(REVIEWS_URL, json={"rating": 4}) for author in clients[0::5]),
        *(author.delete(REVIEWS_URL) for author in clients[1::5]),
        *(author.delete("/account") for author in clients[2::5]),
        *(author.put(REVIEWS_URL, json={"rating": 5}) for author in clients[3::5]),
    )

    assert await get_summary(client) == compute_summary([4, 5, 1] * 10)


async def test_concurrent_creates_by_one_user_store_one_review(client):
    responses = await asyncio.gather(
        *(client.post(REVIEWS_URL, json={"rating": 3}) for _ in range(8))
    )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7


async def test_create_during_account_deletion_leaves_no_review(client, create_clients):
    clients = await create_clients(10)

    responses = await asyncio.gather(
        *(
            request
            for author in clients
            for request in (author.post(REVIEWS_URL, json={"rating": 3}), author.delete("/account"))
        )
    )

    assert {response.status_code for response in responses} <= {201, 204, 401}
    assert await get_summary(client) == compute_summary([])


async def test_rating_reaches_the_incremental_catalogue_sync(client):
    synced_at = (await client.get("/places")).json()["syncedAt"]
    await client.post(REVIEWS_URL, json={"rating": 4})

    response = await client.get("/places", params={"since": synced_at})

    [place] = response.json()["places"]
    assert (place["averageRating"], place["reviewCount"]) == (4, 1)


async def test_text_edit_does_not_change_the_catalogue(author_client, review):
    synced_at = (await author_client.get("/places")).json()["syncedAt"]
    await author_client.put(REVIEWS_URL, json={"rating": review["rating"], "text": "Edited"})

    response = await author_client.get("/places", params={"since": synced_at})

    assert response.json()["places"] == []


async def test_deleting_a_place_deletes_its_reviews(review, sql_connection):
    sql_connection.execute("DELETE FROM places")

    assert sql_connection.execute("SELECT count(*) FROM reviews").fetchone() == (0,)


async def test_edit_publishes_a_live_update(author_client, review, database):
    async with await psycopg.AsyncConnection.connect(database, autocommit=True) as listener:
        await listener.execute("LISTEN smultron_events")

        await author_client.put(REVIEWS_URL, json={"rating": review["rating"], "text": "Edited"})

        events = [
            json.loads(event.payload) async for event in listener.notifies(timeout=10, stop_after=1)
        ]
    assert {"type": "reviewsChanged", "placeId": "harbour"} in events
