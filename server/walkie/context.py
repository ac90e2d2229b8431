from dataclasses import dataclass

from walkie.adapters import Adapters
from walkie.adapters.clock import Clock
from walkie.database import Database
from walkie.services.location_writer import LocationWriter
from walkie.services.mail import Mailer
from walkie.services.presence import PresenceReader
from walkie.services.push_delivery import PushDelivery
from walkie.services.rate_limits import RateLimiter
from walkie.settings import Settings


@dataclass(frozen=True, kw_only=True)
class AppContext:
    """The long-lived objects of one application, stored in `app.state.context`."""

    settings: Settings
    adapters: Adapters
    database: Database
    presence: PresenceReader
    mailer: Mailer
    push_delivery: PushDelivery
    rate_limiter: RateLimiter
    location_writer: LocationWriter

    @property
    def clock(self) -> Clock:
        return self.adapters.clock
