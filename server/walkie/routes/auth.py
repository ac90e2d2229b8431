from typing import Annotated

from fastapi import APIRouter, Form, Header, Query, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from walkie.routes.dependencies import ClientAddress, Context, CurrentSession, DatabaseSession, Now, PathId
from walkie.schemas.auth import (
    AuthorizationCallback,
    AuthorizationCreate,
    AuthorizationResponse,
    ProviderResponse,
    SignInCodeRequest,
    SignInRequest,
    TokenResponse,
)
from walkie.schemas.base import ItemList
from walkie.services import email_sign_in, locations, oidc_sign_in, sessions, sign_in
from walkie.services.templates import render_template
from walkie.services.translations import DEFAULT_LANGUAGE

router = APIRouter(prefix="/auth", tags=["auth"])


@router.get("/providers")
async def list_providers(context: Context) -> ItemList[ProviderResponse]:
    return ItemList(items=sign_in.list_providers(context))


@router.post("/email/code", status_code=204)
async def send_sign_in_code(
    body: SignInCodeRequest, session: DatabaseSession, context: Context, client_address: ClientAddress
) -> None:
    await email_sign_in.send_sign_in_code(
        session, context, email=body.email, language=body.language, client_address=client_address
    )


@router.post("/refresh")
async def refresh_session(
    user_session: CurrentSession, session: DatabaseSession, context: Context, now: Now
) -> TokenResponse:
    return await sessions.renew_session(
        session, user_session=user_session, secret=context.settings.session_secret, now=now
    )


@router.post("/sign-out", status_code=204)
async def sign_out(user_session: CurrentSession, session: DatabaseSession, now: Now) -> None:
    await locations.mark_sharing_stopped(session, user_id=user_session.user_id, now=now)
    await sessions.revoke_session(session, session_id=user_session.id)


# Declared after the fixed paths, which it would otherwise match.
@router.post("/{provider}")
async def create_session(
    provider: PathId, body: SignInRequest, context: Context, client_address: ClientAddress
) -> TokenResponse:
    return await sign_in.sign_in(
        context, provider_id=provider, credentials=body, client_address=client_address
    )


@router.post("/{provider}/authorize")
async def start_authorization(
    provider: PathId, body: AuthorizationCreate, context: Context, client_address: ClientAddress
) -> AuthorizationResponse:
    url = await oidc_sign_in.start_authorization(
        context,
        provider_id=provider,
        redirect_uri=body.redirect_uri,
        code_challenge=body.code_challenge,
        client_address=client_address,
    )
    return AuthorizationResponse(authorization_url=url)


@router.get("/{provider}/callback", status_code=303, response_class=RedirectResponse)
async def receive_callback(
    provider: PathId,
    callback: Annotated[AuthorizationCallback, Query()],
    context: Context,
    accept_language: Annotated[str, Header(include_in_schema=False)] = DEFAULT_LANGUAGE,
) -> Response:
    app_url = await oidc_sign_in.finish_authorization(
        context, provider_id=provider, state=callback.state, code=callback.code, error=callback.error
    )
    if app_url is None:
        language = accept_language.partition(",")[0]
        return HTMLResponse(render_template("sign-in-expired.html.jinja", language), status_code=400)
    return RedirectResponse(app_url, status_code=303)


@router.post("/{provider}/callback", status_code=303, response_class=RedirectResponse)
async def receive_posted_callback(
    provider: PathId, callback: Annotated[AuthorizationCallback, Form()], context: Context
) -> Response:
    """The callback of a provider that uses `response_mode=form_post`, as Apple does."""
    return await receive_callback(provider, callback, context)
