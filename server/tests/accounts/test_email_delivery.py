import ssl
from smtplib import SMTPRecipientsRefused
from unittest.mock import Mock

import pytest
from aiosmtpd.controller import Controller
from kombu.exceptions import OperationalError as BrokerError

from dev.server.certificates import create_certificate
from dev.server.mailbox import FakeMailbox
from dev.server.ports import find_free_port
from semblante.accounts.smtp import VerifiedConnection
from semblante.accounts.tasks import deliver_emails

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
    request_email_during_failure(client, VerifiedConnection, "send", error)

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
    request_email_during_failure(client, VerifiedConnection, "send", ConnectionRefusedError())
    clock.advance_time(24 * 60 * 60)

    deliver_emails()

    assert mailbox.list_messages(EMAIL) == []


@pytest.fixture
def certificate_path(tmp_path):
    return create_certificate(tmp_path)


@pytest.fixture(params=[("use_ssl", "ssl_context"), ("use_tls", "tls_context")], ids=["smtps", "starttls"])
def tls_mailbox(request, app, certificate_path, monkeypatch):
    """The mailbox of an SMTP server with TLS, to which the application sends."""
    setting_name, server_option = request.param
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
    mailbox = FakeMailbox(find_free_port())
    monkeypatch.setattr(app.extensions["mail"], "port", mailbox.port)
    monkeypatch.setattr(app.extensions["mail"], setting_name, True)
    controller = Controller(mailbox, "127.0.0.1", mailbox.port, server_hostname="localhost", **{server_option: context})
    controller.start()
    yield mailbox
    controller.stop()


def test_email_is_sent_to_a_server_with_a_trusted_certificate(client, tls_mailbox, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    client.post("/auth/magic", json={"email": EMAIL})

    assert len(tls_mailbox.list_messages(EMAIL)) == 1


def test_email_is_not_sent_to_a_server_with_an_untrusted_certificate(client, tls_mailbox, caplog):
    client.post("/auth/magic", json={"email": EMAIL})

    assert tls_mailbox.list_messages(EMAIL) == []
    assert "failed with SSLCertVerificationError" in caplog.text
