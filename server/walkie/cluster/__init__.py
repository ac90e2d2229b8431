"""What server processes share: a store and a broker, in Redis or, for a single process, in memory."""

from urllib.parse import urlsplit

from walkie.cluster.interfaces import Broker, Store
from walkie.cluster.memory import MemoryBroker, MemoryStore
from walkie.cluster.redis_broker import RedisBroker
from walkie.cluster.redis_store import RedisStore
from walkie.settings import Settings


def create_backends(settings: Settings) -> tuple[Store, Broker]:
    if settings.redis_url is None:
        return MemoryStore(), MemoryBroker()
    # Pub/sub ignores Redis's database number, so the PostgreSQL database's name separates deployments.
    prefix = f"walkie:{urlsplit(settings.database_url).path.lstrip('/')}:"
    return RedisStore(settings.redis_url, prefix), RedisBroker(settings.redis_url, prefix)
