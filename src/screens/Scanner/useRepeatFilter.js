import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

const REPEAT_DELAY_MS = 2000;

/** Wraps `onScan` to ignore the previous barcode, which may still be in view, just after focus returns. */
export function useRepeatFilter(onScan) {
  const navigation = useNavigation();
  const previousScan = useRef({ text: null, ignoredUntilMs: 0 }).current;

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        previousScan.ignoredUntilMs = Date.now() + REPEAT_DELAY_MS;
      }),
    [navigation, previousScan],
  );

  return text => {
    if (
      text !== previousScan.text ||
      Date.now() >= previousScan.ignoredUntilMs
    ) {
      previousScan.text = text;
      onScan(text);
    }
  };
}
