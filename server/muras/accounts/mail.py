import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import structlog

from muras.errors import ApplicationError, ErrorCode
from muras.settings import Settings

logger = structlog.get_logger()

# Below the app's 15 s request timeout, so that the user sees the cause.
SMTP_TIMEOUT_SECONDS = 10

# A separate pool keeps a stalled mail server from delaying file reads in the default one.
executor = ThreadPoolExecutor(max_workers=16, thread_name_prefix="smtp")


def get_sender_address(settings: Settings) -> str:
    """MAIL_FROM may include a name, as in `Muras <muras@example.org>`."""
    return parseaddr(settings.mail_from)[1]


async def send_mail(settings: Settings, recipient: str, subject: str, body: str) -> None:
    """Return once the SMTP server has accepted the message, or raise `mail_unavailable`."""
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=get_sender_address(settings).rpartition("@")[2])
    message.set_content(body, cte="quoted-printable")
    try:
        async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
            await asyncio.get_running_loop().run_in_executor(
                executor, deliver_message, settings, message
            )
    except OSError as error:
        # The server's reply is left out, because it can quote the recipient's address.
        logger.error("mail_failed", error_type=type(error).__name__, reason=error.strerror)
        raise ApplicationError(ErrorCode.MAIL_UNAVAILABLE, "The e-mail was not sent") from None


def deliver_message(settings: Settings, message: EmailMessage) -> None:
    # smtplib's own default context verifies no certificate.
    context = ssl.create_default_context()
    host, port = settings.smtp_host, settings.smtp_port
    with (
        smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        if settings.smtp_security == "tls"
        else smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
    ) as client:
        if settings.smtp_security == "starttls":
            client.starttls(context=context)
        if settings.smtp_username and settings.smtp_password:
            client.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        client.send_message(message)
