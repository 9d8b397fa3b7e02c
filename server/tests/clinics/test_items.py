"""A clinic submits, changes and withdraws items."""

import pytest

from tests.clinics import actions
from tests.clinics.actions import get_error
from tests.factories import build_application, build_edit


@pytest.fixture
def visit_id(patient, clinic):
    return actions.start_visit(patient, clinic)


def test_submitted_item_is_pending_whatever_the_clinic_sends(patient, clinic):
    actions.add_pending_item(patient, clinic, status="confirmed", source="self", patientNote="forged")

    (item,) = patient.pull_records("applications")

    assert (item["status"], item["source"], item["patientNote"]) == ("pending", "clinic", None)


def test_each_submitted_item_follows_the_previous_cursor(patient, clinic, visit_id):
    cursor = patient.get("/sync").json["cursor"]

    actions.submit_items(clinic, visit_id, build_application(), build_application())

    assert len(patient.pull_records("applications", cursor)) == 2


@pytest.mark.parametrize(
    ("items", "expected_field"),
    [
        ([], "items"),
        ([build_application()] * 2, "items"),
        ([build_application() for _ in range(51)], "items"),
        ([build_application(), build_application(date="2999-01-01")], "items.1.date"),
        ([build_application(regionAmounts={"lips_upper": 1})], "items.0.regionAmounts"),
        ([build_application(productName="", isProductUnknown=True)], "items.0.productName"),
    ],
)
def test_invalid_submission_adds_nothing(clinic, visit_id, items, expected_field):
    response = actions.submit_items(clinic, visit_id, *items)

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])
    assert actions.list_items(clinic) == []


def test_visit_accepts_no_new_item_after_24_hours(clinic, visit_id, clock):
    item = build_application()
    actions.submit_items(clinic, visit_id, item)

    clock.advance_time(24 * 3600)
    clinic.refresh_tokens()

    assert get_error(actions.submit_items(clinic, visit_id, build_application())) == (409, "visit_closed")
    assert actions.submit_items(clinic, visit_id, item).status_code == 201


def test_visit_accepts_no_51st_item(clinic, visit_id):
    actions.submit_items(clinic, visit_id, *(build_application() for _ in range(49)))

    response = actions.submit_items(clinic, visit_id, build_application(), build_application())

    assert (get_error(response), len(actions.list_items(clinic))) == ((409, "too_many_items"), 49)


def test_full_visit_accepts_a_repeated_submission(clinic, visit_id):
    items = [build_application() for _ in range(50)]

    responses = [actions.submit_items(clinic, visit_id, *items) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]


def test_draft_edited_after_a_lost_response_changes_the_item(clinic, visit_id):
    item = build_application()
    actions.submit_items(clinic, visit_id, item)

    (stored_item,) = actions.submit_items(clinic, visit_id, {**item, "batch": "B2"}).json["items"]

    assert (stored_item["batch"], stored_item["version"]) == ("B2", 2)


def test_repeated_submission_does_not_revert_a_correction(clinic, visit_id):
    item = build_application()
    actions.correct_item(clinic, actions.submit_items(clinic, visit_id, item).json["items"][0], batch="B2")

    assert actions.submit_items(clinic, visit_id, item).json["items"][0]["batch"] == "B2"


def test_repeated_submission_does_not_restore_a_withdrawn_item(clinic, visit_id):
    item = build_application()
    actions.submit_items(clinic, visit_id, item)
    clinic.delete(f"/clinic/items/{item['id']}")

    assert actions.submit_items(clinic, visit_id, item).json["items"] == []


def test_withdrawn_item_reaches_the_patient_as_a_tombstone(patient, clinic):
    item = actions.add_pending_item(patient, clinic)

    clinic.delete(f"/clinic/items/{item['id']}")

    assert [set(record) for record in patient.pull_records("applications")] == [{"id", "updatedAt", "deletedAt"}]


def test_reviewed_item_cannot_be_withdrawn(patient, clinic):
    item = actions.add_reviewed_item(patient, clinic)

    assert get_error(clinic.delete(f"/clinic/items/{item['id']}")) == (409, "item_reviewed")


def test_change_to_an_outdated_version_is_refused(patient, clinic):
    item = actions.add_pending_item(patient, clinic)
    actions.correct_item(clinic, item, batch="B2")

    assert get_error(actions.correct_item(clinic, item, batch="B3")) == (409, "version_conflict")


def test_repeated_change_keeps_the_version(patient, clinic):
    item = actions.add_pending_item(patient, clinic)
    actions.correct_item(clinic, item, batch="B2")

    assert actions.correct_item(clinic, item, batch="B2").json["version"] == 2


def test_note_written_offline_survives_a_later_change_by_the_clinic(patient, clinic, clock):
    item = actions.add_pending_item(patient, clinic)
    offline_edit = build_edit(patient.pull_records("applications")[0], patientNote="My note")
    clock.advance_time(60)
    actions.correct_item(clinic, item, batch="B2")

    patient.push_changes(applications=[offline_edit])

    assert [(item["batch"], item["patientNote"]) for item in patient.pull_records("applications")] == [
        ("B2", "My note")
    ]


@pytest.mark.parametrize(
    "block_clinic",
    [
        lambda patient, clinic: actions.set_link_revoked(patient, clinic, True),
        lambda patient, clinic: patient.post("/me/deletion"),
    ],
    ids=["revocation", "deletion request"],
)
def test_blocked_clinic_cannot_write(patient, clinic, block_clinic):
    item = actions.add_pending_item(patient, clinic)

    block_clinic(patient, clinic)

    responses = [
        actions.submit_items(clinic, item["visitId"], build_application()),
        actions.correct_item(clinic, item, batch="B2"),
        clinic.delete(f"/clinic/items/{item['id']}"),
        actions.send_guideline(clinic, item["visitId"]),
    ]
    assert {get_error(response) for response in responses} == {(403, "link_revoked")}


def test_clinic_that_is_allowed_again_can_write(patient, clinic, visit_id):
    actions.set_link_revoked(patient, clinic, True)

    actions.set_link_revoked(patient, clinic, False)

    assert actions.submit_items(clinic, visit_id, build_application()).status_code == 201
