from typing import Annotated

from fastapi import Body

from dev.server.application import create_dev_app, run_dev_server
from dev.server.settings import DevSettings
from e2e.server.offset_clock import OffsetClock

# A developer's server/.env must not send test mail or sign-ins to real services.
settings = DevSettings(_env_file=None, seed_demo_data=False)
clock = OffsetClock()
app = create_dev_app(settings, clock)


@app.post("/e2e/clock/advance", status_code=204)
async def advance_clock(duration_ms: Annotated[int, Body(alias="durationMs", ge=0, embed=True)]) -> None:
    clock.advance(duration_ms)


@app.post("/e2e/clock/reset", status_code=204)
async def reset_clock() -> None:
    clock.reset_wall_time()


run_dev_server(app, settings)
