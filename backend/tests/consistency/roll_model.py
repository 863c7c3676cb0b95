"""One lesson's roll, modelled without revisions: it tracks what each member has seen."""

from dataclasses import dataclass, field

OTHER_ROLE = {"admin": "teacher", "teacher": "admin"}


@dataclass
class View:
    statuses: dict = field(default_factory=dict)
    has_roll: bool = False
    pupil_ids_changed_by_other: set = field(default_factory=set)
    is_deleted_by_other: bool = False


class RollModel:
    def __init__(self, pupil_ids, is_late):
        self.pupil_ids = set(pupil_ids)
        self.is_late = is_late
        self.statuses, self.authors, self.history = {}, {}, []
        self.views = {role: View() for role in OTHER_ROLE}
        self.pending_submission = None

    def refresh_view(self, role):
        self.views[role] = View(dict(self.statuses), has_roll=bool(self.statuses))

    def submit_statuses(self, role, statuses):
        view = self.views[role]
        edited_ids = {
            key for key in self.pupil_ids if statuses[key] != view.statuses.get(key, "present")
        }
        if role == "teacher":
            conflicting_ids = edited_ids & view.pupil_ids_changed_by_other
            has_conflict = any(statuses[key] != self.statuses.get(key) for key in conflicting_ids)
            if self.is_late or view.is_deleted_by_other or has_conflict:
                self.pending_submission = statuses, edited_ids
                return "pending_approval"
            self.pending_submission = None
        self._apply_statuses(role, statuses, edited_ids)
        return "applied"

    def decide_submission(self, outcome):
        if outcome == "applied":
            self._apply_statuses("teacher", *self.pending_submission)
        self.pending_submission = None

    def delete_roll(self, role):
        other_role = OTHER_ROLE[role]
        if self.statuses and self.views[other_role].has_roll:
            self.views[other_role].is_deleted_by_other = True
        elif self.statuses:
            self.views[other_role] = View()
        self.history += [
            (role, pupil_id, None)
            for pupil_id, status in self.statuses.items()
            if status != "present"
        ]
        self.statuses, self.pending_submission = {}, None
        self.refresh_view(role)

    def cancel_and_restore_lesson(self, role):
        statuses = self.statuses
        self.delete_roll(role)
        if statuses:
            self.submit_statuses(role, statuses)

    def remove_pupil(self, pupil_id):
        self.pupil_ids.remove(pupil_id)
        if self.statuses.pop(pupil_id, None):
            self.history.append(("admin", pupil_id, None))

    def _apply_statuses(self, role, statuses, edited_ids):
        for pupil_id in self.pupil_ids:
            status, saved_status = statuses[pupil_id], self.statuses.get(pupil_id)
            if saved_status and pupil_id not in edited_ids:
                continue
            self.views[role].statuses[pupil_id] = status
            if status != saved_status:
                self.statuses[pupil_id], self.authors[pupil_id] = status, role
            if status != (saved_status or "present"):
                self.history.append((role, pupil_id, status))
                self.views[role].pupil_ids_changed_by_other.discard(pupil_id)
                self.views[OTHER_ROLE[role]].pupil_ids_changed_by_other.add(pupil_id)
