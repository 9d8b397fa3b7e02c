"""Two API processes behind one address: nginx with TLS, as docs/deployment.md describes."""

import json
import os
import re
import ssl
import subprocess
import sys
from contextlib import ExitStack, closing
from dataclasses import replace
from http.client import HTTPSConnection
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
from limits import parse

from dev.server.certificates import create_certificate
from dev.server.gunicorn_process import SERVER_DIRECTORY, run_gunicorn
from dev.server.ports import find_free_port
from drill.deployment import run_deployment
from drill.nginx_process import run_nginx
from semblante.config import load_config
from tests.factories import build_application

ACCEPTANCE_CHECK_COUNT = 12


@pytest.fixture(scope="module")
def directory(tmp_path_factory):
    return tmp_path_factory.mktemp("proxy")


@pytest.fixture(scope="module")
def api_log_paths(directory):
    """The log of each API process."""
    return [directory / "first-api.log", directory / "second-api.log"]


@pytest.fixture(scope="module")
def deployment(directory, api_log_paths):
    proxy_port = find_free_port()
    with ExitStack() as stack:
        deployment = stack.enter_context(run_deployment(directory, f"https://127.0.0.1:{proxy_port}"))
        deployment.certificate_path = create_certificate(directory)
        api_ports = []
        for log_path in api_log_paths:
            api_ports.append(find_free_port())
            stack.enter_context(run_gunicorn(deployment.environment, api_ports[-1], 1, log_path, "drill.dev_wsgi:app"))
        stack.enter_context(run_nginx(directory, proxy_port, api_ports, deployment.certificate_path))
        yield deployment


@pytest.fixture(scope="module")
def pull_response(deployment):
    """A response with a patient's records. The client verifies the proxy's certificate."""
    session = deployment.sign_up()
    deployment.push_applications(session, [build_application() for _ in range(5)])
    response = deployment.send_request("GET", "/sync", session)
    assert len(response.json()["changes"]["applications"]) == 5
    return response


def count_logged_syncs(log_path):
    return log_path.read_text().count('"route":"/sync"')


def run_acceptance_checks(deployment, report_path):
    """Run their Playwright tests against `deployment`, and return the numbers of the checks that pass."""
    environment = {
        **os.environ,
        "E2E_API_URL": deployment.api_url,
        "NODE_EXTRA_CA_CERTS": str(deployment.certificate_path),
        "PLAYWRIGHT_JSON_OUTPUT_FILE": str(report_path),
    }
    command = ["npm", "run", "test:e2e", "--", "--grep=acceptance check", "--reporter=list,json"]
    subprocess.run(command, cwd=SERVER_DIRECTORY.parent, env=environment, check=True)
    tests = [test for suite in json.loads(report_path.read_text())["suites"] for test in suite["specs"]]
    return sorted(int(re.search(r"\d+", test["title"])[0]) for test in tests if test["ok"])


def request_email(deployment, client_address, forwarded_address):
    """Ask for a sign-in email over a connection from `client_address`, and return the status."""
    context = ssl.create_default_context(cafile=deployment.certificate_path)
    host = urlsplit(deployment.api_url).netloc
    with closing(HTTPSConnection(host, source_address=(client_address, 0), context=context)) as connection:
        headers = {"Content-Type": "application/json", "X-Forwarded-For": forwarded_address}
        connection.request("POST", "/auth/magic", json.dumps({"email": f"{uuid4().hex}@example.com"}), headers)
        return connection.getresponse().status


def test_both_processes_serve_the_acceptance_checks(deployment, api_log_paths, tmp_path, capfd):
    previous_counts = [count_logged_syncs(path) for path in api_log_paths]

    with capfd.disabled():
        passed_numbers = run_acceptance_checks(deployment, tmp_path / "report.json")
        counts = [count_logged_syncs(path) - count for path, count in zip(api_log_paths, previous_counts, strict=True)]
        print(f"Sync requests served by each API process: {counts}")

    assert passed_numbers == list(range(1, ACCEPTANCE_CHECK_COUNT + 1))
    assert min(counts) > 0


@pytest.mark.parametrize(
    ("name", "expected_value"),
    [("Strict-Transport-Security", "max-age=63072000"), ("Content-Encoding", "gzip"), ("Cache-Control", "no-store")],
)
def test_personal_data_has_the_header(pull_response, name, expected_value):
    assert pull_response.headers[name] == expected_value


def test_plain_http_is_refused(deployment):
    session = deployment.sign_up()
    plain_deployment = replace(deployment, api_url=deployment.api_url.replace("https:", "http:"))

    assert plain_deployment.send_request("GET", "/sync", session).status_code == 400


@pytest.mark.skipif(sys.platform == "darwin", reason="The loopback interface of macOS has only 127.0.0.1.")
def test_both_processes_limit_a_client_by_its_real_address(deployment):
    limit = parse(load_config(deployment.environment)["EMAIL_LIMIT_PER_ADDRESS"]).amount

    statuses = [request_email(deployment, "127.0.0.2", f"192.0.2.{index}") for index in range(limit + 1)]
    other_client_status = request_email(deployment, "127.0.0.3", "127.0.0.2")

    assert statuses == [202] * limit + [429]
    assert other_client_status == 202


def test_one_process_logs_the_request_id_of_a_response(pull_response, api_log_paths):
    request_id = pull_response.headers["X-Request-ID"]

    assert sorted(path.read_text().count(request_id) for path in api_log_paths) == [0, 1]
