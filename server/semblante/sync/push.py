"""Applies the changes that a device sends, and answers for each one."""

from contextlib import suppress
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from marshmallow import ValidationError
from sqlalchemy import select

from semblante.accounts.events import emit_change_event
from semblante.accounts.revisions import SyncedRecord, Tombstone, increment_revision
from semblante.database import get_current_time
from semblante.errors import ApiError, InvalidFieldsError, NotFoundError
from semblante.extensions import db
from semblante.schemas import convert_to_camel_case
from semblante.sync.collection import Collection
from semblante.sync.collections import COLLECTIONS
from semblante.sync.pull import serialize_tombstone
from semblante.sync.schemas import ChangeHeaderSchema

MAX_CLOCK_SKEW = timedelta(minutes=5)

Change = dict[str, Any]
Result = dict[str, Any]

header_schema = ChangeHeaderSchema()


class ClockAheadError(ApiError):
    def __init__(self) -> None:
        super().__init__(422, "clock_ahead", "updatedAt is more than 5 minutes after serverTime.")

    def to_dict(self) -> dict[str, Any]:
        return {**super().to_dict(), "serverTime": get_current_time()}


def push_changes(user_id: UUID, changes_by_collection: dict[str, list[Change]]) -> list[Result]:
    """Apply the changes in one transaction. An invalid change fails alone."""
    # Adding 0 takes the row lock and returns the current revision.
    start_revision = revision = increment_revision(user_id, 0)
    results: list[Result] = []
    for collection in COLLECTIONS:
        if changes := changes_by_collection.get(collection.name):
            writer = CollectionWriter(collection, user_id, revision, changes)
            results += [writer.apply_change(change) for change in changes]
            revision = writer.revision
    for name in changes_by_collection.keys() - {collection.name for collection in COLLECTIONS}:
        failure = {"status": "failed", "error": NotFoundError("collection").to_dict()}
        results += [
            {"collection": name, "id": get_change_id(change), **failure} for change in changes_by_collection[name]
        ]

    increment_revision(user_id, revision - start_revision)
    db.session.commit()
    if revision > start_revision:
        emit_change_event(user_id)
    return results


class CollectionWriter:
    """Applies `changes` to one collection, with a query count that does not depend on the change count."""

    def __init__(self, collection: Collection[Any], user_id: UUID, revision: int, changes: list[Change]) -> None:
        self.collection = collection
        self.user_id = user_id
        self.revision = revision

        model = collection.model
        record_ids = collect_ids(changes, "id")
        self.records = {
            record.id: record for record in db.session.scalars(select(model).where(model.id.in_(record_ids)))
        }
        self.deletion_times = self.read_deletion_times(collection, record_ids)

        self.parent_ids: set[UUID] = set()
        self.parent_deletion_times: dict[UUID, datetime] = {}
        if parent := collection.parent:
            referenced_ids = collect_ids(changes, convert_to_camel_case(parent.attribute))
            referenced_ids |= {getattr(record, parent.attribute) for record in self.records.values()}
            parent_model = parent.collection.model
            own_parents = select(parent_model.id).where(parent_model.user_id == user_id)
            self.parent_ids = set(db.session.scalars(own_parents.where(parent_model.id.in_(referenced_ids))))
            self.parent_deletion_times = self.read_deletion_times(parent.collection, referenced_ids)

    def read_deletion_times(self, collection: Collection[Any], record_ids: set[UUID]) -> dict[UUID, datetime]:
        statement = select(Tombstone.record_id, Tombstone.deleted_at).where(
            Tombstone.user_id == self.user_id,
            Tombstone.collection == collection.name,
            Tombstone.record_id.in_(record_ids),
        )
        return dict(db.session.execute(statement).all())

    def apply_change(self, change: Change) -> Result:
        try:
            outcome = self.resolve_change(change)
        except ValidationError as error:
            outcome = {"status": "failed", "error": InvalidFieldsError(error.messages).to_dict()}
        except ApiError as error:
            outcome = {"status": "failed", "error": error.to_dict()}
        return {"collection": self.collection.name, "id": get_change_id(change), **outcome}

    def resolve_change(self, change: Change) -> Result:
        header = header_schema.load(change)
        record_id, updated_at, is_deletion = header["id"], header["updated_at"], header["deleted_at"] is not None
        if record_id in self.deletion_times:
            tombstone = serialize_tombstone(record_id, self.deletion_times[record_id])
            return {"status": "applied" if is_deletion else "superseded", "record": tombstone}

        record = self.records.get(record_id)
        if record is not None and record.user_id != self.user_id:
            raise NotFoundError("record")
        if is_deletion:
            return self.delete_record(record_id, record)
        if updated_at > get_current_time() + MAX_CLOCK_SKEW:
            raise ClockAheadError
        if record is not None and updated_at < record.updated_at:
            return {"status": "superseded", "record": self.collection.record_schema.dump(record)}

        values = self.load_values(change, record)
        if record is not None and updated_at == record.updated_at:
            is_repeated = all(getattr(record, name) == value for name, value in values.items())
            status = "applied" if is_repeated else "superseded"
            return {"status": status, "record": self.collection.record_schema.dump(record)}

        if self.collection.parent:
            parent_id = values[self.collection.parent.attribute]
            if parent_id in self.parent_deletion_times:
                tombstone = serialize_tombstone(record_id, self.parent_deletion_times[parent_id])
                return {"status": "superseded", "record": tombstone}
            if parent_id not in self.parent_ids:
                raise ApiError(404, "parent_not_found", "The record that this one belongs to does not exist.")
        self.collection.validate_change(self.user_id, record_id, values)
        return self.write_record(record_id, record, {**values, "updated_at": updated_at})

    def load_values(self, change: Change, record: SyncedRecord | None) -> dict[str, Any]:
        """Validate `change`. A key that it omits keeps the value that `record` has."""
        schema = self.collection.get_change_schema(record)
        if record is not None and any(field.data_key not in change for field in schema.fields.values()):
            change = {**schema.dump(record), **change}
        values: dict[str, Any] = schema.load(change)
        return values

    def write_record(self, record_id: UUID, record: SyncedRecord | None, values: dict[str, Any]) -> Result:
        if record is None:
            record = self.records[record_id] = self.collection.model(id=record_id, user_id=self.user_id)
            db.session.add(record)
        for name, value in values.items():
            setattr(record, name, value)
        record.revision = self.allocate_revision()
        return {"status": "applied"}

    def delete_record(self, record_id: UUID, record: SyncedRecord | None) -> Result:
        if record in db.session.new:
            db.session.flush()
        self.collection.delete_record(record)
        deleted_at = self.deletion_times[record_id] = get_current_time()
        tombstone = Tombstone(
            user_id=self.user_id,
            collection=self.collection.name,
            record_id=record_id,
            revision=self.allocate_revision(),
            deleted_at=deleted_at,
        )
        db.session.add(tombstone)
        return {"status": "applied"}

    def allocate_revision(self) -> int:
        self.revision += 1
        return self.revision


def get_change_id(change: Change) -> str | None:
    change_id = change.get("id")
    return change_id if isinstance(change_id, str) else None


def collect_ids(changes: list[Change], key: str) -> set[UUID]:
    """Return the valid UUIDs under `key`. Validation reports the invalid ones later."""
    ids = set()
    for change in changes:
        if isinstance(value := change.get(key), str):
            with suppress(ValueError):
                ids.add(UUID(value))
    return ids
