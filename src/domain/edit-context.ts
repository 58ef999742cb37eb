/** The inputs that keep an edit pure. */
export type EditContext = { nowMs: number; createId: () => string };
