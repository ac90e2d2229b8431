"""A client that never reads, with and without TLS."""

import socket

import pytest

from tests.support.certificate import write_certificate
from tests.support.sockets import build_binary_audio
from walkie.realtime.events import BINARY_SUBPROTOCOL
from walkie.realtime.frame_writer import MAX_BUFFERED_CONTROL_BYTES
from walkie.services.events import ClientEvent, queue_event


@pytest.fixture(params=["tcp", "tls"])
def settings(request, settings, tmp_path):
    if request.param == "tcp":
        return settings
    certificate_path, key_path = write_certificate(tmp_path)
    return settings.model_copy(update={"tls_cert_file": certificate_path, "tls_key_file": key_path})


@pytest.fixture
async def stalled_listener(server, sockets, team):
    """The supervisor's socket, joined to the public channel."""
    tcp_socket = socket.socket()
    tcp_socket.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, 4096)
    tcp_socket.connect(("127.0.0.1", server.port))
    client = await sockets.open(
        team.org_id,
        sock=tcp_socket,
        additional_headers=team.supervisor.headers,
        subprotocols=[BINARY_SUBPROTOCOL],
    )
    await client.join(team.channel_id)
    if server.ssl_context:
        # A paused TLS transport would otherwise read on until it has buffered 256 KiB.
        client.websocket.transport.set_read_buffer_limits(high=1)
    client.websocket.transport.pause_reading()
    return client


async def send_backlog(server, team, byte_count):
    event = ClientEvent({"type": "padding", "text": "x" * 10_000}, team.org_id, (team.supervisor.id,))
    async with server.context.database.begin() as session:
        for _ in range(byte_count // 10_000):
            queue_event(session, event)


async def test_stalled_listener_loses_only_its_own_audio(sockets, team, stalled_listener):
    message_count = 1200
    speaker = await sockets.connect(team.member, team.org_id, team.channel_id, is_binary=True)
    listener = await sockets.connect(team.owner, team.org_id, team.channel_id, is_binary=True)
    grant = await speaker.request_floor(team.channel_id)

    for seq in range(message_count):
        message = build_binary_audio(grant["streamId"], seq, bytes(200))
        await speaker.websocket.send(message)
        assert (await listener.receive("binary"))["data"] == message
    await speaker.release_floor(team.channel_id)

    stalled_listener.websocket.transport.resume_reading()
    await stalled_listener.receive("floor.released")
    assert len(await stalled_listener.drain("binary")) < message_count / 10


async def test_backlog_of_control_events_disconnects_the_listener(server, team, stalled_listener, listener):
    await send_backlog(server, team, 2 * MAX_BUFFERED_CONTROL_BYTES)

    presence = await listener.receive("presence")
    assert (presence["userId"], presence["isOnline"]) == (team.supervisor.id, False)


async def test_missed_ping_disconnects_a_listener_with_unsent_data(server, team, stalled_listener, listener):
    await send_backlog(server, team, MAX_BUFFERED_CONTROL_BYTES // 2)

    server.find_protocol(stalled_listener).keepalive_timeout()

    presence = await listener.receive("presence")
    assert (presence["userId"], presence["isOnline"]) == (team.supervisor.id, False)
