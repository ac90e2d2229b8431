from datetime import timedelta

import pytest

from tests.support.sockets import hold_floor
from tests.support.sos import change_alert, send_alert
from walkie.limits import PUSH_RECEIPT_TIMEOUT


async def call_member(team, kind="direct"):
    body = {"userId": team.member.id, "kind": kind}
    return (await team.owner.post(f"/orgs/{team.org_id}/direct-sessions", json=body)).json()


async def test_missed_broadcast_gives_sender_and_duration(team, clock, sockets, deliver_pushes):
    sender = await sockets.connect(team.owner, team.org_id)
    await sockets.connect(team.supervisor, team.org_id)
    await sender.request_floor("broadcast")
    await hold_floor(sender, clock, 5000)
    await sender.release_floor("broadcast")
    await sockets.wait_until_idle()

    [payload] = await deliver_pushes()

    assert (payload["userIds"], payload["body"]) == ([team.member.id], "Olive Owner · 5 s")


async def test_offline_callee_is_rung(team, deliver_pushes):
    call = await call_member(team, "adminCall")

    [payload] = await deliver_pushes(PUSH_RECEIPT_TIMEOUT)

    assert (payload["title"], payload["priority"]) == ("Admin call", "high")
    assert payload["data"] == {
        "type": "direct.ringing",
        "orgId": team.org_id,
        "sessionId": call["id"],
        "kind": "adminCall",
    }


async def test_open_socket_does_not_stop_a_phone_from_ringing(team, sockets, deliver_pushes):
    await team.member.post("/devices", json={"token": "phone", "platform": "ios"})
    await sockets.connect(team.member, team.org_id)
    await call_member(team)

    [payload] = await deliver_pushes(PUSH_RECEIPT_TIMEOUT)

    assert [device["token"] for device in payload["devices"]] == ["phone"]


@pytest.mark.parametrize(
    ("receipt_type", "expected_tokens"),
    [("direct.ringing", {"tablet"}), ("direct.missed", {"phone", "tablet"})],
)
async def test_receipt_excludes_one_device_from_one_push(
    server, team, deliver_pushes, receipt_type, expected_tokens
):
    tablet = await server.sign_in(team.member.email)
    await tablet.post("/devices", json={"token": "tablet", "platform": "ios"})
    await team.member.post("/devices", json={"token": "phone", "platform": "ios"})
    call = await call_member(team)

    await team.member.post("/push-receipts", json={"type": receipt_type, "sessionId": call["id"]})

    [payload] = await deliver_pushes(PUSH_RECEIPT_TIMEOUT)
    assert {device["token"] for device in payload["devices"]} == expected_tokens


async def test_missed_call_replaces_an_undelivered_ring(team, clock, sockets, gateway, deliver_pushes):
    gateway.status = 503
    await call_member(team)
    await deliver_pushes(PUSH_RECEIPT_TIMEOUT)
    clock.advance(timedelta(seconds=30))
    await sockets.wait_until_idle()
    await deliver_pushes()

    gateway.status = 200

    assert [payload["data"]["type"] for payload in await deliver_pushes(timedelta(seconds=5))] == [
        "direct.missed"
    ]


async def test_sender_is_told_of_the_acknowledgement_despite_an_open_socket(team, sockets, deliver_pushes):
    await sockets.connect(team.member, team.org_id)
    alert = await send_alert(team)
    await deliver_pushes()

    await change_alert(team.owner, alert, "acknowledge")

    payload = (await deliver_pushes())[-1]
    assert (payload["userIds"], payload["title"]) == ([team.member.id], "Olive Owner has seen your SOS")


async def test_sender_is_told_of_the_resolution(team, deliver_pushes):
    alert = await send_alert(team)
    await change_alert(team.owner, alert, "acknowledge")
    await deliver_pushes()

    await change_alert(team.owner, alert, "resolve")

    payload = (await deliver_pushes())[-1]
    assert payload["data"]["type"] == "sos.closed"
    assert team.member.id in payload["userIds"]


async def test_each_recipient_reads_their_own_language(team, deliver_pushes):
    await team.owner.put("/me/language", json={"language": "es-MX"})

    await send_alert(team)

    assert {payload["title"]: payload["userIds"] for payload in await deliver_pushes()} == {
        "SOS: Max Member necesita ayuda": [team.owner.id],
        "SOS: Max Member needs help": [team.supervisor.id],
    }
