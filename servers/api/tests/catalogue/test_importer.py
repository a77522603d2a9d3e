import asyncio
import csv
import io

import pytest
from openpyxl import load_workbook

from smultron.catalogue.exporter import export_catalogue
from smultron.catalogue.importer import import_sheet
from smultron.catalogue.sheets import read_sheet
from smultron.catalogue.table_files import FileFormat, write_xlsx
from tests.places.factories import create_photo, create_place

HEADER = "id,name,lat,lon\n"
EUROPEAN_ROWS = [["id", "name", "lat", "lon"], ["p1", "Gårdsbutik", "56,8793", "16,6563"]]


async def run_import(db_session, content, file_name="places.csv", **options):
    sheet = read_sheet(file_name, content.encode() if isinstance(content, str) else content)
    report = await import_sheet(db_session, sheet, **options)
    await db_session.commit()
    return report


async def fetch_places(client):
    return {place["id"]: place for place in (await client.get("/places")).json()["places"]}


@pytest.mark.parametrize(
    ("file_name", "content"),
    [
        ("a.csv", "\n".join(map(";".join, EUROPEAN_ROWS)).encode("utf-8-sig")),
        ("a.xlsx", write_xlsx(EUROPEAN_ROWS, "Blad1")),
    ],
    ids=["csv", "xlsx"],
)
async def test_reads_a_european_export(client, db_session, file_name, content):
    await run_import(db_session, content, file_name)

    place = (await fetch_places(client))["p1"]
    assert (place["name"], place["lat"], place["lon"]) == ("Gårdsbutik", 56.8793, 16.6563)


async def test_one_invalid_row_rejects_the_whole_file(client, db_session):
    await run_import(db_session, HEADER + "p1,A,56.8,16.6\np2,B,16.6,56.8")

    assert await fetch_places(client) == {}


async def test_reports_each_error_by_row_and_column(db_session):
    text = "id,name,lat,lon,hours_mon\np1,A,16.6,56.8,\np2,B,56.8,16.6,10-10\np2,C,56.8,16.6,"

    report = await run_import(db_session, text)

    locations = [(error.row_number, error.column) for error in report.errors]
    assert locations == [(2, "lat"), (3, "hours_mon"), (4, "id")]


async def test_names_a_mistyped_id_in_a_partial_file(db_session):
    report = await run_import(db_session, "id,popularity\nmistyped,20")

    assert "No place has the id “mistyped”" in report.errors[0].message


async def test_a_dry_run_lists_the_changed_cells(db_session):
    await create_place(db_session, "p1", popularity=10)

    report = await run_import(db_session, "id,popularity\np1,20", is_dry_run=True)

    [cell] = report.updated[0].cells
    assert (cell.column, cell.before, cell.after) == ("popularity", "10", "20")


async def test_a_dry_run_writes_nothing(client, db_session):
    await run_import(db_session, HEADER + "p1,A,56.8,16.6", is_dry_run=True)

    assert await fetch_places(client) == {}


async def test_keeps_a_place_that_the_file_lacks(client, db_session):
    await create_place(db_session, "existing")

    await run_import(db_session, HEADER + "p1,A,56.8,16.6")

    assert set(await fetch_places(client)) == {"existing", "p1"}


async def test_keeps_what_the_file_has_no_column_for(client, db_session):
    await create_photo(db_session, "red-barn")
    await create_place(db_session, "p1", ["red-barn"], tip_en="Go early.", review_count=3)

    await run_import(db_session, "id,name\np1,Renamed")

    place = (await fetch_places(client))["p1"]
    assert (place["tip"], len(place["photos"]), place["reviewCount"]) == ({"en": "Go early."}, 1, 3)


async def test_an_empty_cell_clears_its_value(client, db_session):
    await create_place(db_session, "p1", tip_en="Go early.")

    await run_import(db_session, "id,tip_en\np1,")

    assert (await fetch_places(client))["p1"]["tip"] == {}


async def test_archives_on_request(client, db_session):
    await create_place(db_session, "p1")

    await run_import(db_session, "id,is_archived\np1,yes")

    assert await fetch_places(client) == {}


async def test_an_equivalent_row_keeps_updated_at(client, db_session):
    await run_import(db_session, "id,name,lat,lon,hours_mon\np1,A,56.8,16.6,10:00-16:00")
    before = await fetch_places(client)

    await run_import(db_session, "id;name;lat;lon;hours_mon\np1;A;56,80;16,6;10–16")

    assert await fetch_places(client) == before


async def test_reports_increasing_progress_up_to_100(db_session):
    percentages = []

    async def record_progress(percent):
        percentages.append(percent)

    rows = "".join(f"p{index},A,56.8,16.6,Borgholm\n" for index in range(500))
    await run_import(db_session, "id,name,lat,lon,town\n" + rows, report_progress=record_progress)

    assert percentages == [0, 25, 50, 75, 100]


@pytest.mark.parametrize("file_format", FileFormat)
async def test_an_export_restores_every_cell(db_session, sql_connection, file_format):
    await create_photo(db_session, "red-barn")
    await run_import(
        db_session,
        "id|name|lat|lon|tip_en|tip_sv|tags|hours_sat|hours_seasons|hours_exceptions|photos\n"
        'p1|=1+1|56.8793123|16.6|\'-quoted|"two\nlines; ""x"""|dog|19-02|'
        "06-15 to 08-15: mon 10-17|2027-06-25: closed|red-barn",
    )
    content = await export_catalogue(db_session, file_format)
    await db_session.commit()
    expected_csv = await export_catalogue(db_session, FileFormat.CSV)
    await db_session.commit()
    sql_connection.execute("DELETE FROM places")

    report = await run_import(db_session, content, f"export.{file_format}")

    assert len(report.created) == 1
    assert await export_catalogue(db_session, FileFormat.CSV) == expected_csv


@pytest.mark.parametrize("file_format", FileFormat)
async def test_export_then_import_changes_nothing(client, db_session, file_format):
    await create_place(db_session, name="=Farm", is_gem=True, parking_lat=56.9, parking_lon=16.7)
    cursor = (await client.get("/places")).json()["syncedAt"]

    content = await export_catalogue(db_session, file_format)
    report = await run_import(db_session, content, f"export.{file_format}")

    assert report.unchanged_count == 1
    assert (await client.get("/places")).json()["syncedAt"] == cursor


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)"])
async def test_csv_export_escapes_formulas(db_session, name):
    await create_place(db_session, name=name)

    content = await export_catalogue(db_session, FileFormat.CSV)

    [row] = csv.DictReader(io.StringIO(content.decode("utf-8-sig")))
    assert row["name"] == f"'{name}"


async def test_xlsx_export_stores_a_formula_as_text(db_session):
    await create_place(db_session, name="=1+1")

    content = await export_catalogue(db_session, FileFormat.XLSX)

    cell = load_workbook(io.BytesIO(content)).active["B2"]
    assert (cell.value, cell.data_type) == ("=1+1", "s")


async def test_a_review_written_during_an_import_waits_and_is_counted(client, db_session):
    await create_place(db_session, "p1")
    review_requests = []

    async def start_review_before_writing(percent):
        if percent == 50:
            request = client.post("/places/p1/reviews", json={"rating": 5, "text": ""})
            review_requests.append(asyncio.create_task(request))
            await asyncio.wait(review_requests, timeout=0.3)

    await run_import(db_session, "id,name\np1,Renamed", report_progress=start_review_before_writing)
    await asyncio.gather(*review_requests)

    place = (await fetch_places(client))["p1"]
    assert (place["name"], place["reviewCount"]) == ("Renamed", 1)
