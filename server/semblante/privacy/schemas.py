"""Responses of the privacy routes."""

from marshmallow import fields, validate

from semblante.privacy.models import ARCHIVE_STATUSES
from semblante.schemas import Schema, Timestamp


class ControllerSchema(Schema):
    controller_name = fields.String(required=True)
    controller_contact = fields.String(required=True)


class DataExportSchema(Schema):
    """The keys that identify a data export. docs/privacy.md describes its sections, which depend on the role."""

    format = fields.String(required=True)
    version = fields.Integer(required=True)
    exported_at = Timestamp(required=True)


class ArchiveSchema(Schema):
    status = fields.String(required=True, validate=validate.OneOf(ARCHIVE_STATUSES))
    byte_count = fields.Integer(required=True, allow_none=True)
    expires_at = Timestamp(required=True)


class ArchiveStateSchema(Schema):
    archive = fields.Nested(ArchiveSchema, required=True, allow_none=True)
