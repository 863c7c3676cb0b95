import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components/ui';
import { useClassPermissions } from '@/hooks/pupils/classes/useClassPermissions';
import { usePermissions } from '@/hooks/usePermissions';
import type { ClassGroup } from '@/services/api/generated';
import { COMPACT_FONT_SCALE } from '@/theme/tokens';

import { LessonPickerSheet } from './LessonPickerSheet';

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="flex-1 items-center gap-1 rounded-row border border-outline bg-card px-0.5 py-3"
    >
      <Icon name={icon} color="accent" size={22} />
      <Text
        variant="secondary"
        weight="semibold"
        color="foreground"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function ClassShortcuts({ classGroup }: { classGroup: ClassGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canTakeRoll, canAddPupils } = useClassPermissions(classGroup);
  const canTakeAnyRoll = usePermissions(classGroup.school_id).can('takeAnyRoll');
  const [isPickingLesson, setIsPickingLesson] = useState(false);
  const classId = classGroup.id;

  return (
    <View className="flex-row gap-2">
      {(canTakeRoll || canTakeAnyRoll) && (
        <Shortcut
          icon="checkmark-done"
          label={t(classGroup.archived ? 'classes.lessons.pastRolls' : 'rolls.takeRoll')}
          onPress={() => setIsPickingLesson(true)}
        />
      )}
      {!classGroup.archived && (
        <Shortcut
          icon="calendar"
          label={t('classes.detail.timetable')}
          onPress={() => navigation.navigate('ClassTimetable', { classId })}
        />
      )}
      {canAddPupils ? (
        <Shortcut
          icon="cloud-upload"
          label={t('classes.detail.importPupils')}
          onPress={() => navigation.navigate('ImportPupils', { classId })}
        />
      ) : (
        <Shortcut
          icon="stats-chart"
          label={t('classes.actions.absences')}
          onPress={() => navigation.navigate('ClassAbsences', { classId })}
        />
      )}
      {isPickingLesson && (
        <LessonPickerSheet classId={classId} onClose={() => setIsPickingLesson(false)} />
      )}
    </View>
  );
}
