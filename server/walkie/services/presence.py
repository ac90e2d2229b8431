from collections.abc import Mapping, Set
from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class ChannelPresence:
    user_ids: Set[str] = frozenset()
    holder_id: str | None = None


class PresenceReader(Protocol):
    async def get_online_user_ids(self, org_id: str) -> Set[str]:
        """Return the users with an open socket in the organisation."""

    async def get_channel_presence(self, org_id: str) -> Mapping[str, ChannelPresence]:
        """Return the subscribers and floor holder by channel id. An empty channel may be absent."""
