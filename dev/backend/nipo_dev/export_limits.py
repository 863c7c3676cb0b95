"""Writes the limits that the app checks before a request to the path in the first argument."""

import json
import sys
from pathlib import Path

from nipo.features.accounts.codes.rules import SIGN_IN_CODE_LENGTH
from nipo.features.cases.notes.rules import CONFIDENTIAL_CAUSES
from nipo.features.cases.notes.schemas import MAX_NOTE_LENGTH
from nipo.features.excuses.rules import MAX_EXCUSE_NOTE_LENGTH
from nipo.features.members.invites.rules import INVITE_CODE_LENGTH
from nipo.features.messages.schemas import MAX_MESSAGE_LENGTH
from nipo.features.operations.server_info.rules import API_VERSION
from nipo.features.rolls.rules import PUPIL_DIGEST_LENGTH
from nipo.features.schools.schemas import SchoolUpdate
from nipo.integrations.spreadsheets import MAX_FILE_BYTES
from nipo.rules.ages import MAX_PUPIL_AGE, MIN_PUPIL_AGE
from nipo.rules.names import MAX_NAME_LENGTH
from nipo.rules.periods import TEACHER_ROLL_MAX_AGE_DAYS
from nipo.schemas.base import MAX_BATCH_SIZE, MAX_PAGE_SIZE
from nipo.schemas.fields import MAX_SHORT_TEXT_LENGTH

THRESHOLD_NAMES = ("alert_absences", "alert_window_days", "risk_rate_pct", "gap_flag_pts")


def collect_limits() -> dict[str, object]:
    limits = {
        "api_version": API_VERSION,
        "confidential_causes": CONFIDENTIAL_CAUSES,
        "invite_code_length": INVITE_CODE_LENGTH,
        "max_batch_size": MAX_BATCH_SIZE,
        "max_excuse_note_length": MAX_EXCUSE_NOTE_LENGTH,
        "max_file_bytes": MAX_FILE_BYTES,
        "max_message_length": MAX_MESSAGE_LENGTH,
        "max_name_length": MAX_NAME_LENGTH,
        "max_note_length": MAX_NOTE_LENGTH,
        "max_page_size": MAX_PAGE_SIZE,
        "max_pupil_age": MAX_PUPIL_AGE,
        "max_short_text_length": MAX_SHORT_TEXT_LENGTH,
        "min_pupil_age": MIN_PUPIL_AGE,
        "pupil_digest_length": PUPIL_DIGEST_LENGTH,
        "sign_in_code_length": SIGN_IN_CODE_LENGTH,
        "teacher_roll_max_age_days": TEACHER_ROLL_MAX_AGE_DAYS,
    }
    properties = SchoolUpdate.model_json_schema()["properties"]
    for name in THRESHOLD_NAMES:
        bounds, _null = properties[name]["anyOf"]
        limits |= {f"min_{name}": bounds["minimum"], f"max_{name}": bounds["maximum"]}
    return limits


if __name__ == "__main__":
    Path(sys.argv[1]).write_text(json.dumps(collect_limits(), indent=2) + "\n")
