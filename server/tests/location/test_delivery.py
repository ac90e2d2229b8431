import asyncio

from tests.location.support import build_fix, get_lat, get_marker, upload_fixes
from walkie.schemas.location import LocationUpload


async def test_socket_fix_reaches_the_organisation(team, sockets, clock):
    viewer = await sockets.connect(team.owner, team.org_id)
    sender = await sockets.connect(team.member, team.org_id)

    await sender.send("loc", **build_fix(clock, 200))

    [fix] = (await viewer.receive("loc"))["fixes"]
    assert (fix["userId"], fix["lat"]) == (team.member.id, get_lat(200))


async def test_socket_batch_is_acknowledged_once_stored(team, sockets, clock):
    sender = await sockets.connect(team.member, team.org_id)

    await sender.send("loc", requestId="loc-1", fixes=[build_fix(clock, 200)])

    assert (await sender.receive("loc.ack"))["requestId"] == "loc-1"
    assert (await get_marker(team))["lat"] == get_lat(200)


async def test_unusable_single_fix_gets_an_error(team, sockets, clock):
    sender = await sockets.connect(team.member, team.org_id)

    await sender.send("loc", **build_fix(clock, lat=91))

    assert "lat" in (await sender.receive("error"))["message"]


async def test_other_organisations_receive_nothing(team, free_team, sockets, clock):
    non_member = await sockets.connect(free_team.owner, free_team.org_id)

    await upload_fixes(team, build_fix(clock))

    assert await non_member.drain("loc") == []


async def test_app_connection_receives_fixes_only_while_it_watches(team, sockets, clock):
    viewer = await sockets.connect(team.owner, team.org_id, is_binary=True)
    await upload_fixes(team, build_fix(clock, 0, age_s=5))
    await viewer.send("watch", topics=["loc"])
    await viewer.synchronise()
    await upload_fixes(team, build_fix(clock, 50))

    assert [event["fixes"][0]["lat"] for event in await viewer.drain("loc")] == [get_lat(50)]


async def test_simultaneous_uploads_share_one_event_with_one_fix_per_member(server, team, sockets, clock):
    viewer = await sockets.connect(team.owner, team.org_id)
    uploads = [(team.member, 0, 5), (team.member, 50, 0), (team.supervisor, 90, 0)]

    await asyncio.gather(
        *(
            server.context.location_writer.record_upload(
                LocationUpload(fixes=[build_fix(clock, north_m, age_s=age_s)]),
                org_id=team.org_id,
                user_id=account.id,
            )
            for account, north_m, age_s in uploads
        )
    )

    [event] = await viewer.drain("loc")
    assert [fix["lat"] for fix in event["fixes"]] == [get_lat(50), get_lat(90)]
