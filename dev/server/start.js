import { startStandInServer } from './standInServer'
import { STAND_IN_PORT } from './urls'

const RETRY_INTERVAL_MS = 5000

// Retries on a busy port instead of exiting, because `npm run dev` stops when this process does.
async function startServer({ isRetry }) {
  try {
    const { origin } = await startStandInServer(STAND_IN_PORT)
    console.log(`Stand-in match source and rulebook catalogue: ${origin}`)
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error
    if (!isRetry) {
      console.warn(`Port ${STAND_IN_PORT} is in use. The stand-in server starts once it is free.`)
    }
    setTimeout(() => startServer({ isRetry: true }), RETRY_INTERVAL_MS)
  }
}

startServer({ isRetry: false })
