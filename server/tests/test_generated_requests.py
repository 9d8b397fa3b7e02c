"""Sends requests generated from openapi.json to the application, in process."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.accounts_client import create_bearer_header
from tests.factories import build_application

CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(Path(__file__).parent.parent / "openapi.json")


@pytest.fixture
def devices(patient, clinic):
    """A patient and a clinic with a visit, so that lists have content to check against the schema."""
    patient.push_changes(applications=[build_application()])
    visit_id = clinic.post("/clinic/codes/redeem", json={"code": patient.post("/codes").json["code"]}).json["visitId"]
    clinic.post("/clinic/items", json={"visitId": visit_id, "items": [build_application()]})
    return {"patient": patient, "clinic": clinic}


@schema.parametrize()
@settings(
    max_examples=30,
    derandomize=True,
    database=None,
    deadline=None,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_response_is_no_server_error_and_fits_the_schema(case, app, devices):
    device = devices["clinic" if case.path.startswith("/clinic") else "patient"]
    # The in-process transport does not decompress.
    headers = {**create_bearer_header(device.access_token), "Accept-Encoding": "identity"}
    schema.app = app

    case.call_and_validate(headers=headers, checks=CHECKS, app=app)
