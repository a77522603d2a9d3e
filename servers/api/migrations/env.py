from alembic import context
from sqlalchemy import NullPool, create_engine

import smultron.models  # noqa: F401
from smultron.core.database import Base, get_database_url


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's PostgreSQL broker creates for itself."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


with create_engine(get_database_url(), poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_application_object
    )
    with context.begin_transaction():
        context.run_migrations()
