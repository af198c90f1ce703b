/** The message continues the sentence "Cannot import the extract: ". */
export class InvalidExtractError extends Error {}
