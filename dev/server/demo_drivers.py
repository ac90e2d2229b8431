"""Moves the demo people who have no login along computed routes, so that the map is alive."""

import asyncio
import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import pairwise

from sqlalchemy import select

from dev.server.demo_data import COURIERS, RIDERS
from walkie.context import AppContext
from walkie.models import User
from walkie.schemas.location import FixUpload, LocationUpload

CENTRE_LAT, CENTRE_LNG = 53.5436, 9.9805
METRES_PER_LATITUDE_DEGREE = 111_195
REPORT_INTERVAL = timedelta(seconds=5)
INITIAL_FIX_COUNT = 36


@dataclass(frozen=True)
class Driver:
    org_id: str
    email: str
    # The corners of a closed route, in metres east and north of the centre.
    route: tuple[tuple[float, float], ...]
    speed_mps: float
    battery_level: float
    accuracy_m: float = 6
    # Above two minutes the marker is stale.
    report_delay: timedelta = timedelta()


DRIVERS = (
    Driver(COURIERS.id, "tara@example.com", ((100, 100), (700, 250), (550, 900), (-50, 750)), 11.6, 0.66),
    Driver(COURIERS.id, "sam@example.com", ((-700, -900), (0, -750), (-100, -300), (-800, -450)), 5, 0.41),
    Driver(COURIERS.id, "amir@example.com", ((-600, 1300), (-500, 1300)), 0, 0.92, accuracy_m=140),
    Driver(COURIERS.id, "jo@example.com", ((650, -1300), (700, -1300)), 0, 0.04, 12, timedelta(minutes=6)),
    Driver(RIDERS.id, "kit@example.com", ((0, 0), (2600, 900), (3100, 3800), (-400, 2900)), 22, 0.8),
)


def create_fix(driver: Driver, time: datetime) -> FixUpload:
    """Return the driver's fix at `time`. It depends on nothing else, so a restart continues the drive."""
    legs = list(pairwise((*driver.route, driver.route[0])))
    remaining_m = time.timestamp() * driver.speed_mps % sum(math.dist(*leg) for leg in legs)
    for start, end in legs:
        if remaining_m <= math.dist(start, end):
            break
        remaining_m -= math.dist(start, end)
    heading = math.atan2(end[0] - start[0], end[1] - start[1])
    east_m = start[0] + remaining_m * math.sin(heading)
    north_m = start[1] + remaining_m * math.cos(heading)
    return FixUpload(
        lat=CENTRE_LAT + north_m / METRES_PER_LATITUDE_DEGREE,
        lng=CENTRE_LNG + east_m / METRES_PER_LATITUDE_DEGREE / math.cos(math.radians(CENTRE_LAT)),
        accuracy_m=driver.accuracy_m,
        speed_mps=driver.speed_mps,
        heading_deg=math.degrees(heading) % 360,
        battery_level=driver.battery_level,
        recorded_at=time,
    )


async def drive_route(context: AppContext, driver: Driver) -> None:
    async with context.database.begin() as session:
        user_id = await session.scalar(select(User.id).where(User.email == driver.email))
    fix_count = INITIAL_FIX_COUNT
    while user_id:
        time = context.clock.get_time() - driver.report_delay
        upload = LocationUpload(
            fixes=[create_fix(driver, time - index * REPORT_INTERVAL) for index in range(fix_count)]
        )
        await context.location_writer.record_upload(upload, org_id=driver.org_id, user_id=user_id)
        fix_count = 1
        await asyncio.sleep(REPORT_INTERVAL.total_seconds())


@asynccontextmanager
async def run_demo_drivers(context: AppContext) -> AsyncIterator[None]:
    tasks = [asyncio.create_task(drive_route(context, driver)) for driver in DRIVERS]
    try:
        yield
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
