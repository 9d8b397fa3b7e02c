"""Sync rules of applications."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select

from semblante.applications.models import Application
from semblante.applications.schemas import ApplicationChangeSchema, ApplicationSchema, PatientNoteChangeSchema
from semblante.clinics.review import set_patient_note
from semblante.database import get_current_time
from semblante.extensions import db
from semblante.photos.service import delete_photos
from semblante.schemas import Schema
from semblante.sync.collection import Collection, ReadOnlyError
from semblante.sync.notes import append_notes


class ApplicationCollection(Collection[Application]):
    name = "applications"
    model = Application
    record_schema = ApplicationSchema()
    change_schema = ApplicationChangeSchema()
    clinic_item_change_schema = PatientNoteChangeSchema()

    def get_pull_condition(self) -> ColumnElement[bool]:
        return Application.removed_at.is_(None)

    def get_change_schema(self, record: Application | None) -> Schema:
        if record is not None and record.source == "clinic":
            return self.clinic_item_change_schema
        return super().get_change_schema(record)

    def delete_record(self, record: Application | None) -> None:
        if record is None or record.source == "self":
            super().delete_record(record)
        elif record.status == "confirmed":
            record.removed_at = get_current_time()
            record.patient_note = None
            delete_photos(record.id)
        else:
            raise ReadOnlyError(f"A clinic's item with the status {record.status} cannot be removed.")

    def merge_into_successor(self, successor_id: UUID, change: dict[str, Any]) -> Application | None:
        successor = db.session.scalar(select(Application).filter_by(id=successor_id, removed_at=None))
        if successor is not None:
            values = self.change_schema.load(change)
            set_patient_note(successor, append_notes(successor.patient_note, [values["notes"], values["patient_note"]]))
        return successor


applications = ApplicationCollection()
