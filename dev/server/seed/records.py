"""Stores sample records the way a device does."""

from typing import Any

from semblante.accounts.models import User
from semblante.database import get_current_time
from semblante.sync.push import push_changes


def push_records(patient: User, collection_name: str, records: list[dict[str, Any]]) -> None:
    updated_at = get_current_time().isoformat()
    results = push_changes(patient.id, {collection_name: [{**record, "updatedAt": updated_at} for record in records]})
    if failures := [result for result in results if result["status"] != "applied"]:
        raise ValueError(f"The server refused sample records of {collection_name}: {failures}")
