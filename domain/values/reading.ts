/** What came of reading something a person typed: its value, or the reason it has none. */
export type Reading<Value> = { ok: true; value: Value } | { ok: false; problem: string };

export const understood = <Value>(value: Value): Reading<Value> => ({ ok: true, value });
export const unreadable = (problem: string): Reading<never> => ({ ok: false, problem });
