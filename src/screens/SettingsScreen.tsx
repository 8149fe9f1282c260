import { useState, type ReactElement } from 'react';
import { ActionRow } from '../components/common/ActionRow';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { RetryBanner } from '../components/common/RetryBanner';
import { RowList } from '../components/common/RowList';
import { ScrollColumn } from '../components/common/ScrollColumn';
import { Section } from '../components/common/Section';
import { StackScreen } from '../components/common/StackScreen';
import { DeleteAccountDialog } from '../components/settings/DeleteAccountDialog';
import { DisplayNameDialog } from '../components/settings/DisplayNameDialog';
import { PreferenceList } from '../components/settings/PreferenceList';
import { ProfileCard } from '../components/settings/ProfileCard';
import { useMe } from '../hooks/useMe';
import type { RootScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { data: me, error, isFetching, refetch } = useMe();
  const [openDialog, setOpenDialog] = useState<'name' | 'deletion'>();
  const closeDialog = (): void => setOpenDialog(undefined);

  return (
    <StackScreen title="Settings">
      <ScrollColumn>
        {!isFetching && <RetryBanner error={error} onRetry={() => void refetch()} />}
        <ProfileCard me={me} isLoading={isFetching} onPress={() => setOpenDialog('name')} />
        <Section title="On this phone">
          <PreferenceList />
        </Section>
        <Section title="More">
          <RowList>
            <ActionRow
              title="Blocked creators"
              icon="account-cancel-outline"
              onPress={() => navigation.navigate('BlockedCreators')}
            />
            <ActionRow
              title="About"
              caption="Community rules, privacy and credits"
              icon="information-outline"
              onPress={() => navigation.navigate('About')}
            />
          </RowList>
        </Section>
        <Section title="Your data">
          <AppText variant="caption" color="textSecondary">
            {me === null
              ? 'You have no account yet. Your first like, upload or display name makes one.'
              : 'Your account belongs to this phone, and has no email or password.'}
          </AppText>
          <Button
            label="Delete my account data"
            variant="danger"
            isCompact
            onPress={() => setOpenDialog('deletion')}
          />
        </Section>
      </ScrollColumn>
      {openDialog === 'name' && (
        <DisplayNameDialog displayName={me?.displayName ?? ''} onClose={closeDialog} />
      )}
      {openDialog === 'deletion' && <DeleteAccountDialog onClose={closeDialog} />}
    </StackScreen>
  );
}
