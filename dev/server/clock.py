"""Moves the clock of this process."""

from datetime import UTC, datetime, timedelta

import time_machine


class AdvanceableClock:
    def __init__(self) -> None:
        self.active_override: time_machine.travel | None = None

    def advance_time(self, seconds: float) -> None:
        destination = datetime.now(UTC) + timedelta(seconds=seconds)
        self.reset_time()
        self.active_override = time_machine.travel(destination.timestamp(), tick=True)
        self.active_override.start()

    def reset_time(self) -> None:
        if self.active_override is not None:
            self.active_override.stop()
            self.active_override = None
