import base64

import pytest
from sqlalchemy import select

from tests.support.factories import create_invite
from tests.support.images import upload_photo
from tests.support.server import get_error
from walkie.jobs.maintenance import finish_failed_deletions
from walkie.models import Base, User
from walkie.services import transmissions
from walkie.services.account_export import OWNER_COLUMNS


async def dump_database(server):
    async with server.context.database.begin() as session:
        return str([(await session.execute(select(table))).all() for table in Base.metadata.sorted_tables])


def list_uploads(server):
    return list(server.settings.upload_directory.rglob("*.jpg"))


@pytest.fixture
async def user(server, team):
    """The supervisor, with a photo, an invite, a channel, a transmission and mail of their own."""
    account = team.supervisor
    await upload_photo(account)
    await create_invite(account, team.org_id)
    await create_invite(team.owner, team.org_id, email=account.email)
    await account.post(f"/orgs/{team.org_id}/channels", json={"name": "Own"})
    await account.put(f"/channels/{team.private_channel_id}/members/{account.id}")
    await server.client.post("/auth/email/code", json={"email": account.email})
    async with server.context.database.begin() as session:
        await transmissions.record_transmission(
            session,
            org_id=team.org_id,
            channel_id=team.channel_id,
            speaker_id=account.id,
            started_at=server.clock.get_time(),
            duration_ms=1500,
        )
    return account


def test_every_table_that_refers_to_a_user_is_exported():
    referring_tables = {
        table.name
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname in ("users.id", "memberships.user_id")
    }

    assert referring_tables == {column.table.name for column in OWNER_COLUMNS}


async def test_export_holds_the_profile_photo_and_records(user):
    export = (await user.get("/me/export")).json()

    assert export["user"]["email"] == user.email
    assert base64.b64decode(export["photoJpegBase64"]) == (await user.get(export["user"]["photoUrl"])).content
    assert [row["name"] for row in export["records"]["channels"]] == ["Own"]
    assert [row["durationMs"] for row in export["records"]["transmissions"]] == [1500]


async def test_export_holds_no_other_user_and_no_invite_code(team, user):
    codes = [invite["code"] for invite in await user.list_items(f"/orgs/{team.org_id}/invites")]

    export = (await user.get("/me/export")).text

    assert [text for text in (team.owner.id, team.member.id, *codes) if text in export] == []


async def test_deletion_leaves_no_trace_in_any_table_or_file(server, user):
    assert (await user.delete("/me")).status_code == 204

    dump = await dump_database(server)
    assert [text for text in (user.id, user.email, "Sue Supervisor") if text in dump] == []
    assert list_uploads(server) == []


async def test_deletion_anonymises_transmissions(team, user):
    await user.delete("/me")

    [transmission] = await team.owner.list_items(f"/channels/{team.channel_id}/transmissions")
    assert (transmission["speakerId"], transmission["durationMs"]) == (None, 1500)


async def test_deletion_signs_out_every_device(server, user):
    other_device = await server.sign_in(user.email)

    await user.delete("/me")

    assert get_error(await other_device.get("/me")) == (401, "session_invalid")


async def test_owner_must_transfer_ownership_before_deletion(team):
    assert get_error(await team.owner.delete("/me")) == (409, "ownership_transfer_required")

    await team.owner.post(f"/orgs/{team.org_id}/transfer", json={"userId": team.member.id})

    assert (await team.owner.delete("/me")).status_code == 204


async def test_sweep_deletes_a_file_that_deletion_could_not(server, user, monkeypatch):
    async def fail_deletion(key):
        raise PermissionError(key)

    with monkeypatch.context() as patch:
        patch.setattr(server.adapters.file_storage, "delete_file", fail_deletion)
        assert (await user.delete("/me")).status_code == 204
    assert user.email not in await dump_database(server)
    assert len(list_uploads(server)) == 1

    await finish_failed_deletions(server.context)

    assert list_uploads(server) == []
    assert user.id not in [row.id for row in await server.list_rows(User)]
