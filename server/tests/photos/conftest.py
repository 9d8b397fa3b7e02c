import pytest

from tests.factories import build_application


@pytest.fixture
def application(patient):
    application = build_application()
    patient.push(applications=[application])
    return application
