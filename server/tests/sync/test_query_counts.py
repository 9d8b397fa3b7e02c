from datetime import date, timedelta

import pytest
from sqlalchemy import event

from semblante.extensions import db
from tests.clinics.actions import add_pending_item, add_reviewed_item, replace_duplicate
from tests.factories import build_application, build_edit, build_tombstone
from tests.photos.factories import build_photo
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
    applications = [build_application() for _ in range(row_count)]
    return {
        "applications": applications,
        "photos": [build_photo(application) for application in applications],
        "homeProducts": [product],
        "routineChecks": [build_routine_check(product, day.isoformat()) for day in days],
    }


def push_valid_changes(patient, changes):
    assert {result["status"] for result in patient.push_changes(**changes)} == {"applied"}


def test_query_count_of_a_push_of_new_records_does_not_grow_with_the_row_count(patient, count_queries):
    expected_query_count = count_queries(lambda: push_valid_changes(patient, build_changes(2)))

    assert count_queries(lambda: push_valid_changes(patient, build_changes(50))) == expected_query_count


@pytest.mark.parametrize("build_change", [build_edit, build_tombstone])
def test_query_count_of_a_push_to_stored_records_does_not_grow_with_the_row_count(patient, count_queries, build_change):
    applications = [build_application() for _ in range(52)]
    patient.push_changes(applications=applications)
    changes = [build_change(application) for application in applications]
    expected_query_count = count_queries(lambda: push_valid_changes(patient, {"applications": changes[:2]}))

    assert count_queries(lambda: push_valid_changes(patient, {"applications": changes[2:]})) == expected_query_count


def test_query_count_of_removing_clinic_items_does_not_grow_with_the_row_count(patient, clinic, count_queries):
    tombstones = [build_tombstone(add_reviewed_item(patient, clinic)) for _ in range(5)]
    expected_query_count = count_queries(lambda: push_valid_changes(patient, {"applications": tombstones[:1]}))

    assert count_queries(lambda: push_valid_changes(patient, {"applications": tombstones[1:]})) == expected_query_count


def test_query_count_of_edits_to_replaced_records_does_not_grow_with_the_row_count(patient, clinic, count_queries):
    duplicates = [build_application() for _ in range(5)]
    patient.push_changes(applications=duplicates)
    for duplicate in duplicates:
        replace_duplicate(patient, add_pending_item(patient, clinic), duplicate)
    edits = [build_edit(duplicate, notes="Late note") for duplicate in duplicates]
    expected_query_count = count_queries(lambda: patient.push_changes(applications=edits[:1]))

    assert count_queries(lambda: patient.push_changes(applications=edits[1:])) == expected_query_count


def test_query_count_of_a_replacement_does_not_grow_with_the_photo_count(patient, clinic, count_queries):
    first, second = build_application(), build_application()
    patient.push_changes(
        applications=[first, second], photos=[build_photo(parent) for parent in [first, *[second] * 6]]
    )
    items = [add_pending_item(patient, clinic) for _ in range(2)]
    expected_query_count = count_queries(lambda: replace_duplicate(patient, items[0], first))

    assert count_queries(lambda: replace_duplicate(patient, items[1], second)) == expected_query_count


def test_query_count_of_a_pull_does_not_grow_with_the_row_count(patient, count_queries):
    push_valid_changes(patient, build_changes(2))
    expected_query_count = count_queries(lambda: patient.pull_records("applications"))
    push_valid_changes(patient, build_changes(50))

    assert count_queries(lambda: patient.pull_records("applications")) == expected_query_count
