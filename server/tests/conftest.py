"""Fixtures: the real application on PostgreSQL and Redis, with an SMTP server on loopback."""

import flask_migrate
import pytest

from dev.server.backing_services import TEST_REDIS_URL, create_temporary_database
from dev.server.clock import AdvanceableClock
from dev.server.config import configure_single_process, create_dev_config
from dev.server.mailbox import run_mailbox
from semblante.extensions import db, limiter
from semblante.factory import create_app
from tests.accounts_client import sign_up


@pytest.fixture(scope="session")
def mailbox():
    with run_mailbox() as mailbox:
        yield mailbox


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture(scope="session")
def migrated_app(database_url, mailbox):
    config = create_dev_config(database_url, TEST_REDIS_URL, mailbox.port, api_port=8000)
    configure_single_process(config)
    app = create_app(config)
    with app.app_context():
        flask_migrate.upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def app(migrated_app, mailbox):
    """The application, with empty tables, rate limits and mailbox."""
    yield migrated_app
    with migrated_app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            if table.name != "database_epoch":
                db.session.execute(table.delete())
        db.session.commit()
        limiter.reset()
    mailbox.messages.clear()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def clock():
    clock = AdvanceableClock()
    yield clock
    clock.reset_time()


@pytest.fixture
def patient(app, mailbox):
    return sign_up(app, mailbox, "patient@example.com", displayName="Marina Souza Lima")


@pytest.fixture
def other_patient(app, mailbox):
    return sign_up(app, mailbox, "other.patient@example.com", displayName="Paula Reis")


@pytest.fixture
def clinic(app, mailbox):
    details = {"name": "Clínica Aurora", "registryNumber": "CNES 1234567"}
    return sign_up(app, mailbox, "clinic@example.com", role="clinic", clinic=details)


@pytest.fixture
def other_clinic(app, mailbox):
    details = {"name": "Clínica Boreal", "registryNumber": "CNES 7654321"}
    return sign_up(app, mailbox, "other.clinic@example.com", role="clinic", clinic=details)
