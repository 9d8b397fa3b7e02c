"""A database of each release must open whole after the migrations."""

import os
import subprocess
import sys
from pathlib import Path

import psycopg
import pytest
from sqlalchemy import create_engine, make_url, select
from sqlalchemy.orm import Session
from werkzeug.security import check_password_hash

from dev.server.backing_services import TEST_REDIS_URL, create_temporary_database
from dev.server.config import create_dev_environment
from dev.server.gunicorn_process import SERVER_DIRECTORY
from semblante.accounts.models import User
from semblante.applications.models import Application
from semblante.sync.collections import COLLECTIONS
from tests.accounts_client import PASSWORD

DUMP_PATH = Path(__file__).parent / "fixtures" / "database-v1.sql"


@pytest.fixture(scope="module")
def session():
    with create_temporary_database() as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute(DUMP_PATH.read_text(encoding="utf-8"))
        environment = {**os.environ, **create_dev_environment(database_url, TEST_REDIS_URL, smtp_port=1, api_port=1)}
        command = [sys.executable, "-m", "flask", "db", "upgrade"]
        subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, check=True)
        engine = create_engine(make_url(database_url).set(drivername="postgresql+psycopg"))
        with Session(engine) as session:
            yield session
        engine.dispose()


def test_every_synced_record_serializes(session):
    record_counts = {
        collection.name: len(collection.record_schema.dump(session.scalars(select(collection.model)), many=True))
        for collection in COLLECTIONS
    }

    assert record_counts == {
        "applications": 6,
        "photos": 2,
        "homeProducts": 1,
        "routineChecks": 1,
        "reminderSettings": 1,
        "clinicLinks": 1,
        "visits": 1,
        "guidelines": 1,
    }


def test_application_keeps_its_values(session):
    application = session.scalars(select(Application).filter_by(product_name="Toxina Exemplo")).one()

    assert (str(application.date), application.date_precision, application.batch) == ("2021-03-01", "month", "L2291")
    assert (application.amount, application.region_amounts) == (30, {"forehead": 10, "glabella": 20})


def test_password_still_verifies(session):
    user = session.scalars(select(User).filter_by(email="patient@example.com")).one()

    assert check_password_hash(user.password_hash, PASSWORD)
