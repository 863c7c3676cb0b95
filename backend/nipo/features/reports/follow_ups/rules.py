from datetime import timedelta

from nipo.rules.enums import CaseOutcome

MAX_FOLLOW_UP_DELAY = timedelta(weeks=1)
LEAVING_OUTCOMES = (CaseOutcome.DROPOUT, CaseOutcome.TRANSFER)
