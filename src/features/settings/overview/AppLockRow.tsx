import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SwitchRow } from '../../../components/SwitchRow';
import { useAppState, useSettings } from '../../../hooks/useAppState';

export function AppLockRow(): ReactElement {
  const { lock } = useAppState();
  const { t } = useTranslation();
  const { lockEnabled } = useSettings();
  const hasBiometrics = useStore(lock.store, (state) => state.hasBiometrics);
  // A lock that is already on can be turned off with the passcode.
  const isDisabled = !hasBiometrics && !lockEnabled;
  return (
    <SwitchRow
      icon={ScanFace}
      tone="success"
      title={t('settings.lock.title')}
      subtitle={t(isDisabled ? 'settings.lock.noBiometrics' : 'settings.lock.subtitle')}
      isOn={lockEnabled}
      isDisabled={isDisabled}
      onChange={(isOn) => void lock.setLockEnabled(isOn)}
    />
  );
}
