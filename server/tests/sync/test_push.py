import pytest

from tests.clinics.actions import add_reviewed_item
from tests.factories import build_application, build_edit, build_tombstone, create_timestamp


def list_statuses(results):
    return [result["status"] for result in results]


def test_repeated_push_is_applied_once(patient):
    application = build_application()
    patient.push_changes(applications=[application])
    cursor = patient.get("/sync").json["cursor"]

    assert list_statuses(patient.push_changes(applications=[application])) == ["applied"]
    assert patient.pull_records("applications", cursor) == []


def test_later_edit_wins(patient):
    application = build_application()
    patient.push_changes(applications=[application])
    patient.push_changes(applications=[build_edit(application, batch="LATER")])

    assert patient.pull_records("applications")[0]["batch"] == "LATER"


def test_earlier_edit_is_superseded_by_the_stored_record(patient):
    application = build_application()
    patient.push_changes(applications=[build_edit(application, batch="LATER")])

    (result,) = patient.push_changes(applications=[application])

    assert (result["status"], result["record"]["batch"]) == ("superseded", "LATER")


def test_different_edit_with_an_equal_timestamp_is_superseded(patient):
    application = build_application()
    patient.push_changes(applications=[application])

    assert list_statuses(patient.push_changes(applications=[{**application, "batch": "OTHER"}])) == ["superseded"]


def test_invalid_change_blocks_no_other(patient):
    results = patient.push_changes(applications=[build_application(amount=0), {"id": 7}, build_application()])

    assert list_statuses(results) == ["failed", "failed", "applied"]


@pytest.mark.parametrize(
    ("key", "value"),
    [("id", None), ("id", "7"), ("id", ["7"]), ("updatedAt", None), ("updatedAt", "2024-12-12"), ("deletedAt", False)],
)
def test_invalid_id_or_timestamp_fails_on_its_key(patient, key, value):
    (result,) = patient.push_changes(applications=[build_application(**{key: value})])

    assert list(result["error"]["fields"]) == [key]


def test_id_in_upper_case_names_the_same_record(patient):
    application = build_application()

    patient.push_changes(applications=[application, build_edit(application, id=application["id"].upper(), batch="NEW")])

    assert [record["batch"] for record in patient.pull_records("applications")] == ["NEW"]


def test_omitted_key_keeps_its_value(patient):
    application = build_application(professional="Dra. Exemplo")
    patient.push_changes(applications=[application])
    patient.push_changes(
        applications=[{"id": application["id"], "updatedAt": create_timestamp(seconds=1), "batch": "NEW"}]
    )

    (record,) = patient.pull_records("applications")

    assert (record["batch"], record["professional"]) == ("NEW", "Dra. Exemplo")


@pytest.mark.parametrize(
    "notes", ['"a" \\ \\u0000 {b}', "'); DROP TABLE applications; --", "100% :name %(x)s", "ação 🙂\nb"]
)
def test_text_is_stored_as_sent(patient, notes):
    patient.push_changes(applications=[build_application(notes=notes)])

    assert patient.pull_records("applications")[0]["notes"] == notes


def test_timestamp_with_a_large_offset_is_stored_in_utc(patient):
    patient.push_changes(applications=[build_application(updatedAt="2024-01-02T00:00:00+23:00")])

    assert patient.pull_records("applications")[0]["updatedAt"] == "2024-01-01T01:00:00Z"


def test_edit_can_clear_a_value(patient):
    application = build_application(regionAmounts={"lips_upper": 1.5})
    patient.push_changes(applications=[application])

    patient.push_changes(applications=[build_edit(application, regionAmounts=None, batch=None)])

    (record,) = patient.pull_records("applications")
    assert (record["regionAmounts"], record["batch"]) == (None, None)


def test_edits_with_different_keys_are_applied_in_one_push(patient, clinic):
    item, application = add_reviewed_item(patient, clinic, batch="CLINIC"), build_application()
    patient.push_changes(applications=[application])

    patient.push_changes(
        applications=[build_edit(item, patientNote="Note", batch="NEW"), build_edit(application, batch="NEW")]
    )

    values = {record["batch"]: record["patientNote"] for record in patient.pull_records("applications")}
    assert values == {"CLINIC": "Note", "NEW": None}


def test_server_owned_fields_are_not_writable(patient, clinic):
    patient.push_changes(
        applications=[build_application(status="pending", source="clinic", clinicId=clinic.user["clinic"]["id"])]
    )

    (record,) = patient.pull_records("applications")

    assert (record["status"], record["source"], record["clinicId"]) == ("confirmed", "self", None)


def test_timestamp_over_5_minutes_ahead_fails_with_the_server_time(patient):
    (result,) = patient.push_changes(applications=[build_application(updatedAt=create_timestamp(minutes=6))])

    assert result["error"]["code"] == "clock_ahead"
    assert "serverTime" in result["error"]


def test_deletion_leaves_a_tombstone_without_content(patient):
    application = build_application()
    patient.push_changes(applications=[application])
    patient.push_changes(applications=[build_tombstone(application)])

    assert [set(record) for record in patient.pull_records("applications")] == [{"id", "updatedAt", "deletedAt"}]


def test_deletion_is_final(patient):
    application = build_application()
    patient.push_changes(applications=[application, build_tombstone(application)])

    (result,) = patient.push_changes(applications=[build_edit(application, batch="LATER")])

    assert (result["status"], "deletedAt" in result["record"]) == ("superseded", True)


def test_another_patients_record_cannot_be_changed_or_deleted(patient, other_patient):
    application = build_application()
    patient.push_changes(applications=[application])

    results = other_patient.push_changes(applications=[build_edit(application), build_tombstone(application)])

    assert [result["error"]["code"] for result in results] == ["not_found", "not_found"]


def test_unknown_collection_fails_each_change(patient):
    assert list_statuses(patient.push_changes(unknown=[build_application()])) == ["failed"]


def test_more_than_1000_changes_are_refused(patient):
    assert patient.post("/sync", json={"changes": {"applications": [{}] * 1001}}).status_code == 422
