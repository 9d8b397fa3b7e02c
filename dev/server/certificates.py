"""Creates TLS certificates for servers on loopback."""

import subprocess
from pathlib import Path


def create_certificate(directory: Path) -> Path:
    """Return the path of a new self-signed certificate for 127.0.0.1. Its key is `key.pem`, also in `directory`."""
    command = ["openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-keyout", "key.pem", "-out", "server.pem"]
    names = ["-subj", "/CN=127.0.0.1", "-addext", "subjectAltName=IP:127.0.0.1"]
    subprocess.run([*command, *names], cwd=directory, check=True, capture_output=True)
    return directory / "server.pem"
