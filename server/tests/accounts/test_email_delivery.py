from smtplib import SMTPRecipientsRefused
from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError as BrokerError

from semblante.accounts.tasks import deliver_emails
from semblante.extensions import mail

EMAIL = "new@example.com"


def request_email_during_failure(client, target, attribute_name, error):
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(target, attribute_name, Mock(side_effect=error))
        assert client.post("/auth/magic", json={"email": EMAIL}).status_code == 202


@pytest.mark.parametrize(
    ("error", "expected_count"),
    [
        (ConnectionRefusedError(), 1),
        (SMTPRecipientsRefused({EMAIL: (450, b"Try later")}), 1),
        (SMTPRecipientsRefused({EMAIL: (550, b"No such user")}), 0),
    ],
)
def test_only_a_temporary_smtp_failure_is_retried(client, mailbox, error, expected_count):
    request_email_during_failure(client, mail, "send", error)

    deliver_emails()

    assert len(mailbox.list_messages(EMAIL)) == expected_count


def test_email_outlasts_a_broker_outage(client, mailbox):
    request_email_during_failure(client, deliver_emails, "apply_async", BrokerError())

    deliver_emails()

    assert len(mailbox.list_messages(EMAIL)) == 1


def test_delivered_email_is_not_sent_again(client, mailbox):
    client.post("/auth/magic", json={"email": EMAIL})

    deliver_emails()

    assert len(mailbox.list_messages(EMAIL)) == 1


def test_email_is_dropped_after_a_day(client, mailbox, clock):
    request_email_during_failure(client, mail, "send", ConnectionRefusedError())
    clock.advance(24 * 60 * 60)

    deliver_emails()

    assert mailbox.list_messages(EMAIL) == []
