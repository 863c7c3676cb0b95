import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Button,
  IconButton,
  ListRow,
  Notice,
  RowGroup,
  SectionHeader,
} from '@/components/ui';
import { useParentLinks } from '@/hooks/members/useParentLinks';
import type { Member } from '@/services/api/generated';
import { formatFullName } from '@/utils/formatting/names';

import { PupilPickerSheet } from './PickerSheets';

export function ChildrenSection({ parent }: { parent: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { linkPupil, unlinkPupil } = useParentLinks();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pupils = parent.pupils ?? [];

  return (
    <>
      <SectionHeader title={t('members.children.title')} />
      {pupils.length === 0 ? (
        <Notice icon="link" tone="warning" message={t('members.children.noneMessage')} />
      ) : (
        <RowGroup>
          {pupils.map((pupil) => (
            <View key={pupil.id} className="-mr-2 flex-row items-center">
              <View className="flex-1">
                <ListRow
                  title={formatFullName(pupil)}
                  subtitle={pupil.class_name}
                  leading={<Avatar name={formatFullName(pupil)} />}
                  trailing={null}
                  onPress={() => navigation.navigate('PupilDetail', { pupilId: pupil.id })}
                />
              </View>
              {!parent.has_deletion_request && (
                <IconButton
                  isPlain
                  icon="close-circle-outline"
                  label={t('members.children.unlinkLabel', { pupil: formatFullName(pupil) })}
                  onPress={() => unlinkPupil(parent, pupil)}
                />
              )}
            </View>
          ))}
        </RowGroup>
      )}
      {parent.active && (
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label={t('members.children.link')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <PupilPickerSheet
          excludedIds={pupils.map(({ id }) => id)}
          onSelect={(pupil) => linkPupil(parent, pupil)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
