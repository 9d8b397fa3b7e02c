"""The synced records of the home routine."""

from datetime import date
from itertools import pairwise
from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from semblante.schemas import MAX_NAME_LENGTH, MIN_DATE, Schema, Text, Timestamp, validate_gtin, validate_not_in_future

SLOTS = ("morning", "afternoon", "evening")
WEEKDAYS = tuple(range(7))
MAX_PREVIOUS_SCHEDULE_COUNT = 500

validate_date_range = validate.Range(min=MIN_DATE, max=date(2199, 12, 31))
validate_slot = validate.OneOf(SLOTS)


class UniqueList(fields.List[Any]):
    def __init__(self, item_field: fields.Field[Any], *, min_length: int, max_length: int, **kwargs: Any) -> None:
        super().__init__(
            item_field, validate=[validate.Length(min=min_length, max=max_length), validate_distinct_values], **kwargs
        )


def validate_distinct_values(values: list[Any]) -> None:
    if len(set(values)) != len(values):
        raise ValidationError("Must not repeat a value.")


def create_slots_field(min_length: int) -> UniqueList:
    return UniqueList(
        fields.String(validate=validate_slot), min_length=min_length, max_length=len(SLOTS), required=True
    )


def create_weekdays_field(**kwargs: Any) -> UniqueList:
    weekday = fields.Integer(strict=True, validate=validate.OneOf(WEEKDAYS), metadata={"description": "0 is Sunday."})
    return UniqueList(weekday, min_length=1, max_length=len(WEEKDAYS), **kwargs)


class DateText(fields.Date):
    """A date that is loaded as `YYYY-MM-DD` text, for a JSON column."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Any:
        return validate_date_range(super()._deserialize(value, attr, data, **kwargs)).isoformat()

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return value


class PreviousScheduleSchema(Schema):
    """The schedule of the days before `until`. Empty `slots` mark a period in which the product was archived."""

    until = DateText(required=True)
    slots = create_slots_field(min_length=0)
    weekdays = create_weekdays_field(required=True)


def validate_schedule_order(schedules: list[dict[str, Any]]) -> None:
    if any(first["until"] >= second["until"] for first, second in pairwise(schedules)):
        raise ValidationError("Must be in strictly ascending order of until.")


class HomeProductChangeSchema(Schema):
    name = Text(required=True, min_length=1, max_length=MAX_NAME_LENGTH)
    brand = Text(load_default=None, max_length=MAX_NAME_LENGTH)
    category = Text(required=True, min_length=1, max_length=MAX_NAME_LENGTH)
    gtin = fields.String(load_default=None, validate=validate_gtin)
    slots = create_slots_field(min_length=1)
    weekdays = create_weekdays_field(load_default=lambda: list(WEEKDAYS))
    previous_schedules = fields.List(
        fields.Nested(PreviousScheduleSchema),
        load_default=list,
        validate=[validate.Length(max=MAX_PREVIOUS_SCHEDULE_COUNT), validate_schedule_order],
    )
    start_date = fields.Date(required=True, validate=validate_date_range)
    added_date = fields.Date(validate=validate_date_range, metadata={"description": "Defaults to startDate."})
    archived_at = fields.Date(load_default=None, validate=validate_not_in_future)

    @post_load
    def set_default_added_date(self, data: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        return {"added_date": data["start_date"], **data}


class HomeProductSchema(Schema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    brand = fields.String(required=True, allow_none=True)
    category = fields.String(required=True)
    gtin = fields.String(required=True, allow_none=True)
    slots = create_slots_field(min_length=1)
    weekdays = create_weekdays_field(required=True)
    previous_schedules = fields.List(fields.Nested(PreviousScheduleSchema), required=True)
    start_date = fields.Date(required=True)
    added_date = fields.Date(required=True)
    archived_at = fields.Date(required=True, allow_none=True)
    updated_at = Timestamp(required=True)


class RoutineCheckChangeSchema(Schema):
    home_product_id = fields.UUID(required=True)
    day = fields.Date(required=True, validate=validate_not_in_future)
    slot = fields.String(required=True, validate=validate_slot)
    done_at = Timestamp(required=True, allow_none=True)


class RoutineCheckSchema(RoutineCheckChangeSchema):
    id = fields.UUID(required=True)
    updated_at = Timestamp(required=True)


class ReminderSettingChangeSchema(Schema):
    slot = fields.String(required=True, validate=validate_slot)
    time = fields.String(required=True, validate=validate.Regexp(r"^([01][0-9]|2[0-3]):[0-5][0-9]\Z"))
    enabled = fields.Boolean(required=True)


class ReminderSettingSchema(ReminderSettingChangeSchema):
    id = fields.UUID(required=True)
    updated_at = Timestamp(required=True)
