import hmac
from datetime import timedelta

import pytest

from tests.support.factories import add_member
from tests.support.push_gateway import GATEWAY_SECRET
from tests.support.sos import change_alert, send_alert
from walkie.limits import PUSH_RECEIPT_TIMEOUT
from walkie.models import OutgoingPush
from walkie.services.outbox import CONCURRENT_DELIVERY_COUNT


async def test_payload_names_recipients_devices_and_subject(team, deliver_pushes):
    await team.owner.post("/devices", json={"token": "token-1", "platform": "ios"})
    alert = await send_alert(team)

    [payload] = await deliver_pushes()

    assert payload.pop("id").startswith(alert["id"])
    assert payload == {
        "userIds": sorted([team.owner.id, team.supervisor.id]),
        "devices": [{"userId": team.owner.id, "token": "token-1", "platform": "ios"}],
        "title": "SOS: Max Member needs help",
        "body": "Open Test Couriers to see where they are.",
        "priority": "high",
        "data": {"type": "sos", "orgId": team.org_id, "alertId": alert["id"]},
    }


async def test_request_is_signed_with_its_timestamp(team, clock, gateway):
    await send_alert(team)
    await gateway.wait_for_requests(1)

    [request] = gateway.requests
    timestamp = str(clock.get_time_ms() // 1000)
    signature = hmac.digest(GATEWAY_SECRET.encode(), f"{timestamp}.".encode() + request.body, "sha256").hex()
    assert request.headers["walkie-timestamp"] == timestamp
    assert request.headers["walkie-signature"] == f"sha256={signature}"


@pytest.mark.parametrize("status", [302, 401, 429, 500])
async def test_refused_push_is_retried_with_the_same_id(team, gateway, deliver_pushes, status):
    gateway.status = status
    await send_alert(team)
    await deliver_pushes()

    gateway.status = 200
    await deliver_pushes(timedelta(seconds=1))
    [payload] = await deliver_pushes(timedelta(minutes=1))

    assert [request.payload for request in gateway.requests] == [payload, payload]


@pytest.mark.parametrize("gateway_timeout_s", [1.5])
async def test_hung_gateway_times_out_and_recovers(team, gateway, deliver_pushes):
    gateway.status = None
    await send_alert(team)
    assert await deliver_pushes() == []

    gateway.status = 200

    assert len(await deliver_pushes(timedelta(seconds=1))) == 1


async def test_sos_push_survives_a_restart_and_days_of_failure(server, team, gateway, deliver_pushes):
    gateway.status = 503
    await send_alert(team)
    await server.restart()
    await deliver_pushes(timedelta(days=3))

    gateway.status = 200

    assert len(await deliver_pushes(timedelta(seconds=10))) == 1


async def test_sos_push_does_not_wait_behind_hung_pushes(server, team, gateway, monkeypatch):
    monkeypatch.setattr("walkie.services.outbox.CLOSE_TIMEOUT_S", 0)
    gateway.status = None
    for _ in range(CONCURRENT_DELIVERY_COUNT + 1):
        caller, callee = await add_member(server, team.org_id), await add_member(server, team.org_id)
        await caller.post(
            f"/orgs/{team.org_id}/direct-sessions", json={"userId": callee.id, "kind": "direct"}
        )
    server.clock.advance(PUSH_RECEIPT_TIMEOUT)
    for _ in range(CONCURRENT_DELIVERY_COUNT):
        server.context.push_delivery.start_delivery()
    await gateway.wait_for_requests(CONCURRENT_DELIVERY_COUNT)

    await send_alert(team)
    await gateway.wait_for_requests(CONCURRENT_DELIVERY_COUNT + 1)

    assert gateway.requests[-1].payload["data"]["type"] == "sos"
    await server.context.push_delivery.close()


async def test_cancellation_replaces_an_undelivered_alarm(team, gateway, deliver_pushes):
    gateway.status = 503
    await change_alert(team.member, await send_alert(team), "cancel")
    await deliver_pushes()

    gateway.status = 200

    assert [payload["title"] for payload in await deliver_pushes(timedelta(minutes=1))] == ["SOS cancelled"]


async def test_retry_skips_a_removed_member(team, gateway, deliver_pushes):
    gateway.status = 503
    await send_alert(team)
    await deliver_pushes()
    await team.owner.delete(f"/orgs/{team.org_id}/members/{team.supervisor.id}")

    gateway.status = 200

    assert [payload["userIds"] for payload in await deliver_pushes(timedelta(minutes=1))] == [[team.owner.id]]


async def test_account_deletion_erases_undelivered_pushes(server, team, gateway):
    gateway.status = 503
    await send_alert(team)

    await team.member.delete("/me")

    assert await server.list_rows(OutgoingPush) == []
