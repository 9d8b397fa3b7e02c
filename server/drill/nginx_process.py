"""Runs nginx with server/nginx.conf, on loopback."""

import subprocess
from contextlib import contextmanager

from dev.server.gunicorn_process import SERVER_DIRECTORY
from dev.server.polling import wait_until

# Relative paths start at nginx's prefix directory, so it needs no privileges.
MAIN_CONFIG = """
daemon off;
master_process off;
pid nginx.pid;
events {}
http {
    client_body_temp_path nginx-body;
    proxy_temp_path nginx-proxy;
    fastcgi_temp_path nginx-fastcgi;
    scgi_temp_path nginx-scgi;
    uwsgi_temp_path nginx-uwsgi;
    include semblante.conf;
}
"""


def build_site_config(port, upstream_ports, certificate_path):
    """Return server/nginx.conf with the changes that its first line asks of an operator."""
    config = (SERVER_DIRECTORY / "nginx.conf").read_text()
    replacements = {
        "server 127.0.0.1:8000;": " ".join(f"server 127.0.0.1:{upstream_port};" for upstream_port in upstream_ports),
        "listen 443": f"listen 127.0.0.1:{port}",
        "/etc/ssl/semblante/fullchain.pem": str(certificate_path),
        "/etc/ssl/semblante/privkey.pem": str(certificate_path.with_name("key.pem")),
    }
    for example, value in replacements.items():
        assert example in config, f"nginx.conf does not contain {example!r}"
        config = config.replace(example, value)
    return config


@contextmanager
def run_nginx(directory, port, upstream_ports, certificate_path):
    (directory / "nginx.conf").write_text(MAIN_CONFIG)
    (directory / "semblante.conf").write_text(build_site_config(port, upstream_ports, certificate_path))
    with subprocess.Popen(["nginx", "-p", directory, "-c", directory / "nginx.conf", "-e", "stderr"]) as process:
        try:
            wait_until((directory / "nginx.pid").exists, "nginx")
            yield
        finally:
            process.terminate()
