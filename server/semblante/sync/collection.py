"""The interface through which push and pull treat every synced collection alike."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, true

from semblante.accounts.revisions import SyncedRecord
from semblante.errors import ApiError
from semblante.extensions import db
from semblante.schemas import Schema
from semblante.sync.bulk import Row, match_ids


@dataclass(frozen=True)
class ParentReference:
    """`attribute` of a child holds the id of a record of `collection`. The foreign key must cascade deletes."""

    collection: "Collection"
    attribute: str


class ReadOnlyError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(403, "read_only", message)


class ChildQuota:
    """Limits the children of each parent during one push. This default has no limit."""

    def add_child(self, parent: Row, record_id: UUID) -> None:
        """Count `record_id` as a child of `parent` and of no other, or raise ApiError when `parent` cannot take it."""

    def remove_child(self, record_id: UUID) -> None:
        """Stop counting `record_id`."""


class Collection:
    """A subclass sets the attributes and overrides the methods whose default does not apply.

    A method that receives one change or one record must not query the database, because a push has up to 1,000.
    """

    name: str
    model: type[SyncedRecord]
    # Each field must be a column or column property of `model`: sync selects the fields without loading objects.
    record_schema: Schema
    # The fields that a device may write. None makes the collection read-only.
    change_schema: Schema | None = None
    parent: ParentReference | None = None

    def list_record_columns(self) -> list[ColumnElement[Any]]:
        return [getattr(self.model, name) for name in self.record_schema.fields]

    def get_pull_condition(self) -> ColumnElement[bool]:
        """Return the condition that the patient's rows must meet to reach a device."""
        return true()

    def get_change_schema(self, record: Row | None) -> Schema:
        """Return the schema for a change to `record`, which is None when the change creates it."""
        if self.change_schema is None:
            raise ReadOnlyError(f"The collection {self.name} is read-only.")
        return self.change_schema

    def validate_change(self, user_id: UUID, record_id: UUID, values: Row) -> None:
        """Raise an error when `values`, which the change schema has accepted, do not fit `record_id`."""

    def create_child_quota(self, parent_ids: set[UUID]) -> ChildQuota:
        return ChildQuota()

    def validate_deletion(self, record: Row | None) -> None:
        """Raise ApiError unless `record` may be deleted. It is None when the server never received the record."""
        if self.change_schema is None:
            raise ReadOnlyError(f"The collection {self.name} is read-only.")

    def delete_records(self, record_ids: set[UUID]) -> None:
        db.session.execute(delete(self.model).where(match_ids(self.model.id, record_ids)))

    def merge_into_successor(self, successor: Row, change: dict[str, Any]) -> Row | None:
        """Return the values that `successor` takes from `change` to the record that it replaced, if any."""
        return None

    def list_observer_ids(self, written_records: list[Row]) -> Iterable[UUID]:
        """Return the users, other than the patient, who receive a change event for `written_records`."""
        return ()
