from walkie.routes import channel_moves, direct_sessions, health

ROUTERS = (
    health.router,
    channel_moves.router,
    direct_sessions.router,
)
