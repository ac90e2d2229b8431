from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.demo_data import DEMO_ORGANISATIONS, DemoOrganisation, DemoPerson
from dev.server.logins import create_dev_identity
from walkie.context import AppContext
from walkie.models import Channel, Membership, Organisation, User
from walkie.services import users


async def seed_demo_data(context: AppContext) -> None:
    """Create the demo organisations once: changes to them survive a restart."""
    emails = [person.email for organisation in DEMO_ORGANISATIONS for person in organisation.people]
    async with context.database.begin() as session:
        if await session.scalar(select(User.id).where(User.email.in_(emails)).limit(1)):
            return
        for organisation in DEMO_ORGANISATIONS:
            await _create_organisation(session, organisation, context.clock.get_time())


async def _create_organisation(session: AsyncSession, demo: DemoOrganisation, now: datetime) -> None:
    people = [(person, await _create_user(session, person, now)) for person in demo.people]
    owner_id = people[0][1].id
    session.add(Organisation(id=demo.id, name=demo.name, plan=demo.plan, owner_id=owner_id, created_at=now))
    await session.flush()
    session.add_all(
        Membership(org_id=demo.id, user_id=user.id, role=person.role, joined_at=now)
        for person, user in people
    )
    session.add_all(
        Channel(
            org_id=demo.id,
            name=channel.name,
            is_private=channel.is_private,
            is_dispatch=channel.is_dispatch,
            created_by=owner_id,
            # Channels are listed in the order of their creation.
            created_at=now + timedelta(milliseconds=index),
        )
        for index, channel in enumerate(demo.channels)
    )


async def _create_user(session: AsyncSession, person: DemoPerson, now: datetime) -> User:
    user = await users.get_or_create_user(
        session, identity=create_dev_identity(person.email), language="en", now=now
    )
    user.display_name = person.display_name
    user.callsign = person.callsign
    return user
