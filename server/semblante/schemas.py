"""The base schema and the fields that all request and response schemas share."""

import unicodedata
from datetime import UTC, date, datetime, timedelta
from typing import Any

import marshmallow
from marshmallow import EXCLUDE, ValidationError, fields, validate

from semblante.database import get_current_time

MAX_NAME_LENGTH = 200
MAX_NOTE_LENGTH = 5000
MIN_DATE = date(1900, 1, 1)
# These years convert to UTC without overflow.
MIN_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)
MAX_UTC_OFFSET = timedelta(hours=14)


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class Schema(marshmallow.Schema):
    """Uses camelCase JSON keys, and ignores unknown keys so that a newer app can call an older server."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class AcceptedSchema(Schema):
    """The empty body of a 202 response."""


class Text(fields.String):
    """Typed text: trimmed, in Unicode form NFC, and without NUL, which PostgreSQL cannot store."""

    def __init__(self, *, max_length: int, min_length: int = 0, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.insert(0, validate.Length(min=min_length, max=max_length))

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if "\0" in text:
            raise ValidationError("Must not contain the NUL character.")
        return unicodedata.normalize("NFC", text).strip()


class Timestamp(fields.AwareDateTime):
    """An ISO 8601 timestamp with an offset. It is loaded in UTC, because PostgreSQL refuses offsets of 16 hours."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> datetime:
        timestamp = super()._deserialize(value, attr, data, **kwargs)
        if not MIN_TIMESTAMP <= timestamp < MAX_TIMESTAMP:
            raise ValidationError("Must be between the years 1900 and 9998.")
        return timestamp.astimezone(UTC)


def validate_not_in_future(value: date) -> None:
    """Accept `value` when it is today or earlier in at least one time zone."""
    if value > (get_current_time() + MAX_UTC_OFFSET).date():
        raise ValidationError("Must not be in the future.")
    if value < MIN_DATE:
        raise ValidationError(f"Must not be before {MIN_DATE}.")


def validate_gtin(value: str) -> None:
    if not (len(value) == 14 and value.isascii() and value.isdigit()):
        raise ValidationError("Must have 14 digits.")
