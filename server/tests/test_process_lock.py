import asyncio
from unittest.mock import Mock

import asyncpg
import pytest

from tests.support.polling import wait_until
from tests.support.server_process import ServerProcess
from walkie.cluster import process_lock
from walkie.cluster.process_lock import DatabaseInUseError, ProcessLock

LOCK_QUERY = """
    SELECT count(*) FROM pg_locks JOIN pg_database ON pg_database.oid = pg_locks.database
    WHERE locktype = 'advisory' AND datname = current_database() AND granted = $1
"""


@pytest.fixture(autouse=True)
def short_lock_timeout(monkeypatch):
    monkeypatch.setitem(process_lock.SERVER_SETTINGS, "lock_timeout", "1s")


async def wait_for_lock_count(database_url, expected_count, *, is_granted=True):
    connection = await asyncpg.connect(database_url)

    async def has_expected_count():
        return await connection.fetchval(LOCK_QUERY, is_granted) == expected_count

    await wait_until(has_expected_count)
    await connection.close()


async def can_lock(database_url, *, is_shared):
    try:
        async with ProcessLock(database_url, is_shared=is_shared).hold(on_loss=Mock()):
            return True
    except DatabaseInUseError:
        return False


async def test_second_process_without_redis_refuses_to_start_and_says_why(settings):
    second = ServerProcess(settings)

    async with ServerProcess(settings):
        await second.spawn()
        _, output = await second.process.communicate()

    assert second.process.returncode == 1
    assert output.decode().splitlines()[-1] == str(DatabaseInUseError())


@pytest.mark.parametrize(
    ("is_first_shared", "is_second_shared", "is_admitted"),
    [(True, True, True), (True, False, False), (False, True, False)],
)
async def test_processes_coexist_only_if_both_use_redis(
    database_url, is_first_shared, is_second_shared, is_admitted
):
    async with ProcessLock(database_url, is_shared=is_first_shared).hold(on_loss=Mock()):
        assert await can_lock(database_url, is_shared=is_second_shared) is is_admitted


async def test_successor_waits_for_a_process_that_is_shutting_down(database_url, monkeypatch):
    monkeypatch.setitem(process_lock.SERVER_SETTINGS, "lock_timeout", "60s")
    async with ProcessLock(database_url, is_shared=False).hold(on_loss=Mock()):
        successor = asyncio.create_task(can_lock(database_url, is_shared=False))
        await wait_for_lock_count(database_url, 1, is_granted=False)

    assert await successor


async def test_lock_is_retaken_after_a_database_restart(database_url, database_proxy):
    async with ProcessLock(database_proxy.url, is_shared=False).hold(on_loss=Mock()):
        database_proxy.stop()
        await wait_for_lock_count(database_url, 0)

        await database_proxy.start()
        await wait_for_lock_count(database_url, 1)

        assert not await can_lock(database_url, is_shared=False)


async def test_process_whose_lock_was_taken_during_an_outage_is_told_to_stop(database_url, database_proxy):
    loss = asyncio.Event()
    async with ProcessLock(database_proxy.url, is_shared=False).hold(on_loss=loss.set):
        database_proxy.stop()
        await wait_for_lock_count(database_url, 0)

        async with ProcessLock(database_url, is_shared=False).hold(on_loss=Mock()), asyncio.timeout(60):
            await database_proxy.start()
            assert await loss.wait()
