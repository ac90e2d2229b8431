"""Direct talk and admin calls.

A session is created or accepted only under row locks on both parties, which keeps each user in at most one
active session. Every change of state also holds the session's own row lock.
"""

from collections.abc import Iterable, Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from walkie import limits
from walkie.errors import DomainError, ForbiddenError, InvalidFieldError, NotFoundError
from walkie.models import DirectSession, DirectSessionKind, DirectSessionState, Membership, User
from walkie.schemas.direct_sessions import DirectSessionList, DirectSessionResponse, DirectStateEvent
from walkie.services import memberships, plans, pushes
from walkie.services.events import AccessChanged, ClientEvent, queue_event, queue_resource_change


class DirectSessionNotFoundError(NotFoundError):
    code = "direct_session_not_found"


class CalleeBusyError(DomainError):
    status_code = 409
    code = "callee_busy"


class CallerBusyError(DomainError):
    status_code = 409
    code = "caller_busy"


class NotRingingError(DomainError):
    status_code = 409
    code = "direct_session_not_ringing"


async def start_session(
    session: AsyncSession, *, membership: Membership, callee_id: str, kind: DirectSessionKind, now: datetime
) -> DirectSession:
    """Ring `callee_id`. A repeated call returns the open session, and a crossed call accepts it."""
    caller_id, org_id = membership.user_id, membership.org_id
    if callee_id == caller_id:
        raise InvalidFieldError("userId", "must not be the caller's own id")
    await _lock_users(session, (caller_id, callee_id))
    # The caller's account or rights may have changed while the locks were awaited.
    membership = await memberships.get_active_membership(session, org_id=org_id, user_id=caller_id)
    if kind is DirectSessionKind.ADMIN_CALL:
        plans.require_dispatcher(membership)
    await memberships.get_target_membership(session, org_id=org_id, user_id=callee_id)

    open_sessions = await _lock_open_sessions(session, _has_party(caller_id, callee_id))
    for existing in open_sessions:
        if existing.org_id == org_id and set(existing.party_ids) == {caller_id, callee_id}:
            if existing.state is DirectSessionState.RINGING and existing.user_b == caller_id:
                await _activate_session(session, existing, open_sessions, now=now)
            return existing
    if any(caller_id in existing.party_ids for existing in open_sessions):
        raise CallerBusyError(f"user {caller_id} is already in a direct session")
    if any(not _can_interrupt(kind, existing) for existing in open_sessions):
        raise CalleeBusyError(f"user {callee_id} is in another direct session")

    direct_session = DirectSession(
        org_id=org_id,
        user_a=caller_id,
        user_b=callee_id,
        kind=kind,
        state=DirectSessionState.RINGING,
        created_at=now,
    )
    session.add(direct_session)
    await session.flush()
    _queue_state_event(session, direct_session)
    await _queue_call_push(session, direct_session, pushes.RINGING_CALL, text_key=f"{kind}Ringing", now=now)
    return direct_session


async def accept_session(
    session: AsyncSession, *, direct_id: str, user_id: str, now: datetime
) -> DirectSession:
    direct_session = await get_session(session, direct_id=direct_id, user_id=user_id)
    _require_callee(direct_session, user_id)
    await _lock_users(session, direct_session.party_ids)
    open_sessions = await _lock_open_sessions(session, _has_party(user_id))
    if direct_session not in open_sessions:
        raise NotRingingError(f"direct session {direct_id} is no longer ringing")
    if direct_session.state is DirectSessionState.RINGING:
        await _activate_session(session, direct_session, open_sessions, now=now)
    return direct_session


