from types import SimpleNamespace

import pytest

from tests.clinics import actions
from tests.factories import build_application
from tests.photos.factories import add_photo
from tests.routine.factories import build_home_product, build_reminder_setting, build_routine_check


@pytest.fixture
def records(patient, clinic):
    """One record of every kind that `patient` and `clinic` own. Each name and free text contains "private"."""
    application, product = build_application(notes="private note"), build_home_product(name="private cream")
    patient.push_changes(
        applications=[application],
        homeProducts=[product],
        routineChecks=[build_routine_check(product)],
        reminderSettings=[build_reminder_setting(patient.user)],
    )
    pending_item = actions.add_pending_item(patient, clinic, productName="private product")
    corrected_item = actions.correct_item(clinic, actions.add_reviewed_item(patient, clinic), notes="private text").json
    guideline = actions.send_guideline(clinic, pending_item["visitId"], body="private guideline").json
    photo = add_photo(patient, application)
    patient.post("/me/export/archive")
    return SimpleNamespace(
        application=application,
        product=product,
        pending_item=pending_item,
        corrected_item=corrected_item,
        guideline=guideline,
        photo=photo,
        visit_id=pending_item["visitId"],
        clinic_id=clinic.user["clinic"]["id"],
        code=actions.create_code(patient),
    )


@pytest.fixture
def read_owner_views(patient, clinic):
    """A function that returns everything that `patient` and `clinic` can read about themselves."""

    def read_views():
        paths = [
            (patient, "/sync"),
            (patient, "/me"),
            (patient, "/me/export/archive"),
            (clinic, "/clinic/visits"),
            (clinic, "/me"),
        ]
        return [device.get(path).json for device, path in paths], patient.get("/codes/current").json["state"]

    return read_views
