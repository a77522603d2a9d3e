"""Derives gazetteer towns from GeoNames records (https://www.geonames.org, CC BY 4.0)."""

import csv
import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from pathlib import Path

from smultron.towns.gazetteer import (
    COUNTIES,
    GAZETTEER_DIRECTORY,
    GazetteerTown,
    compute_distance_km,
    read_gazetteer,
)
from smultron.towns.search import build_search_key

CORRECTIONS_PATH = GAZETTEER_DIRECTORY / "corrections.csv"
ADDITIONS_PATH = GAZETTEER_DIRECTORY / "additions.csv"
MIN_NAMESAKE_DISTANCE_KM = 8
COUNTRY_FILE_COLUMN_COUNT = 19
# Abandoned, destroyed and historical settlements.
EXCLUDED_FEATURE_CODES = ("PPLQ", "PPLW", "PPLH")
# Leaves out airport codes, other scripts and lower-case machine transliterations.
_LATIN_PROPER_NAME = re.compile(r"[A-ZÀ-Þ][a-zß-ÿ][A-Za-zÀ-ÿ -]+")


@dataclass(frozen=True)
class GeoNamesRecord:
    geoname_id: int
    name: str
    alternate_names: list[str]
    lat: float
    lon: float
    admin1_code: str
    population: int


def read_country_file(path: Path) -> Iterator[GeoNamesRecord]:
    """Yield the Swedish settlements of a GeoNames dump, or raise ValueError for another format."""
    with path.open(encoding="utf-8") as file:
        for line_number, line in enumerate(file, start=1):
            fields = line.rstrip("\n").split("\t")
            if len(fields) != COUNTRY_FILE_COLUMN_COUNT:
                raise ValueError(
                    f"line {line_number} has {len(fields)} tab-separated fields; "
                    f"a GeoNames country file has {COUNTRY_FILE_COLUMN_COUNT}"
                )
            feature_class, feature_code, country_code = fields[6:9]
            is_settlement = feature_class == "P" and feature_code not in EXCLUDED_FEATURE_CODES
            if is_settlement and country_code == "SE":
                yield GeoNamesRecord(
                    geoname_id=int(fields[0]),
                    name=fields[1],
                    alternate_names=fields[3].split(","),
                    lat=float(fields[4]),
                    lon=float(fields[5]),
                    admin1_code=fields[10],
                    population=int(fields[14] or 0),
                )


def derive_towns(records: Iterable[GeoNamesRecord]) -> list[GazetteerTown]:
    """Apply the bundled corrections and additions, and keep one of each set of duplicates."""
    with CORRECTIONS_PATH.open(encoding="utf-8", newline="") as file:
        corrections = {int(row["geoname_id"]): row for row in csv.DictReader(file)}

    towns = []
    for record in sorted(records, key=lambda record: (-record.population, record.geoname_id)):
        correction = corrections.get(record.geoname_id, {})
        if record.admin1_code in COUNTIES and correction.get("action") != "remove":
            towns.append(_build_town(record, correction))
    return _drop_duplicates(read_gazetteer(ADDITIONS_PATH) + towns)


def _build_town(record: GeoNamesRecord, correction: dict[str, str]) -> GazetteerTown:
    name = correction["name"] if correction.get("action") == "rename" else record.name
    names_by_key = {build_search_key(name): name}
    for alternate_name in [record.name, *record.alternate_names]:
        if _LATIN_PROPER_NAME.fullmatch(alternate_name):
            names_by_key.setdefault(build_search_key(alternate_name), alternate_name)

    return GazetteerTown(
        name=name,
        lat=round(record.lat, 4),
        lon=round(record.lon, 4),
        county=COUNTIES[record.admin1_code],
        population=record.population,
        alternate_names=tuple(names_by_key.values())[1:],
    )


def _drop_duplicates(towns: list[GazetteerTown]) -> list[GazetteerTown]:
    towns_by_name: dict[str, list[GazetteerTown]] = {}
    for town in towns:
        namesakes = towns_by_name.setdefault(town.name, [])
        if all(
            compute_distance_km(town.position, namesake.position) >= MIN_NAMESAKE_DISTANCE_KM
            for namesake in namesakes
        ):
            namesakes.append(town)
    return [town for namesakes in towns_by_name.values() for town in namesakes]
