"""The registry of open sockets: it admits connections, delivers services' events and revokes access."""

from collections.abc import AsyncIterator, Awaitable, Callable, Iterable, Mapping, Set
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import partial

import structlog

from walkie.adapters.clock import Clock
from walkie.errors import DomainError, InvalidSessionError, NotAMemberError
from walkie.realtime import subscriptions
from walkie.realtime.access import OrganisationAccess
from walkie.realtime.access_loader import AccessLoader
from walkie.realtime.connection import Connection, send_event
from walkie.realtime.events import ReleaseReason
from walkie.realtime.floor_control import StreamObserver
from walkie.realtime.organisation import LiveOrganisation
from walkie.realtime.tasks import BackgroundTasks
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
    def __init__(
        self,
        *,
        clock: Clock,
        tasks: BackgroundTasks,
        load_access: Callable[[str], Awaitable[OrganisationAccess]],
        observer: StreamObserver,
    ) -> None:
        self._clock = clock
        self._tasks = tasks
        self._load_access = load_access
        self._observer = observer
        self._entries: dict[str, HubEntry] = {}
        # A session can be revoked after a handshake has authenticated it and before it is admitted.
        self._recently_revoked_session_ids: set[str] = set()

    @asynccontextmanager
    async def admit_connection(self, connection: Connection) -> AsyncIterator[HubEntry]:
        """Keep an authenticated `connection` in its organisation for the duration of the block."""
        entry = self._entries.get(connection.org_id) or self._create_entry(connection.org_id)
        entry.socket_count += 1
        try:
            await entry.access_loader.refresh_access()
            if connection.session_id in self._recently_revoked_session_ids:
                raise InvalidSessionError("session has been revoked")
            entry.organisation.access.require_member(connection.user_id)
            entry.organisation.add_connection(connection)
            yield entry
        finally:
            entry.organisation.remove_connection(connection, ReleaseReason.DISCONNECTED)
            entry.socket_count -= 1
            if entry.socket_count == 0:
                del self._entries[connection.org_id]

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

    def _create_entry(self, org_id: str) -> HubEntry:
        organisation = LiveOrganisation(clock=self._clock, observer=self._observer)
        access_loader = AccessLoader(
            load_access=partial(self._load_access, org_id), on_load=partial(_apply_access, organisation)
        )
        self._entries[org_id] = HubEntry(organisation=organisation, access_loader=access_loader)
        return self._entries[org_id]

    async def _reload_access(self, org_id: str) -> None:
        if entry := self._entries.get(org_id):
            entry.access_loader.mark_stale()
            try:
                await entry.access_loader.refresh_access()
            except Exception:
                logger.exception("access reload failed", org_id=org_id)
                self._clock.call_later(
                    ACCESS_RETRY_DELAY_MS, lambda: self._tasks.start_task(self._reload_access(org_id))
                )

    def _revoke_sessions(self, session_ids: set[str]) -> None:
        self._recently_revoked_session_ids |= session_ids
        self._clock.call_later(
            REVOCATION_MEMORY_MS, partial(self._recently_revoked_session_ids.difference_update, session_ids)
        )
        for entry in self._entries.values():
            for connection in [
                other for other in entry.organisation.connections if other.session_id in session_ids
            ]:
                _evict_connection(
                    entry.organisation, connection, InvalidSessionError("session has been revoked")
                )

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
            _evict_connection(organisation, connection, NotAMemberError("membership has ended"))
    organisation.overview.schedule_update()


def _evict_connection(organisation: LiveOrganisation, connection: Connection, error: DomainError) -> None:
    organisation.remove_connection(connection, ReleaseReason.REVOKED)
    connection.close_socket(error)
