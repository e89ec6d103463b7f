import asyncio
import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from uuid import UUID

import aiosmtplib

from gatebook.config import Settings
from gatebook.data_directory import open_database
from gatebook.stores.service import get_store_details

SMTP_TIMEOUT_SECONDS = 20

_NOTICE_TEXT = """\
A manager replaced the Gatebook access code for {store_name}.

Every driver has been signed out and needs the new code to unlock the app.

If you did not expect this, ask whoever runs your Gatebook server to reset
the manager code and the access code.
"""

logger = logging.getLogger(__name__)


def send_access_code_notice(settings: Settings, store_id: UUID) -> None:
    """Tell the store's contact address, if it has one, that the access code was replaced."""
    with open_database(settings) as database:
        store = get_store_details(database, store_id)
    if store.contact_email is None:
        return
    if settings.smtp_host is None or settings.mail_sender is None:
        logger.warning("Store %s gets no notice because GATEBOOK_SMTP_HOST is not set", store_id)
        return

    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = store.contact_email
    message["Subject"] = "Your store's Gatebook access code was replaced"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=settings.mail_sender.rpartition("@")[2])
    message.set_content(_NOTICE_TEXT.format(store_name=store.name))
    asyncio.run(_send_message(settings, message))


async def _send_message(settings: Settings, message: EmailMessage) -> None:
    await aiosmtplib.send(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )
