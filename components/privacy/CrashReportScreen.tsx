import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackHeader } from '@/components/ui/StackHeader';
import type { CrashReport } from '@/domain/crashReport';
import { useSampleCrashReport } from '@/hooks/privacy/useSampleCrashReport';

import { PrivacyHero } from './PrivacyHero';

const SAMPLE_ERROR_MESSAGE = 'Could not save the $215.00 invoice for Dana Smith';

/** The type requires a label for every field, so a new field cannot be sent without being shown. */
const FIELD_LABELS: Record<keyof CrashReport, string> = {
  errorClass: 'Kind of error',
  routePattern: 'Screen',
  appVersion: 'Saybill version',
  osName: 'System',
  osVersion: 'System version',
  stackFrames: 'Places in our code',
};
const REPORT_FIELDS = Object.keys(FIELD_LABELS) as (keyof CrashReport)[];

export function CrashReportScreen(): ReactElement {
  const report = useSampleCrashReport(SAMPLE_ERROR_MESSAGE);

  return (
    <Screen>
      <StackHeader title="A crash report" />
      <ScrollBody>
        <PrivacyHero
          icon="bug"
          title="A real report of a made-up error"
          message="Built just now, the same way as every report. This one is not sent."
        />
        <SectionHeader title="Left out" />
        <RowGroup>
          <ListRow
            icon="eye-off-outline"
            iconTone="success"
            title="The error’s message"
            subtitle={`It could name a client or a price. This one said “${SAMPLE_ERROR_MESSAGE}”.`}
          />
        </RowGroup>
        <SectionHeader title="The whole report" />
        <RowGroup>
          {REPORT_FIELDS.map((field) => {
            const value = report[field];
            return typeof value === 'string' ? (
              <ListRow key={field} title={FIELD_LABELS[field]} value={value} />
            ) : (
              <ListRow key={field} title={FIELD_LABELS[field]} subtitle={value.join('\n')} />
            );
          })}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
