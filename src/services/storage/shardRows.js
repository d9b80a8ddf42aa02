import Joi from 'joi'
import { DATA_VERSION } from '../../formats/versions'
import { checkRow, Refusal } from '../../season'
import { SHARD_COUNT } from './shards'

const HEAD_KEY = 'rangeclear/head'
const PART_PREFIX = 'rangeclear/shard/'
// After a failed attempt, iOS saves its list of keys again only for a batch with a short value.
const SHORT_ROW = ['rangeclear/batch', '.']
// iOS replaces a value atomically only while it is longer than 1,024 characters.
const SHORTEST_HEAD = 1025
// At most 600 KB in UTF-8. Android cannot read a row over 2 MB.
const LONGEST_PART = 200_000
const DIGEST_LENGTH = 20

const shardEntry = Joi.array().ordered(
  Joi.string().required(),
  Joi.number().integer().min(1).max(10_000).required(),
)

const headSchema = Joi.object({
  version: Joi.number().integer().min(1).required(),
  shards: Joi.array().items(shardEntry.allow(null)).length(SHARD_COUNT).allow(null).required(),
  filesToDelete: Joi.array().items(Joi.string()).required(),
}).required()

function cutIntoParts(text) {
  const parts = []
  for (let start = 0, end; start < text.length; start = end) {
    end = start + LONGEST_PART
    // Half a surrogate pair would not survive the trip through UTF-8.
    if (text.codePointAt(end - 1) > 0xffff) end--
    parts.push(text.slice(start, end))
  }
  return parts
}

function keysOf(entry) {
  const [digest, length] = entry ?? []
  return Array.from({ length }, (_, part) => `${PART_PREFIX}${digest}/${part}`)
}

function parseHead(text) {
  let head
  try {
    head = JSON.parse(text)
  } catch {
    throw new Refusal('storageDamaged')
  }
  if (head?.version > DATA_VERSION) throw new Refusal('storageTooNew')
  if (checkRow(headSchema, head).problems) throw new Refusal('storageDamaged')
  return head
}

/**
 * Shards as AsyncStorage rows. A shard's keys hold the digest of its text, so writing one never
 * harms another, and damage shows. Replacing the head row, which lists them, commits.
 */
export function createShardRows({ keyValueStorage, sha256 }) {
  const { getAllKeys, getItem, multiGet, multiRemove, multiSet, setItem } = keyValueStorage
  let entries = Array(SHARD_COUNT).fill(null)
  let knownHead = null
  let isFirstRun = false

  const digestOf = async (text) => (await sha256(text)).slice(0, DIGEST_LENGTH)
  const listPartKeys = async () => (await getAllKeys()).filter((key) => key.startsWith(PART_PREFIX))

  async function readShard(entry, parts) {
    const text = keysOf(entry)
      .map((key) => parts.get(key))
      .join('')
    if ((await digestOf(text)) !== entry[0]) throw new Refusal('storageDamaged')
    return JSON.parse(text)
  }

  async function writeHead(shards, filesToDelete) {
    const text = JSON.stringify({ version: DATA_VERSION, shards, filesToDelete })
    if (text === knownHead) return
    // A write that reports failure may still have landed.
    knownHead = null
    await setItem(HEAD_KEY, text.padEnd(SHORTEST_HEAD))
    knownHead = text
  }

  return {
    /** Gives `{ version, shards, filesToDelete }`, or null when nothing was ever stored. */
    async read() {
      const text = await getItem(HEAD_KEY)
      if (text === null && !(await listPartKeys()).length) return null
      const head = parseHead(text)
      if (!head.shards) return null

      const parts = new Map(await multiGet(head.shards.flatMap(keysOf)))
      const shards = await Promise.all(head.shards.map((entry) => entry && readShard(entry, parts)))
      return { ...head, shards, entries: head.shards, text: text.trimEnd() }
    },

    /** Makes later writes build on what `read` gave. */
    continueFrom(stored) {
      isFirstRun = !stored
      if (stored) ({ entries, text: knownHead } = stored)
    },

    async write(changes, filesToDelete) {
      // The head comes first, so that shards without one always mean damage.
      if (isFirstRun) await writeHead(null, [])
      isFirstRun = false

      const next = [...entries]
      async function rowsFor([shard, content]) {
        next[shard] = null
        if (!content) return []
        const text = JSON.stringify(content)
        const parts = cutIntoParts(text)
        const digest = await digestOf(text)
        next[shard] = [digest, parts.length]
        if (digest === entries[shard]?.[0]) return []
        return keysOf(next[shard]).map((key, part) => [key, parts[part]])
      }

      const rows = []
      for (const change of changes) rows.push(...(await rowsFor(change)))
      if (rows.length) await multiSet([...rows, SHORT_ROW])
      await writeHead(next, filesToDelete)
      entries = next
    },

    /** Removes the rows that the head no longer lists. Safe only straight after a good `write`. */
    async sweep() {
      const listed = new Set(entries.flatMap(keysOf))
      const stale = (await listPartKeys()).filter((key) => !listed.has(key))
      if (stale.length) await multiRemove(stale)
    },
  }
}
