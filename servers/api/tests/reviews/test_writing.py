import json

import pytest

from smultron.core.rate_limits import enforce_rate_limit
from smultron.reviews.router import WRITE_RATE_LIMIT
from tests.reviews.support import REVIEWS_URL, get_page


async def test_create_returns_the_review_under_the_display_name(client, user):
    response = await client.post(REVIEWS_URL, json={"rating": 4, "text": "  Lovely  "})

    assert response.status_code == 201
    assert (
        response.json().items()
        >= {
            "placeId": "harbour",
            "userId": str(user.id),
            "authorLabel": user.display_name,
            "rating": 4,
            "text": "Lovely",
        }.items()
    )


async def test_second_review_of_a_place_is_rejected(author_client, review):
    response = await author_client.post(REVIEWS_URL, json={"rating": 5})

    assert (response.status_code, response.json()["code"]) == (409, "review_exists")
    assert (await get_page(author_client))["reviews"] == [review]


async def test_text_length_is_counted_in_code_points(client):
    response = await client.post(REVIEWS_URL, json={"rating": 5, "text": "🍓" * 1000})

    assert response.json()["text"] == "🍓" * 1000


@pytest.mark.parametrize(
    "body",
    [
        {"rating": 0},
        {"rating": 6},
        {"rating": 4.5},
        {"rating": True},
        {"text": "No rating"},
        {"rating": 3, "text": "🍓" * 1001},
        {"rating": 3, "text": "\x00"},
        {"rating": 3, "text": "\ud83c"},
    ],
)
async def test_invalid_input_is_rejected(client, body):
    response = await client.post(
        REVIEWS_URL, content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_archived_place_is_not_found(client, sql_connection, method):
    sql_connection.execute("UPDATE places SET is_archived = true")

    response = await client.request(method, REVIEWS_URL, json={"rating": 3})

    assert (response.status_code, response.json()["code"]) == (404, "place_not_found")


async def test_author_needs_a_display_name(create_user, sign_in):
    client = await sign_in(await create_user(display_name=""))

    response = await client.post(REVIEWS_URL, json={"rating": 3})

    assert (response.status_code, response.json()["code"]) == (403, "display_name_required")


async def test_update_keeps_the_id_and_creation_time(author_client, review):
    response = await author_client.put(REVIEWS_URL, json={"rating": 5, "text": "Calm today"})

    updated_at = response.json()["updatedAt"]
    assert response.json() == review | {"rating": 5, "text": "Calm today", "updatedAt": updated_at}
    assert updated_at != review["updatedAt"]


async def test_delete_removes_the_review(author_client, review):
    response = await author_client.delete(REVIEWS_URL)

    assert response.status_code == 204
    assert (await get_page(author_client))["reviews"] == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_other_user_cannot_change_a_review(client, review, method):
    body = {"id": review["id"], "userId": review["userId"], "rating": 5}

    response = await client.request(method, REVIEWS_URL, json=body)

    assert (response.status_code, response.json()["code"]) == (404, "review_not_found")
    assert (await get_page(client))["reviews"] == [review]


async def test_export_contains_only_own_reviews(client, author_client, review):
    await client.post(REVIEWS_URL, json={"rating": 5})

    response = await author_client.get("/account/export")

    assert response.json()["reviews"] == [review]


async def test_writes_are_rate_limited(client, user, db_session):
    for _ in range(WRITE_RATE_LIMIT.max_attempts):
        await enforce_rate_limit(db_session, WRITE_RATE_LIMIT, str(user.id))

    response = await client.post(REVIEWS_URL, json={"rating": 3})

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
