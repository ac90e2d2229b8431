from dataclasses import replace

import pytest
import uvloop

from tests.support.clock import ManualClock
from tests.support.cluster import RunningCluster
from tests.support.database import create_temporary_database, delete_all_rows
from tests.support.database_proxy import DatabaseProxy
from tests.support.factories import create_team
from tests.support.redis_server import RedisServer
from tests.support.server import RunningServer
from tests.support.sockets import SocketFactory
from walkie.adapters import create_adapters
from walkie.migration import migrate_database
from walkie.models import Plan
from walkie.settings import Settings


class IsolatedSettings(Settings):
    """Ignores the developer's environment and .env file."""

    @classmethod
    def settings_customise_sources(cls, settings_cls, init_settings, **other_sources):
        return (init_settings,)


def pytest_addoption(parser):
    parser.addoption(
        "--cluster", action="store_true", help="split clients over two nodes; needs redis-server"
    )


def pytest_ignore_collect(collection_path, config):
    return (collection_path.name == "cluster" and not config.getoption("--cluster")) or None


def pytest_asyncio_loop_factories(config, item):
    return {"uvloop": uvloop.new_event_loop}


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture
async def database_proxy(database_url):
    proxy = DatabaseProxy(database_url)
    await proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
def clock():
    return ManualClock()


@pytest.fixture
async def redis_server(request, tmp_path):
    """None without --cluster."""
    if not request.config.getoption("--cluster"):
        yield None
        return
    running_redis = RedisServer(tmp_path)
    await running_redis.start()
    yield running_redis
    await running_redis.kill()


@pytest.fixture
def settings(database_url, redis_server, tmp_path):
    return IsolatedSettings(
        redis_url=redis_server and redis_server.url,
        database_url=database_url,
        session_secret="test-secret-of-at-least-32-characters",
        public_url="http://127.0.0.1",
        web_app_url="https://app.example.com",
        upload_directory=tmp_path / "uploads",
    )


@pytest.fixture
def adapters(settings, clock):
    return replace(create_adapters(settings), clock=clock)


@pytest.fixture
async def server(settings, adapters):
    await delete_all_rows(settings.database_url)
    running_server = (RunningCluster if settings.redis_url else RunningServer)(settings, adapters)
    await running_server.start()
    yield running_server
    await running_server.close()


@pytest.fixture
async def sockets(server):
    factory = SocketFactory(server)
    yield factory
    factory.close()


@pytest.fixture
async def team(server):
    return await create_team(server)


@pytest.fixture
async def free_team(server):
    return await create_team(server, Plan.FREE)
