"""Applies the changes that a device sends, and answers for each one."""

from typing import Any
from uuid import UUID

from semblante.accounts.events import emit_change_event
from semblante.accounts.revisions import increment_revision
from semblante.errors import NotFoundError
from semblante.extensions import db
from semblante.sync.changes import Change, get_text
from semblante.sync.collection_writer import CollectionWriter, Outcome
from semblante.sync.collections import COLLECTIONS

Result = dict[str, Any]


def push_changes(
    user_id: UUID, changes_by_collection: dict[str, list[Change]], session_id: UUID | None = None
) -> list[Result]:
    """Apply the changes in one transaction. An invalid change fails alone.

    The pushing session, `session_id`, receives no change event, because its device pulls after every push.
    """
    # Adding 0 takes the row lock and returns the current revision.
    start_revision = revision = increment_revision(user_id, 0)
    results: list[Result] = []
    observer_ids: set[UUID] = set()
    for collection in COLLECTIONS:
        if changes := changes_by_collection.get(collection.name):
            writer = CollectionWriter(collection, user_id, revision, changes)
            results += [create_result(collection.name, change, writer.apply_change(change)) for change in changes]
            writer.buffer.flush_changes()
            revision = writer.revision
            observer_ids.update(collection.list_observer_ids(writer.buffer.list_written_records()))
    for name in changes_by_collection.keys() - {collection.name for collection in COLLECTIONS}:
        failure = {"status": "failed", "error": NotFoundError("collection").to_dict()}
        results += [create_result(name, change, failure) for change in changes_by_collection[name]]

    increment_revision(user_id, revision - start_revision)
    db.session.commit()
    if revision > start_revision:
        for recipient_id in (user_id, *observer_ids):
            emit_change_event(recipient_id, excluded_session_id=session_id)
    return results


def create_result(collection_name: str, change: Change, outcome: Outcome) -> Result:
    return {"collection": collection_name, "id": get_text(change, "id"), **outcome}
