import pytest

from dev.server.gunicorn_process import run_gunicorn
from dev.server.ports import find_free_port
from drill.deployment import run_deployment


@pytest.fixture(scope="session")
def deployment(tmp_path_factory):
    """A deployment whose API is the production entry point, under one gunicorn with two workers."""
    port = find_free_port()
    with (
        run_deployment(tmp_path_factory.mktemp("deployment"), f"http://127.0.0.1:{port}") as deployment,
        run_gunicorn(deployment.environment, port, 2, deployment.log_path) as gunicorn_pid,
    ):
        deployment.gunicorn_pid = gunicorn_pid
        yield deployment
