"""The expected status of each route for: owner, supervisor, member, removed member, non-member, anonymous."""

from collections.abc import Callable
from typing import NamedTuple

from tests.permissions import scene
from tests.support.images import encode_image


class Row(NamedTuple):
    statuses: tuple[int, int, int, int, int, int]
    route: str
    body: dict | None = None
    arrange: Callable | None = None
    # Further arguments of the request, such as `params` or `files`.
    options: dict | None = None


ORG = "/orgs/{org_id}"
MEMBER = "/orgs/{org_id}/members/{user_id}"
CHANNEL = "/channels/{channel_id}"
DIRECT = "/direct-sessions/{direct_id}"
ALERT = "/orgs/{org_id}/sos-alerts/{alert_id}"
AUTHORIZATION = {"redirectUri": "pushtalkwalkie://sign-in-callback", "codeChallenge": "a" * 43}
PHOTO = {"files": {"file": ("photo.jpg", encode_image())}}

# fmt: off
ROUTE_TABLE = [
    # Public. No provider or mail server is configured here, so everyone gets the same refusal.
    Row((200, 200, 200, 200, 200, 200), "GET /health"),
    Row((200, 200, 200, 200, 200, 200), "GET /health/live"),
    Row((200, 200, 200, 200, 200, 200), "GET /auth/providers"),
    Row((409, 409, 409, 409, 409, 409), "POST /auth/email/code", {"email": "{user_id}@example.com"}),
    Row((404, 404, 404, 404, 404, 404), "POST /auth/{provider}", {}),
    Row((404, 404, 404, 404, 404, 404), "POST /auth/{provider}/authorize", AUTHORIZATION),
    Row((404, 404, 404, 404, 404, 404), "GET /auth/{provider}/callback", options={"params": {"state": "a"}}),
    Row((404, 404, 404, 404, 404, 404), "POST /auth/{provider}/callback", options={"data": {"state": "a"}}),

    # Account. The non-member owns another organisation.
    Row((200, 200, 200, 200, 200, 401), "POST /auth/refresh"),
    Row((204, 204, 204, 204, 204, 401), "POST /auth/sign-out"),
    Row((200, 200, 200, 200, 200, 401), "GET /me"),
    Row((200, 200, 200, 200, 200, 401), "PUT /me", {"displayName": "New Name"}),
    Row((200, 200, 200, 200, 200, 401), "PUT /me/language", {"language": "de"}),
    Row((409, 204, 204, 204, 409, 401), "DELETE /me"),
    Row((200, 200, 200, 200, 200, 401), "GET /me/export"),
    Row((200, 200, 200, 200, 200, 401), "PUT /me/photo", options=PHOTO),
    Row((200, 200, 200, 200, 200, 401), "DELETE /me/photo"),
    Row((200, 200, 200, 404, 404, 401), "GET /users/{user_id}/photo", None, scene.add_target_photo),

    # Organisations
    Row((200, 200, 200, 200, 200, 401), "GET /orgs"),
    Row((201, 201, 201, 201, 201, 401), "POST /orgs", {"name": "New"}),
    Row((200, 200, 200, 403, 403, 401), f"GET {ORG}"),
    Row((200, 403, 403, 403, 403, 401), f"PATCH {ORG}", {"name": "New", "plan": "free"}),
    Row((200, 403, 403, 403, 403, 401), f"POST {ORG}/transfer", {"userId": "{user_id}"}),
    Row((204, 403, 403, 403, 403, 401), f"DELETE {ORG}"),

    # Members
    Row((200, 200, 200, 403, 403, 401), f"GET {ORG}/members"),
    Row((200, 403, 403, 403, 403, 401), f"PATCH {MEMBER}", {"role": "supervisor"}),
    Row((403, 403, 403, 403, 403, 401), f"PATCH {MEMBER}", {"role": "owner"}),
    Row((200, 403, 403, 403, 403, 401), f"PATCH {MEMBER}", {"role": "member"}, scene.target_supervisor),
    Row((403, 403, 403, 403, 403, 401), f"PATCH {MEMBER}", {"role": "member"}, scene.target_owner),
    Row((204, 204, 403, 403, 403, 401), f"DELETE {MEMBER}"),
    Row((204, 403, 403, 403, 403, 401), f"DELETE {MEMBER}", None, scene.target_supervisor),
    Row((409, 403, 403, 403, 403, 401), f"DELETE {MEMBER}", None, scene.target_owner),
    Row((409, 204, 204, 403, 403, 401), f"DELETE {MEMBER}", None, scene.target_self),
    Row((204, 204, 403, 403, 403, 401), f"POST {MEMBER}/move", {"channelId": "{channel_id}"}),
    Row((403, 403, 403, 403, 403, 401), f"POST {MEMBER}/move", {"channelId": "{channel_id}"},
        scene.use_free_plan),

    # Invites
    Row((201, 201, 403, 403, 403, 401), "POST /invites", {"orgId": "{org_id}", "role": "member"}),
    Row((201, 201, 403, 403, 403, 401), "POST /invites", {"orgId": "{org_id}"}, scene.use_free_plan),
    Row((201, 403, 403, 403, 403, 401), "POST /invites", {"orgId": "{org_id}", "role": "supervisor"}),
    Row((403, 403, 403, 403, 403, 401), "POST /invites", {"orgId": "{org_id}", "role": "owner"}),
    Row((200, 200, 403, 403, 403, 401), f"GET {ORG}/invites"),
    Row((200, 200, 200, 403, 200, 401), "GET /invites/{code}", None, scene.add_member_invite),
    Row((200, 200, 200, 403, 200, 401), "POST /orgs/join", {"code": "{code}"}, scene.add_member_invite),
    Row((204, 204, 403, 403, 403, 401), "DELETE /invites/{code}", None, scene.add_member_invite),
    Row((204, 403, 403, 403, 403, 401), "DELETE /invites/{code}", None, scene.add_supervisor_invite),

    # Channels
    Row((200, 200, 200, 403, 403, 401), f"GET {ORG}/channels"),
    Row((201, 201, 403, 403, 403, 401), f"POST {ORG}/channels", {"name": "New"}),
    Row((201, 201, 201, 403, 403, 401), f"POST {ORG}/channels", {"name": "New"}, scene.use_free_plan),
    Row((200, 200, 200, 404, 404, 401), f"GET {CHANNEL}"),
    Row((200, 200, 404, 404, 404, 401), f"GET {CHANNEL}", None, scene.use_private_channel),
    Row((200, 200, 403, 404, 404, 401), f"PATCH {CHANNEL}", {"name": "New", "isDispatch": True}),
    Row((403, 403, 403, 404, 404, 401), f"PATCH {CHANNEL}", {"isDispatch": True}, scene.use_free_plan),
    Row((204, 204, 403, 404, 404, 401), f"DELETE {CHANNEL}"),
    Row((200, 200, 404, 404, 404, 401), f"GET {CHANNEL}/members", None, scene.use_private_channel),
    Row((204, 204, 403, 404, 404, 401), f"PUT {CHANNEL}/members/{{user_id}}"),
    Row((204, 204, 404, 404, 404, 401), f"PUT {CHANNEL}/members/{{user_id}}", None,
        scene.use_private_channel),
    Row((204, 204, 404, 404, 404, 401), f"DELETE {CHANNEL}/members/{{user_id}}", None,
        scene.use_private_channel),
    Row((200, 200, 200, 404, 404, 401), f"GET {CHANNEL}/transmissions"),
    Row((200, 200, 404, 404, 404, 401), f"GET {CHANNEL}/transmissions", None, scene.use_private_channel),

    # Direct talk
    Row((200, 200, 200, 403, 403, 401), f"GET {ORG}/direct-sessions"),
    Row((201, 201, 201, 403, 403, 401), f"POST {ORG}/direct-sessions",
        {"userId": "{user_id}", "kind": "direct"}),
    Row((201, 201, 403, 403, 403, 401), f"POST {ORG}/direct-sessions",
        {"userId": "{user_id}", "kind": "adminCall"}),
    Row((403, 403, 403, 403, 403, 401), f"POST {ORG}/direct-sessions",
        {"userId": "{user_id}", "kind": "adminCall"}, scene.use_free_plan),
    Row((204, 204, 204, 403, 403, 401), f"POST {ORG}/direct-sessions/seen"),
    Row((404, 404, 200, 404, 404, 401), f"GET {DIRECT}", None, scene.call_member),
    Row((404, 404, 200, 404, 404, 401), f"GET {DIRECT}/transmissions", None, scene.talk_with_member),
    Row((404, 404, 200, 404, 404, 401), f"POST {DIRECT}/accept", None, scene.call_member),
    Row((404, 404, 200, 404, 404, 401), f"POST {DIRECT}/decline", None, scene.call_member),
    Row((404, 404, 200, 404, 404, 401), f"POST {DIRECT}/end", None, scene.talk_with_member),

    # Location
    Row((200, 200, 200, 403, 403, 401), f"GET {ORG}/locations"),
    Row((200, 200, 200, 403, 403, 401), f"POST {ORG}/locations", {"fixes": []}),
    Row((200, 200, 403, 403, 403, 401), f"GET {MEMBER}/trail"),
    Row((403, 403, 403, 403, 403, 401), f"GET {MEMBER}/trail", None, scene.use_free_plan),
    Row((200, 200, 200, 403, 403, 401), f"GET {MEMBER}/trail", None, scene.target_self),

    # SOS and push. The team's member is the sender.
    Row((204, 204, 204, 204, 204, 401), "POST /devices", {"token": "{user_id}", "platform": "ios"}),
    Row((204, 204, 204, 204, 204, 401), "POST /push-receipts", {"type": "direct.ringing", "sessionId": "x"}),
    Row((200, 200, 200, 200, 200, 401), "GET /me/sos-alerts"),
    Row((200, 200, 200, 403, 403, 401), f"GET {ORG}/sos-alerts"),
    Row((201, 201, 201, 403, 403, 401), f"POST {ORG}/sos-alerts", {"id": "{alert_id}"}),
    Row((403, 403, 403, 403, 403, 401), f"POST {ORG}/sos-alerts", {"id": "{alert_id}"}, scene.use_free_plan),
    Row((200, 200, 200, 403, 403, 401), f"GET {ALERT}", None, scene.open_alert),
    Row((403, 403, 200, 403, 403, 401), f"PATCH {ALERT}", {"note": "Hurt"}, scene.open_alert),
    Row((403, 403, 200, 403, 403, 401), f"POST {ALERT}/cancel", None, scene.open_alert),
    Row((200, 200, 403, 403, 403, 401), f"POST {ALERT}/acknowledge", None, scene.open_alert),
    Row((200, 200, 403, 403, 403, 401), f"POST {ALERT}/resolve", None, scene.acknowledge_alert),
]
# fmt: on
