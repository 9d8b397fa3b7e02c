from uuid import UUID

import pytest
from sqlalchemy import delete, update

from semblante.accounts.models import User
from semblante.extensions import db
from tests.accounts_client import PASSWORD
from tests.privacy.history import DAY_SECONDS


@pytest.fixture
def deletion_log(app, caplog, patient):
    """The log of a deletion request that a restore has then undone."""
    patient.post("/me/deletion")
    with app.app_context():
        db.session.execute(update(User).values(deletion_requested_at=None))
        db.session.commit()
    return f"An unrelated line\n{caplog.text}"


def reapply_deletions(app, log_text):
    return (
        app.test_cli_runner().invoke(args=["privacy", "reapply-deletions", "-"], input=log_text).output.splitlines()[-1]
    )


def test_the_log_holds_neither_the_id_nor_the_email(patient, deletion_log):
    assert "account_deletion" in deletion_log
    for value in (patient.user["id"], UUID(patient.user["id"]).hex, patient.user["email"]):
        assert value not in deletion_log


def test_a_restored_account_is_blocked_again(app, client, patient, deletion_log):
    reapply_deletions(app, deletion_log)

    response = client.post("/auth/login", json={"email": patient.user["email"], "password": PASSWORD})
    assert response.json["code"] == "account_deleted"


def test_a_restored_account_is_erased_when_its_original_request_is_due(app, clock, deletion_log):
    clock.advance_time(8 * DAY_SECONDS)

    assert reapply_deletions(app, deletion_log) == "Requests read: 1. Accounts blocked: 1. Erased: 1."


def test_a_second_run_changes_nothing(app, deletion_log):
    reapply_deletions(app, deletion_log)

    assert reapply_deletions(app, deletion_log) == "Requests read: 1. Accounts blocked: 0. Erased: 0."


def test_an_account_that_is_not_in_the_log_is_unaffected(app, other_patient, deletion_log):
    reapply_deletions(app, deletion_log)

    assert other_patient.get("/me").status_code == 200


def test_the_devices_of_an_account_newer_than_the_backup_learn_of_its_deletion(app, patient, deletion_log):
    with app.app_context():
        db.session.execute(delete(User))
        db.session.commit()

    reapply_deletions(app, deletion_log)

    assert patient.refresh_tokens().json["code"] == "account_deleted"
