import base64
import hmac
import json
from datetime import timedelta
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from urllib.parse import urlsplit

import structlog
from cryptography.fernet import Fernet
from sqlalchemy.ext.asyncio import AsyncSession

from walkie.adapters.clock import Clock
from walkie.adapters.mail_sender import MailRejectedError, MailSender
from walkie.database import Database
from walkie.errors import DomainError
from walkie.models import OutgoingMail
from walkie.services.outbox import Outbox
from walkie.services.templates import render_template
from walkie.settings import Settings

RETRY_DELAYS = tuple(timedelta(seconds=seconds) for seconds in (5, 15, 30, 60))

logger = structlog.get_logger()


class MailUnavailableError(DomainError):
    status_code = 409
    code = "mail_unavailable"


class Mailer:
    def __init__(
        self, *, settings: Settings, database: Database, clock: Clock, sender: MailSender | None
    ) -> None:
        self._settings = settings
        self._clock = clock
        self._sender = sender
        key = hmac.digest(settings.session_secret.get_secret_value().encode(), b"mail outbox", "sha256")
        self._cipher = Fernet(base64.urlsafe_b64encode(key))
        self.outbox = Outbox(
            database=database,
            clock=clock,
            model=OutgoingMail,
            deliver=self._deliver,
            retry_delays=RETRY_DELAYS,
        )

    def queue_mail(
        self,
        session: AsyncSession,
        *,
        recipient: str,
        subject: str,
        template_name: str,
        language: str,
        lifetime: timedelta,
        values: dict[str, object],
    ) -> None:
        """Queue a mail in the transaction of `session`. It is dropped if still unsent after `lifetime`."""
        self._get_sender()
        content = {
            # Fixed here so that a receiver can recognise a mail that a retry sent twice.
            "message_id": make_msgid(domain=urlsplit(self._settings.public_url).hostname),
            "subject": subject,
            "text": render_template(f"{template_name}.txt.jinja", language, **values),
            "html": render_template(f"{template_name}.html.jinja", language, **values),
        }
        encrypted_message = self._cipher.encrypt(json.dumps(content).encode())
        mail = OutgoingMail(recipient=recipient, encrypted_message=encrypted_message)
        self.outbox.add_entry(session, mail, lifetime=lifetime)

    def _get_sender(self) -> MailSender:
        if self._sender is None:
            raise MailUnavailableError("this server sends no mail because SMTP_HOST is not set")
        return self._sender

    async def _deliver(self, mail: OutgoingMail) -> None:
        content = json.loads(self._cipher.decrypt(mail.encrypted_message))
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = mail.recipient
        # The email package decodes RFC 2047 encoded words in a value, which could add line breaks to it.
        message["Subject"] = content["subject"].replace("=?", "=\N{WORD JOINER}?")
        message["Date"] = format_datetime(self._clock.get_time())
        message["Message-ID"] = content["message_id"]
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(content["text"], cte="quoted-printable")
        message.add_alternative(content["html"], subtype="html", cte="quoted-printable")
        try:
            await self._get_sender().send_mail(message)
        except MailRejectedError as error:
            logger.warning("mail rejected", entry_id=mail.id, reason=str(error))
