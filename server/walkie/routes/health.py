import asyncio
from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from walkie.database import UNAVAILABLE_ERRORS
from walkie.errors import DatabaseUnavailableError
from walkie.routes.dependencies import Context
from walkie.schemas.base import Schema

DATABASE_TIMEOUT_S = 5

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(context: Context) -> HealthResponse:
    try:
        async with asyncio.timeout(DATABASE_TIMEOUT_S), context.database.begin() as session:
            await session.execute(select(1))
    except UNAVAILABLE_ERRORS as error:
        raise DatabaseUnavailableError("the database does not answer") from error
    return HealthResponse(status="ok")


@router.get("/health/live")
async def get_liveness() -> HealthResponse:
    """Answers without the database, whose outage a restart would not end while it would cut off audio."""
    return HealthResponse(status="ok")
