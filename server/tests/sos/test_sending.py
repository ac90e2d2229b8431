import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.server import get_error
from tests.support.sos import get_alert_path, post_alert, send_alert
from walkie.models import SosAlert


async def test_concurrent_retries_create_one_alert(server, team, sockets):
    supervisor = await sockets.connect(team.supervisor, team.org_id)
    alert_id = str(uuid4())

    responses = await asyncio.gather(*(post_alert(team, id=alert_id) for _ in range(8)))

    assert {response.status_code for response in responses} == {201}
    assert len(await server.list_rows(SosAlert)) == 1
    assert len(await supervisor.drain("sos.state")) == 1


async def test_socket_and_http_share_the_alert(team, sockets):
    sender = await sockets.connect(team.member, team.org_id, team.channel_id)
    alert_id = str(uuid4())
    await sender.send("sos", id=alert_id, note="First")
    event = await sender.receive("sos.state")

    retry = await send_alert(team, id=alert_id, note="Second")

    assert retry == event["alert"]
    assert (retry["note"], retry["channelKey"]) == ("First", team.channel_id)


async def test_socket_event_with_every_documented_field_reaches_a_supervisor(team, clock, sockets):
    supervisor = await sockets.connect(team.supervisor, team.org_id)
    sender = await sockets.connect(team.member, team.org_id)
    fields = {"id": str(uuid4()), "note": "Leg hurts", "lat": 1.5, "lng": 2.5, "channelKey": team.channel_id}

    await sender.send("sos", **fields, createdAt=clock.get_time().isoformat())

    alert = (await supervisor.receive("sos.state"))["alert"]
    assert {name: alert[name] for name in fields} == fields


async def test_id_of_another_users_alert_is_refused(team):
    alert = await send_alert(team)

    response = await team.owner.post(f"/orgs/{team.org_id}/sos-alerts", json={"id": alert["id"]})

    assert get_error(response) == (409, "sos_id_conflict")


@pytest.mark.parametrize("clock_error", [timedelta(), timedelta(hours=3), timedelta(days=-2)])
async def test_queued_alert_keeps_its_time_whatever_the_device_clock(team, clock, clock_error):
    created_at = clock.get_time() - timedelta(minutes=20)

    alert = await send_alert(
        team,
        createdAt=(created_at + clock_error).isoformat(),
        sentAt=(clock.get_time() + clock_error).isoformat(),
    )

    assert datetime.fromisoformat(alert["createdAt"]) == created_at


@pytest.mark.parametrize(
    "fields",
    [
        {"createdAt": "0001-01-01T00:00:00+14:00", "sentAt": "9999-12-31T23:59:59-14:00"},
        {"createdAt": "9999-12-31T23:59:59Z"},
        {"channelKey": "ch_deleted"},
        {"lat": 1, "lng": 2, "accuracyM": -1},
        {"note": "🚑" * 140},
    ],
    ids=["ancient", "future", "channel", "accuracy", "note"],
)
async def test_odd_details_do_not_refuse_an_alert(team, fields):
    assert (await send_alert(team, **fields))["state"] == "open"


@pytest.mark.parametrize("fields", [{"id": "1"}, {"note": "a" * 141}, {"lat": 1}, {"lat": 91, "lng": 0}])
async def test_invalid_fields_are_named(team, fields):
    assert get_error(await post_alert(team, **fields)) == (422, "validation_failed")


async def test_alert_without_a_position_takes_the_shared_fix(team):
    await team.member.post(f"/orgs/{team.org_id}/locations", json={"fixes": [{"lat": 51.5, "lng": -0.1}]})

    alert = await send_alert(team)

    assert (alert["lat"], alert["lng"]) == (51.5, -0.1)


async def test_note_can_be_added_afterwards(team):
    alert = await send_alert(team, lat=1, lng=2)

    updated = (await team.member.patch(get_alert_path(alert), json={"note": " Leg\nhurts "})).json()

    assert (updated["note"], updated["lat"], updated["version"]) == ("Leg hurts", 1, 2)


async def test_older_position_does_not_replace_a_newer_one(team, clock):
    alert = await send_alert(team, lat=1, lng=2)
    older_position = {"lat": 3, "lng": 4, "locatedAt": (clock.get_time() - timedelta(minutes=1)).isoformat()}

    assert (await team.member.patch(get_alert_path(alert), json=older_position)).json()["lat"] == 1
