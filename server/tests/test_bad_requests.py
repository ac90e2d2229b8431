import itertools
import json
import re
from dataclasses import replace

import pytest

from tests.support.database import get_database_url
from tests.support.server import get_error
from walkie import limits
from walkie.database import Database

HOSTILE_VALUES = [None, "", "\x00", "\ud800", "x" * 5000, -1, 10**30, float("nan"), True, [], {"a": {}}]


def list_json_operations(document):
    """Yield the method, path and field names of every operation that takes a JSON body."""
    for path, operations in document["paths"].items():
        for method, operation in operations.items():
            content = operation.get("requestBody", {}).get("content", {}).get("application/json")
            if content:
                schema_name = content["schema"]["$ref"].rpartition("/")[2]
                yield method, path, list(document["components"]["schemas"][schema_name]["properties"])


async def send_json_text(account, method, path, text):
    headers = {**account.headers, "Content-Type": "application/json"}
    return await account.client.request(method, path, content=text, headers=headers)


async def test_no_field_value_causes_a_server_error(server, team):
    ids = {
        "org_id": team.org_id,
        "channel_id": team.channel_id,
        "user_id": team.member.id,
        "provider": "email",
    }
    valid_values = {
        "name": "Name",
        "displayName": "Name",
        "email": "a@example.com",
        "orgId": team.org_id,
        "userId": team.member.id,
    }
    failures = []
    for method, path, fields in list_json_operations(server.app.openapi()):
        url = re.sub(r"{(\w+)}", lambda match: ids.get(match[1], "unknown"), path)
        for field, value in itertools.product(fields, HOSTILE_VALUES):
            body = {name: valid_values[name] for name in fields if name in valid_values} | {field: value}
            if (await send_json_text(team.owner, method, url, json.dumps(body))).is_server_error:
                failures.append((method, path, field, value))

    assert failures == []


@pytest.mark.parametrize("text", ["", "{", "[]", b"\xff\xfe\x00", "[" * 100_000], ids=range(5))
async def test_malformed_json_gets_a_client_error(team, text):
    response = await send_json_text(team.owner, "POST", "/orgs", text)

    assert get_error(response) in [(422, "validation_failed"), (400, "bad_request")]


@pytest.mark.parametrize(
    "path", ["/orgs/%00", "/channels/%ff", "/users/..%5C..%5Cx/photo", "/orgs/a'b/members"]
)
async def test_malformed_id_gets_a_validation_error(team, path):
    assert get_error(await team.owner.get(path)) == (422, "validation_failed")


async def test_oversized_body_is_refused(team):
    response = await team.owner.post("/orgs", json={"name": "x" * limits.REQUEST_BODY_MAX_BYTES})

    assert get_error(response) == (413, "request_too_large")


async def test_unknown_route_has_the_error_shape(server):
    assert get_error(await server.client.get("/unknown")) == (404, "not_found")


@pytest.mark.parametrize(
    ("origin", "status_code"), [("https://app.example.com", 200), ("https://example.org", 400)]
)
async def test_only_the_web_app_may_call_from_a_browser(server, origin, status_code):
    response = await server.client.options(
        "/me", headers={"Origin": origin, "Access-Control-Request-Method": "PUT"}
    )

    assert response.status_code == status_code


async def test_responses_are_not_cached(team):
    assert (await team.owner.get("/me")).headers["Cache-Control"] == "no-store"


async def test_health_fails_when_the_database_does_not_answer(server):
    server.app.state.context = replace(server.context, database=Database(get_database_url("walkie_missing")))

    assert get_error(await server.client.get("/health")) == (503, "database_unavailable")
