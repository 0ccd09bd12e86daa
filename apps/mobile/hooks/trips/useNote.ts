import { MAX_NOTE_LENGTH } from '@tjt/core/model/journey';
import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { logger } from '../../services/logger';

export interface Note {
  /** As it was stored. Null while it is being read. */
  firstText: string | null;
  /** Null while the limit is far off, so that most keys draw nothing but the field itself. */
  length: number | null;
  isUnsaved: boolean;
  change(text: string): void;
}

function countedLength({ length }: string): number | null {
  return length >= 0.8 * MAX_NOTE_LENGTH ? length : null;
}

/** A trip's note, saved at each keystroke so that no way of closing can lose it. */
export function useNote(tripId: string): Note {
  const { notes } = useServices();
  const [firstText, setFirstText] = useState<string | null>(null);
  const [length, setLength] = useState<number | null>(null);
  const [isUnsaved, setIsUnsaved] = useState(false);

  useEffect(() => {
    notes.read(tripId).then(
      text => {
        setFirstText(text);
        setLength(countedLength(text));
      },
      error => logger.error('Could not read a note', error)
    );
  }, [notes, tripId]);

  const change = (next: string): void => {
    setLength(countedLength(next));
    notes.write(tripId, next).then(
      () => setIsUnsaved(false),
      error => {
        logger.error('Could not save a note', error);
        setIsUnsaved(true);
      }
    );
  };
  return { firstText, length, isUnsaved, change };
}
