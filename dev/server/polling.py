"""Waits for a condition in another process."""

import time
from collections.abc import Callable

POLL_INTERVAL_SECONDS = 0.1


def wait_until(is_ready: Callable[[], object], description: str, timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not is_ready():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout_seconds} seconds for: {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
