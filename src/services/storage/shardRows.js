import Joi from 'joi'
import { DATA_VERSION } from '../../formats'
import { checkRow, Refusal } from '../../season'
import { SHARD_COUNT } from './shards'

const HEAD_KEY = 'rangeclear/head'
const PART_KEY_PREFIX = 'rangeclear/shard/'
// After a failed attempt, iOS rewrites its key manifest only for a batch with a short value.
const MANIFEST_FLUSH_ROW = ['rangeclear/batch', '.']
// iOS replaces a value atomically only while it is longer than 1,024 characters.
const MIN_HEAD_LENGTH = 1025
// At most 600 KB in UTF-8. Android cannot read a row over 2 MB.
const MAX_PART_LENGTH = 200_000
const DIGEST_LENGTH = 20

// `[digest, partCount]`, or null for an empty shard.
const shardEntrySchema = Joi.array()
  .ordered(Joi.string().required(), Joi.number().integer().min(1).max(10_000).required())
  .allow(null)

const headSchema = Joi.object({
  version: Joi.number().integer().min(1).required(),
  shards: Joi.array().items(shardEntrySchema).length(SHARD_COUNT).allow(null).required(),
  filesToDelete: Joi.array().items(Joi.string()).required(),
}).required()

function serializeShard(content) {
  // A native text decoder may drop U+FEFF at the start of a part as a byte order mark.
  return JSON.stringify(content).replaceAll('\ufeff', '\\ufeff')
}

function splitIntoParts(text) {
  const parts = []
  let start = 0
  while (start < text.length) {
    let end = start + MAX_PART_LENGTH
    // Half a surrogate pair cannot be encoded in UTF-8.
    if (text.codePointAt(end - 1) > 0xffff) end--
    parts.push(text.slice(start, end))
    start = end
  }
  return parts
}

function getPartKeys(shardEntry) {
  if (!shardEntry) return []
  const [digest, partCount] = shardEntry
  return Array.from({ length: partCount }, (_, index) => `${PART_KEY_PREFIX}${digest}/${index}`)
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
  // The last shard holds the settings, so no commit leaves it empty.
  if (head.shards?.at(-1) === null) throw new Refusal('storageDamaged')
  return head
}

/**
 * Stores shards as AsyncStorage rows. A shard's keys contain the digest of its text, so a write
 * never overwrites committed data and a read detects corruption. Replacing the head row commits.
 */
export function createShardRows({ keyValueStorage, sha256 }) {
  const { getAllKeys, getItem, multiGet, multiRemove, multiSet, setItem } = keyValueStorage
  let committedEntries = Array(SHARD_COUNT).fill(null)
  let committedHeadText = null
  let isFirstRun = false

  async function computeDigest(text) {
    return (await sha256(text)).slice(0, DIGEST_LENGTH)
  }

  async function listStoredPartKeys() {
    return (await getAllKeys()).filter((key) => key.startsWith(PART_KEY_PREFIX))
  }

  async function parseShard(shardEntry, partsByKey) {
    if (!shardEntry) return null
    const [expectedDigest] = shardEntry
    const parts = getPartKeys(shardEntry).map((key) => partsByKey.get(key))
    const text = parts.join('')
    if ((await computeDigest(text)) !== expectedDigest) throw new Refusal('storageDamaged')
    return JSON.parse(text)
  }

  /** Resolves to the shard's new entry. Skips the write when `content` is already committed. */
  async function writeShard(shardIndex, content) {
    const text = serializeShard(content)
    const parts = splitIntoParts(text)
    const digest = await computeDigest(text)
    const shardEntry = [digest, parts.length]
    const [committedDigest] = committedEntries[shardIndex] ?? []
    if (digest !== committedDigest) {
      const rows = getPartKeys(shardEntry).map((key, index) => [key, parts[index]])
      await multiSet([...rows, MANIFEST_FLUSH_ROW])
    }
    return shardEntry
  }

  async function writeHead(shards, filesToDelete) {
    const text = JSON.stringify({ version: DATA_VERSION, shards, filesToDelete })
    if (text === committedHeadText) return
    // A write that reports failure may still have been applied.
    committedHeadText = null
    await setItem(HEAD_KEY, text.padEnd(MIN_HEAD_LENGTH))
    committedHeadText = text
  }

  return {
    /** Resolves to `{ head, headText, shards }`, or to null when nothing was ever committed. */
    async readCommit() {
      const text = await getItem(HEAD_KEY)
      if (text === null && !(await listStoredPartKeys()).length) return null
      const head = parseHead(text)
      if (!head.shards) return null

      const partsByKey = new Map(await multiGet(head.shards.flatMap(getPartKeys)))
      const shards = await Promise.all(head.shards.map((entry) => parseShard(entry, partsByKey)))
      return { head, headText: text.trimEnd(), shards }
    },

    /** Makes later writes relative to `commit`, a result of `readCommit`. */
    setBaseCommit(commit) {
      isFirstRun = !commit
      if (isFirstRun) return
      committedEntries = commit.head.shards
      committedHeadText = commit.headText
    },

    /** `changes` maps a shard index to its new content, or to null for an empty shard. */
    async writeCommit(changes, filesToDelete) {
      // An empty head is written first, so that shards without a head always mean corruption.
      if (isFirstRun) await writeHead(null, [])
      isFirstRun = false

      // One batch per shard bounds native memory and lets the UI run during a large import.
      const entries = [...committedEntries]
      for (const [shardIndex, content] of changes) {
        entries[shardIndex] = content ? await writeShard(shardIndex, content) : null
      }
      await writeHead(entries, filesToDelete)
      committedEntries = entries
    },

    /** Removes the parts that the head does not list. Safe only after a successful `writeCommit`. */
    async removeStaleParts() {
      const liveKeys = new Set(committedEntries.flatMap(getPartKeys))
      const staleKeys = (await listStoredPartKeys()).filter((key) => !liveKeys.has(key))
      if (staleKeys.length) await multiRemove(staleKeys)
    },
  }
}
