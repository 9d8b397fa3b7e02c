"""Derives the stored form of a product from what ANVISA publishes, and its status from the stored form."""

import re
import textwrap
from datetime import date
from typing import Any, NamedTuple
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, or_

from semblante.database import get_current_time
from semblante.registry.classification import (
    BRAND_RANKS,
    GENERIC_WORDS,
    TYPE_KEYWORDS,
    UNKNOWN_BRAND_RANK,
    Rule,
    classify_device,
    classify_medicine,
)
from semblante.registry.models import Source
from semblante.registry.text import normalize_search_text
from semblante.schemas import MAX_NAME_LENGTH

PRODUCT_ID_NAMESPACE = UUID("5f0c1f5e-7a0b-4c5d-9a53-3b1e6f1c8d24")
CNPJ_PREFIX = re.compile(r"^[\d./-]{11,18} [-\u2013] ")


class Registration(NamedTuple):
    """What the device file and the medicine file have in common."""

    number: str
    name: str
    holder: str
    category: str
    valid_until: date | None
    is_listed: bool


class ProductRow(NamedTuple):
    """The columns of RegistryProduct."""

    id: UUID
    source: Source
    registration_number: str
    name: str
    brand: str
    brand_rank: int
    holder: str
    category: str
    application_type: str | None
    valid_until: date | None
    is_listed: bool
    search_name: str
    search_text: str


def compute_product_id(source: Source, registration_number: str) -> UUID:
    """Return an id that is the same in every import and in every database."""
    return uuid5(PRODUCT_ID_NAMESPACE, f"{source}:{registration_number}")


def build_device(registration: Registration, risk_class: str) -> ProductRow:
    normalized_names = f"{normalize_search_text(registration.name)} {normalize_search_text(registration.category)}"
    rule = classify_device(normalized_names, risk_class)
    return build_product("devices", registration, rule, normalized_ingredient="")


def build_medicine(registration: Registration, ingredient: str) -> ProductRow:
    normalized_ingredient = normalize_search_text(ingredient)
    rule = classify_medicine(normalize_search_text(registration.category), normalized_ingredient)
    return build_product("medicines", registration, rule, normalized_ingredient)


def shorten_name(name: str) -> str:
    """Return `name` within the length that an application accepts."""
    return name if len(name) <= MAX_NAME_LENGTH else textwrap.shorten(name, MAX_NAME_LENGTH, placeholder="…")


def build_product(
    source: Source, registration: Registration, rule: Rule | None, normalized_ingredient: str
) -> ProductRow:
    holder = CNPJ_PREFIX.sub("", registration.holder)
    brand = (rule and rule.brand) or holder
    search_name = normalize_search_text(registration.name)
    search_parts = [search_name, normalized_ingredient]
    if rule:
        type_keywords = TYPE_KEYWORDS.get(rule.application_type, "")
        search_parts += [normalize_search_text(brand), normalize_search_text(holder), rule.keywords, type_keywords]
        search_name = " ".join(word for word in search_name.split() if word not in GENERIC_WORDS)
    return ProductRow(
        id=compute_product_id(source, registration.number),
        source=source,
        registration_number=registration.number,
        name=shorten_name(registration.name),
        brand=shorten_name(brand),
        brand_rank=BRAND_RANKS.get(brand, UNKNOWN_BRAND_RANK),
        holder=holder,
        category=registration.category,
        application_type=rule.application_type if rule else None,
        valid_until=registration.valid_until,
        is_listed=registration.is_listed,
        # A space precedes every word, so LIKE '% word%' matches the start of one.
        search_name=f" {search_name}",
        search_text="".join(f" {part}" for part in dict.fromkeys(search_parts) if part),
    )


def get_registry_date() -> date:
    return get_current_time().astimezone(ZoneInfo("America/Sao_Paulo")).date()


def build_active_condition(columns: Any) -> ColumnElement[bool]:
    """Return whether the row of `columns`, which are RegistryProduct's, is active. A medicine's date does not count."""
    is_within_validity = or_(columns.valid_until.is_(None), columns.valid_until >= get_registry_date())
    return and_(columns.is_listed, or_(columns.source == "medicines", is_within_validity))
