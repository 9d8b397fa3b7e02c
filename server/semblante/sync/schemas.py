"""Requests and responses of the sync routes."""

from typing import Any

from apispec import APISpec
from marshmallow import ValidationError, fields, validate

from semblante.errors import ErrorSchema
from semblante.schemas import Schema, Timestamp
from semblante.sync.collections import COLLECTIONS

MAX_CHANGE_COUNT = 1000


class TombstoneSchema(Schema):
    id = fields.UUID(required=True)
    updated_at = Timestamp(required=True)
    deleted_at = Timestamp(required=True)
    successor_id = fields.UUID(metadata={"description": "The record that replaced this one and takes its children."})


def create_record_list_field(record_schema: Schema) -> fields.List[Any]:
    """Return a field that documents a list of records of `record_schema` or tombstones."""
    names = (get_component_name(record_schema), get_component_name(TombstoneSchema()))
    return fields.List(fields.Raw(metadata={"anyOf": [{"$ref": f"#/components/schemas/{name}"} for name in names]}))


def get_component_name(schema: Schema) -> str:
    return type(schema).__name__.removesuffix("Schema")


def register_record_schemas(spec: APISpec) -> None:
    """Add the components that `create_record_list_field` references to the OpenAPI document."""
    for schema in (TombstoneSchema(), *(collection.record_schema for collection in COLLECTIONS)):
        spec.components.schema(get_component_name(schema), schema=schema)


PulledChangesSchema = Schema.from_dict(
    {collection.name: create_record_list_field(collection.record_schema) for collection in COLLECTIONS},
    name="PulledChangesSchema",
)


class PullQuerySchema(Schema):
    since = fields.String(load_default="", validate=validate.Regexp(r"^([0-9a-f]{32}\.[0-9]{1,15})?\Z"))


class PullSchema(Schema):
    changes = fields.Nested(PulledChangesSchema, required=True)
    cursor = fields.String(required=True)
    has_more = fields.Boolean(required=True)


def validate_change_count(changes: dict[str, list[Any]]) -> None:
    change_count = sum(len(records) for records in changes.values())
    if change_count > MAX_CHANGE_COUNT:
        raise ValidationError(f"Must have at most {MAX_CHANGE_COUNT} changes, but has {change_count}.")


class PushRequestSchema(Schema):
    changes = fields.Dict(
        keys=fields.String(),
        values=fields.List(fields.Dict()),
        required=True,
        validate=validate_change_count,
        metadata={"description": "Records or tombstones by collection name. Each is validated separately."},
    )


class ChangeErrorSchema(ErrorSchema):
    server_time = Timestamp(metadata={"description": "Present with the code clock_ahead."})


class ChangeResultSchema(Schema):
    collection = fields.String(required=True)
    id = fields.String(required=True, allow_none=True, metadata={"description": "The id as it was sent."})
    status = fields.String(required=True, validate=validate.OneOf(["applied", "superseded", "failed"]))
    record = fields.Dict(metadata={"description": "The server's record or tombstone, when no write occurred."})
    error = fields.Nested(ChangeErrorSchema)


class PushSchema(Schema):
    results = fields.List(fields.Nested(ChangeResultSchema), required=True)
