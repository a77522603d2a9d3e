from alembic import command
from alembic.config import Config

from smultron.core.settings import PROJECT_DIRECTORY


def get_alembic_config() -> Config:
    return Config(toml_file=PROJECT_DIRECTORY / "pyproject.toml")


def upgrade_database() -> None:
    command.upgrade(get_alembic_config(), "head")
