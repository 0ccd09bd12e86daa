import { useEffect } from 'react';
import { t } from '../constants/language';
import { confirm, openSheet, useOverlays, type OpenSheet } from './overlays';

let isInputAtStake = false;

/** Lets the open sheet say that replacing it would lose something. */
export function useInputGuard(hasUnsavedInput: boolean): void {
  useEffect(() => {
    isInputAtStake = hasUnsavedInput;
    return () => void (isInputAtStake = false);
  }, [hasUnsavedInput]);
}

/** Opens a sheet for something from outside the app, and asks first if input would be lost. False if declined. */
export async function interruptWith(sheet: OpenSheet, confirmLabel: string): Promise<boolean> {
  const { question, isClosing } = useOverlays.getState();
  // An open question is about the sheet that is to go.
  question?.answer(false);
  if (isInputAtStake && !isClosing) {
    const mayLeave = await confirm({
      title: t('shell.leaveForm.title'),
      message: t('shell.leaveForm.message'),
      confirmLabel,
      cancelLabel: t('shell.leaveForm.stay'),
    });
    if (!mayLeave) return false;
  }
  openSheet(sheet);
  return true;
}

/** For a tap on a notification, the widget or the live activity. */
export function interruptWithTrip(tripId: string): void {
  const { sheet, isClosing } = useOverlays.getState();
  const isShown = !isClosing && sheet?.kind === 'detail' && sheet.tripId === tripId;
  if (!isShown) void interruptWith({ kind: 'detail', tripId }, t('shell.leaveForm.showTrip'));
}
