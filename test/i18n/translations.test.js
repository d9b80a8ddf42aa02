import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { createTranslator } from '../../src/i18n/translator'

const ROOT_DIRECTORY = join(__dirname, '../..')
const PLURAL_SUFFIX = /_(zero|one|other)$/

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  )
}

function loadTexts(language) {
  const resources = createTranslator(language).getResourceBundle(language, 'translation')
  return Object.fromEntries(flattenTexts(resources))
}

function readSourceCode() {
  const sourcePaths = readdirSync(join(ROOT_DIRECTORY, 'src'), { recursive: true })
    .filter((path) => path.endsWith('.js'))
    .map((path) => join('src', path))
  return ['App.js', ...sourcePaths]
    .map((path) => readFileSync(join(ROOT_DIRECTORY, path), 'utf8'))
    .join('\n')
}

function findCaptures(text, pattern) {
  return [...new Set(Array.from(text.matchAll(pattern), (match) => match[1]))].sort()
}

const englishTexts = loadTexts('en')
const germanTexts = loadTexts('de')
const definedKeys = Object.keys(englishTexts).map((key) => key.replace(PLURAL_SUFFIX, ''))
const sourceCode = readSourceCode()

test('both languages define the same keys', () => {
  expect(Object.keys(germanTexts).sort()).toEqual(Object.keys(englishTexts).sort())
})

test('both languages use the same placeholders in each text', () => {
  const listPlaceholders = (text) => findCaptures(text, /{{(\w+)}}/g).join()
  const mismatchedKeys = Object.keys(englishTexts).filter(
    (key) => listPlaceholders(englishTexts[key]) !== listPlaceholders(germanTexts[key]),
  )
  expect(mismatchedKeys).toEqual([])
})

test('every literal key passed to t() is defined', () => {
  const usedKeys = findCaptures(sourceCode, /\bt\(\s*'([\w.]+)'/g)
  expect(usedKeys).toContain('common.save')
  expect(usedKeys.filter((key) => !definedKeys.includes(key))).toEqual([])
})

test('every prefix of a computed key passed to t() is defined', () => {
  const usedPrefixes = findCaptures(sourceCode, /\bt\(\s*`([\w.]+)\$/g)
  const isDefined = (prefix) => definedKeys.some((key) => key.startsWith(prefix))
  expect(usedPrefixes).toContain('statuses.')
  expect(usedPrefixes.filter((prefix) => !isDefined(prefix))).toEqual([])
})

test('every Refusal code has a text', () => {
  const codes = findCaptures(sourceCode, /new Refusal\(\s*'(\w+)'/g)
  expect(codes).toContain('backupEmpty')
  expect(codes.filter((code) => !definedKeys.includes(`problems.${code}`))).toEqual([])
})

test('every defined key is used', () => {
  const computedPrefixes = findCaptures(sourceCode, /`(\w+\.[\w.]*)\$/g)
  const isUsed = (key) =>
    sourceCode.includes(`'${key}'`) || computedPrefixes.some((prefix) => key.startsWith(prefix))
  expect(definedKeys.filter((key) => !isUsed(key))).toEqual([])
})
