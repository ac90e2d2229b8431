"""The registry of open sockets: it admits connections, delivers services' events and revokes access."""

from collections.abc import AsyncIterator, Awaitable, Callable, Iterable, Mapping, Set
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import partial

import structlog

from walkie.errors import InvalidSessionError, NotAMemberError
from walkie.limits import SOCKETS_PER_MEMBER
from walkie.realtime import subscriptions
from walkie.realtime.access import OrganisationAccess
from walkie.realtime.access_loader import AccessLoader
from walkie.realtime.connection import Connection, send_event
from walkie.realtime.errors import TooManyConnectionsError
from walkie.realtime.events import ReleaseReason
from walkie.realtime.node import Node
from walkie.realtime.organisation import LiveOrganisation
from walkie.realtime.peers import ConnectionState
from walkie.services.events import AccessChanged, ClientEvent, DomainEvent, SessionsRevoked
from walkie.services.presence import ChannelPresence

ACCESS_RETRY_DELAY_MS = 500
REVOCATION_MEMORY_MS = 60_000

logger = structlog.get_logger()


@dataclass(kw_only=True)
class HubEntry:
    organisation: LiveOrganisation
    access_loader: AccessLoader
    socket_count: int = 0


class Hub:
    def __init__(self, node: Node, *, load_access: Callable[[str], Awaitable[OrganisationAccess]]) -> None:
        self.node = node
        self._load_access = load_access
        self._entries: dict[str, HubEntry] = {}
        # A session can be revoked after a handshake has authenticated it and before it is admitted.
        self._recently_revoked_session_ids: set[str] = set()

    @asynccontextmanager
    async def admit_connection(self, connection: Connection) -> AsyncIterator[HubEntry]:
        """Keep an authenticated `connection` in its organisation for the duration of the block."""
        entry = self._ensure_entry(connection.org_id)
        entry.socket_count += 1
        try:
            await entry.access_loader.refresh_access()
            if connection.session_id in self._recently_revoked_session_ids:
                raise InvalidSessionError("session has been revoked")
            entry.organisation.access.require_member(connection.user_id)
            if entry.organisation.connections.get_connection_count(connection.user_id) >= SOCKETS_PER_MEMBER:
                raise TooManyConnectionsError(f"a member may have at most {SOCKETS_PER_MEMBER} open sockets")
            entry.organisation.add_connection(connection)
            yield entry
        finally:
            entry.organisation.remove_connection(connection, ReleaseReason.DISCONNECTED)
            entry.socket_count -= 1
            self._delete_entry_if_unused(connection.org_id)

    def update_remote_connection(self, node_id: str, state: ConnectionState) -> None:
        self._ensure_entry(state.org_id).organisation.update_remote_connection(node_id, state)
        self._delete_entry_if_unused(state.org_id)

    def find_organisation(self, org_id: str) -> LiveOrganisation | None:
        entry = self._entries.get(org_id)
        return entry.organisation if entry else None

    def list_organisations(self) -> list[LiveOrganisation]:
        return [entry.organisation for entry in self._entries.values()]

    def list_connections(self) -> list[Connection]:
        """Return this node's connections."""
        return [
            connection for entry in self._entries.values() for connection in entry.organisation.connections
        ]

    async def reload_all_access(self) -> None:
        for org_id in list(self._entries):
            await self._reload_access(org_id)

    async def publish(self, event: DomainEvent) -> None:
        match event:
            case AccessChanged():
                await self._reload_access(event.org_id)
            case SessionsRevoked():
                self._revoke_sessions(set(event.session_ids))
            case ClientEvent():
                send_event(self._find_recipients(event), event.event)

    async def get_online_user_ids(self, org_id: str) -> Set[str]:
        entry = self._entries.get(org_id)
        return set(entry.organisation.connections.get_user_ids() if entry else ())

    async def get_channel_presence(self, org_id: str) -> Mapping[str, ChannelPresence]:
        if org_id not in self._entries:
            return {}
        organisation = self._entries[org_id].organisation
        floors = organisation.floor_control.get_floors()
        return {
            key: ChannelPresence(
                set(subscribers.get_user_ids()), floors[key].holder_id if key in floors else None
            )
            for key, subscribers in organisation.subscribers.items()
        }

    def _ensure_entry(self, org_id: str) -> HubEntry:
        if org_id not in self._entries:
            organisation = LiveOrganisation(org_id, self.node)
            access_loader = AccessLoader(
                load_access=partial(self._load_access, org_id), on_load=partial(_apply_access, organisation)
            )
            self._entries[org_id] = HubEntry(organisation=organisation, access_loader=access_loader)
        return self._entries[org_id]

    def _delete_entry_if_unused(self, org_id: str) -> None:
        entry = self._entries[org_id]
        if entry.socket_count == 0 and not entry.organisation.connections.remote_connections:
            del self._entries[org_id]

    async def _reload_access(self, org_id: str) -> None:
        entry = self._entries.get(org_id)
        if entry is None:
            return
        entry.access_loader.mark_stale()
        if entry.socket_count == 0:
            return
        try:
            await entry.access_loader.refresh_access()
        except Exception:
            logger.exception("access reload failed", org_id=org_id)
            self.node.clock.call_later(
                ACCESS_RETRY_DELAY_MS, lambda: self.node.tasks.start_task(self._reload_access(org_id))
            )

    def _revoke_sessions(self, session_ids: set[str]) -> None:
        self._recently_revoked_session_ids |= session_ids
        self.node.clock.call_later(
            REVOCATION_MEMORY_MS, partial(self._recently_revoked_session_ids.difference_update, session_ids)
        )
        for connection in self.list_connections():
            if connection.session_id in session_ids:
                organisation = self._entries[connection.org_id].organisation
                organisation.evict_connection(connection, InvalidSessionError("session has been revoked"))

    def _find_recipients(self, event: ClientEvent) -> Iterable[Connection]:
        user_ids = None if event.user_ids is None else set(event.user_ids)
        for org_id in self._entries if event.org_id is None else self._entries.keys() & {event.org_id}:
            organisation = self._entries[org_id].organisation
            candidates = (
                organisation.subscribers.get(event.channel_key, ())
                if event.channel_key
                else organisation.connections
            )
            for connection in candidates:
                is_addressed = user_ids is None or connection.user_id in user_ids
                if is_addressed and (event.topic is None or event.topic in connection.topics):
                    yield connection


def _apply_access(organisation: LiveOrganisation, access: OrganisationAccess) -> None:
    organisation.access = access
    for connection in list(organisation.connections):
        if access.is_member(connection.user_id):
            subscriptions.enforce_access(organisation, connection)
        else:
            organisation.evict_connection(connection, NotAMemberError("membership has ended"))
    organisation.overview.schedule_update()
