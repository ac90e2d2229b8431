import asyncio
import socket
from dataclasses import replace
from datetime import timedelta

import httpx2
import jwt
import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import SecretStr

from tests.support.server import get_error
from walkie.adapters.oidc_client import OidcClient, get_verified_email
from walkie.adapters.oidc_providers import create_apple_config, create_generic_config, create_google_config

CODE_VERIFIER = "v" * 64
PHONE_REDIRECT_URI = "pushtalkwalkie://sign-in-callback"
APPLE_KEY = ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
def settings(settings, issuer_url, tmp_path):
    key_file = tmp_path / "apple.p8"
    key_file.write_bytes(
        APPLE_KEY.private_bytes(
            serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
        )
    )
    provider_settings = {
        "oidc_issuer": issuer_url,
        "oidc_client_id": "walkie",
        "oidc_client_secret": SecretStr("secret"),
        "google_client_id": "google-client",
        "google_client_secret": SecretStr("secret"),
        "apple_client_id": "com.example.walkie",
        "apple_team_id": "TEAM123456",
        "apple_key_id": "KEY1234567",
        "apple_private_key_file": key_file,
    }
    return settings.model_copy(update=provider_settings)


@pytest.fixture
def adapters(adapters, settings, clock, issuer_url):
    """Each provider's own configuration, pointed at the local issuer."""
    configs = {
        "google": create_google_config(settings),
        "apple": create_apple_config(settings, clock),
        "oidc": create_generic_config(settings),
    }
    clients = {name: OidcClient(replace(config, issuer=issuer_url)) for name, config in configs.items()}
    return replace(adapters, oidc_clients=clients)


async def request_authorization(server, provider="oidc", redirect_uri=PHONE_REDIRECT_URI):
    body = {"redirectUri": redirect_uri, "codeChallenge": create_s256_code_challenge(CODE_VERIFIER)}
    return await server.client.post(f"/auth/{provider}/authorize", json=body)


async def get_authorization_url(server, **options):
    return httpx2.URL((await request_authorization(server, **options)).json()["authorizationUrl"])


async def follow_redirect(server, url):
    return httpx2.URL((await server.client.get(url)).headers["Location"])


async def get_callback_url(server, provider="oidc", redirect_uri=PHONE_REDIRECT_URI, **login):
    url = await get_authorization_url(server, provider=provider, redirect_uri=redirect_uri)
    return await follow_redirect(server, url.copy_merge_params(login))


async def get_app_url(server, **options):
    return await follow_redirect(server, await get_callback_url(server, **options))


async def redeem_code(server, app_url, provider="oidc", code_verifier=CODE_VERIFIER):
    body = {"code": app_url.params["code"], "codeVerifier": code_verifier}
    return await server.client.post(f"/auth/{provider}", json=body)


async def sign_in(server, provider="oidc", **login):
    app_url = await get_app_url(server, provider=provider, **login)
    return await server.create_account_from_response(await redeem_code(server, app_url, provider))


async def test_configured_providers_are_listed(server):
    providers = (await server.client.get("/auth/providers")).json()["items"]

    assert [provider["id"] for provider in providers] == ["google", "apple", "oidc", "email"]


@pytest.mark.parametrize("provider", ["oidc", "google"])
async def test_flow_creates_an_account(server, email, provider):
    assert (await sign_in(server, provider, email=email)).email == email


@pytest.mark.parametrize("redirect_uri", [PHONE_REDIRECT_URI, "https://app.example.com/sign-in-callback"])
async def test_redirect_to_the_app_carries_only_an_exchange_code(server, email, redirect_uri):
    app_url = await get_app_url(server, redirect_uri=redirect_uri, email=email)

    assert str(app_url) == f"{redirect_uri}?code={app_url.params['code']}"
    response = await server.client.get("/me", headers={"Authorization": f"Bearer {app_url.params['code']}"})
    assert response.status_code == 401


@pytest.mark.parametrize(
    "redirect_uri",
    [
        "https://other.example.com/sign-in-callback",
        "https://app.example.com.example.org/sign-in-callback",
        "https://app.example.com/sign-in-callback/../other",
        "otherapp://sign-in-callback",
    ],
)
async def test_redirect_target_outside_the_allow_list_is_refused(server, redirect_uri):
    response = await request_authorization(server, redirect_uri=redirect_uri)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "redirectUri")


async def test_verified_address_links_to_the_existing_account(server, team):
    assert (await sign_in(server, email=team.member.email.upper())).id == team.member.id


async def test_unverified_address_gets_a_separate_account_without_it(server, team):
    account = await sign_in(server, email=team.member.email, email_verified="false")

    assert account.id != team.member.id
    assert account.email is None


async def test_identity_is_keyed_by_subject_not_by_address(server, email):
    first = await sign_in(server, email=email, sub="subject-1")

    assert (await sign_in(server, email=f"new-{email}", sub="subject-1")).id == first.id


