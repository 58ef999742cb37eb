import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = { message: 2500, error: 5000 };

function showToast(type: keyof typeof VISIBILITY_MS, text: string): void {
  Toast.show({ type, text1: text, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showMessage(text: string): void {
  showToast('message', text);
}

export function showError(text: string): void {
  showToast('error', text);
}
