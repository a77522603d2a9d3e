from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

import smultron.models  # noqa: F401
from smultron.core.database import Base


def find_differences(connection):
    context = MigrationContext.configure(connection, opts={"compare_server_default": True})
    return compare_metadata(context, Base.metadata)


async def test_migrations_from_an_empty_database_match_the_models(db_session):
    connection = await db_session.connection()

    assert await connection.run_sync(find_differences) == []
