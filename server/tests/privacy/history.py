"""A patient with a row in every table that can hold one, and helpers that inspect all tables."""

from sqlalchemy import select

from semblante.extensions import db
from semblante.privacy.tasks import erase_due_accounts
from tests.accounts_client import request_email
from tests.clinics import actions
from tests.factories import build_application, build_tombstone
from tests.photos.factories import add_photo
from tests.routine.factories import build_home_product, build_reminder_setting, build_routine_check

DAY_SECONDS = 24 * 60 * 60
# Starts every free text of the history, so that one search finds them all.
MARKER = "private-text"
TABLES_WITHOUT_USER_DATA = {
    "database_epoch",
    "erased_accounts",
    "registry_gtins",
    "registry_imports",
    "registry_products",
}


def create_full_history(patient, clinic, mailbox):
    own_application = build_application(productName=f"{MARKER} product", notes=f"{MARKER} own note")
    deleted_application, product = build_application(), build_home_product(name=f"{MARKER} cream")
    patient.push_changes(
        applications=[own_application, build_tombstone(deleted_application)],
        homeProducts=[product],
        routineChecks=[build_routine_check(product)],
        reminderSettings=[build_reminder_setting(patient.user)],
    )

    visit_id = actions.start_visit(patient, clinic, reference=f"{MARKER} chart number")
    items = [
        build_application(batch=batch, notes=f"{MARKER} clinic note", professional=f"{MARKER} professional")
        for batch in ("CONFIRMED", "REJECTED", "REMOVED", "PENDING")
    ]
    submitted_items = {item["batch"]: item for item in actions.submit_items(clinic, visit_id, *items).json["items"]}
    confirmed_item, removed_item = submitted_items["CONFIRMED"], submitted_items["REMOVED"]
    actions.review_item(patient, confirmed_item, status="confirmed", patientNote=f"{MARKER} patient note")
    actions.review_item(patient, submitted_items["REJECTED"], status="rejected", rejectReason=f"{MARKER} reason")
    actions.review_item(patient, removed_item, status="confirmed")
    patient.push_changes(applications=[build_tombstone(removed_item)])
    actions.correct_item(clinic, confirmed_item, notes=f"{MARKER} correction")
    actions.send_guideline(clinic, visit_id, body=f"{MARKER} guideline")

    add_photo(patient, own_application)
    add_photo(patient, confirmed_item)
    patient.post("/me/export/archive")
    request_email(patient.app.test_client(), mailbox, patient.user["email"])


def read_tables(app):
    """Return the rows of every table, by table name."""
    with app.app_context():
        return {table.name: db.session.execute(select(table)).all() for table in db.metadata.sorted_tables}


def find_tables_containing(app, text):
    """Return the names of the tables in which any column contains `text`."""
    return {
        name for name, rows in read_tables(app).items() if any(text in str(column) for row in rows for column in row)
    }


def erase_account(device, clock):
    device.post("/me/deletion")
    clock.advance_time(7 * DAY_SECONDS + 1)
    erase_due_accounts()
