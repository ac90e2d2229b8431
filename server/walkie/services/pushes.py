"""Writes pushes to the outbox, in the transaction of their cause. `PushDelivery` sends them."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from walkie import limits
from walkie.adapters.push_sender import PushPriority
from walkie.models import OutgoingPush, User, UserSession
from walkie.services.events import PushQueued, queue_event
from walkie.services.translations import select_language, translate_text


@dataclass(frozen=True)
class PushKind:
    """`type` is `data.type` in the payload, and `subject_key` the key in `data` for the subject's id.

    `delay` gives a running app the time to send a receipt before the first attempt.
    """

    type: str
    subject_key: str
    priority: PushPriority
    lifetime: timedelta
    is_sos: bool = False
    delay: timedelta = timedelta()


SOS = PushKind("sos", "alertId", "high", limits.SOS_PUSH_LIFETIME, is_sos=True)
SOS_ACKNOWLEDGED = PushKind("sos.acknowledged", "alertId", "high", limits.PUSH_LIFETIME)
SOS_CLOSED = PushKind("sos.closed", "alertId", "normal", limits.PUSH_LIFETIME)
MISSED_BROADCAST = PushKind("broadcast.missed", "broadcastId", "normal", limits.PUSH_LIFETIME)
RINGING_CALL = PushKind(
    "direct.ringing", "sessionId", "high", limits.DIRECT_RING_TIMEOUT, delay=limits.PUSH_RECEIPT_TIMEOUT
)
MISSED_CALL = PushKind(
    "direct.missed", "sessionId", "normal", limits.PUSH_LIFETIME, delay=limits.PUSH_RECEIPT_TIMEOUT
)


async def queue_push(
    session: AsyncSession,
    kind: PushKind,
    *,
    org_id: str,
    sender_id: str,
    subject_id: str,
    user_ids: Iterable[str],
    text_key: str,
    now: datetime,
    text_values: Mapping[str, object] | None = None,
    data: Mapping[str, str] | None = None,
) -> None:
    """Queue one push for each language of `user_ids`.

    The text is `push.<text_key>.title` and `.body`, filled with `{sender}` and `text_values`.
    """
    sender_name = await session.scalar(select(User.display_name).where(User.id == sender_id))
    user_ids_by_language = defaultdict(list)
    for user_id, language_tag in await session.execute(
        select(User.id, User.language).where(User.id.in_(user_ids)).order_by(User.id)
    ):
        user_ids_by_language[select_language(language_tag)].append(user_id)

    for language, recipient_ids in user_ids_by_language.items():
        values = {
            "sender": sender_name or translate_text(language, "push.unnamedSender"),
            **(text_values or {}),
        }
        session.add(
            OutgoingPush(
                org_id=org_id,
                sender_id=sender_id,
                subject_id=subject_id,
                user_ids=recipient_ids,
                is_sos=kind.is_sos,
                title=translate_text(language, f"push.{text_key}.title", **values),
                body=translate_text(language, f"push.{text_key}.body", **values),
                priority=kind.priority,
                data={"type": kind.type, "orgId": org_id, kind.subject_key: subject_id, **(data or {})},
                next_attempt_at=now + kind.delay,
                expires_at=now + kind.lifetime,
            )
        )
        queue_event(session, PushQueued(kind.is_sos))


async def record_receipt(
    session: AsyncSession, *, user_session: UserSession, push_type: str, subject_id: str
) -> None:
    """Exclude the device of `user_session` from an undelivered push. Other devices still get it."""
    await session.execute(
        update(OutgoingPush)
        .where(
            OutgoingPush.subject_id == subject_id,
            OutgoingPush.data["type"].astext == push_type,
            OutgoingPush.user_ids.contains([user_session.user_id]),
            ~OutgoingPush.receipt_session_ids.contains([user_session.id]),
        )
        .values(receipt_session_ids=func.array_append(OutgoingPush.receipt_session_ids, user_session.id))
    )


async def discard_pushes(session: AsyncSession, *, subject_id: str) -> None:
    """Delete the undelivered pushes about `subject_id`, whose text is no longer true."""
    await session.execute(delete(OutgoingPush).where(OutgoingPush.subject_id == subject_id))
