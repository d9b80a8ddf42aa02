// A problem is `{ code, ...details }`. Its words are the translation `problems.<code>`.

/** What a reader returns in place of `{ value }`. */
export function unreadable(code, details) {
  return { problem: { code, ...details } }
}

/** Thrown for a failure whose cause the user should be told. */
export class Refusal extends Error {
  constructor(code, details) {
    super(code)
    this.problem = { code, ...details }
  }
}

export function problemOf(error) {
  return error?.problem ?? { code: 'unexpected' }
}
