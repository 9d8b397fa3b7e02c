"""Reads the changes that follow a cursor."""

from datetime import datetime
from functools import cache
from itertools import compress
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, and_, bindparam, exists, select

from semblante.accounts.models import User
from semblante.accounts.revisions import SyncedRecord, Tombstone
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
        page = {"user_id": user.id, "start_revision": start_revision, "end_revision": end_revision}
        connection = db.session.connection()
        # A page usually holds one edit, so one query finds the tables that are worth reading.
        has_tombstones, *has_records = connection.execute(select_table_presence(), page).one()
        for collection in compress(COLLECTIONS, has_records):
            keys = [field.data_key or name for name, field in collection.record_schema.fields.items()]
            rows = connection.execute(select_records(collection), page).all()
            changes[collection.name] = [dict(zip(keys, row, strict=True)) for row in rows]
        if has_tombstones:
            for collection_name, record_id, deleted_at, successor_id in connection.execute(select_tombstones(), page):
                changes[collection_name].append(serialize_tombstone(record_id, deleted_at, successor_id))
    return {"changes": changes, "cursor": f"{epoch}.{end_revision}", "hasMore": end_revision < user.revision}


def match_page(model: type[SyncedRecord] | type[Tombstone]) -> ColumnElement[bool]:
    """Return a condition with the parameters `user_id`, `start_revision` and `end_revision`."""
    return and_(
        model.user_id == bindparam("user_id"),
        model.revision > bindparam("start_revision"),
        model.revision <= bindparam("end_revision"),
    )


@cache
def select_table_presence() -> Executable:
    """Select whether the page has tombstones, then whether it has records of each collection."""
    models: list[type[SyncedRecord] | type[Tombstone]] = [Tombstone, *(collection.model for collection in COLLECTIONS)]
    return select(*(exists().where(match_page(model)) for model in models))


@cache
def select_records(collection: Collection) -> Executable:
    return select(*collection.list_record_columns()).where(
        match_page(collection.model), collection.get_pull_condition()
    )


@cache
def select_tombstones() -> Executable:
    columns = (Tombstone.collection, Tombstone.record_id, Tombstone.deleted_at, Tombstone.successor_id)
    return select(*columns).where(match_page(Tombstone))


def serialize_tombstone(record_id: UUID, deleted_at: datetime, successor_id: UUID | None = None) -> dict[str, Any]:
    tombstone = {"id": record_id, "updatedAt": deleted_at, "deletedAt": deleted_at}
    return {**tombstone, "successorId": successor_id} if successor_id else tombstone
