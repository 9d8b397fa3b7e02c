"""Sample data. All people, clinics and batches in it are invented."""

from dev.server.seed.accounts import EMPTY_PATIENT_EMAIL, PATIENT_EMAIL, create_user
from dev.server.seed.applications import seed_applications
from dev.server.seed.clinics import seed_clinics
from dev.server.seed.registry import seed_registry
from dev.server.seed.routine import seed_routine
from semblante.accounts.service import find_user_by_email


def seed_database() -> None:
    """Add the sample data, unless the database already has it."""
    seed_registry()
    if find_user_by_email(PATIENT_EMAIL) is not None:
        return
    patient = create_user(PATIENT_EMAIL, "Marina Exemplo")
    create_user(EMPTY_PATIENT_EMAIL, "Lia Exemplo")
    seed_applications(patient)
    seed_routine(patient)
    seed_clinics(patient)
