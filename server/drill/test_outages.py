import os
import signal
import subprocess
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import requests

from dev.server.polling import wait_until
from drill.deployment import MAIL_TIMEOUT_SECONDS
from tests.factories import build_application

DEVICE_COUNT = 4
PUSH_COUNT = 40


@contextmanager
def stop_service(service):
    service.stop_server()
    try:
        yield
    finally:
        service.start_server()


def push_applications_during_fault(deployment, session, cause_fault):
    """Push from several devices, each repeating a failed push. Return the acknowledged ids and the failure count."""
    acknowledged_ids, failures = [], []

    def try_push(applications):
        try:
            response = deployment.push_applications(session, applications)
            response.raise_for_status()
        except requests.RequestException as error:
            failures.append(error)
            return False
        acknowledged_ids.extend(result["id"] for result in response.json()["results"] if result["status"] == "applied")
        return True

    def push_pages():
        for _ in range(PUSH_COUNT):
            applications = [build_application() for _ in range(20)]
            wait_until(lambda applications=applications: try_push(applications), "an acknowledged push")

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(push_pages) for _ in range(DEVICE_COUNT)]
        wait_until(lambda: acknowledged_ids, "the first push")
        cause_fault()
        for future in futures:
            future.result()
    return acknowledged_ids, len(failures)


def test_killed_gunicorn_workers_lose_no_acknowledged_write(deployment):
    def kill_workers():
        for pid in subprocess.check_output(["pgrep", "-P", str(deployment.gunicorn_pid)]).split():
            os.kill(int(pid), signal.SIGKILL)

    session = deployment.sign_up()

    acknowledged_ids, failure_count = push_applications_during_fault(deployment, session, kill_workers)

    assert failure_count > 0
    assert sorted(deployment.pull_ids(session)) == sorted(acknowledged_ids)


def test_postgresql_crash_loses_no_acknowledged_write(deployment):
    def restart_postgresql():
        deployment.postgresql.stop_server()
        deployment.postgresql.start_server()

    session = deployment.sign_up()

    acknowledged_ids, failure_count = push_applications_during_fault(deployment, session, restart_postgresql)

    assert failure_count > 0
    assert sorted(deployment.pull_ids(session)) == sorted(acknowledged_ids)


def test_sync_works_without_redis(deployment):
    session = deployment.sign_up()
    application = build_application()

    with stop_service(deployment.redis):
        deployment.push_applications(session, [application]).raise_for_status()

        assert deployment.pull_ids(session) == [application["id"]]


def test_redemption_fails_closed_without_redis(deployment):
    patient = deployment.sign_up()
    clinic = deployment.sign_up(role="clinic", clinic={"name": "Clínica Exemplo", "registryNumber": "1"})
    body = {"code": deployment.send_request("POST", "/codes", patient).json()["code"]}

    with stop_service(deployment.redis):
        refusal = deployment.send_request("POST", "/clinic/codes/redeem", clinic, json=body)
    redemption = deployment.send_request("POST", "/clinic/codes/redeem", clinic, json=body)

    assert (refusal.status_code, redemption.status_code) == (503, 201)


def test_mail_is_delivered_once_the_smtp_server_is_back(deployment):
    with stop_service(deployment.smtp):
        deployment.send_request("POST", "/auth/magic", json={"email": "outage@example.com"}).raise_for_status()
        wait_until(
            lambda: "ConnectionRefusedError" in deployment.log_path.read_text(),
            "a failed delivery",
            MAIL_TIMEOUT_SECONDS,
        )

    assert deployment.wait_for_mail("outage@example.com", 1)["code"]


def test_deletion_requested_without_redis_is_confirmed_and_erased_later(deployment):
    session = deployment.sign_up()
    user = session["user"]

    with stop_service(deployment.redis):
        deployment.send_request("POST", "/me/deletion", session).raise_for_status()
    deployment.wait_for_mail(user["email"], 2)
    deployment.execute_sql("UPDATE users SET deletion_requested_at = '2020-01-01' WHERE id = %s", user["id"])
    deployment.run_module("celery", "--app=wsgi:celery", "call", "semblante.privacy.tasks.erase_due_accounts")

    assert deployment.wait_for_mail(user["email"], 3)["subject"] == "Sua conta no Semblante foi apagada"


def test_logs_of_all_processes_hold_no_email_or_health_data(deployment):
    deployment.push_applications(deployment.sign_up(), [build_application(), build_application(amount=-1)])

    log_text = deployment.log_path.read_text()

    assert [text for text in ("@example.com", "Example Filler", "L2291", "eyJ") if text in log_text] == []
