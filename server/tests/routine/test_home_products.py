import pytest

from tests.factories import build_edit
from tests.routine.factories import build_home_product

SCHEDULE = {"until": "2024-12-05", "slots": ["evening"], "weekdays": [1, 3, 5]}


def test_a_product_is_pulled_as_it_was_pushed(patient):
    pause = {**SCHEDULE, "until": "2024-12-09", "slots": []}
    product = build_home_product(previousSchedules=[SCHEDULE, pause], addedDate="2024-12-03", archivedAt="2024-12-20")
    patient.push_changes(homeProducts=[product])

    [pulled] = patient.pull_records("homeProducts")

    assert {**pulled, "updatedAt": product["updatedAt"]} == product


def test_a_product_without_optional_keys_is_due_every_day_from_its_start(patient):
    required_keys = ("id", "updatedAt", "name", "category", "slots", "startDate")
    product = build_home_product()
    patient.push_changes(homeProducts=[{key: product[key] for key in required_keys}])

    [pulled] = patient.pull_records("homeProducts")

    assert {**pulled, "updatedAt": product["updatedAt"]} == {**product, "brand": None}


def test_an_edit_that_omits_previous_schedules_keeps_them(patient):
    product = build_home_product(previousSchedules=[SCHEDULE])
    patient.push_changes(homeProducts=[product])

    patient.push_changes(
        homeProducts=[build_edit({"id": product["id"], "updatedAt": product["updatedAt"]}, name="Renamed")]
    )

    [pulled] = patient.pull_records("homeProducts")
    assert (pulled["name"], pulled["previousSchedules"]) == ("Renamed", [SCHEDULE])


@pytest.mark.parametrize(
    ("key", "value"),
    [
        ("id", "11111111-1111-1111-1111-111111111111"),
        ("name", " "),
        ("name", "x" * 201),
        ("category", ""),
        ("gtin", "123"),
        ("slots", []),
        ("slots", ["night"]),
        ("slots", ["morning", "morning"]),
        ("slots", [["morning"]]),
        ("weekdays", []),
        ("weekdays", [7]),
        ("weekdays", [1.5]),
        ("startDate", "1899-12-31"),
        ("archivedAt", "2199-01-01"),
        ("previousSchedules", [SCHEDULE, SCHEDULE]),
        ("previousSchedules", [{**SCHEDULE, "until": "2024-02-30"}]),
        ("previousSchedules", [{"slots": []}]),
        ("previousSchedules", [None]),
    ],
)
def test_an_invalid_value_fails_with_its_key(patient, key, value):
    [result] = patient.push_changes(homeProducts=[build_home_product(**{key: value})])

    assert result["error"]["code"] == "validation_failed"
    assert {path.split(".")[0] for path in result["error"]["fields"]} == {key}
