"""The gazetteer file: a CSV of towns that `geonames.py` derives from GeoNames."""

import csv
import math
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

from smultron.core.settings import PROJECT_DIRECTORY

GAZETTEER_DIRECTORY = PROJECT_DIRECTORY / "content" / "gazetteer"
BUNDLED_GAZETTEER_PATH = GAZETTEER_DIRECTORY / "towns.csv"
ALTERNATE_NAME_SEPARATOR = "|"
KM_PER_DEGREE = 111.2

# By GeoNames admin1 code.
COUNTIES = {
    "02": "Blekinge", "03": "Gävleborg", "05": "Gotland", "06": "Halland", "07": "Jämtland",
    "08": "Jönköping", "09": "Kalmar", "10": "Dalarna", "12": "Kronoberg", "14": "Norrbotten",
    "15": "Örebro", "16": "Östergötland", "18": "Södermanland", "21": "Uppsala", "22": "Värmland",
    "23": "Västerbotten", "24": "Västernorrland", "25": "Västmanland", "26": "Stockholm",
    "27": "Skåne", "28": "Västra Götaland",
}  # fmt: skip

# Latitude and longitude in degrees.
Position = tuple[float, float]


@dataclass(frozen=True)
class GazetteerTown:
    name: str
    lat: float
    lon: float
    county: str
    population: int = 0
    alternate_names: tuple[str, ...] = ()

    @property
    def position(self) -> Position:
        return self.lat, self.lon


def compute_distance_km(start: Position, end: Position) -> float:
    """An equirectangular approximation, which is close enough within a county."""
    east_degrees = (end[1] - start[1]) * math.cos(math.radians(start[0]))
    return math.hypot(end[0] - start[0], east_degrees) * KM_PER_DEGREE


def read_gazetteer(path: Path) -> list[GazetteerTown]:
    with path.open(encoding="utf-8", newline="") as file:
        return [
            GazetteerTown(
                name=row["name"],
                lat=float(row["lat"]),
                lon=float(row["lon"]),
                county=row["county"],
                population=int(row["population"] or 0),
                alternate_names=tuple(
                    filter(None, row["alternate_names"].split(ALTERNATE_NAME_SEPARATOR))
                ),
            )
            for row in csv.DictReader(file)
        ]


def write_gazetteer(path: Path, towns: Iterable[GazetteerTown]) -> None:
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file, lineterminator="\n")
        writer.writerow(["name", "lat", "lon", "county", "population", "alternate_names"])
        for town in sorted(towns, key=lambda town: (town.name, town.lat)):
            alternate_names = ALTERNATE_NAME_SEPARATOR.join(town.alternate_names)
            writer.writerow(
                [town.name, town.lat, town.lon, town.county, town.population, alternate_names]
            )
