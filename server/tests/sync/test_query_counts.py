from datetime import date, timedelta

import pytest
from sqlalchemy import event

from semblante.extensions import db
from tests.factories import build_application, build_edit, build_tombstone
from tests.routine.factories import build_home_product, build_routine_check


@pytest.fixture
def count_queries(app):
    with app.app_context():
        engine = db.engine
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    def count_queries(send_request):
        statements.clear()
        send_request()
        return len(statements)

    event.listen(engine, "before_cursor_execute", record_statement)
    yield count_queries
    event.remove(engine, "before_cursor_execute", record_statement)


def build_changes(row_count):
    product = build_home_product()
    days = [date(2024, 12, 12) - timedelta(days=index) for index in range(row_count)]
    return {
        "applications": [build_application() for _ in range(row_count)],
        "homeProducts": [product],
        "routineChecks": [build_routine_check(product, day.isoformat()) for day in days],
    }


def push_applied(patient, changes):
    assert {result["status"] for result in patient.push_changes(**changes)} == {"applied"}


def test_query_count_of_a_push_of_new_records_does_not_grow_with_the_row_count(patient, count_queries):
    expected_query_count = count_queries(lambda: push_applied(patient, build_changes(2)))

    assert count_queries(lambda: push_applied(patient, build_changes(50))) == expected_query_count


@pytest.mark.parametrize("build_change", [build_edit, build_tombstone])
def test_query_count_of_a_push_to_stored_records_does_not_grow_with_the_row_count(patient, count_queries, build_change):
    applications = [build_application() for _ in range(52)]
    patient.push_changes(applications=applications)
    changes = [build_change(application) for application in applications]
    expected_query_count = count_queries(lambda: push_applied(patient, {"applications": changes[:2]}))

    assert count_queries(lambda: push_applied(patient, {"applications": changes[2:]})) == expected_query_count


def test_query_count_of_a_pull_does_not_grow_with_the_row_count(patient, count_queries):
    push_applied(patient, build_changes(2))
    expected_query_count = count_queries(lambda: patient.pull_records("applications"))
    push_applied(patient, build_changes(50))

    assert count_queries(lambda: patient.pull_records("applications")) == expected_query_count
