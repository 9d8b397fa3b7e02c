"""Derives the ids that let two offline devices create the same record. `js/domain/routineIds.js` must agree."""

from datetime import date
from uuid import UUID, uuid5


def create_check_id(home_product_id: UUID, day: date, slot: str) -> UUID:
    return uuid5(home_product_id, f"{day.isoformat()}:{slot}")


def create_reminder_id(user_id: UUID, slot: str) -> UUID:
    return uuid5(user_id, slot)
