"""What a connection may listen to: one selected channel, scanned channels, one direct session."""

from collections.abc import Callable, Iterable
from functools import partial

from walkie.errors import DomainError
from walkie.limits import SCAN_MAX_CHANNELS
from walkie.realtime.connection import Connection
from walkie.realtime.errors import ScanLimitExceededError, build_error_event
from walkie.realtime.events import BROADCAST_KEY, FloorKind, LeaveReason, LeftEvent, ReleaseReason
from walkie.realtime.organisation import LiveOrganisation


def join_channel(organisation: LiveOrganisation, connection: Connection, channel_key: str) -> None:
    if channel_key != BROADCAST_KEY:
        organisation.access.require_subscription(connection.user_id, channel_key)
        previous_keys = connection.get_subscribed_keys()
        if organisation.access.is_direct_session(channel_key):
            connection.direct_key = channel_key
        else:
            connection.selected_key = channel_key
        _unsubscribe_removed_keys(organisation, connection, previous_keys, LeaveReason.REPLACED)
    organisation.subscribe(connection, channel_key)


def leave_channel(organisation: LiveOrganisation, connection: Connection, channel_key: str) -> None:
    if channel_key in connection.get_subscribed_keys():
        _remove_key(organisation, connection, channel_key, LeaveReason.REQUESTED)
    elif channel_key != BROADCAST_KEY:
        connection.send_event(LeftEvent(channel_key=channel_key, reason=LeaveReason.REQUESTED))


def set_scan_channels(
    organisation: LiveOrganisation, connection: Connection, channel_keys: Iterable[str]
) -> None:
    requested_keys = list(dict.fromkeys(channel_keys))
    if len(requested_keys) > SCAN_MAX_CHANNELS:
        raise ScanLimitExceededError(
            f"channelKeys must have at most {SCAN_MAX_CHANNELS} items, got {len(requested_keys)}"
        )
    accepted_keys = []
    for channel_key in requested_keys:
        try:
            organisation.access.require_scan(connection.user_id, channel_key)
        except DomainError as error:
            connection.send_event(build_error_event(error, channel_key=channel_key))
        else:
            accepted_keys.append(channel_key)

    previous_keys = connection.get_subscribed_keys()
    connection.scan_keys = tuple(accepted_keys)
    _unsubscribe_removed_keys(organisation, connection, previous_keys, LeaveReason.REQUESTED)
    for channel_key in accepted_keys:
        if channel_key not in previous_keys:
            organisation.subscribe(connection, channel_key)


def enforce_access(organisation: LiveOrganisation, connection: Connection) -> None:
    """End the subscriptions and the transmission that the current access no longer allows."""
    access, user_id = organisation.access, connection.user_id
    for channel_key in connection.get_subscribed_keys():
        if not _is_allowed(access.require_subscription, user_id, channel_key):
            is_direct = channel_key == connection.direct_key
            reason = LeaveReason.SESSION_ENDED if is_direct else LeaveReason.ACCESS_LOST
            _remove_key(organisation, connection, channel_key, reason)

    previous_keys = connection.get_subscribed_keys()
    connection.scan_keys = tuple(
        key for key in connection.scan_keys if _is_allowed(access.require_scan, user_id, key)
    )
    _unsubscribe_removed_keys(organisation, connection, previous_keys, LeaveReason.SCAN_UNAVAILABLE)

    if connection.stream:
        floor = connection.stream.floor
        resolve_kind = partial(access.resolve_floor_kind, is_sos=floor.kind is FloorKind.SOS)
        if not _is_allowed(resolve_kind, user_id, floor.channel_key):
            organisation.floor_control.release_floor(connection, floor.channel_key, ReleaseReason.REVOKED)


def _is_allowed(require: Callable[[str, str], object], user_id: str, channel_key: str) -> bool:
    try:
        require(user_id, channel_key)
    except DomainError:
        return False
    return True


def _remove_key(
    organisation: LiveOrganisation, connection: Connection, channel_key: str, reason: LeaveReason
) -> None:
    if connection.selected_key == channel_key:
        connection.selected_key = None
    if connection.direct_key == channel_key:
        connection.direct_key = None
    connection.scan_keys = tuple(key for key in connection.scan_keys if key != channel_key)
    organisation.unsubscribe(connection, channel_key, reason)


def _unsubscribe_removed_keys(
    organisation: LiveOrganisation,
    connection: Connection,
    previous_keys: set[str],
    reason: LeaveReason,
) -> None:
    for channel_key in previous_keys - connection.get_subscribed_keys():
        organisation.unsubscribe(connection, channel_key, reason)
