"""Runs gunicorn with server/gunicorn.conf.py, on loopback."""

import os
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path

import requests

from dev.server.polling import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2] / "server"


def is_healthy(api_url: str) -> bool:
    try:
        return requests.get(f"{api_url}/health", timeout=5).ok
    except requests.RequestException:
        return False


@contextmanager
def run_gunicorn(
    environment: Mapping[str, str], port: int, worker_count: int, log_path: Path, entry_point: str = "wsgi:app"
) -> Iterator[int]:
    """Yield the master's process id once the API answers on `port`."""
    command = [
        sys.executable,
        "-m",
        "gunicorn",
        f"--bind=127.0.0.1:{port}",
        f"--workers={worker_count}",
        "--graceful-timeout=2",
        entry_point,
    ]
    with (
        log_path.open("a") as log,
        subprocess.Popen(command, cwd=SERVER_DIRECTORY, env={**os.environ, **environment}, stderr=log) as process,
    ):
        try:
            wait_until(lambda: is_healthy(f"http://127.0.0.1:{port}"), f"gunicorn, whose log is {log_path}")
            yield process.pid
        finally:
            process.terminate()