async def decline_session(
    session: AsyncSession, *, direct_id: str, user_id: str, now: datetime
) -> DirectSession:
    direct_session = await get_session(session, direct_id=direct_id, user_id=user_id)
    _require_callee(direct_session, user_id)
    await session.refresh(direct_session, with_for_update={"key_share": True})
    if direct_session.state is DirectSessionState.RINGING:
        await _close_session(session, direct_session, closed_by=user_id, now=now)
    elif direct_session.state is not DirectSessionState.DECLINED:
        raise NotRingingError(f"state must be ringing, got {direct_session.state}")
    return direct_session


async def end_session(session: AsyncSession, *, direct_id: str, user_id: str, now: datetime) -> DirectSession:
    """End, cancel or decline the session, according to its state. A closed session is left as it is."""
    direct_session = await get_session(session, direct_id=direct_id, user_id=user_id)
    await session.refresh(direct_session, with_for_update={"key_share": True})
    if direct_session.ended_at is None:
        await _close_session(session, direct_session, closed_by=user_id, now=now)
    return direct_session


async def time_out_session(
    session: AsyncSession, *, direct_id: str, expected_state: DirectSessionState, now: datetime
) -> None:
    await _close_sessions(
        session, DirectSession.id == direct_id, DirectSession.state == expected_state, now=now
    )


async def close_member_sessions(session: AsyncSession, *, membership: Membership, now: datetime) -> None:
    await _close_sessions(
        session, DirectSession.org_id == membership.org_id, _has_party(membership.user_id), now=now
    )


async def close_admin_calls(session: AsyncSession, *, org_id: str, now: datetime) -> None:
    await _close_sessions(
        session, DirectSession.org_id == org_id, DirectSession.kind == DirectSessionKind.ADMIN_CALL, now=now
    )


async def get_session(session: AsyncSession, *, direct_id: str, user_id: str) -> DirectSession:
    """Return the session. The error is the same whether it is missing or belongs to other users."""
    direct_session = await session.get(DirectSession, direct_id)
    if (
        direct_session is None
        or user_id not in direct_session.party_ids
        or await memberships.find_active_membership(session, org_id=direct_session.org_id, user_id=user_id)
        is None
    ):
        raise DirectSessionNotFoundError(f"direct session {direct_id} does not exist or is not accessible")
    return direct_session


