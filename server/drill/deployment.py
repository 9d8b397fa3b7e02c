"""Starts a deployment, and acts on it as its users and its operator do."""

import os
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg
import requests

from dev.server.config import create_dev_environment
from dev.server.gunicorn_process import SERVER_DIRECTORY
from dev.server.polling import wait_until
from dev.server.ports import find_free_port
from drill.services import PostgresqlService, RedisService, SmtpService
from drill.shared_fakes import SharedMailbox

# Celery beat starts the mail job once a minute.
MAIL_TIMEOUT_SECONDS = 150


@dataclass
class Deployment:
    api_url: str
    environment: dict[str, str]
    log_path: Path
    postgresql: PostgresqlService
    redis: RedisService
    smtp: SmtpService
    gunicorn_pid: int = 0
    certificate_path: Path | None = None

    def send_request(self, method, path, session=None, **options):
        headers = {"Authorization": f"Bearer {session['accessToken']}"} if session else {}
        return requests.request(
            method, self.api_url + path, headers=headers, timeout=30, verify=self.certificate_path, **options
        )

    def wait_for_mail(self, email, message_count):
        """Return the newest message, once the mailbox has `message_count` for `email`."""
        wait_until(lambda: len(self.smtp.mailbox.list_messages(email)) >= message_count, "mail", MAIL_TIMEOUT_SECONDS)
        return self.smtp.mailbox.list_messages(email)[0]

    def sign_up(self, **overrides):
        email = f"{uuid4().hex}@example.com"
        self.send_request("POST", "/auth/magic", json={"email": email}).raise_for_status()
        credentials = {"email": email, "code": self.wait_for_mail(email, 1)["code"]}
        token = self.send_request("POST", "/auth/magic/verify", json=credentials).json()["signupToken"]
        body = {"signupToken": token, "displayName": "Exemplo", "role": "patient", "consentVersion": 1, **overrides}
        return self.send_request("POST", "/auth/signup", json=body).json()

    def push_applications(self, session, applications):
        return self.send_request("POST", "/sync", session, json={"changes": {"applications": applications}})

    def pull_ids(self, session):
        ids, page = [], {"cursor": "", "hasMore": True}
        while page["hasMore"]:
            page = self.send_request("GET", "/sync", session, params={"since": page["cursor"]}).json()
            ids += [record["id"] for record in page["changes"]["applications"]]
        return ids

    def start_module(self, *arguments):
        """Start `python -m <arguments>` with the deployment's settings."""
        with self.log_path.open("a") as log:
            environment = {**os.environ, **self.environment}
            command = [sys.executable, "-m", *map(str, arguments)]
            return subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, stdout=log, stderr=log)

    def run_module(self, *arguments):
        assert self.start_module(*arguments).wait() == 0, self.log_path.read_text()

    def execute_sql(self, statement, *parameters):
        with psycopg.connect(self.postgresql.url) as connection:
            connection.execute(statement, parameters)


@contextmanager
def run_deployment(directory, api_url):
    """Run the backing services, a Celery worker and beat as docs/deployment.md says. The caller starts the API."""
    with ExitStack() as stack:
        postgresql = PostgresqlService(Path(stack.enter_context(TemporaryDirectory())))
        redis = RedisService()
        smtp = SmtpService(SharedMailbox(find_free_port(), directory))
        for service in (postgresql, redis, smtp):
            service.start_server()
            stack.callback(service.stop_server)

        environment = create_dev_environment(postgresql.url, redis.url, smtp.mailbox.port, urlsplit(api_url).port)
        environment.update(PUBLIC_URL=api_url, DRILL_DIRECTORY=str(directory))
        deployment = Deployment(api_url, environment, directory / "log", postgresql, redis, smtp)
        deployment.run_module("flask", "db", "upgrade")
        for arguments in (["worker", "--concurrency=2"], ["beat", f"--schedule={directory / 'schedule'}"]):
            process = stack.enter_context(deployment.start_module("celery", "--app=wsgi:celery", *arguments))
            stack.callback(process.terminate)
        yield deployment
