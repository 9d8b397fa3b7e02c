import gzip
from concurrent.futures import ThreadPoolExecutor

import pytest

from semblante.registry import importer
from tests.registry.files import (
    DEVICE_HEADER,
    build_device_file,
    build_device_row,
    build_device_rows,
    build_medicine_file,
    build_medicine_row,
    build_price_file,
    build_price_row,
    encode_lines,
)

DEVICE_ROW = build_device_row('Solução "Exemplo" ')


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_device_file(DEVICE_ROW), id="as published"),
        pytest.param(encode_lines([DEVICE_HEADER, DEVICE_ROW], line_end="\r\n"), id="crlf"),
        pytest.param(encode_lines([DEVICE_HEADER, DEVICE_ROW], line_end="\r"), id="cr"),
        pytest.param(encode_lines([DEVICE_HEADER.lower(), DEVICE_ROW]), id="lower-case header"),
        pytest.param(build_device_file("", DEVICE_ROW, ";;;;;;", ""), id="blank rows"),
        pytest.param(encode_lines(["Produtos para saúde", "", DEVICE_HEADER, DEVICE_ROW]), id="title rows"),
        pytest.param(build_device_file(DEVICE_ROW, DEVICE_ROW), id="one row for each manufacturer"),
        pytest.param(build_device_file(build_device_row('"Solução ""Exemplo"" "')), id="quoted by a spreadsheet"),
        pytest.param(build_device_file(DEVICE_ROW.replace("ç", "&#231")), id="html entity"),
        pytest.param(build_device_file(DEVICE_ROW).replace(b'" ;', b'"\x81;'), id="undefined byte"),
    ],
)
def test_the_form_of_a_file_does_not_change_the_product(run_import, search_products, content):
    run_import(devices=content)

    assert [product["name"] for product in search_products("exemplo")] == ['Solução "Exemplo"']


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b"", "No header"),
        (b"<html><body>Erro</body></html>", "No header"),
        (build_medicine_file(build_medicine_row()), "No header has the columns NUMERO_REGISTRO_CADASTRO"),
        (build_device_file(DEVICE_ROW).replace(b";", b","), "delimited by semicolons"),
        (encode_lines([DEVICE_HEADER, DEVICE_ROW], "utf-16"), "The encoding is not windows-1252"),
        (encode_lines([DEVICE_HEADER, DEVICE_ROW], "utf-8"), "The encoding is not windows-1252"),
        (encode_lines([DEVICE_HEADER, DEVICE_ROW], "cp850"), "The encoding is not windows-1252"),
        (encode_lines([DEVICE_HEADER, DEVICE_ROW], "mac-roman"), "The encoding is not windows-1252"),
        (build_device_file(), "no usable row"),
        (build_device_file(*build_device_rows(20))[:-40], "cut short"),
        (build_device_file(build_device_row(validity="2030-01-31")), "a validity other than VIGENTE or dd/mm/yyyy"),
        (build_device_file(build_device_row(number="8,00E+10")), "an invalid registration number"),
    ],
    ids=lambda value: value if isinstance(value, str) else "file",
)
def test_a_bad_file_is_refused_with_its_cause(run_import, content, cause):
    result = run_import(devices=content)

    assert result.exit_code == 1
    assert cause in result.output


def test_an_unknown_status_undoes_the_other_files(run_import, search_products):
    medicines = build_medicine_file(build_medicine_row(status="Suspenso"))

    result = run_import(devices=build_device_file(build_device_row()), medicines=medicines)

    assert "'Suspenso' on line 2" in result.output
    assert search_products("exemplo") == []


def test_a_gzipped_file_is_imported(app, tmp_path, search_products):
    path = tmp_path / "devices.csv.gz"
    path.write_bytes(gzip.compress(build_device_file(build_device_row())))

    app.test_cli_runner().invoke(args=["registry", "import", "--devices", str(path)])

    assert len(search_products("exemplo")) == 1


def test_skipped_rows_are_reported_with_their_reason(run_import):
    result = run_import(medicines=build_medicine_file(build_medicine_row(), build_medicine_row(number="")))

    assert "skipped rows without a registration number: 1 (first on line 3)" in result.output


def test_a_second_import_changes_nothing(run_import):
    devices = build_device_file(*build_device_rows(3))
    run_import(devices=devices)

    assert "0 products added, 0 changed, 0 no longer listed" in run_import(devices=devices).output


def test_a_renamed_product_keeps_its_id(run_import, search_products):
    run_import(devices=build_device_file(build_device_row("Antigo")))
    [product] = search_products("antigo")

    run_import(devices=build_device_file(build_device_row("Novo")))

    assert search_products("novo")[0]["id"] == product["id"]


