import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAmountMask } from '../amountMask';

/** On a phone, the `alert` role alone does not make a screen reader speak. */
export function useErrorAnnouncement(error: string | null | undefined): void {
  const maskText = useAmountMask();
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(maskText(error));
  }, [error, maskText]);
}
