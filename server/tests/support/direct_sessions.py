async def call_user(org_id, caller, callee, kind="direct"):
    return await caller.post(f"/orgs/{org_id}/direct-sessions", json={"userId": callee.id, "kind": kind})


async def ring_user(org_id, caller, callee, kind="direct"):
    """Return the id of a new ringing session."""
    return (await call_user(org_id, caller, callee, kind)).raise_for_status().json()["id"]


async def start_active_session(org_id, caller, callee, kind="direct"):
    direct_id = await ring_user(org_id, caller, callee, kind)
    (await callee.post(f"/direct-sessions/{direct_id}/accept")).raise_for_status()
    return direct_id


async def get_state(account, direct_id):
    return (await account.get(f"/direct-sessions/{direct_id}")).raise_for_status().json()["state"]
