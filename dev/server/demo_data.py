"""The demo organisations. The first person of each is its owner."""

from dataclasses import dataclass

from walkie.models import Plan, Role


@dataclass(frozen=True)
class DemoPerson:
    email: str
    display_name: str
    callsign: str | None = None
    role: Role = Role.MEMBER
    has_login: bool = False


@dataclass(frozen=True)
class DemoChannel:
    name: str
    is_private: bool = False
    is_dispatch: bool = False


@dataclass(frozen=True)
class DemoOrganisation:
    id: str
    name: str
    plan: Plan
    people: tuple[DemoPerson, ...]
    channels: tuple[DemoChannel, ...]


SCRIPTED_MEMBER = DemoPerson("robin@example.com", "Robin (demo voice)", "DEMO")
SCRIPTED_CHANNEL = DemoChannel("Say hello")

COURIERS = DemoOrganisation(
    id="org_demo_couriers",
    name="Harbour Couriers",
    plan=Plan.PREMIUM,
    people=(
        DemoPerson("maya@example.com", "Maya Okafor", "BASE", Role.OWNER, has_login=True),
        DemoPerson("tara@example.com", "Tara Wu", "VAN1", Role.SUPERVISOR),
        DemoPerson("luis@example.com", "Luis Bravo", "VAN7", has_login=True),
        DemoPerson("amir@example.com", "Amir Khan", "VAN3"),
        DemoPerson("jo@example.com", "Jo Novak", "BIKE5"),
        DemoPerson("sam@example.com", "Sam Reyes", "BIKE2"),
        SCRIPTED_MEMBER,
    ),
    channels=(
        SCRIPTED_CHANNEL,
        DemoChannel("Yard"),
        DemoChannel("North route", is_dispatch=True),
        DemoChannel("South route", is_dispatch=True),
        DemoChannel("Shift leads", is_private=True),
        DemoChannel("Workshop"),
    ),
)

RIDERS = DemoOrganisation(
    id="org_demo_riders",
    name="Sunday Riders",
    plan=Plan.FREE,
    people=(
        DemoPerson("nina@example.com", "Nina Berg", "LEAD", Role.OWNER, has_login=True),
        DemoPerson("omar@example.com", "Omar Haddad", "SWEEP", has_login=True),
        DemoPerson("kit@example.com", "Kit Larsen"),
        SCRIPTED_MEMBER,
    ),
    channels=(SCRIPTED_CHANNEL, DemoChannel("Ride"), DemoChannel("Coffee stop")),
)

DEMO_ORGANISATIONS = (COURIERS, RIDERS)
