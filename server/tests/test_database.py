import pytest

from walkie.services.events import AccessChanged, queue_event


class RecordingPublisher:
    def __init__(self):
        self.events = []

    async def publish(self, event):
        self.events.append(event)


@pytest.fixture
def publisher(server):
    recording_publisher = RecordingPublisher()
    server.context.database.add_publisher(recording_publisher)
    return recording_publisher


async def test_event_is_published_only_after_commit(server, publisher):
    async with server.context.database.begin() as session:
        queue_event(session, AccessChanged("org_1"))
        assert publisher.events == []

    assert publisher.events == [AccessChanged("org_1")]


async def test_rollback_discards_queued_events(server, publisher):
    async def queue_and_fail():
        async with server.context.database.begin() as session:
            queue_event(session, AccessChanged("org_1"))
            raise RuntimeError("rollback")

    with pytest.raises(RuntimeError):
        await queue_and_fail()

    assert publisher.events == []


async def test_health_is_ok_when_the_database_answers(server, team):
    response = await server.client.get("/health")

    assert response.status_code == 200
