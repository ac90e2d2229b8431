import pytest


@pytest.fixture
async def speaker(sockets, team):
    """The member's socket, joined to the public channel."""
    return await sockets.connect(team.member, team.org_id, team.channel_id)


@pytest.fixture
async def listener(sockets, team):
    """The owner's socket, joined to the public channel."""
    return await sockets.connect(team.owner, team.org_id, team.channel_id)
