"""A broker on Redis pub/sub: one channel for all nodes, and one for each node.

Every message starts with its sender's id and gap count. The count grows whenever the sender may have lost
messages in either direction, which tells its peers to resynchronise, as does a sender that they do not know.
An empty body is a heartbeat.
"""

import asyncio
import secrets
import struct
from contextlib import suppress

import structlog

from walkie.cluster.interfaces import BrokerListener
from walkie.cluster.redis_client import REDIS_ERRORS, create_redis_client

HEARTBEAT_INTERVAL_S = 0.5
# Counted in this node's own heartbeats, so that a stall here does not make its peers look dead.
MAX_MISSED_HEARTBEATS = 7
START_TIMEOUT_S = 12
FLUSH_TIMEOUT_S = 0.1
SUBSCRIPTION_TIMEOUT_S = 4
RECONNECT_DELAY_S = 0.25
OUTAGE_GAP_INTERVAL_S = 5
MAX_QUEUED_MESSAGES = 20_000
NODE_ID_LENGTH = 16

_HEADER = struct.Struct(f">{NODE_ID_LENGTH}sQ")

logger = structlog.get_logger()


class RedisBroker:
    def __init__(self, redis_url: str, prefix: str) -> None:
        self._redis = create_redis_client(redis_url)
        self._prefix = prefix
        self._node_id = secrets.token_hex(NODE_ID_LENGTH // 2)
        self._gap_count = 0
        self._last_error_type: str | None = None
        self._peer_gap_counts: dict[str, int] = {}
        self._missed_heartbeat_counts: dict[str, int] = {}
        self._queue: list[tuple[str, bytes]] = []
        self._queue_filled = asyncio.Event()
        self._queue_sent = asyncio.Event()
        self._subscribed = asyncio.Event()
        self._tasks: list[asyncio.Task[None]] = []

    async def start(self, listener: BrokerListener) -> None:
        """Return once subscribed, so that a node serves nobody before it can hear the others."""
        self._listener = listener
        loops = (self._receive_messages, self._publish_messages, self._send_heartbeats, self._report_outages)
        self._tasks = [asyncio.create_task(run_loop()) for run_loop in loops]
        await asyncio.wait_for(self._subscribed.wait(), START_TIMEOUT_S)

    def send_message(self, message: bytes, node_id: str | None = None) -> None:
        if len(self._queue) >= MAX_QUEUED_MESSAGES:
            self._gap_count += 1
            return
        header = _HEADER.pack(self._node_id.encode(), self._gap_count)
        self._queue.append((self._get_channel(node_id), header + message))
        self._queue_filled.set()

    async def flush(self) -> None:
        self._queue_filled.set()
        with suppress(TimeoutError):
            await asyncio.wait_for(self._queue_sent.wait(), FLUSH_TIMEOUT_S)

    async def close(self) -> None:
        await self.flush()
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)
        await self._redis.aclose()

    def _get_channel(self, node_id: str | None) -> str:
        return f"{self._prefix}nodes:{node_id or 'all'}"

    async def _publish_messages(self) -> None:
        has_dropped_messages = False
        while await self._queue_filled.wait():
            self._queue_filled.clear()
            batch, batch_sent = self._queue, self._queue_sent
            self._queue, self._queue_sent = [], asyncio.Event()
            pipeline = self._redis.pipeline(transaction=False)
            for channel, message in batch:
                pipeline.publish(channel, message)
            try:
                await pipeline.execute()
            except REDIS_ERRORS:
                has_dropped_messages = True
            else:
                if batch and has_dropped_messages:
                    has_dropped_messages = False
                    self._report_own_gap()
            batch_sent.set()

    async def _receive_messages(self) -> None:
        while True:
            try:
                await self._read_subscription()
            except REDIS_ERRORS as error:
                self._last_error_type = type(error).__name__
            if self._subscribed.is_set():
                logger.error("Redis connection lost", error_type=self._last_error_type)
            self._subscribed.clear()
            await asyncio.sleep(RECONNECT_DELAY_S)

    async def _read_subscription(self) -> None:
        """Return if even this node's own heartbeats stop arriving, as on a half-open connection."""
        own_channel = self._get_channel(self._node_id)
        async with self._redis.pubsub() as subscription:
            await subscription.subscribe(self._get_channel(None), own_channel)
            while item := await subscription.get_message(timeout=SUBSCRIPTION_TIMEOUT_S):
                if item["type"] == "message":
                    self._deliver_message(item["data"])
                elif item["channel"] == own_channel.encode():
                    logger.info("Redis connected", node_id=self._node_id)
                    self._subscribed.set()
                    self._report_own_gap()

    def _report_own_gap(self) -> None:
        self._gap_count += 1
        self._listener.handle_gap()

    def _deliver_message(self, data: bytes) -> None:
        try:
            encoded_node_id, gap_count = _HEADER.unpack_from(data)
            node_id = encoded_node_id.decode()
            if node_id == self._node_id:
                return
            self._missed_heartbeat_counts[node_id] = 0
            if gap_count != self._peer_gap_counts.get(node_id):
                self._peer_gap_counts[node_id] = gap_count
                self._listener.handle_gap()
            if message := data[_HEADER.size :]:
                self._listener.handle_message(node_id, message)
        except Exception:
            logger.exception("message from another node failed")

    async def _send_heartbeats(self) -> None:
        while True:
            self.send_message(b"")
            await asyncio.sleep(HEARTBEAT_INTERVAL_S)
            for node_id in list(self._missed_heartbeat_counts):
                self._missed_heartbeat_counts[node_id] += 1
                if self._missed_heartbeat_counts[node_id] >= MAX_MISSED_HEARTBEATS:
                    self._forget_node(node_id)

    def _forget_node(self, node_id: str) -> None:
        logger.warning("node stopped answering", node_id=node_id)
        del self._missed_heartbeat_counts[node_id]
        del self._peer_gap_counts[node_id]
        self._listener.handle_node_loss(node_id)
        # It may have died between a commit and the events of that commit.
        self._listener.handle_gap()

    async def _report_outages(self) -> None:
        """Report gaps during an outage too, so that revocations and alerts still arrive by PostgreSQL."""
        while True:
            await asyncio.sleep(OUTAGE_GAP_INTERVAL_S)
            if not self._subscribed.is_set():
                logger.error(
                    "the server that REDIS_URL names does not answer", error_type=self._last_error_type
                )
                self._listener.handle_gap()
