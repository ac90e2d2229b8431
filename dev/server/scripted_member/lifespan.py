"""Runs the scripted member in each demo organisation for as long as the development server runs."""

import asyncio
import ssl
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
from sqlalchemy import select

from dev.server.demo_data import SCRIPTED_CHANNEL, SCRIPTED_MEMBER
from dev.server.scripted_member.member import run_scripted_member
from walkie.context import AppContext
from walkie.models import Channel, Membership, User
from walkie.services import sessions
from walkie.settings import Settings

CONNECT_RETRY_DELAY_S = 0.5
LOCAL_HOSTS = {"0.0.0.0": "127.0.0.1", "::": "[::1]", "::1": "[::1]"}

logger = structlog.get_logger()


@asynccontextmanager
async def run_scripted_members(context: AppContext) -> AsyncIterator[None]:
    async with context.database.begin() as session:
        rows = await session.execute(
            select(User.id, Channel)
            .join(Membership, Membership.user_id == User.id)
            .join(Channel, Channel.org_id == Membership.org_id)
            .where(User.email == SCRIPTED_MEMBER.email, Channel.name == SCRIPTED_CHANNEL.name)
        )
        assignments = []
        for user_id, channel in rows:
            issued = await sessions.create_session(
                session, user_id=user_id, secret=context.settings.session_secret, now=context.clock.get_time()
            )
            assignments.append((issued.token, channel))
    tasks = [asyncio.create_task(_run_member(context.settings, *assignment)) for assignment in assignments]
    try:
        yield
    finally:
        for task in tasks:
            task.cancel()


async def _run_member(settings: Settings, token: str, channel: Channel) -> None:
    ssl_context = _create_ssl_context(settings)
    host = LOCAL_HOSTS.get(settings.host, settings.host)
    url = f"{'wss' if ssl_context else 'ws'}://{host}:{settings.port}/ws?orgId={channel.org_id}"
    while True:
        # Uvicorn starts to listen only after the lifespan's start-up has finished.
        await asyncio.sleep(CONNECT_RETRY_DELAY_S)
        try:
            await run_scripted_member(url=url, token=token, channel_id=channel.id, ssl_context=ssl_context)
        except ConnectionRefusedError:
            continue
        except Exception:
            logger.exception("scripted member failed")
        return


def _create_ssl_context(settings: Settings) -> ssl.SSLContext | None:
    """Return a context that trusts the server's own certificate, whichever name it was issued to."""
    if settings.tls_cert_file is None:
        return None
    ssl_context = ssl.create_default_context(cafile=settings.tls_cert_file)
    ssl_context.check_hostname = False
    ssl_context.verify_flags |= ssl.VERIFY_X509_PARTIAL_CHAIN
    return ssl_context
