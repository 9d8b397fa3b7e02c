from datetime import timedelta

import pytest

from semblante.registry.products import get_registry_date
from semblante.registry.schemas import RegistryCatalogSchema
from tests.registry.files import (
    build_device_file,
    build_device_row,
    build_device_rows,
    build_medicine_file,
    build_medicine_row,
    build_price_file,
    build_price_row,
)


@pytest.mark.parametrize("query", ["ju", "JUVEDERM EXEMPLO", "exemplo juvéderm", "juvéderm® ex", "ácido hialurônico"])
def test_text_matches_without_accents_case_order_and_signs(run_import, search_products, query):
    run_import(devices=build_device_file(build_device_row("Juvéderm®Exemplo")))

    assert len(search_products(query)) == 1


@pytest.mark.parametrize("query", ["100000001", "1.0000.0001", "Reg. MS 1.0000.0001.001-2", "7890000000017"])
def test_a_number_matches_as_a_package_prints_it(run_import, search_products, query):
    run_import(medicines=build_medicine_file(build_medicine_row()), prices=build_price_file(build_price_row()))

    assert len(search_products(query)) == 1


@pytest.mark.parametrize("query", ["", "%", "_", "®", "xemplo"])
def test_a_query_that_starts_no_word_matches_nothing(run_import, search_products, query):
    run_import(devices=build_device_file(build_device_row()))

    assert search_products(query) == []


def test_aesthetic_products_lead_and_then_matches_of_the_name(run_import, search_products):
    rows = [
        build_device_row("Juvéderm Cânula", "80000000001", risk_class="II"),
        build_device_row("Skinvive", "80000000002"),
        build_device_row("Gel by Juvéderm", "80000000003"),
        build_device_row("Juvéderm Volume", "80000000004"),
    ]
    run_import(devices=build_device_file(*rows))

    names = [product["name"] for product in search_products("juvederm")]

    assert names == ["Juvéderm Volume", "Gel by Juvéderm", "Skinvive", "Juvéderm Cânula"]


def test_only_the_50_best_matches_are_returned(run_import, search_products):
    run_import(devices=build_device_file(*build_device_rows(60), build_device_row("Yvoire Exemplo", "81000000000")))

    products = search_products("exemplo")

    assert (len(products), products[0]["name"]) == (50, "Yvoire Exemplo")


def test_known_brands_lead_the_results_of_an_ingredient(run_import, search_products):
    rows = [
        build_device_row("Ácido Hialurônico Facial Exemplo", "80000000001"),
        build_device_row("Belotero Exemplo", "80000000002"),
        build_device_row("Juvéderm Exemplo", "80000000003"),
    ]
    run_import(devices=build_device_file(*rows))

    names = [product["name"] for product in search_products("ácido hialurônico")]

    assert names == ["Juvéderm Exemplo", "Belotero Exemplo", "Ácido Hialurônico Facial Exemplo"]


def test_a_match_of_the_name_leads_a_known_brand(run_import, search_products):
    rows = [build_device_row("Juvéderm Exemplo"), build_device_row("Profhilo Exemplo", "80000000002")]
    run_import(devices=build_device_file(*rows))

    assert [product["name"] for product in search_products("pr")] == ["Profhilo Exemplo", "Juvéderm Exemplo"]


@pytest.mark.parametrize(
    ("name", "category", "risk_class", "application_type"),
    [
        ("Restylane Exemplo", "", "IV", "filler"),
        ("Restylane Skinboosters Exemplo", "", "IV", "skinbooster"),
        ("Rennova Elleva Exemplo", "", "IV", "biostimulator"),
        ("Rennova Cânula Exemplo", "", "II", None),
        ("Gel Exemplo", "Solução para Preenchimento Intradérmico", "IV", "filler"),
        ("Preenchedor Ósseo Exemplo", "", "IV", None),
        ("Aparelho Exemplo", "Equipamento de Múltiplo Uso em Estética", "II", "technology"),
    ],
)
def test_a_device_is_classified(run_import, search_products, name, category, risk_class, application_type):
    run_import(devices=build_device_file(build_device_row(name, category=category, risk_class=risk_class)))

    assert search_products("exemplo")[0]["applicationType"] == application_type