async def test_concurrent_first_sign_ins_create_one_account(server, email):
    app_urls = [await get_app_url(server, email=email, email_verified="false") for _ in range(3)]

    responses = await asyncio.gather(*(redeem_code(server, app_url) for app_url in app_urls))

    assert len({(await server.create_account_from_response(response)).id for response in responses}) == 1


async def test_exchange_code_is_useless_without_the_verifier(server, email):
    app_url = await get_app_url(server, email=email)

    assert get_error(await redeem_code(server, app_url, code_verifier="w" * 64)) == (400, "sign_in_failed")


async def test_exchange_code_works_once(server, email):
    app_url = await get_app_url(server, email=email)
    (await redeem_code(server, app_url)).raise_for_status()

    assert get_error(await redeem_code(server, app_url)) == (400, "sign_in_failed")


async def test_exchange_code_expires(server, clock, email):
    app_url = await get_app_url(server, email=email)
    clock.advance(timedelta(minutes=2))

    assert get_error(await redeem_code(server, app_url)) == (400, "sign_in_failed")


async def test_repeated_callback_shows_the_expired_page(server, email):
    callback_url = await get_callback_url(server, email=email)
    await follow_redirect(server, callback_url)

    response = await server.client.get(callback_url)

    assert response.status_code == 400
    assert "This sign-in has expired" in response.text


async def test_late_callback_returns_to_the_app_with_an_error(server, clock, email):
    callback_url = await get_callback_url(server, email=email)
    clock.advance(timedelta(minutes=10))

    assert dict((await follow_redirect(server, callback_url)).params) == {"error": "sign_in_failed"}


@pytest.mark.parametrize("parameter", ["nonce", "code_challenge"])
async def test_response_to_another_authorization_request_is_refused(server, email, parameter):
    app_url = await get_app_url(server, email=email, **{parameter: "x" * 43})

    assert dict(app_url.params) == {"error": "identity_provider_failed"}


async def test_id_token_for_another_audience_is_refused(server, email):
    client = server.adapters.oidc_clients["oidc"]
    client.config = replace(client.config, client_id="another-client")

    assert dict((await get_app_url(server, email=email)).params) == {"error": "identity_provider_failed"}


@pytest.mark.parametrize("error", ["access_denied", "user_cancelled_authorize"])
async def test_cancellation_returns_to_the_app(server, error):
    state = (await get_authorization_url(server)).params["state"]

    app_url = await follow_redirect(server, f"/auth/oidc/callback?state={state}&error={error}")

    assert str(app_url) == f"{PHONE_REDIRECT_URI}?error=sign_in_cancelled"


async def test_unreachable_provider_is_reported(server, settings):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        issuer = f"http://127.0.0.1:{closed_socket.getsockname()[1]}"
        server.adapters.oidc_clients["oidc"] = OidcClient(
            replace(create_generic_config(settings), issuer=issuer)
        )

        assert get_error(await request_authorization(server)) == (502, "identity_provider_failed")


async def test_apple_is_asked_to_post_its_callback(server):
    assert (await get_authorization_url(server, provider="apple")).params["response_mode"] == "form_post"


async def test_scopes_are_percent_encoded_for_apple(server):
    assert b"scope=openid%20email" in (await get_authorization_url(server, provider="apple")).query


async def test_apple_signs_in_through_a_posted_callback(server, email):
    callback_url = await get_callback_url(server, provider="apple", email=email)

    response = await server.client.post("/auth/apple/callback", data={**callback_url.params, "user": "{}"})

    sign_in_response = await redeem_code(server, httpx2.URL(response.headers["Location"]), "apple")
    assert (await server.create_account_from_response(sign_in_response)).email == email


def test_apple_client_secret_is_signed_with_the_team_key(settings, clock):
    secret = create_apple_config(settings, clock).get_client_secret()

    claims = jwt.decode(
        secret,
        APPLE_KEY.public_key(),
        algorithms=["ES256"],
        audience="https://appleid.apple.com",
        issuer="TEAM123456",
        subject="com.example.walkie",
        options={"verify_iat": False, "verify_exp": False},
    )
    assert jwt.get_unverified_header(secret)["kid"] == "KEY1234567"
    assert claims["iat"] == clock.get_time().timestamp() < claims["exp"]


@pytest.mark.parametrize(
    ("claims", "expected_email"),
    [
        ({"email": "a@example.com", "email_verified": "true"}, "a@example.com"),
        ({"email": "a@example.com", "email_verified": "false"}, None),
        ({"email": "a@example.com"}, None),
        ({"email": "not an address", "email_verified": True}, None),
        ({"email_verified": True}, None),
    ],
)
def test_only_a_verified_address_is_trusted(claims, expected_email):
    assert get_verified_email(claims) == expected_email
