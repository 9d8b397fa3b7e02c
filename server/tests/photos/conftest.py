import pytest

from tests.factories import build_application


@pytest.fixture
def application(patient):
    application = build_application()
    patient.push_changes(applications=[application])
    return application
