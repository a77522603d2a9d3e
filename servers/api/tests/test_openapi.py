"""Schemathesis sends valid and invalid requests, generated from the OpenAPI file."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from smultron.core.settings import PROJECT_DIRECTORY
from tests.places.factories import create_place
from tests.support.processes import ApiProcess

EXAMPLES_PER_OPERATION = 25

schema = schemathesis.openapi.from_path(PROJECT_DIRECTORY / "openapi.json")


@pytest.fixture(scope="module")
async def server(migrated_database):
    with ApiProcess(environment={"SMULTRON_RATE_LIMIT_MULTIPLIER": "1000"}) as process:
        await process.wait_until_healthy()
        yield process


@pytest.fixture
async def headers(issue_tokens, create_user, db_session):
    # Schemathesis often picks the id "0", which takes its requests past the 404.
    await create_place(db_session, id="0")
    tokens = await issue_tokens(await create_user(share_usage=True))
    return {"Authorization": f"Bearer {tokens.session_token}"}


@schema.parametrize()
@settings(
    max_examples=EXAMPLES_PER_OPERATION,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_no_request_causes_a_server_error_or_an_undocumented_body(case, server, headers):
    case.call_and_validate(
        base_url=server.url,
        headers=headers,
        checks=[not_a_server_error, response_schema_conformance],
    )
