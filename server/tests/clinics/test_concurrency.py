"""Parallel requests, each on its own PostgreSQL connection."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier

from tests.clinics import actions
from tests.factories import build_application


def send_parallel_requests(*send_functions):
    """Start all of `send_functions` together, and return the status codes of their responses."""
    barrier = Barrier(len(send_functions))

    def send_request_after_barrier(send_request):
        barrier.wait()
        return send_request().status_code

    with ThreadPoolExecutor(len(send_functions)) as executor:
        return list(executor.map(send_request_after_barrier, send_functions))


def test_20_parallel_unknown_codes_are_evaluated_5_times(clinic):
    statuses = send_parallel_requests(*[partial(actions.redeem_code, clinic, "000000")] * 20)

    assert Counter(statuses) == {404: 5, 429: 15}


def test_two_clinics_that_redeem_one_code_get_one_visit(patient, clinic, other_clinic):
    code = actions.create_code(patient)

    statuses = send_parallel_requests(
        *(partial(actions.redeem_code, device, code) for device in (clinic, other_clinic))
    )

    assert (sorted(statuses), len(patient.pull_records("visits"))) == ([201, 410], 1)


def test_parallel_code_requests_leave_one_active_code(patient):
    statuses = send_parallel_requests(*[partial(patient.post, "/codes")] * 4)

    states = [code["state"] for code in patient.get("/me/export").json["appointmentCodes"]]
    assert (set(statuses), Counter(states)) == ({201}, {"active": 1, "cancelled": 3})


def test_submission_sent_twice_makes_its_items_once(patient, clinic):
    visit_id = actions.start_visit(patient, clinic)

    statuses = send_parallel_requests(
        *[partial(actions.submit_items, clinic, visit_id, build_application(), build_application())] * 2
    )

    assert (statuses, len(patient.pull_records("applications"))) == ([201, 201], 2)


def test_parallel_submissions_do_not_exceed_the_item_limit(patient, clinic):
    visit_id = actions.start_visit(patient, clinic)
    actions.submit_items(clinic, visit_id, *(build_application() for _ in range(49)))

    statuses = send_parallel_requests(
        *(partial(actions.submit_items, clinic, visit_id, build_application()) for _ in range(4))
    )

    assert Counter(statuses) == {201: 1, 409: 3}


def test_parallel_guidelines_do_not_exceed_the_guideline_limit(patient, clinic):
    send_guideline = partial(actions.send_guideline, clinic, actions.start_visit(patient, clinic))
    for _ in range(49):
        send_guideline()

    assert Counter(send_parallel_requests(*[send_guideline] * 4)) == {201: 1, 409: 3}


def test_change_that_races_a_confirmation_is_never_confirmed_unseen(patient, clinic):
    item = actions.add_pending_item(patient, clinic)

    send_parallel_requests(
        partial(actions.correct_item, clinic, item, batch="B2"),
        partial(actions.review_item, patient, item, status="confirmed"),
    )

    (stored_item,) = patient.pull_records("applications")
    assert (stored_item["status"], stored_item["batch"]) in {("pending", "B2"), ("confirmed", "L2291")}


def test_either_the_withdrawal_or_the_confirmation_succeeds(patient, clinic):
    item = actions.add_pending_item(patient, clinic)

    statuses = send_parallel_requests(
        partial(clinic.delete, f"/clinic/items/{item['id']}"),
        partial(actions.review_item, patient, item, status="confirmed"),
    )

    assert statuses in ([204, 404], [409, 200])
