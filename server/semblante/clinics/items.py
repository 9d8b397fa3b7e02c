"""A clinic submits, corrects and withdraws its items."""

from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from semblante.accounts.revisions import Tombstone, increment_revision
from semblante.applications.models import Application
from semblante.applications.schemas import ApplicationContentSchema
from semblante.clinics.changes import commit_and_emit_events
from semblante.clinics.clinic_schemas import MAX_ITEM_COUNT
from semblante.clinics.links import lock_linked_patient
from semblante.clinics.models import Visit
from semblante.errors import ApiError, NotFoundError
from semblante.extensions import db

Content = dict[str, Any]

content_schema = ApplicationContentSchema()


def submit_items(clinic_id: UUID, visit_id: UUID, items: list[Content]) -> None:
    """Add the items that the visit lacks. A repeated request neither duplicates nor restores an item."""
    visit, patient_id = lock_linked_patient(clinic_id, visit_id)
    contents = {item["id"]: {name: item[name] for name in content_schema.fields} for item in items}
    stored_items = db.session.scalars(select(Application).where(Application.id.in_(contents))).all()
    if any(item.visit_id != visit.id for item in stored_items):
        raise NotFoundError("item")
    tombstones = select(Tombstone.record_id).filter_by(user_id=patient_id, collection="applications")
    withdrawn_ids = db.session.scalars(tombstones.where(Tombstone.record_id.in_(contents)))
    known_ids = {*withdrawn_ids, *(item.id for item in stored_items)}
    new_ids = [item_id for item_id in contents if item_id not in known_ids]
    if new_ids:
        validate_new_items(visit, len(new_ids))

    # A draft can be edited between a lost response and the retry. A retry never reverts a later correction.
    for item in stored_items:
        if item.version == 1 and is_changed_by(item, contents[item.id]):
            revise_item(patient_id, item, contents[item.id])
    first_revision = increment_revision(patient_id, len(new_ids)) - len(new_ids) + 1
    origin = {"user_id": patient_id, "source": "clinic", "clinic_id": clinic_id, "visit_id": visit.id}
    db.session.add_all(
        Application(id=item_id, revision=revision, status="pending", **origin, **contents[item_id])
        for revision, item_id in enumerate(new_ids, start=first_revision)
    )
    commit_and_emit_events(patient_id, clinic_id)


def validate_new_items(visit: Visit, new_item_count: int) -> None:
    if not visit.is_open:
        raise ApiError(409, "visit_closed", "The visit accepts items for 24 hours only.")
    stored_count = db.session.execute(select(func.count()).where(Application.visit_id == visit.id)).scalar_one()
    if stored_count + new_item_count > MAX_ITEM_COUNT:
        message = f"A visit has at most {MAX_ITEM_COUNT} items, but would have {stored_count + new_item_count}."
        raise ApiError(409, "too_many_items", message)


def correct_item(clinic_id: UUID, item_id: UUID, expected_version: int, **content: Any) -> Application:
    item, patient_id = lock_item(clinic_id, item_id)
    if is_changed_by(item, content):
        validate_version(item, expected_version)
        revise_item(patient_id, item, content)
        commit_and_emit_events(patient_id, clinic_id)
    return item


def withdraw_item(clinic_id: UUID, item_id: UUID) -> None:
    item, patient_id = lock_item(clinic_id, item_id)
    if item.status != "pending":
        raise ApiError(409, "item_reviewed", f"An item with the status {item.status} cannot be withdrawn.")
    revision = increment_revision(patient_id)
    db.session.add(Tombstone(user_id=patient_id, collection="applications", record_id=item.id, revision=revision))
    db.session.delete(item)
    commit_and_emit_events(patient_id, clinic_id)


def withdraw_correction(clinic_id: UUID, item_id: UUID) -> None:
    item, patient_id = lock_item(clinic_id, item_id)
    if item.correction_status != "pending":
        raise ApiError(409, "item_reviewed", "The item has no pending correction.")
    revise_item(patient_id, item, get_content(item))
    commit_and_emit_events(patient_id, clinic_id)


def lock_item(clinic_id: UUID, item_id: UUID) -> tuple[Application, UUID]:
    """Return the clinic's item as it is once its patient is locked, and the patient's id."""
    visit_id = db.session.scalar(select(Application.visit_id).filter_by(id=item_id, clinic_id=clinic_id))
    if visit_id is not None:
        _, patient_id = lock_linked_patient(clinic_id, visit_id)
        if item := db.session.get(Application, item_id):
            return item, patient_id
    raise NotFoundError("item")


def is_changed_by(item: Application, content: Content) -> bool:
    """Return whether `content` differs from what the clinic currently states or proposes."""
    latest_content = item.correction if item.correction_status == "pending" else content_schema.dump(item)
    return bool(content_schema.dump(content) != latest_content)


def revise_item(patient_id: UUID, item: Application, content: Content) -> None:
    """Change a pending item. For a reviewed item, propose `content`, or withdraw the proposal if nothing differs."""
    item.revision = increment_revision(patient_id)
    item.version += 1
    if item.status == "pending":
        assign_content(item, content)
    elif content_schema.dump(content) == content_schema.dump(item):
        item.correction = item.correction_status = None
    else:
        item.correction, item.correction_status = content_schema.dump(content), "pending"


def get_content(item: Application) -> Content:
    return {name: getattr(item, name) for name in content_schema.fields}


def assign_content(item: Application, content: Content) -> None:
    for name, value in content.items():
        setattr(item, name, value)


def validate_version(item: Application, expected_version: int) -> None:
    if item.version != expected_version:
        raise ApiError(
            409, "version_conflict", f"expectedVersion is {expected_version}, but version is {item.version}."
        )
