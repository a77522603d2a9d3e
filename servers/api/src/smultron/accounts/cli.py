"""`smultron users`"""

import uuid
from collections.abc import Sequence
from typing import Annotated

import typer
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from smultron.accounts import service
from smultron.accounts.models import User
from smultron.auth.schemas import normalize_email
from smultron.auth.service import add_registration_mail
from smultron.core.database import run_with_session
from smultron.core.schemas import Language
from smultron.mail.outbox import enqueue_mail

app = typer.Typer(
    help="Invite, list and delete accounts, and manage editors.", no_args_is_help=True
)


def parse_email(email: str) -> str:
    try:
        return normalize_email(email)
    except ValueError as error:
        raise typer.BadParameter(f"{email!r}: {error}") from error


EmailArgument = Annotated[str, typer.Argument(callback=parse_email)]


@app.command("invite")
def invite_user(email: EmailArgument, language: Language | None = None) -> None:
    """Send a confirmation mail, or a sign-in link if the address has an account."""

    async def add_invitation(db_session: AsyncSession) -> uuid.UUID:
        return await add_registration_mail(db_session, email, language)

    enqueue_mail(run_with_session(add_invitation))
    typer.echo(f"Queued a mail to {email}.")


@app.command("list")
def list_users() -> None:
    """Print one tab-separated line per account: email, creation date, role, display name."""

    async def load_users(db_session: AsyncSession) -> Sequence[User]:
        return (await db_session.scalars(select(User).order_by(User.email))).all()

    for user in run_with_session(load_users):
        role = "editor" if user.is_editor else "traveller"
        typer.echo(f"{user.email}\t{user.created_at:%Y-%m-%d}\t{role}\t{user.display_name}")


@app.command("delete")
def delete_user(
    email: EmailArgument,
    is_confirmed: Annotated[bool, typer.Option("--yes", help="Do not ask first.")] = False,
) -> None:
    """Delete an account with its lists and reviews."""

    async def delete_by_email(db_session: AsyncSession) -> None:
        await service.delete_user(db_session, await service.get_user(db_session, email))

    if not is_confirmed:
        typer.confirm(f"Delete {email} with its lists and reviews?", abort=True)
    run_with_session(delete_by_email)
    typer.echo(f"Deleted {email}.")


@app.command("grant-editor")
def grant_editor_role(email: EmailArgument) -> None:
    """Let an account sign in to the editors' console."""
    _set_editor_role(email, is_editor=True)
    typer.echo(f"{email} is an editor.")


@app.command("revoke-editor")
def revoke_editor_role(email: EmailArgument) -> None:
    """Close the editors' console to an account."""
    _set_editor_role(email, is_editor=False)
    typer.echo(f"{email} is not an editor.")


def _set_editor_role(email: str, *, is_editor: bool) -> None:
    async def update_user(db_session: AsyncSession) -> None:
        user = await service.get_user(db_session, email)
        user.is_editor = is_editor

    run_with_session(update_user)
