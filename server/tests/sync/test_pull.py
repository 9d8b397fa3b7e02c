from concurrent.futures import ThreadPoolExecutor
from uuid import UUID, uuid4

from sqlalchemy import update

from semblante.accounts.revisions import increment_revision
from semblante.applications.models import Application
from semblante.extensions import db
from semblante.sync import pull
from tests.factories import build_application


def test_pull_returns_the_pushed_values(patient):
    application = build_application()
    patient.push_changes(applications=[application])

    (record,) = patient.pull_records("applications")

    assert record == {**record, **application, "updatedAt": record["updatedAt"]}


def test_pull_returns_only_changes_after_the_cursor(patient):
    patient.push_changes(applications=[build_application(batch="OLD")])
    cursor = patient.get("/sync").json["cursor"]
    patient.push_changes(applications=[build_application(batch="NEW")])

    assert [record["batch"] for record in patient.pull_records("applications", cursor)] == ["NEW"]


def test_pull_returns_nothing_of_another_patient(patient, other_patient):
    patient.push_changes(applications=[build_application(batch="FIRST")])
    other_patient.push_changes(applications=[build_application(batch="SECOND")])

    assert [record["batch"] for record in other_patient.pull_records("applications")] == ["SECOND"]


def test_pull_is_paged(patient, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_REVISION_COUNT", 2)
    patient.push_changes(applications=[build_application() for _ in range(3)])

    first_page = patient.get("/sync").json
    second_page = patient.get("/sync", query_string={"since": first_page["cursor"]}).json

    pages = [(len(page["changes"]["applications"]), page["hasMore"]) for page in (first_page, second_page)]
    assert pages == [(2, True), (1, False)]


def test_write_that_commits_after_a_pull_is_in_the_next_pull(app, patient):
    application = build_application()
    patient.push_changes(applications=[application])

    with ThreadPoolExecutor() as executor, app.app_context():
        revision = increment_revision(UUID(patient.user["id"]))
        db.session.execute(update(Application).values(batch="SLOW", revision=revision))
        later_push = executor.submit(patient.push_changes, applications=[build_application(batch="LATER")])
        cursor = executor.submit(patient.get, "/sync").result().json["cursor"]
        db.session.commit()
        later_push.result()

    assert {record["batch"] for record in patient.pull_records("applications", cursor)} == {"SLOW", "LATER"}


def test_cursor_of_another_epoch_is_refused(patient):
    response = patient.get("/sync", query_string={"since": f"{uuid4().hex}.0"})

    assert (response.status_code, response.json["code"]) == (409, "epoch_changed")


def test_malformed_cursor_is_refused(patient):
    assert patient.get("/sync", query_string={"since": "2027-01-10"}).status_code == 422


def test_rotating_the_epoch_invalidates_cursors(app, patient):
    cursor = patient.get("/sync").json["cursor"]

    app.test_cli_runner().invoke(args=["sync", "rotate-epoch"])

    assert patient.get("/sync", query_string={"since": cursor}).json["code"] == "epoch_changed"
