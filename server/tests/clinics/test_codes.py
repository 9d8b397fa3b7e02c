"""The lifecycle of an appointment code, and the lockout."""

import re

import pytest
from limits.storage import RedisStorage
from sqlalchemy import select

from dev.server.ports import find_free_port
from semblante.clinics.codes import abbreviate_name
from semblante.clinics.models import AppointmentCode
from semblante.clinics.tasks import expire_codes
from semblante.extensions import db, limiter
from tests.clinics.actions import create_code, get_error, redeem_code, set_link_revoked, start_visit

UNKNOWN_CODE = "000000"


def enter_unknown_codes(clinic, count):
    for _ in range(count):
        assert get_error(redeem_code(clinic, UNKNOWN_CODE)) == (404, "code_not_found")


def advance_clock(clock, seconds, *devices):
    clock.advance_time(seconds)
    for device in devices:
        device.refresh_tokens()


def test_new_code_has_six_unambiguous_characters_and_lasts_15_minutes(patient):
    code = patient.post("/codes").json

    assert re.fullmatch("[A-HJKMNP-Z2-9]{6}", code["code"])
    assert code["expiresInSeconds"] == pytest.approx(900, abs=30)


def test_entry_ignores_case_spaces_and_hyphens(patient, clinic):
    code = create_code(patient).lower()

    response = redeem_code(clinic, f" {code[:3]} - {code[3:]}\n")

    assert (response.status_code, response.json["patientName"]) == (201, "Marina L.")


@pytest.mark.parametrize(("name", "expected_name"), [("Marina", "Marina"), ("Ana  de ávila", "Ana Á.")])
def test_name_is_reduced_to_first_name_and_last_initial(name, expected_name):
    assert abbreviate_name(name) == expected_name


def test_patient_learns_which_clinic_redeemed_the_code(patient, clinic):
    start_visit(patient, clinic)

    code = patient.get("/codes/current").json

    assert (code["state"], code["usedByClinic"]) == ("used", clinic.user["clinic"])


def test_code_works_once(patient, clinic):
    code = create_code(patient)
    redeem_code(clinic, code)

    assert get_error(redeem_code(clinic, code)) == (410, "code_used")


def test_new_code_cancels_the_previous_one(patient, clinic):
    first_code = create_code(patient)
    create_code(patient)

    assert get_error(redeem_code(clinic, first_code)) == (410, "code_cancelled")


def test_cancelling_leaves_a_used_code_used(patient, clinic):
    start_visit(patient, clinic)

    patient.delete("/codes/current")

    assert patient.get("/codes/current").json["state"] == "used"


def test_code_expires_after_15_minutes(patient, clinic, clock):
    code = create_code(patient)

    advance_clock(clock, 900, patient, clinic)

    assert get_error(redeem_code(clinic, code)) == (410, "code_expired")
    assert patient.get("/codes/current").json["state"] == "expired"


@pytest.mark.parametrize(("seconds", "expected_states"), [(60, ["active"]), (900, ["expired"]), (31 * 86400, [])])
def test_job_expires_and_later_deletes_an_unread_code(app, patient, clock, seconds, expected_states):
    create_code(patient)
    clock.advance_time(seconds)

    expire_codes()

    with app.app_context():
        assert db.session.scalars(select(AppointmentCode.state)).all() == expected_states


def test_revoked_clinic_leaves_the_code_unused(patient, clinic, other_clinic):
    start_visit(patient, clinic)
    set_link_revoked(patient, clinic, True)
    code = create_code(patient)

    assert get_error(redeem_code(clinic, code)) == (403, "link_revoked")
    assert redeem_code(other_clinic, code).status_code == 201


def test_code_of_a_patient_who_requested_deletion_is_cancelled(patient, clinic):
    code = create_code(patient)

    patient.post("/me/deletion")

    assert get_error(redeem_code(clinic, code)) == (410, "code_cancelled")


def test_lockout_lasts_10_minutes_from_the_fifth_unknown_code(patient, clinic, clock):
    enter_unknown_codes(clinic, 4)
    advance_clock(clock, 590, clinic)
    enter_unknown_codes(clinic, 1)

    advance_clock(clock, 570, patient, clinic)
    code = create_code(patient)
    blocked_response = redeem_code(clinic, code)
    advance_clock(clock, 31, clinic)

    assert blocked_response.status_code == 429
    assert 0 < int(blocked_response.headers["Retry-After"]) <= 30
    assert redeem_code(clinic, code).status_code == 201


def test_fifth_unknown_code_announces_the_lockout(clinic):
    responses = [redeem_code(clinic, UNKNOWN_CODE) for _ in range(5)]

    assert [response.headers.get("Retry-After") for response in responses] == [None, None, None, None, "600"]


def test_lockout_concerns_one_clinic_only(patient, clinic, other_clinic):
    enter_unknown_codes(clinic, 5)

    assert redeem_code(other_clinic, create_code(patient)).status_code == 201


def test_success_does_not_reset_the_count(patient, clinic):
    enter_unknown_codes(clinic, 4)
    start_visit(patient, clinic)
    enter_unknown_codes(clinic, 1)

    assert redeem_code(clinic, create_code(patient)).status_code == 429


def test_unknown_codes_older_than_an_hour_do_not_count(clinic, clock):
    enter_unknown_codes(clinic, 4)

    advance_clock(clock, 3601, clinic)

    enter_unknown_codes(clinic, 5)


def test_cancelled_code_does_not_count(patient, clinic):
    code = create_code(patient)
    patient.delete("/codes/current")

    assert {get_error(redeem_code(clinic, code)) for _ in range(6)} == {(410, "code_cancelled")}


def test_no_code_is_redeemed_without_redis(patient, clinic, monkeypatch):
    code = create_code(patient)
    monkeypatch.setattr(limiter.limiter, "storage", RedisStorage(f"redis://127.0.0.1:{find_free_port()}"))

    assert get_error(redeem_code(clinic, code)) == (503, "service_unavailable")
    assert patient.get("/codes/current").json["state"] == "active"
