"""An organisation of any size, for sending every route of the permission table a request that succeeds."""

from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy import text

from tests.permissions.route_table import ROUTE_TABLE
from tests.permissions.scene import ACTORS, Scene
from tests.support.factories import Team, add_member, create_channel
from tests.support.server import RunningServer
from walkie.models import Role

ORG_ID = "org_large"
DAY_S = 24 * 60 * 60

# Only the accounts of a scene have an email address.
POPULATE_STATEMENTS = (
    """INSERT INTO users (id, display_name, language, created_at)
       SELECT 'u_' || n, 'Member ' || n, 'en', :now FROM generate_series(1, :member_count) n""",
    "INSERT INTO organisations VALUES (:org_id, 'Large Couriers', 'premium', 'u_1', :now)",
    """INSERT INTO memberships (org_id, user_id, role, status, joined_at)
       SELECT :org_id, id, 'member', 'active', :now FROM users""",
    """INSERT INTO channels (id, org_id, name, is_private, is_dispatch, created_by, created_at)
       SELECT 'ch_' || n, :org_id, 'Channel ' || n, n % 2 = 0, false, 'u_1', :now
       FROM generate_series(1, :member_count / 10) n""",
    "INSERT INTO channel_access SELECT channels.id, users.id FROM channels, users WHERE channels.id = 'ch_2'",
    """INSERT INTO latest_fixes (org_id, user_id, lat, lng, accuracy_m, recorded_at)
       SELECT :org_id, id, 45, 13, 5, :now FROM users""",
    """INSERT INTO sos_alerts (id, org_id, user_id, note, state, version, closed_at, created_at, received_at,
           updated_at)
       SELECT gen_random_uuid(), :org_id, 'u_' || n, '', 'resolved', 3, :now, :now, :now, :now
       FROM generate_series(1, :member_count / 10) n""",
    """INSERT INTO invites (code, org_id, role, uses_left, created_by, created_at, expires_at)
       SELECT lpad(n::text, 8, 'A'), :org_id, 'member', 1, 'u_1', :now, '2999-01-01'
       FROM generate_series(1, :member_count / 10) n""",
)
TRAIL_STATEMENT = """
    INSERT INTO trail_fixes (org_id, user_id, lat, lng, accuracy_m, speed_mps, heading_deg, recorded_at)
    SELECT :org_id, user_id, 45 + age_s * 1e-5, 13 + random() * 1e-4, 5, 1.1, 180,
        CAST(:now AS timestamptz) - age_s * interval '1 s'
    FROM unnest(CAST(:user_ids AS text[])) user_id, generate_series(1, :day_s, :interval_s) age_s"""
LOG_STATEMENT = """
    INSERT INTO transmissions (id, org_id, channel_id, speaker_id, started_at, duration_ms, kind)
    SELECT gen_random_uuid(), :org_id, channel_id, 'u_' || 1 + age_s % :member_count,
        CAST(:now AS timestamptz) - age_s * interval '1 s', 4000, 'normal'
    FROM unnest(CAST(:channel_ids AS text[])) channel_id, generate_series(1, :day_s, :interval_s) age_s"""
RESET_STATEMENTS = (
    "UPDATE organisations SET plan = 'premium', owner_id = 'u_1' WHERE id = :org_id",
    "DELETE FROM organisations WHERE id <> :org_id",
    "DELETE FROM channels WHERE created_by IS DISTINCT FROM 'u_1'",
    "DELETE FROM invites WHERE created_by IS DISTINCT FROM 'u_1'",
    "DELETE FROM users WHERE email IS NOT NULL",
)


def list_successful_rows():
    """Return the first row of each route that some caller is allowed. Deleting the organisation is last."""
    rows = {}
    for row in ROUTE_TABLE:
        if min(row.statuses) < 300:
            rows.setdefault(row.route, row)
    return sorted(rows.values(), key=lambda row: row.route == "DELETE /orgs/{org_id}")


@dataclass
class LargeTeam:
    server: RunningServer
    member_count: int

    async def populate(self):
        """Add the members, and a channel, an invite and a closed SOS alert for every ten of them."""
        await self._execute(*POPULATE_STATEMENTS)

    async def add_history(self, *, user_ids, channel_ids, interval_s):
        """Add a day of fixes for `user_ids` and of transmissions on `channel_ids`."""
        values = {"user_ids": user_ids, "channel_ids": channel_ids, "interval_s": interval_s, "day_s": DAY_S}
        await self._execute(TRAIL_STATEMENT, LOG_STATEMENT, **values)

    async def create_scene(self, row):
        """Replace the previous scene's accounts and channels, and choose a caller that `row` allows."""
        server = self.server
        await self._execute(*RESET_STATEMENTS)
        owner, supervisor, member, target = [
            await add_member(server, ORG_ID, role=role)
            for role in (Role.OWNER, Role.SUPERVISOR, Role.MEMBER, Role.MEMBER)
        ]
        await self._execute("UPDATE organisations SET owner_id = :owner_id", owner_id=owner.id)
        channel_id = await create_channel(server, ORG_ID, "Yard", created_by=owner.id)
        private_id = await create_channel(server, ORG_ID, "Leads", created_by=owner.id, is_private=True)
        team = Team(ORG_ID, channel_id, private_id, owner, supervisor, member)
        actor_name = next(name for name, status in zip(ACTORS, row.statuses, strict=True) if status < 300)
        values = {"org_id": ORG_ID, "channel_id": channel_id, "user_id": target.id, "alert_id": str(uuid4())}
        scene = Scene(server, team, getattr(team, actor_name), target, values)
        if row.arrange:
            await row.arrange(scene)
        return scene

    async def _execute(self, *statements, **values):
        values |= {"org_id": ORG_ID, "member_count": self.member_count, "now": self.server.clock.get_time()}
        async with self.server.context.database.begin() as session:
            for statement in statements:
                await session.execute(text(statement), values)
