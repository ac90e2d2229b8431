"""Random sequences of events and access changes, checked from each client's point of view."""

import asyncio
import json
from contextlib import AsyncExitStack
from unittest.mock import Mock

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.clock import ManualClock
from walkie.cluster.memory import MemoryBroker, MemoryStore
from walkie.models import (
    Channel,
    DirectSession,
    DirectSessionKind,
    Membership,
    Organisation,
    Plan,
    Role,
)
from walkie.realtime.access import OrganisationAccess
from walkie.realtime.connection import Connection
from walkie.realtime.dispatcher import Dispatcher
from walkie.realtime.hub import Hub
from walkie.realtime.node import Node
from walkie.realtime.peers import Peers
from walkie.realtime.tasks import BackgroundTasks
from walkie.services.events import AccessChanged

DEVICE_USER_IDS = ("ann", "ann", "bob", "cy")
KEYS = st.sampled_from(["public", "private", "direct", "broadcast"])
EVENTS = st.one_of(
    st.fixed_dictionaries({"type": st.sampled_from(["join", "leave", "floor.release"]), "channelKey": KEYS}),
    st.fixed_dictionaries(
        {"type": st.just("floor.request"), "channelKey": KEYS, "kind": st.sampled_from(["normal", "sos"])}
    ),
    st.fixed_dictionaries({"type": st.just("scan"), "channelKeys": st.lists(KEYS, max_size=2)}),
    st.just({"type": "watch", "topics": ["overview"]}),
)
DEVICE_INDEXES = st.integers(0, len(DEVICE_USER_IDS) - 1)
ROLES = st.sampled_from([Role.SUPERVISOR, Role.MEMBER])
OPERATIONS = st.one_of(
    st.tuples(st.just("send_events"), DEVICE_INDEXES, st.lists(EVENTS, min_size=1, max_size=4)),
    st.tuples(st.just("reconnect"), DEVICE_INDEXES),
    st.tuples(st.just("advance_clock"), st.sampled_from([300, 3000])),
    st.tuples(st.just("change_access"), st.sampled_from(Plan), ROLES, st.booleans()),
)


class ClientView:
    """Stands in for a FrameWriter, and fails on any event that contradicts the earlier ones."""

    def __init__(self):
        self.joined_keys = {"broadcast"}
        self.stream_ids = {}

    def write_control(self, frame):
        header_length = 2 if frame[1] < 126 else 4
        match json.loads(frame[header_length:]):
            case {"type": "joined", "channelKey": key}:
                self.joined_keys.add(key)
            case {"type": "left", "channelKey": key}:
                self.joined_keys.discard(key)
                self.stream_ids.pop(key, None)
            case {"type": "floor.granted", "channelKey": key, "streamId": stream_id}:
                assert key in self.joined_keys
                assert self.stream_ids.setdefault(key, stream_id) == stream_id
            case {"type": "floor.released", "channelKey": key, "streamId": stream_id}:
                assert self.stream_ids.pop(key) == stream_id
            case {"type": "audio", "channelKey": key, "streamId": stream_id}:
                assert self.stream_ids[key] == stream_id

    write_audio = write_control


class Simulation:
    """Ann is a supervisor and Cy a member. Bob's role, the plan and Ann's call to Bob can change."""

    def __init__(self):
        self.clock = ManualClock()
        node = Node(
            clock=self.clock,
            tasks=BackgroundTasks(),
            store=MemoryStore(),
            peers=Peers(MemoryBroker()),
            observer=Mock(),
        )
        self.hub = Hub(node, load_access=self._get_access)
        self.devices = {}

    async def _get_access(self, org_id):
        return self.access

    async def change_access(self, plan, bob_role, has_direct_session):
        organisation = Organisation(plan=plan)
        roles = {"ann": Role.SUPERVISOR, "bob": bob_role, "cy": Role.MEMBER}
        direct_session = DirectSession(id="direct", user_a="ann", user_b="bob", kind=DirectSessionKind.DIRECT)
        self.allowed_keys = {
            user_id: {"broadcast", "public"}
            | ({"private"} if role is Role.SUPERVISOR else set())
            | ({"direct"} if has_direct_session and user_id != "cy" else set())
            for user_id, role in roles.items()
        }
        self.access = OrganisationAccess(
            active_memberships=[
                Membership(organisation=organisation, user_id=user_id, role=role)
                for user_id, role in roles.items()
            ],
            channels=[
                Channel(id=key, is_private=key == "private", is_dispatch=True)
                for key in ("public", "private")
            ],
            active_sessions=[direct_session] if has_direct_session else [],
        )
        await self.hub.publish(AccessChanged("org"))

    async def reconnect(self, index):
        if index in self.devices:
            await self.devices[index][2].aclose()
        connection = Connection(
            org_id="org",
            user_id=DEVICE_USER_IDS[index],
            session_id=f"session_{index}",
            is_binary=False,
            writer=ClientView(),
            close_socket=Mock(),
        )
        stack = AsyncExitStack()
        entry = await stack.enter_async_context(self.hub.admit_connection(connection))
        dispatcher = Dispatcher(connection, entry, on_service_event=Mock())
        self.devices[index] = (connection, dispatcher, stack)
        await self.send_events(index, [{"type": "join", "channelKey": key} for key in ("public", "direct")])

    async def send_events(self, index, events):
        for event in events:
            await self.devices[index][1].handle_text(json.dumps(event))

    async def advance_clock(self, duration_ms):
        self.clock.advance(duration_ms)

    async def check_invariants(self):
        floor_keys = {
            device[0].stream.floor.channel_key for device in self.devices.values() if device[0].stream
        }
        for index, (connection, _, _) in self.devices.items():
            view = connection.writer
            assert view.joined_keys <= self.allowed_keys[connection.user_id]
            assert view.stream_ids.keys() == floor_keys & view.joined_keys
            await self.send_events(
                index,
                [{"type": "audio", "channelKey": key, "seq": 0, "payload": "T2dn"} for key in floor_keys],
            )


async def run_simulation(operations):
    simulation = Simulation()
    await simulation.change_access(Plan.PREMIUM, Role.SUPERVISOR, True)
    for index in range(len(DEVICE_USER_IDS)):
        await simulation.reconnect(index)
    for method_name, *arguments in operations:
        await getattr(simulation, method_name)(*arguments)
        await simulation.check_invariants()
    for _, _, stack in simulation.devices.values():
        await stack.aclose()
    return await simulation.hub.get_channel_presence("org")


@settings(derandomize=True, database=None, deadline=None)
@given(operations=st.lists(OPERATIONS, min_size=10, max_size=40))
def test_every_client_sees_a_consistent_and_authorised_stream_of_events(operations):
    assert asyncio.run(run_simulation(operations)) == {}
