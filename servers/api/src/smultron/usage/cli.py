"""`smultron usage`"""

from typing import Annotated

import typer

from smultron.core.database import run_with_session
from smultron.usage.schemas import UsageEventName
from smultron.usage.service import count_events

MAX_DAY_COUNT = 36_500

app = typer.Typer()


@app.command("usage")
def print_usage_counts(
    day_count: Annotated[int, typer.Option("--days", min=1, max=MAX_DAY_COUNT)] = 30,
) -> None:
    """Print how often each usage event occurred."""
    counts = run_with_session(lambda db_session: count_events(db_session, day_count))
    for name in UsageEventName:
        typer.echo(f"{name:<20}{counts.get(name, 0):>10}")
