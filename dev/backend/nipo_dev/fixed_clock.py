"""A clock that changes only when it is set."""

from dataclasses import dataclass
from datetime import datetime


@dataclass
class FixedClock:
    now: datetime

    def __call__(self) -> datetime:
        return self.now
