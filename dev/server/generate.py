"""Derives files from the server's source: the OpenAPI document and migrations."""

import argparse
import json

import flask_migrate

from dev.server.backing_services import TEST_REDIS_URL, create_temporary_database, exit_unless_available
from dev.server.config import create_dev_config
from dev.server.in_memory import create_in_memory_app
from semblante.factory import create_app


def print_openapi_document() -> None:
    api = create_in_memory_app(smtp_port=1, api_port=1).extensions["flask-smorest"]["apis"][""]["ext_obj"]
    print(json.dumps(api.spec.to_dict(), indent=2, sort_keys=True))


def compare_models_with_migrations(new_migration_message: str | None) -> None:
    """Fail on a difference or, with `new_migration_message`, write the migration that removes it."""
    exit_unless_available()
    with create_temporary_database() as database_url:
        app = create_app(create_dev_config(database_url, TEST_REDIS_URL, smtp_port=1, api_port=1))
        with app.app_context():
            flask_migrate.upgrade()
            if new_migration_message is None:
                flask_migrate.check()
            else:
                flask_migrate.migrate(message=new_migration_message)


parser = argparse.ArgumentParser(description=__doc__)
commands = parser.add_subparsers(dest="command", required=True)
commands.add_parser("openapi")
commands.add_parser("check-migrations").set_defaults(message=None)
commands.add_parser("migration").add_argument("message")
arguments = parser.parse_args()
if arguments.command == "openapi":
    print_openapi_document()
else:
    compare_models_with_migrations(arguments.message)
