"""A snapshot of who may listen and talk where, so that socket events need no database query."""

from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import raiseload

from walkie.errors import ChannelNotFoundError, NotAMemberError
from walkie.models import (
    Channel,
    ChannelAccess,
    DirectSession,
    DirectSessionKind,
    DirectSessionState,
    Membership,
)
from walkie.realtime.errors import NoActiveAlertError, NotDispatchChannelError
from walkie.realtime.events import BROADCAST_KEY, FloorKind
from walkie.services import direct_sessions, memberships, permissions, plans, sos_visibility


class OrganisationAccess:
    def __init__(
        self,
        *,
        active_memberships: Iterable[Membership] = (),
        channels: Iterable[Channel] = (),
        access_rows: Iterable[ChannelAccess] = (),
        active_sessions: Iterable[DirectSession] = (),
        alerted_channel_ids: Iterable[str | None] = (),
    ) -> None:
        self._memberships = {membership.user_id: membership for membership in active_memberships}
        self._channels = {channel.id: channel for channel in channels}
        self._grants = {(row.channel_id, row.user_id) for row in access_rows}
        self._direct_sessions = {direct_session.id: direct_session for direct_session in active_sessions}
        self._alerted_channel_ids = set(alerted_channel_ids)
        self._channel_ids_by_user: dict[str, tuple[str, ...]] = {}

    def is_member(self, user_id: str) -> bool:
        return user_id in self._memberships

    def is_direct_session(self, channel_key: str) -> bool:
        return channel_key in self._direct_sessions

    def list_channel_ids(self, user_id: str) -> tuple[str, ...]:
        """Return the ids of the channels that the member may see."""
        if user_id not in self._channel_ids_by_user:
            self._channel_ids_by_user[user_id] = tuple(
                channel.id
                for channel in self._channels.values()
                if permissions.can_access_channel(
                    self._memberships[user_id], channel, has_access_row=(channel.id, user_id) in self._grants
                )
            )
        return self._channel_ids_by_user[user_id]

    def require_member(self, user_id: str) -> Membership:
        if not self.is_member(user_id):
            raise NotAMemberError(f"user {user_id} is not a member of the organisation")
        return self._memberships[user_id]

    def require_subscription(self, user_id: str, channel_key: str) -> None:
        """Require a channel that the member may see, or an active direct session that they are a party to."""
        direct_session = self._direct_sessions.get(channel_key)
        is_party = direct_session is not None and user_id in direct_session.party_ids
        if not is_party and channel_key not in self.list_channel_ids(user_id):
            raise ChannelNotFoundError(f"channelKey {channel_key} does not exist or is not accessible")

    def require_scan(self, user_id: str, channel_key: str) -> None:
        plans.require_premium(self.require_member(user_id).organisation)
        self.require_subscription(user_id, channel_key)
        if self.is_direct_session(channel_key) or not self._channels[channel_key].is_dispatch:
            raise NotDispatchChannelError(f"channelKey {channel_key} is not a dispatch channel")

    def resolve_floor_kind(self, user_id: str, channel_key: str, *, is_sos: bool) -> FloorKind:
        """Return the kind of the member's transmission on a subscribed key, or raise if it is refused."""
        membership = self.require_member(user_id)
        if direct_session := self._direct_sessions.get(channel_key):
            return (
                FloorKind.ADMIN_CALL
                if direct_session.kind is DirectSessionKind.ADMIN_CALL
                else FloorKind.NORMAL
            )
        if channel_key == BROADCAST_KEY:
            plans.require_dispatcher(membership)
            return FloorKind.BROADCAST
        if is_sos:
            plans.require_dispatcher(membership)
            if channel_key not in self._alerted_channel_ids:
                raise NoActiveAlertError(f"channelKey {channel_key} has no open or acknowledged SOS alert")
            return FloorKind.SOS
        return FloorKind.NORMAL


async def load_access(session: AsyncSession, *, org_id: str) -> OrganisationAccess:
    open_sessions = await direct_sessions.list_open_sessions(session, DirectSession.org_id == org_id)
    return OrganisationAccess(
        active_memberships=await session.scalars(
            # No rule reads a profile, and building one for each member would hold up the event loop.
            memberships.ACTIVE_MEMBERSHIPS.where(Membership.org_id == org_id).options(
                raiseload(Membership.user)
            )
        ),
        channels=await session.scalars(select(Channel).where(Channel.org_id == org_id).order_by(Channel.id)),
        access_rows=await session.scalars(
            select(ChannelAccess).join(Channel).where(Channel.org_id == org_id)
        ),
        active_sessions=[row for row in open_sessions if row.state is DirectSessionState.ACTIVE],
        alerted_channel_ids=await sos_visibility.list_alerted_channel_ids(session, org_id=org_id),
    )
