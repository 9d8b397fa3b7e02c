"""The interface through which push and pull treat every synced collection alike."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, true

from semblante.accounts.revisions import SyncedRecord
from semblante.errors import ApiError
from semblante.extensions import db
from semblante.schemas import Schema

Record = TypeVar("Record", bound=SyncedRecord)


@dataclass(frozen=True)
class ParentReference:
    """`attribute` of a child holds the id of a record of `collection`. The foreign key must cascade deletes."""

    collection: "Collection[Any]"
    attribute: str


class ReadOnlyError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(403, "read_only", message)


class Collection(Generic[Record]):
    """A subclass sets the attributes and overrides the methods whose default does not apply."""

    name: str
    model: type[Record]
    # Each field must be a column or column property of `model`: pull selects the fields without loading objects.
    record_schema: Schema
    # The fields that a device may write. None makes the collection read-only.
    change_schema: Schema | None = None
    parent: ParentReference | None = None

    def get_pull_condition(self) -> ColumnElement[bool]:
        """Return the condition that the patient's rows must meet to reach a device."""
        return true()

    def get_change_schema(self, record: Record | None) -> Schema:
        """Return the schema for a change to `record`, which is None when the change creates it."""
        if self.change_schema is None:
            raise ReadOnlyError(f"The collection {self.name} is read-only.")
        return self.change_schema

    def validate_change(self, user_id: UUID, record_id: UUID, values: dict[str, Any]) -> None:
        """Raise ApiError when `values`, which the change schema has accepted, do not fit `record_id`."""

    def delete_record(self, record: Record | None) -> None:
        """Delete `record`, or raise ApiError. It is None when the server never received the record."""
        if self.change_schema is None:
            raise ReadOnlyError(f"The collection {self.name} is read-only.")
        if record is not None:
            db.session.delete(record)

    def merge_into_successor(self, successor_id: UUID, change: dict[str, Any]) -> Record | None:
        """Keep what must survive of `change` to a replaced record. Return the successor if it needs a revision."""
        return None

    def list_observer_ids(self, written_records: list[Record]) -> Iterable[UUID]:
        """Return the users, other than the patient, who receive a change event for `written_records`."""
        return ()
