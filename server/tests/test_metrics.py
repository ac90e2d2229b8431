import socket

import pytest
from prometheus_client.parser import text_string_to_metric_families

from tests.support.factories import create_invite


@pytest.fixture
def settings(settings):
    with socket.create_server(("127.0.0.1", 0)) as probe:
        return settings.model_copy(update={"metrics_port": probe.getsockname()[1]})


async def fetch_metrics(server):
    return (await server.client.get(f"http://127.0.0.1:{server.settings.metrics_port}/metrics")).text


async def fetch_value(server, name, **labels):
    families = text_string_to_metric_families(await fetch_metrics(server))
    samples = [sample for family in families for sample in family.samples]
    return sum(sample.value for sample in samples if sample.name == name and sample.labels == labels)


async def test_public_port_serves_no_metrics(server):
    assert (await server.client.get("/metrics")).status_code == 404


async def test_request_is_counted_by_operation_and_status(server):
    name = "walkie_http_request_duration_seconds_count"
    initial_count = await fetch_value(server, name, operation="get_health", status="200")

    await server.client.get("/health")

    assert await fetch_value(server, name, operation="get_health", status="200") == initial_count + 1


async def test_no_label_holds_a_path_parameter(server, team):
    code = await create_invite(team.owner, team.org_id)
    await team.member.get(f"/invites/{code}")
    await team.member.get(f"/unknown/{code}")

    assert code not in await fetch_metrics(server)


async def test_open_socket_and_its_transmission_are_counted(server, team, sockets):
    initial_count = await fetch_value(server, "walkie_transmissions_total", kind="normal")
    client = await sockets.connect(team.member, team.org_id, team.channel_id)

    await client.request_floor(team.channel_id)
    await client.send("floor.release", channelKey=team.channel_id)
    await client.receive("floor.released")

    assert await fetch_value(server, "walkie_open_sockets") == 1
    assert await fetch_value(server, "walkie_transmissions_total", kind="normal") == initial_count + 1
