"""Runs the development SMTP server and identity provider on free loopback ports."""

import asyncio
import os
import re
import subprocess
import threading
from contextlib import contextmanager
from dataclasses import dataclass

from tests.support.server import create_http_client
from walkie.settings import SERVER_DIRECTORY

DEV_DIRECTORY = SERVER_DIRECTORY.parent / "dev"
MAIL_TIMEOUT_S = 60
POLL_INTERVAL_S = 0.05


@contextmanager
def run_node_script(path, **environment):
    """Yield the loopback ports in the script's first line of output, which it prints once it listens."""
    with subprocess.Popen(
        ["node", DEV_DIRECTORY / path], env=os.environ | environment, stdout=subprocess.PIPE, text=True
    ) as process:
        try:
            ready_line = process.stdout.readline()
            # Later output would fill the pipe and block the script.
            threading.Thread(target=process.stdout.read, daemon=True).start()
            yield [int(port) for port in re.findall(r"127\.0\.0\.1:(\d+)", ready_line)]
        finally:
            process.kill()


@dataclass
class MailSink:
    smtp_port: int
    page_port: int

    async def list_messages(self, recipient):
        """Return the messages to `recipient`, newest first."""
        async with create_http_client() as client:
            response = await client.get(
                f"http://127.0.0.1:{self.page_port}/messages", params={"to": recipient}
            )
        return response.json()["items"]

    async def wait_for_message(self, recipient):
        async with asyncio.timeout(MAIL_TIMEOUT_S):
            # The sink is another process, so there is no event to wait for.
            while not (messages := await self.list_messages(recipient)):  # noqa: ASYNC110
                await asyncio.sleep(POLL_INTERVAL_S)
        return messages[0]


@contextmanager
def run_mail_sink(smtp_port=0):
    with run_node_script("mail-sink/main.mjs", SMTP_PORT=str(smtp_port), MAIL_PAGE_PORT="0") as ports:
        yield MailSink(*ports)


@contextmanager
def run_identity_provider():
    with run_node_script("identity-provider/main.mjs", IDENTITY_PROVIDER_PORT="0") as (port,):
        yield f"http://127.0.0.1:{port}"
