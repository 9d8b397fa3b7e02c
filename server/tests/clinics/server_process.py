"""Runs the application under gunicorn and gevent, with Redis as the Socket.IO message queue."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager

from dev.server.backing_services import TEST_REDIS_URL
from dev.server.config import create_dev_config
from dev.server.gunicorn_process import SERVER_DIRECTORY
from semblante.factory import create_app


def create_process_app():
    config = create_dev_config(os.environ["DATABASE_URL"], TEST_REDIS_URL, smtp_port=1, api_port=1)
    config["SOCKETIO"]["async_mode"] = "gevent"
    return create_app(config)


@contextmanager
def run_server_process(database_url):
    """Yield the host and port of a new server. The socket listens at once, so a request waits for the worker."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        options = [f"--bind=fd://{listener.fileno()}", "--workers=1", "--graceful-timeout=1", "--timeout=120"]
        command = [sys.executable, "-m", "gunicorn", *options, "--pythonpath=..", f"{__name__}:create_process_app()"]
        environment = {**os.environ, "DATABASE_URL": database_url}
        with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, pass_fds=[listener.fileno()]) as process:
            try:
                yield f"127.0.0.1:{listener.getsockname()[1]}"
            finally:
                process.terminate()
