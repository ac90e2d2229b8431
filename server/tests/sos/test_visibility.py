from datetime import timedelta

from tests.support.factories import add_member, create_team
from tests.support.server import get_error
from tests.support.sos import change_alert, get_alert_path, send_alert
from walkie.jobs.maintenance import prune_location_fixes


async def list_alerts(account, team):
    return await account.list_items(f"/orgs/{team.org_id}/sos-alerts")


async def create_other_organisation(account):
    return (await account.post("/orgs", json={"name": "Other"})).json()["id"]


async def test_private_channel_alert_reaches_only_its_members(server, team, sockets):
    member_with_access, member_without_access = (
        await add_member(server, team.org_id),
        await add_member(server, team.org_id),
    )
    for account in (team.member, member_with_access):
        await team.owner.put(f"/channels/{team.private_channel_id}/members/{account.id}")
    accounts = (team.supervisor, member_with_access, member_without_access)
    clients = [await sockets.connect(account, team.org_id) for account in accounts]

    await send_alert(team, channelKey=team.private_channel_id)

    assert [len(await client.drain("sos.state")) for client in clients] == [1, 1, 0]
    assert [len(await list_alerts(account, team)) for account in accounts] == [1, 1, 0]


async def test_alert_reaches_a_supervisor_in_another_organisation(team, sockets):
    client = await sockets.connect(team.supervisor, await create_other_organisation(team.supervisor))

    alert = await send_alert(team)

    assert (await client.receive("sos.state"))["alert"] == alert


async def test_later_connection_gets_the_active_alerts_of_every_organisation(team, sockets):
    await change_alert(team.member, await send_alert(team), "cancel")
    alert = await send_alert(team)

    client = await sockets.connect(team.supervisor, await create_other_organisation(team.supervisor))

    assert [event["alert"] for event in await client.drain("sos.state")] == [alert]


async def test_supervisor_of_another_organisation_cannot_reach_the_alert(server, team):
    other_team = await create_team(server)
    alert = {**await send_alert(team), "orgId": other_team.org_id}

    assert get_error(await change_alert(other_team.owner, alert, "acknowledge")) == (404, "sos_not_found")
    assert await other_team.owner.list_items("/me/sos-alerts") == []


async def test_history_is_for_supervisors_and_the_sender(server, team):
    other_member = await add_member(server, team.org_id)
    await change_alert(team.member, await send_alert(team), "cancel")

    counts = [
        len(await list_alerts(account, team)) for account in (team.supervisor, team.member, other_member)
    ]

    assert counts == [1, 1, 0]


async def test_channel_member_cannot_read_a_closed_alert_by_its_id(server, team):
    other_member = await add_member(server, team.org_id)
    alert = await send_alert(team)
    await change_alert(team.member, alert, "cancel")

    assert get_error(await other_member.get(get_alert_path(alert))) == (403, "forbidden")


async def test_alert_outlives_its_channel(team):
    await send_alert(team)

    await team.owner.delete(f"/channels/{team.channel_id}")

    assert [alert["channelKey"] for alert in await list_alerts(team.supervisor, team)] == [None]


async def test_leaving_erases_the_positions_of_closed_alerts_only(team):
    await change_alert(team.member, await send_alert(team, lat=1, lng=2), "cancel")
    await send_alert(team, lat=3, lng=4)

    await team.member.delete(f"/orgs/{team.org_id}/members/{team.member.id}")

    assert [alert["lat"] for alert in await list_alerts(team.owner, team)] == [3, None]


async def test_position_is_erased_a_day_after_the_alert_closes(server, team, clock):
    await change_alert(team.member, await send_alert(team, lat=1, lng=2), "cancel")
    clock.advance(timedelta(hours=24))

    await prune_location_fixes(server.context)

    assert [alert["lat"] for alert in await list_alerts(team.owner, team)] == [None]


async def test_export_holds_the_users_alerts(team):
    await send_alert(team, note="Leg hurts")

    records = (await team.member.get("/me/export")).json()["records"]

    assert [row["note"] for row in records["sosAlerts"]] == ["Leg hurts"]


async def test_account_deletion_erases_the_senders_alerts(team):
    await send_alert(team, note="Leg hurts")

    await team.member.delete("/me")

    assert await list_alerts(team.owner, team) == []


async def test_account_deletion_anonymises_an_acknowledgement(team):
    await change_alert(team.supervisor, await send_alert(team), "acknowledge")

    await team.supervisor.delete("/me")

    [alert] = await list_alerts(team.owner, team)
    assert (alert["state"], alert["ackBy"], alert["ackByName"]) == ("acknowledged", None, None)
