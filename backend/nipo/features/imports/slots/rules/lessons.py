"""Weekly lessons, and the overlaps between them."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import time
from typing import NamedTuple
from uuid import UUID


class ClassRef(NamedTuple):
    name: str
    # None for what the import has yet to create, here and in the other references.
    id: UUID | None = None


class GroupRef(NamedTuple):
    name: str
    id: UUID | None = None
    pupil_ids: frozenset[UUID] = frozenset()


class TeacherRef(NamedTuple):
    name: str
    id: UUID | None = None
    is_active: bool = True


@dataclass(frozen=True)
class WeeklyLesson:
    class_group: ClassRef
    group: GroupRef | None
    teacher: TeacherRef
    subject: str
    weekday: int
    start: time
    end: time
    room: str | None

    @property
    def teaching_key(self) -> tuple[TeacherRef, str, int, time, time]:
        """Lessons with the same key are taught together, as combined slots."""
        return self.teacher, self.subject, self.weekday, self.start, self.end

    def shares_pupils(self, other: "WeeklyLesson") -> bool:
        if self.class_group != other.class_group:
            return False
        if self.group is None or other.group is None or self.group == other.group:
            return True
        return not self.group.pupil_ids.isdisjoint(other.group.pupil_ids)

    def conflicts_with(self, other: "WeeklyLesson") -> bool:
        if self.start >= other.end or other.start >= self.end:
            return False
        is_teacher_busy = self.teacher == other.teacher and self.teaching_key != other.teaching_key
        return is_teacher_busy or self.shares_pupils(other)


class LessonIndex:
    def __init__(self, lessons: Iterable[WeeklyLesson]) -> None:
        self._lessons: dict[tuple[int, ClassRef | TeacherRef], list[WeeklyLesson]]
        self._lessons = defaultdict(list)
        for lesson in lessons:
            self.add_lesson(lesson)

    def add_lesson(self, lesson: WeeklyLesson) -> None:
        for participant in (lesson.class_group, lesson.teacher):
            self._lessons[lesson.weekday, participant].append(lesson)

    def find_conflict(self, lesson: WeeklyLesson) -> WeeklyLesson | None:
        for participant in (lesson.class_group, lesson.teacher):
            for other in self._lessons[lesson.weekday, participant]:
                if lesson.conflicts_with(other):
                    return other
        return None
