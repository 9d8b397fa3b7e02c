from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import pytest
from PIL import Image

from semblante.extensions import db
from tests.photos.factories import add_photo, build_photo, encode_image, upload_image

MEGABYTE = 1024 * 1024
ROUTES = [("PUT", "image"), ("GET", "image"), ("GET", "thumbnail")]


@pytest.fixture
def photo(patient, application):
    photo = build_photo(application)
    patient.push_changes(photos=[photo])
    return photo


def get_upload_time(patient, since=""):
    (record,) = patient.pull_records("photos", since)
    return record["uploadedAt"]


@pytest.mark.parametrize("variant", ["image", "thumbnail"])
def test_an_uploaded_png_comes_back_as_jpeg(patient, photo, variant):
    upload_image(patient, photo, encode_image(image_format="PNG"))

    response = patient.get(f"/photos/{photo['id']}/{variant}")

    assert (response.mimetype, Image.open(BytesIO(response.data)).format) == ("image/jpeg", "JPEG")


def test_a_download_stays_out_of_http_caches(patient, application):
    photo = add_photo(patient, application)

    assert patient.get(f"/photos/{photo['id']}/image").cache_control.no_store


def test_an_upload_reaches_a_device_that_has_pulled_the_record(patient, photo):
    cursor = patient.get("/sync").json["cursor"]

    upload_image(patient, photo, encode_image())

    assert get_upload_time(patient, cursor) is not None


def test_a_second_upload_keeps_the_first_image(patient, application):
    photo = add_photo(patient, application)
    first_image = patient.get(f"/photos/{photo['id']}/image").data

    response = upload_image(patient, photo, encode_image(Image.new("RGB", (10, 10))))

    assert response.status_code == 200
    assert patient.get(f"/photos/{photo['id']}/image").data == first_image


def test_concurrent_uploads_all_succeed(patient, photo):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: upload_image(patient, photo, encode_image()), range(4)))

    assert [response.status_code for response in responses] == [200] * 4


def test_a_photo_without_an_image_has_no_download(patient, photo):
    assert patient.get(f"/photos/{photo['id']}/image").status_code == 404


@pytest.mark.parametrize("content", [b"", b"not an image"])
def test_a_refused_upload_leaves_the_record(patient, photo, content):
    response = upload_image(patient, photo, content)

    assert (response.status_code, response.json["code"]) == (422, "invalid_image")
    assert get_upload_time(patient) is None


@pytest.mark.parametrize(("byte_count", "expected_status"), [(15 * MEGABYTE, 200), (15 * MEGABYTE + 1, 413)])
def test_an_upload_may_have_15_megabytes(patient, photo, byte_count, expected_status):
    assert upload_image(patient, photo, encode_image().ljust(byte_count, b"\0")).status_code == expected_status


def test_an_upload_does_not_raise_the_limit_of_other_bodies(patient, photo):
    upload_image(patient, photo, encode_image())

    assert patient.post("/sync", data=b" " * 6 * MEGABYTE, content_type="application/json").status_code == 413


def test_an_upload_over_the_accounts_limit_is_rate_limited(app, monkeypatch, patient, photo):
    monkeypatch.setitem(app.config, "PHOTO_UPLOAD_LIMIT_PER_ACCOUNT", "2 per hour")

    assert [upload_image(patient, photo, b"not an image").status_code for _ in range(3)] == [422, 422, 429]


def test_an_upload_holds_no_database_transaction_while_its_body_arrives(patient, photo):
    transaction_states = set()

    class ObservedBody(BytesIO):
        def readinto(self, buffer):
            transaction_states.add(db.session().in_transaction())
            return super().readinto(buffer)

    patient.put(f"/photos/{photo['id']}/image", input_stream=ObservedBody(encode_image()))

    assert transaction_states == {False}


@pytest.mark.parametrize(("method", "variant"), ROUTES)
def test_only_the_patient_reaches_a_photo(client, patient, other_patient, clinic, application, method, variant):
    path = f"/photos/{add_photo(patient, application)['id']}/{variant}"

    responses = [
        client.open(path, method=method),
        clinic.send_request(method, path),
        other_patient.send_request(method, path),
    ]

    assert [response.status_code for response in responses] == [401, 403, 404]
