"""Holds the rows that one push refers to, so that its query count does not depend on its change count."""

from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from semblante.accounts.revisions import Tombstone
from semblante.database import get_current_time
from semblante.errors import ApiError
from semblante.extensions import db
from semblante.sync.bulk import Row, insert_rows, match_ids, update_rows
from semblante.sync.collection import Collection


class RecordBuffer:
    """The records and tombstones of `record_ids`, and of the records that replaced them.

    `records` may hold other users' rows. Writes show in the buffer at once, and `flush_changes` stores them.
    """

    def __init__(self, collection: Collection, user_id: UUID, record_ids: set[UUID]) -> None:
        self.collection = collection
        self.user_id = user_id
        self.tombstones = self.read_tombstones(record_ids)
        successor_ids = {tombstone.successor_id for tombstone in self.tombstones.values() if tombstone.successor_id}
        if successor_ids:
            self.tombstones |= self.read_tombstones(successor_ids)
        self.records = self.read_records(record_ids | successor_ids)
        self.new_records: dict[UUID, Row] = {}
        self.updated_values: dict[UUID, Row] = {}
        self.deleted_ids: set[UUID] = set()

    def read_tombstones(self, record_ids: set[UUID]) -> dict[UUID, Tombstone]:
        statement = select(Tombstone).where(
            Tombstone.user_id == self.user_id,
            Tombstone.collection == self.collection.name,
            match_ids(Tombstone.record_id, record_ids),
        )
        return {tombstone.record_id: tombstone for tombstone in db.session.scalars(statement)}

    def read_records(self, record_ids: set[UUID]) -> dict[UUID, Row]:
        model = self.collection.model
        statement = select(model.user_id, *self.collection.list_record_columns()).where(match_ids(model.id, record_ids))
        names = ["user_id", *self.collection.record_schema.fields]
        records = (dict(zip(names, row, strict=True)) for row in db.session.connection().execute(statement).all())
        return {record["id"]: record for record in records}

    def find_own_record(self, record_id: UUID) -> Row | None:
        """Return None also for a record that has a tombstone but keeps its row."""
        record = self.records.get(record_id)
        return record if record and record["user_id"] == self.user_id and record_id not in self.tombstones else None

    def write_record(self, record_id: UUID, values: Row) -> None:
        if record := self.records.get(record_id):
            record.update(values)
            self.updated_values.setdefault(record_id, {"id": record_id}).update(values)
        else:
            self.records[record_id] = self.new_records[record_id] = {"id": record_id, "user_id": self.user_id, **values}

    def delete_record(self, record_id: UUID, revision: int) -> None:
        if self.records.pop(record_id, None):
            self.deleted_ids.add(record_id)
        self.tombstones[record_id] = Tombstone(
            user_id=self.user_id,
            collection=self.collection.name,
            record_id=record_id,
            revision=revision,
            deleted_at=get_current_time(),
        )
        db.session.add(self.tombstones[record_id])

    def list_written_records(self) -> list[Row]:
        written_ids = self.new_records.keys() | self.updated_values.keys()
        return [self.records[record_id] for record_id in written_ids - self.deleted_ids]

    def flush_changes(self) -> None:
        try:
            insert_rows(self.collection.model, self.new_records.values())
        except IntegrityError as error:
            # The row lock covers one user. When the device pushes again, only the change with that id fails.
            if isinstance(error.orig, UniqueViolation):
                raise ApiError(409, "id_conflict", "A parallel push inserted one of the ids. Push again.") from error
            raise
        update_rows(self.collection.model, self.updated_values.values())
        if self.deleted_ids:
            self.collection.delete_records(self.deleted_ids)
