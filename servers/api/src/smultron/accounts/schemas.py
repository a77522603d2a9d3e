import unicodedata
import uuid
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from smultron.accounts.models import LanguagePreference, Theme
from smultron.core.schemas import ApiModel, SafeText

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_DISPLAY_NAME_LENGTH = 40


def normalize_display_name(name: str) -> str:
    normalized_name = " ".join(unicodedata.normalize("NFC", name).split())
    categories = {unicodedata.category(character) for character in normalized_name}
    if "Cc" in categories:
        raise ValueError("must not contain control characters")
    if not any(category[0] in "LNPS" for category in categories):
        raise ValueError("must contain a visible character")
    return normalized_name


Password = Annotated[SafeText, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    SafeText, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]
DisplayName = Annotated[
    SafeText,
    Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH),
    AfterValidator(normalize_display_name),
]


class User(ApiModel):
    id: uuid.UUID
    email: str
    display_name: str = Field(description="Empty until the user has chosen one.")
    language: LanguagePreference
    theme: Theme
    share_usage: bool
    needs_profile_setup: bool = Field(
        description="True until the account has both a password and a display name."
    )
    created_at: datetime


class AccountUpdate(ApiModel):
    """A field that is absent or null keeps its value."""

    display_name: DisplayName | None = None
    language: LanguagePreference | None = None
    theme: Theme | None = None
    share_usage: bool | None = None


class PasswordChange(ApiModel):
    new_password: NewPassword
    current_password: Password | None = Field(
        default=None,
        description="Not needed during profile setup, or while the session can reset the password.",
    )
