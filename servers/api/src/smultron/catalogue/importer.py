"""Imports a sheet as a whole or not at all. A place that the sheet lacks is left alone."""

import asyncio
from collections.abc import Awaitable, Callable, Mapping, Sequence
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.catalogue.photo_files import PhotoFile
from smultron.catalogue.planning import ImportPlan
from smultron.catalogue.report import ImportReport, Problem
from smultron.catalogue.sheets import Sheet
from smultron.catalogue.storage import load_rows, save_rows
from smultron.core.settings import get_settings
from smultron.photos.models import Photo
from smultron.photos.processing import InvalidImageError, compute_content_hash, store_image
from smultron.places.versions import lock_catalogue

ROWS_PER_BATCH = 250

ProgressCallback = Callable[[int], Awaitable[None]]


async def _ignore_progress(_percent: int) -> None:
    return


async def import_sheet(
    db_session: AsyncSession,
    sheet: Sheet,
    *,
    photo_files: Sequence[PhotoFile] = (),
    is_dry_run: bool = False,
    report_progress: ProgressCallback = _ignore_progress,
) -> ImportReport:
    """Write nothing if `is_dry_run` or the report has errors. The caller commits."""
    report = ImportReport(errors=sheet.errors, warnings=sheet.warnings)
    processed_photos = [] if is_dry_run else await _process_photos(photo_files, report)

    if not is_dry_run:
        await lock_catalogue(db_session)
    current_photos = {photo.name: photo for photo in await db_session.scalars(select(Photo))}
    report.changed_photo_names = [
        file.name for file in photo_files if _is_photo_changed(file, current_photos)
    ]

    known_photo_names = {*current_photos, *(file.name for file in photo_files)}
    plan = ImportPlan(await load_rows(db_session), known_photo_names, report)
    planning_percent = 100 if is_dry_run else 50
    for index, sheet_row in enumerate(sheet.rows):
        if index % ROWS_PER_BATCH == 0:
            await report_progress(planning_percent * index // len(sheet.rows))
        plan.add_row(sheet_row)

    if not is_dry_run and not report.errors:
        for photo in processed_photos:
            await db_session.merge(photo)
        await db_session.flush()
        for index in range(0, len(plan.changed_rows), ROWS_PER_BATCH):
            await report_progress(50 + 50 * index // len(plan.changed_rows))
            await save_rows(db_session, plan.changed_rows[index : index + ROWS_PER_BATCH])

    await report_progress(100)
    report.errors.sort(key=lambda problem: (problem.file_name, problem.row_number or 0))
    return report


async def _process_photos(photo_files: Sequence[PhotoFile], report: ImportReport) -> list[Photo]:
    photo_directory = get_settings().photo_directory
    results = await asyncio.gather(
        *(asyncio.to_thread(_process_photo, file, photo_directory) for file in photo_files)
    )
    report.errors += [result for result in results if isinstance(result, Problem)]
    return [result for result in results if isinstance(result, Photo)]


def _process_photo(file: PhotoFile, photo_directory: Path) -> Photo | Problem:
    try:
        image = store_image(file.path.read_bytes(), photo_directory)
    except InvalidImageError as error:
        return Problem(file_name=file.path.name, message=str(error))
    return Photo(
        name=file.name,
        content_hash=image.content_hash,
        width=image.width,
        height=image.height,
        credit=file.credit,
        is_illustration=file.is_illustration,
    )


def _is_photo_changed(file: PhotoFile, current_photos: Mapping[str, Photo]) -> bool:
    photo = current_photos.get(file.name)
    return (
        photo is None
        or (photo.credit, photo.is_illustration) != (file.credit, file.is_illustration)
        or photo.content_hash != compute_content_hash(file.path.read_bytes())
    )
