import pytest

from semblante.extensions import db
from semblante.privacy import export
from tests.clinics.actions import add_pending_item, list_visits
from tests.factories import build_application
from tests.privacy.history import MARKER, TABLES_WITHOUT_USER_DATA, create_full_history, read_tables

# Tables with user data that have no section of their own, and why.
TABLES_WITHOUT_SECTION = {
    "users": "the section account",
    "clinics": "the section account, and clinicName in a patient's records",
    "auth_sessions": "the section sessions",
    "photo_files": "the archive",
    "email_challenges": "a credential that lasts 15 minutes",
    "outgoing_emails": "a message that the user is about to receive",
    "export_archives": "a copy of the export",
    "export_archive_chunks": "a copy of the export",
}


def test_every_table_with_user_data_is_exported():
    section_tables = {column.class_.__tablename__ for column in export.PATIENT_SECTIONS.values()}

    assert set(db.metadata.tables) - TABLES_WITHOUT_USER_DATA - set(TABLES_WITHOUT_SECTION) == section_tables


@pytest.mark.usefixtures("full_history")
def test_each_section_has_every_row_of_its_table(app, patient):
    data_export, tables = patient.get("/me/export").json, read_tables(app)

    for name, column in export.PATIENT_SECTIONS.items():
        assert len(data_export[name]) == len(tables[column.class_.__tablename__]), name


@pytest.mark.usefixtures("full_history")
def test_pending_rejected_and_removed_items_are_included(patient):
    items = {item["batch"]: item for item in patient.get("/me/export").json["applications"]}

    assert items["PENDING"]["status"] == "pending"
    assert items["REJECTED"]["rejectReason"] == f"{MARKER} reason"
    assert items["REMOVED"]["removedAt"] is not None


def test_the_export_states_its_format_and_the_consent(patient):
    data_export = patient.get("/me/export").json

    assert (data_export["format"], data_export["version"]) == ("semblante-export", 1)
    assert data_export["account"]["consentedAt"] == patient.user["consentedAt"]


def test_the_export_has_no_password_hash(patient):
    assert "pbkdf2" not in patient.get("/me/export").text


@pytest.mark.usefixtures("full_history")
def test_a_patients_export_omits_the_clinics_private_reference(patient):
    assert "chart number" not in patient.get("/me/export").text


@pytest.mark.usefixtures("full_history")
def test_the_export_has_nothing_of_another_patient(other_patient):
    data_export = other_patient.get("/me/export").json

    assert [name for name in export.PATIENT_SECTIONS if data_export[name]] == []


def test_a_replacement_character_is_escaped(patient):
    patient.push_changes(applications=[build_application(notes="caf\ufffd")])

    assert r'"caf\ufffd"' in patient.get("/me/export").text


def test_a_clinics_export_has_only_its_account_and_what_it_can_list(mailbox, patient, clinic, other_clinic):
    create_full_history(patient, clinic, mailbox)
    add_pending_item(patient, other_clinic)

    data_export = clinic.get("/me/export").json

    assert set(data_export) == {"format", "version", "exportedAt", "account", "sessions", "visits"}
    assert data_export["visits"] == list_visits(clinic)


def test_a_clinics_export_spans_all_pages(monkeypatch, patient, clinic):
    monkeypatch.setattr(export, "CLINIC_VISIT_PAGE_SIZE", 2)
    for _ in range(3):
        add_pending_item(patient, clinic)

    assert len(clinic.get("/me/export").json["visits"]) == 3
