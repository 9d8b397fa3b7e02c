"""Builds valid routine records in their JSON form."""

from uuid import UUID, uuid4, uuid5

from tests.factories import create_timestamp


def build_home_product(**overrides):
    return {
        "id": str(uuid4()),
        "updatedAt": create_timestamp(),
        "name": "Example Serum",
        "brand": "Acme",
        "category": "serum",
        "gtin": None,
        "slots": ["morning"],
        "weekdays": [0, 1, 2, 3, 4, 5, 6],
        "previousSchedules": [],
        "startDate": "2024-12-01",
        "addedDate": "2024-12-01",
        "archivedAt": None,
        **overrides,
    }


def build_routine_check(product, day="2024-12-12", slot="morning", **overrides):
    return {
        "id": str(uuid5(UUID(product["id"]), f"{day}:{slot}")),
        "updatedAt": create_timestamp(),
        "homeProductId": product["id"],
        "day": day,
        "slot": slot,
        "doneAt": create_timestamp(),
        **overrides,
    }


def build_reminder_setting(user, slot="morning", **overrides):
    return {
        "id": str(uuid5(UUID(user["id"]), slot)),
        "updatedAt": create_timestamp(),
        "slot": slot,
        "time": "07:30",
        "enabled": True,
        **overrides,
    }
