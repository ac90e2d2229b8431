"""No input to any route gives a 500. The routes come from the OpenAPI file, so a new one is covered.

The tests are in this package because the sign-in routes need its mail sink and identity provider.
"""

import asyncio
import json
import uuid

import hypothesis
import pytest
from hypothesis import strategies as st
from pydantic import SecretStr

from tests.support import request_strategies as strategies
from tests.support.factories import create_invite
from tests.support.images import encode_image
from walkie import limits
from walkie.settings import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
OPERATIONS = [
    pytest.param(method.upper(), path, operation, id=f"{method.upper()} {path}")
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
    if "parameters" in operation or "requestBody" in operation
]
# Location uploads wait for a shared commit, so one request at a time would take a minute.
CONCURRENT_REQUEST_COUNT = 16
SEEDED_SETTINGS = hypothesis.settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=10,
    suppress_health_check=list(hypothesis.HealthCheck),
)


@pytest.fixture
def settings(settings, issuer_url):
    provider_settings = {
        "oidc_issuer": issuer_url,
        "oidc_client_id": "walkie",
        "oidc_client_secret": SecretStr("secret"),
    }
    return settings.model_copy(update=provider_settings)


@pytest.fixture(autouse=True)
def raise_rate_limits(monkeypatch):
    """A 429 would hide what the route does with its input."""
    for name, limit in list(vars(limits).items()):
        if isinstance(limit, limits.RateLimit):
            monkeypatch.setattr(limits, name, limit._replace(request_count=100_000))


@pytest.fixture
async def known_values(team):
    """Strategies for the inputs that must name a row, or have a format that no schema gives."""
    org_path = f"/orgs/{team.org_id}"
    call = await team.member.post(
        f"{org_path}/direct-sessions", json={"userId": team.owner.id, "kind": "direct"}
    )
    alert = await team.owner.post(
        f"{org_path}/sos-alerts", json={"id": str(uuid.uuid4()), "createdAt": strategies.VALID_TIME}
    )
    values = {
        "direct_id": call.raise_for_status().json()["id"],
        "alert_id": alert.raise_for_status().json()["id"],
        "email": "a@example.com",
        "redirectUri": "pushtalkwalkie://sign-in-callback",
        "file": encode_image(),
        **dict.fromkeys(["org_id", "orgId"], team.org_id),
        **dict.fromkeys(["user_id", "userId"], team.supervisor.id),
        **dict.fromkeys(["channel_id", "channelId", "channelKey"], team.channel_id),
    }
    return {name: st.just(value) for name, value in values.items()} | {
        "provider": st.sampled_from(["oidc", "email"]),
        "code": st.sampled_from([await create_invite(team.owner, team.org_id), "123456"]),
    }


def generate_inputs(valid_inputs):
    """Return valid inputs, inputs with one random value, and inputs with each hostile value in each field."""
    examples = []

    @SEEDED_SETTINGS
    @hypothesis.given(valid_inputs, st.data())
    def collect_example(inputs, data):
        key_path = data.draw(st.sampled_from(strategies.list_replaceable_key_paths(inputs)))
        examples.append((inputs, strategies.replace_value(inputs, key_path, data.draw(strategies.ANY_JSON))))

    collect_example()
    simplest_inputs = examples[0][0]
    return [
        *(
            strategies.replace_value(simplest_inputs, key_path, value)
            for key_path in strategies.list_replaceable_key_paths(simplest_inputs)
            for value in (strategies.HOSTILE_TEXTS if key_path[0] == "path" else strategies.HOSTILE_VALUES)
        ),
        *(inputs for example in examples for inputs in example),
    ]


@pytest.mark.parametrize(("method", "path", "operation"), OPERATIONS)
async def test_no_input_causes_a_server_error(server, team, known_values, method, path, operation):
    valid_inputs = strategies.build_valid_inputs(operation, DOCUMENT["components"]["schemas"], known_values)
    semaphore = asyncio.Semaphore(CONCURRENT_REQUEST_COUNT)

    async def get_status(inputs):
        url, options = strategies.encode_request(path, inputs, team.owner.headers)
        async with semaphore:
            return (await server.client.request(method, url, **options)).status_code

    all_inputs = generate_inputs(valid_inputs)
    statuses = await asyncio.gather(*map(get_status, all_inputs))

    failures = [ascii(inputs) for inputs, status in zip(all_inputs, statuses, strict=True) if status >= 500]
    assert failures == []
