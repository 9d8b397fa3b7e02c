"""Starts the development API on loopback, with its worker and fake mailbox."""

import argparse
import logging
import os
import signal
from contextlib import ExitStack, suppress

import flask_migrate
from flask import Flask
from werkzeug.serving import make_server

from dev.server import backing_services
from dev.server.clock import AdvanceableClock
from dev.server.config import create_dev_config
from dev.server.in_memory import create_in_memory_app
from dev.server.mailbox import run_mailbox
from dev.server.ports import find_free_port
from dev.server.routes import register_dev_routes
from dev.server.seed import seed_database
from dev.server.seed.accounts import describe_test_logins
from dev.server.worker import run_worker
from semblante.factory import create_app


def create_postgresql_app(stack: ExitStack, smtp_port: int, api_port: int, *, is_temporary: bool) -> Flask:
    backing_services.exit_unless_available()
    if is_temporary:
        database_url = stack.enter_context(backing_services.create_temporary_database())
        redis_url = backing_services.TEST_REDIS_URL
    else:
        database_url, redis_url = backing_services.DATABASE_URL, backing_services.REDIS_URL
        backing_services.create_database_if_missing(database_url)
    app = create_app(create_dev_config(database_url, redis_url, smtp_port, api_port))
    with app.app_context():
        flask_migrate.upgrade()
    stack.enter_context(run_worker(database_url, redis_url, smtp_port, api_port))
    return app


def run_server() -> None:
    parser = argparse.ArgumentParser(prog="npm run dev:server --", description=__doc__)
    mode = parser.add_mutually_exclusive_group()
    mode.add_argument("--in-memory", action="store_true", help="use no PostgreSQL, Redis or worker")
    mode.add_argument("--temporary", action="store_true", help="use a new database, and drop it on exit")
    parser.add_argument("--no-seed", action="store_true", help="add no sample data")
    arguments = parser.parse_args()
    api_port = int(os.environ.get("API_PORT", "8000")) or find_free_port()
    logging.getLogger("werkzeug").setLevel(logging.WARNING)

    with ExitStack() as stack:
        mailbox = stack.enter_context(run_mailbox())
        if arguments.in_memory:
            app = create_in_memory_app(mailbox.port, api_port)
        else:
            app = create_postgresql_app(stack, mailbox.port, api_port, is_temporary=arguments.temporary)
        register_dev_routes(app, mailbox, AdvanceableClock())
        if not arguments.no_seed:
            with app.app_context():
                seed_database()
                print(describe_test_logins())
        server = make_server("127.0.0.1", api_port, app, threaded=True)
        print(f"API: http://127.0.0.1:{api_port}", flush=True)
        server.serve_forever()


def raise_single_interrupt(signal_number: int, frame: object) -> None:
    """Raise KeyboardInterrupt, and ignore later signals so that they cannot abort the cleanup."""
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    raise KeyboardInterrupt


signal.signal(signal.SIGINT, raise_single_interrupt)
signal.signal(signal.SIGTERM, raise_single_interrupt)
with suppress(KeyboardInterrupt):
    run_server()
