"""Parallel pushes, each on its own PostgreSQL connection."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from semblante.sync.record_buffer import RecordBuffer
from tests.factories import build_application


def test_id_that_two_patients_insert_in_parallel_belongs_to_one(patient, other_patient, monkeypatch):
    devices = (patient, other_patient)
    body = {"changes": {"applications": [build_application()]}}
    barrier, flush_buffer = Barrier(len(devices), timeout=10), RecordBuffer.flush_changes

    def flush_after_barrier(buffer):
        barrier.wait()
        flush_buffer(buffer)

    monkeypatch.setattr(RecordBuffer, "flush_changes", flush_after_barrier)

    with ThreadPoolExecutor(len(devices)) as executor:
        statuses = list(executor.map(lambda device: device.post("/sync", json=body).status_code, devices))

    record_counts = [len(device.pull_records("applications")) for device in devices]
    assert sorted(zip(statuses, record_counts, strict=True)) == [(200, 1), (409, 0)]
