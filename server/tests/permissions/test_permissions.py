from typing import get_args

import pytest
from websockets.exceptions import ConnectionClosed

from tests.permissions.event_table import EVENT_TABLE, OK
from tests.permissions.route_table import ROUTE_TABLE
from tests.permissions.scene import ACTORS, create_scene
from walkie.realtime.events import ClientMessage, CloseCode


async def get_status(scene, row):
    return (await scene.send_request(row)).status_code


async def get_outcome(scene, sockets, row):
    client = await sockets.open(scene.team.org_id, additional_headers=scene.headers)
    try:
        for event in scene.fill_placeholders(row.events):
            await client.send(event.pop("type"), **event)
        await client.synchronise()
        await sockets.wait_until_idle()
        errors = await client.drain("error")
    except ConnectionClosed as closure:
        return closure.rcvd.code
    return errors[0]["code"] if errors else OK


@pytest.mark.parametrize("row", ROUTE_TABLE, ids=lambda row: row.route)
async def test_route_permissions(server, row):
    statuses = {
        actor: await get_status(await create_scene(server, actor, row.arrange), row) for actor in ACTORS
    }

    assert statuses == dict(zip(ACTORS, row.statuses, strict=True))


@pytest.mark.parametrize("row", EVENT_TABLE, ids=lambda row: row.events[-1]["type"])
async def test_event_permissions(server, sockets, row):
    outcomes = {
        actor: await get_outcome(await create_scene(server, actor, row.arrange), sockets, row)
        for actor in ACTORS
    }

    refusals = (CloseCode.NOT_A_MEMBER, CloseCode.NOT_A_MEMBER, CloseCode.INVALID_SESSION)
    assert outcomes == dict(zip(ACTORS, row.outcomes + refusals, strict=True))


async def test_every_route_is_in_the_table(server):
    paths = server.app.openapi()["paths"]
    routes = {f"{method.upper()} {path}" for path, operations in paths.items() for method in operations}

    assert routes == {row.route for row in ROUTE_TABLE}


def test_every_client_event_is_in_the_table():
    event_models = get_args(get_args(ClientMessage)[0])
    event_types = {get_args(model.model_fields["type"].annotation)[0] for model in event_models}

    assert event_types == {row.events[-1]["type"] for row in EVENT_TABLE}
