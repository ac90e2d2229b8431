import pytest

from walkie.realtime.events import CloseCode
from walkie.realtime.transmission_log import RETRY_DELAY_MS


@pytest.fixture
def settings(settings, database_proxy):
    return settings.model_copy(update={"database_url": database_proxy.url})


async def test_audio_continues_while_the_database_is_down(database_proxy, team, speaker, listener):
    await speaker.request_floor(team.channel_id)

    database_proxy.stop()
    await speaker.send_audio(team.channel_id, b"opus")

    assert (await listener.receive("audio"))["speakerId"] == team.member.id


async def test_floor_is_granted_while_the_database_is_down(database_proxy, team, speaker):
    database_proxy.stop()

    assert (await speaker.request_floor(team.channel_id))["type"] == "floor.granted"


async def test_transmission_is_logged_once_the_database_is_back(
    database_proxy, sockets, team, clock, speaker, listener
):
    await speaker.request_floor(team.channel_id)
    database_proxy.stop()
    clock.advance(700)
    await speaker.release_floor(team.channel_id)
    await sockets.wait_until_idle()

    await database_proxy.start()
    clock.advance(RETRY_DELAY_MS)

    transmission = (await listener.receive("transmission.logged"))["transmission"]
    assert transmission["durationMs"] == 700
    assert await team.owner.list_items(f"/channels/{team.channel_id}/transmissions") == [transmission]


async def test_shutdown_stores_an_entry_that_awaits_its_retry(server, database_proxy, sockets, team, speaker):
    await speaker.request_floor(team.channel_id)
    database_proxy.stop()
    await speaker.release_floor(team.channel_id)
    await sockets.wait_until_idle()
    await database_proxy.start()

    await server.restart()

    assert len(await team.owner.list_items(f"/channels/{team.channel_id}/transmissions")) == 1


async def test_new_socket_is_told_to_try_again_later(database_proxy, sockets, team):
    database_proxy.stop()

    client = await sockets.open(team.org_id, additional_headers=team.member.headers)

    assert await client.wait_for_close_code() == CloseCode.TRY_AGAIN_LATER
