import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, TextLink } from '@/components/ui';
import type { ClassGenderRates } from '@/services/api/generated';
import type { PeriodSelection } from '@/utils/domain/reports';
import { formatGap } from '@/utils/formatting/numbers';
import { formatGenderRates } from '@/utils/formatting/reports';

import { TableCell, TableHeader, TableRow } from './FigureTable';

const COLLAPSED_ROW_COUNT = 10;

interface ClassGapRowProps {
  rates: ClassGenderRates;
  selection: PeriodSelection;
}

function ClassGapRow({ rates, selection }: ClassGapRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rateLabels = formatGenderRates(rates);
  const girls = {
    value: rateLabels.girls,
    caption: t('analysis.classes.girlCount', { count: rates.girls_count }),
  };
  const boys = {
    value: rateLabels.boys,
    caption: t('analysis.classes.boyCount', { count: rates.boys_count }),
  };
  const gap = formatGap(rates.gender_gap);
  const description = [
    rates.class_name,
    `${girls.caption}: ${girls.value}`,
    `${boys.caption}: ${boys.value}`,
    t(rates.is_flagged ? 'analysis.classes.flaggedGapValue' : 'analysis.classes.gapValue', { gap }),
  ];

  return (
    <TableRow
      title={rates.class_name}
      accessibilityLabel={description.join('. ')}
      isFlagged={rates.is_flagged}
      onPress={() => navigation.navigate('ClassAbsences', { classId: rates.class_id, selection })}
    >
      <TableCell {...girls} />
      <TableCell {...boys} />
      <TableCell value={gap} isFlagged={rates.is_flagged} />
    </TableRow>
  );
}

interface ClassGapTableProps {
  classes: ClassGenderRates[];
  selection: PeriodSelection;
}

export function ClassGapTable({ classes, selection }: ClassGapTableProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleClasses = isExpanded ? classes : classes.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <View>
      <TableHeader
        title={t('analysis.classes.class')}
        columns={[
          t('common.genderPlural.F'),
          t('common.genderPlural.M'),
          t('analysis.classes.gap'),
        ]}
      />
      {visibleClasses.map((rates) => (
        <Fragment key={rates.class_id}>
          <ClassGapRow rates={rates} selection={selection} />
          {!rates.is_flagged && <Divider />}
        </Fragment>
      ))}
      {classes.length > COLLAPSED_ROW_COUNT && (
        <TextLink
          label={
            isExpanded
              ? t('analysis.classes.showFewer')
              : t('analysis.classes.showAll', { total: classes.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
