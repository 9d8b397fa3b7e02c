"""A clinic's list of visits."""

import pytest

from tests.clinics import actions
from tests.factories import build_application, build_tombstone


def test_clinic_lists_only_its_own_items(patient, clinic, other_clinic):
    patient.push_changes(applications=[build_application()])
    own_item = actions.add_pending_item(patient, clinic)
    actions.add_pending_item(patient, other_clinic)

    assert actions.list_items(clinic) == [own_item]


def test_list_has_no_private_data(patient, clinic):
    item = actions.add_reviewed_item(patient, clinic)
    actions.review_item(patient, item, patientNote="private text")

    body = clinic.get("/clinic/visits").text

    private_values = ("private text", "patientNote", "updatedAt", "Souza", patient.user["id"], patient.user["email"])
    assert [value for value in private_values if value in body] == []


def test_removal_by_the_patient_leaves_the_list_unchanged(patient, clinic):
    item = actions.add_reviewed_item(patient, clinic)
    expected_visits = actions.list_visits(clinic)

    (result,) = patient.push_changes(applications=[build_tombstone(item)])

    assert result["status"] == "applied"
    assert actions.list_visits(clinic) == expected_visits


def test_pages_hold_each_visit_once_although_one_is_added(patient, clinic):
    visit_ids = [actions.start_visit(patient, clinic) for _ in range(3)]

    first_page = clinic.get("/clinic/visits?limit=2").json
    actions.start_visit(patient, clinic)
    second_page = clinic.get(f"/clinic/visits?limit=2&cursor={first_page['nextCursor']}").json

    assert [visit["id"] for visit in first_page["visits"] + second_page["visits"]] == visit_ids[::-1]
    assert second_page["nextCursor"] is None


def test_query_count_does_not_depend_on_the_visit_count(patient, clinic):
    actions.add_pending_item(patient, clinic)
    expected_count = actions.count_queries(clinic, "/clinic/visits")

    for _ in range(5):
        actions.send_guideline(clinic, actions.add_pending_item(patient, clinic)["visitId"])

    assert actions.count_queries(clinic, "/clinic/visits") == expected_count


def test_status_filter_returns_only_matching_items(patient, clinic):
    actions.add_pending_item(patient, clinic)
    visit = actions.submit_items(clinic, actions.start_visit(patient, clinic), build_application(), build_application())
    rejected_item = actions.review_item(patient, visit.json["items"][0], status="rejected").json

    (listed_visit,) = actions.list_visits(clinic, status="rejected")

    assert [item["id"] for item in listed_visit["items"]] == [rejected_item["id"]]


def test_pending_filter_includes_pending_corrections(patient, clinic):
    item = actions.correct_item(clinic, actions.add_reviewed_item(patient, clinic), batch="B2").json

    assert actions.list_items(clinic, status="pending") == [item]


@pytest.mark.parametrize(("query", "expected_count"), [("c7731a", 1), ("C 77\u201331", 1), ("C7732", 0), ("%", 0)])
def test_batch_filter_ignores_case_spaces_and_hyphens(patient, clinic, query, expected_count):
    actions.add_pending_item(patient, clinic, batch="C-7731 a")

    assert len(actions.list_visits(clinic, batch=query)) == expected_count


def test_batch_filter_finds_the_batch_of_a_correction(patient, clinic):
    item = actions.correct_item(clinic, actions.add_reviewed_item(patient, clinic), batch="X-900").json

    assert actions.list_items(clinic, batch="x900") == [item]


def test_open_filter_omits_closed_and_revoked_visits(patient, other_patient, clinic, clock):
    actions.start_visit(patient, clinic)
    clock.advance_time(24 * 3600)
    for device in (patient, other_patient, clinic):
        device.refresh_tokens()
    open_visit_id = actions.start_visit(patient, clinic)
    actions.start_visit(other_patient, clinic)
    actions.set_link_revoked(other_patient, clinic, True)

    assert [visit["id"] for visit in actions.list_visits(clinic, isOpen=True)] == [open_visit_id]


def test_same_patient_filter_omits_another_patient_with_the_same_name(patient, other_patient, clinic):
    other_patient.patch("/me", json={"displayName": patient.user["displayName"]})
    first_id, _, second_id = (actions.start_visit(device, clinic) for device in (patient, other_patient, patient))

    visits = actions.list_visits(clinic, samePatientVisitId=first_id)

    assert {visit["id"] for visit in visits} == {first_id, second_id}


def test_same_patient_filter_matches_nothing_for_a_visit_of_another_clinic(patient, clinic, other_clinic):
    actions.start_visit(patient, clinic)

    assert actions.list_visits(clinic, samePatientVisitId=actions.start_visit(patient, other_clinic)) == []


def test_clinic_changes_the_reference(patient, clinic):
    visit_id = actions.start_visit(patient, clinic, reference="100")

    clinic.patch(f"/clinic/visits/{visit_id}", json={"reference": " 200 "})

    assert clinic.get(f"/clinic/visits/{visit_id}").json["reference"] == "200"


def test_patient_pulls_the_visit_without_the_reference(patient, clinic):
    actions.start_visit(patient, clinic, reference="100")

    (visit,) = patient.pull_records("visits")

    assert (visit["clinicName"], visit["clinicRegistryNumber"]) == ("Clínica Aurora", "CNES 1234567")
    assert "reference" not in visit
