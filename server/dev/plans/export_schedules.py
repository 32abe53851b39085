"""Writes the rule table's weekdays to `src/api/generated/schedules.json`."""

import json

from stipple.core.settings import SERVER_DIRECTORY
from stipple.domain.schedule import EVERY_DAY, INTRO_WEEK_COUNT
from stipple.guidance.treatments import TREATMENTS_BY_FAMILY

OUTPUT_PATH = SERVER_DIRECTORY.parent / "src/api/generated/schedules.json"

if __name__ == "__main__":
    table = {
        "introWeekCount": INTRO_WEEK_COUNT,
        "rules": [
            {
                "familyId": family_id,
                "weekdays": treatment.weekdays,
                "introWeekdays": treatment.intro_weekdays,
                "mayIrritate": treatment.may_irritate,
                "isDrying": treatment.is_drying,
            }
            for family_id, treatment in TREATMENTS_BY_FAMILY.items()
            if treatment.weekdays != EVERY_DAY
        ],
    }
    OUTPUT_PATH.write_text(f"{json.dumps(table, indent=2)}\n")
