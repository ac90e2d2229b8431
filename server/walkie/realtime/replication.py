"""Keeps this node's view of the other nodes' connections and streams, and exchanges services' events."""

from collections.abc import Callable, Sequence
from dataclasses import replace

from walkie.cluster.interfaces import Broker
from walkie.realtime import peers, stream
from walkie.realtime.hub import Hub
from walkie.realtime.organisation import build_connection_state
from walkie.services.events import AccessChanged, ClientEvent, DomainEvent, EventPublisher, SessionsRevoked


class Replication:
    def __init__(
        self, *, hub: Hub, broker: Broker, publishers: Sequence[EventPublisher], on_gap: Callable[[], None]
    ) -> None:
        """`publishers` receive the events of other nodes' transactions."""
        self._hub = hub
        self._broker = broker
        self._peers = hub.node.peers
        self.publishers = list(publishers)
        self._on_gap = on_gap
        self._connections_by_node: dict[str, dict[str, peers.ConnectionState]] = {}

    async def publish(self, event: DomainEvent) -> None:
        """Forward an event of one of this node's transactions."""
        if isinstance(event, AccessChanged | SessionsRevoked):
            self._peers.send_message(event)
            # The caller's next request may reach another node, which must know of the change by then.
            await self._broker.flush()
        elif isinstance(event, ClientEvent):
            self._forward_client_event(event)

    def _forward_client_event(self, event: ClientEvent) -> None:
        if event.topic is None or event.org_id is None:
            self._peers.send_message(event)
        elif organisation := self._hub.find_organisation(event.org_id):
            # Topics carry most of the events, and a connection that has just opened watches none yet.
            for node_id in organisation.connections.peer_connection_counts:
                self._peers.send_message(event, node_id)

    def handle_message(self, node_id: str, message: bytes) -> None:
        match parsed := peers.parse_peer_message(message):
            case peers.PeerAudio():
                organisation = self._hub.find_organisation(parsed.org_id)
                if organisation and (live := organisation.floor_control.streams.get(parsed.channel_key)):
                    stream.relay_peer_message(live, parsed.binary_message)
            case peers.StreamAnnouncement():
                if organisation := self._hub.find_organisation(parsed.org_id):
                    organisation.floor_control.handle_announcement(parsed.floor)
            case peers.StreamEnd():
                if organisation := self._hub.find_organisation(parsed.org_id):
                    organisation.floor_control.end_stream(parsed)
            case peers.ConnectionState():
                self._update_connection(node_id, parsed)
            case peers.SnapshotRequest():
                self._send_snapshot(node_id)
            case peers.Snapshot():
                self._replace_connections(node_id, parsed.connections)
            case _:
                for publisher in self.publishers:
                    self._hub.node.tasks.start_task(publisher.publish(parsed))

    def handle_node_loss(self, node_id: str) -> None:
        self._replace_connections(node_id, [])
        self._connections_by_node.pop(node_id, None)

    def handle_gap(self) -> None:
        self._peers.send_message(peers.SnapshotRequest())
        self._on_gap()

    def _send_snapshot(self, node_id: str) -> None:
        states = [build_connection_state(connection) for connection in self._hub.list_connections()]
        self._peers.send_message(peers.Snapshot(states), node_id)
        for organisation in self._hub.list_organisations():
            organisation.floor_control.announce_streams()

    def _replace_connections(self, node_id: str, states: list[peers.ConnectionState]) -> None:
        known_states = dict(self._connections_by_node.get(node_id, {}))
        for state in states:
            if known_states.pop(state.id, None) != state:
                self._update_connection(node_id, state)
        for closed_state in known_states.values():
            self._update_connection(node_id, replace(closed_state, keys=()))

    def _update_connection(self, node_id: str, state: peers.ConnectionState) -> None:
        states = self._connections_by_node.setdefault(node_id, {})
        if state.keys:
            states[state.id] = state
        else:
            states.pop(state.id, None)
        self._hub.update_remote_connection(node_id, state)
