from datetime import time
from typing import NamedTuple

from nipo.rules.enums import Language
from nipo.rules.roll_modes import RegisterKind, RollMode, RollModePeriod

REGISTER_NAMES = {
    Language.ENGLISH: {
        RegisterKind.DAILY: "Daily register",
        RegisterKind.MORNING: "Morning register",
        RegisterKind.AFTERNOON: "Afternoon register",
    },
    Language.FRENCH: {
        RegisterKind.DAILY: "Appel du jour",
        RegisterKind.MORNING: "Appel du matin",
        RegisterKind.AFTERNOON: "Appel de l’après-midi",
    },
}
# A register lasts an hour, after which its roll is missing.
MAX_REGISTER_START = time(22, 59)


class Register(NamedTuple):
    kind: RegisterKind
    weekday: int
    start: time

    @property
    def end(self) -> time:
        return self.start.replace(hour=self.start.hour + 1)


def list_registers(period: RollModePeriod) -> list[Register]:
    """Return the registers of one class's week."""
    times = period.register_times
    morning = (times.morning_weekdays, times.morning_start)
    afternoon = (times.afternoon_weekdays, times.afternoon_start)
    schedules_by_mode = {
        RollMode.DAILY: {RegisterKind.DAILY: morning},
        RollMode.TWICE_DAILY: {RegisterKind.MORNING: morning, RegisterKind.AFTERNOON: afternoon},
    }
    return [
        Register(kind, weekday, start)
        for kind, (weekdays, start) in schedules_by_mode.get(period.roll_mode, {}).items()
        for weekday in weekdays
    ]
