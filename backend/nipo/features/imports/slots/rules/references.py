"""Resolution of a file's names to the school's classes, groups, teachers and subjects."""

from collections.abc import Iterable
from dataclasses import dataclass

from nipo.features.imports.rules.class_names import build_class_key
from nipo.features.imports.rules.teacher_names import TeacherIndex, list_titled_namesakes
from nipo.features.imports.slots.rules.lessons import ClassRef, GroupRef, TeacherRef
from nipo.rules.names import build_sort_key


@dataclass(frozen=True)
class NameResolver:
    """A name that the school does not have keeps the spelling of its first occurrence."""

    classes_by_key: dict[str, ClassRef]
    groups_by_key: dict[tuple[ClassRef, str], GroupRef]
    teachers: TeacherIndex[TeacherRef]
    subjects_by_key: dict[str, str]

    def resolve_class(self, name: str) -> ClassRef:
        return self.classes_by_key.setdefault(build_class_key(name), ClassRef(name))

    def resolve_group(self, class_group: ClassRef, name: str) -> GroupRef:
        return self.groups_by_key.setdefault((class_group, build_sort_key(name)), GroupRef(name))

    def resolve_subject(self, name: str) -> str:
        return self.subjects_by_key.setdefault(build_sort_key(name), name)

    def separate_namesakes(self, teacher_names: Iterable[str]) -> None:
        """Keep "M. Faye" and "Mme Faye" from both resolving to one teacher named "Faye"."""
        for name in list_titled_namesakes(teacher_names):
            if not self.teachers.has_exact_match(name):
                self.teachers.add_teacher(name, TeacherRef(name))

    def resolve_teachers(self, name: str) -> list[TeacherRef]:
        """Return the active teachers of that name: none if all are revoked."""
        if not self.teachers.find_teachers(name):
            self.teachers.add_teacher(name, TeacherRef(name))
        return [teacher for teacher in self.teachers.find_teachers(name) if teacher.is_active]
