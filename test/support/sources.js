import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { parseCatalogue } from '../../src/formats/sources/catalogue'
import { parseMatchList } from '../../src/formats/sources/matchList'
import { Refusal } from '../../src/season'

export const CATALOGUE_URL = 'https://federation.example/rules/'

export function readFixture(path) {
  return readFileSync(join(__dirname, '../fixtures', path), 'utf8')
}

/** The return value of `generator`, or `{ error }` for a Refusal. Other exceptions fail the test. */
export function runParser(generator) {
  try {
    let step = generator.next()
    while (!step.done) step = generator.next()
    return step.value
  } catch (error) {
    if (error instanceof Refusal) return { error: error.problem }
    throw error
  }
}

export function readMatchList(text) {
  return runParser(parseMatchList(text))
}

export function readCatalogue(text, customKeys) {
  return runParser(parseCatalogue(text, CATALOGUE_URL, customKeys))
}

/** "field code" for each skipped row. */
export function listRowErrors({ skippedRows }) {
  return skippedRows.map(({ field, error }) => `${field} ${error.code}`)
}
