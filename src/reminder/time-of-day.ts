export interface TimeOfDay {
  /** From 0 to 23. */
  hour: number;
  minute: number;
}

/** Reads the stored form, `HH:mm`. */
export function parseTimeOfDay(text: string): TimeOfDay {
  const [hour, minute] = text.split(':').map(Number);
  return { hour, minute };
}

export function serializeTimeOfDay({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map(part => String(part).padStart(2, '0')).join(':');
}

export function getMsSinceMidnight({ hour, minute }: TimeOfDay): number {
  return (hour * 60 + minute) * 60_000;
}
