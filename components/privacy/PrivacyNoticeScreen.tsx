import { Fragment, type ReactElement } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackHeader } from '@/components/ui/StackHeader';
import { PRIVACY_NOTICE } from '@/domain/privacy/privacyNotice';

import { NoticeParagraph } from './NoticeParagraph';
import { PrivacyHero } from './PrivacyHero';

export function PrivacyNoticeScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Privacy notice" />
      <ScrollBody>
        <PrivacyHero
          icon="shield-checkmark"
          title="Saybill needs no sign-up"
          message="Without Pro, it sends us none of your documents or clients."
        />
        {PRIVACY_NOTICE.map(({ heading, paragraphs }) => (
          <Fragment key={heading}>
            <SectionHeader title={heading} />
            <RowGroup>
              {paragraphs.map((paragraph) => (
                <NoticeParagraph key={paragraph.title} {...paragraph} />
              ))}
            </RowGroup>
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}
