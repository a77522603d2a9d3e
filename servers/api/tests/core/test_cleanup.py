import pytest

from smultron.cleanup import delete_expired_rows

TABLES = ["link_codes", "sessions", "token_pairs", "rate_limit_counters", "outbox_mails"]


@pytest.fixture
async def count_rows(client, request_code, sql_connection):
    """Give each of TABLES a row, and return a function that counts their rows."""
    await request_code("/auth/register", email="new@example.com")
    await client.post("/auth/register", json={"email": "new@example.com"})
    return lambda: {
        table: sql_connection.execute(f"SELECT count(*) FROM {table}").fetchone()[0]
        for table in TABLES
    }


async def test_keeps_rows_that_have_not_expired(count_rows, db_session):
    expected_counts = count_rows()

    await delete_expired_rows(db_session)

    assert 0 not in expected_counts.values()
    assert count_rows() == expected_counts


async def test_deletes_expired_rows(count_rows, db_session, sql_connection):
    sql_connection.execute(
        "UPDATE link_codes SET expires_at = now();"
        "UPDATE token_pairs SET refresh_token_expires_at = now();"
        "UPDATE rate_limit_counters SET expires_at = now();"
        "UPDATE outbox_mails SET created_at = now() - interval '25 hours'"
    )

    await delete_expired_rows(db_session)

    assert count_rows() == dict.fromkeys(TABLES, 0)


async def test_keeps_a_session_whose_session_token_has_expired(
    count_rows, db_session, sql_connection
):
    sql_connection.execute("UPDATE token_pairs SET session_token_expires_at = now()")

    await delete_expired_rows(db_session)

    assert count_rows()["sessions"] == 1
