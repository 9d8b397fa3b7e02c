"""Who receives a change event, and its delivery across server processes."""

import json
from contextlib import closing

import pytest
import requests
from simple_websocket import Client

from semblante.extensions import socketio
from tests.accounts_client import create_bearer_header, sign_in_second_device
from tests.clinics import actions
from tests.clinics.server_process import run_server_process
from tests.factories import build_application, build_edit, build_tombstone, create_timestamp

TIMEOUT_SECONDS = 120


def mark_guideline_read(patient, clinic, item):
    patient.push_changes(guidelines=[build_edit(patient.pull_records("guidelines")[0], readAt=create_timestamp())])


SHARED_CHANGES = {
    "redemption": lambda patient, clinic, item: actions.start_visit(patient, clinic),
    "submission": lambda patient, clinic, item: actions.submit_items(clinic, item["visitId"], build_application()),
    "correction": lambda patient, clinic, item: actions.correct_item(clinic, item, batch="B2"),
    "answer": lambda patient, clinic, item: actions.review_item(patient, item, status="confirmed"),
    "guideline": lambda patient, clinic, item: actions.send_guideline(clinic, item["visitId"]),
    "read guideline": mark_guideline_read,
    "revocation": lambda patient, clinic, item: actions.set_link_revoked(patient, clinic, True),
}
PRIVATE_CHANGES = {
    "note": lambda patient, clinic, item: actions.review_item(patient, item, patientNote="My note"),
    "removal": lambda patient, clinic, item: patient.push_changes(applications=[build_tombstone(item)]),
}


@pytest.mark.parametrize("change_name", [*SHARED_CHANGES, *PRIVATE_CHANGES])
def test_event_reaches_only_the_parties_that_see_the_change(app, patient, clinic, other_clinic, change_name):
    item = actions.add_reviewed_item(patient, clinic)
    actions.send_guideline(clinic, item["visitId"])
    devices = (sign_in_second_device(patient), clinic, other_clinic)
    sockets = [socketio.test_client(app, auth={"token": device.access_token}) for device in devices]

    (SHARED_CHANGES | PRIVATE_CHANGES)[change_name](patient, clinic, item)

    assert [bool(socket.get_received()) for socket in sockets] == [True, change_name in SHARED_CHANGES, False]


def connect_socket(address, device):
    """Connect with the Engine.IO 4 protocol: the open packet, then Socket.IO's connect packet and its answer."""
    websocket = Client.connect(f"ws://{address}/socket.io/?EIO=4&transport=websocket")
    websocket.send("40" + json.dumps({"token": device.access_token}))
    assert [websocket.receive(TIMEOUT_SECONDS)[:2] for _ in range(2)] == ["0{", "40"]
    return websocket


def test_event_crosses_server_processes(patient, clinic, database_url):
    code = actions.create_code(patient)
    with (
        run_server_process(database_url) as patient_address,
        run_server_process(database_url) as clinic_address,
        closing(connect_socket(patient_address, patient)) as websocket,
    ):
        response = requests.post(
            f"http://{clinic_address}/clinic/codes/redeem",
            json={"code": code},
            headers=create_bearer_header(clinic.access_token),
            timeout=TIMEOUT_SECONDS,
        )

        assert response.status_code == 201
        # "2" is Engine.IO's ping.
        packets = iter(lambda: websocket.receive(TIMEOUT_SECONDS), None)
        assert next(packet for packet in packets if packet != "2") == '42["changed"]'
