from tests.support.server_process import ServerProcess
from tests.support.sockets import SocketFactory


async def test_killed_server_starts_again_with_no_stuck_floor_or_presence(settings, team):
    async with ServerProcess(settings) as process:
        sockets = SocketFactory(process)
        speaker = await sockets.connect(team.member, team.org_id, team.channel_id)
        await speaker.request_floor(team.channel_id)

        await process.kill()
        await process.start()

        client = await sockets.connect(team.owner, team.org_id)
        assert (await client.join(team.channel_id))["onlineUserIds"] == [team.owner.id]
        assert (await client.request_floor(team.channel_id))["type"] == "floor.granted"
        sockets.close()


async def test_sigterm_logs_the_transmission_in_progress(settings, team):
    async with ServerProcess(settings) as process:
        speaker = await SocketFactory(process).connect(team.member, team.org_id, team.channel_id)
        await speaker.request_floor(team.channel_id)

        process.process.terminate()
        await process.process.wait()

    assert await speaker.wait_for_close_code() == 1012
    assert len(await team.owner.list_items(f"/channels/{team.channel_id}/transmissions")) == 1
