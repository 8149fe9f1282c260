import type { ReactElement } from 'react';
import { useSettingsStore, useToastStore } from '../../hooks/useAppContext';
import type { Settings } from '../../services/settingsStorage';
import { RowList } from '../common/RowList';
import { Toggle } from '../common/Toggle';

export function PreferenceList(): ReactElement {
  const { hasAdConsent, isHapticsEnabled } = useSettingsStore((state) => state.settings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const showToast = useToastStore((state) => state.showToast);

  function handleChange(changes: Partial<Settings>): void {
    updateSettings(changes).catch(() =>
      showToast({
        tone: 'danger',
        text: 'That setting was not saved, and lasts only until you close the app. Free up some storage, then set it again.',
      }),
    );
  }

  return (
    <RowList>
      <Toggle
        title="Haptics"
        caption="Short vibrations as you tap"
        isOn={isHapticsEnabled}
        onChange={(isOn) => handleChange({ isHapticsEnabled: isOn })}
      />
      <Toggle
        title="Allow ads"
        caption="One banner for staff picks and the daily challenge. No tracking."
        isOn={hasAdConsent}
        onChange={(isOn) => handleChange({ hasAdConsent: isOn })}
      />
    </RowList>
  );
}
