import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from './api/requestError';

const VISIBILITY_TIME_MS = { success: 3000, error: 5000 };

function presentToast(type: keyof typeof VISIBILITY_TIME_MS, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_TIME_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  presentToast('success', message);
}

export function showErrorToast(message: string): void {
  presentToast('error', message);
}

export function showFailureToast(error: unknown): void {
  showErrorToast(getErrorMessage(error));
}

/** For a rejected submit, whose invalid field may be scrolled out of view. */
export function showInvalidFormToast(): void {
  showErrorToast(t('form.invalid'));
}
