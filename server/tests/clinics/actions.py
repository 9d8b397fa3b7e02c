"""Steps of the exchange between a patient and a clinic, through the HTTP API."""

from uuid import uuid4

from sqlalchemy import event

from semblante.extensions import db
from tests.factories import build_application


def create_code(patient):
    return patient.post("/codes").json["code"]


def redeem_code(clinic, code, **values):
    return clinic.post("/clinic/codes/redeem", json={"code": code, **values})


def start_visit(patient, clinic, **values):
    """Return the id of a new visit."""
    response = redeem_code(clinic, create_code(patient), **values)
    assert response.status_code == 201, response.json
    return response.json["visitId"]


def submit_items(clinic, visit_id, *items):
    return clinic.post("/clinic/items", json={"visitId": visit_id, "items": items})


def add_pending_item(patient, clinic, **overrides):
    """Return the item of a new visit, as the clinic sees it."""
    response = submit_items(clinic, start_visit(patient, clinic), build_application(**overrides))
    assert response.status_code == 201, response.json
    return response.json["items"][0]


def review_item(patient, item, **values):
    return patient.patch(f"/applications/{item['id']}", json={"expectedVersion": item["version"], **values})


def add_reviewed_item(patient, clinic, status="confirmed", **overrides):
    """Return the item of a new visit, as the patient sees it."""
    return review_item(patient, add_pending_item(patient, clinic, **overrides), status=status).json


def correct_item(clinic, item, **changes):
    return clinic.put(f"/clinic/items/{item['id']}", json={**item, "expectedVersion": item["version"], **changes})


def replace_duplicate(patient, item, duplicate):
    body = {"duplicateId": duplicate["id"], "expectedVersion": item["version"]}
    return patient.post(f"/applications/{item['id']}/replacement", json=body)


def send_guideline(clinic, visit_id, **values):
    body = {"id": str(uuid4()), "visitId": visit_id, "body": "Example guideline", **values}
    return clinic.post("/clinic/guidelines", json=body)


def set_link_revoked(patient, clinic, is_revoked):
    return patient.patch(f"/me/clinics/{clinic.user['clinic']['id']}", json={"revoked": is_revoked})


def list_visits(clinic, **query):
    response = clinic.get("/clinic/visits", query_string=query)
    assert response.status_code == 200, response.json
    return response.json["visits"]


def list_items(clinic, **query):
    return [item for visit in list_visits(clinic, **query) for item in visit["items"]]


def get_error(response):
    return response.status_code, response.json["code"]


def count_queries(device, path):
    """Return the number of SQL statements that a GET request for `path` runs."""
    statements = []

    def record_statement(connection, cursor, statement, *details):
        statements.append(statement)

    with device.app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    response = device.get(path)
    event.remove(engine, "before_cursor_execute", record_statement)
    assert response.status_code == 200, response.json
    return len(statements)
