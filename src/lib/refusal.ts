/** Input past a stated limit, or against the validation rules. The message is written for the scorer. */
export class Refusal extends Error {}
