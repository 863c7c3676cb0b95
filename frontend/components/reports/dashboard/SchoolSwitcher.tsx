import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, OptionSheet, Text, Touchable } from '@/components/ui';
import { useAccount } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';
import type { Membership } from '@/services/api/generated';
import { hasPermission } from '@/utils/domain/permissions';

interface SchoolSwitcherProps {
  label: string;
  schoolId: string;
  onChange: (membership: Membership) => void;
}

/** Selects among an official's schools. Hidden for other roles, and for a single school. */
export function SchoolSwitcher({
  label,
  schoolId,
  onChange,
}: SchoolSwitcherProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { can } = usePermissions();
  const memberships = useAccount().memberships.filter((membership) =>
    hasPermission(membership, 'compareSchools'),
  );
  if (!can('compareSchools') || memberships.length < 2) return null;

  function selectSchool(selectedId: string): void {
    const membership = memberships.find(({ school_id }) => school_id === selectedId);
    if (membership) onChange(membership);
  }

  return (
    <>
      <Touchable
        accessibilityHint={t('dashboard.switchSchool')}
        className="mx-5 -mt-4 min-h-12 flex-row items-center gap-1.5"
        onPress={() => setIsOpen(true)}
      >
        <Text weight="semibold" color="accent" numberOfLines={1} className="shrink">
          {label}
        </Text>
        <Icon name="chevron-down" color="accent" size={16} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('dashboard.switchSchool')}
          options={memberships.map(({ school }) => ({
            value: school.id,
            label: school.name,
            description: school.city,
          }))}
          value={schoolId}
          onChange={selectSchool}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
