"""Reads the changes that follow a cursor."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select

from semblante.accounts.models import User
from semblante.accounts.revisions import Tombstone
from semblante.errors import ApiError
from semblante.extensions import db
from semblante.sync.collection import Collection
from semblante.sync.collections import COLLECTIONS
from semblante.sync.models import DatabaseEpoch

# A revision belongs to at most one record, so this also bounds the record count of a page.
PAGE_REVISION_COUNT = 5000


def pull_changes(user: User, cursor: str) -> dict[str, Any]:
    """Return the page after `cursor`, which is `<epoch>.<revision>`, or the first page when it is empty."""
    epoch = db.session.execute(select(DatabaseEpoch.id)).scalar_one().hex
    cursor_epoch, cursor_revision = (cursor or f"{epoch}.0").split(".")
    start_revision = int(cursor_revision)
    if cursor_epoch != epoch or start_revision > user.revision:
        raise ApiError(409, "epoch_changed", "The database was restored. Push all records, then pull without since.")

    # Every write up to `user.revision` is committed. A row that changes during this request moves to a later page.
    end_revision = min(user.revision, start_revision + PAGE_REVISION_COUNT)
    changes: dict[str, list[dict[str, Any]]] = {collection.name: [] for collection in COLLECTIONS}
    if end_revision > start_revision:
        for collection in COLLECTIONS:
            is_in_page = collection.model.revision.between(start_revision + 1, end_revision)
            changes[collection.name] = read_records(collection, user.id, is_in_page, collection.get_pull_condition())
        tombstones = select(
            Tombstone.collection, Tombstone.record_id, Tombstone.deleted_at, Tombstone.successor_id
        ).where(Tombstone.user_id == user.id, Tombstone.revision.between(start_revision + 1, end_revision))
        for collection_name, record_id, deleted_at, successor_id in db.session.execute(tombstones):
            changes[collection_name].append(serialize_tombstone(record_id, deleted_at, successor_id))
    return {"changes": changes, "cursor": f"{epoch}.{end_revision}", "hasMore": end_revision < user.revision}


def read_records(collection: Collection[Any], user_id: UUID, *conditions: ColumnElement[bool]) -> list[dict[str, Any]]:
    """Return the user's rows that meet `conditions`, with the JSON keys of `collection.record_schema`."""
    schema_fields = collection.record_schema.fields
    keys = [field.data_key or name for name, field in schema_fields.items()]
    columns = [getattr(collection.model, name) for name in schema_fields]
    rows = db.session.execute(select(*columns).where(collection.model.user_id == user_id, *conditions))
    return [dict(zip(keys, row, strict=True)) for row in rows]


def serialize_tombstone(record_id: UUID, deleted_at: datetime, successor_id: UUID | None = None) -> dict[str, Any]:
    tombstone = {"id": record_id, "updatedAt": deleted_at, "deletedAt": deleted_at}
    return {**tombstone, "successorId": successor_id} if successor_id else tombstone
