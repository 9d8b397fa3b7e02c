"""Sync rules of the records that clinics create."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from semblante.accounts.models import Clinic
from semblante.clinics.models import ClinicLink, Guideline, Visit
from semblante.clinics.patient_schemas import ClinicLinkSchema, GuidelineChangeSchema, GuidelineSchema, VisitSchema
from semblante.extensions import db
from semblante.schemas import Schema
from semblante.sync.bulk import Row
from semblante.sync.collection import Collection, ReadOnlyError


class VisitCollection(Collection):
    name = "visits"
    model = Visit
    record_schema = VisitSchema()


class ClinicLinkCollection(Collection):
    name = "clinicLinks"
    model = ClinicLink
    record_schema = ClinicLinkSchema()


class GuidelineCollection(Collection):
    name = "guidelines"
    model = Guideline
    record_schema = GuidelineSchema()
    change_schema = GuidelineChangeSchema()

    def get_change_schema(self, record: Row | None) -> Schema:
        if record is None:
            raise ReadOnlyError("Only a clinic can create a guideline.")
        return super().get_change_schema(record)

    def validate_deletion(self, record: Row | None) -> None:
        raise ReadOnlyError("A guideline cannot be deleted.")

    def list_observer_ids(self, written_records: list[Row]) -> Iterable[UUID]:
        clinic_ids = {guideline["clinic_id"] for guideline in written_records}
        return filter(None, db.session.scalars(select(Clinic.owner_user_id).where(Clinic.id.in_(clinic_ids))))


visits = VisitCollection()
clinic_links = ClinicLinkCollection()
guidelines = GuidelineCollection()
