"""The people and rows that each case of the permission tables runs against."""

from dataclasses import dataclass
from uuid import uuid4

from tests.support.factories import Team, add_member, create_invite, create_team
from tests.support.images import upload_photo
from tests.support.server import Account, RunningServer
from tests.support.sos import change_alert, send_alert
from walkie.models import Role

# The order of the expected outcomes in every row.
ACTORS = ("owner", "supervisor", "member", "removed", "non_member", "anonymous")


@dataclass
class Scene:
    """A premium team. `target` is a further member to act on; `values` fills a case's `{placeholders}`."""

    server: RunningServer
    team: Team
    actor: Account | None
    target: Account
    values: dict[str, str]

    @property
    def headers(self):
        return self.actor.headers if self.actor else {}

    async def send_request(self, row):
        method, path = row.route.split()
        return await self.server.client.request(
            method,
            self.fill_placeholders(path),
            headers=self.headers,
            json=self.fill_placeholders(row.body),
            **(row.options or {}),
        )

    def fill_placeholders(self, template):
        if isinstance(template, dict):
            return {key: self.fill_placeholders(value) for key, value in template.items()}
        if isinstance(template, list):
            return [self.fill_placeholders(item) for item in template]
        return template.format(**self.values) if isinstance(template, str) else template


async def create_scene(server, actor_name, arrange=None):
    team = await create_team(server)
    target = await add_member(server, team.org_id, "Tess Target")
    if actor_name == "removed":
        # A former supervisor, removed after `arrange`, so that any right that outlives a removal shows.
        actor = await add_member(server, team.org_id, "Rex Removed", Role.SUPERVISOR)
    elif actor_name == "non_member":
        actor = (await create_team(server)).owner
    else:
        actor = None if actor_name == "anonymous" else getattr(team, actor_name)
    values = {
        "org_id": team.org_id,
        "channel_id": team.channel_id,
        "user_id": target.id,
        "alert_id": str(uuid4()),
        "provider": "unknown",
    }
    scene = Scene(server, team, actor, target, values)
    if arrange:
        await arrange(scene)
    if actor_name == "removed":
        (await team.owner.delete(f"/orgs/{team.org_id}/members/{actor.id}")).raise_for_status()
    return scene


async def use_private_channel(scene):
    scene.values["channel_id"] = scene.team.private_channel_id


async def use_dispatch_channel(scene):
    response = await scene.team.owner.patch(f"/channels/{scene.team.channel_id}", json={"isDispatch": True})
    response.raise_for_status()


async def use_free_plan(scene):
    (await scene.team.owner.patch(f"/orgs/{scene.team.org_id}", json={"plan": "free"})).raise_for_status()


async def target_owner(scene):
    scene.values["user_id"] = scene.team.owner.id


async def target_supervisor(scene):
    scene.values["user_id"] = (await add_member(scene.server, scene.team.org_id, role=Role.SUPERVISOR)).id


async def target_self(scene):
    scene.values["user_id"] = (scene.actor or scene.target).id


async def add_member_invite(scene):
    scene.values["code"] = await create_invite(scene.team.owner, scene.team.org_id)


async def add_supervisor_invite(scene):
    scene.values["code"] = await create_invite(scene.team.owner, scene.team.org_id, role="supervisor")


async def add_target_photo(scene):
    (await upload_photo(scene.target)).raise_for_status()


async def call_member(scene):
    """The target calls the team's member, so nobody else is a party."""
    response = await scene.target.post(
        f"/orgs/{scene.team.org_id}/direct-sessions", json={"userId": scene.team.member.id, "kind": "direct"}
    )
    scene.values["direct_id"] = response.raise_for_status().json()["id"]


async def talk_with_member(scene):
    await call_member(scene)
    (await scene.team.member.post(f"/direct-sessions/{scene.values['direct_id']}/accept")).raise_for_status()


async def open_alert(scene):
    return await send_alert(scene.team, id=scene.values["alert_id"])


async def acknowledge_alert(scene):
    (await change_alert(scene.team.owner, await open_alert(scene), "acknowledge")).raise_for_status()
