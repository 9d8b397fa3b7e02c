"""Guidelines, and what devices may do to the records that a clinic creates."""

from uuid import uuid4

import pytest

from tests.clinics import actions
from tests.factories import build_edit, build_tombstone, create_timestamp


@pytest.fixture
def guideline(patient, clinic):
    actions.send_guideline(clinic, actions.start_visit(patient, clinic))
    return patient.pull_records("guidelines")[0]


def test_device_changes_only_the_read_time(patient, clinic, guideline):
    patient.push_changes(guidelines=[build_edit(guideline, readAt=create_timestamp(), body="Changed")])

    (sent_guideline,) = actions.list_visits(clinic)[0]["guidelines"]
    assert (sent_guideline["body"], sent_guideline["readAt"] is None) == ("Example guideline", False)


@pytest.mark.parametrize("collection_name", ["guidelines", "visits", "clinicLinks"])
def test_device_can_neither_create_nor_delete(patient, guideline, collection_name):
    (record,) = patient.pull_records(collection_name)

    results = patient.push_changes(**{collection_name: [{**record, "id": str(uuid4())}, build_tombstone(record)]})

    assert [result["error"]["code"] for result in results] == ["read_only", "read_only"]
    assert patient.pull_records(collection_name) == [record]


def test_repeated_request_adds_one_guideline(patient, clinic, guideline):
    response = actions.send_guideline(clinic, guideline["visitId"], id=guideline["id"])

    assert (response.status_code, patient.pull_records("guidelines")) == (201, [guideline])


def test_sent_guideline_cannot_be_changed(clinic, guideline):
    response = actions.send_guideline(clinic, guideline["visitId"], id=guideline["id"], body="Changed")

    assert actions.get_error(response) == (409, "guideline_already_sent")


def test_closed_visit_accepts_a_guideline(clinic, guideline, clock):
    clock.advance_time(48 * 3600)
    clinic.refresh_tokens()

    assert actions.send_guideline(clinic, guideline["visitId"]).status_code == 201


def test_visit_accepts_no_51st_guideline(patient, clinic):
    visit_id = actions.start_visit(patient, clinic)

    *accepted_responses, last_response = (actions.send_guideline(clinic, visit_id) for _ in range(51))

    assert {response.status_code for response in accepted_responses} == {201}
    assert actions.get_error(last_response) == (409, "too_many_guidelines")


def test_full_visit_accepts_a_repeated_guideline(patient, clinic):
    visit_id = actions.start_visit(patient, clinic)
    guideline_ids = [str(uuid4()) for _ in range(50)]
    for guideline_id in guideline_ids:
        actions.send_guideline(clinic, visit_id, id=guideline_id)

    assert actions.send_guideline(clinic, visit_id, id=guideline_ids[-1]).status_code == 201
