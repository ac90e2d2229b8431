"""Every limit that the server enforces. Text lengths count Unicode code points."""

from datetime import timedelta
from typing import NamedTuple

DISPLAY_NAME_MIN_LENGTH = 2
DISPLAY_NAME_MAX_LENGTH = 40
CALLSIGN_MAX_LENGTH = 12
ORGANISATION_NAME_MAX_LENGTH = 60
CHANNEL_NAME_MAX_LENGTH = 30

ORGANISATION_MAX_CHANNELS = 500
ORGANISATION_MAX_MEMBERS = 10_000
USER_MAX_ORGANISATIONS = 100

SESSION_LIFETIME = timedelta(days=30)
SIGN_IN_CODE_LENGTH = 6
SIGN_IN_CODE_LIFETIME = timedelta(minutes=10)
SIGN_IN_CODE_MAX_ATTEMPTS = 5
AUTHORIZATION_REQUEST_LIFETIME = timedelta(minutes=10)
EXCHANGE_CODE_LIFETIME = timedelta(minutes=2)

INVITE_CODE_LENGTH = 8
INVITE_LIFETIME = timedelta(days=7)
INVITE_MAX_USES = 100

TRANSMISSION_LOG_LENGTH = 20
SCAN_MAX_CHANNELS = 4
BROADCAST_MIN_DURATION_MS = 1000
DIRECT_RING_TIMEOUT = timedelta(seconds=30)
DIRECT_SILENCE_TIMEOUT = timedelta(seconds=60)
DIRECT_HISTORY_LENGTH = 50

SOS_NOTE_MAX_LENGTH = 140
SOS_CANCEL_WINDOW = timedelta(seconds=10)
SOS_HISTORY_LENGTH = 200

DEVICE_TOKEN_MAX_LENGTH = 4096
PUSH_LIFETIME = timedelta(hours=1)
PUSH_RECEIPT_TIMEOUT = timedelta(seconds=1)
SOS_PUSH_LIFETIME = timedelta(days=7)

LOCATION_BATCH_MAX_FIXES = 1000
LOW_ACCURACY_M = 100
FIX_HIDDEN_AFTER = timedelta(minutes=30)
TRAIL_RETENTION = timedelta(hours=24)
TRAIL_MAX_FIXES = 20_000

REQUEST_BODY_MAX_BYTES = 1024 * 1024
REQUEST_BODY_MAX_DEPTH = 16
PHOTO_MAX_BYTES = 20 * 1024 * 1024
PHOTO_MAX_PIXELS = 250_000_000
PHOTO_MAX_DECODED_PIXELS = 50_000_000
PHOTO_SIZE_PX = 512

WEBSOCKET_MESSAGE_MAX_BYTES = 16 * 1024
WEBSOCKET_MESSAGE_MAX_FRAGMENTS = 1024
SOCKETS_PER_MEMBER = 32
SOCKET_WINDOW_S = 10
# A speaker sends at most 510 messages in a window, and about 30 KB.
SOCKET_MESSAGES_PER_WINDOW = 5000
SOCKET_AUDIO_BYTES_PER_WINDOW = 256 * 1024
# Audio, heartbeats and floor releases are not counted.
SOCKET_EVENTS_PER_WINDOW = 1000
SOCKET_MAX_PENDING_EVENTS = 100


class RateLimit(NamedTuple):
    name: str
    request_count: int
    window: timedelta


# The limits per IP address leave room for 100 colleagues on one network, each with several attempts.
SIGN_IN_CODES_PER_ADDRESS = RateLimit("sign-in codes per IP address", 400, timedelta(minutes=15))
# A requester is one email address from one IP address. Its daily limits are below the email address's,
# so that a stranger cannot lock the owner out.
SIGN_IN_CODES_PER_REQUESTER = RateLimit("sign-in codes per email and IP address", 5, timedelta(minutes=15))
DAILY_SIGN_IN_CODES_PER_REQUESTER = RateLimit("daily codes per email and IP address", 15, timedelta(days=1))
DAILY_CODE_ATTEMPTS_PER_REQUESTER = RateLimit("code attempts per email and IP address", 40, timedelta(days=1))
DAILY_SIGN_IN_CODES_PER_EMAIL = RateLimit("daily sign-in codes per email address", 60, timedelta(days=1))
SIGN_IN_ATTEMPTS_PER_ADDRESS = RateLimit("sign-in attempts per IP address", 1000, timedelta(minutes=10))
INVITE_ATTEMPTS_PER_USER = RateLimit("invite attempts per user", 20, timedelta(minutes=10))
INVITE_ATTEMPTS_PER_ADDRESS = RateLimit("invite attempts per IP address", 2000, timedelta(minutes=10))
INVITE_MAILS_PER_USER = RateLimit("invite mails per user", 200, timedelta(days=1))
INVITE_MAILS_PER_ADDRESS = RateLimit("invite mails per IP address", 500, timedelta(days=1))
INVITE_MAILS_PER_RECIPIENT = RateLimit("invite mails per recipient", 5, timedelta(hours=1))
PHOTO_UPLOADS_PER_USER = RateLimit("photo uploads per user", 20, timedelta(minutes=10))
