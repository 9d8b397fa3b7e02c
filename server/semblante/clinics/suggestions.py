"""What a clinic entered recently, so that it can enter the same again."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import select

from semblante.applications.models import Application
from semblante.clinics.items import Content, content_schema, get_content
from semblante.clinics.models import Guideline
from semblante.extensions import db

SCANNED_ROW_COUNT = 200
MAX_SUGGESTION_COUNT = 10


def list_suggestions(clinic_id: UUID) -> dict[str, Any]:
    """Return distinct products with their batches, packages, professionals and guideline texts, each newest first."""
    recent_items = select(Application).filter_by(clinic_id=clinic_id).order_by(Application.created_at.desc())
    # A correction replaces the values that the clinic has found wrong, whatever the patient answers.
    contents = [
        content_schema.load(item.correction) if item.correction else get_content(item)
        for item in db.session.scalars(recent_items.limit(SCANNED_ROW_COUNT))
    ]
    recipient_ids_by_body = read_guideline_recipients(clinic_id)
    standard_bodies = [body for body, recipient_ids in recipient_ids_by_body.items() if len(recipient_ids) > 1]
    professionals = [content["professional"] for content in list_distinct_contents(contents, "professional")]
    return {
        "products": list_products(contents)[:MAX_SUGGESTION_COUNT],
        "packages": list_distinct_contents(contents, "gtin"),
        "professionals": professionals[:MAX_SUGGESTION_COUNT],
        "guidelines": list(recipient_ids_by_body)[:MAX_SUGGESTION_COUNT],
        "standard_guidelines": standard_bodies[:MAX_SUGGESTION_COUNT],
    }


def read_guideline_recipients(clinic_id: UUID) -> dict[str, set[UUID | None]]:
    """Map each recent guideline text, newest first, to the ids of the patients who received it."""
    guidelines = select(Guideline.body, Guideline.user_id).filter_by(clinic_id=clinic_id)
    recipient_ids_by_body = defaultdict(set)
    for body, patient_id in db.session.execute(guidelines.order_by(Guideline.sent_at.desc()).limit(SCANNED_ROW_COUNT)):
        recipient_ids_by_body[body].add(patient_id)
    return recipient_ids_by_body


def list_products(contents: list[Content]) -> list[Content]:
    """Return the first of `contents` for each product, with the key `batches` added."""
    groups = defaultdict(list)
    for content in contents:
        groups[content["type"], content["product_name"].casefold(), content["brand"].casefold()].append(content)
    return [
        {**group[0], "batches": list_distinct_contents(group, "batch")[:MAX_SUGGESTION_COUNT]}
        for group in groups.values()
    ]


def list_distinct_contents(contents: list[Content], field_name: str) -> list[Content]:
    """Return the first of `contents` for each non-empty value of `field_name`."""
    contents_by_value: dict[str, Content] = {}
    for content in contents:
        if content[field_name]:
            contents_by_value.setdefault(content[field_name], content)
    return list(contents_by_value.values())
