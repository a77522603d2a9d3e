"""Reads the original photos that accompany catalogue files, and their `credits.csv`."""

from collections.abc import Collection
from dataclasses import dataclass, field
from pathlib import Path

from smultron.catalogue import cells
from smultron.catalogue.report import Problem
from smultron.catalogue.sheets import read_sheet
from smultron.photos.processing import InvalidImageError, open_image

CREDITS_FILE_NAME = "credits.csv"
CREDITS_COLUMNS = ("name", "credit", "is_illustration")
IMAGE_SUFFIXES = (".jpg", ".jpeg", ".png", ".webp")


@dataclass(frozen=True)
class PhotoFile:
    name: str
    path: Path
    credit: str | None
    is_illustration: bool


@dataclass
class PhotoFiles:
    files: list[PhotoFile] = field(default_factory=list)
    errors: list[Problem] = field(default_factory=list)


def read_photo_files(directory: Path, names: Collection[str]) -> PhotoFiles:
    """Return the files in `directory` whose stem is one of `names`. Each needs a credits row."""
    result = PhotoFiles()
    paths = {
        path.stem: path
        for path in sorted(directory.iterdir())
        if path.stem in names and path.suffix.lower() in IMAGE_SUFFIXES
    }
    if not paths:
        return result

    credits_by_name = _read_credits(directory / CREDITS_FILE_NAME, result.errors)
    for name, path in paths.items():
        if name not in credits_by_name:
            message = f"The photo has no row in {CREDITS_FILE_NAME}."
            result.errors.append(Problem(file_name=path.name, message=message))
            continue
        try:
            open_image(path.read_bytes())
        except InvalidImageError as error:
            result.errors.append(Problem(file_name=path.name, message=str(error)))
        result.files.append(PhotoFile(name, path, *credits_by_name[name]))
    return result


def _read_credits(path: Path, errors: list[Problem]) -> dict[str, tuple[str | None, bool]]:
    if not path.is_file():
        return {}

    sheet = read_sheet(path.name, path.read_bytes(), CREDITS_COLUMNS, key_column="name")
    errors += sheet.errors
    credits_by_name = {}
    for row in sheet.rows:
        try:
            name, credit, is_illustration = (
                cells.clean_cell(row.cells.get(column, "")) for column in CREDITS_COLUMNS
            )
            credits_by_name[name] = (
                cells.parse_optional_line(credit),
                cells.parse_boolean(is_illustration),
            )
        except ValueError as error:
            errors.append(row.build_problem(None, str(error)))
    return credits_by_name
