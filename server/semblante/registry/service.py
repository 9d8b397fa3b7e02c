"""Searches the registry, and lists the offline catalog."""

import re
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select

from semblante.extensions import db
from semblante.registry.anvisa_files import MEDICINE_NUMBER_LENGTH
from semblante.registry.models import RegistryGtin, RegistryImport, RegistryProduct
from semblante.registry.products import build_active_condition, get_registry_date
from semblante.registry.text import split_search_words
from semblante.schemas import convert_to_camel_case

MAX_RESULT_COUNT = 50
# A shorter word matches too much of the registry, so such a query searches the aesthetic products only.
MIN_FULL_SEARCH_WORD_LENGTH = 3
PRESENTATION_NUMBER_LENGTH = 13
# The words of a number as a package prints it, such as "Reg. MS 1.9860.0019.001-2".
LABELED_NUMBER = re.compile(r"(?:reg|registro|anvisa|ms|no|n)*(\d{7,})")

IS_AESTHETIC = RegistryProduct.application_type.is_not(None)
BASE_ORDERING = (RegistryProduct.brand_rank, RegistryProduct.search_name, RegistryProduct.registration_number)
RESPONSE_COLUMNS = [
    *(
        column.label(convert_to_camel_case(column.name))
        for column in RegistryProduct.__table__.columns
        if column.name != "is_listed"
    ),
    select(RegistryImport.fetched_at)
    .where(RegistryImport.source == RegistryProduct.source)
    .scalar_subquery()
    .label("fetchedAt"),
]


def build_gtin_condition(digits: str) -> ColumnElement[bool]:
    product_ids = db.session.scalars(select(RegistryGtin.product_id).where(RegistryGtin.gtin == digits.zfill(14)))
    return RegistryProduct.id.in_(product_ids.all())


def build_number_condition(digits: str) -> ColumnElement[bool]:
    """Match `digits` as a registration number, as the number of a medicine's presentation, or as a GTIN."""
    number = digits[:MEDICINE_NUMBER_LENGTH] if len(digits) == PRESENTATION_NUMBER_LENGTH else digits
    # A range uses the index in any collation, which LIKE 'number%' does not.
    starts_with_number = RegistryProduct.registration_number.between(number, number + "9" * PRESENTATION_NUMBER_LENGTH)
    is_match = starts_with_number if number == digits else RegistryProduct.registration_number == number
    return or_(is_match, build_gtin_condition(digits))


def search_products(query: str | None, gtin: str | None, *, include_expired: bool) -> list[dict[str, Any]]:
    """Return the products that have `gtin`, and a word that starts with each word of `query`. Aesthetic ones lead."""
    is_active = build_active_condition(RegistryProduct)
    conditions = [] if include_expired else [is_active]
    ordering: list[ColumnElement[Any]] = [IS_AESTHETIC.desc(), is_active.desc()]
    words = split_search_words(query or "")

    if gtin:
        conditions.append(build_gtin_condition(gtin))
    elif not words:
        return []
    if number_match := LABELED_NUMBER.fullmatch("".join(words)):
        conditions.append(build_number_condition(number_match[1]))
    elif words:
        conditions += [RegistryProduct.search_text.like(f"% {word}%") for word in words]
        if max(map(len, words)) < MIN_FULL_SEARCH_WORD_LENGTH:
            conditions.append(IS_AESTHETIC)
        name = RegistryProduct.search_name
        ordering.append(and_(*(name.like(f"% {word}%") for word in words)).desc())
        ordering.append(or_(*(name.like(f" {word}%") for word in words)).desc())
    # A common word has thousands of matches, and sorting their ids is faster than sorting their whole rows.
    best_ids = select(RegistryProduct.id).where(*conditions).order_by(*ordering, *BASE_ORDERING).limit(MAX_RESULT_COUNT)
    return list_products(RegistryProduct.id.in_(best_ids), ordering)


def list_products(condition: ColumnElement[bool], ordering: list[ColumnElement[Any]]) -> list[dict[str, Any]]:
    """Return the products that match `condition`, in the shape of RegistryProductSchema."""
    is_active = build_active_condition(RegistryProduct).label("isActive")
    statement = select(*RESPONSE_COLUMNS, is_active).where(condition).order_by(*ordering, *BASE_ORDERING)
    products = [dict(row) for row in db.session.execute(statement).mappings()]
    gtins_by_product_id = load_gtins([product["id"] for product in products if product["source"] == "medicines"])
    today = get_registry_date()
    for product in products:
        has_date_passed = product["validUntil"] is not None and product["validUntil"] < today
        product["status"] = "active" if product.pop("isActive") else "expired" if has_date_passed else "cancelled"
        product["gtins"] = gtins_by_product_id.get(product["id"], [])
    return products


def load_gtins(product_ids: list[UUID]) -> dict[UUID, list[str]]:
    gtins_by_product_id: dict[UUID, list[str]] = {}
    if product_ids:
        statement = select(RegistryGtin.product_id, RegistryGtin.gtin).where(RegistryGtin.product_id.in_(product_ids))
        for product_id, gtin in db.session.execute(statement.order_by(RegistryGtin.gtin)):
            gtins_by_product_id.setdefault(product_id, []).append(gtin)
    return gtins_by_product_id


def build_catalog() -> dict[str, Any]:
    """Return every aesthetic product, active or not, with the time at which the older product file was fetched."""
    fetched_at = db.session.scalar(select(func.min(RegistryImport.fetched_at)).where(RegistryImport.source != "prices"))
    return {"products": list_products(IS_AESTHETIC, ordering=[]), "fetchedAt": fetched_at}
