from unittest.mock import Mock

import pytest
from sqlalchemy import exc

from semblante.extensions import db


def test_health_answers_when_the_database_answers(client):
    assert client.get("/health").json == {"status": "ok"}


@pytest.mark.parametrize(
    "error", [exc.OperationalError(None, None, OSError()), exc.TimeoutError()], ids=["down", "pool"]
)
def test_unavailable_database_answers_503(client, error):
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(db.session, "execute", Mock(side_effect=error))
        response = client.get("/health")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_unknown_path_has_the_error_shape(client):
    response = client.get("/missing")

    assert (response.status_code, set(response.json)) == (404, {"code", "message"})


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff\xfe", b'{"email": "\\ud800"}', b"[]", b"null", b"[" * 100_000],
    ids=["truncated", "not UTF-8", "unpaired surrogate", "array", "null", "deeply nested"],
)
def test_malformed_json_is_a_client_error(client, body):
    response = client.post("/auth/magic", data=body, content_type="application/json")

    assert response.status_code in (400, 422)
    assert {"code", "message"} <= set(response.json)


def test_body_over_5_megabytes_is_refused(patient):
    assert patient.post("/sync", json={"changes": {}, "padding": "x" * 5_300_000}).status_code == 413


def test_invalid_fields_are_named(client):
    response = client.post("/auth/login", json={"email": "not an email"})

    assert (response.status_code, set(response.json["fields"])) == (422, {"email", "password"})
