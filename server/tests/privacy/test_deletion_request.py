from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest

from semblante.accounts.events import emit_change_event
from semblante.extensions import socketio
from tests.accounts_client import PASSWORD, sign_in_second_device, verify_email


def list_subjects(mailbox, device):
    return [message["subject"] for message in mailbox.list_messages(device.user["email"])]


@pytest.mark.parametrize("role", ["patient", "clinic"])
def test_an_access_token_stops_working_at_once(request, role):
    device = request.getfixturevalue(role)
    other_device = sign_in_second_device(device)

    assert device.post("/me/deletion").status_code == 202

    response = other_device.get("/me")
    assert (response.status_code, response.json["code"]) == (403, "account_deleted")


def test_a_refresh_token_stops_working_at_once(patient):
    patient.post("/me/deletion")

    assert patient.refresh_tokens().json["code"] == "account_deleted"


def test_sign_in_with_the_password_is_refused(client, patient):
    patient.post("/me/deletion")

    response = client.post("/auth/login", json={"email": patient.user["email"], "password": PASSWORD})

    assert (response.status_code, response.json["code"]) == (403, "account_deleted")


def test_a_wrong_password_does_not_reveal_the_request(client, patient):
    patient.post("/me/deletion")

    response = client.post("/auth/login", json={"email": patient.user["email"], "password": "wrong password"})

    assert response.json["code"] == "invalid_credentials"


def test_sign_in_by_email_is_refused(client, mailbox, patient):
    patient.post("/me/deletion")

    assert verify_email(client, mailbox, patient.user["email"]).json["code"] == "account_deleted"


def test_an_open_socket_is_told_to_contact_the_api(app, patient):
    socket = socketio.test_client(app, auth={"token": patient.access_token})

    patient.post("/me/deletion")

    assert [event["name"] for event in socket.get_received()] == ["account_changed", "changed"]


def test_an_open_socket_receives_nothing_afterwards(app, patient):
    socket = socketio.test_client(app, auth={"token": patient.access_token})
    patient.post("/me/deletion")
    socket.get_received()

    with app.app_context():
        emit_change_event(UUID(patient.user["id"]))

    assert socket.get_received() == []


def test_a_socket_cannot_connect_with_an_earlier_token(app, patient):
    patient.post("/me/deletion")

    assert not socketio.test_client(app, auth={"token": patient.access_token}).is_connected()


def test_another_account_is_unaffected(patient, other_patient):
    patient.post("/me/deletion")

    assert other_patient.get("/me").status_code == 200


def test_concurrent_requests_send_one_confirmation(mailbox, patient):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(patient.post, ["/me/deletion"] * 4))

    assert list_subjects(mailbox, patient).count("Recebemos seu pedido de exclusão") == 1


def test_the_confirmation_is_in_the_users_language(mailbox, patient):
    patient.patch("/me", json={"locale": "en"})

    patient.post("/me/deletion")

    assert list_subjects(mailbox, patient)[0] == "We received your deletion request"
