import uuid
from typing import Annotated, Literal

from email_validator import validate_email
from pydantic import AfterValidator, Field

from smultron.accounts.schemas import Password, User
from smultron.core.schemas import ApiModel, Language, SafeText

MAX_EMAIL_LENGTH = 254
MAX_TOKEN_LENGTH = 256


def normalize_email(email: str) -> str:
    """Return the trimmed, lower-case ASCII form, or raise ValueError if it is no address."""
    # `test_environment` admits the .test domain, and skips the DNS lookup.
    validated = validate_email(email.strip(), allow_smtputf8=False, test_environment=True)
    # Python's mail package decodes an RFC 2047 encoded word, so the mail would reach someone else.
    if "=?" in validated.local_part:
        raise ValueError('the part before the @-sign must not contain "=?"')
    return f"{validated.ascii_local_part}@{validated.ascii_domain}".lower()


Email = Annotated[
    SafeText,
    Field(max_length=MAX_EMAIL_LENGTH, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
Token = Annotated[SafeText, Field(min_length=1, max_length=MAX_TOKEN_LENGTH)]


class LoginRequest(ApiModel):
    email: Email
    password: Password


class RegistrationRequest(ApiModel):
    email: Email
    language: Language | None = Field(
        default=None, description="The mail's language. Defaults to the account's, then English."
    )


class LinkRequest(RegistrationRequest):
    purpose: Literal["sign_in", "password_reset"] | None = Field(
        default=None, description="Defaults to sign_in."
    )


class LinkVerificationRequest(ApiModel):
    code: Token


class RefreshRequest(ApiModel):
    refresh_token: Token
    user_id: uuid.UUID | None = Field(
        default=None,
        description="If this account no longer exists, a refusal has the code account_deleted.",
    )


class Session(ApiModel):
    session_token: str
    refresh_token: str
    user: User
    can_reset_password: bool = Field(
        description="True if a reset link lets this session set a password without the current one."
    )
