import secrets

import pytest

from tests.support.sos import send_alert


async def register_token(account, token):
    return await account.post("/devices", json={"token": token, "platform": "android"})


@pytest.fixture
def list_addressed_devices(team, deliver_pushes):
    async def list_devices():
        await send_alert(team)
        [payload] = await deliver_pushes()
        return [(device["userId"], device["token"]) for device in payload["devices"]]

    return list_devices


async def test_sign_out_ends_pushes_to_that_device_only(server, team, list_addressed_devices):
    await register_token(team.owner, "phone")
    await register_token(await server.sign_in(team.owner.email), "tablet")

    await team.owner.post("/auth/sign-out")

    assert await list_addressed_devices() == [(team.owner.id, "tablet")]


async def test_token_moves_to_the_user_who_registers_it(team, list_addressed_devices):
    await register_token(team.owner, "shared")

    await register_token(team.supervisor, "shared")

    assert await list_addressed_devices() == [(team.supervisor.id, "shared")]


async def test_new_token_replaces_the_sessions_earlier_one(team, list_addressed_devices):
    longest_token = secrets.token_hex(2048)
    await register_token(team.owner, "old")

    await register_token(team.owner, longest_token)

    assert await list_addressed_devices() == [(team.owner.id, longest_token)]


@pytest.mark.parametrize("token", ["", "a\x00b", "a" * 4097], ids=["empty", "nul", "long"])
async def test_unusable_token_is_refused(team, token):
    assert (await register_token(team.owner, token)).status_code == 422


async def test_export_omits_the_token(team):
    await register_token(team.owner, "private-token")

    response = await team.owner.get("/me/export")

    assert [row["platform"] for row in response.json()["records"]["devices"]] == ["android"]
    assert "private-token" not in response.text
