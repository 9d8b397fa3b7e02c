"""What a patient sends and receives about codes, reviews, visits, guidelines and links."""

from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from semblante.accounts.schemas import ClinicSchema
from semblante.applications.constants import STATUSES
from semblante.clinics.models import CODE_STATES
from semblante.schemas import MAX_NOTE_LENGTH, Schema, Text, Timestamp


class AppointmentCodeSchema(Schema):
    code = fields.String(required=True)
    state = fields.String(required=True, validate=validate.OneOf(CODE_STATES))
    expires_at = Timestamp(required=True)
    expires_in_seconds = fields.Integer(required=True)
    used_by_clinic = fields.Nested(ClinicSchema, required=True, allow_none=True)


class ReviewRequestSchema(Schema):
    status = fields.String(validate=validate.OneOf(STATUSES))
    reject_reason = Text(allow_none=True, max_length=MAX_NOTE_LENGTH)
    correction_status = fields.String(validate=validate.OneOf(["accepted", "declined"]))
    patient_note = Text(allow_none=True, max_length=MAX_NOTE_LENGTH)
    expected_version = fields.Integer(strict=True)

    @validates_schema
    def validate_combination(self, data: dict[str, Any], **kwargs: Any) -> None:
        if "status" in data and "correction_status" in data:
            raise ValidationError("Not allowed with status.", "correctionStatus")
        if ("status" in data or "correction_status" in data) and "expected_version" not in data:
            raise ValidationError("Required with status or correctionStatus.", "expectedVersion")
        if data.get("reject_reason") and data.get("status") != "rejected":
            raise ValidationError("Allowed only with the status rejected.", "rejectReason")


class ClinicLinkRequestSchema(Schema):
    revoked = fields.Boolean(required=True)


class ClinicRecordSchema(Schema):
    """The fields of every synced record that names a clinic."""

    id = fields.UUID(required=True)
    clinic_id = fields.UUID(required=True)
    clinic_name = fields.String(required=True)
    clinic_registry_number = fields.String(required=True)
    updated_at = Timestamp(required=True)


class VisitSchema(ClinicRecordSchema):
    date = fields.Date(required=True)
    code_used = fields.String(required=True)
    created_at = Timestamp(required=True)


class GuidelineSchema(ClinicRecordSchema):
    visit_id = fields.UUID(required=True)
    body = fields.String(required=True)
    sent_at = Timestamp(required=True)
    read_at = Timestamp(required=True, allow_none=True)


class GuidelineChangeSchema(Schema):
    read_at = Timestamp(required=True, allow_none=True)


class ClinicLinkSchema(ClinicRecordSchema):
    revoked_at = Timestamp(required=True, allow_none=True)
    created_at = Timestamp(required=True)
