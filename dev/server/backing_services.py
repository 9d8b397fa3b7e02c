"""Finds PostgreSQL and Redis, and creates and drops databases."""

import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg
import redis
from psycopg import sql
from sqlalchemy import make_url

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///semblante_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")
TEST_REDIS_URL = urlsplit(REDIS_URL)._replace(path="/1").geturl()


def replace_database_name(database_name: str) -> str:
    url = make_url(DATABASE_URL).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_maintenance_database() -> psycopg.Connection:
    return psycopg.connect(replace_database_name("postgres"), autocommit=True, connect_timeout=5)


def exit_unless_available() -> None:
    """Exit with one line that names the service that does not answer."""
    try:
        connect_to_maintenance_database().close()
    except psycopg.OperationalError as error:
        sys.exit(f"PostgreSQL does not answer at DATABASE_URL: {str(error).splitlines()[0]}")
    try:
        with redis.Redis.from_url(REDIS_URL) as client:
            client.ping()
    except redis.RedisError as error:
        sys.exit(f"Redis does not answer at REDIS_URL: {error}")


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_maintenance_database() as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it afterwards."""
    name = f"semblante_test_{uuid4().hex[:12]}"
    database_url = replace_database_name(name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_maintenance_database() as connection:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))


if __name__ == "__main__":
    exit_unless_available()
