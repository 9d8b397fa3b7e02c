"""Reads the keys that every pushed change has, before its collection's schema validates the rest.

The fields are loaded one at a time, because a second `Schema.load` for each change adds a tenth to a push.
"""

from contextlib import suppress
from datetime import datetime
from typing import Any, cast
from uuid import UUID

from marshmallow import ValidationError, missing

from semblante.schemas import Timestamp

# A record or a tombstone, as the device sent it. Only a tombstone has `deletedAt`.
Change = dict[str, Any]

timestamp_field = Timestamp(required=True)


def get_text(change: Change, key: str) -> str | None:
    value = change.get(key)
    return value if isinstance(value, str) else None


def parse_ids(changes: list[Change], key: str) -> dict[str | None, UUID]:
    """Return the valid UUIDs under `key`, by their text."""
    ids_by_text: dict[str | None, UUID] = {}
    for text in filter(None, {get_text(change, key) for change in changes}):
        with suppress(ValueError):
            ids_by_text[text] = UUID(text)
    return ids_by_text


def load_timestamp(change: Change, key: str) -> datetime:
    try:
        # The field refuses None, although its annotation allows it.
        return cast(datetime, timestamp_field.deserialize(change.get(key, missing)))
    except ValidationError as error:
        raise ValidationError({key: error.messages}) from error
