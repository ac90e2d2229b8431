from walkie import limits
from walkie.adapters.sign_in_provider import VerifiedIdentity
from walkie.context import AppContext
from walkie.schemas.auth import ProviderResponse, SignInRequest, TokenResponse
from walkie.services import email_sign_in, oidc_sign_in, sessions, users
from walkie.services.email_sign_in import EMAIL_PROVIDER_ID


def list_providers(context: AppContext) -> list[ProviderResponse]:
    providers = [
        ProviderResponse(id=provider_id, kind="oidc", display_name=client.config.display_name)
        for provider_id, client in context.adapters.oidc_clients.items()
    ]
    if context.adapters.mail_sender is not None:
        providers.append(ProviderResponse(id=EMAIL_PROVIDER_ID, kind="email", display_name="Email"))
    return providers


async def sign_in(
    context: AppContext, *, provider_id: str, credentials: SignInRequest, client_address: str
) -> TokenResponse:
    identity = await _verify_credentials(context, provider_id, credentials, client_address)
    now = context.clock.get_time()
    async with context.database.begin() as session:
        user = await users.get_or_create_user(
            session, identity=identity, language=credentials.language, now=now
        )
        return await sessions.create_session(
            session, user_id=user.id, secret=context.settings.session_secret, now=now
        )


async def _verify_credentials(
    context: AppContext, provider_id: str, credentials: SignInRequest, client_address: str
) -> VerifiedIdentity:
    if provider_id in context.adapters.sign_in_providers:
        return await context.adapters.sign_in_providers[provider_id].verify_credentials(credentials)
    await context.rate_limiter.count_request(limits.SIGN_IN_ATTEMPTS_PER_ADDRESS, client_address)
    if provider_id in context.adapters.oidc_clients:
        return await oidc_sign_in.redeem_exchange_code(
            context, provider_id=provider_id, credentials=credentials
        )
    if provider_id == EMAIL_PROVIDER_ID:
        return await email_sign_in.verify_sign_in_code(context, credentials, client_address=client_address)
    raise oidc_sign_in.ProviderNotFoundError(f"provider {provider_id} is not configured")
