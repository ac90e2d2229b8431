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
