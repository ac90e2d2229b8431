"""The OpenID Connect providers that the settings configure, with their differences."""

from datetime import timedelta

import jwt

from walkie.adapters.clock import Clock
from walkie.adapters.oidc_client import OidcClient, OidcConfig
from walkie.settings import Settings

GOOGLE_ISSUER = "https://accounts.google.com"
APPLE_ISSUER = "https://appleid.apple.com"
APPLE_CLIENT_SECRET_LIFETIME = timedelta(minutes=10)


def create_google_config(settings: Settings) -> OidcConfig | None:
    if not (settings.google_client_id and settings.google_client_secret):
        return None
    return OidcConfig(
        display_name="Google",
        issuer=GOOGLE_ISSUER,
        issuer_aliases=("accounts.google.com",),
        client_id=settings.google_client_id,
        get_client_secret=settings.google_client_secret.get_secret_value,
        # Otherwise a shared phone signs in to the last account without asking.
        authorization_parameters={"prompt": "select_account"},
    )


def create_apple_config(settings: Settings, clock: Clock) -> OidcConfig | None:
    if not (settings.apple_client_id and settings.apple_private_key_file):
        return None
    private_key = settings.apple_private_key_file.read_text()

    def sign_client_secret() -> str:
        now = clock.get_time()
        claims = {
            "iss": settings.apple_team_id,
            "sub": settings.apple_client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + APPLE_CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, private_key, algorithm="ES256", headers={"kid": settings.apple_key_id})

    return OidcConfig(
        display_name="Apple",
        issuer=APPLE_ISSUER,
        client_id=settings.apple_client_id,
        get_client_secret=sign_client_secret,
        token_endpoint_auth_method="client_secret_post",
        # Apple refuses the email scope unless it may post the callback.
        authorization_parameters={"response_mode": "form_post"},
    )


def create_generic_config(settings: Settings) -> OidcConfig | None:
    if not (settings.oidc_issuer and settings.oidc_client_id and settings.oidc_client_secret):
        return None
    return OidcConfig(
        display_name=settings.oidc_display_name,
        issuer=settings.oidc_issuer,
        client_id=settings.oidc_client_id,
        get_client_secret=settings.oidc_client_secret.get_secret_value,
    )


def create_oidc_clients(settings: Settings, clock: Clock) -> dict[str, OidcClient]:
    configs = {
        "google": create_google_config(settings),
        "apple": create_apple_config(settings, clock),
        "oidc": create_generic_config(settings),
    }
    return {provider_id: OidcClient(config) for provider_id, config in configs.items() if config}
