"""A clinic's item replaces a self-entered application."""

import pytest

from semblante.sync import pull
from tests.clinics import actions
from tests.clinics.actions import get_error
from tests.factories import build_application, build_edit, build_tombstone
from tests.photos.factories import add_photo, build_photo


@pytest.fixture
def duplicate(patient):
    application = build_application(notes="My observation")
    patient.push_changes(applications=[application])
    return application


@pytest.fixture
def item(patient, clinic):
    return actions.add_pending_item(patient, clinic)


def read_statuses(patient):
    return {record["id"]: record.get("status") for record in patient.pull_records("applications")}


def test_replacement_confirms_the_item_and_deletes_the_duplicate(patient, item, duplicate):
    actions.replace_duplicate(patient, item, duplicate)

    assert read_statuses(patient) == {item["id"]: "confirmed", duplicate["id"]: None}


def test_replacement_accepts_the_correction_of_a_rejected_item(patient, clinic, duplicate):
    item = actions.correct_item(clinic, actions.add_reviewed_item(patient, clinic, "rejected"), batch="B2").json

    response = actions.replace_duplicate(patient, item, duplicate)

    assert (response.json["batch"], response.json["correctionStatus"]) == ("B2", "accepted")
    assert read_statuses(patient) == {item["id"]: "confirmed", duplicate["id"]: None}


@pytest.mark.parametrize("status", ["confirmed", "rejected"])
def test_reviewed_item_without_a_correction_replaces_nothing(patient, clinic, duplicate, status):
    item = actions.add_reviewed_item(patient, clinic, status)

    assert get_error(actions.replace_duplicate(patient, item, duplicate)) == (409, "invalid_transition")


def test_notes_join_the_private_note(patient, clinic, item, duplicate):
    actions.review_item(patient, item, patientNote="My note")

    response = actions.replace_duplicate(patient, item, duplicate)

    assert response.json["patientNote"] == "My note\n\nMy observation"
    assert "My observation" not in clinic.get("/clinic/visits").text


def test_photo_keeps_its_image(patient, item, duplicate):
    photo = add_photo(patient, duplicate)

    actions.replace_duplicate(patient, item, duplicate)

    assert [photo["applicationId"] for photo in patient.pull_records("photos")] == [item["id"]]
    assert patient.get(f"/photos/{photo['id']}/image").status_code == 200


def test_tombstone_is_in_the_last_page(patient, item, duplicate, monkeypatch):
    add_photo(patient, duplicate)
    page = patient.get("/sync").json
    monkeypatch.setattr(pull, "PAGE_REVISION_COUNT", 1)

    actions.replace_duplicate(patient, item, duplicate)

    records = []
    for _ in range(3):
        page = patient.get("/sync", query_string={"since": page["cursor"]}).json
        records += page["changes"]["applications"] + page["changes"]["photos"]
    assert [record.get("successorId") for record in records] == [None, None, item["id"]]


def test_late_photo_of_a_removed_successor_is_dropped(patient, item, duplicate):
    actions.replace_duplicate(patient, item, duplicate)
    patient.push_changes(applications=[build_tombstone(item)])

    (result,) = patient.push_changes(photos=[build_photo(duplicate)])

    assert (result["status"], patient.pull_records("photos")) == ("superseded", [])


def test_late_edit_does_not_repeat_the_note(patient, item, duplicate):
    actions.replace_duplicate(patient, item, duplicate)

    patient.push_changes(applications=[build_edit(duplicate, batch="B2")])

    assert patient.pull_records("applications")[0]["patientNote"] == "My observation"


def test_repeated_replacement_succeeds(patient, item, duplicate):
    actions.replace_duplicate(patient, item, duplicate)

    assert actions.replace_duplicate(patient, item, duplicate).status_code == 200


def test_notes_that_do_not_fit_leave_both_records(patient, item, duplicate):
    actions.review_item(patient, item, patientNote="x" * 5000)

    assert get_error(actions.replace_duplicate(patient, item, duplicate)) == (409, "notes_too_long")
    assert read_statuses(patient) == {item["id"]: "pending", duplicate["id"]: "confirmed"}


def test_outdated_version_replaces_nothing(patient, clinic, item, duplicate):
    actions.correct_item(clinic, item, batch="B2")

    assert get_error(actions.replace_duplicate(patient, item, duplicate)) == (409, "version_conflict")


def test_item_of_a_clinic_cannot_be_replaced(patient, other_clinic, item):
    other_item = actions.add_reviewed_item(patient, other_clinic)

    assert get_error(actions.replace_duplicate(patient, item, other_item)) == (409, "invalid_transition")
