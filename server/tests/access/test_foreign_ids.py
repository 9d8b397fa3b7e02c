"""Requests whose body holds the id of another account's record."""

from uuid import uuid4

import pytest

from semblante.sync.collections import COLLECTIONS
from tests.clinics import actions
from tests.factories import build_application, build_edit, build_tombstone
from tests.photos.factories import build_photo
from tests.routine.factories import build_routine_check


@pytest.fixture(autouse=True)
def assert_owner_views_unchanged(records, read_owner_views):
    expected_views = read_owner_views()
    yield
    assert read_owner_views() == expected_views


def list_error_codes(results):
    return [result.get("error", {}).get("code") for result in results]


@pytest.mark.parametrize("collection_name", [collection.name for collection in COLLECTIONS])
def test_push_can_neither_edit_nor_delete_a_foreign_record(patient, other_patient, collection_name):
    record = patient.pull_records(collection_name)[0]

    results = other_patient.push_changes(**{collection_name: [build_edit(record), build_tombstone(record)]})

    assert list_error_codes(results) == ["not_found", "not_found"]


def test_push_cannot_add_a_child_to_a_foreign_parent(other_patient, records):
    check = build_routine_check(records.product, day="2024-12-13")

    results = other_patient.push_changes(photos=[build_photo(records.application)], routineChecks=[check])

    assert list_error_codes(results) == ["parent_not_found", "parent_not_found"]


def test_push_cannot_add_an_item_to_a_visit(patient, other_patient, records):
    foreign_ids = {"visitId": records.visit_id, "clinicId": records.clinic_id, "userId": patient.user["id"]}

    other_patient.push_changes(applications=[build_application(source="clinic", **foreign_ids)])

    (record,) = other_patient.pull_records("applications")
    assert (record["source"], record["visitId"]) == ("self", None)


@pytest.mark.parametrize("record_name", ["application", "pending_item", "corrected_item"])
def test_submission_with_a_foreign_item_id_adds_nothing(other_patient, other_clinic, records, record_name):
    items = [build_application(), build_application(id=getattr(records, record_name)["id"])]

    response = actions.submit_items(other_clinic, actions.start_visit(other_patient, other_clinic), *items)

    assert (response.status_code, actions.list_items(other_clinic)) == (404, [])


def test_guideline_with_a_foreign_id_is_refused(other_patient, other_clinic, records):
    visit_id = actions.start_visit(other_patient, other_clinic)

    assert actions.send_guideline(other_clinic, visit_id, id=records.guideline["id"]).status_code == 404


def test_clinic_cannot_correct_a_self_entered_application_of_its_patient(clinic, records):
    assert actions.correct_item(clinic, {**records.application, "version": 1}, batch="B2").status_code == 404


def test_replacement_cannot_delete_a_foreign_application(other_patient, other_clinic, records):
    item = actions.add_pending_item(other_patient, other_clinic)

    assert actions.replace_duplicate(other_patient, item, records.application).status_code == 404


def test_foreign_cursor_gives_the_same_page_as_an_unknown_one(other_patient, other_clinic, records):
    actions.start_visit(other_patient, other_clinic)

    pages = [actions.list_visits(other_clinic, cursor=cursor) for cursor in (records.visit_id, uuid4())]

    assert pages == [[], []]
