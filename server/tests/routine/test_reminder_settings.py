import pytest

from tests.factories import build_edit
from tests.routine.factories import build_reminder_setting


def test_a_slot_has_one_setting(patient):
    setting = build_reminder_setting(patient.user, time="16:00")

    patient.push_changes(reminderSettings=[setting, build_edit(setting, time="17:50")])

    assert [pulled["time"] for pulled in patient.pull_records("reminderSettings")] == ["17:50"]


def test_a_setting_with_the_id_of_another_user_fails(patient, other_patient):
    [result] = other_patient.push_changes(reminderSettings=[build_reminder_setting(patient.user)])

    assert list(result["error"]["fields"]) == ["id"]


@pytest.mark.parametrize("time", ["24:00", "7:30", "07:60", "07:30\n", "07:30:00"])
def test_an_invalid_time_fails(patient, time):
    [result] = patient.push_changes(reminderSettings=[build_reminder_setting(patient.user, time=time)])

    assert list(result["error"]["fields"]) == ["time"]
