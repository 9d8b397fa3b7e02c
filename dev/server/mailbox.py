"""An SMTP server on loopback that keeps the messages it receives."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.server.ports import find_free_port


class FakeMailbox:
    def __init__(self, port: int) -> None:
        self.port = port
        self.messages: list[dict[str, Any]] = []

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(("plain",)).get_content().replace("\r\n", "\n")
        for recipient in envelope.rcpt_tos:
            self.messages.append(
                {
                    "to": recipient,
                    "subject": str(message["subject"]),
                    "body": body,
                    "code": find_line(r"\d{8}", body),
                    "link": find_line(r"https?://\S+", body),
                }
            )
            print(f"Mail to {recipient}: {message['subject']}\n{body}", flush=True)
        return "250 OK"

    def list_messages(self, recipient: str) -> list[dict[str, Any]]:
        """Return the messages to `recipient`, newest first."""
        return [message for message in reversed(self.messages) if message["to"] == recipient.strip().lower()]


def find_line(pattern: str, body: str) -> str | None:
    match = re.search(f"^{pattern}$", body, re.MULTILINE)
    return match[0] if match else None


@contextmanager
def run_mailbox(port: int | None = None) -> Iterator[FakeMailbox]:
    mailbox = FakeMailbox(port or find_free_port())
    controller = Controller(mailbox, hostname="127.0.0.1", port=mailbox.port, server_hostname="localhost")
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
