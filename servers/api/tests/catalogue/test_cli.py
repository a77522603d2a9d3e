import pytest
from typer.testing import CliRunner

from smultron.catalogue.cli import app
from tests.photos.images import encode_image


@pytest.fixture
def places_directory(database, override_settings, tmp_path):
    override_settings(photo_directory=tmp_path / "processed")
    for name in ("places", "photos"):
        (tmp_path / name).mkdir()
    (tmp_path / "places/kalmar.csv").write_text("id,name,lat,lon,photos\np1,A,56.8,16.6,barn")
    (tmp_path / "photos/barn.jpg").write_bytes(encode_image())
    (tmp_path / "photos/credits.csv").write_text("name,credit,is_illustration\nbarn,Smultron,yes")
    return tmp_path / "places"


def run_command(*arguments):
    return CliRunner().invoke(app, list(map(str, arguments)))


def test_imports_a_directory_with_its_photos(places_directory, sql_connection):
    run_command("import", places_directory)

    photos = sql_connection.execute(
        "SELECT place_id, width, credit FROM place_photos JOIN photos ON name = photo_name"
    )
    assert photos.fetchall() == [("p1", 400, "Smultron")]


def test_a_second_import_changes_nothing(places_directory):
    run_command("import", places_directory)

    result = run_command("import", places_directory)

    assert "0 new, 0 changed, 1 unchanged; 0 new or changed photos" in result.output


def test_a_replaced_photo_file_is_imported(places_directory, sql_connection):
    run_command("import", places_directory)
    (places_directory / "../photos/barn.jpg").write_bytes(encode_image((500, 300)))

    run_command("import", places_directory)

    assert sql_connection.execute("SELECT width FROM photos").fetchall() == [(500,)]


def test_a_dry_run_processes_no_photo(places_directory):
    result = run_command("import", places_directory, "--dry-run")

    assert "new p1: A" in result.output
    assert not (places_directory / "../processed").exists()


def test_a_photo_without_a_credit_fails_the_import(places_directory):
    (places_directory / "../photos/credits.csv").unlink()

    result = run_command("import", places_directory)

    assert result.exit_code == 1
    assert "barn.jpg: The photo has no row in credits.csv." in result.output


def test_validate_fails_with_the_row_and_column(places_directory):
    result = run_command("validate", places_directory)

    assert result.exit_code == 1
    assert "kalmar.csv, row 2, column source: This cannot be empty." in result.output


def test_an_exported_workbook_imports_unchanged(places_directory, tmp_path):
    run_command("import", places_directory)
    run_command("export", tmp_path / "export.xlsx")

    result = run_command("import", tmp_path / "export.xlsx")

    assert "0 new, 0 changed, 1 unchanged" in result.output
