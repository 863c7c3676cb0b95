import type { ReactElement } from 'react';

import { ColumnStep } from '@/components/imports/ColumnStep';
import { FileStep } from '@/components/imports/FileStep';
import { ImportLayout } from '@/components/imports/ImportLayout';
import { ReviewStep } from '@/components/imports/ReviewStep';
import { UpdateSwitch } from '@/components/imports/UpdateSwitch';
import { useImport } from '@/hooks/imports/useImport';
import { useListSubmission } from '@/hooks/imports/useListSubmission';
import { useSchool } from '@/hooks/useMembership';
import type { StaffImport, StaffRow } from '@/services/api/generated';
import { isFullyRecognized, listNameFields } from '@/utils/domain/imports';
import { formatPhone } from '@/utils/domain/phones';
import { formatChange } from '@/utils/formatting/imports';

function listStaffDetails({ status, phone, previous_phone }: StaffRow): string[] {
  if (!phone) return [];
  if (status !== 'update') return [formatPhone(phone)];
  return [formatChange('phone', formatPhone(previous_phone ?? ''), formatPhone(phone))];
}

export function ImportStaffScreen(): ReactElement {
  const state = useImport<StaffImport>({
    kind: 'staff',
    topics: ['members'],
    fields: { school_id: useSchool().id },
    getFirstStep: ({ table }) => (isFullyRecognized(table) ? 'review' : 'columns'),
  });
  const submission = useListSubmission(state);
  const { step, preview } = state;

  return (
    <ImportLayout state={state} submitAction={submission.action}>
      {step === 'file' && <FileStep state={state} templateFields={['full_name', 'phone']} />}
      {preview && step === 'columns' && (
        <ColumnStep
          state={state}
          preview={preview}
          fields={[...listNameFields(preview.table), 'phone']}
        />
      )}
      {preview && step === 'review' && (
        <ReviewStep
          state={state}
          preview={preview}
          describeRow={(row) => ({ title: row.full_name, details: listStaffDetails(row) })}
          getRowTexts={({ full_name, phone, invalid_values }) => ({
            full_name,
            phone: invalid_values.phone ?? formatPhone(phone ?? ''),
          })}
        >
          <UpdateSwitch submission={submission} />
        </ReviewStep>
      )}
    </ImportLayout>
  );
}
