from walkie.routes import (
    auth,
    channel_moves,
    channels,
    devices,
    direct_sessions,
    health,
    invites,
    locations,
    members,
    organisations,
    sos_alerts,
    users,
)

ROUTERS = (
    health.router,
    auth.router,
    users.router,
    organisations.router,
    members.router,
    invites.router,
    channels.router,
    channel_moves.router,
    direct_sessions.router,
    locations.router,
    sos_alerts.router,
    devices.router,
)
