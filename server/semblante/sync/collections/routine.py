"""Sync rules of home products, routine checks and reminder settings."""

from typing import Any
from uuid import UUID

from marshmallow import ValidationError

from semblante.routine import schemas
from semblante.routine.ids import create_check_id, create_reminder_id
from semblante.routine.models import HomeProduct, ReminderSetting, RoutineCheck
from semblante.sync.collection import Collection, ParentReference, ReadOnlyError, Record

STANDARD_UUID_VERSIONS = range(1, 9)


class HomeProductCollection(Collection[HomeProduct]):
    name = "homeProducts"
    model = HomeProduct
    record_schema = schemas.HomeProductSchema()
    change_schema = schemas.HomeProductChangeSchema()

    def validate_change(self, user_id: UUID, record_id: UUID, values: dict[str, Any]) -> None:
        # The id is the namespace of the product's check ids, and the app's uuid library accepts no other kind.
        if record_id.version not in STANDARD_UUID_VERSIONS:
            raise ValidationError({"id": ["Must be an RFC 9562 UUID of version 1 to 8."]})


home_products = HomeProductCollection()


class DerivedIdCollection(Collection[Record]):
    """Records whose id derives from their content. A tombstone is final, so it would block that id forever."""

    def derive_id(self, user_id: UUID, values: dict[str, Any]) -> UUID:
        raise NotImplementedError

    def validate_change(self, user_id: UUID, record_id: UUID, values: dict[str, Any]) -> None:
        expected_id = self.derive_id(user_id, values)
        if record_id != expected_id:
            raise ValidationError({"id": [f"Must be the derived UUID {expected_id}."]})

    def delete_record(self, record: Record | None) -> None:
        raise ReadOnlyError(f"A record of {self.name} cannot be deleted, because its id is derived.")


class RoutineCheckCollection(DerivedIdCollection[RoutineCheck]):
    name = "routineChecks"
    model = RoutineCheck
    record_schema = schemas.RoutineCheckSchema()
    change_schema = schemas.RoutineCheckChangeSchema()
    parent = ParentReference(home_products, "home_product_id")

    def derive_id(self, user_id: UUID, values: dict[str, Any]) -> UUID:
        return create_check_id(values["home_product_id"], values["day"], values["slot"])


class ReminderSettingCollection(DerivedIdCollection[ReminderSetting]):
    name = "reminderSettings"
    model = ReminderSetting
    record_schema = schemas.ReminderSettingSchema()
    change_schema = schemas.ReminderSettingChangeSchema()

    def derive_id(self, user_id: UUID, values: dict[str, Any]) -> UUID:
        return create_reminder_id(user_id, values["slot"])


routine_checks = RoutineCheckCollection()
reminder_settings = ReminderSettingCollection()
