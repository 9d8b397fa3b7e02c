"""The Celery worker of the development server."""

import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager

from dev.server.config import create_dev_config
from semblante.factory import create_app


@contextmanager
def run_worker(database_url: str, redis_url: str, smtp_port: int, api_port: int) -> Iterator[None]:
    command = [sys.executable, "-m", "dev.server.worker", str(smtp_port), str(api_port)]
    with subprocess.Popen(command, env={**os.environ, "DATABASE_URL": database_url, "REDIS_URL": redis_url}) as process:
        try:
            yield
        finally:
            process.terminate()


if __name__ == "__main__":
    config = create_dev_config(os.environ["DATABASE_URL"], os.environ["REDIS_URL"], int(sys.argv[1]), int(sys.argv[2]))
    options = ["--pool=solo", "--without-gossip", "--without-mingle", "--without-heartbeat", "--loglevel=WARNING"]
    create_app(config).extensions["celery"].worker_main(["--quiet", "worker", *options])
