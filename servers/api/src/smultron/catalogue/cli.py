"""The `smultron catalogue` commands."""

import sys
from pathlib import Path
from typing import Annotated

import typer

from smultron.catalogue.cells import split_list
from smultron.catalogue.exporter import export_catalogue
from smultron.catalogue.importer import import_sheet
from smultron.catalogue.photo_files import PhotoFile, read_photo_files
from smultron.catalogue.report import ImportReport
from smultron.catalogue.sheets import Sheet, read_sheet
from smultron.catalogue.table_files import FileFormat
from smultron.catalogue.validation import validate_sheet
from smultron.core.database import run_with_session
from smultron.places.versions import force_full_sync

SHEET_SUFFIXES = [f".{file_format}" for file_format in FileFormat]

app = typer.Typer(help="Import, export and check the catalogue of places.", no_args_is_help=True)

InputPaths = Annotated[
    list[Path], typer.Argument(exists=True, help="CSV or XLSX files, or directories of them.")
]
PhotoSourceDirectory = Annotated[
    Path | None,
    typer.Option(
        "--photos",
        exists=True,
        file_okay=False,
        help="The original photos and their credits.csv.",
        show_default="photos, beside the directory of the first file",
    ),
]


@app.command("import")
def import_files(
    paths: InputPaths,
    photo_source_directory: PhotoSourceDirectory = None,
    is_dry_run: Annotated[
        bool, typer.Option("--dry-run", help="List the changes without saving them.")
    ] = False,
) -> None:
    """Create and update places. One error rejects the whole import."""
    sheet, photo_files = _read_input(paths, photo_source_directory)

    with typer.progressbar(
        length=100, label="Importing", file=sys.stderr, hidden=not sys.stderr.isatty()
    ) as progress_bar:

        async def show_progress(percent: int) -> None:
            progress_bar.update(percent - progress_bar.pos)

        report = run_with_session(
            lambda db_session: import_sheet(
                db_session,
                sheet,
                photo_files=photo_files,
                is_dry_run=is_dry_run,
                report_progress=show_progress,
            )
        )

    _print_problems_and_exit_on_error(report, "Nothing was imported.")
    if is_dry_run:
        _print_changes(report)
    typer.echo(
        f"{'Dry run' if is_dry_run else 'Imported'}: {len(report.created)} new, "
        f"{len(report.updated)} changed, {report.unchanged_count} unchanged; "
        f"{len(report.changed_photo_names)} new or changed photos."
    )


@app.command("validate")
def validate_files(paths: InputPaths, photo_source_directory: PhotoSourceDirectory = None) -> None:
    """Check files against the editorial rules. This needs no database."""
    sheet, photo_files = _read_input(paths, photo_source_directory)
    report = validate_sheet(sheet, {file.name for file in photo_files})
    _print_problems_and_exit_on_error(report, "The catalogue is not valid.")
    typer.echo(f"Valid: {len(report.created)} places, {len(photo_files)} photos.")


@app.command("export")
def export_file(
    output_path: Annotated[Path, typer.Argument(dir_okay=False, help="A .csv or .xlsx file.")],
) -> None:
    """Write every place to a spreadsheet."""
    if output_path.suffix.lower() not in SHEET_SUFFIXES:
        raise typer.BadParameter(f"{output_path} must end in .csv or .xlsx")
    if not output_path.parent.is_dir():
        raise typer.BadParameter(f"directory {output_path.parent} does not exist")

    file_format = FileFormat(output_path.suffix.lower().removeprefix("."))
    output_path.write_bytes(
        run_with_session(lambda db_session: export_catalogue(db_session, file_format))
    )


@app.command("resync")
def resync_clients() -> None:
    """Make every app download the whole catalogue. Run this after restoring a backup."""
    run_with_session(force_full_sync)


def _read_input(
    paths: list[Path], photo_source_directory: Path | None
) -> tuple[Sheet, list[PhotoFile]]:
    files = [file for path in paths for file in _list_sheet_files(path)]
    sheet = Sheet()
    for file in files:
        sheet.extend(read_sheet(file.name, file.read_bytes()))

    directory = photo_source_directory or files[0].resolve().parent.parent / "photos"
    if not directory.is_dir():
        return sheet, []
    names = {name for row in sheet.rows for name in split_list(row.cells.get("photos", ""))}
    photos = read_photo_files(directory, names)
    sheet.errors += photos.errors
    return sheet, photos.files


def _list_sheet_files(path: Path) -> list[Path]:
    if not path.is_dir():
        return [path]
    files = sorted(file for file in path.iterdir() if file.suffix.lower() in SHEET_SUFFIXES)
    if not files:
        raise typer.BadParameter(f"directory {path} has no .csv or .xlsx file")
    return files


def _print_problems_and_exit_on_error(report: ImportReport, conclusion: str) -> None:
    for warning in report.warnings:
        typer.echo(f"warning: {warning}", err=True)
    for error in report.errors:
        typer.echo(f"error: {error}", err=True)
    if report.errors:
        typer.echo(conclusion, err=True)
        raise typer.Exit(1)


def _print_changes(report: ImportReport) -> None:
    for place in report.created:
        typer.echo(f"new {place.place_id}: {place.name}")
    for place in report.updated:
        for cell in place.cells:
            typer.echo(
                f"changed {place.place_id}, {cell.column}: {cell.before!r} -> {cell.after!r}"
            )
