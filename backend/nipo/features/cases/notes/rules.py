from nipo.rules.enums import AbsenceCause

CONFIDENTIAL_CAUSES = (AbsenceCause.PREGNANCY_OR_MARRIAGE, AbsenceCause.SAFETY)
