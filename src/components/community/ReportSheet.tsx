import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReportReason } from '../../api/apiTypes';
import { reloadCommunity } from '../../api/communityCache';
import { useServices, useToastStore } from '../../hooks/useAppContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { RetryBanner } from '../common/RetryBanner';
import { RowList } from '../common/RowList';
import { Sheet } from '../common/Sheet';
import { RadioRow } from '../mods/RadioRow';

const REASONS: readonly { value: ReportReason; label: string; caption: string }[] = [
  { value: 'offensive', label: 'Offensive', caption: 'Hateful, sexual or bullying' },
  { value: 'spam', label: 'Spam', caption: 'Adverts, or the same thing many times' },
  { value: 'stolen', label: 'Stolen', caption: 'Someone else made it' },
  { value: 'other', label: 'Something else', caption: 'It breaks another community rule' },
];

const REPORT_PATHS = { world: '/worlds/{id}/report', creator: '/creators/{id}/report' } as const;

interface ReportSheetProps {
  subject: keyof typeof REPORT_PATHS;
  id: string;
  onClose: () => void;
}

export function ReportSheet({ subject, id, onClose }: ReportSheetProps): ReactElement {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToastStore((state) => state.showToast);
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const report = useMutation({
    mutationFn: (reason: ReportReason) =>
      apiClient.callSignedIn((client) =>
        client.POST(REPORT_PATHS[subject], { params: { path: { id } }, body: { reason } }),
      ),
    onSuccess() {
      onClose();
      showToast({ tone: 'success', text: 'Thanks. Staff will review your report.' });
      // This report may be the one that hides the world.
      reloadCommunity(queryClient);
    },
  });

  return (
    <Sheet isVisible title={`Report this ${subject}`} onClose={onClose}>
      <View role="radiogroup" aria-label="Reason">
        <RowList>
          {REASONS.map(({ value, label, caption }) => (
            <RadioRow
              key={value}
              label={label}
              accessibilityHint={caption}
              isSelected={value === selectedReason}
              onSelect={() => setSelectedReason(value)}
            >
              <View style={styles.reason}>
                <AppText variant="itemTitle">{label}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {caption}
                </AppText>
              </View>
            </RadioRow>
          ))}
        </RowList>
      </View>
      <RetryBanner error={report.error} />
      <Button
        label="Send report"
        icon="flag-outline"
        disabled={!selectedReason}
        isBusy={report.isPending}
        onPress={() => selectedReason && report.mutate(selectedReason)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ reason: { flex: 1 } });
