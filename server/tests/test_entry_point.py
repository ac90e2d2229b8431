import asyncio
import json
import os
import re
import secrets
import subprocess
import sys

import pytest
from pydantic import ValidationError

from tests.conftest import IsolatedSettings
from tests.support.database import create_temporary_database, execute_sql, get_database_url
from tests.support.server import create_http_client, get_error
from walkie.migration import migrate_database
from walkie.settings import SERVER_DIRECTORY, Settings

COMMAND = [sys.executable, "-m", "walkie.main"]
REQUIRED_SETTINGS = {"session_secret": secrets.token_hex(32), "public_url": "https://walkie.example.com"}


def create_environment(**settings):
    overrides = REQUIRED_SETTINGS | {"host": "127.0.0.1", "port": "0", "log_level": "info"} | settings
    return os.environ | {name.upper(): value for name, value in overrides.items()}


def run_until_exit(**settings):
    environment = create_environment(**settings)
    return subprocess.run(
        COMMAND, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True, timeout=120
    )


@pytest.fixture(scope="module")
def production_url(database_url):
    with (
        subprocess.Popen(
            COMMAND,
            cwd=SERVER_DIRECTORY,
            env=create_environment(database_url=database_url),
            stderr=subprocess.PIPE,
            text=True,
        ) as process,
    ):
        try:
            messages = (json.loads(line)["event"] for line in process.stderr)
            yield next(match[1] for text in messages if (match := re.search(r"running on (\S+)", text)))
        finally:
            process.terminate()


async def test_production_server_answers(production_url):
    async with create_http_client(production_url) as client:
        response = await client.post("/auth/email", json={"email": "ann@example.com", "code": "123456"})

    assert get_error(response) == (400, "sign_in_code_expired")


async def test_production_server_has_no_test_login(production_url):
    async with create_http_client(production_url) as client:
        response = await client.post("/auth/dev", json={"email": "ann@example.com"})

    assert get_error(response) == (404, "provider_not_found")


def test_short_secret_stops_the_server_without_being_printed():
    result = run_until_exit(session_secret="short-secret")

    assert result.returncode == 1
    assert "SESSION_SECRET" in result.stderr
    assert "short-secret" not in result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("session_secret", ""),
        ("session_secret", "ab" * 32),
        ("session_secret", "change-me-before-going-to-production"),
        ("public_url", "http://walkie.example.com"),
        ("web_app_url", "http://app.example.com"),
    ],
)
def test_unsafe_setting_stops_the_server_and_is_named(name, value):
    result = run_until_exit(**{name: value})

    assert result.returncode == 1
    assert name.upper() in result.stderr


def test_unmigrated_database_stops_the_server_with_the_remedy():
    with create_temporary_database() as database_url:
        result = run_until_exit(database_url=database_url)

    assert result.returncode == 1
    assert re.search("DATABASE_URL names is not migrated.*npm run migrate", result.stderr)


def test_database_of_a_newer_release_stops_the_server():
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        asyncio.run(execute_sql(database_url, "UPDATE alembic_version SET version_num = '9999'"))
        result = run_until_exit(database_url=database_url)

    assert result.returncode == 1
    assert "revision 9999, from a newer release" in result.stderr


def test_missing_database_stops_the_server_with_the_cause():
    result = run_until_exit(database_url=get_database_url("walkie_missing"))

    assert result.returncode == 1
    assert result.stderr.splitlines()[-1].startswith("Cannot use the database that DATABASE_URL names")


def test_half_configured_provider_is_refused():
    with pytest.raises(ValidationError, match="missing GOOGLE_CLIENT_SECRET"):
        IsolatedSettings(**REQUIRED_SETTINGS, google_client_id="client")


def test_env_example_lists_every_setting():
    listed_names = re.findall(r"^# ([A-Z_]+)=", (SERVER_DIRECTORY / "env.example").read_text(), re.MULTILINE)

    assert set(listed_names) == {name.upper() for name in Settings.model_fields}
