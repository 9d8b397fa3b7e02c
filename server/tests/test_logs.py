import json
import logging

import pytest
from gunicorn import config, glogging

from semblante.logs import JsonFormatter, configure_logging
from tests.accounts_client import request_email


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, logger="semblante")
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def test_request_is_logged_with_the_id_of_its_response(client, read_log):
    response = client.get("/health")

    (entry,) = read_log()
    assert (entry["route"], entry["status"], entry["requestId"]) == ("/health", 200, response.headers["X-Request-ID"])


def test_sign_in_logs_no_email_code_or_token(client, mailbox, read_log):
    message = request_email(client, mailbox, "private@example.com")
    client.get(message["link"])

    log_text = json.dumps(read_log())
    secrets = ["private@example.com", message["code"], message["link"].split("token=")[1]]
    assert [secret for secret in secrets if secret in log_text] == []


def test_exception_is_logged_without_its_message(read_log):
    error = ValueError("Key (email)=(private@example.com) already exists")

    logging.getLogger("semblante").error("Task failed: %s", error, exc_info=error)

    (entry,) = read_log()
    assert (entry["exception"], "private" in json.dumps(entry)) == ("ValueError", False)


def test_error_that_reaches_gunicorn_is_logged_without_the_query_string(capsys, monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    monkeypatch.setattr(logging.root, "level", logging.root.level)
    gunicorn_logger = glogging.Logger(config.Config())
    configure_logging()

    gunicorn_logger.error("Error handling request %s %s", "GET", "/link?token=private", exc_info=ValueError("private"))

    output = capsys.readouterr().err
    assert (json.loads(output)["exception"], "private" in output) == ("ValueError", False)
