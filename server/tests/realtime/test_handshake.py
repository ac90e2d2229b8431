import pytest

from walkie.realtime.events import BINARY_SUBPROTOCOL, CloseCode


async def test_first_event_is_ready(sockets, team, clock):
    client = await sockets.open(team.org_id, additional_headers=team.member.headers)

    assert await client.drain() == [
        {"type": "ready", "userId": team.member.id, "serverTime": clock.get_time_ms()}
    ]


async def test_browser_authenticates_by_subprotocol_and_is_answered_with_the_encoding(sockets, team):
    client = await sockets.open(team.org_id, subprotocols=[f"bearer.{team.member.token}", BINARY_SUBPROTOCOL])

    await client.receive("ready")
    assert client.websocket.subprotocol == BINARY_SUBPROTOCOL


async def test_browser_that_offers_only_its_token_has_that_offer_accepted(sockets, team):
    client = await sockets.open(team.org_id, subprotocols=[f"bearer.{team.member.token}"])

    await client.receive("ready")
    assert client.websocket.subprotocol == f"bearer.{team.member.token}"


@pytest.mark.parametrize(
    "headers", [{}, {"Authorization": "Bearer nonsense"}, {"Authorization": "Basic abc"}]
)
async def test_bad_token_is_closed_as_invalid_session(sockets, team, headers):
    client = await sockets.open(team.org_id, additional_headers=headers)

    assert (await client.receive("error"))["code"] == "session_invalid"
    assert await client.wait_for_close_code() == CloseCode.INVALID_SESSION


async def test_member_of_another_organisation_is_closed_as_not_a_member(sockets, team, free_team):
    client = await sockets.open(team.org_id, additional_headers=free_team.member.headers)

    assert await client.wait_for_close_code() == CloseCode.NOT_A_MEMBER


@pytest.mark.parametrize("org_id", ["", "org_missing", "%00"])
async def test_unknown_organisation_is_closed_as_not_a_member(sockets, team, org_id):
    client = await sockets.open(org_id, additional_headers=team.member.headers)

    assert await client.wait_for_close_code() == CloseCode.NOT_A_MEMBER


async def test_events_are_in_the_openapi_components(server):
    schemas = server.app.openapi()["components"]["schemas"]

    assert {"ClientMessage", "ServerMessage", "FloorGrantedEvent", "AudioFrame"} <= schemas.keys()
