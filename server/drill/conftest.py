from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from dev.server.config import create_dev_environment
from dev.server.gunicorn_process import run_gunicorn
from dev.server.ports import find_free_port
from drill.deployment import Deployment
from drill.services import PostgresqlService, RedisService, SmtpService


@pytest.fixture(scope="session")
def deployment(tmp_path_factory):
    """Two gunicorn workers, a Celery worker and beat, started as docs/deployment.md says."""
    directory = tmp_path_factory.mktemp("deployment")
    with ExitStack() as stack:
        postgresql = PostgresqlService(Path(stack.enter_context(TemporaryDirectory())))
        redis, smtp = RedisService(), SmtpService()
        for service in (postgresql, redis, smtp):
            service.start_server()
            stack.callback(service.stop_server)

        port = find_free_port()
        environment = create_dev_environment(postgresql.url, redis.url, smtp.port, port)
        deployment = Deployment(f"http://127.0.0.1:{port}", environment, directory / "log", postgresql, redis, smtp)
        deployment.run_module("flask", "db", "upgrade")
        for arguments in (["worker", "--concurrency=2"], ["beat", f"--schedule={directory / 'schedule'}"]):
            process = stack.enter_context(deployment.start_module("celery", "--app=wsgi:celery", *arguments))
            stack.callback(process.terminate)
        deployment.gunicorn_pid = stack.enter_context(run_gunicorn(environment, port, 2, deployment.log_path))
        yield deployment
