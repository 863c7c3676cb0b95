import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, FieldFrame } from '@/components/ui';
import type { FieldBinding } from '@/hooks/useForm';
import type { FollowUpAction } from '@/services/api/generated';

const ACTIONS: FollowUpAction[] = ['call', 'meeting', 'home_visit', 'referral'];

export function ActionField({
  value,
  onChange,
  ...frameProps
}: FieldBinding<FollowUpAction | ''> & { label: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame {...frameProps}>
      <View className="flex-row flex-wrap gap-x-2">
        {ACTIONS.map((action) => (
          <Chip
            key={action}
            label={t(`alerts.note.actions.${action}`)}
            isSelected={value === action}
            onPress={() => onChange(value === action ? '' : action)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
