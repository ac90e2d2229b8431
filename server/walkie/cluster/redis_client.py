from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import RedisError

REDIS_TIMEOUT_S = 2
REDIS_ERRORS = (RedisError, OSError)


def create_redis_client(redis_url: str) -> Redis:
    pool = BlockingConnectionPool.from_url(
        redis_url,
        protocol=2,
        socket_timeout=REDIS_TIMEOUT_S,
        socket_connect_timeout=REDIS_TIMEOUT_S,
        # A silent retry would repeat audio, or hide from the broker that a subscription had a gap.
        retry=Retry(NoBackoff(), 0),
    )
    return Redis.from_pool(pool)
