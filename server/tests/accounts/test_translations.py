from pathlib import Path
from string import Formatter

import pytest

import walkie
from tests.support.factories import create_invite
from walkie import limits
from walkie.services.translations import CATALOGS, DEFAULT_LANGUAGE, translate_text


def get_placeholders(catalog):
    return {key: {name for _, name, _, _ in Formatter().parse(text) if name} for key, text in catalog.items()}


@pytest.mark.parametrize("language", ["es", "fr", "ar"])
def test_catalog_has_the_english_keys_and_placeholders(language):
    assert get_placeholders(CATALOGS[language]) == get_placeholders(CATALOGS[DEFAULT_LANGUAGE])


def test_every_mail_and_page_key_is_used():
    paths = [path for path in Path(walkie.__file__).parent.rglob("*") if path.suffix in {".py", ".jinja"}]
    source = "".join(path.read_text(encoding="utf-8") for path in paths)
    # A push composes its keys, and tests/push covers each of them.
    keys = [key for key in CATALOGS[DEFAULT_LANGUAGE] if not key.startswith("push.")]

    assert [key for key in keys if f'"{key}"' not in source] == []


def test_lifetimes_take_the_arabic_plural_form_that_the_mail_uses():
    counts = {limits.INVITE_LIFETIME.days, limits.SIGN_IN_CODE_LIFETIME.seconds // 60}

    assert counts <= set(range(3, 11))


def test_latin_name_is_isolated_in_arabic():
    assert "\u2068Van 7!\u2069" in translate_text("ar", "push.sosOpen.title", sender="Van 7!")


async def test_sign_in_mail_in_arabic_is_right_to_left(server, email, mail_sink):
    await server.client.post("/auth/email/code", json={"email": email, "language": "ar-EG"})

    assert '<html lang="ar" dir="rtl">' in (await mail_sink.wait_for_message(email))["html"]


async def test_invite_mail_uses_the_language_of_an_existing_account(server, team, email, mail_sink):
    recipient = await server.sign_in(email, "Rémi")
    await recipient.put("/me/language", json={"language": "fr"})

    await create_invite(team.owner, team.org_id, email=email)

    assert (await mail_sink.wait_for_message(email))["subject"].startswith("Rejoignez Test Couriers")


async def test_invite_mail_to_a_new_address_uses_the_sender_language(team, email, mail_sink):
    await team.owner.put("/me/language", json={"language": "es"})

    await create_invite(team.owner, team.org_id, email=email)

    assert (await mail_sink.wait_for_message(email))["subject"].startswith("Únete a Test Couriers")
