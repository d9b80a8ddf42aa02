/** Like NetInfo, whose first use starts polling Google unless `configure` has disabled that. */
export function createNetInfo() {
  let configuration = {}
  let isInitialized = false
  let isAirplaneModeOn = false

  function initializeState() {
    isInitialized = true
    const { reachabilityShouldRun = () => true } = configuration
    if (reachabilityShouldRun()) netInfo.hasSentReachabilityRequest = true
  }

  const netInfo = {
    /** Whether the real library would have contacted Google by now. Nothing is sent. */
    hasSentReachabilityRequest: false,

    setAirplaneMode(isOn) {
      isAirplaneModeOn = isOn
    },

    // `options` replace the previous ones, and an initialized state is recreated from them.
    configure(options) {
      configuration = options
      if (isInitialized) initializeState()
    },

    async refresh() {
      if (!isInitialized) initializeState()
      const isConnected = !isAirplaneModeOn && globalThis.navigator?.onLine !== false
      // With reachability requests disabled, iOS always reports `isInternetReachable` as false.
      return { type: isConnected ? 'wifi' : 'none', isConnected, isInternetReachable: false }
    },
  }
  return netInfo
}
