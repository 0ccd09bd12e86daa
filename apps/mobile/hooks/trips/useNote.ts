import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { logger } from '../../services/logger';

export interface Note {
  /** Null while it is being read. */
  text: string | null;
  isUnsaved: boolean;
  change(text: string): void;
}

/** A trip's note, saved at each keystroke so that no way of closing can lose it. */
export function useNote(tripId: string): Note {
  const { notes } = useServices();
  const [text, setText] = useState<string | null>(null);
  const [isUnsaved, setIsUnsaved] = useState(false);

  useEffect(() => {
    notes.read(tripId).then(setText, error => logger.error('Could not read a note', error));
  }, [notes, tripId]);

  const change = (next: string): void => {
    setText(next);
    notes.write(tripId, next).then(
      () => setIsUnsaved(false),
      error => {
        logger.error('Could not save a note', error);
        setIsUnsaved(true);
      }
    );
  };
  return { text, isUnsaved, change };
}
