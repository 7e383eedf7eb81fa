import Toast from 'react-native-toast-message';
import { i18n } from '../../i18n/index.js';

const VISIBILITY_TIME_MS = 3000;

/** `tone` is a tone of Notice. */
export function announceMessage(text, tone = 'success') {
  Toast.show({
    type: 'notice',
    text1: text,
    props: { tone },
    visibilityTime: VISIBILITY_TIME_MS,
  });
}

/** Announces the outcome of an operation. A conflict has its own dialog. */
export function announceOutcome({ status }, successText) {
  if (status === 'confirmed') {
    announceMessage(successText);
  } else if (status === 'queued') {
    announceMessage(i18n.t('sync.savedOnPhone'), 'info');
  }
}
