import pytest

from tests.accounts_client import PASSWORD, create_bearer_header, sign_in_second_device

NEW_PASSWORD = "a different password"


def send_refresh_request(client, token):
    return client.post("/auth/refresh", headers=create_bearer_header(token))


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer malformed"}, {"Authorization": "Basic abc"}])
def test_missing_or_malformed_token_is_401(client, headers):
    assert client.get("/me", headers=headers).status_code == 401


def test_refresh_token_is_not_an_access_token(client, patient):
    assert client.get("/me", headers=create_bearer_header(patient.refresh_token)).status_code == 401


def test_access_token_expires_after_15_minutes(patient, clock):
    clock.advance_time(15 * 60 + 1)

    assert patient.get("/me").status_code == 401


def test_refresh_token_survives_a_lost_response(client, patient):
    send_refresh_request(client, patient.refresh_token)

    assert send_refresh_request(client, patient.refresh_token).status_code == 200


def test_refresh_token_ends_when_its_successor_is_used(client, patient):
    successor = send_refresh_request(client, patient.refresh_token).json["refreshToken"]
    send_refresh_request(client, successor)

    assert send_refresh_request(client, patient.refresh_token).status_code == 401


def test_sign_out_ends_the_access_token_at_once(client, patient):
    client.post("/auth/logout", headers=create_bearer_header(patient.refresh_token))

    assert patient.get("/me").status_code == 401


def test_new_password_ends_only_the_other_sessions(patient):
    second_device = sign_in_second_device(patient)
    patient.put("/me/password", json={"password": NEW_PASSWORD})

    assert (patient.get("/me").status_code, second_device.get("/me").status_code) == (200, 401)


@pytest.mark.parametrize(("current_password", "expected_status"), [(PASSWORD, 204), ("wrong", 403), (None, 403)])
def test_password_session_needs_the_current_password(patient, current_password, expected_status):
    body = {"password": NEW_PASSWORD, "currentPassword": current_password}

    assert sign_in_second_device(patient).put("/me/password", json=body).status_code == expected_status


def test_wrong_current_password_is_refused_even_after_an_emailed_sign_in(patient):
    body = {"password": NEW_PASSWORD, "currentPassword": "wrong"}

    assert patient.put("/me/password", json=body).json["code"] == "wrong_password"


def test_emailed_sign_in_replaces_the_current_password_for_15_minutes_only(patient, clock):
    clock.advance_time(15 * 60)
    patient.refresh_tokens()

    assert patient.put("/me/password", json={"password": NEW_PASSWORD}).json["code"] == "verification_required"
