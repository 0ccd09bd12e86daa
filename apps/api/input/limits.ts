export interface InputLimits {
  downloadBytes: number;
  /** All entries of one zip together. */
  unpackedBytes: number;
  zipEntries: number;
  /** How long a download may stay silent. */
  silenceMs: number;
}

/** Several times the largest real input: DELFI's timetable, which is 515 MB zipped. */
export const INPUT_LIMITS: InputLimits = {
  downloadBytes: 4e9,
  unpackedBytes: 30e9,
  zipEntries: 10_000,
  silenceMs: 60_000,
};
