"""Acts on a running deployment as its users and its operator do."""

import os
import subprocess
import sys
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import psycopg
import requests

from dev.server.gunicorn_process import SERVER_DIRECTORY
from dev.server.polling import wait_until
from drill.services import PostgresqlService, RedisService, SmtpService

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

    def send_request(self, method, path, session=None, **options):
        headers = {"Authorization": f"Bearer {session['accessToken']}"} if session else {}
        return requests.request(method, self.api_url + path, headers=headers, timeout=30, **options)

    def wait_for_mail(self, email, message_count):
        """Return the newest message, once the running SMTP server has `message_count` for `email`."""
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
