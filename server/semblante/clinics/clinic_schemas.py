"""What a clinic sends and receives. No response has a user id, an email or the patient's note."""

from typing import Any

from marshmallow import ValidationError, fields, validate

from semblante.applications.constants import APPLICATION_TYPES, STATUSES, UNITS
from semblante.applications.schemas import ApplicationContentSchema, ApplicationFactsSchema
from semblante.schemas import MAX_NAME_LENGTH, MAX_NOTE_LENGTH, Schema, Text, Timestamp

MAX_ITEM_COUNT = 50
DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100


class VisitReferenceRequestSchema(Schema):
    reference = Text(required=True, allow_none=True, max_length=MAX_NAME_LENGTH)


class RedemptionRequestSchema(Schema):
    code = Text(required=True, min_length=1, max_length=MAX_NAME_LENGTH)
    reference = Text(load_default=None, max_length=MAX_NAME_LENGTH)


class RedemptionSchema(Schema):
    visit_id = fields.UUID(required=True, attribute="id")
    patient_name = fields.String(required=True)


class SubmittedItemSchema(ApplicationContentSchema):
    id = fields.UUID(required=True)


def validate_distinct_ids(items: list[dict[str, Any]]) -> None:
    if len({item["id"] for item in items}) != len(items):
        raise ValidationError("Must not repeat an id.")


def refuse_oversized_list(items: Any) -> Any:
    """Run before the items are loaded, so that an oversized list is refused quickly."""
    if isinstance(items, list) and len(items) > MAX_ITEM_COUNT:
        raise ValidationError(f"Must have at most {MAX_ITEM_COUNT} items, but has {len(items)}.")
    return items


class SubmissionRequestSchema(Schema):
    visit_id = fields.UUID(required=True)
    items = fields.List(
        fields.Nested(SubmittedItemSchema),
        required=True,
        pre_load=refuse_oversized_list,
        validate=[validate.Length(min=1, max=MAX_ITEM_COUNT), validate_distinct_ids],
    )


class CorrectionRequestSchema(ApplicationContentSchema):
    expected_version = fields.Integer(required=True, strict=True)


class GuidelineRequestSchema(Schema):
    guideline_id = fields.UUID(required=True, data_key="id")
    visit_id = fields.UUID(required=True)
    body = Text(required=True, min_length=1, max_length=MAX_NOTE_LENGTH)


class SentGuidelineSchema(Schema):
    id = fields.UUID(required=True)
    visit_id = fields.UUID(required=True)
    body = fields.String(required=True)
    sent_at = Timestamp(required=True)
    read_at = Timestamp(required=True, allow_none=True)


class ClinicVisitSchema(Schema):
    id = fields.UUID(required=True, attribute="visit.id")
    patient_name = fields.String(required=True, allow_none=True, attribute="visit.patient_name")
    reference = fields.String(required=True, allow_none=True, attribute="visit.reference")
    date = fields.Date(required=True, attribute="visit.date")
    created_at = Timestamp(required=True, attribute="visit.created_at")
    open_until = Timestamp(required=True, attribute="visit.open_until")
    is_open = fields.Boolean(required=True, attribute="visit.is_open")
    is_link_active = fields.Boolean(required=True)
    items = fields.List(fields.Nested(ApplicationFactsSchema), required=True)
    guidelines = fields.List(fields.Nested(SentGuidelineSchema), required=True)


class VisitQuerySchema(Schema):
    cursor = fields.UUID(load_default=None, metadata={"description": "nextCursor of the previous page."})
    limit = fields.Integer(load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(min=1, max=MAX_PAGE_SIZE))
    status = fields.String(load_default=None, validate=validate.OneOf(STATUSES))
    batch = Text(load_default="", max_length=MAX_NAME_LENGTH)
    is_open = fields.Boolean(load_default=False, metadata={"description": "Only visits that accept items."})
    same_patient_visit_id = fields.UUID(
        load_default=None, metadata={"description": "Only visits of the patient of this visit of the clinic."}
    )


class VisitPageSchema(Schema):
    visits = fields.List(fields.Nested(ClinicVisitSchema), required=True)
    next_cursor = fields.UUID(required=True, allow_none=True)


class RecentBatchSchema(Schema):
    batch = fields.String(required=True)
    expiry_date = fields.Date(required=True, allow_none=True)


class RecentPackageSchema(Schema):
    type = fields.String(required=True, validate=validate.OneOf(APPLICATION_TYPES))
    product_id = fields.UUID(required=True, allow_none=True)
    product_name = fields.String(required=True)
    brand = fields.String(required=True)
    registration_number = fields.String(required=True, allow_none=True)
    gtin = fields.String(required=True, allow_none=True)


class RecentProductSchema(RecentPackageSchema):
    """Has no amount or regions, because the app never suggests a dose."""

    unit = fields.String(required=True, allow_none=True, validate=validate.OneOf(UNITS))
    unit_label = fields.String(required=True, allow_none=True)
    batches = fields.List(fields.Nested(RecentBatchSchema), required=True)


class SuggestionsSchema(Schema):
    products = fields.List(fields.Nested(RecentProductSchema), required=True)
    packages = fields.List(
        fields.Nested(RecentPackageSchema), required=True, metadata={"description": "One for each GTIN."}
    )
    professionals = fields.List(fields.String(), required=True)
    guidelines = fields.List(fields.String(), required=True)
    standard_guidelines = fields.List(
        fields.String(),
        required=True,
        metadata={"description": "The texts that at least two patients received. Any other may be personal."},
    )
