"""Request and response schemas of the registry routes."""

from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from semblante.schemas import MAX_NAME_LENGTH, Schema, Text


class RegistryQuerySchema(Schema):
    q = Text(
        load_default=None, max_length=MAX_NAME_LENGTH, metadata={"description": "Words, or a registration number."}
    )
    gtin = fields.String(
        load_default=None, validate=validate.Regexp(r"^[0-9]{8,14}$(?!\n)", error="Must have 8 to 14 digits.")
    )
    include_expired = fields.Boolean(load_default=False)

    @validates_schema
    def validate_criteria(self, data: dict[str, Any], **kwargs: Any) -> None:
        if data["q"] is None and data["gtin"] is None:
            raise ValidationError("Required unless gtin is given.", "q")


class RegistryProductSchema(Schema):
    id = fields.UUID(required=True)
    source = fields.String(required=True, validate=validate.OneOf(("devices", "medicines")))
    registration_number = fields.String(required=True)
    name = fields.String(required=True)
    brand = fields.String(required=True)
    brand_rank = fields.Integer(required=True, metadata={"description": "Orders equally good results, lowest first."})
    holder = fields.String(required=True)
    category = fields.String(required=True, metadata={"description": "The technical name or therapeutic class."})
    application_type = fields.String(
        required=True, allow_none=True, metadata={"description": "Null unless the product is classified as aesthetic."}
    )
    gtins = fields.List(fields.String(), required=True)
    valid_until = fields.Date(required=True, allow_none=True)
    status = fields.String(required=True, validate=validate.OneOf(("active", "expired", "cancelled")))
    search_name = fields.String(required=True, metadata={"description": "The ranked words, each after a space."})
    search_text = fields.String(required=True, metadata={"description": "The searched words, each after a space."})
    fetched_at = fields.AwareDateTime(required=True, allow_none=True)


class RegistryResultsSchema(Schema):
    products = fields.List(fields.Nested(RegistryProductSchema), required=True)


class RegistryCatalogSchema(RegistryResultsSchema):
    fetched_at = fields.AwareDateTime(required=True, allow_none=True)
