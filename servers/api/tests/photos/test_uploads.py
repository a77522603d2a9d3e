from datetime import UTC, datetime, timedelta

import pytest

from smultron.photos import uploads
from smultron.photos.models import PhotoUpload
from tests.photos.images import encode_image
from tests.places.factories import create_photo, create_place

pytestmark = pytest.mark.usefixtures("photo_directory")


async def create_upload(db_session, **columns):
    defaults = {"file_name": "a.jpg", "content": encode_image(), "is_illustration": False}
    upload = PhotoUpload(place_id="test-place", credit="Upload", **(defaults | columns))
    await uploads.accept_upload(db_session, upload)
    await db_session.commit()
    return upload.id


async def process_and_commit(db_session, upload_id):
    await uploads.process_upload(db_session, upload_id)
    await db_session.commit()


async def list_credits(client):
    [place] = (await client.get("/places")).json()["places"]
    return [photo["credit"] for photo in place["photos"]]


async def test_a_photograph_goes_ahead_of_the_illustrations(client, db_session):
    await create_photo(db_session, "photograph", credit="Photograph")
    await create_photo(db_session, "drawing", credit="Drawing", is_illustration=True)
    await create_place(db_session, photo_names=["photograph", "drawing"])

    await process_and_commit(db_session, await create_upload(db_session))

    assert await list_credits(client) == ["Photograph", "Upload", "Drawing"]


async def test_a_redelivered_task_adds_nothing(client, db_session):
    await create_place(db_session)
    upload_id = await create_upload(db_session)

    await process_and_commit(db_session, upload_id)
    await process_and_commit(db_session, upload_id)

    assert await list_credits(client) == ["Upload"]


async def test_the_same_file_uploaded_twice_appears_once(client, db_session):
    await create_place(db_session)

    await process_and_commit(db_session, await create_upload(db_session))
    await process_and_commit(db_session, await create_upload(db_session))

    assert await list_credits(client) == ["Upload"]


async def test_a_damaged_file_records_its_error(db_session):
    await create_place(db_session)

    await process_and_commit(
        db_session, await create_upload(db_session, content=encode_image()[:-500])
    )

    [upload] = await uploads.list_uploads(db_session, "test-place")
    assert upload.error == "The image file is damaged."


async def test_an_eleventh_photo_records_its_error(db_session):
    names = [(await create_photo(db_session, f"photo-{index}")).name for index in range(10)]
    await create_place(db_session, photo_names=names)

    await process_and_commit(db_session, await create_upload(db_session))

    [upload] = await uploads.list_uploads(db_session, "test-place")
    assert "at most 10 photos" in upload.error


async def test_the_sweep_processes_an_upload_whose_task_was_lost(client, db_session):
    await create_place(db_session)
    await create_upload(db_session, created_at=datetime.now(UTC) - timedelta(minutes=1))

    await uploads.process_overdue_uploads(db_session)

    assert await list_credits(client) == ["Upload"]
