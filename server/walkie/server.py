import asyncio
import gc
import signal
import sys
from types import FrameType

import uvicorn
from fastapi import FastAPI

from walkie import limits
from walkie.cluster.process_lock import DatabaseInUseError, ProcessLock
from walkie.realtime.uvicorn_protocol import RelayProtocol
from walkie.settings import Settings

SHUTDOWN_TIMEOUT_S = 5
# Below the 60 s idle timeout of common proxies, and rare enough for a phone's data budget.
WEBSOCKET_PING_INTERVAL_S = 50


def create_server_config(app: FastAPI, settings: Settings) -> uvicorn.Config:
    """Return the Uvicorn configuration that production, development and tests share."""
    return uvicorn.Config(
        app,
        host=settings.host,
        port=settings.port,
        ssl_certfile=settings.tls_cert_file,
        ssl_keyfile=settings.tls_key_file,
        forwarded_allow_ips=settings.trusted_proxies,
        lifespan="on",
        ws=RelayProtocol,
        ws_ping_interval=WEBSOCKET_PING_INTERVAL_S,
        ws_max_size=limits.WEBSOCKET_MESSAGE_MAX_BYTES,
        # Opus does not compress, and deflate doubles the memory of a connection.
        ws_per_message_deflate=False,
        log_config=None,
        # Request URLs hold invite and authorization codes.
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
    )


class GracefulServer(uvicorn.Server):
    """Treats SIGINT as SIGTERM.

    npm forwards Ctrl+C to a process that the terminal has signalled too, and Uvicorn skips the
    application's shutdown on a second SIGINT.
    """

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        super().handle_exit(signal.SIGTERM if sig == signal.SIGINT else sig, frame)


def run_server(app: FastAPI, settings: Settings) -> None:
    config = create_server_config(app, settings)
    lock = ProcessLock(settings.database_url, is_shared=settings.redis_url is not None)
    # A full garbage collection would otherwise traverse every module, and stop audio for 100 ms.
    gc.freeze()
    try:
        with asyncio.Runner(loop_factory=config.get_loop_factory()) as runner:
            runner.run(_serve_with_lock(GracefulServer(config), lock))
    except DatabaseInUseError as error:
        sys.exit(str(error))


async def _serve_with_lock(server: GracefulServer, lock: ProcessLock) -> None:
    async with lock.hold(on_loss=lambda: server.handle_exit(signal.SIGTERM, None)):
        await server.serve()
