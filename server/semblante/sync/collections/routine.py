"""Sync rules of home products, routine checks and reminder settings."""

from uuid import UUID

from marshmallow import ValidationError

from semblante.routine import schemas
from semblante.routine.ids import create_check_id, create_reminder_id
from semblante.routine.models import HomeProduct, ReminderSetting, RoutineCheck
from semblante.sync.bulk import Row
from semblante.sync.collection import Collection, ParentReference, ReadOnlyError

STANDARD_UUID_VERSIONS = range(1, 9)


class HomeProductCollection(Collection):
    name = "homeProducts"
    model = HomeProduct
    record_schema = schemas.HomeProductSchema()
    change_schema = schemas.HomeProductChangeSchema()

    def validate_change(self, user_id: UUID, record_id: UUID, values: Row) -> None:
        # The id is the namespace of the product's check ids, and the app's uuid library accepts no other kind.
        if record_id.version not in STANDARD_UUID_VERSIONS:
            raise ValidationError({"id": ["Must be an RFC 9562 UUID of version 1 to 8."]})


home_products = HomeProductCollection()


class DerivedIdCollection(Collection):
    """Records whose id derives from their content. A tombstone is final, so it would block that id forever."""

    def derive_id(self, user_id: UUID, values: Row) -> UUID:
        raise NotImplementedError

    def validate_change(self, user_id: UUID, record_id: UUID, values: Row) -> None:
        expected_id = self.derive_id(user_id, values)
        if record_id != expected_id:
            raise ValidationError({"id": [f"Must be the derived UUID {expected_id}."]})

    def validate_deletion(self, record: Row | None) -> None:
        raise ReadOnlyError(f"A record of {self.name} cannot be deleted, because its id is derived.")


class RoutineCheckCollection(DerivedIdCollection):
    name = "routineChecks"
    model = RoutineCheck
    record_schema = schemas.RoutineCheckSchema()
    change_schema = schemas.RoutineCheckChangeSchema()
    parent = ParentReference(home_products, "home_product_id")

    def derive_id(self, user_id: UUID, values: Row) -> UUID:
        return create_check_id(values["home_product_id"], values["day"], values["slot"])


class ReminderSettingCollection(DerivedIdCollection):
    name = "reminderSettings"
    model = ReminderSetting
    record_schema = schemas.ReminderSettingSchema()
    change_schema = schemas.ReminderSettingChangeSchema()

    def derive_id(self, user_id: UUID, values: Row) -> UUID:
        return create_reminder_id(user_id, values["slot"])


routine_checks = RoutineCheckCollection()
reminder_settings = ReminderSettingCollection()
