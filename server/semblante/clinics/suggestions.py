"""What a clinic entered recently, so that it can enter the same again."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import select

from semblante.applications.models import Application
from semblante.clinics.models import Guideline
from semblante.extensions import db

SCANNED_ROW_COUNT = 200
MAX_SUGGESTION_COUNT = 10


def list_suggestions(clinic_id: UUID) -> dict[str, Any]:
    """Return distinct products with their batches, professionals and guideline texts, each newest first."""
    recent_items = select(Application).filter_by(clinic_id=clinic_id).order_by(Application.created_at.desc())
    items = db.session.scalars(recent_items.limit(SCANNED_ROW_COUNT)).all()
    recent_bodies = select(Guideline.body).filter_by(clinic_id=clinic_id).order_by(Guideline.sent_at.desc())

    items_by_product = defaultdict(list)
    for item in items:
        items_by_product[item.type, item.product_name.casefold(), item.brand.casefold()].append(item)
    products = [
        {"latest_item": product_items[0], "batches": list_batches(product_items)}
        for product_items in items_by_product.values()
    ]
    return {
        "products": products[:MAX_SUGGESTION_COUNT],
        "professionals": list_distinct_texts([item.professional for item in items]),
        "guidelines": list_distinct_texts(list(db.session.scalars(recent_bodies.limit(SCANNED_ROW_COUNT)))),
    }


def list_batches(items: list[Application]) -> list[Application]:
    """Return the first of `items` for each batch."""
    items_by_batch: dict[str, Application] = {}
    for item in items:
        if item.batch:
            items_by_batch.setdefault(item.batch, item)
    return list(items_by_batch.values())[:MAX_SUGGESTION_COUNT]


def list_distinct_texts(texts: list[str | None]) -> list[str]:
    return list(dict.fromkeys(text for text in texts if text))[:MAX_SUGGESTION_COUNT]
