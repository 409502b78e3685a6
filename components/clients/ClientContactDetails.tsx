import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/context/RuntimeContext';
import type { Client } from '@/domain/client';
import { createEmailUrl, createMapUrl, createPhoneUrl } from '@/domain/contactUrls';

interface ContactLink {
  text: string;
  icon: IconName;
  actionLabel: string;
  url: string;
}

export function ClientContactDetails({ client }: { client: Client }): ReactElement {
  const { osName } = useServices().device;
  const { id, phone, email, address, notes } = client;
  const links: ContactLink[] = [
    { text: phone, icon: 'call-outline', actionLabel: 'Call', url: createPhoneUrl(phone) },
    { text: email, icon: 'mail-outline', actionLabel: 'Email', url: createEmailUrl(email) },
    {
      text: address,
      icon: 'location-outline',
      actionLabel: 'Open a map of',
      url: createMapUrl(address, osName),
    },
  ];
  const availableLinks = links.filter(({ text }) => text !== '');

  function openUrl(url: string): void {
    Linking.openURL(url).catch(() =>
      showToast('No app on this phone can open that', { tone: 'error' }),
    );
  }

  return (
    <RowGroup>
      {availableLinks.map(({ text, icon, actionLabel, url }) => (
        <ListRow
          key={icon}
          icon={icon}
          title={text}
          accessibilityLabel={`${actionLabel} ${text}`}
          onPress={() => openUrl(url)}
        />
      ))}
      {availableLinks.length === 0 && (
        <ListRow
          icon="add"
          title="Add contact details"
          subtitle="They’re printed on the PDF."
          onPress={() => router.navigate(`/clients/${id}/edit`)}
        />
      )}
      {notes !== '' && <ListRow icon="reader-outline" title="Notes" subtitle={notes} />}
    </RowGroup>
  );
}
