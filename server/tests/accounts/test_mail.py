import pytest

from tests.support.factories import create_invite
from tests.support.server import get_error
from walkie import limits
from walkie.models import Invite


async def test_invite_mail_holds_the_sender_link_and_code(team, email, mail_sink):
    code = await create_invite(team.owner, team.org_id, email=email)

    message = await mail_sink.wait_for_message(email)

    assert message["subject"] == "Join Test Couriers on Push Talk Walkie"
    assert "Olive Owner has invited you" in message["text"]
    assert f"https://app.example.com/invite/{code}" in message["text"]
    assert f'href="https://app.example.com/invite/{code}"' in message["html"]


async def test_names_are_escaped_in_html_and_kept_in_text(team, email, mail_sink):
    name = "<i>Müller</i> & {code} 配送"
    await team.owner.patch(f"/orgs/{team.org_id}", json={"name": name})
    await create_invite(team.owner, team.org_id, email=email)

    message = await mail_sink.wait_for_message(email)

    assert name in message["subject"]
    assert name in message["text"]
    assert "<i>" not in message["html"]


@pytest.mark.parametrize("name", ["Team\r\nX-Added: yes", "=?utf-8?q?a=0D=0AX-Added:_yes?="])
async def test_name_cannot_add_a_mail_header(team, email, mail_sink, name):
    await team.owner.patch(f"/orgs/{team.org_id}", json={"name": name})
    await create_invite(team.owner, team.org_id, email=email)

    message = await mail_sink.wait_for_message(email)

    assert [header for header in message["headers"] if header.startswith("X-Added")] == []


async def test_unsupported_language_gets_english(server, email, mail_sink):
    await server.client.post("/auth/email/code", json={"email": email, "language": "tlh"})

    assert "sign-in code" in (await mail_sink.wait_for_message(email))["subject"]


async def test_rate_limited_invite_mail_creates_no_invite(server, team, email):
    allowed_count = limits.INVITE_MAILS_PER_RECIPIENT.request_count
    for _ in range(allowed_count):
        await create_invite(team.owner, team.org_id, email=email)

    response = await team.owner.post("/invites", json={"orgId": team.org_id, "email": email})

    assert get_error(response) == (429, "rate_limited")
    assert len(await server.list_rows(Invite)) == allowed_count
