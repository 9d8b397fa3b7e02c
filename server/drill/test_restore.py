"""Backs up and restores with the commands of docs/deployment.md."""

import subprocess

import pytest

from tests.factories import build_application


@pytest.fixture
def backup_path(tmp_path):
    return tmp_path / "semblante.dump"


def create_backup(deployment, backup_path):
    subprocess.run(["pg_dump", "--format=custom", f"--file={backup_path}", deployment.postgresql.url], check=True)


def restore_backup(deployment, backup_path):
    deployment.execute_sql("DROP SCHEMA public CASCADE")
    deployment.execute_sql("CREATE SCHEMA public")
    options = ["--no-owner", "--single-transaction", f"--dbname={deployment.postgresql.url}"]
    subprocess.run(["pg_restore", *options, backup_path], check=True)
    deployment.run_module("flask", "db", "upgrade")
    deployment.run_module("flask", "sync", "rotate-epoch")
    deployment.run_module("flask", "privacy", "reapply-deletions", deployment.log_path)


def test_device_is_told_to_resend_what_a_restore_lost(deployment, backup_path):
    session = deployment.sign_up()
    applications = [build_application(), build_application()]
    deployment.push_applications(session, applications[:1])
    create_backup(deployment, backup_path)
    cursor = deployment.send_request("GET", "/sync", session).json()["cursor"]
    deployment.push_applications(session, applications[1:])

    restore_backup(deployment, backup_path)
    refusal = deployment.send_request("GET", "/sync", session, params={"since": cursor})
    deployment.push_applications(session, applications)

    assert refusal.json()["code"] == "epoch_changed"
    assert sorted(deployment.pull_ids(session)) == sorted(application["id"] for application in applications)


def test_deletion_requested_after_the_backup_still_holds(deployment, backup_path):
    session = deployment.sign_up()
    create_backup(deployment, backup_path)
    deployment.send_request("POST", "/me/deletion", session)

    restore_backup(deployment, backup_path)

    assert deployment.send_request("GET", "/sync", session).json()["code"] == "account_deleted"
