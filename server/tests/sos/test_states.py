import asyncio
from datetime import timedelta

import pytest

from tests.support.server import get_error
from tests.support.sos import change_alert, post_alert, send_alert

RACE_COUNT = 5


@pytest.fixture
async def clients(team, sockets):
    return [
        await sockets.connect(account, team.org_id) for account in (team.owner, team.supervisor, team.member)
    ]


async def list_final_views(team, clients, alert):
    """Return the newest version of `alert` that each socket received, and the stored one."""
    views = [
        max((event["alert"] for event in await client.drain("sos.state")), key=lambda view: view["version"])
        for client in clients
    ]
    stored_alerts = await team.owner.list_items(f"/orgs/{team.org_id}/sos-alerts")
    return [*views, next(stored for stored in stored_alerts if stored["id"] == alert["id"])]


async def test_alert_records_who_acknowledged_and_who_resolved(team):
    alert = await send_alert(team)
    await change_alert(team.supervisor, alert, "acknowledge")

    resolved = (await change_alert(team.owner, alert, "resolve")).json()

    assert (resolved["state"], resolved["ackBy"]) == ("resolved", team.supervisor.id)
    assert (resolved["ackByName"], resolved["resolvedByName"]) == ("Sue Supervisor", "Olive Owner")


async def test_open_alert_cannot_be_resolved(team):
    response = await change_alert(team.owner, await send_alert(team), "resolve")

    assert get_error(response) == (409, "sos_not_acknowledged")


async def test_cancel_window_starts_when_the_server_receives_the_alert(team, clock):
    alert = await send_alert(team, createdAt=(clock.get_time() - timedelta(hours=1)).isoformat())
    clock.advance(timedelta(seconds=10))

    assert (await change_alert(team.member, alert, "cancel")).json()["state"] == "cancelled"


async def test_late_cancel_is_refused(team, clock):
    alert = await send_alert(team)
    clock.advance(10_001)

    assert get_error(await change_alert(team.member, alert, "cancel")) == (409, "sos_cancel_expired")


async def test_retry_does_not_reopen_a_cancelled_alert(team):
    alert = await send_alert(team)
    await change_alert(team.member, alert, "cancel")

    assert (await send_alert(team, id=alert["id"]))["state"] == "cancelled"


async def test_simultaneous_acknowledgements_name_one_supervisor(team, clients):
    for _ in range(RACE_COUNT):
        alert = await send_alert(team)

        responses = await asyncio.gather(
            change_alert(team.owner, alert, "acknowledge"),
            change_alert(team.supervisor, alert, "acknowledge"),
        )

        views = [response.json() for response in responses] + await list_final_views(team, clients, alert)
        assert all(view == views[0] for view in views)
        assert (views[0]["ackBy"], views[0]["ackByName"]) in {
            (team.owner.id, "Olive Owner"),
            (team.supervisor.id, "Sue Supervisor"),
        }


@pytest.mark.parametrize("order", [1, -1])
async def test_cancel_that_races_an_acknowledgement_ends_cancelled(team, clients, order):
    for _ in range(RACE_COUNT):
        alert = await send_alert(team)
        requests = [
            change_alert(team.owner, alert, "acknowledge"),
            change_alert(team.member, alert, "cancel"),
        ]

        acknowledgement, _ = (await asyncio.gather(*requests[::order]))[::order]

        views = await list_final_views(team, clients, alert)
        assert all(view == views[0] for view in views)
        assert (views[0]["state"], views[0]["ackBy"], acknowledgement.status_code) in {
            ("cancelled", team.owner.id, 200),
            ("cancelled", None, 409),
        }


async def test_downgrade_refuses_new_alerts_and_keeps_open_ones_workable(team):
    alert = await send_alert(team)
    await team.owner.patch(f"/orgs/{team.org_id}", json={"plan": "free"})

    assert get_error(await post_alert(team)) == (403, "premium_required")
    assert await send_alert(team, id=alert["id"]) == alert
    assert await team.owner.list_items("/me/sos-alerts") == [alert]
    await change_alert(team.owner, alert, "acknowledge")
    assert (await change_alert(team.owner, alert, "resolve")).json()["state"] == "resolved"
