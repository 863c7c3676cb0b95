import { type ReactElement, useState } from 'react';

import { IconCircle, type IconName, ListRow, type Option, OptionSheet } from '@/components/ui';
import { joinDetails } from '@/utils/formatting/text';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  /** Follows the selected option. */
  detail?: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A settings row that shows the selected option and opens the others in a sheet. */
export function OptionRow<Value extends string>({
  icon,
  detail,
  ...sheetProps
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  return (
    <>
      <ListRow
        title={title}
        subtitle={joinDetails(options.find((option) => option.value === value)?.label, detail)}
        leading={<IconCircle name={icon} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
