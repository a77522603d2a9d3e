import pytest

from tests.places.factories import create_place


@pytest.fixture(autouse=True)
async def place(db_session):
    return await create_place(db_session, id="harbour", name="The Harbour")


@pytest.fixture
async def author(create_user):
    return await create_user(email="author@example.com", display_name="Test Author")


@pytest.fixture
async def author_client(sign_in, author):
    return await sign_in(author)


@pytest.fixture
async def review(author_client):
    """A two-star review of `place` by `author`, as JSON."""
    response = await author_client.post(
        "/places/harbour/reviews", json={"rating": 2, "text": "Windy"}
    )
    return response.json()
