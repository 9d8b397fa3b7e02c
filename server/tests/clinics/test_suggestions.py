"""A clinic's recent products, batches, packages, professionals and guidelines."""

import pytest

from tests.clinics import actions


def get_suggestions(clinic):
    return clinic.get("/clinic/suggestions").json


def test_suggestions_are_distinct_and_newest_first(patient, clinic):
    for batch, professional in (("A1", "Dra. Ana"), ("B2", "Dr. Rui"), ("A1", "Dra. Ana")):
        item = actions.add_pending_item(patient, clinic, batch=batch, professional=professional)
        actions.send_guideline(clinic, item["visitId"], body=f"Text {batch}")

    suggestions = get_suggestions(clinic)

    (product,) = suggestions["products"]
    assert [batch["batch"] for batch in product["batches"]] == ["A1", "B2"]
    assert suggestions["professionals"] == ["Dra. Ana", "Dr. Rui"]
    assert suggestions["guidelines"] == ["Text A1", "Text B2"]


def test_packages_have_every_gtin_of_a_product(patient, clinic):
    for gtin in ("07890000000017", "07890000000024", None):
        actions.add_pending_item(patient, clinic, gtin=gtin)

    packages = get_suggestions(clinic)["packages"]

    assert [package["gtin"] for package in packages] == ["07890000000024", "07890000000017"]


@pytest.mark.parametrize("correction_status", ["pending", "accepted", "declined"])
def test_corrected_batch_replaces_the_wrong_one(patient, clinic, correction_status):
    item = actions.correct_item(clinic, actions.add_reviewed_item(patient, clinic), batch="B2").json
    if correction_status != "pending":
        actions.review_item(patient, item, correctionStatus=correction_status)

    (product,) = get_suggestions(clinic)["products"]

    assert product["batches"] == [{"batch": "B2", "expiryDate": item["expiryDate"]}]


def test_no_suggestion_has_an_amount_or_a_region(patient, clinic):
    actions.add_pending_item(patient, clinic, gtin="07890000000017")

    suggestions = get_suggestions(clinic)

    keys = {*suggestions["products"][0], *suggestions["packages"][0]}
    assert keys.isdisjoint({"amount", "regionIds", "regionAmounts"})


@pytest.mark.parametrize("visit_count", [1, 2])
def test_text_that_only_one_patient_received_is_not_standard(patient, clinic, visit_count):
    for _ in range(visit_count):
        actions.send_guideline(clinic, actions.start_visit(patient, clinic), body="Marina, stop the anticoagulant.")

    assert get_suggestions(clinic)["standardGuidelines"] == []


def test_text_that_two_patients_received_is_standard(patient, other_patient, clinic):
    for recipient in (patient, other_patient):
        actions.send_guideline(clinic, actions.start_visit(recipient, clinic), body="Avoid the sun.")

    assert get_suggestions(clinic)["standardGuidelines"] == ["Avoid the sun."]


def test_query_count_does_not_depend_on_the_item_count(patient, clinic):
    actions.add_pending_item(patient, clinic)
    expected_count = actions.count_queries(clinic, "/clinic/suggestions")

    for index in range(5):
        item = actions.add_reviewed_item(patient, clinic, productName=f"Product {index}")
        actions.correct_item(clinic, item, batch="B2")
        actions.send_guideline(clinic, item["visitId"], body=f"Text {index}")

    assert actions.count_queries(clinic, "/clinic/suggestions") == expected_count
