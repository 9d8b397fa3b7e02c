import pytest
from sqlalchemy import func, select

from semblante.extensions import db
from semblante.photos.models import PhotoFile
from tests.clinics.actions import add_pending_item, add_reviewed_item, replace_duplicate
from tests.factories import build_application, build_edit, build_tombstone, create_timestamp
from tests.photos.factories import add_photo, build_photo


def count_files(app):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(PhotoFile))


def push_photos(patient, application, photo_count):
    photos = [build_photo(application) for _ in range(photo_count)]
    patient.push_changes(photos=photos)
    return photos


def test_the_seventh_photo_of_a_push_fails_alone(patient, application):
    results = patient.push_changes(photos=[build_photo(application) for _ in range(7)])

    assert [result["status"] for result in results] == ["applied"] * 6 + ["failed"]
    assert results[-1]["error"]["code"] == "photo_limit_reached"


def test_a_deletion_makes_room_in_the_same_push(patient, application):
    photos = push_photos(patient, application, 6)

    results = patient.push_changes(photos=[build_tombstone(photos[0]), build_photo(application)])

    assert [result["status"] for result in results] == ["applied", "applied"]


def test_a_photo_of_a_full_application_can_be_edited(patient, application):
    photos = push_photos(patient, application, 6)

    assert patient.push_changes(photos=[build_edit(photos[0], kind="after")])[0]["status"] == "applied"


def test_moving_a_photo_makes_room_in_the_same_push(patient, application):
    photos = push_photos(patient, application, 6)
    other_application = build_application()
    changes = [build_edit(photos[0], applicationId=other_application["id"]), build_photo(application)]

    results = patient.push_changes(applications=[other_application], photos=changes)

    assert [result["status"] for result in results] == ["applied"] * 3


def test_a_photo_cannot_move_to_a_full_application(patient, application):
    push_photos(patient, application, 6)
    other_application = build_application()
    photo = build_photo(other_application)
    patient.push_changes(applications=[other_application], photos=[photo])

    (result,) = patient.push_changes(photos=[build_edit(photo, applicationId=application["id"])])

    assert result["error"]["code"] == "photo_limit_reached"


def test_an_unknown_kind_fails(patient, application):
    assert list(patient.push_changes(photos=[build_photo(application, kind="selfie")])[0]["error"]["fields"]) == [
        "kind"
    ]


def test_a_device_cannot_set_the_upload_time(patient, application):
    patient.push_changes(photos=[build_photo(application, uploadedAt=create_timestamp())])

    assert patient.pull_records("photos")[0]["uploadedAt"] is None


def test_another_patients_application_takes_no_photo(other_patient, application):
    assert other_patient.push_changes(photos=[build_photo(application)])[0]["error"]["code"] == "parent_not_found"


def test_a_pending_item_takes_no_photo(patient, clinic):
    item = add_pending_item(patient, clinic)

    assert patient.push_changes(photos=[build_photo(item)])[0]["error"]["code"] == "application_not_in_history"


def test_deleting_a_photo_deletes_its_file(app, patient, application):
    patient.push_changes(photos=[build_tombstone(add_photo(patient, application))])

    assert count_files(app) == 0


@pytest.mark.parametrize("source", ["self", "clinic"])
def test_deleting_an_application_deletes_its_photos(app, patient, clinic, application, source):
    parent = application if source == "self" else add_reviewed_item(patient, clinic)
    add_photo(patient, parent)

    patient.push_changes(applications=[build_tombstone(parent)])

    assert (patient.pull_records("photos"), count_files(app)) == ([], 0)


def test_a_removed_clinic_item_takes_no_photo(patient, clinic):
    item = add_reviewed_item(patient, clinic)
    patient.push_changes(applications=[build_tombstone(item)])

    patient.push_changes(photos=[build_photo(item)])

    assert patient.pull_records("photos") == []


def test_a_moved_photo_keeps_its_file(app, patient, clinic, application):
    add_photo(patient, application)
    item = add_pending_item(patient, clinic)

    replace_duplicate(patient, item, application)

    assert ([photo["applicationId"] for photo in patient.pull_records("photos")], count_files(app)) == ([item["id"]], 1)
