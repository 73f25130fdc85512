import type { LocalDate } from './local-date';

/** The clock and the id source, passed in so that domain updates stay pure. */
export interface UpdateContext {
  /** The current instant in ISO 8601. */
  timestamp: string;
  today: LocalDate;
  createId: () => string;
}
