from concurrent.futures import ThreadPoolExecutor

import pytest

from semblante.privacy import erasure
from semblante.privacy.tasks import erase_due_accounts
from tests.accounts_client import sign_up
from tests.clinics.actions import add_reviewed_item, list_items, list_visits, send_guideline
from tests.privacy.history import (
    DAY_SECONDS,
    MARKER,
    TABLES_WITHOUT_USER_DATA,
    create_full_history,
    erase_account,
    find_tables_containing,
    read_tables,
)

ERASED_SUBJECT = "Sua conta no Semblante foi apagada"
RETAINED_KEYS = ("date", "type", "productName", "batch", "expiryDate", "amount", "unit", "regionIds", "status")


def count_erasure_emails(mailbox):
    return [message["subject"] for message in mailbox.messages].count(ERASED_SUBJECT)


@pytest.mark.usefixtures("full_history")
def test_the_full_history_covers_every_table(app):
    """A new table must join `create_full_history`, so that the erasure and export tests check it."""
    empty_tables = {name for name, rows in read_tables(app).items() if not rows}

    # An outgoing email is deleted on delivery, which in tests is immediate.
    assert empty_tables - TABLES_WITHOUT_USER_DATA == {"outgoing_emails"}


@pytest.mark.usefixtures("full_history")
def test_no_table_keeps_the_id_email_name_code_or_free_text(app, clock, patient):
    code = patient.get("/codes/current").json["code"]

    erase_account(patient, clock)

    for text in (patient.user["id"], patient.user["email"], "Marina", code, MARKER):
        assert find_tables_containing(app, text) == set(), text


@pytest.mark.usefixtures("full_history")
def test_only_the_clinics_account_and_copies_remain(app, clock, patient):
    erase_account(patient, clock)

    row_counts = {name: len(rows) for name, rows in read_tables(app).items() if rows}
    for name in TABLES_WITHOUT_USER_DATA:
        row_counts.pop(name, None)
    assert row_counts == {"users": 1, "clinics": 1, "auth_sessions": 1, "visits": 1, "applications": 4}


@pytest.mark.usefixtures("full_history")
def test_the_clinic_still_lists_its_items(clock, patient, clinic):
    expected_items = [{key: item[key] for key in RETAINED_KEYS} for item in list_items(clinic)]

    erase_account(patient, clock)

    clinic.refresh_tokens()
    assert [{key: item[key] for key in RETAINED_KEYS} for item in list_items(clinic)] == expected_items
    assert list_visits(clinic)[0]["patientName"] is None


def test_another_patients_rows_are_unchanged(app, clock, mailbox, patient, other_patient, clinic):
    create_full_history(other_patient, clinic, mailbox)
    expected_changes = other_patient.get("/sync").json

    erase_account(patient, clock)

    other_patient.refresh_tokens()
    assert other_patient.get("/sync").json == expected_changes


def test_nothing_is_erased_before_seven_days(app, clock, patient):
    patient.post("/me/deletion")
    clock.advance_time(7 * DAY_SECONDS - 60)

    erase_due_accounts()

    assert find_tables_containing(app, patient.user["email"]) == {"users"}


def test_a_device_learns_of_the_deletion_after_the_erasure(clock, patient):
    erase_account(patient, clock)

    assert patient.refresh_tokens().json["code"] == "account_deleted"


def test_the_email_can_sign_up_again(app, clock, mailbox, patient):
    erase_account(patient, clock)

    assert sign_up(app, mailbox, patient.user["email"]).user["id"] != patient.user["id"]


def test_a_second_run_sends_no_second_email(clock, mailbox, patient):
    erase_account(patient, clock)

    erase_due_accounts()

    assert count_erasure_emails(mailbox) == 1


@pytest.mark.usefixtures("full_history")
def test_concurrent_runs_erase_each_account_once(app, clock, mailbox, patient, other_patient):
    patient.post("/me/deletion")
    other_patient.post("/me/deletion")
    clock.advance_time(8 * DAY_SECONDS)

    def run_job(_):
        with app.app_context():
            return erasure.erase_due_accounts()

    with ThreadPoolExecutor(4) as executor:
        assert sum(executor.map(run_job, range(4))) == 2
    assert count_erasure_emails(mailbox) == 2


def test_one_accounts_failure_does_not_stop_the_others(app, clock, monkeypatch, patient, other_patient):
    def raise_error_for_first_patient(user_id):
        if str(user_id) == patient.user["id"]:
            raise RuntimeError

    monkeypatch.setattr(erasure, "anonymize_clinic_copies", raise_error_for_first_patient)
    patient.post("/me/deletion")

    erase_account(other_patient, clock)

    assert find_tables_containing(app, patient.user["email"]) == {"users"}
    assert find_tables_containing(app, other_patient.user["email"]) == set()


def test_patients_keep_the_records_and_name_of_an_erased_clinic(clock, patient, clinic):
    send_guideline(clinic, add_reviewed_item(patient, clinic)["visitId"])

    erase_account(clinic, clock)

    patient.refresh_tokens()
    for collection_name in ("applications", "guidelines"):
        assert [record["clinicName"] for record in patient.pull_records(collection_name)] == ["Clínica Aurora"]


@pytest.mark.usefixtures("full_history")
def test_no_table_keeps_the_id_email_name_or_references_of_a_clinics_owner(app, clock, clinic):
    erase_account(clinic, clock)

    for text in (clinic.user["id"], clinic.user["email"], clinic.user["displayName"], "chart number"):
        assert find_tables_containing(app, text) == set(), text


@pytest.mark.usefixtures("full_history")
def test_nothing_remains_when_the_patient_and_the_clinic_are_both_erased(app, clock, patient, clinic):
    clinic.post("/me/deletion")

    erase_account(patient, clock)

    assert {name for name, rows in read_tables(app).items() if rows} <= TABLES_WITHOUT_USER_DATA
