import gzip
import json

import pytest

from smultron.places.service import read_changes
from smultron.places.snapshot import SnapshotEncoder
from tests.places.factories import create_photo, create_place


@pytest.mark.parametrize(
    "statement",
    [
        """UPDATE places SET name = '"places":[]' WHERE id = 'farm'""",
        "UPDATE places SET is_archived = true WHERE id = 'farm'",
        "UPDATE places SET is_archived = false",
        "UPDATE places SET id = 'barn' WHERE id = 'mill'",
        "UPDATE photos SET credit = 'New'",
        "DELETE FROM places WHERE id = 'farm'",
        "TRUNCATE places CASCADE",
    ],
)
async def test_an_updated_snapshot_equals_a_full_read(db_session, sql_connection, statement):
    await create_photo(db_session, "red-barn")
    await create_place(db_session, "farm", photo_names=["red-barn"])
    await create_place(db_session, "mill")
    await create_place(db_session, "closed", is_archived=True)
    encoder = SnapshotEncoder()
    await encoder.encode_snapshot(db_session)
    db_session.expunge_all()

    sql_connection.execute(statement)

    snapshot = json.loads(gzip.decompress(await encoder.encode_snapshot(db_session)))
    db_session.expunge_all()
    assert snapshot == (await read_changes(db_session, since=None)).model_dump(mode="json")
