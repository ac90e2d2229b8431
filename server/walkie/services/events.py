"""Events from services to open sockets. They hold only JSON values, so a broker can carry them."""

from dataclasses import dataclass
from typing import Any, Protocol

from sqlalchemy.ext.asyncio import AsyncSession

QUEUED_EVENTS_KEY = "queued_events"


@dataclass(frozen=True)
class AccessChanged:
    """A membership, role, plan, channel or channel access of the organisation has changed."""

    org_id: str


@dataclass(frozen=True)
class SessionsRevoked:
    session_ids: tuple[str, ...]


@dataclass(frozen=True)
class ClientEvent:
    """Sends `event` to the sockets that match both `org_id` and `user_ids`. None matches every socket."""

    event: dict[str, Any]
    org_id: str | None = None
    user_ids: tuple[str, ...] | None = None
    # When set, only the sockets that watch this topic receive the event.
    topic: str | None = None
    # When set, only the subscribers of this key receive the event.
    channel_key: str | None = None


@dataclass(frozen=True)
class PushQueued:
    """The push outbox has a new entry."""

    is_sos: bool


DomainEvent = AccessChanged | SessionsRevoked | ClientEvent | PushQueued


class EventPublisher(Protocol):
    async def publish(self, event: DomainEvent) -> None: ...


def get_queued_events(session: AsyncSession) -> list[DomainEvent]:
    events: list[DomainEvent] = session.info.setdefault(QUEUED_EVENTS_KEY, [])
    return events


def queue_event(session: AsyncSession, event: DomainEvent) -> None:
    """Publish `event` after the transaction of `session` commits."""
    get_queued_events(session).append(event)


def queue_resource_change(
    session: AsyncSession, *resources: str, org_id: str | None = None, user_ids: tuple[str, ...] | None = None
) -> None:
    """Tell clients to fetch `resources` again."""
    for resource in resources:
        queue_event(
            session, ClientEvent({"type": "resource.changed", "resource": resource}, org_id, user_ids)
        )
