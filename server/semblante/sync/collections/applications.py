"""Sync rules of applications."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, update

from semblante.applications.models import Application
from semblante.applications.schemas import ApplicationChangeSchema, ApplicationSchema, PatientNoteChangeSchema
from semblante.database import get_current_time, get_time_after
from semblante.extensions import db
from semblante.photos.models import Photo
from semblante.schemas import Schema
from semblante.sync.bulk import Row, match_ids
from semblante.sync.collection import Collection, ReadOnlyError
from semblante.sync.notes import append_notes


class ApplicationCollection(Collection):
    name = "applications"
    model = Application
    record_schema = ApplicationSchema()
    change_schema = ApplicationChangeSchema()
    clinic_item_change_schema = PatientNoteChangeSchema()

    def get_pull_condition(self) -> ColumnElement[bool]:
        return Application.removed_at.is_(None)

    def get_change_schema(self, record: Row | None) -> Schema:
        return self.clinic_item_change_schema if record and is_clinic_item(record) else self.change_schema

    def validate_deletion(self, record: Row | None) -> None:
        if record and is_clinic_item(record) and record["status"] != "confirmed":
            raise ReadOnlyError(f"A clinic's item with the status {record['status']} cannot be removed.")

    def delete_records(self, record_ids: set[UUID]) -> None:
        """A clinic's item keeps its row for the clinic, without the patient's note and photos."""
        is_deleted = match_ids(Application.id, record_ids)
        db.session.execute(delete(Photo).where(match_ids(Photo.application_id, record_ids)))
        db.session.execute(delete(Application).where(is_deleted, Application.source == "self"))
        db.session.execute(
            update(Application).where(is_deleted).values(removed_at=get_current_time(), patient_note=None)
        )

    def merge_into_successor(self, successor: Row, change: dict[str, Any]) -> Row | None:
        values = self.change_schema.load(change)
        patient_note = append_notes(successor["patient_note"], [values["notes"], values["patient_note"]])
        if patient_note == successor["patient_note"]:
            return None
        return {"patient_note": patient_note, "updated_at": get_time_after(successor["updated_at"])}


def is_clinic_item(record: Row) -> bool:
    """A record that the same push created has no `source` yet."""
    return record.get("source") == "clinic"


applications = ApplicationCollection()
