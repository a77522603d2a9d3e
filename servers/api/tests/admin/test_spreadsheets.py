import uuid

import pytest

from smultron.catalogue import jobs
from tests.places.factories import create_place

VALID_CSV = b"id,name,lat,lon\np1,Orchard,56.8,16.6"


async def upload_file(console, content):
    response = await console.post("/admin/spreadsheets", files={"file": ("places.csv", content)})
    return response.headers["Location"]


async def run_job(db_session, job_url):
    await jobs.run_job(db_session, uuid.UUID(job_url.rsplit("/", 1)[1]))
    await db_session.commit()


async def count_places(client):
    return len((await client.get("/places")).json()["places"])


async def test_a_pending_import_shows_progress(console):
    job_url = await upload_file(console, VALID_CSV)

    assert "0% done" in (await console.get(job_url)).text


async def test_an_upload_is_only_a_dry_run(console, client, db_session):
    job_url = await upload_file(console, VALID_CSV)

    await run_job(db_session, job_url)
    await run_job(db_session, job_url)

    assert "Import 1 place" in (await console.get(job_url)).text
    assert await count_places(client) == 0


async def test_a_confirmed_import_reaches_the_app(console, client, db_session):
    job_url = await upload_file(console, VALID_CSV)
    await run_job(db_session, job_url)

    await console.post(f"{job_url}/apply")
    await run_job(db_session, job_url)

    assert await count_places(client) == 1


async def test_an_unchecked_import_cannot_be_confirmed(console, client, db_session):
    job_url = await upload_file(console, VALID_CSV)

    await console.post(f"{job_url}/apply")
    await run_job(db_session, job_url)

    assert await count_places(client) == 0


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b"id,name,lat,lon\np1,A,16.6,56.8", "Latitude and longitude are swapped"),
        (b"id,name,lat,lon,a\x00b\np\x001,A,56.8,16.6,", "unreadable character"),
    ],
)
async def test_a_rejected_import_lists_its_errors(console, db_session, content, message):
    job_url = await upload_file(console, content)

    await run_job(db_session, job_url)

    assert message in (await console.get(job_url)).text


async def test_the_sweep_runs_a_job_whose_task_was_lost(console, db_session, sql_connection):
    job_url = await upload_file(console, VALID_CSV)
    sql_connection.execute("UPDATE import_jobs SET updated_at = now() - interval '1 minute'")

    await jobs.sweep_jobs(db_session)

    assert "Import 1 place" in (await console.get(job_url)).text


async def test_downloads_an_export(console, db_session):
    await create_place(db_session, "farm")

    response = await console.get("/admin/spreadsheets/export.csv")

    assert response.headers["Content-Disposition"].startswith("attachment")
    assert "farm,Gårdsbutik,farm_shop,56.8793" in response.text
