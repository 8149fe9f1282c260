import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useToastStore } from '../../hooks/useAppContext';
import { ActionRow } from '../common/ActionRow';
import { RowList } from '../common/RowList';
import { Section } from '../common/Section';

/** Absent from a build without a contact address. */
export function ContactSection(): ReactElement | null {
  const showToast = useToastStore((state) => state.showToast);
  const address = process.env.EXPO_PUBLIC_CONTACT_EMAIL;
  if (!address) {
    return null;
  }
  const handlePress = (): void =>
    void openURL(`mailto:${address}`).catch(() =>
      showToast({ tone: 'warning', text: `No mail app opened. Write to ${address}.` }),
    );
  return (
    <Section title="Contact">
      <RowList>
        <ActionRow
          title={address}
          caption="Questions, bugs and privacy requests"
          icon="email-outline"
          onPress={handlePress}
        />
      </RowList>
    </Section>
  );
}
