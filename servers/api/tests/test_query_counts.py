"""No request's number of SQL statements grows with the number of rows that it returns."""

import pytest
from sqlalchemy import event, insert

from smultron.core.database import get_engine
from smultron.places.models import Place, PlacePhoto
from smultron.places.versions import force_full_sync
from smultron.reviews.models import AuthorBlock, Review, ReviewReport
from tests.lists.requests import LATER, build_list, put_lists
from tests.places.factories import create_photo, create_place
from tests.reviews.support import REVIEWS_URL, insert_reviews

# More than the 500 keys that SQLAlchemy's `selectinload` loads per statement.
MANY_PLACES_COUNT = 600


@pytest.fixture
def count_queries(database):
    """Return a function that awaits a request and returns its number of statements."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    async def count(request):
        statements.clear()
        (await request).raise_for_status()
        assert statements, "the listener recorded no statement"
        return len(statements)

    event.listen(get_engine().sync_engine, "before_cursor_execute", record_statement)
    yield count
    event.remove(get_engine().sync_engine, "before_cursor_execute", record_statement)


@pytest.fixture
async def add_places(db_session):
    """Return a function that commits a place with a photo for each index."""
    photo = await create_photo(db_session)
    columns = {"name": "Kafé", "category": "fika", "lat": 56.9, "lon": 16.7, "town": "Borgholm"}

    async def add(indexes):
        ids = [f"place-{index}" for index in indexes]
        links = [{"place_id": id, "photo_name": photo.name, "position": 0} for id in ids]
        await db_session.execute(insert(Place), [columns | {"id": id} for id in ids])
        await db_session.execute(insert(PlacePhoto), links)
        await db_session.commit()

    return add


@pytest.fixture
def add_activity(db_session, user, client, create_user, add_places):
    """Return a function that gives `user` a list, a review, a report and a block for each index."""

    async def add(indexes):
        await add_places(indexes)
        await put_lists(client, *build_lists(indexes, place_count=2))
        for index in indexes:
            author = await create_user()
            review = Review(place_id=f"place-{index}", user_id=author.id, rating=1)
            db_session.add_all(
                [review, Review(place_id=review.place_id, user_id=user.id, rating=5)]
            )
            await db_session.flush()
            db_session.add(ReviewReport(review_id=review.id, reporter_id=user.id, reason="spam"))
            db_session.add(AuthorBlock(blocker_id=user.id, author_id=author.id))
        await db_session.commit()

    return add


def build_lists(indexes, place_count, first_place_index=0, **fields):
    place_ids = [f"place-{first_place_index + index}" for index in range(place_count)]
    lists = [build_list(f"trip-{index}", place_ids, **fields) for index in indexes]
    # A mix of null and non-null values can split a bulk insert into several statements.
    for trip_list in lists:
        trip_list["items"][0]["visitMinutes"] = 30
    return lists


async def test_full_catalogue_query_count_is_constant(
    client, db_session, add_places, count_queries
):
    async def count_uncached_queries():
        await force_full_sync(db_session)
        await db_session.commit()
        return await count_queries(client.get("/places"))

    await add_places(range(2))
    query_count = await count_uncached_queries()

    await add_places(range(2, MANY_PLACES_COUNT))

    assert await count_uncached_queries() == query_count


async def test_catalogue_changes_query_count_is_constant(client, add_places, count_queries):
    params = {"since": (await client.get("/places")).json()["syncedAt"]}
    await add_places(range(2))
    query_count = await count_queries(client.get("/places", params=params))

    await add_places(range(2, MANY_PLACES_COUNT))

    assert await count_queries(client.get("/places", params=params)) == query_count


async def test_review_page_query_count_is_constant(
    client, db_session, sql_connection, count_queries
):
    await create_place(db_session, id="harbour")
    insert_reviews(sql_connection, 2)
    query_count = await count_queries(client.get(REVIEWS_URL))

    insert_reviews(sql_connection, 50)

    assert await count_queries(client.get(REVIEWS_URL)) == query_count


@pytest.mark.parametrize("path", ["/lists", "/blocked-authors", "/account/export"])
async def test_personal_data_query_count_is_constant(client, add_activity, count_queries, path):
    await add_activity(range(2))
    query_count = await count_queries(client.get(path))

    await add_activity(range(2, 20))

    assert await count_queries(client.get(path)) == query_count


async def test_list_creation_query_count_is_constant(client, count_queries):
    few_lists = build_lists(range(2), place_count=2)
    query_count = await count_queries(client.put("/lists", json={"lists": few_lists}))

    many_lists = build_lists(range(2, 100), place_count=50)

    assert await count_queries(client.put("/lists", json={"lists": many_lists})) == query_count


async def test_list_edit_query_count_is_constant(client, count_queries):
    async def count_edit_queries(indexes, place_count):
        await put_lists(client, *build_lists(indexes, place_count))
        lists = build_lists(indexes, place_count, first_place_index=1, updatedAt=LATER)
        return await count_queries(client.put("/lists", json={"lists": lists}))

    query_count = await count_edit_queries(range(2), place_count=2)

    assert await count_edit_queries(range(2, 40), place_count=50) == query_count
