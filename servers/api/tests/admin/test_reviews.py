import pytest

from tests.places.factories import create_place

REVIEWS_PATH = "/places/farm/reviews"
MARKUP = "<script>alert(1)</script>"


@pytest.fixture
async def review_id(client, create_user, db_session, sign_in):
    """The id of a review that `client` has reported."""
    await create_place(db_session, "farm")
    author = await sign_in(await create_user())
    await author.post(REVIEWS_PATH, json={"rating": 1, "text": MARKUP})
    [review] = (await client.get(REVIEWS_PATH)).json()["reviews"]
    await client.post(f"/reviews/{review['id']}/reports", json={"reason": "spam"})
    return review["id"]


async def count_reviews(client):
    return (await client.get("/places")).json()["places"][0]["reviewCount"]


async def test_markup_in_a_reported_review_shows_as_text(console, review_id):
    page = (await console.get("/admin/reviews")).text

    assert "&lt;script&gt;alert(1)" in page
    assert MARKUP not in page


@pytest.mark.parametrize(("action", "expected_count"), [("hide", 0), ("dismiss", 1)])
async def test_a_decision_empties_the_queue(console, client, review_id, action, expected_count):
    response = await console.post(f"/admin/reviews/{review_id}/{action}", follow_redirects=True)

    assert "Nothing to review" in response.text
    assert await count_reviews(client) == expected_count


async def test_a_hidden_review_can_be_shown_again(console, client, review_id):
    await console.post(f"/admin/reviews/{review_id}/hide")

    await console.post(f"/admin/reviews/{review_id}/restore")

    assert await count_reviews(client) == 1
