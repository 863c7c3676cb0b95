"""A loopback SMTP server that records mail instead of delivering it."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass
from email import message_from_bytes, policy
from ssl import SSLContext
from threading import Thread

from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str


@dataclass
class _MessageHandler:
    on_message: Callable[[MailMessage], None]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self.on_message(
            MailMessage(envelope.rcpt_tos[0], str(message["Subject"]), message.get_content())
        )
        return "250 OK"


def start_smtp_server(
    on_message: Callable[[MailMessage], None], tls_context: SSLContext | None = None
) -> int:
    """Serve until the process exits, and return the port."""
    loop = asyncio.new_event_loop()
    server = loop.run_until_complete(
        loop.create_server(
            lambda: SMTP(_MessageHandler(on_message), hostname="localhost", loop=loop),
            "127.0.0.1",
            0,
            ssl=tls_context,
        )
    )
    Thread(target=loop.run_until_complete, args=[server.serve_forever()], daemon=True).start()
    port: int = server.sockets[0].getsockname()[1]
    return port