def test_a_device_that_leaves_the_file_is_cancelled(run_import, search_products):
    rows = build_device_rows(10)
    run_import(devices=build_device_file(*rows))

    run_import(devices=build_device_file(*rows[1:]))

    assert search_products("80000000000", includeExpired=True)[0]["status"] == "cancelled"


@pytest.mark.parametrize("fields", [{"validity": "31/02/2030"}, {"risk_class": "V"}, {"name": "Gel; Exemplo"}])
def test_a_device_stays_active_when_its_row_is_malformed(run_import, search_products, fields):
    other_rows = build_device_rows(20)
    run_import(devices=build_device_file(build_device_row(number="81000000000"), *other_rows))

    result = run_import(devices=build_device_file(build_device_row(number="81000000000", **fields), *other_rows))

    assert result.exit_code == 0
    assert len(search_products("81000000000")) == 1


def test_an_inactive_duplicate_does_not_replace_a_malformed_active_row(run_import, search_products):
    inactive_rows = [build_medicine_row(status="Inativo")] * 20
    run_import(medicines=build_medicine_file(build_medicine_row(), *inactive_rows))

    result = run_import("--force", medicines=build_medicine_file(build_medicine_row() + ";extra", *inactive_rows))

    assert result.exit_code == 0
    assert len(search_products("exemplox")) == 1


def test_a_gtin_stays_when_its_row_is_malformed(run_import):
    other_rows = [build_price_row("7890000000024")] * 20
    run_import(prices=build_price_file(build_price_row(), *other_rows))

    result = run_import(prices=build_price_file(build_price_row() + ";extra", *other_rows))

    assert "0 GTINs added, 0 removed" in result.output


@pytest.mark.parametrize(("options", "active_count"), [([], 10), (["--force"], 8)])
def test_a_drop_of_more_than_a_tenth_needs_force(run_import, search_products, options, active_count):
    rows = build_device_rows(10)
    run_import(devices=build_device_file(*rows))

    run_import(*options, devices=build_device_file(*rows[2:]))

    assert len(search_products("exemplo")) == active_count


def test_a_device_that_returns_is_active_again(run_import, search_products):
    rows = build_device_rows(10)
    run_import(devices=build_device_file(*rows))
    run_import(devices=build_device_file(*rows[1:]))

    run_import(devices=build_device_file(*rows))

    assert len(search_products("exemplo")) == 10


@pytest.mark.parametrize("statuses", [("Ativo", "Inativo"), ("Inativo", "Ativo")])
def test_an_active_row_wins_over_its_inactive_duplicate(run_import, search_products, statuses):
    run_import(medicines=build_medicine_file(*(build_medicine_row(status=status) for status in statuses)))

    assert [product["status"] for product in search_products("exemplox")] == ["active"]


@pytest.mark.parametrize(
    ("validity", "valid_until"), [("022028", "2028-02-29"), ("12/2020", "2020-12-31"), ("", None), ("132028", None)]
)
def test_a_medicine_is_valid_until_the_end_of_its_month(run_import, search_products, validity, valid_until):
    run_import(medicines=build_medicine_file(build_medicine_row(validity=validity)))

    assert search_products("exemplox")[0]["validUntil"] == valid_until


def test_a_quoted_value_may_hold_the_delimiter_and_a_line_end(run_import, search_products):
    run_import(medicines=build_medicine_file(build_medicine_row("EXEMPLOX;\nPLUS")))

    assert search_products("exemplox")[0]["name"] == "EXEMPLOX; PLUS"


def test_prices_may_be_imported_before_their_medicines(run_import, search_products):
    run_import(prices=build_price_file(build_price_row()))

    run_import(medicines=build_medicine_file(build_medicine_row()))

    assert search_products("exemplox")[0]["gtins"] == ["07890000000017"]


def test_an_ean_with_a_wrong_check_digit_is_skipped(run_import):
    result = run_import(prices=build_price_file(*[build_price_row()] * 10, build_price_row("7890000000010")))

    assert "1 GTINs added" in result.output


def test_search_answers_from_the_previous_registry_during_an_import(run_import, search_products, monkeypatch):
    run_import(devices=build_device_file(build_device_row("Exemplo Antigo")))
    merge_products = importer.merge_products
    concurrent_results = []

    def merge_products_and_search(*arguments):
        changes = merge_products(*arguments)
        with ThreadPoolExecutor() as executor:
            concurrent_results.extend(executor.submit(search_products, "exemplo").result())
        return changes

    monkeypatch.setattr(importer, "merge_products", merge_products_and_search)

    run_import(devices=build_device_file(build_device_row("Exemplo Novo")))

    assert [product["name"] for product in concurrent_results] == ["Exemplo Antigo"]
