from uuid import uuid4


async def post_alert(team, **fields):
    """Post an alert as the team's member, from the public channel."""
    body = {"id": str(uuid4()), "channelKey": team.channel_id, **fields}
    return await team.member.post(f"/orgs/{team.org_id}/sos-alerts", json=body)


async def send_alert(team, **fields):
    return (await post_alert(team, **fields)).raise_for_status().json()


def get_alert_path(alert):
    return f"/orgs/{alert['orgId']}/sos-alerts/{alert['id']}"


async def change_alert(account, alert, action):
    return await account.post(f"{get_alert_path(alert)}/{action}")
