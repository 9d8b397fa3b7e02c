"""A patient answers items and corrections."""

import pytest

from tests.clinics import actions
from tests.clinics.actions import get_error
from tests.factories import build_edit, build_tombstone


def add_correction(patient, clinic, status="confirmed"):
    return actions.correct_item(clinic, actions.add_reviewed_item(patient, clinic, status), batch="B2", amount=2).json


def read_item(clinic, *keys):
    (item,) = actions.list_items(clinic)
    return tuple(item[key] for key in keys)


def test_clinic_sees_a_rejection_with_its_reason(patient, clinic):
    actions.review_item(patient, actions.add_pending_item(patient, clinic), status="rejected", rejectReason="Not mine")

    assert read_item(clinic, "status", "rejectReason") == ("rejected", "Not mine")


def test_confirmation_applies_only_to_the_version_that_the_patient_saw(patient, clinic):
    item = actions.add_pending_item(patient, clinic)
    actions.correct_item(clinic, item, batch="B2")

    assert get_error(actions.review_item(patient, item, status="confirmed")) == (409, "version_conflict")
    assert read_item(clinic, "status") == ("pending",)


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({"status": "confirmed"}, "expectedVersion"),
        ({"correctionStatus": "accepted"}, "expectedVersion"),
        ({"status": "confirmed", "rejectReason": "Reason", "expectedVersion": 1}, "rejectReason"),
        ({"status": "confirmed", "correctionStatus": "accepted", "expectedVersion": 1}, "correctionStatus"),
    ],
)
def test_inconsistent_answer_is_refused(patient, clinic, body, expected_field):
    item = actions.add_pending_item(patient, clinic)

    assert list(patient.patch(f"/applications/{item['id']}", json=body).json["fields"]) == [expected_field]


def test_repeated_confirmation_succeeds(patient, clinic):
    item = actions.add_reviewed_item(patient, clinic)

    assert actions.review_item(patient, item, status="confirmed").status_code == 200


def test_confirmed_item_cannot_be_rejected(patient, clinic):
    item = actions.add_reviewed_item(patient, clinic)

    assert get_error(actions.review_item(patient, item, status="rejected")) == (409, "invalid_transition")


def test_undoing_a_rejection_erases_its_reason(patient, clinic):
    item = actions.add_pending_item(patient, clinic)
    actions.review_item(patient, item, status="rejected", rejectReason="Not mine")

    actions.review_item(patient, item, status="pending")

    assert read_item(clinic, "status", "rejectReason") == ("pending", None)


def test_sync_changes_only_the_note_of_an_item(patient, clinic):
    actions.add_pending_item(patient, clinic)
    (item,) = patient.pull_records("applications")

    patient.push_changes(applications=[build_edit(item, status="confirmed", batch="B2", correction={"batch": "B2"})])

    assert read_item(clinic, "status", "batch", "correction") == ("pending", "L2291", None)


def test_note_sent_with_an_answer_wins_over_an_earlier_offline_note(patient, clinic, clock):
    item = actions.add_pending_item(patient, clinic)
    offline_edit = build_edit(patient.pull_records("applications")[0], patientNote="Earlier")
    clock.advance_time(60)

    actions.review_item(patient, item, status="confirmed", patientNote="Later")

    assert patient.push_changes(applications=[offline_edit])[0]["record"]["patientNote"] == "Later"


def test_correction_changes_nothing_until_it_is_accepted(patient, clinic):
    add_correction(patient, clinic)

    (item,) = patient.pull_records("applications")

    assert (item["status"], item["batch"], item["correction"]["batch"]) == ("confirmed", "L2291", "B2")


@pytest.mark.parametrize("status", ["confirmed", "rejected"])
def test_accepted_correction_applies_and_confirms(patient, clinic, status):
    actions.review_item(patient, add_correction(patient, clinic, status), correctionStatus="accepted")

    assert read_item(clinic, "status", "batch", "amount", "correctionStatus") == ("confirmed", "B2", 2, "accepted")


def test_declined_correction_leaves_the_item(patient, clinic):
    actions.review_item(patient, add_correction(patient, clinic), correctionStatus="declined")

    assert read_item(clinic, "status", "batch", "correctionStatus") == ("confirmed", "L2291", "declined")


def test_acceptance_applies_only_to_the_correction_that_the_patient_saw(patient, clinic):
    item = add_correction(patient, clinic)
    actions.correct_item(clinic, item, batch="B3")

    assert get_error(actions.review_item(patient, item, correctionStatus="accepted")) == (409, "version_conflict")


def test_rejection_cannot_be_undone_while_a_correction_is_pending(patient, clinic):
    item = add_correction(patient, clinic, "rejected")

    assert get_error(actions.review_item(patient, item, status="pending")) == (409, "invalid_transition")


def test_clinic_withdraws_a_pending_correction(patient, clinic):
    item = add_correction(patient, clinic)

    clinic.delete(f"/clinic/items/{item['id']}/correction")

    assert [(item["correction"], item["correctionStatus"]) for item in patient.pull_records("applications")] == [
        (None, None)
    ]


def test_correction_neither_reveals_nor_undoes_a_removal(patient, clinic):
    item = actions.add_reviewed_item(patient, clinic)
    patient.push_changes(applications=[build_tombstone(item)])

    response = actions.correct_item(clinic, item, batch="B2")

    assert response.json["correctionStatus"] == "pending"
    assert ["deletedAt" in record for record in patient.pull_records("applications")] == [True]
