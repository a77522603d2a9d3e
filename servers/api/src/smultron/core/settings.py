"""Server settings, read from environment variables and an optional `.env` file."""

from contextlib import suppress
from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    FilePath,
    HttpUrl,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

PROJECT_DIRECTORY = Path(__file__).resolve().parents[3]
ENV_PREFIX = "SMULTRON_"


class SettingsError(Exception):
    """One or more settings are missing or invalid."""


def validate_database_url(url: str) -> str:
    with suppress(ArgumentError, ValueError):
        if make_url(url).get_backend_name() in ("postgres", "postgresql"):
            return url
    raise ValueError("expected postgresql://user:password@host:port/database")


def normalize_base_url(url: str) -> str:
    return str(HttpUrl(url)).rstrip("/")


def split_comma_separated(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


DatabaseUrl = Annotated[str, AfterValidator(validate_database_url)]
BaseUrl = Annotated[str, AfterValidator(normalize_base_url)]
CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]
MailAddress = Annotated[str, Field(pattern=r"^[^@\s<>]+@[^@\s<>]+$")]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix=ENV_PREFIX,
        env_file=PROJECT_DIRECTORY / ".env",
        env_ignore_empty=True,
        extra="ignore",
    )

    database_url: DatabaseUrl = Field(validation_alias="DATABASE_URL", repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    broker_url: str | None = Field(default=None, pattern=r"^[a-z+]+://", repr=False)

    secret_key: SecretStr = Field(min_length=32)
    public_url: BaseUrl
    app_link_prefix: str = "smultron://"
    cors_origins: CommaSeparated = []
    rate_limit_multiplier: int = Field(default=1, ge=1)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    photo_directory: Path
    gazetteer_file: FilePath | None = None

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: MailAddress

    operator_name: str
    operator_address: str
    operator_email: MailAddress
    backup_retention_days: int = Field(default=30, ge=2)

    ios_app_ids: CommaSeparated = []
    android_package_name: str | None = None
    android_certificate_fingerprints: CommaSeparated = []
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None


@cache
def get_settings() -> Settings:
    """Return the settings, or raise a SettingsError that names each faulty variable."""
    try:
        return Settings()
    except ValidationError as error:
        # The values are omitted because they can contain passwords.
        problems = [
            f"{_get_variable_name(str(item['loc'][0]))}: {item['msg']}" for item in error.errors()
        ]
        raise SettingsError("Invalid settings. " + "; ".join(problems)) from None


def _get_variable_name(field_name: str) -> str:
    return field_name if field_name.isupper() else ENV_PREFIX + field_name.upper()