async def list_open_sessions(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[DirectSession]:
    return (
        await session.scalars(select(DirectSession).where(DirectSession.ended_at.is_(None), *conditions))
    ).all()


async def list_recent_sessions(session: AsyncSession, *, membership: Membership) -> DirectSessionList:
    recent_sessions = await session.scalars(
        select(DirectSession)
        .where(DirectSession.org_id == membership.org_id, _has_party(membership.user_id))
        .order_by(DirectSession.created_at.desc(), DirectSession.id)
        .limit(limits.DIRECT_HISTORY_LENGTH)
    )
    items = [DirectSessionResponse.model_validate(direct_session) for direct_session in recent_sessions]
    unseen_count = await session.scalar(select(func.count()).where(_is_unseen_missed_call(membership)))
    return DirectSessionList(items=items, unseen_missed_count=unseen_count or 0)


async def mark_sessions_seen(session: AsyncSession, *, membership: Membership) -> None:
    await session.execute(
        update(DirectSession).where(_is_unseen_missed_call(membership)).values(is_seen_by_callee=True)
    )
    queue_resource_change(
        session, "direct-sessions", org_id=membership.org_id, user_ids=(membership.user_id,)
    )


async def load_pending_events(session: AsyncSession, membership: Membership) -> list[DirectStateEvent]:
    open_sessions = await list_open_sessions(session, _has_party(membership.user_id))
    return [_build_state_event(direct_session) for direct_session in open_sessions]


def _has_party(*user_ids: str) -> ColumnElement[bool]:
    return or_(DirectSession.user_a.in_(user_ids), DirectSession.user_b.in_(user_ids))


def _is_unseen_missed_call(membership: Membership) -> ColumnElement[bool]:
    return (
        (DirectSession.org_id == membership.org_id)
        & (DirectSession.user_b == membership.user_id)
        & (DirectSession.state == DirectSessionState.MISSED)
        & ~DirectSession.is_seen_by_callee
    )


async def _lock_users(session: AsyncSession, user_ids: Iterable[str]) -> None:
    await session.execute(
        select(User.id).where(User.id.in_(user_ids)).order_by(User.id).with_for_update(key_share=True)
    )


async def _lock_open_sessions(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[DirectSession]:
    query = (
        select(DirectSession).where(DirectSession.ended_at.is_(None), *conditions).order_by(DirectSession.id)
    )
    locked_query = query.with_for_update(key_share=True).execution_options(populate_existing=True)
    return (await session.scalars(locked_query)).all()


def _require_callee(direct_session: DirectSession, user_id: str) -> None:
    if user_id != direct_session.user_b:
        raise ForbiddenError(f"only the callee may answer direct session {direct_session.id}")


def _can_interrupt(kind: DirectSessionKind, existing: DirectSession) -> bool:
    return kind is DirectSessionKind.ADMIN_CALL and existing.kind is DirectSessionKind.DIRECT


async def _activate_session(
    session: AsyncSession,
    direct_session: DirectSession,
    open_sessions: Iterable[DirectSession],
    *,
    now: datetime,
) -> None:
    for existing in open_sessions:
        if direct_session.user_b in existing.party_ids and _can_interrupt(direct_session.kind, existing):
            await _close_session(session, existing, closed_by=None, now=now)
    direct_session.state = DirectSessionState.ACTIVE
    direct_session.accepted_at = now
    await pushes.discard_pushes(session, subject_id=direct_session.id)
    queue_event(session, AccessChanged(direct_session.org_id))
    _queue_state_event(session, direct_session)


async def _close_sessions(session: AsyncSession, *conditions: ColumnElement[bool], now: datetime) -> None:
    """Close the open sessions that match `conditions`: a ringing one as missed, an active one as ended."""
    for direct_session in await _lock_open_sessions(session, *conditions):
        await _close_session(session, direct_session, closed_by=None, now=now)


async def _close_session(
    session: AsyncSession, direct_session: DirectSession, *, closed_by: str | None, now: datetime
) -> None:
    if direct_session.state is DirectSessionState.ACTIVE:
        direct_session.state = DirectSessionState.ENDED
        queue_event(session, AccessChanged(direct_session.org_id))
    elif closed_by == direct_session.user_b:
        direct_session.state = DirectSessionState.DECLINED
    else:
        direct_session.state = DirectSessionState.MISSED
    direct_session.ended_at = now
    _queue_state_event(session, direct_session)
    await pushes.discard_pushes(session, subject_id=direct_session.id)
    if direct_session.state is DirectSessionState.MISSED:
        text_key = f"{direct_session.kind}Missed"
        await _queue_call_push(session, direct_session, pushes.MISSED_CALL, text_key=text_key, now=now)


async def _queue_call_push(
    session: AsyncSession,
    direct_session: DirectSession,
    kind: pushes.PushKind,
    *,
    text_key: str,
    now: datetime,
) -> None:
    if direct_session.user_a and direct_session.user_b:
        await pushes.queue_push(
            session,
            kind,
            org_id=direct_session.org_id,
            sender_id=direct_session.user_a,
            subject_id=direct_session.id,
            user_ids=[direct_session.user_b],
            text_key=text_key,
            data={"kind": direct_session.kind},
            now=now,
        )


def _queue_state_event(session: AsyncSession, direct_session: DirectSession) -> None:
    event = _build_state_event(direct_session).model_dump(mode="json")
    # A party may be connected to another of their organisations, and must be rung there too.
    queue_event(session, ClientEvent(event, org_id=None, user_ids=direct_session.party_ids))


def _build_state_event(direct_session: DirectSession) -> DirectStateEvent:
    return DirectStateEvent(session=DirectSessionResponse.model_validate(direct_session))
