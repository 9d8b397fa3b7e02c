import pytest


@pytest.fixture
def run_import(app, tmp_path):
    """Return a function that runs `flask registry import` on file contents, given by source."""

    def run_command(*options, **contents):
        arguments = ["registry", "import", *options]
        for source, content in contents.items():
            path = tmp_path / f"{source}.csv"
            path.write_bytes(content)
            arguments += [f"--{source}", str(path)]
        return app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)

    return run_command


@pytest.fixture
def search_products(patient):
    def request_products(q=None, **parameters):
        response = patient.get("/registry", query_string={"q": q, **parameters})
        assert response.status_code == 200, response.json
        return response.json["products"]

    return request_products
