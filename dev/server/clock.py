"""Moves the clock of this process."""

from datetime import UTC, datetime, timedelta

import time_machine


class AdvanceableClock:
    def __init__(self) -> None:
        self.travel: time_machine.travel | None = None

    def advance_time(self, seconds: float) -> None:
        destination = datetime.now(UTC) + timedelta(seconds=seconds)
        self.reset_time()
        self.travel = time_machine.travel(destination.timestamp(), tick=True)
        self.travel.start()

    def reset_time(self) -> None:
        if self.travel is not None:
            self.travel.stop()
            self.travel = None
