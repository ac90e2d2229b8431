"""Imports every model, so that `Base.metadata` is complete for Alembic."""

from walkie.models.base import Base
from walkie.models.channel import Channel, ChannelAccess
from walkie.models.direct_session import DirectSession, DirectSessionKind, DirectSessionState
from walkie.models.dispatch import MissedBroadcast, PendingMove
from walkie.models.invite import Invite
from walkie.models.location import LatestFix, TrailFix
from walkie.models.organisation import Membership, MembershipStatus, Organisation, Plan, Role
from walkie.models.outbox import OutboxEntry, OutgoingMail
from walkie.models.push import Device, DevicePlatform, OutgoingPush
from walkie.models.sign_in import AuthorizationRequest, ExchangeCode, SignInCode
from walkie.models.sos import SosAlert, SosState
from walkie.models.transmission import Transmission, TransmissionKind
from walkie.models.user import Identity, User, UserSession

__all__ = [
    "AuthorizationRequest",
    "Base",
    "Channel",
    "ChannelAccess",
    "Device",
    "DevicePlatform",
    "DirectSession",
    "DirectSessionKind",
    "DirectSessionState",
    "ExchangeCode",
    "Identity",
    "Invite",
    "LatestFix",
    "Membership",
    "MembershipStatus",
    "MissedBroadcast",
    "Organisation",
    "OutboxEntry",
    "OutgoingMail",
    "OutgoingPush",
    "PendingMove",
    "Plan",
    "Role",
    "SignInCode",
    "SosAlert",
    "SosState",
    "TrailFix",
    "Transmission",
    "TransmissionKind",
    "User",
    "UserSession",
]
