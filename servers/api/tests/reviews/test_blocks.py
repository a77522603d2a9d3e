import uuid

import pytest

from tests.reviews.support import get_page


@pytest.fixture
async def block_url(client, review):
    """Make `user` block `author`, and return the block's URL."""
    url = f"/blocked-authors/{review['userId']}"
    await client.put(url)
    return url


async def test_block_omits_the_review_and_keeps_its_rating(client, block_url):
    page = await get_page(client)

    assert (page["reviews"], page["summary"]["reviewCount"]) == ([], 1)


async def test_block_does_not_affect_other_users(other_client, review, block_url):
    assert (await get_page(other_client))["reviews"] == [review]
    assert (await other_client.get("/blocked-authors")).json() == []


async def test_repeated_block_is_listed_once(client, block_url):
    await client.put(block_url)

    response = await client.get("/blocked-authors")

    assert [author["authorLabel"] for author in response.json()] == ["Test Author"]


async def test_unblock_restores_the_review(client, review, block_url):
    await client.delete(block_url)

    assert (await get_page(client))["reviews"] == [review]


async def test_user_cannot_block_self(client, user):
    response = await client.put(f"/blocked-authors/{user.id}")

    assert (response.status_code, response.json()["code"]) == (400, "cannot_block_self")


async def test_block_of_an_unknown_author_is_rejected(client):
    response = await client.put(f"/blocked-authors/{uuid.uuid4()}")

    assert (response.status_code, response.json()["code"]) == (404, "author_not_found")


async def test_account_deletion_removes_blocks_of_the_author(client, author_client, block_url):
    await author_client.delete("/account")

    assert (await client.get("/blocked-authors")).json() == []


async def test_export_contains_blocked_authors(client, author, block_url):
    [blocked_author] = (await client.get("/account/export")).json()["blockedAuthors"]

    assert blocked_author["userId"] == str(author.id)
