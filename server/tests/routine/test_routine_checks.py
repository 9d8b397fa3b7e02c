from datetime import date
from uuid import UUID, uuid4

import pytest

from semblante.routine.ids import create_check_id
from tests.factories import build_edit, build_tombstone
from tests.routine.factories import build_home_product, build_routine_check


@pytest.fixture
def product(patient):
    product = build_home_product()
    patient.push_changes(homeProducts=[product])
    return product


def test_the_check_id_equals_the_one_that_the_app_derives():
    product_id = UUID("3f2c1a9e-7b4d-4c6a-9e1f-2a3b4c5d6e7f")

    assert str(create_check_id(product_id, date(2026, 6, 10), "morning")) == "f773763d-7c9c-5c64-9efd-94ed62bf3789"


def test_a_product_and_its_check_are_applied_in_one_push(patient):
    product = build_home_product()

    results = patient.push_changes(routineChecks=[build_routine_check(product)], homeProducts=[product])

    assert [result["status"] for result in results] == ["applied", "applied"]


def test_a_pulled_check_has_only_its_six_keys(patient, product):
    patient.push_changes(routineChecks=[build_routine_check(product)])

    [check] = patient.pull_records("routineChecks")

    assert set(check) == {"id", "homeProductId", "day", "slot", "doneAt", "updatedAt"}


def test_an_uncheck_clears_done_at(patient, product):
    check = build_routine_check(product)

    patient.push_changes(routineChecks=[check, build_edit(check, doneAt=None)])

    assert [pulled["doneAt"] for pulled in patient.pull_records("routineChecks")] == [None]


def test_a_check_whose_id_is_not_derived_fails(patient, product):
    [result] = patient.push_changes(routineChecks=[build_routine_check(product, id=str(uuid4()))])

    assert list(result["error"]["fields"]) == ["id"]


def test_a_check_cannot_move_to_another_day(patient, product):
    check = build_routine_check(product)

    [_, result] = patient.push_changes(routineChecks=[check, build_edit(check, day="2024-12-13")])

    assert list(result["error"]["fields"]) == ["id"]


def test_a_check_on_a_future_day_fails(patient, product):
    [result] = patient.push_changes(routineChecks=[build_routine_check(product, day="2199-01-01")])

    assert list(result["error"]["fields"]) == ["day"]


def test_a_check_cannot_be_deleted(patient, product):
    [result] = patient.push_changes(routineChecks=[build_tombstone(build_routine_check(product))])

    assert result["error"]["code"] == "read_only"


def test_deleting_a_product_deletes_only_its_checks(patient, product):
    other_product = build_home_product()
    other_check = build_routine_check(other_product)
    patient.push_changes(homeProducts=[other_product], routineChecks=[build_routine_check(product), other_check])

    patient.push_changes(homeProducts=[build_tombstone(product)])

    assert [check["id"] for check in patient.pull_records("routineChecks")] == [other_check["id"]]


def test_a_check_of_a_deleted_product_is_superseded_by_a_tombstone(patient, product):
    [_, result] = patient.push_changes(
        homeProducts=[build_tombstone(product)], routineChecks=[build_routine_check(product)]
    )

    assert (result["status"], "deletedAt" in result["record"]) == ("superseded", True)
    assert patient.pull_records("routineChecks") == []


def test_a_check_of_another_patients_product_fails_like_one_of_an_unknown_product(other_patient, product):
    checks = [build_routine_check(product), build_routine_check(build_home_product())]

    foreign_result, unknown_result = other_patient.push_changes(routineChecks=checks)

    assert foreign_result["error"] == unknown_result["error"]
    assert foreign_result["error"]["code"] == "parent_not_found"


def test_another_patient_cannot_uncheck(patient, other_patient, product):
    check = build_routine_check(product)
    patient.push_changes(routineChecks=[check])

    [result] = other_patient.push_changes(routineChecks=[build_edit(check, doneAt=None)])

    assert result["error"]["code"] == "not_found"
    assert patient.pull_records("routineChecks")[0]["doneAt"] is not None
