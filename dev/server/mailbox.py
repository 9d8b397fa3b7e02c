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
            self.store_message(
                {
                    "to": recipient,
                    "subject": str(message["subject"]),
                    "body": body,
                    "code": find_line(r"\d{8}", body),
                    "link": find_line(r"https?://\S+", body),
                }
            )
        return "250 OK"

    def store_message(self, message: dict[str, Any]) -> None:
        self.messages.append(message)
        print(f"Mail to {message['to']}: {message['subject']}\n{message['body']}", flush=True)

    def list_messages(self, recipient: str) -> list[dict[str, Any]]:
        """Return the messages to `recipient`, newest first."""
        return [message for message in reversed(self.messages) if message["to"] == recipient.strip().lower()]


def find_line(pattern: str, body: str) -> str | None:
    match = re.search(f"^{pattern}$", body, re.MULTILINE)
    return match[0] if match else None


@contextmanager
def run_mailbox(mailbox: FakeMailbox | None = None) -> Iterator[FakeMailbox]:
    mailbox = mailbox or FakeMailbox(find_free_port())
    controller = Controller(mailbox, hostname="127.0.0.1", port=mailbox.port, server_hostname="localhost")
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
