"""Prometheus metrics. Labels hold no ids, and nothing is counted per audio frame."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from prometheus_client import Counter, Gauge, Histogram, start_http_server

LAG_PROBE_INTERVAL_S = 0.1
DURATION_BUCKETS_S = (0.005, 0.01, 0.02, 0.05, 0.1, 0.25, 1, 5)

HTTP_REQUEST_DURATION = Histogram(
    "walkie_http_request_duration_seconds",
    "Time to answer an HTTP request",
    ["operation", "status"],
    buckets=DURATION_BUCKETS_S,
)
OPEN_SOCKETS = Gauge("walkie_open_sockets", "Authenticated WebSocket connections")
TRANSMISSIONS = Counter("walkie_transmissions", "Finished transmissions", ["kind"])
FAILED_DELIVERIES = Counter("walkie_failed_deliveries", "Failed attempts to deliver mail or push", ["outbox"])
EVENT_LOOP_LAG = Histogram(
    "walkie_event_loop_lag_seconds",
    "Delay of a timer on the event loop that relays audio",
    buckets=DURATION_BUCKETS_S,
)


async def record_event_loop_lag() -> None:
    loop = asyncio.get_running_loop()
    while True:
        due_time_s = loop.time() + LAG_PROBE_INTERVAL_S
        await asyncio.sleep(LAG_PROBE_INTERVAL_S)
        EVENT_LOOP_LAG.observe(max(0, loop.time() - due_time_s))


@asynccontextmanager
async def serve_metrics(*, host: str, port: int) -> AsyncIterator[None]:
    """Serve the metrics from a thread, on a listener of their own that no public proxy points to."""
    server, _ = start_http_server(port, host)
    lag_task = asyncio.create_task(record_event_loop_lag())
    try:
        yield
    finally:
        lag_task.cancel()
        await asyncio.to_thread(server.shutdown)
        server.server_close()
