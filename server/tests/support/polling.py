import asyncio

POLL_TIMEOUT_S = 60
POLL_INTERVAL_S = 0.05


async def wait_until(check_condition):
    """Poll a coroutine function, for a change in another process that sends no event."""
    async with asyncio.timeout(POLL_TIMEOUT_S):
        while not await check_condition():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_S)
