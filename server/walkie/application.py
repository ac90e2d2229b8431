from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel

from walkie.adapters import Adapters
from walkie.cluster import create_backends
from walkie.context import AppContext
from walkie.database import Database
from walkie.jobs import create_scheduler
from walkie.metrics import serve_metrics
from walkie.realtime import endpoint
from walkie.realtime.events import build_event_schemas
from walkie.realtime.runtime import RealtimeRuntime
from walkie.routes import ROUTERS
from walkie.routes.error_handlers import add_error_handlers
from walkie.routes.middleware import BodyLimitMiddleware, DefaultHeadersMiddleware, MetricsMiddleware
from walkie.schemas.base import ErrorResponse
from walkie.services.location_writer import LocationWriter
from walkie.services.mail import Mailer
from walkie.services.push_delivery import PushDelivery
from walkie.services.rate_limits import RateLimiter
from walkie.settings import Settings


class Application(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Add the socket's events, which no route mentions, so that the app's types include them."""
        document = super().openapi()
        document["components"]["schemas"] = build_event_schemas() | document["components"]["schemas"]
        return document


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    """Build the application. Nothing connects or starts until its lifespan begins."""
    database = Database(settings.database_url)
    store, broker = create_backends(settings)
    realtime = RealtimeRuntime(database=database, clock=adapters.clock, store=store, broker=broker)
    mailer = Mailer(settings=settings, database=database, clock=adapters.clock, sender=adapters.mail_sender)
    context = AppContext(
        settings=settings,
        adapters=adapters,
        database=database,
        presence=realtime.hub,
        mailer=mailer,
        push_delivery=PushDelivery(database=database, clock=adapters.clock, sender=adapters.push_sender),
        rate_limiter=RateLimiter(store, adapters.clock),
        location_writer=LocationWriter(database, adapters.clock),
    )

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            if settings.metrics_port:
                await stack.enter_async_context(
                    serve_metrics(host=settings.metrics_host, port=settings.metrics_port)
                )
            stack.push_async_callback(database.close)
            stack.push_async_callback(store.close)
            stack.push_async_callback(context.location_writer.close)
            stack.push_async_callback(context.push_delivery.close)
            await realtime.start()
            stack.push_async_callback(realtime.stop)
            stack.push_async_callback(mailer.outbox.close)
            scheduler = create_scheduler(context, store)
            scheduler.start()
            stack.callback(scheduler.shutdown)
            yield

    app = Application(
        title="Push Talk Walkie",
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        # The documentation pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    app.state.context = context
    app.state.realtime = realtime
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(DefaultHeadersMiddleware)
    app.add_middleware(MetricsMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.web_origins,
        allow_methods=["*"],
        allow_headers=["Authorization", "Content-Type"],
        expose_headers=["Retry-After"],
        max_age=7200,
    )
    for router in ROUTERS:
        app.include_router(router)
    app.include_router(endpoint.router)
    return app
