from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from semblante.jobs import BEAT_SCHEDULE
from tests.registry.files import (
    build_device_file,
    build_device_row,
    build_medicine_file,
    build_medicine_row,
    build_price_file,
    build_price_row,
)

DEVICES_PATH = "/TA_PRODUTO_SAUDE_SITE.csv"
PRICES_PATH = "/TA_PRECO_MEDICAMENTO.csv"


@dataclass
class FakeFile:
    content: bytes
    etag: str = '"1"'
    status: int = 200
    content_type: str = "application/octet-stream"
    missing_byte_count: int = 0


class FakeAnvisaHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        file = self.server.files[self.path]
        if self.headers["If-None-Match"] == file.etag:
            self.send_response(304)
            self.end_headers()
            return
        self.send_response(file.status)
        self.send_header("ETag", file.etag)
        self.send_header("Content-Type", file.content_type)
        self.send_header("Content-Length", str(len(file.content) + file.missing_byte_count))
        self.end_headers()
        self.wfile.write(file.content)


@pytest.fixture
def published_files(app, monkeypatch):
    """The files, by path, of a loopback server that stands in for ANVISA."""
    with HTTPServer(("127.0.0.1", 0), FakeAnvisaHandler) as server:
        server.files = {
            DEVICES_PATH: FakeFile(build_device_file(build_device_row())),
            "/DADOS_ABERTOS_MEDICAMENTOS.csv": FakeFile(build_medicine_file(build_medicine_row())),
            PRICES_PATH: FakeFile(build_price_file(build_price_row())),
        }
        monkeypatch.setitem(app.config, "ANVISA_URL", f"http://127.0.0.1:{server.server_port}")
        monkeypatch.setenv("no_proxy", "127.0.0.1")
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server.files
        server.shutdown()


def run_refresh(app):
    return app.test_cli_runner().invoke(args=["registry", "refresh"], catch_exceptions=False)


def test_the_scheduled_task_imports_all_files(app, published_files, search_products):
    app.extensions["celery"].tasks[BEAT_SCHEDULE["refresh-registry"]["task"]].delay()

    assert [product["gtins"] for product in search_products("exemplo")] == [["07890000000017"], []]


def test_an_unchanged_file_is_not_downloaded_again(app, published_files):
    run_refresh(app)

    assert run_refresh(app).output.count("not modified") == 3


def test_an_unchanged_registry_gets_a_newer_catalog_date(app, published_files, patient):
    run_refresh(app)
    fetched_at = patient.get("/registry/catalog").json["fetchedAt"]

    run_refresh(app)

    assert patient.get("/registry/catalog").json["fetchedAt"] > fetched_at


def test_a_changed_file_is_imported(app, published_files, search_products):
    run_refresh(app)
    published_files[DEVICES_PATH] = FakeFile(build_device_file(build_device_row("Gel Novo")), etag='"2"')

    run_refresh(app)

    assert len(search_products("novo")) == 1


@pytest.mark.parametrize(
    ("file", "cause"),
    [
        (FakeFile(b"<html>Erro</html>", content_type="text/html"), "an HTML page"),
        (FakeFile(b"<html>Erro</html>"), "No header"),
        (FakeFile(b"", status=503), "503"),
        (FakeFile(build_price_file(build_price_row()), missing_byte_count=100), "IncompleteRead"),
    ],
)
def test_a_failed_download_names_its_cause_and_changes_nothing(app, published_files, search_products, file, cause):
    published_files[PRICES_PATH] = file

    result = run_refresh(app)

    assert cause in result.output
    assert search_products("exemplo") == []


def test_the_etag_of_a_refused_file_is_not_saved(app, published_files, search_products):
    complete_file = published_files[DEVICES_PATH]
    published_files[DEVICES_PATH] = FakeFile(build_device_file(), etag=complete_file.etag)
    run_refresh(app)
    published_files[DEVICES_PATH] = complete_file

    run_refresh(app)

    assert len(search_products("gel")) == 1
