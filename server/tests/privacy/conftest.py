import pytest

from tests.privacy.history import create_full_history


@pytest.fixture
def full_history(patient, clinic, mailbox):
    create_full_history(patient, clinic, mailbox)
