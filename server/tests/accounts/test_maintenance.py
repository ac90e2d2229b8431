from datetime import timedelta

from tests.support.factories import create_invite
from walkie.jobs.maintenance import delete_expired_rows
from walkie.models import Invite, SignInCode, UserSession
from walkie.realtime.events import CloseCode


async def count_rows_after(server, duration):
    server.clock.advance(duration)
    await delete_expired_rows(server.context)
    return [len(await server.list_rows(model)) for model in (SignInCode, Invite, UserSession)]


async def test_codes_invites_and_sessions_are_deleted_as_each_expires(server, team, email):
    await server.client.post("/auth/email/code", json={"email": email})
    await create_invite(team.owner, team.org_id)

    assert await count_rows_after(server, timedelta(minutes=9)) == [1, 1, 3]
    assert await count_rows_after(server, timedelta(minutes=1)) == [0, 1, 3]
    assert await count_rows_after(server, timedelta(days=7)) == [0, 0, 3]
    assert await count_rows_after(server, timedelta(days=23)) == [0, 0, 0]


async def test_socket_of_an_expired_session_is_closed(server, clock, team, sockets):
    clock.advance(timedelta(days=30, seconds=-1))
    client = await sockets.connect(team.member, team.org_id)

    await count_rows_after(server, timedelta(seconds=1))

    assert await client.wait_for_close_code() == CloseCode.INVALID_SESSION
