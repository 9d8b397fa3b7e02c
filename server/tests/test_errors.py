import pytest


def test_health_answers_when_the_database_answers(client):
    assert client.get("/health").json == {"status": "ok"}


def test_unknown_path_has_the_error_shape(client):
    response = client.get("/missing")

    assert (response.status_code, set(response.json)) == (404, {"code", "message"})


@pytest.mark.parametrize(
    "body", [b"{", b"\xff\xfe", b'{"email": "\\ud800"}', b"[]", b"null", b"[" * 100_000], ids=range(6)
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