@pytest.mark.parametrize(
    ("ingredient", "application_type"),
    [("toxina botulínica tipo a", "toxin"), ("imunoglobulina contra toxina botulínica", None)],
)
def test_a_medicine_is_classified(run_import, search_products, ingredient, application_type):
    run_import(medicines=build_medicine_file(build_medicine_row(ingredient=ingredient)))

    assert search_products("exemplox")[0]["applicationType"] == application_type


def test_the_brand_is_the_holder_without_its_cnpj(run_import, search_products):
    run_import(medicines=build_medicine_file(build_medicine_row()))

    assert search_products("exemplox")[0]["brand"] == "FARMACÊUTICA EXEMPLO"


@pytest.mark.parametrize(
    ("status", "validity", "expected_status"),
    [("Ativo", "012020", "active"), ("Inativo", "012020", "expired"), ("Inativo", "012099", "cancelled")],
)
def test_the_status_of_a_medicine_wins_over_its_date(run_import, search_products, status, validity, expected_status):
    run_import(medicines=build_medicine_file(build_medicine_row(status=status, validity=validity)))

    assert search_products("exemplox", includeExpired=True)[0]["status"] == expected_status


def test_a_device_expires_without_another_import(run_import, search_products, patient, clock):
    run_import(devices=build_device_file(build_device_row(validity=f"{get_registry_date():%d/%m/%Y}")))
    assert len(search_products("exemplo")) == 1

    clock.advance_time(timedelta(days=1).total_seconds())
    patient.refresh_tokens()

    assert search_products("exemplo") == []


def test_a_gtin_of_two_registrations_lists_the_active_one_first(run_import, search_products):
    run_import(
        medicines=build_medicine_file(build_medicine_row(status="Inativo"), build_medicine_row(number="100000002")),
        prices=build_price_file(build_price_row(), build_price_row(number="1000000020012")),
    )

    products = search_products(gtin="7890000000017", includeExpired=True)

    assert [product["registrationNumber"] for product in products] == ["100000002", "100000001"]


@pytest.mark.parametrize("parameters", [{}, {"gtin": "abc"}, {"q": "a" * 201}, {"q": "a\0"}])
def test_invalid_parameters_are_refused(patient, parameters):
    assert patient.get("/registry", query_string=parameters).status_code == 422


@pytest.mark.parametrize("path", ["/registry?q=gel", "/registry/catalog"])
def test_the_registry_needs_a_token(client, path):
    assert client.get(path).status_code == 401


def test_the_catalog_has_only_aesthetic_products(run_import, clinic):
    run_import(devices=build_device_file(build_device_row("Sculptra"), build_device_row("Sonda", "80000000002")))

    assert [product["name"] for product in clinic.get("/registry/catalog").json["products"]] == ["Sculptra"]


def test_the_catalog_has_the_documented_shape(run_import, patient):
    run_import(medicines=build_medicine_file(build_medicine_row()))

    assert RegistryCatalogSchema().validate(patient.get("/registry/catalog").json) == {}


@pytest.mark.parametrize("encoding", ["identity", "gzip"])
def test_an_unchanged_catalog_answers_304(run_import, patient, encoding):
    run_import(devices=build_device_file(build_device_row("Sculptra")))
    headers = {"Accept-Encoding": encoding}
    etag = patient.get("/registry/catalog", headers=headers).headers["ETag"]

    assert patient.get("/registry/catalog", headers={**headers, "If-None-Match": etag}).status_code == 304


def test_an_import_changes_the_etag_of_the_catalog(run_import, patient):
    etag = patient.get("/registry/catalog").headers["ETag"]

    run_import(devices=build_device_file(build_device_row("Sculptra")))

    assert patient.get("/registry/catalog", headers={"If-None-Match": etag}).status_code == 200
