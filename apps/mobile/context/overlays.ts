import { create } from 'zustand';

/** What another app handed over: a PDF's URI, or a text. */
export interface Shared {
  sharedFile?: string;
  sharedText?: string;
}

/** How the Add sheet starts, if not with its three choices. */
export interface AddStart extends Shared {
  /** The id of a trip whose train and stations fill the form. */
  repeats?: string;
  /** The id of a trip whose stations and date fill the form, and which saving replaces. */
  replaces?: string;
}

export type OpenSheet = ({ kind: 'add' } & AddStart) | { kind: 'about' } | { kind: 'detail' | 'edit'; tripId: string };

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** A button on a toast, such as "Undo". */
export interface ToastAction {
  label: string;
  onPress(): void;
}

interface Overlays {
  sheet: OpenSheet | null;
  /** Counts the openings, so that each starts afresh. */
  sheetKey: number;
  /** The sheet is sliding out. */
  isClosing: boolean;
  /** An object, so that the same text shown twice starts its time again. */
  toast: { text: string; action?: ToastAction } | null;
  question: (Question & { answer(isConfirmed: boolean): void }) | null;
}

/** What lies over the two tabs. It is global, since things outside the screens open sheets too. */
export const useOverlays = create<Overlays>(() => ({
  sheet: null,
  sheetKey: 0,
  isClosing: false,
  toast: null,
  question: null,
}));

/** How much of the screen an open `MapSheet` takes; null without one. */
export const useMapCover = create<{ height: number; isFull: boolean } | null>(() => null);

/** The trip that the open sheet is about. */
export function useSheetTripId(): string | null {
  return useOverlays(({ sheet, isClosing }) => (sheet && !isClosing && 'tripId' in sheet ? sheet.tripId : null));
}

export function useIsSheetOpen(): boolean {
  return useOverlays(({ sheet, isClosing }) => sheet !== null && !isClosing);
}

export function openSheet(sheet: OpenSheet): void {
  useOverlays.setState(({ sheetKey }) => ({ sheet, sheetKey: sheetKey + 1, isClosing: false }));
}

export function closeSheet(): void {
  useOverlays.setState(({ sheet }) => ({ isClosing: sheet !== null }));
}

/** Takes the sheet away once it is out of sight. */
export function removeSheet(): void {
  useOverlays.setState({ sheet: null, isClosing: false });
}

export function showToast(text: string, action?: ToastAction): void {
  useOverlays.setState({ toast: { text, action } });
}

export function hideToast(): void {
  useOverlays.setState({ toast: null });
}

export function confirm(question: Question): Promise<boolean> {
  return new Promise(resolve => {
    const answer = (isConfirmed: boolean): void => {
      useOverlays.setState({ question: null });
      resolve(isConfirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}
