"""Calls every route as a stranger, another patient, another clinic and its owner."""

import re

import pytest

from tests.access.route_cases import PUBLIC_ROUTES, ROUTE_CASES
from tests.accounts_client import create_bearer_header


def call_route(client, route, records, device):
    """Send the request of the route's case with the token of `device`, or with none when `device` is None."""
    case = ROUTE_CASES[route]
    method, rule = route.split()
    headers = create_bearer_header(getattr(device, case.token_name)) if device else {}
    body = case.build_body(records)
    options = case.options if body is None else {"json": body}
    return client.open(
        re.sub("<.+>", case.get_id(records), rule), method=method, headers=headers, buffered=True, **options
    )


def test_every_route_has_a_case(app):
    routes = {
        f"{method} {rule.rule}" for rule in app.url_map.iter_rules() for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == PUBLIC_ROUTES | ROUTE_CASES.keys()


@pytest.mark.parametrize("route", ROUTE_CASES)
def test_only_the_owner_reads_or_changes_records(
    client, patient, clinic, other_patient, other_clinic, records, read_owner_views, route
):
    case = ROUTE_CASES[route]
    owner, wrong_role = (clinic, patient) if case.role == "clinic" else (patient, clinic)
    expected_statuses = {None: 401} if case.role == "any" else {None: 401, wrong_role: 403}
    for device in (other_patient, other_clinic):
        expected_statuses[device] = (
            (case.other_status or case.status) if case.role in ("any", device.user["role"]) else 403
        )
    quoted_email = f'"{patient.user["email"]}"'
    private_values = ("private ", records.code, records.visit_id, patient.user["id"], quoted_email, "Marina")
    expected_views = read_owner_views()

    responses = {device: call_route(client, route, records, device) for device in expected_statuses}

    assert {device: response.status_code for device, response in responses.items()} == expected_statuses
    assert [value for value in private_values for response in responses.values() if value in response.text] == []
    assert read_owner_views() == expected_views
    assert call_route(client, route, records, owner).status_code == case.status
