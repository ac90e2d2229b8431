import pytest

from tests.support.factories import create_email_address
from tests.support.stand_ins import run_identity_provider, run_mail_sink


@pytest.fixture(scope="package")
def mail_sink():
    with run_mail_sink() as sink:
        yield sink


@pytest.fixture(scope="package")
def issuer_url():
    with run_identity_provider() as url:
        yield url


@pytest.fixture
def smtp_port(mail_sink):
    return mail_sink.smtp_port


@pytest.fixture
def settings(settings, smtp_port):
    mail_settings = {
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_port,
        "smtp_security": "none",
        "mail_from": "Push Talk Walkie <walkie@example.com>",
    }
    return settings.model_copy(update=mail_settings)


@pytest.fixture
def email():
    return create_email_address()
