"""Applies the changes that a device sends, and answers for each one."""

from contextlib import suppress
from datetime import timedelta
from typing import Any
from uuid import UUID

from marshmallow import ValidationError
from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, any_, literal, select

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
    observer_ids: set[UUID] = set()
    for collection in COLLECTIONS:
        if changes := changes_by_collection.get(collection.name):
            writer = CollectionWriter(collection, user_id, revision, changes)
            results += [writer.apply_change(change) for change in changes]
            revision = writer.revision
            observer_ids.update(collection.list_observer_ids(writer.written_records))
    for name in changes_by_collection.keys() - {collection.name for collection in COLLECTIONS}:
        failure = {"status": "failed", "error": NotFoundError("collection").to_dict()}
        results += [
            {"collection": name, "id": get_change_id(change), **failure} for change in changes_by_collection[name]
        ]

    increment_revision(user_id, revision - start_revision)
    db.session.commit()
    if revision > start_revision:
        for recipient_id in (user_id, *observer_ids):
            emit_change_event(recipient_id)
    return results


class CollectionWriter:
    """Applies `changes` to one collection, with a query count that does not depend on the change count."""

    def __init__(self, collection: Collection[Any], user_id: UUID, revision: int, changes: list[Change]) -> None:
        self.collection = collection
        self.user_id = user_id
        self.revision = revision
        self.written_records: list[SyncedRecord] = []

        model = collection.model
        record_ids = collect_ids(changes, "id")
        self.records = {
            record.id: record for record in db.session.scalars(select(model).where(match_ids(model.id, record_ids)))
        }
        self.tombstones = self.read_tombstones(collection, record_ids)

        self.parent_ids: set[UUID] = set()
        self.parent_tombstones: dict[UUID, Tombstone] = {}
        if parent := collection.parent:
            referenced_ids = collect_ids(changes, convert_to_camel_case(parent.attribute))
            referenced_ids |= {getattr(record, parent.attribute) for record in self.records.values()}
            self.parent_tombstones = self.read_tombstones(parent.collection, referenced_ids)
            if successor_ids := {row.successor_id for row in self.parent_tombstones.values() if row.successor_id}:
                self.parent_tombstones |= self.read_tombstones(parent.collection, successor_ids)
                referenced_ids |= successor_ids
            parent_model = parent.collection.model
            own_parents = select(parent_model.id).where(parent_model.user_id == user_id)
            self.parent_ids = set(db.session.scalars(own_parents.where(match_ids(parent_model.id, referenced_ids))))

    def read_tombstones(self, collection: Collection[Any], record_ids: set[UUID]) -> dict[UUID, Tombstone]:
        statement = select(Tombstone).where(
            Tombstone.user_id == self.user_id,
            Tombstone.collection == collection.name,
            match_ids(Tombstone.record_id, record_ids),
        )
        return {tombstone.record_id: tombstone for tombstone in db.session.scalars(statement)}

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
        if tombstone := self.tombstones.get(record_id):
            return self.resolve_deleted_record(tombstone, change, is_deletion)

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
            if (tombstone := self.parent_tombstones.get(parent_id)) and tombstone.successor_id:
                parent_id = values[self.collection.parent.attribute] = tombstone.successor_id
            if tombstone := self.parent_tombstones.get(parent_id):
                return {"status": "superseded", "record": serialize_tombstone(record_id, tombstone.deleted_at)}
            if parent_id not in self.parent_ids:
                raise ApiError(404, "parent_not_found", "The record that this one belongs to does not exist.")
        self.collection.validate_change(self.user_id, record_id, values)
        return self.write_record(record_id, record, {**values, "updated_at": updated_at})

    def resolve_deleted_record(self, tombstone: Tombstone, change: Change, is_deletion: bool) -> Result:
        successor_id = tombstone.successor_id
        if (
            successor_id
            and not is_deletion
            and (successor := self.collection.merge_into_successor(successor_id, change))
        ):
            successor.revision = self.allocate_revision()
        record = serialize_tombstone(tombstone.record_id, tombstone.deleted_at, successor_id)
        return {"status": "applied" if is_deletion else "superseded", "record": record}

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
        self.written_records.append(record)
        return {"status": "applied"}

    def delete_record(self, record_id: UUID, record: SyncedRecord | None) -> Result:
        if record in db.session.new:
            db.session.flush()
        self.collection.delete_record(record)
        tombstone = self.tombstones[record_id] = Tombstone(
            user_id=self.user_id,
            collection=self.collection.name,
            record_id=record_id,
            revision=self.allocate_revision(),
            deleted_at=get_current_time(),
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
    for text in {value for change in changes if isinstance(value := change.get(key), str)}:
        with suppress(ValueError):
            ids.add(UUID(text))
    return ids


def match_ids(column: SQLColumnExpression[UUID], ids: set[UUID]) -> ColumnElement[bool]:
    """Return the condition that `column` is in `ids`. PostgreSQL parses one array faster than a parameter for each."""
    if db.engine.dialect.name == "postgresql":
        return column == any_(literal(list(ids), ARRAY(Uuid())))
    return column.in_(ids)
