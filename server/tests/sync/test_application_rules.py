import pytest
import time_machine

from tests.accounts_client import sign_in_second_device
from tests.factories import build_application

TWO_REGIONS = {"regionIds": ["forehead", "glabella"], "amount": 0.3}


@pytest.mark.parametrize(
    ("overrides", "field_name"),
    [
        ({"date": "2999-01-01"}, "date"),
        ({"date": "2024-02-30"}, "date"),
        ({"date": "2021-03-15", "datePrecision": "month"}, "date"),
        ({"date": "2021-03-01", "datePrecision": "year"}, "date"),
        ({"type": "surgery"}, "type"),
        ({"productName": " "}, "productName"),
        ({"productName": "x" * 201}, "productName"),
        ({"batch": "x" * 41}, "batch"),
        ({"gtin": "789"}, "gtin"),
        ({"amount": 0}, "amount"),
        ({"amount": 1e9}, "amount"),
        ({"amount": 0.0001}, "amount"),
        ({"unit": None}, "unit"),
        ({"unitLabel": "vial"}, "unitLabel"),
        ({"regionIds": []}, "regionIds"),
        ({"regionIds": ["chin", "chin"]}, "regionIds"),
        ({"regionIds": ["elbow"]}, "regionIds.0"),
        ({**TWO_REGIONS, "regionAmounts": {"forehead": 0.1, "glabella": 0.1}}, "regionAmounts"),
        ({**TWO_REGIONS, "regionAmounts": {"forehead": 0.3}}, "regionAmounts"),
        ({"notes": "x" * 5001}, "notes"),
        ({"notes": "a\0b"}, "notes"),
        ({"updatedAt": "0001-01-01T00:00:00+05:00"}, "updatedAt"),
    ],
)
def test_invalid_application_fails_on_its_field(patient, overrides, field_name):
    (result,) = patient.push_changes(applications=[build_application(**overrides)])

    assert list(result["error"]["fields"]) == [field_name]


@pytest.mark.parametrize(
    "overrides",
    [
        {"type": "technology", "regionIds": []},
        {"type": "other", "regionIds": []},
        {"regionIds": ["hands"]},
        {"brand": "", "batch": None, "expiryDate": None, "amount": None, "unit": None},
        {"expiryDate": "2020-01-01"},
        {"batch": "x" * 40},
        {"date": "2019-01-01", "datePrecision": "year"},
        {"productName": "", "isProductUnknown": True},
        {"unit": "other", "unitLabel": "vial"},
        {**TWO_REGIONS, "regionAmounts": {"forehead": 0.1, "glabella": 0.2}},
    ],
)
def test_valid_application_is_stored_as_sent(patient, overrides):
    patient.push_changes(applications=[build_application(**overrides)])

    (record,) = patient.pull_records("applications")

    assert {key: record[key] for key in overrides} == overrides


@pytest.mark.parametrize(("date", "expected_status"), [("2025-06-11", "applied"), ("2025-06-12", "failed")])
def test_date_may_be_today_in_any_time_zone(patient, date, expected_status):
    with time_machine.travel("2025-06-10T12:00:00Z"):
        device = sign_in_second_device(patient)

        assert device.push_changes(applications=[build_application(date=date)])[0]["status"] == expected_status
