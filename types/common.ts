import { z } from "zod";

/** A calendar date in the user's time zone, as "yyyy-MM-dd". The strings sort in date order. */
export type LocalDate = string;
export const localDateSchema = z.iso.date();

/** A wall-clock time, as "HH:mm". */
export type LocalTime = string;
export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/**
 * A uid or document id. The pattern excludes "/", so an id cannot address another document path, and the form
 * __name__, for which Firestore fails the request.
 */
export const idSchema = z.string().regex(/^(?!__.*__$)[\w-]{1,128}$/);

/** An instant, in milliseconds since the epoch. */
export const instantSchema = z.int().nonnegative();

export type SecondsByDate = Record<LocalDate, number>;
export const secondsByDateSchema = z.record(z.string(), z.number());

export interface Clock {
  getNow(): Date;
}

export type Unsubscribe = () => void;

export const PAGE_SIZE = 20;
