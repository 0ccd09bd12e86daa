import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { logger } from '../../services/logger';

export interface Note {
  /** As it was stored. Null while it is being read. */
  firstText: string | null;
  length: number;
  isUnsaved: boolean;
  change(text: string): void;
}

/** A trip's note, saved at each keystroke so that no way of closing can lose it. */
export function useNote(tripId: string): Note {
  const { notes } = useServices();
  const [firstText, setFirstText] = useState<string | null>(null);
  const [typedLength, setTypedLength] = useState<number | null>(null);
  const [isUnsaved, setIsUnsaved] = useState(false);

  useEffect(() => {
    notes.read(tripId).then(setFirstText, error => logger.error('Could not read a note', error));
  }, [notes, tripId]);

  const change = (next: string): void => {
    setTypedLength(next.length);
    notes.write(tripId, next).then(
      () => setIsUnsaved(false),
      error => {
        logger.error('Could not save a note', error);
        setIsUnsaved(true);
      }
    );
  };
  return { firstText, length: typedLength ?? firstText?.length ?? 0, isUnsaved, change };
}
