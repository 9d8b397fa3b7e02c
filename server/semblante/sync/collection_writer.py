"""Decides the outcome of each change to one collection."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from marshmallow import ValidationError

from semblante.accounts.revisions import Tombstone
from semblante.database import get_current_time
from semblante.errors import ApiError, InvalidFieldsError, NotFoundError
from semblante.schemas import convert_to_camel_case
from semblante.sync.bulk import Row
from semblante.sync.changes import Change, get_text, load_timestamp, parse_ids
from semblante.sync.collection import Collection
from semblante.sync.pull import serialize_tombstone
from semblante.sync.record_buffer import RecordBuffer

MAX_CLOCK_SKEW = timedelta(minutes=5)

Outcome = dict[str, Any]


class ClockAheadError(ApiError):
    def __init__(self) -> None:
        super().__init__(422, "clock_ahead", "updatedAt is more than 5 minutes after serverTime.")

    def to_dict(self) -> dict[str, Any]:
        return {**super().to_dict(), "serverTime": get_current_time()}


class CollectionWriter:
    """Applies `changes` to `buffer`, and numbers the writes from `revision` + 1.

    Only the writer of a collection with a parent has `parents` and `child_quota`.
    """

    def __init__(self, collection: Collection, user_id: UUID, revision: int, changes: list[Change]) -> None:
        self.collection = collection
        self.user_id = user_id
        self.revision = revision
        self.ids_by_text = parse_ids(changes, "id")
        self.buffer = RecordBuffer(collection, user_id, set(self.ids_by_text.values()))
        if parent := collection.parent:
            parent_ids = set(parse_ids(changes, convert_to_camel_case(parent.attribute)).values())
            parent_ids |= {record[parent.attribute] for record in self.buffer.records.values()}
            self.parents = RecordBuffer(parent.collection, user_id, parent_ids)
            self.child_quota = collection.create_child_quota(set(self.parents.records))

    def apply_change(self, change: Change) -> Outcome:
        try:
            return self.resolve_change(change)
        except ValidationError as error:
            return {"status": "failed", "error": InvalidFieldsError(error.messages).to_dict()}
        except ApiError as error:
            return {"status": "failed", "error": error.to_dict()}

    def resolve_change(self, change: Change) -> Outcome:
        record_id = self.ids_by_text.get(get_text(change, "id"))
        if record_id is None:
            raise ValidationError({"id": ["Must be a UUID."]})
        updated_at = load_timestamp(change, "updatedAt")
        is_deletion = change.get("deletedAt") is not None
        if is_deletion:
            load_timestamp(change, "deletedAt")
        if tombstone := self.buffer.tombstones.get(record_id):
            return self.resolve_deleted_record(tombstone, change, is_deletion)

        record = self.buffer.records.get(record_id)
        if record is not None and record["user_id"] != self.user_id:
            raise NotFoundError("record")
        if is_deletion:
            return self.delete_record(record_id, record)
        if updated_at > get_current_time() + MAX_CLOCK_SKEW:
            raise ClockAheadError
        if record is not None and updated_at < record["updated_at"]:
            return {"status": "superseded", "record": self.collection.record_schema.dump(record)}

        values = self.load_values(change, record)
        if record is not None and updated_at == record["updated_at"]:
            # Equal values mean that the device repeats a push whose response it did not receive.
            status = "applied" if values.items() <= record.items() else "superseded"
            return {"status": status, "record": self.collection.record_schema.dump(record)}
        return self.write_record(record_id, {**values, "updated_at": updated_at})

    def resolve_deleted_record(self, tombstone: Tombstone, change: Change, is_deletion: bool) -> Outcome:
        successor_id = tombstone.successor_id
        successor = self.buffer.find_own_record(successor_id) if successor_id else None
        if successor and not is_deletion and (values := self.collection.merge_into_successor(successor, change)):
            self.buffer.write_record(successor["id"], {**values, "revision": self.allocate_revision()})
        record = serialize_tombstone(tombstone.record_id, tombstone.deleted_at, successor_id)
        return {"status": "applied" if is_deletion else "superseded", "record": record}

    def load_values(self, change: Change, record: Row | None) -> Row:
        """Validate `change`. A key that it omits keeps the value that `record` has."""
        schema = self.collection.get_change_schema(record)
        if record is not None and any(field.data_key not in change for field in schema.fields.values()):
            change = {**schema.dump(record), **change}
        values: Row = schema.load(change)
        return values

    def write_record(self, record_id: UUID, values: Row) -> Outcome:
        self.collection.validate_change(self.user_id, record_id, values)
        if parent := self.collection.parent:
            parent_id = values[parent.attribute]
            # A child follows a replaced parent to its successor, and is deleted with a deleted one.
            if (tombstone := self.parents.tombstones.get(parent_id)) and tombstone.successor_id:
                parent_id = values[parent.attribute] = tombstone.successor_id
            if tombstone := self.parents.tombstones.get(parent_id):
                return {"status": "superseded", "record": serialize_tombstone(record_id, tombstone.deleted_at)}
            if not (parent_record := self.parents.find_own_record(parent_id)):
                raise ApiError(404, "parent_not_found", "The record that this one belongs to does not exist.")
            self.child_quota.add_child(parent_record, record_id)
        self.buffer.write_record(record_id, {**values, "revision": self.allocate_revision()})
        return {"status": "applied"}

    def delete_record(self, record_id: UUID, record: Row | None) -> Outcome:
        self.collection.validate_deletion(record)
        if self.collection.parent:
            self.child_quota.remove_child(record_id)
        self.buffer.delete_record(record_id, self.allocate_revision())
        return {"status": "applied"}

    def allocate_revision(self) -> int:
        self.revision += 1
        return self.revision
