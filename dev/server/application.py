from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import replace

from fastapi import APIRouter, FastAPI

from dev.server import logins
from dev.server.demo_drivers import run_demo_drivers
from dev.server.pushes import FakePushSender
from dev.server.scripted_member.lifespan import run_scripted_members
from dev.server.seed import seed_demo_data
from dev.server.settings import DevSettings
from walkie.adapters import create_adapters
from walkie.adapters.clock import Clock
from walkie.application import create_app
from walkie.logging_config import configure_logging
from walkie.server import run_server
from walkie.startup import prepare_database


@asynccontextmanager
async def run_demo(app: FastAPI) -> AsyncIterator[None]:
    await seed_demo_data(app.state.context)
    async with run_demo_drivers(app.state.context), run_scripted_members(app.state.context):
        yield


def create_dev_app(settings: DevSettings, clock: Clock) -> FastAPI:
    """Return the real application with the stand-ins and, if `seed_demo_data` is set, the demo."""
    real_adapters = create_adapters(settings)
    fake_push_sender = FakePushSender()
    adapters = replace(
        real_adapters,
        push_sender=real_adapters.push_sender or fake_push_sender,
        clock=clock,
        sign_in_providers={logins.DEV_PROVIDER_ID: logins.DevSignInProvider()},
    )
    app = create_app(settings, adapters)
    app.include_router(logins.router)
    app.include_router(fake_push_sender.router)
    if settings.seed_demo_data:
        app.include_router(APIRouter(lifespan=run_demo))
    return app


def run_dev_server(app: FastAPI, settings: DevSettings) -> None:
    configure_logging(settings.log_level, is_json=False)
    prepare_database(settings)
    run_server(app, settings)
