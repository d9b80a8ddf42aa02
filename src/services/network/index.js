import { Refusal } from '../../season'
import { runInSlices } from '../runInSlices'
import { downloadFile } from './downloadFile'
import { fetchText } from './fetchText'

/** Every request that the app makes. Each takes an abort signal and rejects with a Refusal. */
export function createNetwork(device) {
  const { netInfo } = device
  // By default, the first use of NetInfo starts polling a Google server every 60 s.
  netInfo.configure({ reachabilityShouldRun: () => false })

  async function isOffline() {
    // `netInfo.fetch` returns a cached state, which can be stale after time in the background.
    const { type } = await netInfo.refresh()
    return type === 'none'
  }

  async function assertOnline() {
    if (await isOffline()) throw new Refusal('offline')
  }

  return {
    isOffline,

    /** Resolves to the return value of the generator `parseBody(text, finalUrl)`. */
    async fetchSource(url, parseBody, signal) {
      await assertOnline()
      const { text, finalUrl } = await fetchText(device, url, signal)
      return runInSlices(parseBody(text, finalUrl), { signal })
    },

    async downloadFile(url, file, options) {
      await assertOnline()
      return downloadFile(device, url, file, options)
    },
  }
}
