from semblante.extensions import socketio
from tests.accounts_client import sign_in_second_device
from tests.factories import build_application


def connect_socket(device):
    return socketio.test_client(device.app, auth={"token": device.access_token})


def list_event_names(socket):
    return [event["name"] for event in socket.get_received()]


def test_push_notifies_each_other_device(patient):
    sockets = [connect_socket(sign_in_second_device(patient)) for _ in range(2)]

    patient.push_changes(applications=[build_application()])

    assert [list_event_names(socket) for socket in sockets] == [["changed"], ["changed"]]


def test_push_does_not_notify_its_own_device(patient):
    socket = connect_socket(patient)

    patient.push_changes(applications=[build_application()])

    assert list_event_names(socket) == []


def test_push_does_not_notify_another_user(patient, other_patient):
    socket = connect_socket(other_patient)

    patient.push_changes(applications=[build_application()])

    assert list_event_names(socket) == []


def test_new_password_notifies_the_ended_sessions(patient):
    socket = connect_socket(sign_in_second_device(patient))

    patient.put("/me/password", json={"password": "a different password"})

    assert list_event_names(socket) == ["account_changed", "changed"]


def test_new_name_notifies_the_other_devices(patient):
    socket = connect_socket(sign_in_second_device(patient))

    patient.patch("/me", json={"displayName": "Marina Reis"})

    assert list_event_names(socket) == ["account_changed"]


def test_new_locale_notifies_no_device(patient):
    socket = connect_socket(sign_in_second_device(patient))

    patient.patch("/me", json={"locale": "en"})

    assert list_event_names(socket) == []


def test_socket_refuses_a_refresh_token(app, patient):
    assert not socketio.test_client(app, auth={"token": patient.refresh_token}).is_connected()
