"""The `/ws` route."""

import re
from contextlib import suppress

import structlog
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.datastructures import Headers

from walkie import metrics
from walkie.context import AppContext
from walkie.database import UNAVAILABLE_ERRORS
from walkie.errors import DatabaseUnavailableError, DomainError, NotAMemberError
from walkie.realtime import handshake
from walkie.realtime.codec import build_text_frame
from walkie.realtime.connection import Connection
from walkie.realtime.dispatcher import Dispatcher
from walkie.realtime.errors import build_error_event
from walkie.realtime.events import BINARY_SUBPROTOCOL
from walkie.realtime.frame_writer import FrameWriter
from walkie.realtime.runtime import RealtimeRuntime
from walkie.realtime.service_events import ServiceQueue
from walkie.realtime.uvicorn_protocol import get_relay_protocol
from walkie.schemas.base import IDENTIFIER_PATTERN

logger = structlog.get_logger()
router = APIRouter()


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket) -> None:
    context: AppContext = websocket.app.state.context
    realtime: RealtimeRuntime = websocket.app.state.realtime
    protocol = get_relay_protocol(websocket.scope)
    await websocket.accept(handshake.select_subprotocol(websocket.scope["subprotocols"]))
    if protocol.transport.is_closing():
        return
    writer = FrameWriter(protocol.transport, is_closing=protocol.transport.is_closing)
    try:
        connection = await _authenticate_socket(websocket, writer, context=context, realtime=realtime)
        protocol.discard_handshake()
        async with realtime.hub.admit_connection(connection) as entry:
            services = ServiceQueue(connection, context=context, tasks=realtime.tasks)
            realtime.pending_events.queue_connection(connection)
            dispatcher = Dispatcher(connection, entry, on_service_event=services.queue_event)
            protocol.on_binary_message = dispatcher.handle_binary
            with metrics.OPEN_SOCKETS.track_inprogress():
                await _receive_messages(websocket, dispatcher)
    except DomainError as error:
        await _close_socket(websocket, writer, error)
    except UNAVAILABLE_ERRORS as error:
        logger.warning("socket closed because the database does not answer", error=repr(error))
        await _close_socket(websocket, writer, DatabaseUnavailableError("the database does not answer"))
    finally:
        protocol.on_binary_message = None


async def _authenticate_socket(
    websocket: WebSocket, writer: FrameWriter, *, context: AppContext, realtime: RealtimeRuntime
) -> Connection:
    subprotocols = websocket.scope["subprotocols"]
    token = handshake.get_token(Headers(scope=websocket.scope).get("authorization"), subprotocols)
    claims = await realtime.authenticator.authenticate_token(token, context.settings.session_secret)
    org_id = websocket.query_params.get("orgId", "")
    if not re.fullmatch(IDENTIFIER_PATTERN, org_id):
        raise NotAMemberError("query parameter orgId must be an organisation id")
    return Connection(
        org_id=org_id,
        user_id=claims.user_id,
        session_id=claims.session_id,
        is_binary=BINARY_SUBPROTOCOL in subprotocols,
        writer=writer,
        close_socket=lambda error: realtime.tasks.start_task(_close_socket(websocket, writer, error)),
    )


async def _receive_messages(websocket: WebSocket, dispatcher: Dispatcher) -> None:
    while (message := await websocket.receive())["type"] == "websocket.receive":
        if "text" in message:
            await dispatcher.handle_text(message["text"])
        else:
            dispatcher.handle_binary(message["bytes"])


async def _close_socket(websocket: WebSocket, writer: FrameWriter, error: DomainError) -> None:
    writer.write_control(build_text_frame(build_error_event(error)))
    with suppress(WebSocketDisconnect):
        await websocket.close(handshake.get_close_code(error), error.code)
