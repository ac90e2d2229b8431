import pytest

from tests.support.sos import change_alert, send_alert


@pytest.fixture(autouse=True)
async def alert(team):
    return await send_alert(team)


async def test_sos_audio_preempts_the_holder(team, speaker, listener):
    await speaker.request_floor(team.channel_id)

    grant = await listener.request_floor(team.channel_id, kind="sos")

    assert (grant["kind"], grant["isOwn"]) == ("sos", True)
    assert (await speaker.receive("floor.released"))["preemptedByKind"] == "sos"


async def test_preempted_holder_is_no_longer_heard(team, speaker, listener):
    await speaker.request_floor(team.channel_id)
    await listener.request_floor(team.channel_id, kind="sos")

    await speaker.send_audio(team.channel_id, b"opus")

    assert (await speaker.receive("error"))["code"] == "floor_not_held"
    assert await listener.drain("audio") == []


async def test_sos_audio_is_refused_on_a_channel_without_an_alert(team, listener):
    await listener.join(team.private_channel_id)

    assert (await listener.request_floor(team.private_channel_id, kind="sos"))["code"] == "sos_not_active"


async def test_closing_the_alert_ends_sos_audio(team, listener, alert):
    await listener.request_floor(team.channel_id, kind="sos")

    await change_alert(team.member, alert, "cancel")

    assert (await listener.receive("floor.released"))["reason"] == "revoked"
