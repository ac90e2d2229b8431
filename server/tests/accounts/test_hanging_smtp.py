"""The SMTP port accepts connections here, and never sends its greeting."""

import asyncio
import socket
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.factories import create_invite
from tests.support.server import get_error
from tests.support.stand_ins import run_mail_sink
from walkie.adapters import mail_sender
from walkie.jobs.delivery import retry_mail


@pytest.fixture
def listener():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setblocking(False)
        yield listener


@pytest.fixture
def smtp_port(listener):
    return listener.getsockname()[1]


async def test_sign_in_codes_are_checked_while_a_delivery_hangs(server, listener, email, monkeypatch):
    monkeypatch.setattr(mail_sender, "SMTP_TIMEOUT_S", None)
    loop = asyncio.get_running_loop()
    loop.set_default_executor(ThreadPoolExecutor(max_workers=1))
    await server.client.post("/auth/email/code", json={"email": email})
    connection, _ = await loop.sock_accept(listener)

    with connection:
        response = await server.client.post("/auth/email", json={"email": email, "code": "000000"})

    assert get_error(response) == (400, "sign_in_code_invalid")


async def test_hanging_delivery_is_retried(server, team, listener, smtp_port, email, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(mail_sender, "SMTP_TIMEOUT_S", 0.05)
        code = await create_invite(team.owner, team.org_id, email=email)
        await server.context.mailer.outbox.wait_until_idle()
    listener.close()

    with run_mail_sink(smtp_port) as sink:
        server.clock.advance(timedelta(seconds=5))
        await retry_mail(server.context)

        assert code in (await sink.wait_for_message(email))["text"]
