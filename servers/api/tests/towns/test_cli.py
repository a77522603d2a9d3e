import pytest
from typer.testing import CliRunner

from smultron.app import create_app
from smultron.cli import app
from smultron.core.settings import SettingsError
from smultron.towns.gazetteer import read_gazetteer


def build_line(geoname_id, name, feature_class="P", feature_code="PPL"):
    fields = [geoname_id, name, name, "", 57.62, 15.57, feature_class, feature_code, "SE", "", "09"]
    return "\t".join(map(str, [*fields, "", "", "", 0, "", 100, "Europe/Stockholm", "2026-01-01"]))


def convert_lines(directory, *lines):
    (directory / "SE.txt").write_text("\n".join(lines), encoding="utf-8")
    paths = [str(directory / "SE.txt"), str(directory / "towns.csv")]
    return CliRunner().invoke(app, ["towns", "convert", *paths])


def test_keeps_one_of_each_inhabited_settlement(tmp_path):
    convert_lines(
        tmp_path,
        build_line(1, "Test village"),
        build_line(2, "Test village"),
        build_line(3, "Test lake", "H", "LK"),
        build_line(4, "Test ruin", "P", "PPLQ"),
    )

    names = [town.name for town in read_gazetteer(tmp_path / "towns.csv")]
    assert [name for name in names if name.startswith("Test")] == ["Test village"]


def test_rejects_a_file_in_another_format(tmp_path):
    result = convert_lines(tmp_path, "name,lat,lon")

    assert result.exit_code == 2
    assert not (tmp_path / "towns.csv").exists()


async def test_the_server_searches_a_configured_gazetteer(client, override_settings, tmp_path):
    convert_lines(tmp_path, build_line(1, "Sevedstorp"))
    override_settings(gazetteer_file=tmp_path / "towns.csv")

    towns = (await client.get("/towns?q=sevedstorp")).json()

    assert [town["county"] for town in towns] == ["Kalmar"]


def test_an_unconverted_file_stops_start_up(override_settings, tmp_path):
    convert_lines(tmp_path, build_line(1, "First"), build_line(2, "Second"))
    override_settings(gazetteer_file=tmp_path / "SE.txt")

    with pytest.raises(SettingsError, match="SMULTRON_GAZETTEER_FILE"):
        create_app()
