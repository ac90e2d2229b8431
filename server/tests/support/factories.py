"""Arranges rows directly in the database, for tests whose subject is something else."""

import secrets
from dataclasses import dataclass

from tests.support.server import Account
from walkie.models import Channel, Membership, Organisation, Plan, Role
from walkie.services.events import AccessChanged, queue_event


@dataclass
class Team:
    org_id: str
    channel_id: str
    private_channel_id: str
    owner: Account
    supervisor: Account
    member: Account


def create_email_address():
    return f"{secrets.token_hex(6)}@example.com"


async def create_account(server, display_name="Test User"):
    return await server.sign_in(create_email_address(), display_name)


async def add_member(server, org_id, display_name="Extra Member", role=Role.MEMBER):
    account = await create_account(server, display_name)
    async with server.context.database.begin() as session:
        session.add(
            Membership(org_id=org_id, user_id=account.id, role=role, joined_at=server.clock.get_time())
        )
        queue_event(session, AccessChanged(org_id))
    return account


async def create_channel(server, org_id, name, **columns):
    async with server.context.database.begin() as session:
        channel = Channel(org_id=org_id, name=name, created_at=server.clock.get_time(), **columns)
        session.add(channel)
        queue_event(session, AccessChanged(org_id))
    return channel.id


async def create_team(server, plan=Plan.PREMIUM):
    """Create an organisation with one user of each role, a public channel and a private channel."""
    now = server.clock.get_time()
    owner = await create_account(server, "Olive Owner")
    async with server.context.database.begin() as session:
        organisation = Organisation(name="Test Couriers", plan=plan, owner_id=owner.id, created_at=now)
        session.add(Membership(organisation=organisation, user_id=owner.id, role=Role.OWNER, joined_at=now))
    org_id = organisation.id
    return Team(
        org_id=org_id,
        channel_id=await create_channel(server, org_id, "Yard", created_by=owner.id),
        private_channel_id=await create_channel(
            server, org_id, "Leads", created_by=owner.id, is_private=True
        ),
        owner=owner,
        supervisor=await add_member(server, org_id, "Sue Supervisor", Role.SUPERVISOR),
        member=await add_member(server, org_id, "Max Member"),
    )


async def create_invite(account, org_id, **fields):
    """Create an invite through the API and return its code."""
    response = await account.post(
        "/invites", json={"orgId": org_id, "role": "member", "usesLeft": 1, **fields}
    )
    return response.raise_for_status().json()["code"]


async def join_organisation(account, code):
    return await account.post("/orgs/join", json={"code": code})
