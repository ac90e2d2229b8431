from dataclasses import replace

import pytest
from pydantic import SecretStr

from tests.support.push_gateway import GATEWAY_SECRET, PushGateway
from walkie.adapters.push_sender import GatewayPushSender


@pytest.fixture
async def gateway():
    push_gateway = PushGateway()
    await push_gateway.start()
    yield push_gateway
    push_gateway.close()


@pytest.fixture
def gateway_timeout_s():
    return 60


@pytest.fixture
def adapters(adapters, gateway, gateway_timeout_s, clock):
    sender = GatewayPushSender(
        url=gateway.url, secret=SecretStr(GATEWAY_SECRET), clock=clock, timeout_s=gateway_timeout_s
    )
    return replace(adapters, push_sender=sender)


@pytest.fixture
def deliver_pushes(server, gateway):
    """Returns a function that delivers what is due after `delay`, and returns every accepted payload."""

    async def deliver(delay=0):
        await server.context.push_delivery.wait_until_idle()
        server.clock.advance(delay)
        server.context.push_delivery.start_delivery()
        await server.context.push_delivery.wait_until_idle()
        return gateway.accepted_payloads

    return deliver
