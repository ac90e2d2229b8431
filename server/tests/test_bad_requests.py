from dataclasses import replace

import pytest

from tests.support.database import get_database_url
from tests.support.server import get_error
from walkie import limits
from walkie.database import Database


async def send_json_text(account, method, path, text):
    headers = {**account.headers, "Content-Type": "application/json"}
    return await account.client.request(method, path, content=text, headers=headers)


@pytest.mark.parametrize("text", ["", "{", "[]", b"\xff\xfe\x00", '"\\' * 100_000], ids=range(5))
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


@pytest.mark.parametrize("depth", [limits.REQUEST_BODY_MAX_DEPTH + 1, 100_000])
async def test_deeply_nested_body_is_refused(team, depth):
    response = await send_json_text(team.owner, "POST", "/orgs", "[" * depth + "]" * depth)

    assert get_error(response) == (413, "request_too_large")


async def test_brackets_in_text_do_not_count_as_nesting(team):
    name = '\\"' + "[" * 40

    assert (await team.owner.post("/orgs", json={"name": name})).json()["name"] == name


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
