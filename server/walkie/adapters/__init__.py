from collections.abc import Mapping
from dataclasses import dataclass, field

from walkie.adapters.clock import Clock, SystemClock
from walkie.adapters.file_storage import DiskFileStorage, FileStorage
from walkie.adapters.mail_sender import MailSender, SmtpMailSender
from walkie.adapters.oidc_client import OidcClient
from walkie.adapters.oidc_providers import create_oidc_clients
from walkie.adapters.push_sender import GatewayPushSender, PushSender
from walkie.adapters.sign_in_provider import SignInProvider
from walkie.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Adapters:
    clock: Clock
    file_storage: FileStorage
    # None when SMTP is not configured: emailed codes and invites are then unavailable.
    mail_sender: MailSender | None
    # None when no push gateway is configured: only running apps then notify.
    push_sender: PushSender | None
    oidc_clients: Mapping[str, OidcClient]
    # Providers besides the emailed code and OpenID Connect, by the name in `POST /auth/{provider}`.
    sign_in_providers: Mapping[str, SignInProvider] = field(default_factory=dict)


def create_push_sender(settings: Settings, clock: Clock) -> PushSender | None:
    if settings.push_gateway_url is None or settings.push_gateway_secret is None:
        return None
    return GatewayPushSender(
        url=str(settings.push_gateway_url), secret=settings.push_gateway_secret, clock=clock
    )


def create_adapters(settings: Settings) -> Adapters:
    """Return the production adapters. Only entry points call this."""
    clock = SystemClock()
    return Adapters(
        clock=clock,
        file_storage=DiskFileStorage(settings.upload_directory),
        mail_sender=SmtpMailSender(settings.smtp_host, settings) if settings.smtp_host else None,
        push_sender=create_push_sender(settings, clock),
        oidc_clients=create_oidc_clients(settings, clock),
    )
