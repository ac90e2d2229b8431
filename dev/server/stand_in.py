"""A realtime server on the `websockets` library, with in-memory channels and no database or HTTP API.

    PYTHONPATH=server server/.venv/bin/python -m dev.server.stand_in --users ann bob --channels yard

A user's token is their id, and any `orgId` is accepted. Every user is a supervisor on the premium plan, and
every channel is a public dispatch channel. The first line of output is the socket's URL.
"""

import argparse
import asyncio
from collections.abc import Sequence
from contextlib import suppress

from websockets.asyncio.server import Server, ServerConnection, serve
from websockets.exceptions import ConnectionClosed
from websockets.protocol import State
from websockets.typing import Subprotocol

from walkie import limits
from walkie.adapters.clock import Clock, SystemClock
from walkie.cluster.memory import MemoryBroker, MemoryStore
from walkie.errors import DomainError, InvalidSessionError
from walkie.models import Channel, Membership, Organisation, Plan, Role
from walkie.realtime import handshake
from walkie.realtime.access import OrganisationAccess
from walkie.realtime.connection import Connection
from walkie.realtime.dispatcher import Dispatcher
from walkie.realtime.errors import InvalidEventError, build_error_event
from walkie.realtime.events import BINARY_SUBPROTOCOL
from walkie.realtime.frame_writer import FrameWriter
from walkie.realtime.hub import Hub
from walkie.realtime.node import Node
from walkie.realtime.peers import Peers
from walkie.realtime.stream import Stream
from walkie.realtime.tasks import BackgroundTasks
from walkie.schemas.base import Schema

ORG_ID = "org_stand_in"


class StandInServer:
    def __init__(self, *, user_ids: Sequence[str], channel_ids: Sequence[str], clock: Clock) -> None:
        organisation = Organisation(id=ORG_ID, plan=Plan.PREMIUM)
        self._access = OrganisationAccess(
            active_memberships=[
                Membership(organisation=organisation, user_id=user_id, role=Role.SUPERVISOR)
                for user_id in user_ids
            ],
            channels=[
                Channel(id=channel_id, is_private=False, is_dispatch=True) for channel_id in channel_ids
            ],
        )
        self._tasks = BackgroundTasks()
        node = Node(
            clock=clock, tasks=self._tasks, store=MemoryStore(), peers=Peers(MemoryBroker()), observer=self
        )
        self._hub = Hub(node, load_access=self._get_access)

    async def start(self, port: int) -> Server:
        return await serve(
            self._serve_socket,
            "127.0.0.1",
            port,
            select_subprotocol=_select_subprotocol,
            compression=None,
            max_size=limits.WEBSOCKET_MESSAGE_MAX_BYTES,
        )

    def handle_stream_start(self, stream: Stream) -> None:
        """The stand-in has no direct sessions to keep alive."""

    def handle_stream_end(self, stream: Stream) -> None:
        """The stand-in keeps no transmission log."""

    async def _get_access(self, org_id: str) -> OrganisationAccess:
        return self._access

    async def _serve_socket(self, websocket: ServerConnection) -> None:
        with suppress(ConnectionClosed):
            try:
                connection = self._authenticate_socket(websocket)
                async with self._hub.admit_connection(connection) as entry:
                    dispatcher = Dispatcher(connection, entry, on_service_event=_refuse_event)
                    async for message in websocket:
                        if isinstance(message, str):
                            await dispatcher.handle_text(message)
                        else:
                            dispatcher.handle_binary(message)
            except DomainError as error:
                await _close_socket(websocket, error)

    def _authenticate_socket(self, websocket: ServerConnection) -> Connection:
        assert websocket.request is not None
        headers = websocket.request.headers
        subprotocols = [name.strip() for name in headers.get("Sec-WebSocket-Protocol", "").split(",")]
        user_id = handshake.get_token(headers.get("Authorization"), subprotocols)
        if not self._access.is_member(user_id):
            raise InvalidSessionError("token must be the id of a configured user")
        return Connection(
            org_id=ORG_ID,
            user_id=user_id,
            session_id=user_id,
            is_binary=websocket.subprotocol == BINARY_SUBPROTOCOL,
            writer=FrameWriter(websocket.transport, is_closing=lambda: websocket.state is not State.OPEN),
            close_socket=lambda error: self._tasks.start_task(_close_socket(websocket, error)),
        )


def _select_subprotocol(websocket: ServerConnection, offered: Sequence[Subprotocol]) -> Subprotocol | None:
    selected = handshake.select_subprotocol(offered)
    return Subprotocol(selected) if selected else None


def _refuse_event(event: Schema) -> None:
    raise InvalidEventError(f"the stand-in has no database for {type(event).__name__}")


async def _close_socket(websocket: ServerConnection, error: DomainError) -> None:
    await websocket.send(build_error_event(error).model_dump_json())
    await websocket.close(handshake.get_close_code(error), error.code)


async def main() -> None:
    parser = argparse.ArgumentParser(
        description=__doc__, formatter_class=argparse.RawDescriptionHelpFormatter
    )
    parser.add_argument("--port", type=int, default=0, help="default: a free port")
    parser.add_argument("--users", nargs="+", required=True, metavar="USER_ID")
    parser.add_argument("--channels", nargs="+", required=True, metavar="CHANNEL_ID")
    arguments = parser.parse_args()
    stand_in = StandInServer(user_ids=arguments.users, channel_ids=arguments.channels, clock=SystemClock())
    server = await stand_in.start(arguments.port)
    _, port = next(iter(server.sockets)).getsockname()
    print(f"ws://127.0.0.1:{port}/ws", flush=True)
    await server.serve_forever()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(main())
