import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from typing import Protocol

from walkie.settings import Settings

SMTP_TIMEOUT_S = 20


class MailRejectedError(Exception):
    """The mail server refused the recipient permanently, so a retry cannot succeed."""


class MailSender(Protocol):
    async def send_mail(self, message: EmailMessage) -> None:
        """Send `message`. Any exception other than MailRejectedError is a temporary failure."""


class SmtpMailSender:
    def __init__(self, host: str, settings: Settings) -> None:
        self._host = host
        self._settings = settings
        self._tls_context = ssl.create_default_context()
        # On the default executor, a hanging SMTP server would take the threads that hash sign-in codes.
        self._executor = ThreadPoolExecutor(thread_name_prefix="smtp")

    async def send_mail(self, message: EmailMessage) -> None:
        try:
            await asyncio.get_running_loop().run_in_executor(self._executor, self._send_blocking, message)
        except smtplib.SMTPRecipientsRefused as error:
            reply_codes = [reply_code for reply_code, _ in error.recipients.values()]
            if min(reply_codes) >= 500:
                raise MailRejectedError(f"SMTP server refused the recipient with {reply_codes}") from None
            raise

    def _send_blocking(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._connect() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _connect(self) -> smtplib.SMTP:
        port = self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(self._host, port, timeout=SMTP_TIMEOUT_S, context=self._tls_context)
        return smtplib.SMTP(self._host, port, timeout=SMTP_TIMEOUT_S)
