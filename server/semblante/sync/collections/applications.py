"""Sync rules of applications."""

from sqlalchemy import ColumnElement

from semblante.applications.models import Application
from semblante.applications.schemas import ApplicationChangeSchema, ApplicationSchema, PatientNoteChangeSchema
from semblante.database import get_current_time
from semblante.schemas import Schema
from semblante.sync.collection import Collection, ReadOnlyError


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
        else:
            raise ReadOnlyError(f"A clinic's item with the status {record.status} cannot be removed.")


applications = ApplicationCollection()
