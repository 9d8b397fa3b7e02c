"""Runs the real application without PostgreSQL, Redis or a worker, for the app's integration tests."""

from collections.abc import Iterable
from threading import Lock
from wsgiref.types import StartResponse, WSGIEnvironment

from flask import Flask
from sqlalchemy import text

from dev.server.config import configure_single_process, create_dev_config
from semblante.extensions import db
from semblante.factory import create_app
from semblante.sync.models import DatabaseEpoch


def create_in_memory_app(smtp_port: int, api_port: int) -> Flask:
    config = create_dev_config("postgresql:///in_memory", "memory://", smtp_port, api_port)
    configure_single_process(config)
    config.update(SQLALCHEMY_DATABASE_URI="sqlite://", SQLALCHEMY_ENGINE_OPTIONS={})
    app = create_app(config)
    with app.app_context():
        db.session.execute(text("PRAGMA foreign_keys=ON"))
        db.create_all()
        db.session.add(DatabaseEpoch())
        db.session.commit()
    serialize_requests(app)
    return app


def serialize_requests(app: Flask) -> None:
    """Handle one request at a time, because all threads share one SQLite connection."""
    lock = Lock()
    # Flask-SocketIO's middleware passes HTTP requests to `wsgi_app`, and keeps long-lived sockets to itself.
    socketio_middleware = app.wsgi_app
    handle_request = socketio_middleware.wsgi_app

    def handle_request_with_lock(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        with lock:
            return handle_request(environ, start_response)

    socketio_middleware.wsgi_app = handle_request_with_lock

    socket_server = app.extensions["socketio"].server
    handle_connection = socket_server.handlers["/"]["connect"]

    def handle_connection_with_lock(*args: object) -> object:
        with lock:
            return handle_connection(*args)

    socket_server.on("connect", handle_connection_with_lock)
