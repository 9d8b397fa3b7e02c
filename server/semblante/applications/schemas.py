"""Requests and responses that contain an application."""

import math
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from semblante.applications import constants
from semblante.schemas import (
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    Schema,
    Text,
    Timestamp,
    validate_gtin,
    validate_not_in_future,
)

MAX_BATCH_LENGTH = 40
MAX_UNIT_LABEL_LENGTH = 40
MAX_AMOUNT = 99_999
AMOUNT_DECIMAL_COUNT = 3


class Amount(fields.Float):
    def __init__(self, **kwargs: Any) -> None:
        is_in_range = validate.Range(min=0, min_inclusive=False, max=MAX_AMOUNT)
        super().__init__(validate=[is_in_range, validate_decimal_count], **kwargs)


def validate_decimal_count(amount: float) -> None:
    if round(amount, AMOUNT_DECIMAL_COUNT) != amount:
        raise ValidationError(f"Must have at most {AMOUNT_DECIMAL_COUNT} decimal places.")


class ApplicationContentSchema(Schema):
    """What a patient or a clinic states about an application."""

    date = fields.Date(required=True, validate=validate_not_in_future)
    type = fields.String(required=True, validate=validate.OneOf(constants.APPLICATION_TYPES))
    product_id = fields.UUID(load_default=None)
    product_name = Text(required=True, max_length=MAX_NAME_LENGTH)
    brand = Text(load_default="", max_length=MAX_NAME_LENGTH)
    registration_number = Text(load_default=None, max_length=MAX_NAME_LENGTH)
    gtin = fields.String(load_default=None, validate=validate_gtin)
    batch = Text(load_default=None, max_length=MAX_BATCH_LENGTH)
    expiry_date = fields.Date(load_default=None)
    amount = Amount(load_default=None)
    unit = fields.String(load_default=None, validate=validate.OneOf(constants.UNITS))
    unit_label = Text(load_default=None, max_length=MAX_UNIT_LABEL_LENGTH)
    region_ids = fields.List(
        fields.String(validate=validate.OneOf(constants.REGION_IDS)),
        load_default=list,
        validate=validate.Length(max=len(constants.REGION_IDS)),
    )
    region_amounts = fields.Dict(keys=fields.String(), values=Amount(), load_default=None)
    professional = Text(load_default=None, max_length=MAX_NAME_LENGTH)
    notes = Text(load_default=None, max_length=MAX_NOTE_LENGTH)

    @validates_schema
    def validate_product(self, data: dict[str, Any], **kwargs: Any) -> None:
        if bool(data["product_name"]) == data.get("is_product_unknown", False):
            raise ValidationError("Must be empty when isProductUnknown is true, and only then.", "productName")

    @validates_schema
    def validate_unit(self, data: dict[str, Any], **kwargs: Any) -> None:
        if data["amount"] is not None and data["unit"] is None:
            raise ValidationError("Required with amount.", "unit")
        if data["unit_label"] and data["unit"] != "other":
            raise ValidationError("Allowed only with the unit other.", "unitLabel")

    @validates_schema
    def validate_regions(self, data: dict[str, Any], **kwargs: Any) -> None:
        region_ids = data["region_ids"]
        if not region_ids and data["type"] not in constants.TYPES_WITH_OPTIONAL_REGION:
            raise ValidationError(f"Must have at least one region for the type {data['type']}.", "regionIds")
        if len(set(region_ids)) != len(region_ids):
            raise ValidationError("Must not repeat a region.", "regionIds")

    @validates_schema
    def validate_region_amounts(self, data: dict[str, Any], **kwargs: Any) -> None:
        region_amounts = data["region_amounts"]
        if region_amounts is None:
            return
        if set(region_amounts) != set(data["region_ids"]):
            raise ValidationError("Must have one amount for each of regionIds.", "regionAmounts")
        if round(math.fsum(region_amounts.values()), AMOUNT_DECIMAL_COUNT) != data["amount"]:
            raise ValidationError(f"Must add up to amount, which is {data['amount']}.", "regionAmounts")


class PatientNoteChangeSchema(Schema):
    """The only field of a clinic's item that the patient can change."""

    patient_note = Text(load_default=None, max_length=MAX_NOTE_LENGTH)


class ApplicationChangeSchema(ApplicationContentSchema, PatientNoteChangeSchema):
    """A self-entered application, whose date may be approximate and whose product may be unknown."""

    date_precision = fields.String(load_default="day", validate=validate.OneOf(constants.DATE_PRECISIONS))
    is_product_unknown = fields.Boolean(load_default=False)
    created_at = Timestamp()

    @validates_schema
    def validate_date_precision(self, data: dict[str, Any], **kwargs: Any) -> None:
        date, precision = data["date"], data["date_precision"]
        if (precision != "day" and date.day != 1) or (precision == "year" and date.month != 1):
            raise ValidationError(f"Must be the first day of the {precision}.", "date")


class ApplicationFactsSchema(Schema):
    """The response fields that both the patient and the recording clinic may read."""

    id = fields.UUID(required=True)
    date = fields.Date(required=True)
    type = fields.String(required=True, validate=validate.OneOf(constants.APPLICATION_TYPES))
    product_id = fields.UUID(required=True, allow_none=True)
    product_name = fields.String(required=True)
    brand = fields.String(required=True)
    registration_number = fields.String(required=True, allow_none=True)
    gtin = fields.String(required=True, allow_none=True)
    batch = fields.String(required=True, allow_none=True)
    expiry_date = fields.Date(required=True, allow_none=True)
    amount = fields.Float(required=True, allow_none=True)
    unit = fields.String(required=True, allow_none=True, validate=validate.OneOf(constants.UNITS))
    unit_label = fields.String(required=True, allow_none=True)
    region_ids = fields.List(fields.String(validate=validate.OneOf(constants.REGION_IDS)), required=True)
    region_amounts = fields.Dict(keys=fields.String(), values=fields.Float(), required=True, allow_none=True)
    professional = fields.String(required=True, allow_none=True)
    notes = fields.String(required=True, allow_none=True)
    status = fields.String(required=True, validate=validate.OneOf(constants.STATUSES))
    reject_reason = fields.String(required=True, allow_none=True)
    version = fields.Integer(required=True)
    correction = fields.Dict(
        required=True,
        allow_none=True,
        metadata={"description": "The content of a pending or declined correction: the keys from date to notes."},
    )
    correction_status = fields.String(
        required=True, allow_none=True, validate=validate.OneOf(constants.CORRECTION_STATUSES)
    )
    visit_id = fields.UUID(required=True, allow_none=True)
    created_at = Timestamp(required=True)


class ApplicationSchema(ApplicationFactsSchema):
    """An application as its patient sees it."""

    date_precision = fields.String(required=True, validate=validate.OneOf(constants.DATE_PRECISIONS))
    is_product_unknown = fields.Boolean(required=True)
    patient_note = fields.String(required=True, allow_none=True)
    source = fields.String(required=True, validate=validate.OneOf(constants.SOURCES))
    clinic_id = fields.UUID(required=True, allow_none=True)
    clinic_name = fields.String(required=True, allow_none=True)
    clinic_registry_number = fields.String(required=True, allow_none=True)
    updated_at = Timestamp(required=True)
