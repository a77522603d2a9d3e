import io
import json
import logging
from contextlib import redirect_stderr

import pytest

from smultron.core.logging import configure_logging
from tests.support.settings import PASSWORD


@pytest.fixture
def read_log(app, monkeypatch):
    """Return a function that returns the server's log lines, parsed."""
    monkeypatch.setattr(logging.root, "handlers", [])
    # The test's own HTTP client logs each URL.
    monkeypatch.setattr(logging.getLogger("httpx"), "disabled", True)
    with redirect_stderr(io.StringIO()) as output:
        configure_logging()
    return lambda: [json.loads(line) for line in output.getvalue().splitlines()]


async def test_a_request_is_logged_by_its_route_template(anonymous_client, read_log):
    await anonymous_client.get("/p/a-secret-place")

    (entry,) = read_log()

    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/p/{place_id}", 404)


async def test_the_log_holds_no_secret_address_or_query(client, user, read_log):
    login = await client.post("/auth/login", json={"email": user.email, "password": PASSWORD})
    await client.get("/auth/open?code=SecretCode")
    await client.get("/towns?q=Visby")

    entries = read_log()

    secrets = [user.email, PASSWORD, login.json()["sessionToken"], "SecretCode", "Visby", "127.0.0"]
    assert len(entries) == 3
    assert [secret for secret in secrets if secret in json.dumps(entries)] == []


def test_an_email_address_in_an_exception_is_redacted(read_log):
    error = ValueError("Key (email)=(someone@example.com) already exists.")

    logging.getLogger("library").error("Failed", exc_info=error)

    assert "Key (email)=([email]) already exists." in read_log()[0]["exception"]
