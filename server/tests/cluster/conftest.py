"""Tests of what only several nodes show. They need `redis-server`, and are collected only with --cluster."""

import pytest


@pytest.fixture
async def speaker(sockets, team):
    """The member's socket on `server.peer`, joined to the public channel."""
    return await sockets.connect(team.member, team.org_id, team.channel_id)


@pytest.fixture
async def listener(sockets, team, speaker):
    """The owner's socket on `server`, joined to the public channel."""
    return await sockets.connect(team.owner, team.org_id, team.channel_id)
