/** A labeled command that a primitive renders as a button. */
export type Action = { label: string; onPress: () => void };
