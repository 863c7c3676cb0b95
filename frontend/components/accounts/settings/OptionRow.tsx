import { type ReactElement, useState } from 'react';

import { IconCircle, type IconName, ListRow, type Option, OptionSheet } from '@/components/ui';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A settings row that shows the selected option and opens the others in a sheet. */
export function OptionRow<Value extends string>({
  icon,
  ...sheetProps
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  return (
    <>
      <ListRow
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        leading={<IconCircle name={icon} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
