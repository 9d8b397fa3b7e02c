"""The application factory."""

from collections.abc import Mapping
from copy import deepcopy
from pathlib import Path
from typing import Any

from flask import Flask
from flask_compress import Compress
from flask_smorest import Api
from werkzeug.middleware.proxy_fix import ProxyFix

from semblante import health
from semblante.accounts import routes as account_routes
from semblante.accounts.events import authenticate_socket
from semblante.clinics import routes as clinic_routes
from semblante.errors import ErrorSchema, register_error_handlers
from semblante.extensions import db, jwt, limiter, mail, migrate, socketio
from semblante.jobs import create_celery
from semblante.json_provider import OrjsonProvider
from semblante.logs import register_request_logging
from semblante.photos import routes as photo_routes
from semblante.privacy import pages as privacy_pages
from semblante.privacy import routes as privacy_routes
from semblante.registry import routes as registry_routes
from semblante.registry.commands import registry_commands
from semblante.response_headers import add_response_headers
from semblante.sync import duplicates
from semblante.sync import routes as sync_routes
from semblante.sync.commands import commands as sync_commands
from semblante.sync.schemas import register_record_schemas

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

BLUEPRINTS = (
    health.blueprint,
    account_routes.blueprint,
    registry_routes.blueprint,
    sync_routes.blueprint,
    clinic_routes.blueprint,
    duplicates.blueprint,
    photo_routes.blueprint,
    privacy_routes.blueprint,
    privacy_pages.blueprint,
)

OPENAPI_OPTIONS = {
    "title": "Semblante API",
    "version": "1",
    "openapi_version": "3.1.0",
    "components": {"securitySchemes": {"bearer": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}}},
    "security": [{"bearer": []}],
}


class SemblanteApi(Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


def create_app(config: Mapping[str, Any]) -> Flask:
    """Build the Flask application from `config`, which `semblante.config.load_config` returns."""
    app = Flask("semblante")
    app.config.update(config)
    app.json = OrjsonProvider(app)

    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=min(proxy_count, 1))  # type: ignore[method-assign]
    register_request_logging(app)
    app.after_request(add_response_headers)

    Compress(app)
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    socketio.init_app(app, transports=["websocket"], cors_allowed_origins="*", **app.config["SOCKETIO"])
    socketio.on_event("connect", authenticate_socket)
    app.extensions["celery"] = create_celery(app)
    app.cli.add_command(registry_commands)
    app.cli.add_command(sync_commands)

    api = SemblanteApi(app, spec_kwargs=deepcopy(OPENAPI_OPTIONS))
    register_record_schemas(api.spec)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    register_error_handlers(app)
    return app
