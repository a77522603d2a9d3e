from fastapi import APIRouter

from smultron.accounts import service
from smultron.accounts.export import AccountExport, build_account_export
from smultron.accounts.schemas import AccountUpdate, PasswordChange, User
from smultron.auth.dependencies import CurrentAuthentication, CurrentUser
from smultron.core.database import DatabaseSession

router = APIRouter(tags=["account"])


@router.get("/account")
async def get_account(user: CurrentUser) -> User:
    return User.model_validate(user)


@router.patch("/account")
async def update_account(
    update: AccountUpdate, user: CurrentUser, db_session: DatabaseSession
) -> User:
    await service.update_account(db_session, user, update)
    return User.model_validate(user)


@router.delete("/account", status_code=204)
async def delete_account(user: CurrentUser, db_session: DatabaseSession) -> None:
    await service.delete_user(db_session, user)


@router.put("/account/password", status_code=204)
async def change_password(
    change: PasswordChange, authentication: CurrentAuthentication, db_session: DatabaseSession
) -> None:
    """Set the password. The user's other sessions end."""
    await service.change_password(
        db_session, authentication.user, authentication.session_id, change
    )


@router.get("/account/export")
async def export_account(user: CurrentUser, db_session: DatabaseSession) -> AccountExport:
    return await build_account_export(db_session, user)
