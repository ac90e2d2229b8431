from walkie.routes import health

ROUTERS = (health.router,)
