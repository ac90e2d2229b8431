"""Clean-up only. Services check expiry themselves, so no rule depends on when these run."""

from sqlalchemy import delete

from walkie.context import AppContext
from walkie.models import AuthorizationRequest, ExchangeCode, Invite, SignInCode
from walkie.services import account_deletion, locations, sessions, sos_alerts


async def delete_expired_rows(context: AppContext) -> None:
    now = context.clock.get_time()
    async with context.database.begin() as session:
        for model in (Invite, SignInCode, AuthorizationRequest, ExchangeCode):
            await session.execute(delete(model).where(model.expires_at <= now))
        await sessions.revoke_expired_sessions(session, now=now)


async def prune_location_fixes(context: AppContext) -> None:
    async with context.database.begin() as session:
        await locations.prune_fixes(session, now=context.clock.get_time())
        await sos_alerts.prune_positions(session, now=context.clock.get_time())


async def finish_failed_deletions(context: AppContext) -> None:
    async with context.database.begin() as session:
        await account_deletion.finish_failed_deletions(session, context.adapters.file_storage)
