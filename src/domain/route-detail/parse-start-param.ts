/** 13 digits of epoch milliseconds reach the year 2286, so the result is always a valid date. */
const START_PARAM_PATTERN = /^\d{13}$/;

/** Null for anything but epoch milliseconds: the parameter can come from any link. */
export function parseStartParam(param: unknown): number | null {
  return typeof param === 'string' && START_PARAM_PATTERN.test(param) ? Number(param) : null;
}
