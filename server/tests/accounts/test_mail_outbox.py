"""Mail is queued here while nothing listens on the SMTP port."""

import socket
from datetime import timedelta

import pytest

from tests.support.factories import create_invite
from tests.support.stand_ins import run_mail_sink
from walkie.adapters.mail_sender import MailRejectedError
from walkie.jobs.delivery import retry_mail
from walkie.models import OutgoingMail


@pytest.fixture
def smtp_port():
    # A bound socket that does not listen refuses connections and reserves the port for the sink.
    with socket.socket() as reservation:
        reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]


@pytest.fixture
async def invite_code(server, team, email):
    code = await create_invite(team.owner, team.org_id, email=email)
    await server.context.mailer.outbox.wait_until_idle()
    return code


async def retry_after(server, duration):
    server.clock.advance(duration)
    await retry_mail(server.context)
    await server.context.mailer.outbox.wait_until_idle()


async def test_mail_is_sent_once_when_smtp_returns(server, smtp_port, email, invite_code):
    with run_mail_sink(smtp_port) as sink:
        await retry_after(server, timedelta(seconds=5))
        await retry_after(server, timedelta(minutes=5))

        [message] = await sink.list_messages(email)
    assert invite_code in message["text"]


async def test_scheduler_sends_queued_mail_after_a_restart(server, clock, smtp_port, email, invite_code):
    await server.restart()

    with run_mail_sink(smtp_port) as sink:
        clock.advance(timedelta(seconds=5))

        assert invite_code in (await sink.wait_for_message(email))["text"]


async def test_retry_delay_grows_to_one_minute(server, clock, invite_code):
    delays_s = []
    for _ in range(5):
        [mail] = await server.list_rows(OutgoingMail)
        delay = mail.next_attempt_at - clock.get_time()
        delays_s.append(delay.total_seconds())
        await retry_after(server, delay)

    assert delays_s == [5, 15, 30, 60, 60]


async def test_queued_mail_is_encrypted(server, invite_code):
    [mail] = await server.list_rows(OutgoingMail)

    assert invite_code.encode() not in mail.encrypted_message


async def test_mail_with_an_expired_code_is_dropped(server, smtp_port, email):
    await server.client.post("/auth/email/code", json={"email": email})
    await server.context.mailer.outbox.wait_until_idle()

    with run_mail_sink(smtp_port) as sink:
        await retry_after(server, timedelta(minutes=10))

        assert await sink.list_messages(email) == []
    assert await server.list_rows(OutgoingMail) == []


async def test_permanently_rejected_mail_is_not_retried(server, invite_code, monkeypatch):
    async def reject_mail(message):
        raise MailRejectedError("SMTP server refused the recipient with [550]")

    monkeypatch.setattr(server.adapters.mail_sender, "send_mail", reject_mail)

    await retry_after(server, timedelta(seconds=5))

    assert await server.list_rows(OutgoingMail) == []
