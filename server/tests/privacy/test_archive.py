import io
import json
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID
from zipfile import ZipFile

import pytest

from semblante.privacy import archives
from semblante.privacy.tasks import delete_expired_archives
from tests.factories import build_application
from tests.photos.factories import add_photo
from tests.privacy.history import DAY_SECONDS, read_tables

ARCHIVE_PATH = "/me/export/archive"
FILE_PATH = "/me/export/archive/file"


def download_zip(device):
    return ZipFile(io.BytesIO(device.get(FILE_PATH).data))


def count_chunks(app):
    return len(read_tables(app)["export_archive_chunks"])


@pytest.fixture
def pending_archive_id(app, patient):
    with app.app_context():
        return archives.create_archive(UUID(patient.user["id"])).id


def fill_archive(app, archive_id):
    with app.app_context():
        archives.fill_archive(archive_id)


def test_the_archive_has_each_photo(patient):
    application = build_application(date="2024-12-12")
    patient.push_changes(applications=[application])
    photo = add_photo(patient, application)

    patient.post(ARCHIVE_PATH)

    image = download_zip(patient).read(f"photos/2024-12-12-before-{photo['id']}.jpg")
    assert image == patient.get(f"/photos/{photo['id']}/image").data


@pytest.mark.usefixtures("full_history")
def test_the_archive_has_the_data_export(patient):
    archived_export = json.loads(download_zip(patient).read("semblante.json"))

    assert archived_export["applications"] == patient.get("/me/export").json["applications"]


def test_an_archive_of_many_chunks_is_intact(app, monkeypatch, patient):
    monkeypatch.setattr(archives, "CHUNK_BYTE_COUNT", 100)

    patient.post(ARCHIVE_PATH)

    assert count_chunks(app) > 3
    assert download_zip(patient).testzip() is None


@pytest.mark.usefixtures("pending_archive_id")
def test_a_pending_archive_cannot_be_downloaded(patient):
    assert patient.get(ARCHIVE_PATH).json["archive"]["status"] == "pending"
    assert patient.get(FILE_PATH).status_code == 404


@pytest.mark.usefixtures("pending_archive_id")
def test_an_archive_that_no_job_fills_is_reported_as_failed(clock, patient):
    clock.advance_time(16 * 60)
    patient.refresh_tokens()

    assert patient.get(ARCHIVE_PATH).json["archive"]["status"] == "failed"


def test_concurrent_jobs_store_the_archive_once(app, pending_archive_id):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(fill_archive, [app] * 4, [pending_archive_id] * 4))

    assert count_chunks(app) == 1


def test_a_job_that_runs_after_a_deletion_request_stores_nothing(app, patient, pending_archive_id):
    patient.post("/me/deletion")

    fill_archive(app, pending_archive_id)

    assert count_chunks(app) == 0


def test_a_new_request_replaces_the_archive(app, patient):
    patient.post(ARCHIVE_PATH)

    patient.post(ARCHIVE_PATH)

    assert count_chunks(app) == 1


def test_another_patient_cannot_download_the_archive(patient, other_patient):
    patient.post(ARCHIVE_PATH)

    assert other_patient.get(FILE_PATH).status_code == 404


def test_the_archive_cannot_be_downloaded_after_a_day(clock, patient):
    patient.post(ARCHIVE_PATH)
    clock.advance_time(DAY_SECONDS + 1)
    patient.refresh_tokens()

    assert patient.get(FILE_PATH).status_code == 404


@pytest.mark.parametrize(("age_seconds", "expected_chunk_count"), [(DAY_SECONDS - 60, 1), (DAY_SECONDS + 1, 0)])
def test_the_job_deletes_the_archive_after_a_day(app, clock, patient, age_seconds, expected_chunk_count):
    patient.post(ARCHIVE_PATH)
    clock.advance_time(age_seconds)

    delete_expired_archives()

    assert count_chunks(app) == expected_chunk_count


def test_the_sixth_request_in_an_hour_is_rate_limited(patient):
    assert [patient.post(ARCHIVE_PATH).status_code for _ in range(6)] == [202] * 5 + [429]
