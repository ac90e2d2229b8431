import asyncio
import re
from datetime import timedelta

import pytest

from tests.support.factories import create_email_address, create_invite, join_organisation
from tests.support.server import get_error
from walkie import limits
from walkie.models import SignInCode

# Uvicorn trusts this header from loopback, as from a reverse proxy.
OTHER_ADDRESS_HEADERS = {"X-Forwarded-For": "192.0.2.1"}


async def request_code(server, email, headers=None):
    return await server.client.post("/auth/email/code", json={"email": email}, headers=headers)


async def submit_code(server, email, code, **fields):
    return await server.client.post("/auth/email", json={"email": email, "code": code, **fields})


def get_other_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


@pytest.fixture
def receive_code(server, mail_sink):
    async def request_and_read_code(email):
        (await request_code(server, email)).raise_for_status()
        await server.context.mailer.outbox.wait_until_idle()
        return re.search(r"\d{6}", (await mail_sink.wait_for_message(email))["text"])[0]

    return request_and_read_code


async def test_code_creates_an_account_without_a_profile(server, email, receive_code):
    response = await submit_code(server, email, await receive_code(email), language="de")

    account = await server.create_account_from_response(response)
    user = (await account.get("/me")).json()
    assert (user["email"], user["displayName"], user["language"]) == (email, None, "de")


async def test_code_signs_in_to_the_account_with_that_address(server, team, receive_code):
    response = await submit_code(server, team.member.email, await receive_code(team.member.email))

    assert (await server.create_account_from_response(response)).id == team.member.id


@pytest.mark.parametrize("separator", [" ", "-", "\N{NO-BREAK SPACE}", "\N{EN DASH}"])
async def test_address_and_code_are_accepted_as_typed(server, email, receive_code, separator):
    code = await receive_code(email)

    response = await submit_code(server, f" {email.upper()} ", f" {code[:3]}{separator}{code[3:]}\n")

    assert response.status_code == 200


async def test_response_does_not_reveal_whether_an_account_exists(server, team, email):
    known, unknown = await request_code(server, team.member.email), await request_code(server, email)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content) == (204, b"")


async def test_code_is_stored_as_an_argon2_hash(server, email, receive_code):
    await receive_code(email)

    [row] = await server.list_rows(SignInCode)
    assert row.code_hash.startswith("$argon2id$")


async def test_fifth_attempt_can_succeed(server, email, receive_code):
    code = await receive_code(email)
    for _ in range(4):
        assert get_error(await submit_code(server, email, get_other_code(code))) == (
            400,
            "sign_in_code_invalid",
        )

    assert (await submit_code(server, email, code)).status_code == 200


async def test_concurrent_guesses_get_five_attempts_in_all(server, email, receive_code):
    code = await receive_code(email)

    responses = await asyncio.gather(*(submit_code(server, email, get_other_code(code)) for _ in range(12)))

    assert [response.json()["code"] for response in responses].count("sign_in_code_invalid") == 5
    assert get_error(await submit_code(server, email, code)) == (400, "sign_in_code_expired")


async def test_code_works_once_even_when_submitted_concurrently(server, email, receive_code):
    code = await receive_code(email)

    responses = await asyncio.gather(*(submit_code(server, email, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_code_expires_after_ten_minutes(server, clock, email, receive_code):
    code = await receive_code(email)
    clock.advance(timedelta(minutes=10))

    assert get_error(await submit_code(server, email, code)) == (400, "sign_in_code_expired")


async def test_new_code_restores_the_attempts(server, email, receive_code):
    first_code = await receive_code(email)
    for _ in range(5):
        await submit_code(server, email, get_other_code(first_code))

    assert (await submit_code(server, email, await receive_code(email))).status_code == 200


async def test_code_does_not_work_for_another_address(server, email, receive_code):
    code = await receive_code(email)

    assert (await submit_code(server, create_email_address(), code)).status_code == 400


@pytest.mark.parametrize("code", [None, "", "12345", "abcdef"])
async def test_malformed_code_is_reported_on_its_field(server, email, code):
    response = await submit_code(server, email, code)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "code")


async def test_codes_for_one_address_are_rate_limited_until_retry_after(server, clock, email):
    for _ in range(limits.SIGN_IN_CODES_PER_REQUESTER.request_count):
        (await request_code(server, email)).raise_for_status()

    refusal = await request_code(server, email)
    clock.advance(int(refusal.headers["Retry-After"]) * 1000)

    assert get_error(refusal) == (429, "rate_limited")
    assert (await request_code(server, email)).status_code == 204


async def test_another_ip_cannot_use_up_the_daily_codes_of_an_address(server, clock, email):
    for _ in range(limits.DAILY_SIGN_IN_CODES_PER_EMAIL.request_count):
        await request_code(server, email, OTHER_ADDRESS_HEADERS)
        clock.advance(timedelta(minutes=4))

    assert get_error(await request_code(server, email, OTHER_ADDRESS_HEADERS)) == (429, "rate_limited")
    assert (await request_code(server, email)).status_code == 204


async def test_another_ip_cannot_keep_using_up_the_attempts_of_an_address(server, email, receive_code):
    async def submit_guess():
        body = {"email": email, "code": "000000"}
        return await server.client.post("/auth/email", json=body, headers=OTHER_ADDRESS_HEADERS)

    for _ in range(limits.DAILY_CODE_ATTEMPTS_PER_REQUESTER.request_count):
        await submit_guess()
    code = await receive_code(email)

    assert [get_error(await submit_guess()) for _ in range(5)] == [(429, "rate_limited")] * 5
    assert (await submit_code(server, email, code)).status_code == 200


async def test_addresses_of_one_ipv6_network_share_a_limit(server, email):
    for index in range(limits.SIGN_IN_CODES_PER_REQUESTER.request_count):
        (await request_code(server, email, {"X-Forwarded-For": f"2001:db8::{index}"})).raise_for_status()

    assert (await request_code(server, email, {"X-Forwarded-For": "2001:db8::ff"})).status_code == 429
    assert (await request_code(server, email, {"X-Forwarded-For": "2001:db8:0:1::1"})).status_code == 204


async def test_codes_from_one_ip_address_are_rate_limited(server, email):
    for _ in range(limits.SIGN_IN_CODES_PER_ADDRESS.request_count):
        await server.context.rate_limiter.count_request(limits.SIGN_IN_CODES_PER_ADDRESS, "127.0.0.1")

    assert get_error(await request_code(server, email)) == (429, "rate_limited")


async def test_100_colleagues_behind_one_ip_address_sign_in_and_join(server, team, receive_code):
    invite_code = await create_invite(team.owner, team.org_id, usesLeft=100)

    async def sign_in_and_join(email):
        response = await submit_code(server, email, await receive_code(email))
        account = await server.create_account_from_response(response)
        return (await join_organisation(account, invite_code)).status_code

    statuses = await asyncio.gather(*(sign_in_and_join(create_email_address()) for _ in range(100)))

    assert statuses == [200] * 100
