from tests.factories import build_application


def test_personal_data_is_not_cached(patient):
    assert patient.get("/sync").headers["Cache-Control"] == "no-store"


def test_request_through_the_tls_proxy_gets_hsts(client):
    response = client.get("/health", headers={"X-Forwarded-Proto": "https"})

    assert "max-age" in response.headers["Strict-Transport-Security"]


def test_large_response_is_compressed(patient):
    patient.push_changes(applications=[build_application() for _ in range(5)])

    assert patient.get("/sync", headers={"Accept-Encoding": "gzip"}).headers["Content-Encoding"] == "gzip"


def test_rate_limit_uses_the_address_that_the_proxy_appended(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "EMAIL_LIMIT_PER_ADDRESS", "1 per hour")
    forwarded_values = ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.2"]

    responses = [
        client.post("/auth/magic", json={"email": "new@example.com"}, headers={"X-Forwarded-For": value})
        for value in forwarded_values
    ]

    assert [response.status_code for response in responses] == [202, 202, 429]
