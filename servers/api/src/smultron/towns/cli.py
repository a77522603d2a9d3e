"""The `smultron towns` commands."""

from pathlib import Path
from typing import Annotated

import typer

from smultron.towns.gazetteer import write_gazetteer
from smultron.towns.geonames import derive_towns, read_country_file

app = typer.Typer(help="Manage the gazetteer behind town search.", no_args_is_help=True)


@app.command("convert")
def convert_country_file(
    country_file: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="SE.txt from GeoNames, unzipped.")
    ],
    output_path: Annotated[Path, typer.Argument(dir_okay=False, help="The gazetteer to write.")],
) -> None:
    """Build a gazetteer with every settlement, for SMULTRON_GAZETTEER_FILE."""
    try:
        records = list(read_country_file(country_file))
    except ValueError as error:
        raise typer.BadParameter(f"{country_file}: {error}") from error
    if not records:
        raise typer.BadParameter(f"{country_file} has no Swedish settlement")

    towns = derive_towns(records)
    write_gazetteer(output_path, towns)
    typer.echo(f"Wrote {len(towns)} towns. Set SMULTRON_GAZETTEER_FILE={output_path.resolve()}")
