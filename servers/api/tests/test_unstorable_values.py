"""Puts values that PostgreSQL or Python cannot represent into each parameter and body field.

Schemathesis rarely generates these, and never a lone surrogate.
"""

import json
from urllib.parse import quote

import pytest

from smultron.app import create_api
from tests.places.factories import create_place
from tests.support.settings import PASSWORD

UNSTORABLE_VALUES = [
    "a\0b",
    "a\ud800b",
    10**30,
    float("inf"),
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
]
TIMESTAMP = "2026-07-01T10:00:00Z"
ANY_ID = "00000000-0000-4000-8000-000000000000"

VALID_PARAMETERS = {"placeId": "farm", "reviewId": ANY_ID, "authorId": ANY_ID, "q": "Visby"}
VALID_BODIES = {
    "/account": {"displayName": "Åsa", "language": "sv", "theme": "dark", "shareUsage": True},
    "/account/password": {"newPassword": PASSWORD, "currentPassword": PASSWORD},
    "/auth/link": {"email": "traveller@example.com", "language": "sv", "purpose": "sign_in"},
    "/auth/link/verify": {"code": "a"},
    "/auth/login": {"email": "traveller@example.com", "password": PASSWORD},
    "/auth/refresh": {"refreshToken": "a"},
    "/auth/register": {"email": "new@example.com", "language": "sv"},
    "/lists": {
        "lists": [
            {
                "id": "summer",
                "name": "Summer",
                "items": [{"placeId": "farm", "position": 0, "visitMinutes": 30}],
                "departureAt": TIMESTAMP,
                "createdAt": TIMESTAMP,
                "updatedAt": TIMESTAMP,
                "deletedAt": None,
                "baseRevision": None,
                "mutationId": None,
            }
        ]
    },
    "/places/{placeId}/reviews": {"rating": 5, "text": "Good"},
    "/reviews/{reviewId}/reports": {"reason": "spam"},
    "/usage-events": {"events": [{"name": "app_opened"}]},
}

OPERATIONS = [
    pytest.param(method, path, operation, id=operation["operationId"])
    for path, operations in create_api().openapi()["paths"].items()
    for method, operation in operations.items()
    if "parameters" in operation or "requestBody" in operation
]


def generate_variants(value):
    """Yield copies of a JSON value in which one leaf is an unstorable value."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: variant} for variant in generate_variants(item))
    elif isinstance(value, list):
        yield from ([variant] for variant in generate_variants(value[0]))
    else:
        yield from UNSTORABLE_VALUES


def build_url(path, parameters):
    encoded = {
        name: quote(str(value), errors="surrogatepass")
        for name, value in parameters.items()
        if value is not None
    }
    query = "&".join(f"{name}={value}" for name, value in encoded.items())
    return f"{path.format(**encoded)}?{query}"


@pytest.mark.parametrize(("method", "path", "operation"), OPERATIONS)
async def test_no_unstorable_value_causes_a_server_error(
    client, db_session, override_settings, method, path, operation
):
    override_settings(rate_limit_multiplier=1000)
    await create_place(db_session, id="farm")
    parameter_names = [parameter["name"] for parameter in operation.get("parameters", [])]
    valid_request = {
        "parameters": {name: VALID_PARAMETERS.get(name) for name in parameter_names},
        "body": VALID_BODIES[path] if "requestBody" in operation else {},
    }

    for request in generate_variants(valid_request):
        response = await client.request(
            method,
            build_url(path, request["parameters"]),
            content=json.dumps(request["body"]),
            headers={"Content-Type": "application/json"},
        )

        assert response.status_code < 500, request
