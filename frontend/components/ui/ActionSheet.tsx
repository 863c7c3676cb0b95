import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconCircle, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  isHidden?: boolean;
  onPress: () => void;
}

/** A menu within thumb reach. It closes before it runs the selected action. */
export function ActionSheet({
  actions,
  ...sheetProps
}: Omit<SheetProps, 'children'> & { actions: SheetAction[] }): ReactElement {
  const visibleActions = actions.filter(({ isHidden }) => !isHidden);

  return (
    <Sheet {...sheetProps}>
      <View>
        {visibleActions.map(({ icon, label, description, isDestructive, onPress }, index) => (
          <ListRow
            key={index}
            title={label}
            titleColor={isDestructive ? 'danger' : 'foreground'}
            subtitle={description}
            leading={<IconCircle name={icon} tone={isDestructive ? 'danger' : 'accent'} />}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
