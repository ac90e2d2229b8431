from dataclasses import replace
from datetime import timedelta

import jwt
import pytest

from tests.support.server import get_error
from walkie.jobs.maintenance import delete_expired_rows


@pytest.fixture
async def account(server, email):
    return await server.sign_in(email, "Ann Example")


@pytest.mark.parametrize("token", ["garbage", "a.b.c", "e30.e30."])
async def test_malformed_token_is_refused(account, token):
    assert get_error(await replace(account, token=token).get("/me")) == (401, "session_invalid")


@pytest.mark.parametrize(
    ("key", "algorithm"), [("another-secret-of-at-least-32-bytes", "HS256"), (None, "none")]
)
async def test_token_without_the_server_signature_is_refused(account, key, algorithm):
    claims = jwt.decode(account.token, options={"verify_signature": False})

    response = await replace(account, token=jwt.encode(claims, key, algorithm)).get("/me")

    assert get_error(response) == (401, "session_invalid")


async def test_token_expires_after_30_days(account, clock):
    clock.advance(timedelta(days=30))

    assert get_error(await account.get("/me")) == (401, "session_invalid")


async def test_renewed_token_outlives_the_first_and_the_clean_up(server, account, clock):
    clock.advance(timedelta(days=29))
    renewed = await server.create_account_from_response(await account.post("/auth/refresh"))
    clock.advance(timedelta(days=29))
    await delete_expired_rows(server.context)

    assert ((await renewed.get("/me")).status_code, (await account.get("/me")).status_code) == (200, 401)


async def test_renewal_does_not_break_requests_that_carry_the_previous_token(account):
    (await account.post("/auth/refresh")).raise_for_status()

    assert (await account.get("/me")).status_code == 200


async def test_sign_out_revokes_every_token_of_the_session(server, account):
    renewed = await server.create_account_from_response(await account.post("/auth/refresh"))

    await renewed.post("/auth/sign-out")

    assert ((await renewed.get("/me")).status_code, (await account.get("/me")).status_code) == (401, 401)


async def test_sign_out_keeps_other_devices_signed_in(server, account):
    other_device = await server.sign_in(account.email)

    await account.post("/auth/sign-out")

    assert (await other_device.get("/me")).status_code == 200


async def test_session_survives_a_server_restart(server, account):
    await server.restart()

    assert (await account.get("/me")).status_code == 200
